import type { DevicePreferences } from '@Locales/language';
import { getCalendars, getLocales } from 'expo-localization';

const SUNDAY = 1;

export function readDevicePreferences(): DevicePreferences {
  const [calendar] = getCalendars();
  return {
    locales: getLocales(),
    uses24HourClock: calendar.uses24hourClock,
    weekStart: calendar.firstWeekday === SUNDAY ? 0 : 1,
  };
}
