import { nudged, snapEnd, snapStart } from '@Planning/snapping';
import fc from 'fast-check';

import { minuteOf } from '../support/clockTime';

const span = (start, end) => ({ start: minuteOf(start), end: minuteOf(end) });

test.each([
  ['10:07', 45, '10:00'],
  ['10:08', 45, '10:15'],
  ['00:07', 30, '00:00'],
  ['23:40', 45, '23:15'],
  ['23:40', 50, '23:00'],
  ['23:00', 60, '23:00'],
  ['23:59', 5, '23:45'],
  ['18:00', 720, '12:00'],
])('a top edge at %s starts %i minutes at %s', (top, minutes, start) => {
  expect(snapStart(minuteOf(top), minutes)).toBe(minuteOf(start));
});

test('a top edge above the grid starts at midnight', () => {
  expect(snapStart(-3, 30)).toBe(0);
  expect(snapStart(-200, 30)).toBe(0);
});

test.each([
  ['10:00', '11:07', '11:00'],
  ['10:00', '11:08', '11:15'],
  ['10:00', '08:00', '10:15'],
  ['10:10', '10:00', '10:15'],
  ['10:11', '10:00', '10:30'],
  ['06:00', '23:00', '18:00'],
  ['06:07', '23:00', '18:00'],
  ['23:00', '25:00', '24:00'],
])('a block from %s, pulled to %s, ends at %s', (start, bottom, end) => {
  expect(snapEnd(minuteOf(bottom), minuteOf(start))).toBe(minuteOf(end));
});

test.each([
  ['earlier', span('10:00', '10:45'), span('09:45', '10:30')],
  ['earlier', span('10:07', '10:37'), span('10:00', '10:30')],
  ['earlier', span('00:00', '00:30'), span('00:00', '00:30')],
  ['later', span('10:07', '10:37'), span('10:15', '10:45')],
  ['later', span('23:10', '24:00'), span('23:10', '24:00')],
  ['longer', span('10:00', '10:20'), span('10:00', '10:30')],
  ['longer', span('23:30', '24:00'), span('23:30', '24:00')],
  ['longer', span('06:07', '18:07'), span('06:07', '18:07')],
  ['shorter', span('10:00', '10:30'), span('10:00', '10:15')],
  ['shorter', span('10:00', '10:05'), span('10:00', '10:05')],
] as const)('%s takes %j to %j', (nudge, before, after) => {
  expect(nudged(before, nudge)).toEqual(after);
});

const anywhere = fc.double({ min: -500, max: 2000, noNaN: true });

test('any drop starts on a grid line and ends within the day', () => {
  fc.assert(
    fc.property(anywhere, fc.integer({ min: 5, max: 720 }), (top, minutes) => {
      const start = snapStart(top, minutes);
      return start % 15 === 0 && start >= 0 && start + minutes <= 1440;
    }),
  );
});

test('any resize ends on a grid line, within 5 to 720 minutes and the day', () => {
  fc.assert(
    fc.property(anywhere, fc.integer({ min: 0, max: 1425 }), (bottom, start) => {
      const end = snapEnd(bottom, start);
      return end % 15 === 0 && end <= 1440 && end - start >= 5 && end - start <= 720;
    }),
  );
});
