import type { Task, TaskPatch, TimedTask } from '@Types/model';
import type { Day, Span } from '@Types/time';

import { daysBetween } from './days';

export const isOpen = (task: Task): boolean => task.status === 'open';

export const isTimed = (task: Task): task is TimedTask => task.startMin !== null;

export const isMissed = (task: Task, today: Day): boolean =>
  isOpen(task) && task.plannedDate !== null && task.plannedDate < today;

export const spanOf = (task: TimedTask): Span => ({
  start: task.startMin,
  end: task.startMin + task.estimateMin,
});

/** For a task that is planned for today. */
export const isInProgress = (task: Task, minute: number): boolean =>
  isOpen(task) && isTimed(task) && task.startMin <= minute && minute < spanOf(task).end;

export const totalMinutes = (tasks: readonly Task[]): number =>
  tasks.reduce((sum, task) => sum + task.estimateMin, 0);

const UNTIMED = Number.MAX_SAFE_INTEGER;

/** Timed tasks by start, then the rest as they were planned. */
const byPlanOrder = (a: Task, b: Task) =>
  (a.startMin ?? UNTIMED) - (b.startMin ?? UNTIMED) || a.planOrder - b.planOrder;

/** A day's tasks, open and done, in plan order. */
export const planOf = (tasks: readonly Task[], day: Day): Task[] =>
  tasks.filter((task) => task.plannedDate === day).sort(byPlanOrder);

/** The oldest day's first, and each day's in plan order. */
export const missedTasks = (tasks: readonly Task[], today: Day): Task[] =>
  tasks
    .filter((task) => isMissed(task, today))
    .sort(
      (a, b) => daysBetween(b.plannedDate ?? today, a.plannedDate ?? today) || byPlanOrder(a, b),
    );

/** The `planOrder` that puts a task after all of these. */
export const nextPlanOrder = (tasks: readonly Task[]): number =>
  tasks.reduce((last, task) => Math.max(last, task.planOrder), 0) + 1;

/** A task that joins another day takes `planOrder`; one that leaves the plan loses its time. */
export function patchTask(task: Task, patch: TaskPatch, planOrder: number): Task {
  const next = { ...task, ...patch };
  if (next.plannedDate === task.plannedDate) return next;
  return next.plannedDate === null ? { ...next, startMin: null } : { ...next, planOrder };
}
