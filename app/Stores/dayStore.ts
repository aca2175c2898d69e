import { addDays, inRange, rangeAround } from '@Planning/days';
import { readClock } from '@Services/clock';
import type { Day, DayRange, Moment } from '@Types/time';

import { createStore } from './createStore';

interface DayState {
  today: Day;
  minute: number;
  /** The day that Today and the Timeline show. */
  selectedDay: Day;
}

export const useDayStore = createStore<DayState>(() => {
  const { day, minute } = readClock();
  return { today: day, minute, selectedDay: day };
});

/** Reads the clock. When the date has changed, a selection that was on today follows it. */
export function syncClock(): Moment {
  const now = readClock();
  const { today, minute, selectedDay } = useDayStore.getState();
  if (now.day !== today || now.minute !== minute) {
    useDayStore.setState({
      today: now.day,
      minute: now.minute,
      selectedDay: selectedDay === today ? now.day : selectedDay,
    });
  }
  return now;
}

export const selectDay = (selectedDay: Day): void => useDayStore.setState({ selectedDay });

export const stepDay = (count: number): void =>
  selectDay(addDays(useDayStore.getState().selectedDay, count));

/** The days around `day` whose events and done tasks are worth holding in memory. */
export const rangeToHold = (day: Day): DayRange => rangeAround(day, 21);

/** False a little before the day's week leaves `held`, so that the next read is there in time. */
export const isWellInside = (day: Day, held: DayRange): boolean =>
  inRange(addDays(day, -10), held) && inRange(addDays(day, 10), held);
