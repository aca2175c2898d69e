import { SLOT_MINUTES } from '@Constants/Limits';
import type { Task, TimedTask } from '@Types/model';
import type { Span } from '@Types/time';

import { lineAtOrAfter } from './snapping';
import { gapsIn } from './spans';

/** How many grid slots `minutes` reach into. */
export const slotsFor = (minutes: number): number => Math.ceil(minutes / SLOT_MINUTES);

/** The free parts of `window` in order, each from its first grid line. */
export const gridGaps = (window: Span, busy: readonly Span[]): Span[] =>
  gapsIn(window, busy)
    .map(({ start, end }) => ({ start: lineAtOrAfter(start), end }))
    .filter(({ start, end }) => start < end);

export const firstGapFor = (task: Task, gaps: readonly Span[]): Span | undefined =>
  gaps.find(({ start, end }) => start + task.estimateMin <= end);

/** Gives each task in turn the earliest slot that holds it, and leaves out those with none. */
export function firstFit(tasks: readonly Task[], gaps: readonly Span[]): TimedTask[] {
  const free = gaps.map((gap) => ({ ...gap }));
  return tasks.flatMap((task) => {
    const gap = firstGapFor(task, free);
    if (!gap) return [];
    const startMin = gap.start;
    gap.start = lineAtOrAfter(startMin + task.estimateMin);
    return { ...task, startMin };
  });
}
