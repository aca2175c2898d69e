import { DAY_MINUTES } from '@Constants/Limits';
import { clamp, scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { GRID_MARGIN } from '../Grid/geometry';
import { scrollSpeed } from './aim';
import { type Drag, moveDrag } from './drag';
import { scrollOffsetOf } from './scrollOffset';

/** A finger that only passes an edge, or drops beside it, scrolls nothing. */
const LINGER_MS = 250;
const LONGEST_FRAME_MS = 50;

/** While its caller is mounted, scrolls the grid under a finger that rests near an edge. */
export function useAutoScroll(drag: Drag): void {
  const lingered = useSharedValue(0);
  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const hold = drag.hold.get();
    if (!hold || !drag.active.get()) return;
    const { viewport } = hold.scene;
    const speed = scrollSpeed(hold.finger, viewport);
    const elapsed = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    lingered.set(speed === 0 ? 0 : lingered.get() + elapsed);
    if (lingered.get() < LINGER_MS) return;

    const furthest = DAY_MINUTES * drag.metrics.scale + 2 * GRID_MARGIN - viewport.height;
    const offset = Math.round(clamp(scrollOffsetOf(drag) + speed * elapsed, 0, furthest));
    drag.scrolled.set(offset);
    scrollTo(drag.scroller, 0, offset, false);
    moveDrag(drag, hold.finger);
  });
}
