import type { HabitLog } from '@Planning/habits';
import { useDataStore } from '@Stores/dataStore';
import type { Habit } from '@Types/model';
import type { Day } from '@Types/time';
import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';

import { useToday } from './useDay';

const NO_DAYS: readonly Day[] = [];

const lastLogs = new WeakMap<Habit, HabitLog>();

function keepingIdentity(log: HabitLog): HabitLog {
  const last = lastLogs.get(log.habit);
  if (last && shallow(last, log)) return last;
  lastLogs.set(log.habit, log);
  return log;
}

/** Null until the check-ins have been read. A log is the same object until its habit changes. */
export function useHabitLogs(): HabitLog[] | null {
  const habits = useDataStore((data) => data.habits);
  const checkedDays = useDataStore((data) => data.checkedDays);
  const weekStart = useDataStore((data) => data.settings.weekStart);
  const today = useToday();
  return useMemo(
    () =>
      checkedDays &&
      habits.map((habit) =>
        keepingIdentity({ habit, days: checkedDays.get(habit.id) ?? NO_DAYS, today, weekStart }),
      ),
    [habits, checkedDays, today, weekStart],
  );
}
