import { wallTimeOf } from '@Planning/days';
import type { Day } from '@Types/time';

/** The system's pickers deal in instants. A day is picked in the local zone, whose today is marked. */
export const dateOfDay = (day: Day): Date => new Date(`${day}T12:00:00`);

export const dayOfDate = (date: Date): Day => wallTimeOf(date).day;

/** A time is picked in UTC, where every day has every minute exactly once. */
export const CLOCK_ZONE = 'UTC';

export const dateOfMinute = (minute: number): Date => new Date(Date.UTC(2000, 0, 15, 0, minute));

export const minuteOfDate = (date: Date): number => date.getUTCHours() * 60 + date.getUTCMinutes();
