import { weekProgress } from '@Planning/habits';
import { bestStreak, currentStreak } from '@Planning/streaks';
import fc from 'fast-check';

import { aHabit } from '../support/builders';
import { travelTo, ZONES } from '../support/device';

/** Shortly before a year's end, a leap day, a clock change, or the day from which days are counted. */
const STARTS = [
  '2026-12-10',
  '2020-12-15',
  '2028-02-10',
  '2026-03-01',
  '2026-08-25',
  '2026-10-10',
  '1969-12-10',
];

const histories = fc.record({
  habit: fc.record({
    cadence: fc.constantFrom('daily', 'weekly'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    weeklyTarget: fc.integer({ min: 1, max: 7 }),
  }),
  weekStart: fc.constantFrom(0, 1),
  start: fc.constantFrom(...STARTS),
  diligence: fc.integer({ min: 2, max: 10 }),
  draws: fc.array(fc.nat(9), { minLength: 80, maxLength: 80 }),
  todayAt: fc.nat(79),
});

/** Steps through the local calendar, sharing none of the app's date arithmetic. */
function calendarOf({ start, draws, diligence }) {
  const cursor = new Date(`${start}T12:00`);
  return draws.map((draw) => {
    cursor.setDate(cursor.getDate() + 1);
    const parts = [cursor.getFullYear(), cursor.getMonth() + 1, cursor.getDate()];
    const day = parts.map((part) => String(part).padStart(2, '0')).join('-');
    return { day, weekday: cursor.getDay(), checked: draw < diligence };
  });
}

/** Lives through the days one by one, as someone with a paper calendar would. */
function plainReading({ cadence, weekdays, weeklyTarget }, weekStart, lived) {
  const seen = { current: 0, best: 0, thisWeek: 0 };
  for (const entry of lived) {
    if (entry.weekday === weekStart) {
      if (cadence === 'weekly' && seen.thisWeek < weeklyTarget) seen.current = 0;
      seen.thisWeek = 0;
    }
    if (cadence === 'daily' && !weekdays.includes(entry.weekday)) continue;
    if (entry.checked) {
      seen.thisWeek += 1;
      if (cadence === 'daily' || seen.thisWeek === weeklyTarget) seen.current += 1;
    } else if (cadence === 'daily' && entry !== lived.at(-1)) {
      seen.current = 0;
    }
    seen.best = Math.max(seen.best, seen.current);
  }
  return seen;
}

test.each(ZONES)('streaks agree with a day-by-day reading in %s', (zone) => {
  travelTo(zone);
  fc.assert(
    fc.property(histories, (history) => {
      const { habit, weekStart, todayAt } = history;
      const calendar = calendarOf(history);
      const days = calendar.filter(({ checked }) => checked).map(({ day }) => day);
      const log = { habit: aHabit(habit), days, today: calendar[todayAt].day, weekStart };
      expect({
        current: currentStreak(log),
        best: bestStreak(log),
        thisWeek: weekProgress(log).done,
      }).toEqual(plainReading(habit, weekStart, calendar.slice(0, todayAt + 1)));
    }),
    { numRuns: 400 },
  );
});
