import type { CalendarAccess, CalendarEvent, DeviceCalendar } from '@Types/calendar';
import type { DayRange } from '@Types/time';

export interface CalendarSource {
  /** Never prompts. */
  access(): Promise<CalendarAccess>;
  /** Shows the system's prompt, and resolves once it is answered. */
  requestAccess(): Promise<void>;
  calendars(): Promise<DeviceCalendar[]>;
  /** At least every event that touches `range`. `calendarIds` is never empty. */
  events(calendarIds: string[], range: DayRange): Promise<CalendarEvent[]>;
  /** Opens the page of the system's settings where access is granted. */
  openSettings(): Promise<void>;
}
