import { DURATION } from '@Constants/Layout';
import { useMemo } from 'react';
import type { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  measure,
  useAnimatedRef,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Box, GRID_MARGIN, type GridMetrics, type Point } from '../Grid/geometry';
import {
  type Finger,
  type Grip,
  isFromGrid,
  isSameTarget,
  liftedBox,
  type Scene,
  type Target,
  targetOf,
} from './aim';
import { noteLift, noteRelease, noteTarget } from './dragStore';
import { scrollOffsetOf } from './scrollOffset';

interface Hold {
  grip: Grip;
  finger: Finger;
  scene: Scene;
  target: Target;
}

export type Drag = ReturnType<typeof useDrag>;

/** The screen's one drag, as the UI thread holds it. */
export function useDrag(metrics: GridMetrics) {
  const stage = useAnimatedRef<View>();
  const viewport = useAnimatedRef<View>();
  const tray = useAnimatedRef<View>();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const scrolled = useSharedValue(0);
  const active = useSharedValue(false);
  /** Outlives the drag, so that the item stays put while its write is under way. */
  const hold = useSharedValue<Hold | null>(null);
  const growth = useSharedValue(0);
  return useMemo(
    () => ({ stage, viewport, tray, scroller, scrolled, active, hold, growth, metrics }),
    [stage, viewport, tray, scroller, scrolled, active, hold, growth, metrics],
  );
}

export function windowBox(view: AnimatedRef<View>): Box | null {
  'worklet';
  const found = measure(view);
  return found && { x: found.pageX, y: found.pageY, width: found.width, height: found.height };
}

function measureScene(drag: Drag): Scene | null {
  'worklet';
  const stage = windowBox(drag.stage);
  const viewport = windowBox(drag.viewport);
  const tray = windowBox(drag.tray);
  if (!stage || !viewport || !tray) return null;
  const gridTop = viewport.y + GRID_MARGIN - scrollOffsetOf(drag);
  return { stage, viewport, tray, gridTop, metrics: drag.metrics };
}

/** React hears of a move only when it changes the target. */
export function moveDrag(drag: Drag, { x, y }: Point): void {
  'worklet';
  const hold = drag.hold.get();
  if (!hold || !drag.active.get()) return;
  const { grip, finger: last } = hold;
  const scene = measureScene(drag) ?? hold.scene;
  const finger = { x, y, top: Math.min(last.top, y), bottom: Math.max(last.bottom, y) };
  const target = targetOf(grip, finger, scene);
  drag.hold.set({ grip, finger, scene, target });
  if (!isSameTarget(target, hold.target)) scheduleOnRN(noteTarget, target);
  if (target && !hold.target) drag.growth.set(withTiming(1, { duration: DURATION.feedback }));
}

export function startDrag(drag: Drag, grip: Grip): void {
  'worklet';
  const scene = measureScene(drag);
  if (!scene) return;
  const { x, y } = grip.down;
  drag.growth.set(isFromGrid(grip) ? 1 : 0);
  drag.hold.set({ grip, finger: { x, y, top: y, bottom: y }, scene, target: null });
  drag.active.set(true);
  scheduleOnRN(noteLift, grip);
}

export function endDrag(drag: Drag, dropped: boolean): void {
  'worklet';
  const hold = drag.hold.get();
  if (!hold || !drag.active.get()) return;
  const { grip, finger, scene, target } = hold;
  drag.active.set(false);
  const box = liftedBox(grip, finger, scene, drag.growth.get());
  scheduleOnRN(noteRelease, { target: dropped ? target : null, box, scene });
}
