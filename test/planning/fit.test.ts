import { fitIntoGaps, fullestFit } from '@Planning/fit';
import { fitByGap } from '@Planning/fitByGap';
import { fitExactly } from '@Planning/fitExact';
import { firstFit, gridGaps } from '@Planning/fitSlots';
import { isOpen, isTimed, spanOf, totalMinutes } from '@Planning/plan';
import fc from 'fast-check';

import {
  anyBlocks,
  anyEvents,
  anyMinute,
  anyTray,
  between,
  overlap,
  planFrom,
  planned,
  startsOf,
} from '../support/arranging';
import { minuteOf } from '../support/clockTime';

const HOURS = between('09:00', '18:00');

const fit = (rows, events = [], window = HOURS) => fitIntoGaps(planFrom(rows), events, window);

describe('fit into gaps', () => {
  test('takes plan order and the earliest slot when that places all', () => {
    const { placed } = fit(
      [planned('a', 90), planned('b', 20), planned('c', 30)],
      [between('10:00', '11:00')],
    );
    expect(startsOf(placed)).toEqual({ a: 660, b: 540, c: 570 });
  });

  test('fits tasks of 30 then 60 into gaps of 60 then 30', () => {
    const { placed } = fit(
      [planned('short', 30), planned('long', 60)],
      [between('10:00', '17:30')],
    );
    expect(startsOf(placed)).toEqual({ long: minuteOf('09:00'), short: minuteOf('17:30') });
  });

  test('sees no gap after a block that lies inside another', () => {
    const blocks = [planned('outer', 480, '09:00'), planned('inner', 60, '15:00')];
    expect(startsOf(fit([...blocks, planned('a', 60)]).placed)).toEqual({ a: minuteOf('17:00') });
  });

  test('uses the time of a done block, and leaves done tasks alone', () => {
    const done = [planned('block', 540, '09:00'), planned('untimed', 30)];
    const { placed, unplaced } = fit([
      ...done.map((task) => ({ ...task, status: 'done' })),
      planned('a', 30),
    ]);
    expect([startsOf(placed), unplaced]).toEqual([{ a: 540 }, []]);
  });

  test('ends a gap that stops off the grid with the task that ends off it', () => {
    const { placed } = fit([planned('a', 20), planned('b', 30)], [between('09:50', '18:00')]);
    expect(startsOf(placed)).toEqual({ b: minuteOf('09:00'), a: minuteOf('09:30') });
  });

  test('prefers the tasks planned first among equally full arrangements', () => {
    const tray = [planned('a', 45), planned('b', 30), planned('c', 30), planned('d', 60)];
    expect(startsOf(fit(tray, [between('10:00', '18:00')]).placed)).toEqual({ b: 540, c: 570 });
  });

  test('tells what is left, and the longest gap that remains', () => {
    const result = fit([planned('big', 120), planned('a', 20)], [between('10:10', '18:00')]);
    expect(result).toMatchObject({ unplaced: [{ id: 'big' }], longestGapLeft: 40 });
  });

  test('uses midnight at both ends of the day', () => {
    const { placed } = fit([planned('a', 720), planned('b', 720)], [], between('00:00', '24:00'));
    expect(startsOf(placed)).toEqual({ a: 0, b: 720 });
  });

  test('fills a day from 100 tasks where first-fit fills a third of it', () => {
    const tray = planFrom(
      Array.from({ length: 100 }, (_, at) => ({ estimateMin: at < 50 ? 5 : 45 })),
    );
    expect(totalMinutes(firstFit(tray, [HOURS]))).toBe(180);
    expect(totalMinutes(fullestFit(tray, [HOURS]))).toBe(540);
  });
});

describe('on any day', () => {
  const anyWindow = fc.record({ start: anyMinute(480, 720), end: anyMinute(720, 1140) });
  const busyOf = (plan, events) => [...events, ...plan.filter(isOpen).filter(isTimed).map(spanOf)];

  /** Tries every order of every choice of tasks, each at its first free grid line. */
  function bruteForce(lengths, busy, { start: from, end: until }) {
    const totals = lengths.map((length, index) => {
      for (let start = Math.ceil(from / 15) * 15; start + length <= until; start += 15) {
        if (busy.some((span) => overlap(span, { start, end: start + length }))) continue;
        const others = lengths.filter((_, other) => other !== index);
        return length + bruteForce(others, busy, { start: start + length, end: until });
      }
      return 0;
    });
    return Math.max(0, ...totals);
  }

  test('each tray task is left, or placed once on the grid, in the window and over nothing', () => {
    const holds = (tray, blocks, events, window) => {
      const plan = planFrom([...tray, ...blocks]);
      const { placed, unplaced, longestGapLeft } = fitIntoGaps(plan, events, window);
      const taken = busyOf(plan, events);
      for (const span of placed.map(spanOf)) {
        expect(span.start % 15).toBe(0);
        expect(span.start).toBeGreaterThanOrEqual(window.start);
        expect(span.end).toBeLessThanOrEqual(window.end);
        expect(taken.filter((other) => overlap(other, span))).toEqual([]);
        taken.push(span);
      }
      const idsOf = (tasks) => tasks.map(({ id }) => id).sort();
      expect(idsOf([...placed, ...unplaced])).toEqual(
        idsOf(plan.filter((task) => isOpen(task) && !isTimed(task))),
      );
      expect(unplaced.filter((task) => task.estimateMin <= longestGapLeft)).toEqual([]);
    };
    fc.assert(fc.property(anyTray(0, 40), anyBlocks(3), anyEvents, anyWindow, holds), {
      numRuns: 400,
    });
  });

  test('up to 7 tasks, it places as many minutes as a brute-force search', () => {
    const holds = (tray, blocks, events, window) => {
      const plan = planFrom([...tray, ...blocks]);
      const lengths = tray.filter(isOpen).map((task) => task.estimateMin);
      expect(totalMinutes(fitIntoGaps(plan, events, window).placed)).toBe(
        bruteForce(lengths, busyOf(plan, events), window),
      );
    };
    fc.assert(fc.property(anyTray(1, 7), anyBlocks(2), anyEvents, anyWindow, holds), {
      numRuns: 400,
    });
  });

  test('a long tray gets no fewer minutes than by first-fit, and the same ones each time', () => {
    fc.assert(
      fc.property(anyTray(13, 100), anyEvents, anyWindow, (rows, events, window) => {
        const [tray, gaps] = [planFrom(rows), gridGaps(window, events)];
        const placed = fullestFit(tray, gaps);
        expect(totalMinutes(placed)).toBeGreaterThanOrEqual(totalMinutes(firstFit(tray, gaps)));
        expect(fullestFit(tray, gaps)).toEqual(placed);
      }),
    );
  });

  test('the search for long trays fills a single gap as well as the exact one', () => {
    const holds = (rows, window) => {
      const [tray, gaps] = [planFrom(rows), gridGaps(window, [])];
      expect(totalMinutes(fitByGap(tray, gaps))).toBe(totalMinutes(fitExactly(tray, gaps)));
    };
    fc.assert(fc.property(anyTray(1, 10), anyWindow, holds), { numRuns: 400 });
  });
});
