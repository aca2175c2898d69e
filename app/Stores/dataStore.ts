import { countBefore, inRange } from '@Planning/days';
import { firstSettings } from '@Planning/defaults';
import { mergeRows } from '@Planning/lists';
import { isOpen } from '@Planning/plan';
import type { CheckedDays, Snapshot, Write } from '@Storage/Repository';
import type { HabitCheck, Task } from '@Types/model';
import type { DayRange } from '@Types/time';
import { create } from 'zustand';

export interface DataState extends Snapshot {
  /** `tasks` holds every open task, oldest first, and the done ones planned within this range. */
  heldRange: DayRange;
  /** Null until it has been read, which start-up does not wait for. */
  checkedDays: CheckedDays | null;
}

/** The stored rows that screens select from. Only what the repository returns is put here. */
export const useDataStore = create<DataState>(() => ({
  settings: firstSettings(1),
  areas: [],
  projects: [],
  tags: [],
  tasks: [],
  habits: [],
  heldRange: { from: '', to: '' },
  checkedDays: null,
}));

export const tasksToHold = (tasks: Task[], range: DayRange): Task[] =>
  tasks
    .filter((task) => isOpen(task) || (task.plannedDate && inRange(task.plannedDate, range)))
    .sort((a, b) => Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt));

function inSortOrder<Row extends { id: string; sortOrder: number }>(
  rows: Row[],
  put?: Row[],
  remove?: string[],
) {
  const merged = mergeRows(rows, put, remove);
  return merged === rows ? rows : merged.sort((a, b) => a.sortOrder - b.sortOrder);
}

function checkedDaysAfter(checkedDays: CheckedDays, { put, remove, uncheck }: Write): CheckedDays {
  if (!put?.habitChecks && !remove?.habits && !uncheck) return checkedDays;
  const next = new Map(checkedDays);
  const mark = ({ habitId, date }: Omit<HabitCheck, 'id'>, checked: boolean) => {
    const days = next.get(habitId) ?? [];
    const at = countBefore(days, date);
    const later = days.slice(days[at] === date ? at + 1 : at);
    next.set(habitId, days.slice(0, at).concat(checked ? date : [], later));
  };
  if (uncheck) mark(uncheck, false);
  put?.habitChecks?.forEach((check) => mark(check, true));
  remove?.habits?.forEach((id) => next.delete(id));
  return next;
}

/** Takes in a write that the repository has committed. */
export function takeWrite(write: Write): void {
  const { put = {}, remove = {} } = write;
  useDataStore.setState((data) => {
    const tasks = mergeRows(data.tasks, put.tasks, remove.tasks);
    return {
      settings: write.settings ?? data.settings,
      areas: inSortOrder(data.areas, put.areas, remove.areas),
      projects: inSortOrder(data.projects, put.projects, remove.projects),
      tags: inSortOrder(data.tags, put.tags, remove.tags),
      tasks: tasks === data.tasks ? tasks : tasksToHold(tasks, data.heldRange),
      habits: mergeRows(data.habits, put.habits, remove.habits),
      checkedDays: data.checkedDays && checkedDaysAfter(data.checkedDays, write),
    };
  });
}
