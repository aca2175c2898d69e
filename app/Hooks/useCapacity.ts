import { type Capacity, capacityOf } from '@Planning/capacity';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';

import { useSettings } from './useData';
import { useEventsOn } from './useDay';

/** Null until the day's events are known, so that a wrong figure never shows. */
export function useCapacity(day: Day, plan: readonly Task[]): Capacity | null {
  const settings = useSettings();
  const events = useEventsOn(day);
  return events && capacityOf(settings, events.timed, plan);
}
