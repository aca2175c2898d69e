import { pick } from '@Components/Pickers/pick';
import { DAY_MINUTES } from '@Constants/Limits';
import { gridGaps } from '@Planning/fitSlots';
import { isOpen, isTimed, planOf, spanOf } from '@Planning/plan';
import { startWithinDay } from '@Planning/snapping';
import { eventsOn, useCalendarStore } from '@Stores/calendarStore';
import { useDataStore } from '@Stores/dataStore';
import { syncClock } from '@Stores/dayStore';
import type { Day } from '@Types/time';

function firstFreeStart(day: Day, minutes: number): number {
  const now = syncClock();
  const { settings, tasks } = useDataStore.getState();
  const start = Math.max(settings.dayStartMin, now.day === day ? now.minute : 0);
  const gaps = gridGaps({ start, end: DAY_MINUTES }, [
    ...(eventsOn(useCalendarStore.getState(), day)?.timed ?? []),
    ...planOf(tasks, day).filter(isOpen).filter(isTimed).map(spanOf),
  ]);
  return gaps.find((gap) => gap.end - gap.start >= minutes)?.start ?? start;
}

/** Asks when a block of `minutes` should start. It is null when the user cancels. */
export async function askStart(title: string, day: Day, minutes: number): Promise<number | null> {
  const picked = await pick.time(title, firstFreeStart(day, minutes));
  return picked === null ? null : startWithinDay(picked, minutes);
}
