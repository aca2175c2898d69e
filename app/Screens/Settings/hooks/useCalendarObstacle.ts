import { useCalendarStore } from '@Stores/calendarStore';
import type { CalendarAccess } from '@Types/calendar';

export type CalendarObstacle = Exclude<CalendarAccess, 'granted'> | 'failed' | 'none';

/** Why there are no calendars to choose from, or null when there are some. */
export const useCalendarObstacle = (): CalendarObstacle | null =>
  useCalendarStore(({ access, calendars, failed }) => {
    if (access !== null && access !== 'granted') return access;
    if (calendars.length > 0) return null;
    return failed ? 'failed' : 'none';
  });
