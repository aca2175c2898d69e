import type { Habit, HabitFields, WeekStart } from '@Types/model';
import type { Day } from '@Types/time';

import { countBefore, weekdayOf, weekdayOrder, weekOf } from './days';

/** A habit and its check-ins, as they are seen on one day. */
export interface HabitLog {
  habit: Habit;
  /** Oldest first. After a flight west, the last may lie beyond today. */
  days: readonly Day[];
  today: Day;
  weekStart: WeekStart;
}

/** `extra` is a check-in that does not count, or not yet; `rest` is a day that asks for none. */
export type DayMark = 'counted' | 'extra' | 'open' | 'rest';

export const BLANK_HABIT: Omit<HabitFields, 'color'> = {
  name: '',
  cadence: 'daily',
  weekdays: weekdayOrder(0),
  weeklyTarget: 3,
};

export const isChecked = (days: readonly Day[], day: Day): boolean =>
  days[countBefore(days, day)] === day;

export const isScheduled = (habit: HabitFields, weekday: number): boolean =>
  habit.cadence === 'weekly' || habit.weekdays.includes(weekday);

export function markOf({ habit, days, today }: HabitLog, day: Day): DayMark {
  const scheduled = isScheduled(habit, weekdayOf(day));
  if (isChecked(days, day)) return scheduled && day <= today ? 'counted' : 'extra';
  return scheduled ? 'open' : 'rest';
}

export function weekProgress(log: HabitLog, day = log.today): { done: number; target: number } {
  const { cadence, weekdays, weeklyTarget } = log.habit;
  return {
    done: weekOf(day, log.weekStart).filter((each) => markOf(log, each) === 'counted').length,
    target: cadence === 'weekly' ? weeklyTarget : weekdays.length,
  };
}

export function isDue(log: HabitLog, day: Day): boolean {
  if (log.habit.archived) return false;
  if (log.habit.cadence === 'daily') return isScheduled(log.habit, weekdayOf(day));
  const { done, target } = weekProgress(log, day);
  return done < target || isChecked(log.days, day);
}

/** The day that the habit was made, or that of an earlier check-in. */
export const firstDayOf = ({ habit, days: [first] }: HabitLog): Day =>
  first !== undefined && first < habit.createdAt ? first : habit.createdAt;

/** Looking back, a day is open only from the habit's first day until today. */
export function historyMarkOf(log: HabitLog, day: Day): DayMark {
  const mark = markOf(log, day);
  return mark === 'open' && (day > log.today || day < firstDayOf(log)) ? 'rest' : mark;
}
