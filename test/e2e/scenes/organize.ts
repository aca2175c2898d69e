import { CROWDED } from '../../support/crowded';
import { SAMPLE, type Scene } from './scene';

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
