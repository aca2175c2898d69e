import type { Project, Rows, Task, TaskFields, TaskFilter } from '@Types/model';

import { cleanText, foldForSearch } from './text';

export const NO_FILTER: TaskFilter = { search: '', tagIds: [], projectIds: [], areaIds: [] };

// Rows are never mutated, so each is folded once however often the user types.
const folded = new WeakMap<Task, string>();

export function searchTextOf(task: Task): string {
  let text = folded.get(task);
  if (text === undefined) {
    text = foldForSearch(`${task.title}\n${task.notes}`);
    folded.set(task, text);
  }
  return text;
}

export const searchTermOf = (typed: string): string => foldForSearch(cleanText(typed));

export function filterTasks(
  tasks: readonly Task[],
  { search, tagIds, projectIds, areaIds }: TaskFilter,
  projects: readonly Project[],
): Task[] {
  const term = searchTermOf(search);
  const areaOf = new Map(projects.map((project) => [project.id, project.areaId]));
  const allows = (chosen: string[], id: string | null | undefined) =>
    chosen.length === 0 || chosen.some((each) => each === id);
  return tasks.filter(
    (task) =>
      (tagIds.length === 0 || task.tagIds.some((id) => tagIds.includes(id))) &&
      allows(projectIds, task.projectId) &&
      allows(areaIds, task.projectId && areaOf.get(task.projectId)) &&
      (term === '' || searchTextOf(task).includes(term)),
  );
}

export const isFiltering = ({ search, tagIds, projectIds, areaIds }: TaskFilter): boolean =>
  searchTermOf(search) !== '' || tagIds.length + projectIds.length + areaIds.length > 0;

/** The filter, less the tags, projects and areas that no longer exist. */
export function withoutDeleted(
  filter: TaskFilter,
  { tags, projects, areas }: Pick<Rows, 'tags' | 'projects' | 'areas'>,
): TaskFilter {
  const living = (ids: string[], rows: { id: string }[]) =>
    ids.filter((id) => rows.some((row) => row.id === id));
  return {
    search: filter.search,
    tagIds: living(filter.tagIds, tags),
    projectIds: living(filter.projectIds, projects),
    areaIds: living(filter.areaIds, areas),
  };
}

/** The start of the task that was looked for. Of several tags or projects, none is guessed. */
export const presetFrom = ({ search, tagIds, projectIds }: TaskFilter): Partial<TaskFields> => ({
  title: cleanText(search),
  tagIds: tagIds.length === 1 ? tagIds : [],
  projectId: projectIds.length === 1 ? projectIds[0] : null,
});
