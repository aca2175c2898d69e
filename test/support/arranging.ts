import { planOf } from '@Planning/plan';
import fc from 'fast-check';

import { aTask } from './builders';
import { minuteOf } from './clockTime';
import { TODAY } from './moment';

export const between = (start: string, end: string) => ({
  start: minuteOf(start),
  end: minuteOf(end),
});

/** A task of today whose id is its title. Without `start` it is in the tray. */
export const planned = (id: string, estimateMin: number, start?: string) => ({
  id,
  estimateMin,
  plannedDate: TODAY,
  startMin: start ? minuteOf(start) : null,
});

/** An event by the wall clock of the zone in which it is read. */
export const meeting = (title: string, start: string, end: string, day = TODAY) => ({
  title,
  start: `${day}T${start}`,
  end: `${day}T${end}`,
});

export const planFrom = (rows) =>
  planOf(
    rows.map((row, planOrder) => aTask({ plannedDate: TODAY, planOrder, ...row })),
    TODAY,
  );

export const startsOf = (tasks) =>
  Object.fromEntries(tasks.map((task) => [task.id, task.startMin]));

export const overlap = (a, b) => Math.max(a.start, b.start) < Math.min(a.end, b.end);

/** On the grid or off it. */
export const anyMinute = (min: number, max: number) =>
  fc.oneof(
    fc.integer({ min, max }),
    fc.integer({ min: Math.ceil(min / 15), max: Math.floor(max / 15) }).map((slot) => slot * 15),
  );

/** Some end on a half minute, and some have no length. */
export const anyEvents = fc.array(
  fc
    .tuple(anyMinute(420, 1140), anyMinute(0, 120), fc.constantFrom(0, 0, 0.5))
    .map(([start, length, seconds]) => ({ start: start + seconds, end: start + length + seconds })),
  { maxLength: 8 },
);

const anyStatus = fc.constantFrom('open', 'open', 'open', 'done');

export const anyBlocks = (maxLength: number) =>
  fc.array(
    fc.record({
      startMin: anyMinute(420, 1200),
      estimateMin: anyMinute(5, 120),
      status: anyStatus,
    }),
    { maxLength },
  );

export const anyTray = (minLength: number, maxLength: number) =>
  fc.array(fc.record({ estimateMin: anyMinute(5, 150), status: anyStatus }), {
    minLength,
    maxLength,
    size: 'max',
  });
