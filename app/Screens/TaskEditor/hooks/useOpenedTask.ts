import { useNavigation } from '@react-navigation/native';
import { useDataStore } from '@Stores/dataStore';
import { findTasks } from '@Stores/history';
import { readTurn } from '@Stores/write';
import type { Task } from '@Types/model';
import { useEffect, useState } from 'react';

/** Null when the task has been deleted, and undefined when the read failed. */
export const readTask = (id: string) =>
  readTurn(async (turn) => (await findTasks(turn, [id])).get(id) ?? null);

/** Undefined while it is read, and null when there is none. Once shown, a task is never taken away. */
export function useOpenedTask(id: string): Task | null | undefined {
  const navigation = useNavigation();
  const held = useDataStore((data) => data.tasks.find((task) => task.id === id));
  const [known, setKnown] = useState<Task | null | undefined>(held);

  useEffect(() => {
    if (held) return setKnown(held);
    void readTask(id).then((task) => {
      if (task !== undefined) setKnown((last) => task ?? last ?? null);
      else if (navigation.isFocused()) navigation.goBack();
    });
  }, [held, id, navigation]);

  return held ?? known;
}
