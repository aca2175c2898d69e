import { DAY_MINUTES, ESTIMATE, SLOT_MINUTES } from '@Constants/Limits';
import type { EventSpan } from '@Types/calendar';
import type { Task, TimedTask } from '@Types/model';
import type { Day, WallTime } from '@Types/time';

import { isOpen, isTimed, spanOf } from './plan';

/** How much of `day` is behind `now`: all of a past day, and none of a future one. */
export function minutesGone(day: Day, now: WallTime): number {
  if (day === now.day) return now.minute;
  return day < now.day ? DAY_MINUTES : 0;
}

/** Today's open blocks whose time has passed. */
export const overdueAt = (plan: readonly Task[], minute: number): Task[] =>
  plan.filter((task) => isOpen(task) && isTimed(task) && spanOf(task).end <= minute);

/** The first open block or event that starts at `minute` or later. */
export const nextFrom = (
  minute: number,
  plan: readonly Task[],
  events: readonly EventSpan[],
): { title: string; start: number } | undefined =>
  plan
    .filter(isOpen)
    .filter(isTimed)
    .map(({ title, startMin }) => ({ title, start: startMin }))
    .concat(events.map(({ event, start }) => ({ title: event.title, start })))
    .filter(({ start }) => start >= minute)
    .sort((a, b) => a.start - b.start)[0];

/** The block's estimate with one more slot, as far as its limit and midnight allow. */
export const extendedEstimate = ({ startMin, estimateMin }: TimedTask): number =>
  Math.min(estimateMin + SLOT_MINUTES, ESTIMATE.max, DAY_MINUTES - startMin);
