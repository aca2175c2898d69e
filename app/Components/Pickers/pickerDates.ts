import type { Day } from '@Types/time';

/** The system's pickers deal in instants. In UTC, every day has every minute exactly once. */
export const PICKER_ZONE = 'UTC';

export const dateOfDay = (day: Day): Date => new Date(`${day}T12:00:00Z`);

export const dayOfDate = (date: Date): Day => date.toISOString().slice(0, 10);

export const dateOfMinute = (minute: number): Date => new Date(Date.UTC(2000, 0, 15, 0, minute));

export const minuteOfDate = (date: Date): number => date.getUTCHours() * 60 + date.getUTCMinutes();
