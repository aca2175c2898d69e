import { create } from 'zustand';

const resets: (() => void)[] = [];

/** A store that starts afresh with each session, so nothing on screen outlives an erase. */
export function createStore<State extends object>(initial: () => State) {
  const store = create<State>(initial);
  resets.push(() => store.setState(initial(), true));
  return store;
}

export const resetStores = (): void => resets.forEach((reset) => reset());
