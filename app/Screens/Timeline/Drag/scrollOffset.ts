import type { Drag } from './drag';

/** From the scroll events, since on a phone a scroll reaches the layout tree late. */
export function scrollOffsetOf(drag: Drag): number {
  'worklet';
  return drag.scrolled.get();
}
