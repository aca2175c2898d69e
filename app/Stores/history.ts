import { indexById } from '@Planning/lists';
import type { Task } from '@Types/model';

import { tasksToHold, useDataStore } from './dataStore';
import { isWellInside, rangeToHold, useDayStore } from './dayStore';
import { readTurn, type Turn } from './write';

/** Keeps the done tasks around the selected day in memory, and lets the others go. */
export const holdSelectedDay = () =>
  readTurn(async ({ data, repository }) => {
    const { selectedDay } = useDayStore.getState();
    if (isWellInside(selectedDay, data.heldRange)) return;
    const heldRange = rangeToHold(selectedDay);
    const held = indexById(data.tasks);
    const arrivals = (await repository.tasksPlannedIn(heldRange)).filter(({ id }) => !held.has(id));
    useDataStore.setState({
      heldRange,
      tasks: tasksToHold([...data.tasks, ...arrivals], heldRange),
    });
  });

export const loadCheckedDays = () =>
  readTurn(async ({ data, repository }) => {
    if (!data.checkedDays) useDataStore.setState({ checkedDays: await repository.checkedDays() });
  });

/** The tasks as they are stored now, whether or not they are held. Deleted ones are left out. */
export async function findTasks(
  { data, repository }: Turn,
  ids: string[],
): Promise<Map<string, Task>> {
  const wanted = new Set(ids);
  const held = data.tasks.filter((task) => wanted.has(task.id));
  return indexById(held.length === wanted.size ? held : await repository.tasksById(ids));
}
