import { toggled } from '@Planning/lists';
import { NO_FILTER } from '@Planning/search';
import type { TaskFilter } from '@Types/model';

import { createStore } from './createStore';

interface BacklogState {
  filter: TaskFilter;
  /** Tags chosen away from their chips. They lead the row, so that they are in view. */
  leadTagIds: string[];
  /** Collapsed groups. Those of `matches` open with each new filter, so that no match is hidden. */
  collapsed: { all: string[]; matches: string[] };
  /** In the order of choosing. Null unless the user is selecting. */
  selection: ReadonlySet<string> | null;
}

/** Shared by the Backlog tab and the tablet's pane. */
export const useBacklogStore = createStore<BacklogState>(() => ({
  filter: NO_FILTER,
  leadTagIds: [],
  collapsed: { all: [], matches: [] },
  selection: null,
}));

const refiltered = ({ filter, collapsed }: BacklogState, changed: Partial<TaskFilter>) => ({
  filter: { ...filter, ...changed },
  collapsed: { ...collapsed, matches: [] },
});

export const filterBacklog = (changed: Partial<TaskFilter>): void =>
  useBacklogStore.setState((state) => ({
    ...refiltered(state, changed),
    leadTagIds: changed.tagIds ?? state.leadTagIds,
  }));

export const toggleBacklogTag = (id: string): void =>
  useBacklogStore.setState((state) =>
    refiltered(state, { tagIds: toggled(state.filter.tagIds, id) }),
  );

export const toggleGroup = (view: keyof BacklogState['collapsed'], id: string): void =>
  useBacklogStore.setState(({ collapsed }) => ({
    collapsed: { ...collapsed, [view]: toggled(collapsed[view], id) },
  }));

export const selectTasks = (ids: string[]): void =>
  useBacklogStore.setState({ selection: new Set(ids) });

export const toggleSelected = (id: string): void =>
  selectTasks(toggled([...(useBacklogStore.getState().selection ?? [])], id));

/** Returns false when the user was not selecting. */
export function stopSelecting(): boolean {
  if (!useBacklogStore.getState().selection) return false;
  useBacklogStore.setState({ selection: null });
  return true;
}

/** Replaces the whole filter, as when an area, project or tag leads to its tasks. */
export function showInBacklog(filter: Partial<TaskFilter>): void {
  stopSelecting();
  filterBacklog({ ...NO_FILTER, ...filter });
}
