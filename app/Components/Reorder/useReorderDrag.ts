import { cellAt, type Cells, landingsOf, nearestIndex, type Point } from '@Planning/reorder';
import { feel } from '@Services/haptics';
import { use, useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { EdgeScrollContext } from './ReorderScrollView';
import { NUDGE, useLift } from './useLift';

// A stalled frame must not throw the list far.
const LONGEST_FRAME_MS = 50;

export interface Lifted {
  cells: Cells;
  from: number;
  /** The corner that the item left, and the farthest that it can take. */
  start: Point;
  limit: Point;
  landings: Point[];
}

/** The corner of the lifted item, which stays inside its list. */
export function carriedTo({ start, limit }: Lifted, pull: Point, scrolled: number): Point {
  'worklet';
  return {
    x: Math.max(0, Math.min(limit.x, start.x + pull.x)),
    y: Math.max(0, Math.min(limit.y, start.y + pull.y + scrolled)),
  };
}

function liftAt(cells: Cells, at: Point): Lifted | null {
  const from = cellAt(cells, at);
  const landings = landingsOf(cells, from);
  const start = landings[from];
  if (!start || landings.length < 2) return null;
  const farthest = (axis: keyof Point) => Math.max(...landings.map((corner) => corner[axis]));
  return { cells, from, start, landings, limit: { x: farthest('x'), y: farthest('y') } };
}

interface DragOptions {
  name: string;
  handles: boolean;
  sideways: boolean;
  measure(): Cells;
  onMove(from: number, to: number): void;
}

export function useReorderDrag({ measure, onMove, ...options }: DragOptions) {
  const beginEdgeScroll = use(EdgeScrollContext);
  const [lifted, setLifted] = useState<Lifted | null>(null);
  const [to, setTo] = useState(0);
  const scrolled = useSharedValue(0);
  // A quick flick ends before the lift has been drawn.
  const inHand = useRef<Lifted | null>(null);
  const claimed = useRef(false);

  const onLift = useCallback(
    (at: Point) => {
      inHand.current = liftAt(measure(), at);
      if (!inHand.current) return;
      claimed.current = true;
      scrolled.set(0);
      feel('bump');
      setLifted(inHand.current);
      setTo(inHand.current.from);
    },
    [measure, scrolled],
  );

  const onRelease = useCallback(
    (pulled: Point | null) => {
      const item = inHand.current;
      inHand.current = null;
      setLifted(null);
      if (!item || !pulled) return;
      // A slow click is still a click.
      claimed.current = Math.hypot(pulled.x, pulled.y) >= NUDGE;
      onMove(item.from, nearestIndex(item.landings, carriedTo(item, pulled, scrolled.get())));
    },
    [onMove, scrolled],
  );

  const { gesture, pull } = useLift({ ...options, onLift, onRelease });

  useEffect(() => {
    if (!lifted) return;
    const scroll = beginEdgeScroll();
    let place = lifted.from;
    let distance = 0;
    let last: number | undefined;
    let frame = requestAnimationFrame(function follow(time) {
      const pointer = pull.get();
      const corner = carriedTo(lifted, pointer, distance);
      distance = scroll(pointer.windowY, Math.min(time - (last ?? time), LONGEST_FRAME_MS), {
        up: pointer.y < 0 && corner.y > 0,
        down: pointer.y > 0 && corner.y < lifted.limit.y,
      });
      scrolled.set(distance);
      const nearest = nearestIndex(lifted.landings, corner);
      if (nearest !== place) {
        feel('tick');
        setTo((place = nearest));
      }
      last = time;
      frame = requestAnimationFrame(follow);
    });
    return () => cancelAnimationFrame(frame);
  }, [lifted, beginEdgeScroll, pull, scrolled]);

  return { gesture, claimed, lifted, to, pull, scrolled };
}
