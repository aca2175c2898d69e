import type { DayStyle, Formats } from '@Locales/formats';
import { daysBetween } from '@Planning/days';
import { useLocaleStore } from '@Stores/localeStore';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';

import { useToday } from './useDay';

export const useFormats = (): Formats => useLocaleStore((state) => state.formats);

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** Names yesterday, today and tomorrow, and gives any other day as its date. */
export function useDayName(): (day: Day, style?: DayStyle) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return (day, style = 'short') => {
    const key = NEAR_DAYS[daysBetween(today, day) + 1];
    return key ? t(key) : formats.day(day, style, today);
  };
}
