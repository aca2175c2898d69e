export interface Point {
  x: number;
  y: number;
}

/** Cells of one width, filling rows from the left. A row is as tall as its tallest cell. */
export interface Cells {
  heights: readonly number[];
  columns: number;
  width: number;
}

export function moved<T>(list: readonly T[], from: number, to: number): T[] {
  const next = [...list];
  next.splice(to, 0, ...next.splice(from, 1));
  return next;
}

/** Each cell's top left corner. */
export function cornersOf({ heights, columns, width }: Cells): Point[] {
  let y = 0;
  return heights.map((_, index) => {
    if (index > 0 && index % columns === 0) y += Math.max(...heights.slice(index - columns, index));
    return { x: (index % columns) * width, y };
  });
}

/** Where each cell, in the old order, lies once one of them has moved. */
export const cornersAfter = (cells: Cells, from: number, to: number): Point[] =>
  moved(cornersOf({ ...cells, heights: moved(cells.heights, from, to) }), to, from);

/** -1 where there is no cell. */
export const cellAt = (cells: Cells, { x, y }: Point): number =>
  cornersOf(cells).findIndex(
    (corner, index) =>
      x >= corner.x &&
      x < corner.x + cells.width &&
      y >= corner.y &&
      y < corner.y + (cells.heights[index] ?? 0),
  );

/** The corner that one cell would have at each place in the order. */
export const landingsOf = (cells: Cells, from: number): Point[] =>
  cells.heights.flatMap((_, to) => cornersAfter(cells, from, to)[from] ?? []);

export function nearestIndex(points: readonly Point[], { x, y }: Point): number {
  const distances = points.map((point) => Math.hypot(point.x - x, point.y - y));
  return distances.indexOf(Math.min(...distances));
}
