import { DAY_MINUTES, ESTIMATE, SLOT_MINUTES } from '@Constants/Limits';
import type { Span } from '@Types/time';

export function lineAtOrBefore(minute: number): number {
  'worklet';
  return Math.floor(minute / SLOT_MINUTES) * SLOT_MINUTES;
}

export function lineAtOrAfter(minute: number): number {
  'worklet';
  return Math.ceil(minute / SLOT_MINUTES) * SLOT_MINUTES;
}

function nearestLine(minute: number): number {
  'worklet';
  return lineAtOrBefore(minute + SLOT_MINUTES / 2);
}

/** Keeps a block of `minutes` inside its day, by holding its start back to a grid line. */
export function startWithinDay(start: number, minutes: number): number {
  'worklet';
  return Math.max(0, Math.min(start, lineAtOrBefore(DAY_MINUTES - minutes)));
}

/** The start of a block of `minutes` whose top edge is let go at `minute`. */
export function snapStart(minute: number, minutes: number): number {
  'worklet';
  return startWithinDay(nearestLine(minute), minutes);
}

/** The end of a block from `start` whose bottom edge is let go at `minute`. */
export function snapEnd(minute: number, start: number): number {
  'worklet';
  const latest = lineAtOrBefore(Math.min(start + ESTIMATE.max, DAY_MINUTES));
  return Math.max(lineAtOrAfter(start + ESTIMATE.min), Math.min(nearestLine(minute), latest));
}

export type Nudge = 'earlier' | 'later' | 'longer' | 'shorter';

/** Takes a block, or its end, to the next grid line. At a limit it stays as it is. */
export function nudged({ start, end }: Span, nudge: Nudge): Span {
  const minutes = end - start;
  const from = (next: number) => ({ start: next, end: next + minutes });
  switch (nudge) {
    case 'earlier':
      return from(snapStart(lineAtOrBefore(start - 1), minutes));
    case 'later':
      return from(Math.max(start, snapStart(lineAtOrAfter(start + 1), minutes)));
    case 'longer':
      return { start, end: Math.max(end, snapEnd(lineAtOrAfter(end + 1), start)) };
    case 'shorter':
      return { start, end: Math.min(end, snapEnd(lineAtOrBefore(end - 1), start)) };
  }
}
