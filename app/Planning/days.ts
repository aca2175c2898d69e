import type { WeekStart } from '@Types/model';
import type { Day, DayRange, WallTime } from '@Types/time';

const DAY_MS = 86_400_000;

const pad = (value: number, length: number) => String(value).padStart(length, '0');

/** Days since 1970-01-01. Day arithmetic runs in UTC, where no clock ever changes. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

export const dayFromNumber = (count: number): Day =>
  new Date(count * DAY_MS).toISOString().slice(0, 10);

export const addDays = (day: Day, count: number): Day => dayFromNumber(dayNumber(day) + count);

export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

export const startOfWeek = (day: Day, weekStart: WeekStart): Day =>
  addDays(day, -((weekdayOf(day) - weekStart + 7) % 7));

/** Weekday numbers in the order that a week shows them. */
export const weekdayOrder = (weekStart: WeekStart): number[] =>
  Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);

export function weekOf(day: Day, weekStart: WeekStart): Day[] {
  const first = startOfWeek(day, weekStart);
  return Array.from({ length: 7 }, (_, index) => addDays(first, index));
}

/** The first day of the month that lies `offset` months from the day's own. */
export function startOfMonth(day: Day, offset = 0): Day {
  const date = new Date(day);
  date.setUTCMonth(date.getUTCMonth() + offset, 1);
  return dayFromNumber(date.getTime() / DAY_MS);
}

/** The day's month as rows of seven, with null where a day belongs to another month. */
export function monthRows(day: Day, weekStart: WeekStart): (Day | null)[][] {
  const month = { from: startOfMonth(day), to: addDays(startOfMonth(day, 1), -1) };
  const rows = [];
  for (let at = startOfWeek(month.from, weekStart); at <= month.to; at = addDays(at, 7)) {
    rows.push(weekOf(at, weekStart).map((each) => (inRange(each, month) ? each : null)));
  }
  return rows;
}

export const rangeAround = (day: Day, radius: number): DayRange => ({
  from: addDays(day, -radius),
  to: addDays(day, radius),
});

export const inRange = (day: Day, range: DayRange): boolean => day >= range.from && day <= range.to;

/** How many of the sorted `days` lie before `day`, found by halves. */
export function countBefore(days: readonly Day[], day: Day): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((days[middle] ?? day) < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** An instant as the wall clock shows it in the zone that the device is in now. */
export const wallTimeOf = (instant: Date): WallTime => ({
  day: `${pad(instant.getFullYear(), 4)}-${pad(instant.getMonth() + 1, 2)}-${pad(instant.getDate(), 2)}`,
  minute: instant.getHours() * 60 + instant.getMinutes(),
});
