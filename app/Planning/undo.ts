import type { Rows, Task } from '@Types/model';

import { rowRules } from './rules';

/** One task before and after an action. A deleted task has no `after`. */
export interface TaskChange {
  before: Task;
  after: Task | null;
}

// Fields that only make sense together go back together, or not at all.
const FIELD_GROUPS: (keyof Task)[][] = [
  ['plannedDate', 'startMin', 'planOrder'],
  ['status', 'completedAt'],
  ['estimateMin'],
  ['projectId'],
  ['tagIds'],
  ['title'],
  ['notes'],
];

const agreeOn = (fields: (keyof Task)[], a: Task, b: Task) =>
  fields.every((field) => JSON.stringify(a[field]) === JSON.stringify(b[field]));

export const isSameTask = (a: Task, b: Task): boolean => agreeOn(FIELD_GROUPS.flat(), a, b);

function revertFields(before: Task, after: Task, current: Task): Task | null {
  const fields = FIELD_GROUPS.filter(
    (group) => !agreeOn(group, before, after) && agreeOn(group, after, current),
  ).flat();
  if (fields.length === 0) return null;
  if (isSameTask(after, current)) return before;
  return { ...current, ...Object.fromEntries(fields.map((field) => [field, before[field]])) };
}

/** The row that takes a change back and keeps every later edit, or null when there is none. */
export function revertChange(
  { before, after }: TaskChange,
  current: Task | undefined,
  { projects, tags }: Pick<Rows, 'projects' | 'tags'>,
): Task | null {
  const reverted = after ? current && revertFields(before, after, current) : !current && before;
  if (!reverted) return null;
  const row = {
    ...reverted,
    projectId: projects.find((project) => project.id === reverted.projectId)?.id ?? null,
    tagIds: reverted.tagIds.filter((id) => tags.some((tag) => tag.id === id)),
  };
  // An old start with a newer estimate can run past midnight.
  return rowRules.tasks.safeParse(row).success ? row : null;
}
