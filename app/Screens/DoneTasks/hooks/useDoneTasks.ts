import { useDataStore } from '@Stores/dataStore';
import { readTurn, type Turn } from '@Stores/write';
import type { Task } from '@Types/model';
import { useCallback, useEffect, useRef, useState } from 'react';

const PAGE_LENGTH = 50;

interface Found {
  search: string;
  tasks: Task[];
  /** Whether another page may follow. */
  more: boolean;
}

/** Gives the pages that follow from `last`, or null when they are no longer wanted. */
type Reader = (last: Found | null, turn: Turn) => Promise<Found | null>;

/** The done tasks that match, newest first. `found` is null until the first page has come. */
export function useDoneTasks(search: string) {
  const [found, setFound] = useState<Found | null>(null);
  const [failed, setFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  // Every write to any task makes this a new list.
  const held = useDataStore((data) => data.tasks);
  // Reads wait their turn, so they go by this and not by the render that asked for them.
  const latest = useRef(found);

  const read = useCallback(async (reader: Reader) => {
    const succeeded = await readTurn(async (turn) => {
      latest.current = (await reader(latest.current, turn)) ?? latest.current;
      return true;
    });
    setFound(latest.current);
    setFailed(!succeeded);
  }, []);

  useEffect(() => {
    let wanted = true;
    void read(async (last, { repository }) => {
      if (!wanted) return null;
      // After an edit, as many are read again as were shown, so that the list keeps its place.
      const limit = Math.max(PAGE_LENGTH, last?.search === search ? last.tasks.length : 0);
      const tasks = await repository.doneTasks({ search, limit });
      return { search, tasks, more: tasks.length === limit };
    });
    return () => {
      wanted = false;
    };
  }, [read, search, held, attempt]);

  const readMore = () =>
    read(async (last, { repository }) => {
      if (last !== found || !last?.more || last.search !== search) return null;
      const after = last.tasks.at(-1);
      const page = await repository.doneTasks({ search, limit: PAGE_LENGTH, after });
      return { search, tasks: [...last.tasks, ...page], more: page.length === PAGE_LENGTH };
    });

  return { found, failed, readMore, retry: () => setAttempt(attempt + 1) };
}
