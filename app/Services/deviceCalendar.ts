import { addDays } from '@Planning/days';
import * as Calendar from 'expo-calendar/legacy';
import { Linking } from 'react-native';

import type { CalendarSource } from './CalendarSource';

// Android returns only the events that lie wholly inside the range that it is asked for.
const MARGIN_DAYS = 35;

export const deviceCalendar: CalendarSource = {
  async access() {
    if (!(await Calendar.isAvailableAsync())) return 'unavailable';
    const { status } = await Calendar.getCalendarPermissionsAsync();
    return status === 'granted' || status === 'undetermined' ? status : 'denied';
  },

  async requestAccess() {
    await Calendar.requestCalendarPermissionsAsync();
  },

  async calendars() {
    // Without the entity type, iOS wants the reminders permission too.
    const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
    return calendars
      .filter((calendar) => calendar.isVisible !== false)
      .map(({ id, title, color, source }) => ({ id, title, color, account: source.name }));
  },

  async events(calendarIds, { from, to }) {
    const events = await Calendar.getEventsAsync(
      calendarIds,
      new Date(addDays(from, -MARGIN_DAYS)),
      new Date(addDays(to, MARGIN_DAYS + 1)),
    );
    return events
      .filter((event) => !/^cancell?ed$/.test(event.status))
      .map(({ id, calendarId, title, startDate, endDate, allDay }) => ({
        id,
        calendarId,
        title: title ?? '',
        start: String(startDate),
        end: String(endDate),
        allDay,
      }));
  },

  openSettings: () => Linking.openSettings(),
};
