import type { Repository, Write } from '@Storage/Repository';
import type { Moment } from '@Types/time';
import pLimit from 'p-limit';

import { type DataState, takeWrite, useDataStore } from './dataStore';
import { syncClock } from './dayStore';
import { services } from './services';
import { showReadFailure, showToast, showWriteFailure, type Toast } from './toast';

export interface Turn {
  data: DataState;
  now: Moment;
  repository: Repository;
}

export interface Decision {
  /** Left out when there is nothing to write. */
  write?: Write;
  /** Shown once the write is stored. */
  toast?: Toast;
}

const queue = pLimit(1);

/** Work runs one piece at a time, so each sees all that came before it. */
export const takeTurn = <T>(work: (turn: Turn) => T | Promise<T>): Promise<T> =>
  queue(() =>
    work({ now: syncClock(), data: useDataStore.getState(), repository: services().repository }),
  );

/** A turn that changes what is stored. It never rejects: a failure is one toast, and false. */
export async function writeTurn(
  work: (turn: Turn) => Promise<void>,
  undoAgain?: () => void,
): Promise<boolean> {
  try {
    await takeTurn(work);
    return true;
  } catch {
    showWriteFailure(undoAgain);
    return false;
  }
}

/** A turn that reads. It never rejects: a failure is one toast, and undefined. */
export const readTurn = <T>(work: (turn: Turn) => Promise<T>): Promise<T | undefined> =>
  takeTurn(work).catch(() => void showReadFailure());

/** The path of every edit: decide, commit, take the rows that came back, tell the user. */
export const commit = (
  decide: (turn: Turn) => Decision | Promise<Decision>,
  undoAgain?: () => void,
): Promise<boolean> =>
  writeTurn(async (turn) => {
    const { write, toast } = await decide(turn);
    if (write) takeWrite(await turn.repository.commit(write));
    if (toast) showToast(toast);
  }, undoAgain);
