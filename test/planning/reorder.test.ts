import { initialOf, renumbered } from '@Planning/groups';
import { cellAt, cornersAfter, landingsOf, nearestIndex } from '@Planning/reorder';
import fc from 'fast-check';

import { aDataset } from '../support/builders';

test('rows of unequal height close up behind the one that moves', () => {
  const corners = cornersAfter({ heights: [100, 50, 70], columns: 1, width: 300 }, 0, 2);
  expect(corners.map(({ y }) => y)).toEqual([120, 0, 50]);
});

test('two columns fill from the left, and an odd tile leaves a hole', () => {
  const cells = { heights: [120, 120, 90], columns: 2, width: 180 };
  expect(cellAt(cells, { x: 200, y: 119 })).toBe(1);
  expect(cellAt(cells, { x: 20, y: 120 })).toBe(2);
  expect(cellAt(cells, { x: 200, y: 150 })).toBe(-1);
  expect(nearestIndex(landingsOf(cells, 2), { x: 150, y: 20 })).toBe(1);
});

test('a row passes each neighbour that it has covered more than half of', () => {
  const rows = fc.array(
    fc.integer({ min: 22, max: 150 }).map((half) => half * 2),
    { minLength: 2, maxLength: 40 },
  );
  fc.assert(
    fc.property(rows, fc.nat(), fc.nat(3000), (heights, any, y) => {
      const from = any % heights.length;
      let top = 0;
      const middles = heights
        .filter((_, index) => index !== from)
        .map((height) => (top += height) - height / 2);
      const landings = landingsOf({ heights, columns: 1, width: 300 }, from);
      expect(nearestIndex(landings, { x: 0, y })).toBe(
        middles.filter((middle) => y > middle).length,
      );
    }),
  );
});

test('a new order rewrites only the rows that move, and gives none the same place', () => {
  const { projects } = aDataset({ projects: ['a', 'archived', 'b', 'c'].map((id) => ({ id })) });
  expect(renumbered(projects, ['a', 'c', 'b'])).toMatchObject([
    { id: 'c', sortOrder: 1 },
    { id: 'archived', sortOrder: 3 },
  ]);
});

test("an area's initial is a whole character", () => {
  const names = ['đi', '仕事', '👨‍👩‍👧 Family', '🇻🇳 Trip', '👍🏽 Good'];
  expect(names.map(initialOf)).toEqual(['Đ', '仕', '👨‍👩‍👧', '🇻🇳', '👍🏽']);
});
