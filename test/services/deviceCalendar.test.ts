import { capacityOf } from '@Planning/capacity';
import { addDays } from '@Planning/days';
import { firstSettings } from '@Planning/defaults';
import { deviceCalendar } from '@Services/deviceCalendar';
import { eventsOn, refreshCalendar, useCalendarStore } from '@Stores/calendarStore';
import { resetStores } from '@Stores/createStore';
import { rangeToHold, selectDay } from '@Stores/dayStore';
import { provideServices } from '@Stores/services';

import { androidCalendar, iosCalendar, nativeModule } from '../standIns/nativeCalendars';
import { travelTo, ZONES } from '../support/device';

jest.mock('expo-calendar/legacy', () => {
  require('expo');
  jest
    .spyOn(require('expo-modules-core'), 'requireNativeModule')
    .mockReturnValueOnce(require('../standIns/nativeCalendars').nativeModule);
  return jest.requireActual('expo-calendar/legacy');
});

const DAY = '2026-09-01';
const LUNCH = { title: 'Lunch', start: `${DAY}T13:00`, end: `${DAY}T14:00` };

const install = (native) => Object.assign(nativeModule, native);

/** Reads as the app does: through the store, the real adapter and the package's JavaScript. */
async function read(native) {
  install(native);
  provideServices({ calendar: deviceCalendar });
  resetStores();
  selectDay(DAY);
  await refreshCalendar();
  expect(useCalendarStore.getState().failed).toBe(false);
  return useCalendarStore.getState();
}

const timedOn = (state, day = DAY) =>
  eventsOn(state, day).timed.map(({ event, start, end }) => [event.title, start, end]);

describe.each([
  ['Android', androidCalendar],
  ['iOS', iosCalendar],
])('on %s', (_, phoneWith) => {
  describe.each(ZONES)('in %s', (zone) => {
    beforeEach(() => travelTo(zone));

    test('an all-day event shows on September 1 only, and costs nothing', async () => {
      const state = await read(phoneWith({ events: [{ start: DAY, end: DAY, allDay: true }] }));
      expect([...state.byDay.keys()]).toEqual([DAY]);
      expect(eventsOn(state, DAY)).toMatchObject({ timed: [], allDay: [{}] });
    });

    test('a night shift and a meeting take their hours', async () => {
      const shift = { title: 'Shift', start: '2026-08-31T22:00', end: `${DAY}T10:00` };
      const state = await read(phoneWith({ events: [shift, LUNCH] }));
      expect(timedOn(state)).toEqual([
        ['Shift', 0, 600],
        ['Lunch', 780, 840],
      ]);
      expect(capacityOf(firstSettings(1), eventsOn(state, DAY).timed, []).available).toBe(420);
    });

    test('an event that reaches 35 days past both ends of the held days is not lost', async () => {
      const { from, to } = rangeToHold(DAY);
      const leave = { start: `${addDays(from, -35)}T00:00`, end: `${addDays(to, 35)}T23:59` };
      const state = await read(phoneWith({ events: [{ title: 'Leave', ...leave }] }));
      for (const day of [from, DAY, to]) expect(timedOn(state, day)).toEqual([['Leave', 0, 1440]]);
    });
  });

  test('occurrences that share an id get keys of their own, and may have no title', async () => {
    const events = ['10', '15'].map((hour) => ({
      id: '7',
      start: `${DAY}T${hour}:00`,
      end: `${DAY}T${hour}:30`,
    }));
    const state = await read(phoneWith({ events }));
    expect(timedOn(state)).toEqual([
      ['', 600, 630],
      ['', 900, 930],
    ]);
    expect(new Set(eventsOn(state, DAY).timed.map(({ key }) => key)).size).toBe(2);
  });

  test('a phone with no calendars is not asked for events, which would reject', async () => {
    expect(timedOn(await read(phoneWith({ calendars: [] })))).toEqual([]);
    await expect(deviceCalendar.events([], rangeToHold(DAY))).rejects.toThrow('non-empty');
  });

  test.each(['undetermined', 'denied'])('%s access is read without a prompt', async (status) => {
    const native = phoneWith({ status, events: [LUNCH] });
    const state = await read(native);
    expect([state.access, timedOn(state)]).toEqual([status, []]);
    expect(native.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each(['granted', 'denied'])('the prompt can end in %s', async (answer) => {
    install(phoneWith({ status: 'undetermined', answer }));
    await deviceCalendar.requestAccess();
    expect(await deviceCalendar.access()).toBe(answer);
  });

  test('a calendar without a name goes by its account, or else its id', async () => {
    const named = { id: '1', title: 'Work', color: '#0097EC', account: 'Office' };
    const { calendars } = await read(
      phoneWith({ calendars: [named, { id: '2', account: 'Club' }, { id: '3' }] }),
    );
    expect(calendars).toMatchObject([named, { title: 'Club' }, { title: '3', account: '' }]);
  });
});

describe('on Android alone', () => {
  test.each(['arab', 'arabext', 'beng', 'deva', 'mymr', 'olck', 'tamldec', 'thai', 'tibt'])(
    'dates in %s digits are read',
    async (digits) => {
      const times = { start: '2026-09-01T13:45:00.000Z', end: '2026-09-01T17:58:00.000Z' };
      const state = await read(androidCalendar({ digits, events: [times] }));
      expect(eventsOn(state, DAY).timed).toMatchObject([{ event: times }]);
    },
  );

  test('a hidden calendar, whose events never come, is not offered', async () => {
    const { calendars } = await read(
      androidCalendar({ calendars: [{ id: '1' }, { id: '2', hidden: true }] }),
    );
    expect(calendars).toMatchObject([{ id: '1' }]);
  });

  test('a read that is asked for during another waits for it', async () => {
    const native = androidCalendar({ events: [LUNCH] });
    const steps = [];
    await read(native);
    install({
      async getEventsAsync(...range) {
        steps.push('begin');
        await new Promise((resolve) => setTimeout(resolve));
        steps.push('end');
        return native.getEventsAsync(...range);
      },
    });
    const first = refreshCalendar();
    while (steps.length === 0) await Promise.resolve();
    await Promise.all([first, refreshCalendar()]);
    expect(steps).toEqual(['begin', 'end', 'begin', 'end']);
  });
});

describe('on iOS alone', () => {
  test.each(['restricted', 'writeOnly'])('%s access counts as denied', async (status) => {
    expect((await read(iosCalendar({ status }))).access).toBe('denied');
  });

  test('a cancelled event is dropped', async () => {
    const events = [LUNCH, { ...LUNCH, title: 'Off', cancelled: true }];
    expect(timedOn(await read(iosCalendar({ events })))).toEqual([['Lunch', 780, 840]]);
  });

  test.each([undefined, '#117FFFFFFFFFFFFFFC62A'])('the colour %s is replaced', async (color) => {
    const { calendars } = await read(iosCalendar({ calendars: [{ id: '1', color }] }));
    expect(calendars).toMatchObject([{ color: '#3B5E83' }]);
  });
});

test('a browser, whose module has only the permission calls, has no calendar', async () => {
  const state = await read({ getCalendarsAsync: undefined, getEventsAsync: undefined });
  expect([state.access, timedOn(state)]).toEqual(['unavailable', []]);
});
