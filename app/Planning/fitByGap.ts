import { SLOT_MINUTES } from '@Constants/Limits';
import type { Task, TimedTask } from '@Types/model';
import type { Span } from '@Types/time';

import { firstFit, slotsFor } from './fitSlots';

/** A linked list, so that the many loads of a search share their tasks and copy none. */
type Load = { minutes: number; task: Task; others: Load } | undefined;

const tasksIn = (load: Load): Task[] => (load ? [...tasksIn(load.others), load.task] : []);

/** Whether the task's last slot fits in the part of a slot with which the gap ends. */
const canOverhang = ({ estimateMin }: Task, gap: Span) =>
  ((estimateMin - 1) % SLOT_MINUTES) + 1 <= gap.end % SLOT_MINUTES;

function keepFuller(loads: Load[], slots: number, others: Load, task: Task): void {
  const minutes = (others?.minutes ?? 0) + task.estimateMin;
  if (minutes > (loads[slots]?.minutes ?? 0)) loads[slots] = { minutes, task, others };
}

/** A knapsack over the gap's whole slots. One task may overhang them. */
function fullestLoad(tasks: readonly Task[], gap: Span): Task[] {
  const room = Math.floor((gap.end - gap.start) / SLOT_MINUTES);
  const flush = new Array<Load>(room + 1).fill(undefined);
  const overhung = [...flush];
  for (const task of tasks) {
    const size = slotsFor(task.estimateMin);
    const overhangs = canOverhang(task, gap);
    for (let slots = room; slots >= size - 1; slots--) {
      if (overhangs) keepFuller(overhung, slots, flush[slots - size + 1], task);
      if (slots < size) break;
      keepFuller(overhung, slots, overhung[slots - size], task);
      keepFuller(flush, slots, flush[slots - size], task);
    }
  }
  return tasksIn(overhung[room]);
}

/** In plan order, but for a task that has to overhang, which goes last. */
function layOutLoad(load: readonly Task[], gap: Span): TimedTask[] {
  const ordered = [...load].sort((a, b) => a.planOrder - b.planOrder);
  const placed = firstFit(ordered, [gap]);
  const last = ordered.filter((task) => canOverhang(task, gap)).at(-1);
  if (!last || placed.length === load.length) return placed;
  return firstFit([...ordered.filter((task) => task !== last), last], [gap]);
}

/** Fills each gap in turn as full as the tasks left allow. Ties go to those given first. */
export function fitByGap(tasks: readonly Task[], gaps: readonly Span[]): TimedTask[] {
  const waiting = new Set(tasks);
  return gaps.flatMap((gap) => {
    const load = fullestLoad([...waiting], gap);
    load.forEach((task) => waiting.delete(task));
    return layOutLoad(load, gap);
  });
}
