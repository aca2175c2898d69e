import type { Drag } from './drag';

/** From the element, since a scroll event that arrives once the screen is hidden reports 0. */
export const scrollOffsetOf = (drag: Drag): number =>
  drag.scroller.current?.getScrollableNode()?.scrollTop ?? 0;
