import { layLanes } from '@Planning/lanes';
import fc from 'fast-check';

import { minuteOf } from '../support/clockTime';

const lay = (...spans: string[]) =>
  layLanes(
    spans.map((span) => {
      const [start, end] = span.split('-').map(minuteOf);
      return { start, end };
    }),
  );

const widthsOf = (...spans: string[]) =>
  lay(...spans).map(({ lane, until, lanes }) => (until - lane) / lanes);

test('each cluster has its own lanes, and touching is not overlapping', () => {
  expect(
    widthsOf('09:00-10:00', '09:00-10:00', '10:00-10:30', ...Array(4).fill('14:00-15:00')),
  ).toEqual([1 / 2, 1 / 2, 1, 1 / 4, 1 / 4, 1 / 4, 1 / 4]);
});

test('a block widens into the free lanes beside it', () => {
  expect(widthsOf('09:00-12:00', '09:00-10:00', '09:00-10:00', '10:30-11:00')).toEqual([
    1 / 3,
    1 / 3,
    1 / 3,
    2 / 3,
  ]);
});

test('short blocks are drawn a slot long, and take lanes by what is drawn', () => {
  expect(widthsOf('09:00-09:05', '09:05-09:10')).toEqual([1 / 2, 1 / 2]);
  expect(widthsOf('09:00-09:05', '09:15-09:20')).toEqual([1, 1]);
  expect(lay('12:00-12:00')).toMatchObject([{ start: 720, end: 735 }]);
});

test('a short event before midnight is drawn within the day', () => {
  expect(lay('23:55-24:00')).toMatchObject([{ start: 1425, end: 1440 }]);
});

test('an empty day has no lanes', () => {
  expect(lay()).toEqual([]);
});

describe('on any day', () => {
  const days = fc.array(
    fc
      .tuple(fc.nat(285), fc.oneof(fc.nat(12), fc.nat(144)))
      .map(([start, length]) => ({ start: start * 5, end: Math.min(1440, (start + length) * 5) })),
    { maxLength: 40, size: 'max' },
  );
  const overlap = (a, b) => a !== b && a.start < b.end && b.start < a.end;
  const holdsForEach = (check) =>
    fc.assert(
      fc.property(days, (items) => {
        const laid = layLanes(items);
        return laid.every((each) =>
          check(
            each,
            laid.filter((other) => overlap(each, other)),
            laid,
          ),
        );
      }),
      { numRuns: 300 },
    );

  test('every item is laid once', () => {
    fc.assert(
      fc.property(days, (items) => {
        const laid = layLanes(items).map(({ item }) => item);
        return laid.length === items.length && items.every((item) => laid.includes(item));
      }),
    );
  });

  test('no block covers another', () => {
    holdsForEach((each, beside) =>
      beside.every(
        (other) =>
          other.lanes === each.lanes && (each.until <= other.lane || other.until <= each.lane),
      ),
    );
  });

  test('a block reaches exactly as far as the next one beside it', () => {
    holdsForEach((each, beside) => {
      const taken = beside.map(({ lane }) => lane).filter((lane) => lane > each.lane);
      return each.until > each.lane && each.until === Math.min(each.lanes, ...taken);
    });
  });

  test('a cluster has as many lanes as its fullest moment needs', () => {
    holdsForEach((each, _, laid) => {
      const cluster = new Set([each]);
      cluster.forEach((member) =>
        laid.forEach((other) => overlap(member, other) && cluster.add(other)),
      );
      const depthAt = ({ start }) =>
        laid.filter((other) => other.start <= start && start < other.end).length;
      return each.lanes === Math.max(...[...cluster].map(depthAt));
    });
  });
});
