import { DAY_MINUTES } from '@Constants/Limits';
import type { CalendarEvent, DayEvents } from '@Types/calendar';
import type { Day, DayRange, Span } from '@Types/time';

import { dayFromNumber, dayNumber, wallTimeOf } from './days';

const MINUTE_MS = 60_000;
const DAY_MS = DAY_MINUTES * MINUTE_MS;

/** Milliseconds on a line where every local day is 24 hours long. */
function wallMs(instant: Date): number {
  const { day, minute } = wallTimeOf(instant);
  const withinMinute = instant.getSeconds() * 1000 + instant.getMilliseconds();
  return dayNumber(day) * DAY_MS + minute * MINUTE_MS + withinMinute;
}

function wallExtent(event: CalendarEvent): Span | null {
  const start = Date.parse(event.start);
  const end = Date.parse(event.end);
  if (!(end >= start)) return null;
  // Android gives an all-day event as UTC midnights, which name dates and not instants.
  if (event.allDay && start % DAY_MS === 0 && end % DAY_MS === 0) return { start, end };
  const wall = { start: wallMs(new Date(start)), end: wallMs(new Date(end)) };
  // When clocks go back, an event can end on the wall no later than it began.
  return wall.end > wall.start ? wall : { start: wall.start, end: wall.start + end - start };
}

/** Cuts events at midnight and files the parts under their days. Unreadable ones are dropped. */
export function eventsByDay(
  events: readonly CalendarEvent[],
  range: DayRange,
): Map<Day, DayEvents> {
  const byDay = new Map<Day, DayEvents>();
  for (const event of events) {
    const extent = wallExtent(event);
    if (!extent) continue;
    const firstDay = Math.floor(extent.start / DAY_MS);
    const lastDay = Math.max(firstDay, Math.ceil(extent.end / DAY_MS) - 1);
    const until = Math.min(lastDay, dayNumber(range.to));
    for (let at = Math.max(firstDay, dayNumber(range.from)); at <= until; at++) {
      const day = dayFromNumber(at);
      const filed = byDay.get(day) ?? { timed: [], allDay: [] };
      byDay.set(day, filed);
      filed[event.allDay ? 'allDay' : 'timed'].push({
        key: `${event.calendarId}/${event.id}/${event.start}`,
        event,
        start: Math.max(0, extent.start - at * DAY_MS) / MINUTE_MS,
        end: Math.min(DAY_MS, extent.end - at * DAY_MS) / MINUTE_MS,
      });
    }
  }
  return byDay;
}
