import type { HabitFields } from '@Types/model';
import type { Day } from '@Types/time';

import { addDays, countBefore, dayNumber, weekdayOrder } from './days';
import { firstDayOf, type HabitLog, isScheduled } from './habits';

// Day 0 was a Thursday.
const sinceSunday = (day: Day) => dayNumber(day) + 4;

const weekdayAt = (offset: number) => ((offset % 7) + 7) % 7;

/**
 * A streak is a run of periods: weeks for a weekly habit, scheduled days for a daily one. They are
 * numbered without gaps, and an unscheduled day takes the number of the next scheduled one.
 */
function periodNumbering({ habit, weekStart }: HabitLog): (offset: number) => number {
  if (habit.cadence === 'weekly') return (offset) => Math.floor((offset - weekStart) / 7);
  const { weekdays } = habit;
  const earlier = weekdayOrder(0).map((day) => weekdays.filter((each) => each < day).length);
  return (offset) => Math.floor(offset / 7) * weekdays.length + (earlier[weekdayAt(offset)] ?? 0);
}

const periodOf = (log: HabitLog, day: Day) => periodNumbering(log)(sinceSunday(day));

/** Newest first, and lazily, so that a caller who stops early never reads the older check-ins. */
function* metPeriods(log: HabitLog): Generator<number> {
  const { habit, days, today } = log;
  const needed = habit.cadence === 'weekly' ? habit.weeklyTarget : 1;
  const periodAt = periodNumbering(log);
  let last: number | undefined;
  let count = 0;
  let index = countBefore(days, addDays(today, 1));
  for (let day = days[--index]; day !== undefined; day = days[--index]) {
    const offset = sinceSunday(day);
    if (!isScheduled(habit, weekdayAt(offset))) continue;
    const period = periodAt(offset);
    count = period === last ? count + 1 : 1;
    last = period;
    if (count === needed) yield period;
  }
}

/** A habit's check-ins are one array until they change, so each figure is worked out once. */
function oncePerChange(measure: (log: HabitLog) => number): (log: HabitLog) => number {
  const known = new WeakMap<readonly Day[], HabitLog & { figure: number }>();
  return (log) => {
    const last = known.get(log.days);
    if (last?.habit === log.habit && last.today === log.today && last.weekStart === log.weekStart) {
      return last.figure;
    }
    const figure = measure(log);
    known.set(log.days, { ...log, figure });
    return figure;
  };
}

/** The period under way adds to the streak once it is met, and never breaks it. */
export const currentStreak = oncePerChange((log) => {
  let streak = 0;
  let later = periodOf(log, log.today);
  for (const period of metPeriods(log)) {
    if (period < later - 1) break;
    streak += 1;
    later = period;
  }
  return streak;
});

export const bestStreak = oncePerChange((log) => {
  let best = 0;
  let run = 0;
  let later = Infinity;
  for (const period of metPeriods(log)) {
    run = period === later - 1 ? run + 1 : 1;
    best = Math.max(best, run);
    later = period;
  }
  return best;
});

interface PeriodsMet {
  met: number;
  due: number;
  /** Rounded down, so that 100 means that none was missed. Null while none was due. */
  percent: number | null;
}

/** The periods since `from`. Only one that is over, and began with the habit there, can be missed. */
export function periodsMetSince(log: HabitLog, from: Day): PeriodsMet {
  const begun = firstDayOf(log) > from ? firstDayOf(log) : from;
  const firstWhole = periodOf(log, log.habit.cadence === 'weekly' ? addDays(begun, 6) : begun);
  const first = periodOf(log, begun);
  const underWay = periodOf(log, log.today);
  let met = 0;
  let missed = Math.max(0, underWay - firstWhole);
  for (const period of metPeriods(log)) {
    if (period < first) break;
    met += 1;
    if (period >= firstWhole && period < underWay) missed -= 1;
  }
  const due = met + missed;
  return { met, due, percent: due === 0 ? null : Math.floor((met * 100) / due) };
}

export interface StreakDrop {
  streak: 'current' | 'best';
  before: number;
  after: number;
}

/** The streaks that would read lower after an edit. */
export function streakDrops(log: HabitLog, changed: Partial<HabitFields>): StreakDrop[] {
  const edited = { ...log, habit: { ...log.habit, ...changed } };
  const both: StreakDrop[] = [
    { streak: 'current', before: currentStreak(log), after: currentStreak(edited) },
    { streak: 'best', before: bestStreak(log), after: bestStreak(edited) },
  ];
  return both.filter(({ before, after }) => after < before);
}
