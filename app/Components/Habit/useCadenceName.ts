import { useFormats } from '@Hooks/useFormats';
import { weekdayOrder } from '@Planning/days';
import type { HabitLog } from '@Planning/habits';
import { unbroken } from '@Planning/text';
import { useTranslation } from 'react-i18next';

const NAMED_DAYS = [
  { days: '0123456', key: 'habit.everyDay' },
  { days: '12345', key: 'habit.weekdays' },
  { days: '06', key: 'habit.weekends' },
] as const;

export function useCadenceName({ habit, weekStart }: HabitLog): string {
  const { t } = useTranslation();
  const formats = useFormats();
  if (habit.cadence === 'weekly') {
    const count = habit.weeklyTarget;
    return count === 1 ? t('habit.onceAWeek') : t('habit.timesAWeek', { count });
  }
  const named = NAMED_DAYS.find(({ days }) => days === habit.weekdays.join(''));
  if (named) return t(named.key);
  return weekdayOrder(weekStart)
    .filter((weekday) => habit.weekdays.includes(weekday))
    .map((weekday) => unbroken(formats.weekday(weekday, 'short')))
    .join(' · ');
}
