import { isChecked, isDue } from '@Planning/habits';
import { currentStreak } from '@Planning/streaks';
import { loadCheckedDays } from '@Stores/history';
import type { Habit } from '@Types/model';
import type { Day } from '@Types/time';
import { useEffect, useMemo } from 'react';

import { useHabitLogs } from './useHabitLogs';

export interface DueHabit {
  habit: Habit;
  checked: boolean;
  /** As it stands today, whichever day is asked for. */
  streak: number;
}

/** Empty until the check-ins have been read, which it sets going. */
export function useDueHabits(day: Day): DueHabit[] {
  const logs = useHabitLogs();
  useEffect(() => {
    if (!logs) void loadCheckedDays();
  }, [logs]);
  return useMemo(
    () =>
      (logs ?? [])
        .filter((log) => isDue(log, day))
        .map((log) => ({
          habit: log.habit,
          checked: isChecked(log.days, day),
          streak: currentStreak(log),
        })),
    [logs, day],
  );
}
