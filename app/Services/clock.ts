import { wallTimeOf } from '@Planning/days';
import type { Moment } from '@Types/time';

const MINUTE_MS = 60_000;
const TWO_YEARS_MS = 730 * 1440 * MINUTE_MS;

let unseenInstant = Date.now() - TWO_YEARS_MS;

/**
 * Hermes keeps the old time zone after travel, until it is asked about an instant that it has not
 * cached: https://github.com/facebook/hermes/issues/1751
 */
const recheckTimeZone = () => new Date(--unseenInstant).getTimezoneOffset();

export function readClock(): Moment {
  recheckTimeZone();
  const now = new Date();
  return { ...wallTimeOf(now), iso: now.toISOString() };
}

/** In minutes. It changes with the time zone. */
export const readUtcOffset = (): number => -new Date().getTimezoneOffset();

/** Calls `listener` as each minute begins, until the returned function is called. */
export function onEachMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => {
        wait();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  wait();
  return () => clearTimeout(timer);
}
