import { SWATCHES } from '@Constants/Palette';
import { addDays } from '@Planning/days';
import type { CalendarEvent, DeviceCalendar } from '@Types/calendar';
import * as Calendar from 'expo-calendar/legacy';
import { Linking } from 'react-native';

import type { CalendarSource } from './CalendarSource';

// Android returns only the events that lie wholly inside the range that it is asked for.
// This is five weeks, and a day for the difference between UTC and local days.
const MARGIN_DAYS = 36;

/** Android writes dates in the phone's own digits. An Indic zero is U+xxx6, any other U+xxx0. */
const inAsciiDigits = (date: string) =>
  date.replace(/[^ -~]/g, (digit) => {
    const zero = /[\u0966-\u0def]/.test(digit) ? 6 : 0;
    return String((digit.charCodeAt(0) % 16) - zero);
  });

// Despite the library's types, every name can be missing. So can a colour on iOS, which also
// writes one from outside sRGB with too many digits.
const toCalendar = ({ id, title, name, color, source }: Calendar.Calendar): DeviceCalendar => ({
  id,
  title: title || name || source?.name || id,
  color: /^#[0-9a-f]{6}$/i.test(color) ? color : SWATCHES.slate.solid,
  account: source?.name ?? '',
});

const toEvent = (event: Calendar.Event): CalendarEvent => ({
  id: event.id,
  calendarId: event.calendarId,
  title: event.title?.trim() ?? '',
  start: inAsciiDigits(String(event.startDate)),
  end: inAsciiDigits(String(event.endDate)),
  allDay: event.allDay,
});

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
    // Android never returns the events of a hidden calendar.
    return calendars.filter((calendar) => calendar.isVisible !== false).map(toCalendar);
  },

  async events(calendarIds, { from, to }) {
    const events = await Calendar.getEventsAsync(
      calendarIds,
      new Date(addDays(from, -MARGIN_DAYS)),
      new Date(addDays(to, MARGIN_DAYS + 1)),
    );
    // iOS spells it with two l's, and the library's types with one.
    return events.filter((event) => !/^cancell?ed$/.test(event.status)).map(toEvent);
  },

  openSettings: () => Linking.openSettings(),
};
