import { useSettings } from '@Hooks/useData';
import { useToday } from '@Hooks/useDay';
import { minutesGone } from '@Planning/progress';
import { useDayStore } from '@Stores/dayStore';
import type { Day } from '@Types/time';

/** Where the clock stands in `day`. `left` runs to the end of working hours. */
export function useDayPhase(day: Day) {
  const today = useToday();
  const gone = useDayStore(({ minute }) => minutesGone(day, { day: today, minute }));
  const left = useSettings().dayEndMin - gone;
  return { today, gone, left, ahead: day > today, over: left <= 0 };
}
