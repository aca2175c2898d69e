import { isOpen, isTimed, spanOf } from '@Planning/plan';
import { replanFromNow } from '@Planning/replan';
import fc from 'fast-check';

import {
  anyBlocks,
  anyEvents,
  anyMinute,
  between,
  overlap,
  planFrom,
  planned,
  startsOf,
} from '../support/arranging';
import { minuteOf } from '../support/clockTime';

function replanned(plan, events, rest) {
  const { placed, unplaced } = replanFromNow(plan, events, rest);
  const changed = [...placed, ...unplaced.map((task) => ({ ...task, startMin: null }))];
  return planFrom(plan.map((task) => changed.find(({ id }) => id === task.id) ?? task));
}

const startsAfter = (rows, now, events = []) =>
  startsOf(replanned(planFrom(rows), events, between(now, '18:00')));

describe('replan from now', () => {
  test('moves a late afternoon around its meetings', () => {
    const blocks = [
      planned('D', 45, '12:30'),
      planned('E', 45, '13:15'),
      planned('F', 60, '14:30'),
      planned('G', 30, '15:30'),
      planned('H', 45, '17:00'),
    ];
    const meetings = [between('14:00', '14:30'), between('16:00', '17:00')];
    expect(startsAfter(blocks, '13:10', meetings)).toEqual({
      D: minuteOf('13:15'),
      E: minuteOf('14:30'),
      F: minuteOf('17:00'),
      G: minuteOf('15:30'),
      H: null,
    });
  });

  test('keeps blocks ahead that overlap, lie off the grid or run past the end of the day', () => {
    const blocks = [
      planned('a', 60, '13:10'),
      planned('b', 60, '13:30'),
      planned('c', 60, '20:00'),
    ];
    expect(startsAfter(blocks, '13:10', [between('13:00', '15:00')])).toEqual(startsOf(blocks));
  });

  test('leaves done blocks and the tray alone', () => {
    const rows = [{ ...planned('done', 30, '09:00'), status: 'done' }, planned('tray', 30)];
    expect(startsAfter(rows, '13:10')).toEqual({ done: 540, tray: null });
  });

  test('lets a block from before working hours go on at once', () => {
    expect(startsAfter([planned('run', 30, '07:00')], '07:40')).toEqual({ run: minuteOf('07:45') });
  });

  test('sends late blocks to the tray once the day is over', () => {
    expect(startsAfter([planned('a', 30, '17:00')], '18:00')).toEqual({ a: null });
  });
});

describe('on any day', () => {
  const anyRest = fc.record({ start: anyMinute(420, 1100), end: anyMinute(900, 1440) });
  const always = (holds) =>
    fc.assert(fc.property(anyBlocks(10).map(planFrom), anyEvents, anyRest, holds), {
      numRuns: 400,
    });

  test('a moved block lies on the grid, later than it was, within the day and over nothing', () => {
    always((plan, events, rest) => {
      const before = startsOf(plan);
      const blocks = replanned(plan, events, rest).filter(isOpen).filter(isTimed);
      expect(blocks.filter((block) => block.startMin < rest.start)).toEqual([]);
      for (const block of blocks.filter(({ id, startMin }) => startMin !== before[id])) {
        const others = [...events, ...blocks.filter((other) => other !== block).map(spanOf)];
        expect(block.startMin % 15).toBe(0);
        expect(block.startMin).toBeGreaterThan(before[block.id]);
        expect(spanOf(block).end).toBeLessThanOrEqual(rest.end);
        expect(others.filter((other) => overlap(other, spanOf(block)))).toEqual([]);
      }
    });
  });

  test('replanning twice changes nothing more', () => {
    always((plan, events, rest) => {
      const again = replanFromNow(replanned(plan, events, rest), events, rest);
      expect(again).toEqual({ placed: [], unplaced: [] });
    });
  });
});
