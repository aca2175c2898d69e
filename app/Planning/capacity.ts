import type { Task, WorkingHours } from '@Types/model';
import type { Span } from '@Types/time';

import { isInProgress, isOpen, isTimed, totalMinutes } from './plan';
import { gapsIn } from './spans';

export interface Capacity {
  available: number;
  planned: number;
  /** Negative when the plan is over capacity. */
  remaining: number;
  /** The minutes of working hours that events take. */
  meetings: number;
}

/** The working hours that are still ahead at `minute`. It is empty once the day is over. */
export const hoursFrom = (hours: WorkingHours, minute = 0): Span => ({
  start: Math.min(Math.max(minute, hours.dayStartMin), hours.dayEndMin),
  end: hours.dayEndMin,
});

/** Overlapping events count once, and their sum is rounded once. */
function minutesClearOf(events: readonly Span[], window: Span): number {
  const length = window.end - window.start;
  const free = gapsIn(window, events).reduce((sum, gap) => sum + gap.end - gap.start, 0);
  // Whole milliseconds first, so that float error cannot tip a half minute.
  return length - Math.round(Math.round((length - free) * 60_000) / 60_000);
}

export function capacityOf(
  hours: WorkingHours,
  events: readonly Span[],
  plan: readonly Task[],
): Capacity {
  const available = minutesClearOf(events, hoursFrom(hours));
  const planned = totalMinutes(plan.filter(isOpen));
  const meetings = hours.dayEndMin - hours.dayStartMin - available;
  return { available, planned, remaining: available - planned, meetings };
}

/** Today's free minutes from `minute` on, less the open work. Negative when time is short. */
export function spareFrom(
  minute: number,
  hours: WorkingHours,
  events: readonly Span[],
  plan: readonly Task[],
): number {
  const alreadyRun = plan
    .filter(isTimed)
    .filter((task) => isInProgress(task, minute))
    .reduce((sum, task) => sum + minute - task.startMin, 0);
  const work = totalMinutes(plan.filter(isOpen)) - alreadyRun;
  return minutesClearOf(events, hoursFrom(hours, minute)) - work;
}

/** How full a capacity bar is drawn, from 0 to 1. */
export const loadOf = ({ planned, available }: Capacity): number =>
  planned === 0 ? 0 : planned / Math.max(planned, available);
