import { planOf } from '@Planning/plan';
import { useFocusEffect } from '@react-navigation/native';
import { eventsOn, useCalendarStore } from '@Stores/calendarStore';
import { useDataStore } from '@Stores/dataStore';
import { useDayStore } from '@Stores/dayStore';
import type { DayEvents } from '@Types/calendar';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import { useCallback, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

export const useToday = (): Day => useDayStore((state) => state.today);

/** A hidden screen stays on its day until it is shown, so that only one screen draws a change. */
export function useSelectedDay(): Day {
  const [shown] = useState(() => createStore(() => useDayStore.getState().selectedDay));
  useFocusEffect(
    useCallback(() => {
      const follow = () => shown.setState(useDayStore.getState().selectedDay);
      follow();
      return useDayStore.subscribe(follow);
    }, [shown]),
  );
  return useStore(shown);
}

/** The current minute while `day` is today, and otherwise null. */
export const useMinuteOn = (day: Day): number | null =>
  useDayStore((state) => (state.today === day ? state.minute : null));

/** The day's tasks in plan order. It is the same array until one of them changes. */
export const usePlan = (day: Day): Task[] =>
  useDataStore(useShallow((data) => planOf(data.tasks, day)));

/** Null until the day's events are known. */
export const useEventsOn = (day: Day): DayEvents | null =>
  useCalendarStore((state) => eventsOn(state, day));
