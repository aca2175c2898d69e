import { useToday } from '@Hooks/useDay';
import { missedTasks, planOf } from '@Planning/plan';
import { useDataStore } from '@Stores/dataStore';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import { useShallow } from 'zustand/shallow';

/** Every missed task, or those of one day alone. */
export function useMissedTasks(only?: Day): Task[] {
  const today = useToday();
  return useDataStore(
    useShallow(({ tasks }) => missedTasks(only ? planOf(tasks, only) : tasks, today)),
  );
}
