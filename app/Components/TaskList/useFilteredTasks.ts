import { isOpen } from '@Planning/plan';
import { filterTasks, withoutDeleted } from '@Planning/search';
import { useBacklogStore } from '@Stores/backlogStore';
import { useDataStore } from '@Stores/dataStore';
import type { Task, TaskFilter } from '@Types/model';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

/** What tasks are filed under and filtered by. */
export const useFiling = () =>
  useDataStore(useShallow(({ tags, projects, areas }) => ({ tags, projects, areas })));

/** The tasks that match, and the filter as it holds now that some of its parts may be deleted. */
export function useFilteredTasks(tasks: readonly Task[], wanted: TaskFilter) {
  const filing = useFiling();
  const filter = useMemo(() => withoutDeleted(wanted, filing), [wanted, filing]);
  const matches = useMemo(
    () => filterTasks(tasks, filter, filing.projects),
    [tasks, filter, filing],
  );
  return { filter, matches };
}

/** Every open task, and those that the Backlog's filter lets through. */
export function useBacklogTasks() {
  const held = useDataStore((data) => data.tasks);
  const open = useMemo(() => held.filter(isOpen), [held]);
  const wanted = useBacklogStore((state) => state.filter);
  return { open, ...useFilteredTasks(open, wanted) };
}
