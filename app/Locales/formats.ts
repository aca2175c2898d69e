import { DAY_MINUTES } from '@Constants/Limits';
import { remembered } from '@Constants/remembered';
import { addDays } from '@Planning/days';
import type { Day, Span } from '@Types/time';

const DAY_STYLES = {
  /** Thursday, January 7 */
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Thu, January 7 */
  brief: { weekday: 'short', month: 'long', day: 'numeric' },
  /** January 7 */
  long: { month: 'long', day: 'numeric' },
  /** Thu, Jan 7 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 7 */
  short: { month: 'short', day: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Jan */
  monthShort: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

export interface Formats {
  locale: string;
  uses24HourClock: boolean;
  /** Given `today`, it adds the year to a day of another year. */
  day(day: Day, style: DayStyle, today?: Day): string;
  /** 0 is Sunday. */
  weekday(weekday: number, width: 'long' | 'short' | 'narrow'): string;
  time(minute: number): string;
  /** The figures alone, for where the half of the day is plain. */
  clock(minute: number): string;
  /** 09:00, or 9 AM. */
  hour(hour: number): string;
  /** 09:00–10:30, or 9:00–10:30 AM. */
  span(span: Span): string;
}

const A_SUNDAY = '2023-01-01';

/** AM and PM stand before the figures in some languages, and after them in others. */
const WORDS = { before: /^\D+(?=\d)/, after: /(\d)\D+$/ };

const halfOf = (minute: number) => Math.floor(minute / (DAY_MINUTES / 2));

export function createFormats(locale: string, deviceUses24Hours: boolean | null): Formats {
  const uses24HourClock =
    deviceUses24Hours ??
    !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;

  // Days and times float, so they are written as UTC: a kept formatter is then right after travel.
  const formatter = remembered(
    (_key: string, options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
  );
  const write = (key: string, options: Intl.DateTimeFormatOptions, at: Day | number) =>
    formatter(key, options).format(new Date(at));

  const wholeMinute = remembered((minute: number) =>
    write(
      'time',
      uses24HourClock
        ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
      minute * 60_000,
    ),
  );
  const time = (minute: number) => wholeMinute(Math.floor(minute));

  return {
    locale,
    uses24HourClock,
    day: (day, style, today = day) =>
      day.slice(0, 4) === today.slice(0, 4)
        ? write(style, DAY_STYLES[style], day)
        : write(`${style}+year`, { ...DAY_STYLES[style], year: 'numeric' }, day),
    weekday: (weekday, width) =>
      write(`weekday+${width}`, { weekday: width }, addDays(A_SUNDAY, weekday)),
    time,
    clock: (minute) => time(minute).replace(WORDS.before, '').replace(WORDS.after, '$1'),
    hour: remembered((hour: number) =>
      uses24HourClock
        ? time(hour * 60)
        : write('hour', { hour: 'numeric', hourCycle: 'h12' }, hour * 3_600_000),
    ),
    span: ({ start, end }) =>
      uses24HourClock || halfOf(start) !== halfOf(end)
        ? `${time(start)}–${time(end)}`
        : `${time(start).replace(WORDS.after, '$1')}–${time(end).replace(WORDS.before, '')}`,
  };
}
