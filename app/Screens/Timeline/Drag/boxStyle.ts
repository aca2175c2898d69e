import type { Box } from '../Grid/geometry';

/** Places an absolute view by a transform, so that a move alone needs no layout. */
export function boxStyle(box: Box | null) {
  'worklet';
  return {
    opacity: box && box.height >= 1 ? 1 : 0,
    width: box?.width ?? 0,
    height: box?.height ?? 0,
    transform: [{ translateX: box?.x ?? 0 }, { translateY: box?.y ?? 0 }],
  };
}
