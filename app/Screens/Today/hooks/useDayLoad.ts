import { useCapacity } from '@Hooks/useCapacity';
import { loadOf } from '@Planning/capacity';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';

/** How full `plan` makes a day, and the same in words that start with the day's `name`. */
export function useDayLoad(day: Day, name: string, plan: readonly Task[]) {
  const { t } = useTranslation();
  const capacity = useCapacity(day, plan);
  if (!capacity) return { load: 0, over: false, words: name };
  const over = capacity.remaining < 0;
  const minutes = Math.abs(capacity.remaining);
  return {
    load: loadOf(capacity),
    over,
    words: t(over ? 'today.dayOver' : 'today.dayRemaining', { day: name, minutes }),
  };
}
