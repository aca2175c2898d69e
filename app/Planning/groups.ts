import type { Project, Rows, Task } from '@Types/model';

import { isOpen } from './plan';

/** Areas, projects and tags: what tasks are grouped by. */
export type GroupTable = 'areas' | 'projects' | 'tags';

export type Group = Rows[GroupTable][number];

/** Only a project has an area. */
export type GroupFields = Pick<Project, 'name' | 'color'> & Partial<Pick<Project, 'areaId'>>;

type Tally = Record<'projects' | 'tags', Map<string, number>>;

// Every row asks after every write, so each list of tasks is counted once.
const tallies = new WeakMap<readonly Task[], Tally>();

function tallyOf(tasks: readonly Task[]): Tally {
  const known = tallies.get(tasks);
  if (known) return known;
  const tally: Tally = { projects: new Map(), tags: new Map() };
  const add = (counts: Map<string, number>, id: string) =>
    counts.set(id, (counts.get(id) ?? 0) + 1);
  for (const { projectId, tagIds } of tasks.filter(isOpen)) {
    if (projectId !== null) add(tally.projects, projectId);
    tagIds.forEach((id) => add(tally.tags, id));
  }
  tallies.set(tasks, tally);
  return tally;
}

export const projectsIn = (projects: readonly Project[], areaId: string | null): Project[] =>
  projects.filter((project) => project.areaId === areaId);

/** As many as the Backlog shows for it. */
export function openTaskCount(
  data: Pick<Rows, 'projects' | 'tasks'>,
  table: GroupTable,
  id: string,
): number {
  if (table !== 'areas') return tallyOf(data.tasks)[table].get(id) ?? 0;
  return projectsIn(data.projects, id).reduce(
    (sum, project) => sum + openTaskCount(data, 'projects', project.id),
    0,
  );
}

/** The rows whose place changes when `ids` come first, in that order, and the others after. */
export function renumbered(rows: readonly Group[], ids: readonly string[]): Group[] {
  const place = ({ id }: Group) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return [...rows]
    .sort((a, b) => place(a) - place(b))
    .flatMap((row, sortOrder) => (row.sortOrder === sortOrder ? [] : { ...row, sortOrder }));
}

// A flag, or a character with its skin tone and whatever is joined to it.
const FIRST_SIGN = /^(?:[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\u{1f3fb}-\u{1f3ff}]|\ufe0f|\u200d.)*)/u;

export const initialOf = (name: string): string => FIRST_SIGN.exec(name)?.[0].toUpperCase() ?? '';
