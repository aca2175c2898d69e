import { i18n } from '@Locales/i18n';
import { inRange } from '@Planning/days';
import { eventsByDay } from '@Planning/events';
import type { CalendarAccess, DayEvents, DeviceCalendar } from '@Types/calendar';
import type { Settings } from '@Types/model';
import type { Day, DayRange } from '@Types/time';
import pLimit from 'p-limit';

import { createStore } from './createStore';
import { useDataStore } from './dataStore';
import { isWellInside, rangeToHold, useDayStore } from './dayStore';
import { services } from './services';
import { updateSettings } from './settingsActions';
import { showToast } from './toast';

interface CalendarState {
  /** Null until the system has answered. */
  access: CalendarAccess | null;
  calendars: DeviceCalendar[];
  /** The days that `byDay` speaks for. */
  range: DayRange | null;
  byDay: ReadonlyMap<Day, DayEvents>;
  failed: boolean;
}

export const useCalendarStore = createStore<CalendarState>(() => ({
  access: null,
  calendars: [],
  range: null,
  byDay: new Map(),
  failed: false,
}));

export const NO_EVENTS: DayEvents = { timed: [], allDay: [] };

/** Null while the day's events are not known yet, when no capacity should be shown. */
export function eventsOn(
  { access, range, byDay, failed }: CalendarState,
  day: Day,
): DayEvents | null {
  if (failed || (access !== null && access !== 'granted')) return NO_EVENTS;
  return range && inRange(day, range) ? (byDay.get(day) ?? NO_EVENTS) : null;
}

export const shownCalendars = (calendars: DeviceCalendar[], settings: Settings): DeviceCalendar[] =>
  calendars.filter(({ id }) => !settings.calendarsChosen || settings.calendarIds.includes(id));

async function readCalendar(): Promise<CalendarState> {
  const source = services().calendar;
  const range = rangeToHold(useDayStore.getState().selectedDay);
  let { access, calendars } = useCalendarStore.getState();
  try {
    access = await source.access();
    calendars = access === 'granted' ? await source.calendars() : [];
    const ids = shownCalendars(calendars, useDataStore.getState().settings).map(({ id }) => id);
    const events = ids.length > 0 ? await source.events(ids, range) : [];
    return { access, calendars, range, byDay: eventsByDay(events, range), failed: false };
  } catch {
    return { access, calendars, range: null, byDay: new Map(), failed: true };
  }
}

// Android formats every reply with one shared formatter, so reads must not overlap.
const oneAtATime = pLimit(1);
let lastAsked = 0;

/** Reads access and events again, without prompting. Only the newest request's reply is used. */
export function refreshCalendar(): Promise<void> {
  const asked = ++lastAsked;
  return oneAtATime(async () => {
    if (asked !== lastAsked) return;
    const next = await readCalendar();
    if (asked !== lastAsked) return;
    if (next.failed && !useCalendarStore.getState().failed) {
      showToast({ message: i18n.t('toast.calendarFailed'), failed: true });
    }
    useCalendarStore.setState(next);
  });
}

export function holdSelectedDayEvents(): void {
  const { range } = useCalendarStore.getState();
  if (!range || !isWellInside(useDayStore.getState().selectedDay, range)) void refreshCalendar();
}

/** For the Timeline's banner alone. */
export async function promptForCalendar(): Promise<void> {
  // The answer is read back from the system below, so a prompt that fails changes nothing.
  await services()
    .calendar.requestAccess()
    .catch(() => undefined);
  await Promise.all([refreshCalendar(), updateSettings({ calendarPrompted: true })]);
}
