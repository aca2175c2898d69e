import { AWKWARD } from './awkwardNames';

const { areas, projects, tags, tasks } = AWKWARD;

const numbered = (kind: string, length: number) =>
  Array.from({ length }, (_, index) => ({
    id: `${kind}${index}`.toLowerCase(),
    name: `${kind} ${index}`,
    color: tags[(index + 1) % tags.length].color,
  }));

/** 5 areas, 40 projects and 30 tags, some with awkward names, and one task that has it all. */
export const CROWDED = {
  data: {
    areas: [...areas, ...numbered('Area', 4)],
    projects: [
      ...projects,
      ...numbered('Project', 38).map((row, index) => ({ ...row, areaId: `area${index % 4}` })),
    ],
    tags,
    tasks: [
      {
        ...tasks.find(({ id }) => id === 'long'),
        notes: 'Measure first.\nTake photos.\nAsk about the tiles.\nGet it in writing.',
        tagIds: tags.map(({ id }) => id),
        estimateMin: 135,
      },
    ],
  },
};
