import { useRef } from 'react';

/** Ignores presses while `action` runs: a second run would prompt twice, or take the Undo away. */
export function useSinglePress(action: () => Promise<unknown>): () => void {
  const running = useRef(false);
  return () => {
    if (running.current) return;
    running.current = true;
    void action().finally(() => (running.current = false));
  };
}
