import { toggled } from '@Planning/lists';
import type { Task } from '@Types/model';
import { useCallback, useState } from 'react';

export type TaskChoice = ReturnType<typeof useTaskChoice>;

/** A selection among `tasks`. A task that leaves the list no longer counts as chosen. */
export function useTaskChoice(tasks: Task[], initially: 'all' | 'none') {
  const everyId = () => tasks.map(({ id }) => id);
  const [ids, setIds] = useState(initially === 'all' ? everyId : []);
  const marked = new Set(ids);
  const isChosen = (task: Task) => marked.has(task.id);
  const chosen = tasks.filter(isChosen);
  const allChosen = chosen.length === tasks.length;
  return {
    tasks,
    chosen,
    allChosen,
    isChosen,
    toggle: useCallback((id: string) => setIds((last) => toggled(last, id)), []),
    toggleAll: () => setIds(allChosen ? [] : everyId()),
  };
}
