import type { Span } from './time';

export type CalendarAccess = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface DeviceCalendar {
  id: string;
  title: string;
  color: string;
  account: string;
}

/** Read-only. Never stored or logged. */
export interface CalendarEvent {
  id: string;
  calendarId: string;
  title: string;
  start: string;
  end: string;
  allDay: boolean;
}

/** The part of an event that falls on one day. */
export interface EventSpan extends Span {
  /** Unique within a day, which the id of a recurring event is not. */
  key: string;
  event: CalendarEvent;
}

export interface DayEvents {
  timed: EventSpan[];
  allDay: EventSpan[];
}
