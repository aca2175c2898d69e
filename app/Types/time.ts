/** A local date as `YYYY-MM-DD`. It has no zone, so travel never changes it. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Wall-clock minutes from midnight; the end is not included. */
export interface Span {
  start: number;
  end: number;
}

/** What the wall clock shows. */
export interface WallTime {
  day: Day;
  minute: number;
}

export interface Moment extends WallTime {
  iso: string;
}
