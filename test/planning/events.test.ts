import { capacityOf } from '@Planning/capacity';
import { rangeAround } from '@Planning/days';
import { eventsByDay } from '@Planning/events';

import { anEvent } from '../support/builders';
import { travelTo, ZONES } from '../support/device';

const HOURS = { dayStartMin: 540, dayEndMin: 1080 };
const YEAR = { from: '2026-01-01', to: '2026-12-31' };
const TUESDAY = '2026-06-09';

/** A time without a zone is one on the device's wall clock. */
const event = (start, end, allDay = false) =>
  anEvent({ start: new Date(start).toISOString(), end: new Date(end).toISOString(), allDay });

const june = (start, end, allDay?) => event(`2026-06-${start}`, `2026-06-${end}`, allDay);

const availableOn = (day, events) =>
  capacityOf(HOURS, eventsByDay(events, YEAR).get(day)?.timed ?? [], []).available;

const drawn = (one, range = YEAR) =>
  [...eventsByDay([one], range)].flatMap(([day, { timed }]) =>
    timed.map(({ start, end }) => [day, start, end]),
  );

const allDayOn = (one) =>
  [...eventsByDay([one], YEAR)].flatMap(([day, { allDay }]) => allDay.map(() => day));

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  test.each([
    ['overlapping events', 420, () => [june('09T13:00', '09T14:00'), june('09T13:30', '09T15:00')]],
    [
      'the same hour in two calendars',
      480,
      () => ['c1', 'c2'].map((calendarId) => ({ ...june('09T13:00', '09T14:00'), calendarId })),
    ],
    ['yesterday 22:00 to today 10:00', 480, () => [june('08T22:00', '09T10:00')]],
    ['13:00:30 to 14:00:30', 480, () => [june('09T13:00:30', '09T14:00:30')]],
    ['Monday to Wednesday', 0, () => [june('08T15:00', '10T11:00')]],
    ['an all-day event', 540, () => [june('09T00:00', '09T23:59:59', true)]],
    ['an event of no length', 540, () => [june('09T13:00', '09T13:00')]],
    ['an event that ended at 00:00', 540, () => [june('08T20:00', '09T00:00')]],
  ])('%s: %i minutes are available', (_, available, events) => {
    expect(availableOn(TUESDAY, events())).toBe(available);
  });

  test('an event is cut at midnight, and one that ends there leaves nothing behind', () => {
    expect(drawn(june('08T22:00', '09T10:00'))).toEqual([
      ['2026-06-08', 1320, 1440],
      [TUESDAY, 0, 600],
    ]);
    expect(drawn(june('08T23:00', '09T00:00'))).toEqual([['2026-06-08', 1380, 1440]]);
  });

  // The days on which one of the five zones changes its clocks.
  describe.each(['03-08', '03-29', '04-04', '04-05', '09-06', '09-27', '10-25', '11-01'])(
    'on %s',
    (date) => {
      const day = `2026-${date}`;

      test('events keep their wall-clock times and their day', () => {
        const lunch = event(`${day}T13:00`, `${day}T14:00`);
        expect(drawn(lunch)).toEqual([[day, 780, 840]]);
        expect(availableOn(day, [lunch])).toBe(480);
        expect(allDayOn(event(`${day}T00:00`, `${day}T23:59:59`, true))).toEqual([day]);
      });
    },
  );

  test("Android's all-day events, from UTC midnight to UTC midnight, keep their dates", () => {
    const until = (end) => allDayOn(event('2026-09-01T00:00Z', end, true));
    expect(until('2026-09-02T00:00Z')).toEqual(['2026-09-01']);
    expect(until('2026-09-03T00:00Z')).toEqual(['2026-09-01', '2026-09-02']);
  });
});

test.each([
  ['America/Los_Angeles', '2026-01-15', 1080, 540],
  ['Europe/Berlin', '2026-01-16', 180, 540],
  ['Asia/Kolkata', '2026-01-16', 450, 540],
  ['Pacific/Auckland', '2026-01-16', 900, 480],
  ['America/Santiago', '2026-01-15', 1380, 540],
])('02:00Z to 03:00Z on January 16 is drawn in %s on %s only', (zone, day, start, available) => {
  travelTo(zone);
  const call = event('2026-01-16T02:00Z', '2026-01-16T03:00Z');
  expect(drawn(call)).toEqual([[day, start, start + 60]]);
  expect(availableOn(day, [call])).toBe(available);
});

test.each([
  ['America/Los_Angeles', '2026-11-01T08:15Z', '2026-11-01T09:00Z', '2026-11-01', 75],
  ['Europe/Berlin', '2026-10-25T00:30Z', '2026-10-25T01:15Z', '2026-10-25', 150],
  ['Pacific/Auckland', '2026-04-04T13:30Z', '2026-04-04T14:15Z', '2026-04-05', 150],
  ['America/Santiago', '2026-04-05T02:15Z', '2026-04-05T03:00Z', '2026-04-04', 1395],
])('45 minutes across the repeated hour in %s keep their length', (zone, from, to, day, start) => {
  travelTo(zone);
  expect(drawn(event(from, to))).toEqual([[day, start, start + 45]]);
});

test.each([
  ['no start', '', '2026-06-09T10:00Z'],
  ['no end', '2026-06-09T10:00Z', 'undefined'],
  ['an end before its start', '2026-06-09T10:00Z', '2026-06-09T09:00Z'],
])('an event with %s is dropped', (_, start, end) => {
  expect(eventsByDay([anEvent({ start, end })], YEAR).size).toBe(0);
});

test('an event of centuries is filed only under the days asked for', () => {
  const age = event('1900-01-01T00:00Z', '2400-01-01T00:00Z');
  expect(drawn(age, rangeAround(TUESDAY, 0))).toEqual([[TUESDAY, 0, 1440]]);
});
