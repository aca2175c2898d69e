// One name for every database, since expo-sqlite takes all the files of an origin at once.
const LOCK = 'daymason-storage';

let claim: Promise<boolean> | undefined;

/** False when another tab has the storage. The lock is held until this page goes. */
export const claimStorage = (): Promise<boolean> =>
  (claim ??= new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, { ifAvailable: true }, async (lock) => {
        resolve(lock !== null);
        if (!lock) return;
        // Unasked, a browser may clear the data when the disk runs low. It is free to say no.
        navigator.storage.persist().catch(() => undefined);
        await new Promise(() => undefined);
      })
      .catch(reject);
  }));

/** expo-sqlite's worker never recovers from a failed start, and only a new page gets a new one. */
export const startOver = (_start: () => void): void => location.reload();
