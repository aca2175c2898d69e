import {
  addDays,
  daysBetween,
  monthRows,
  startOfMonth,
  startOfWeek,
  wallTimeOf,
  weekdayOf,
} from '@Planning/days';
import fc from 'fast-check';

import { travelTo, ZONES } from '../support/device';

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  test('stepping through three years meets each date and weekday once, in order', () => {
    let day = '2026-01-01';
    for (let count = 0; count < 1096; count++) {
      const noon = new Date(2026, 0, 1 + count, 12);
      expect([day, weekdayOf(day)]).toEqual([wallTimeOf(noon).day, noon.getDay()]);
      day = addDays(day, 1);
    }
    expect(day).toBe('2029-01-01');
    expect(daysBetween('2026-01-01', day)).toBe(1096);
  });

  test("an instant's wall time is what the zone's clock shows", () => {
    const clock = new Intl.DateTimeFormat('sv', {
      timeZone: zone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    fc.assert(
      fc.property(
        fc.date({ min: new Date('2026-01-01'), max: new Date('2028-12-31'), noInvalidDate: true }),
        (instant) => {
          const [day, hour, minute] = clock.format(instant).split(/[ :]/);
          expect(wallTimeOf(instant)).toEqual({ day, minute: Number(hour) * 60 + Number(minute) });
        },
      ),
    );
  });

  test('a Sunday starts its week or ends it', () => {
    expect(startOfWeek('2027-01-03', 0)).toBe('2027-01-03');
    expect(startOfWeek('2027-01-03', 1)).toBe('2026-12-28');
  });

  test('paging from the 31st skips no month, and a leap February has 29 days', () => {
    expect(startOfMonth('2028-01-31', 1)).toBe('2028-02-01');
    expect(startOfMonth('2028-01-31', -2)).toBe('2027-11-01');
    const rows = monthRows('2028-02-10', 1);
    expect(rows[0].slice(0, 2)).toEqual([null, '2028-02-01']);
    expect(rows.flat().filter(Boolean)).toHaveLength(29);
  });
});
