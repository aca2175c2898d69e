import { NO_FILTER } from '@Planning/search';
import type { TaskFilter } from '@Types/model';

import { createStore } from './createStore';

interface BacklogState {
  filter: TaskFilter;
}

/** Shared by the Backlog tab and the tablet's pane. */
export const useBacklogStore = createStore<BacklogState>(() => ({ filter: NO_FILTER }));

/** Replaces the whole filter, as when an area, project or tag leads to its tasks. */
export const showInBacklog = (filter: Partial<TaskFilter>): void =>
  useBacklogStore.setState({ filter: { ...NO_FILTER, ...filter } });
