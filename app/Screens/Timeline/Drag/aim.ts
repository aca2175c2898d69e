import { TARGET } from '@Constants/Layout';
import { SLOT_MINUTES } from '@Constants/Limits';
import { snapEnd, snapStart } from '@Planning/snapping';
import type { Span } from '@Types/time';

import {
  type Box,
  contains,
  cropped,
  type GridMetrics,
  type Point,
  type Size,
} from '../Grid/geometry';

/** What a finger holds. The span of a task with no block starts at 0. */
export interface Grip extends Span {
  id: string;
  from: 'block' | 'handle' | 'tray' | 'pane';
  /** The size of what was pressed, and where it was pressed: within it, and in the window. */
  size: Size;
  within: Point;
  down: Point;
}

/** Where things are, in the window's coordinates. */
export interface Scene {
  /** The screen's root, which the drag layer fills. */
  stage: Box;
  viewport: Box;
  tray: Box;
  /** Where 00:00 is, as the grid is scrolled now. */
  gridTop: number;
  metrics: GridMetrics;
}

/** The finger, with the highest and lowest points that it has reached. */
export interface Finger extends Point {
  top: number;
  bottom: number;
}

/** Where letting go would put the task. Null cancels. */
export type Target = Span | 'tray' | null;

/** A finger that has moved less than this is only holding. */
const STILL = 4;

const SCROLL = { zone: 56, intent: 12, pointsPerMs: 1 };

export function isFromGrid(grip: Grip): boolean {
  'worklet';
  return grip.from === 'block' || grip.from === 'handle';
}

/** The size of the held task as a block. */
export function blockSize(grip: Grip, metrics: GridMetrics): Size {
  'worklet';
  if (isFromGrid(grip)) return grip.size;
  const minutes = Math.max(SLOT_MINUTES, grip.end - grip.start);
  return { width: metrics.lanesWidth, height: minutes * metrics.scale };
}

function heldTop(grip: Grip, finger: Point, metrics: GridMetrics): number {
  'worklet';
  // A card can be taller than its block, which must not end up above the finger.
  const reach = isFromGrid(grip) ? Infinity : blockSize(grip, metrics).height;
  return finger.y - Math.min(grip.within.y, reach);
}

export function targetOf(grip: Grip, finger: Finger, scene: Scene): Target {
  'worklet';
  if (!contains(scene.viewport, finger)) {
    const mayJoinTray = grip.from === 'block' || grip.from === 'pane';
    return mayJoinTray && contains(scene.tray, finger) ? 'tray' : null;
  }
  const { start, end } = grip;
  if (isFromGrid(grip) && finger.bottom - finger.top < STILL) return { start, end };

  const { scale } = scene.metrics;
  const top = (heldTop(grip, finger, scene.metrics) - scene.gridTop) / scale;
  const minutes = end - start;
  if (grip.from === 'handle') {
    return { start, end: snapEnd(top + Math.max(minutes, SLOT_MINUTES), start) };
  }
  const snapped = snapStart(top, minutes);
  return { start: snapped, end: snapped + minutes };
}

export function isSameTarget(a: Target, b: Target): boolean {
  'worklet';
  if (a === null || b === null || a === 'tray' || b === 'tray') return a === b;
  return a.start === b.start && a.end === b.end;
}

/** The part of a box on the grid that is in view, in the window's coordinates. */
export function inView(box: Box, { viewport, gridTop }: Scene): Box {
  'worklet';
  const placed = { ...box, x: viewport.x + box.x, y: gridTop + box.y };
  return cropped(placed, viewport.y, viewport.y + viewport.height);
}

/** From the window's coordinates to the drag layer's. */
export function onStage(box: Box, { stage }: Scene): Box {
  'worklet';
  return { ...box, x: box.x - stage.x, y: box.y - stage.y };
}

export function ghostBox(target: Span | 'tray', scene: Scene): Box {
  'worklet';
  if (target === 'tray') return scene.tray;
  const { scale, lanesLeft, lanesWidth } = scene.metrics;
  const height = Math.max(SLOT_MINUTES, target.end - target.start) * scale;
  return inView({ x: lanesLeft, y: target.start * scale, width: lanesWidth, height }, scene);
}

/** The lifted item. As `growth` goes from 0 to 1, a card turns into its block. */
export function liftedBox(grip: Grip, finger: Point, scene: Scene, growth: number): Box {
  'worklet';
  const { stage, viewport, metrics } = scene;
  const y = heldTop(grip, finger, metrics);
  if (grip.from === 'handle') {
    const top = grip.start * metrics.scale;
    const pulled = y + grip.size.height - scene.gridTop - top;
    const height = Math.max(pulled, SLOT_MINUTES * metrics.scale);
    const x = grip.down.x - grip.within.x - viewport.x;
    return inView({ x, y: top, width: grip.size.width, height }, scene);
  }
  const full = blockSize(grip, metrics);
  const width = grip.size.width + (full.width - grip.size.width) * growth;
  const height = grip.size.height + (full.height - grip.size.height) * growth;
  const x = Math.max(stage.x, Math.min(finger.x - grip.within.x, stage.x + stage.width - width));
  if (growth === 0) return { x, y, width, height };
  // A long block would otherwise hide the header and the tray.
  const near = Math.max(y, finger.y - TARGET / 2);
  return cropped(
    { x, y, width, height },
    contains(scene.tray, finger) ? near : Math.min(viewport.y, near),
    Math.max(viewport.y + viewport.height, near + TARGET * metrics.textScale),
  );
}

/**
 * How fast the grid scrolls by itself, in points a millisecond. An edge counts only once the
 * finger has moved towards it, so coming up from the tray does not scroll down.
 */
export function scrollSpeed(finger: Finger, viewport: Box): number {
  'worklet';
  if (!contains(viewport, finger)) return 0;
  const zone = Math.min(SCROLL.zone, viewport.height / 4);
  const up = 1 - (finger.y - viewport.y) / zone;
  const down = 1 - (viewport.y + viewport.height - finger.y) / zone;
  if (up > 0 && finger.bottom - finger.y > SCROLL.intent) return -up * SCROLL.pointsPerMs;
  return down > 0 && finger.y - finger.top > SCROLL.intent ? down * SCROLL.pointsPerMs : 0;
}
