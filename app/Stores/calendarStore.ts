import { i18n } from '@Locales/i18n';
import { inRange } from '@Planning/days';
import { eventsByDay } from '@Planning/events';
import { readUtcOffset } from '@Services/clock';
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

const UNREAD: Pick<CalendarState, 'range' | 'byDay'> = { range: null, byDay: new Map() };

export const useCalendarStore = createStore<CalendarState>(() => ({
  access: null,
  calendars: [],
  ...UNREAD,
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

interface CalendarRequest {
  range: DayRange;
  utcOffset: number;
}

let newest: CalendarRequest | undefined;

// Android formats every reply with one shared formatter, so reads must not overlap.
const oneAtATime = pLimit(1);

async function readCalendar(range: DayRange, publish: (found: Partial<CalendarState>) => void) {
  const source = services().calendar;
  const access = await source.access();
  // What was read under the old access must not stand while the events are on their way.
  if (access !== useCalendarStore.getState().access) publish({ access, ...UNREAD });
  const calendars = access === 'granted' ? await source.calendars() : [];
  publish({ calendars });
  const ids = shownCalendars(calendars, useDataStore.getState().settings).map(({ id }) => id);
  const events = ids.length > 0 ? await source.events(ids, range) : [];
  publish({ range, byDay: eventsByDay(events, range), failed: false });
}

function noteFailure(): void {
  if (useCalendarStore.getState().failed) return;
  useCalendarStore.setState({ ...UNREAD, failed: true });
  showToast({ message: i18n.t('toast.calendarFailed'), failed: true });
}

/** Reads access and events again, without prompting. Only the newest request's reply is used. */
export function refreshCalendar(): Promise<void> {
  const range = rangeToHold(useDayStore.getState().selectedDay);
  const request = { range, utcOffset: readUtcOffset() };
  // After travel, the events that are held lie at the wrong hours.
  if (request.utcOffset !== newest?.utcOffset) useCalendarStore.setState(UNREAD);
  newest = request;
  return oneAtATime(async () => {
    if (request !== newest) return;
    try {
      await readCalendar(range, (found) => request === newest && useCalendarStore.setState(found));
    } catch {
      if (request === newest) noteFailure();
    }
  });
}

/** Reads again if the last read failed, or was for other days or another time zone. */
export function holdSelectedDayEvents(): void {
  const covered =
    newest?.utcOffset === readUtcOffset() &&
    isWellInside(useDayStore.getState().selectedDay, newest.range);
  if (!covered || useCalendarStore.getState().failed) void refreshCalendar();
}

/** Resolves once the reads that are under way have ended. */
export const afterCalendarRead = (): Promise<void> => oneAtATime(() => undefined);

/** For the Timeline's banner alone. */
export async function promptForCalendar(): Promise<void> {
  // The answer is read back from the system below, so a prompt that fails changes nothing.
  await services()
    .calendar.requestAccess()
    .catch(() => undefined);
  await Promise.all([refreshCalendar(), updateSettings({ calendarPrompted: true })]);
}
