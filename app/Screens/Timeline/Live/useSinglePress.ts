import { useRef } from 'react';

const DOUBLE_TAP_MS = 300;

/** Runs `action` once for a double tap. A second run would prompt again, or take the Undo away. */
export function useSinglePress(action: () => Promise<unknown>): () => void {
  const busy = useRef(false);
  return () => {
    if (busy.current) return;
    busy.current = true;
    void action().finally(() => setTimeout(() => (busy.current = false), DOUBLE_TAP_MS));
  };
}
