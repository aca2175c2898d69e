import { GUTTER, TARGET } from '@Constants/Layout';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Point, Size {}

export interface GridMetrics {
  /** The height of one minute. */
  scale: number;
  textScale: number;
  /** Where the lanes start, after the hours' labels, and how wide they are together. */
  lanesLeft: number;
  lanesWidth: number;
}

/** The room above 00:00 and below 24:00. */
export const GRID_MARGIN = 16;

const MINUTE_HEIGHT = { least: 1.6, perTextScale: 1.3 };
const LABELS_WIDTH = 48;
const EDGE = { thumb: 22, mouse: 5, corner: 56 };

/** The grid grows with the text, so that the shortest block always holds a line. */
export function gridMetrics(width: number, textScale: number): GridMetrics {
  const growth = Math.max(1, textScale);
  const lanesLeft = GUTTER + LABELS_WIDTH * growth;
  return {
    scale: Math.max(MINUTE_HEIGHT.least, MINUTE_HEIGHT.perTextScale * growth),
    textScale: growth,
    lanesLeft,
    lanesWidth: width - lanesLeft - GUTTER,
  };
}

export function contains(box: Box, { x, y }: Point): boolean {
  'worklet';
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

/** The part of `box` between two heights. */
export function cropped(box: Box, top: number, bottom: number): Box {
  'worklet';
  const y = Math.min(Math.max(box.y, top), bottom);
  const height = Math.max(0, Math.min(box.y + box.height, bottom) - y);
  return { x: box.x, y, width: box.width, height };
}

/** The box under `point`, or the nearest within `reach`. A short one reaches as far as a thumb. */
export function boxAt<Found extends Box>(boxes: readonly Found[], point: Point, reach: number) {
  'worklet';
  let found: Found | undefined;
  let nearest = Infinity;
  for (const box of boxes) {
    if (point.x < box.x || point.x > box.x + box.width) continue;
    const distance = Math.max(0, box.y - point.y, point.y - box.y - box.height);
    if (distance < nearest && distance <= Math.max(reach, (TARGET - box.height) / 2)) {
      found = box;
      nearest = distance;
    }
  }
  return found;
}

/** A thumb covers such a block from top to bottom, so its handle is at its far end. */
export function hasCornerHandle(size: Size): boolean {
  'worklet';
  return size.height < TARGET;
}

/** Whether a press at `point` resizes the block, and does not move it. */
export function isOnHandle(box: Box, point: Point, byMouse: boolean): boolean {
  'worklet';
  const aboveBottom = box.y + box.height - point.y;
  if (!hasCornerHandle(box)) return aboveBottom <= Math.min(EDGE.thumb, box.height / 3);
  const inCorner = box.x + box.width - point.x <= Math.min(EDGE.corner, box.width * 0.4);
  return inCorner || (byMouse && aboveBottom <= EDGE.mouse);
}
