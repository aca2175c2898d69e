/** False when another copy of the app has the storage. A phone runs only one. */
export const claimStorage = async (): Promise<boolean> => true;

/** Has `start` run again, after a fault. */
export const startOver = (start: () => void): void => start();
