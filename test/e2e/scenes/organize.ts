import { SWATCHES } from '@Constants/Palette';

import { SAMPLE, type Scene } from './scene';

const COLORS = Object.values(SWATCHES).map(({ solid }) => solid);

const rowsOf = (kind: string, length: number, firstNames: string[]) =>
  Array.from({ length }, (_, index) => ({
    id: `${kind}${index}`.toLowerCase(),
    name: firstNames[index] ?? `${kind} ${index}`,
    color: COLORS[index % COLORS.length],
  }));

const tags = rowsOf('Tag', 30, ['W'.repeat(24), '🔥 hot', '<b>"bold"</b>']);

/** 40 projects and 30 tags, with names at full length, emoji and markup. */
export const CROWDED = {
  data: {
    areas: rowsOf('Area', 5, ['Volunteering, neighbours and the commons', '👨‍👩‍👧 Family']),
    projects: rowsOf('Project', 40, [
      'The long overdue renovation of the upstairs bedroom and roof',
      "'); DROP TABLE tasks; {{count}}",
    ]).map((row, index) => ({ ...row, areaId: index % 6 < 5 ? `area${index % 6}` : null })),
    tags,
    tasks: [
      {
        id: 'full',
        title:
          'Ask three builders for a quote, compare them line by line and call the best one back',
        notes:
          'Measure first.\nTake photos.\nAsk about the tiles.\nAsk when they can start.\nGet it in writing.',
        projectId: 'project0',
        tagIds: tags.map(({ id }) => id),
        estimateMin: 135,
      },
    ],
  },
};

const ARCHIVE = {
  data: {
    ...SAMPLE.data,
    projects: SAMPLE.data.projects.map((row) => ({ ...row, archived: row.id !== 'website' })),
  },
};

const scene = (name: string, steps: Scene['steps'] = [], scenario?: Scene['scenario']): Scene => ({
  name,
  scenario,
  steps: ['tab-organize', ...steps],
});

export const organizeScenes: Scene[] = [
  scene('organize'),
  scene('organize-empty', [], {}),
  scene('organize-crowded', [], CROWDED),
  scene('organize-crowded-tags', ['section-tags'], CROWDED),
  scene('organize-archived', ['archived-projects'], ARCHIVE),
  scene('organize-area-menu', ['group-menu-work']),
  scene('organize-project-menu', ['group-menu-website']),
  scene('organize-move-project', ['group-menu-website', 'move-project']),
  scene('organize-moves', ['handle-clients']),
  scene('organize-new-area', ['new-areas']),
  scene('organize-edit-project', ['group-menu-website', 'edit-group']),
  scene('organize-tag-taken', [
    'new-tags',
    (page) => page.getByTestId('group-name').fill('Urgent'),
    'save-group',
  ]),
  scene('organize-delete-project', ['group-menu-website', 'delete-group']),
];
