import type { TaskFields } from '@Types/model';

import { BLANK_TASK } from './defaults';

/** What the task editor starts from. Tags are sorted, so that their order is never an edit. */
export function draftOf(given: Partial<TaskFields> = {}): TaskFields {
  const { title, notes, projectId, tagIds, estimateMin, plannedDate, startMin } = {
    ...BLANK_TASK,
    ...given,
  };
  return {
    title,
    notes,
    projectId,
    tagIds: [...tagIds].sort(),
    estimateMin,
    plannedDate,
    startMin,
  };
}

/** After "Save & new", the next task stays in the project and on the day of the last. */
export const draftAfter = (
  { projectId, plannedDate }: TaskFields,
  preset: Partial<TaskFields> = {},
): TaskFields => draftOf({ projectId, plannedDate, tagIds: preset.tagIds ?? [] });

export function changedFields(before: TaskFields, after: TaskFields): Partial<TaskFields> {
  const old = new Map(Object.entries(before));
  return Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(old.get(field)),
    ),
  );
}
