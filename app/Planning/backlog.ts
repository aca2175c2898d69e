import type { Area, Project, Rows, Task } from '@Types/model';
import type { Day } from '@Types/time';

import { wallTimeOf } from './days';
import { indexById } from './lists';

/** Where a task is filed. The Inbox has neither project nor area. */
export interface Place {
  project?: Project;
  area?: Area;
}

export interface BacklogGroup extends Place {
  /** The project's id. The Inbox has the empty one, which no project can have. */
  id: string;
  tasks: Task[];
}

/** The Inbox, each area's projects, then the projects with no area. */
export function placesInOrder({ areas, projects }: Pick<Rows, 'areas' | 'projects'>): Place[] {
  const filed = [...areas, undefined].flatMap((area) =>
    projects
      .filter((project) => project.areaId === (area?.id ?? null))
      .map((project) => ({ project, area })),
  );
  return [{}, ...filed];
}

/** The places that hold any of `tasks`, each with its tasks in the order given. */
export function groupBacklog(
  tasks: readonly Task[],
  rows: Pick<Rows, 'areas' | 'projects'>,
): BacklogGroup[] {
  const groups = placesInOrder(rows).map((place): BacklogGroup => ({
    ...place,
    id: place.project?.id ?? '',
    tasks: [],
  }));
  const byProject = indexById(groups);
  for (const task of tasks) byProject.get(task.projectId ?? '')?.tasks.push(task);
  return groups.filter((group) => group.tasks.length > 0);
}

/** Those of `tasks` that `ids` name, in the order of `ids`. */
export function tasksNamed(ids: Iterable<string>, tasks: readonly Task[]): Task[] {
  const byId = indexById(tasks);
  return [...ids].flatMap((id) => byId.get(id) ?? []);
}

/** True gives a tag to every task, and false takes it from all. Other tags stay as they are. */
export type TagEdits = ReadonlyMap<string, boolean>;

export const retagged = (tagIds: readonly string[], edits: TagEdits): string[] =>
  [...new Set([...tagIds, ...edits.keys()])].filter((id) => edits.get(id) ?? true);

/** Its id is the local day on which the tasks after it were completed. */
export interface DoneDay {
  id: Day;
}

/** Done tasks in the order given, each day's after a heading. */
export function withDoneDays(tasks: readonly Task[]): (Task | DoneDay)[] {
  const headed = new Set<Day>();
  return tasks.flatMap((task) => {
    const { day } = wallTimeOf(new Date(task.completedAt ?? task.updatedAt));
    if (headed.has(day)) return task;
    headed.add(day);
    return [{ id: day }, task];
  });
}
