import type { CalendarSource } from '@Services/CalendarSource';
import type { CalendarAccess, CalendarEvent, DeviceCalendar } from '@Types/calendar';

import { anEvent } from '../support/builders';

export interface CalendarScript {
  permission?: CalendarAccess;
  /** What the prompt gives. */
  answer?: CalendarAccess;
  fails?: boolean;
  calendars?: Partial<DeviceCalendar>[];
  events?: Partial<CalendarEvent>[];
  /** Counted by the stand-in. */
  prompts?: number;
  settingsOpened?: number;
}

/** It reads `script` at each call, so a test can change the calendar while the app runs. */
export function fixedCalendar(script: CalendarScript): CalendarSource {
  const events = () => {
    if (script.fails) throw new Error('The calendar stand-in was told to fail');
    return (script.events ?? []).map((event) => anEvent(event));
  };
  return {
    access: async () => script.permission ?? 'undetermined',

    async requestAccess() {
      script.prompts = (script.prompts ?? 0) + 1;
      script.permission = script.answer ?? 'granted';
    },

    async calendars() {
      const implied = [...new Set(events().map((event) => event.calendarId))].map((id) => ({ id }));
      return (script.calendars?.length ? script.calendars : implied).map(
        ({ id = 'c1', ...given }) => ({
          id,
          title: id,
          color: '#0097EC',
          account: 'On this device',
          ...given,
        }),
      );
    },

    async events(calendarIds) {
      return events().filter((event) => calendarIds.includes(event.calendarId));
    },

    async openSettings() {
      script.settingsOpened = (script.settingsOpened ?? 0) + 1;
    },
  };
}
