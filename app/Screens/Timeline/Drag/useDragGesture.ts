import type { Span } from '@Types/time';
import { useMemo } from 'react';
import type { View } from 'react-native';
import { Gesture, PointerType, type TouchData } from 'react-native-gesture-handler';
import { type AnimatedRef, type SharedValue, useSharedValue } from 'react-native-reanimated';

import { type Box, boxAt, isOnHandle, type Point } from '../Grid/geometry';
import type { Grip } from './aim';
import { type Drag, endDrag, moveDrag, startDrag, windowBox } from './drag';

interface GridSource {
  from: 'grid';
  boxes: (Box & Span & { id: string; movable: boolean })[];
  /** Is told where on the grid each press lands. */
  pressedAt: SharedValue<Point | null>;
}

interface CardSource {
  from: 'tray' | 'pane';
  id: string;
  minutes: number;
  view: AnimatedRef<View>;
}

export type DragSource = GridSource | CardSource;

const HOLD_MS = 250;
const MOUSE_SLOP = 4;
const PULL_UP = 12;
const THUMB_REACH = 16;

function gripAt(source: DragSource, touch: TouchData, byMouse: boolean): Grip | null {
  'worklet';
  const down = { x: touch.absoluteX, y: touch.absoluteY };
  if (source.from !== 'grid') {
    const { id, from, minutes } = source;
    const size = windowBox(source.view);
    const within = { x: touch.x, y: touch.y };
    return size && { id, from, start: 0, end: minutes, size, within, down };
  }
  const box = boxAt(source.boxes, touch, byMouse ? MOUSE_SLOP : THUMB_REACH);
  if (!box?.movable) return null;
  const from = isOnHandle(box, touch, byMouse) ? 'handle' : 'block';
  const within = { x: touch.x - box.x, y: touch.y - box.y };
  return { id: box.id, from, start: box.start, end: box.end, size: box, within, down };
}

function panOf(
  drag: Drag,
  source: DragSource,
  pressed: SharedValue<Grip | null>,
  pointers: PointerType[],
) {
  return Gesture.Pan()
    .maxPointers(1)
    .onTouchesDown(({ changedTouches, numberOfTouches, pointerType }, gesture) => {
      'worklet';
      const touch = changedTouches[0];
      if (!touch || numberOfTouches > 1) return;
      if (source.from === 'grid') source.pressedAt.set({ x: touch.x, y: touch.y });
      if (!pointers.includes(pointerType) || drag.active.get()) return gesture.fail();
      pressed.set(gripAt(source, touch, pointerType === PointerType.MOUSE));
      if (!pressed.get()) gesture.fail();
    })
    .onStart(({ absoluteX, absoluteY }) => {
      'worklet';
      // Another finger may have lifted something since this one came down.
      if (drag.active.get()) pressed.set(null);
      const grip = pressed.get();
      if (!grip) return;
      startDrag(drag, grip);
      moveDrag(drag, { x: absoluteX, y: absoluteY });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      if (pressed.get()) moveDrag(drag, { x: absoluteX, y: absoluteY });
    })
    .onEnd((_, dropped) => {
      'worklet';
      if (pressed.get()) endDrag(drag, dropped);
      pressed.set(null);
    });
}

/** A finger lifts by a short press, which leaves swipes to the list under it. A mouse drags at once. */
export function useDragGesture(drag: Drag, source: DragSource) {
  const pressed = useSharedValue<Grip | null>(null);
  return useMemo(() => {
    const fingers = [PointerType.TOUCH, PointerType.STYLUS];
    const pan = (pointers: PointerType[]) => panOf(drag, source, pressed, pointers);
    return Gesture.Race(
      pan(fingers)
        .activateAfterLongPress(HOLD_MS)
        .withTestId(source.from === 'grid' ? 'drag-grid' : `drag-${source.from}-${source.id}`),
      // The tray scrolls sideways only, so a pull upwards need not wait either.
      source.from === 'tray'
        ? pan([...fingers, PointerType.MOUSE]).activeOffsetY([-PULL_UP, PULL_UP])
        : pan([PointerType.MOUSE]).minDistance(MOUSE_SLOP),
    );
  }, [drag, source, pressed]);
}
