import { capacityOf, loadOf, spareFrom } from '@Planning/capacity';
import fc from 'fast-check';

import { aTask } from '../support/builders';

const HOURS = { dayStartMin: 540, dayEndMin: 1080 };
const at = (hour, minute = 0) => hour * 60 + minute;
const lunch = { start: at(13), end: at(14) };
const work = (estimateMin, more = {}) => aTask({ estimateMin, ...more });

describe('capacity', () => {
  test('done tasks leave the planned minutes', () => {
    const plan = [work(60), work(45, { status: 'done' }), work(30, { startMin: 0 })];
    expect(capacityOf(HOURS, [lunch], plan)).toEqual({
      available: 480,
      planned: 90,
      remaining: 390,
      meetings: 60,
    });
  });

  test.each([
    ['an empty day', [], [], 540, 0],
    ['a half-full day', [], [work(270)], 270, 0.5],
    ['an exactly full day', [], [work(540)], 0, 1],
    ['an over-full day', [], [work(600)], -60, 1],
    ['no time and no work', [{ start: 0, end: 1440 }], [], 0, 0],
    ['no time but some work', [{ start: 0, end: 1440 }], [work(30)], -30, 1],
  ])('the remaining minutes and the load of %s', (_, events, plan, remaining, load) => {
    const capacity = capacityOf(HOURS, events, plan);
    expect([capacity.remaining, loadOf(capacity)]).toEqual([remaining, load]);
  });
});

describe('from now', () => {
  test.each([
    ['before the day starts, it is the remaining minutes', at(7), [work(60)], 420],
    ['time gone is taken away', at(12), [work(60)], 240],
    ['a meeting under way costs only its rest', at(13, 40), [], 240],
    ['a block in progress costs only its rest', at(15, 20), [work(60, { startMin: at(15) })], 120],
    ['a block whose time has passed costs all of it', at(16), [work(60, { startMin: at(15) })], 60],
    [
      'a done block costs nothing',
      at(15, 20),
      [work(60, { startMin: at(15), status: 'done' })],
      160,
    ],
    ['it is short when the work outlasts the day', at(17, 30), [work(45)], -15],
    ['after the day, all open work is short', at(21), [work(45)], -45],
  ])('%s', (_, minute, plan, spare) => {
    expect(spareFrom(minute, HOURS, [lunch], plan)).toBe(spare);
  });
});

test('capacity and from now agree with a count of every minute', () => {
  const minutes = Array.from({ length: 1440 }, (_, minute) => minute);
  const span = fc
    .tuple(fc.nat(1440), fc.nat(1440))
    .map(([a, b]) => ({ start: Math.min(a, b), end: Math.max(a, b) }));
  const meeting = fc
    .tuple(fc.nat(1350), fc.nat(90))
    .map(([start, length]) => ({ start, end: start + length }));
  const task = fc
    .record({
      estimateMin: fc.integer({ min: 5, max: 720 }),
      startMin: fc.option(fc.nat(1425)),
      status: fc.constantFrom('open', 'done'),
    })
    .filter(({ startMin, estimateMin }) => startMin + estimateMin <= 1440)
    .map(aTask);

  fc.assert(
    fc.property(
      span.filter(({ start, end }) => start < end),
      fc.array(fc.oneof(meeting, meeting, meeting, span), { maxLength: 8 }),
      fc.array(task, { maxLength: 6 }),
      fc.nat(1439),
      ({ start, end }, events, plan, now) => {
        const hours = { dayStartMin: start, dayEndMin: end };
        const free = minutes
          .slice(start, end)
          .filter((minute) => !events.some((event) => event.start <= minute && minute < event.end));
        let planned = 0;
        let toRun = 0;
        for (const { status, startMin, estimateMin } of plan) {
          if (status === 'done') continue;
          const block = startMin === null ? [] : minutes.slice(startMin, startMin + estimateMin);
          planned += estimateMin;
          toRun += block.includes(now)
            ? block.filter((minute) => minute >= now).length
            : estimateMin;
        }

        expect(capacityOf(hours, events, plan)).toEqual({
          available: free.length,
          planned,
          remaining: free.length - planned,
          meetings: end - start - free.length,
        });
        expect(spareFrom(now, hours, events, plan)).toBe(
          free.filter((minute) => minute >= now).length - toRun,
        );
      },
    ),
    { numRuns: 500 },
  );
});
