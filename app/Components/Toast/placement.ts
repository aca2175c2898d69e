import { CARD_GAP } from '@Constants/Layout';
import type { LayoutRectangle } from 'react-native';

/** Distances from the window's edges. */
export interface Berth {
  left: number;
  right: number;
  bottom: number;
}

/** The lowest place within `free` that is `leastWidth` wide and clear of every control. */
export function berthAmong(
  controls: readonly LayoutRectangle[],
  window: { width: number; height: number },
  free: Berth,
  leastWidth: number,
): Berth {
  const lowestFirst = [...controls].sort((a, b) => b.y - a.y);
  return lowestFirst.reduce(
    (berth, { x, y, width, height }) => {
      const bottom = Math.max(berth.bottom, window.height - y - height);
      const beside = [
        { ...berth, bottom, right: Math.max(berth.right, window.width - x) },
        { ...berth, bottom, left: Math.max(berth.left, x + width) },
      ].find(({ left, right }) => window.width - left - right >= leastWidth);
      return beside ?? { ...free, bottom: window.height - y + CARD_GAP };
    },
    { ...free, bottom: free.bottom + CARD_GAP },
  );
}
