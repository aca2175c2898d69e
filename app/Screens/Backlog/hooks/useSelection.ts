import { tasksNamed } from '@Planning/backlog';
import { useFocusEffect } from '@react-navigation/native';
import { stopSelecting, useBacklogStore } from '@Stores/backlogStore';
import type { Task } from '@Types/model';
import { useEffect, useMemo } from 'react';

const stopOnLeaving = () => () => void stopSelecting();

/** The selected tasks that are still open, or null unless the user is selecting. */
export function useSelection(open: Task[]): Task[] | null {
  const selection = useBacklogStore((state) => state.selection);
  useFocusEffect(stopOnLeaving);
  useEffect(() => {
    if (open.length === 0) stopSelecting();
  }, [open]);
  return useMemo(() => selection && tasksNamed(selection, open), [selection, open]);
}
