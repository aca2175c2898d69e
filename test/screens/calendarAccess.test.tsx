import { selectDay } from '@Stores/dayStore';
import { services } from '@Stores/services';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { meeting, planned } from '../support/arranging';
import { openTab, press, pressOn, settle } from '../support/launch';
import {
  eventsDrawn,
  expectText,
  launchTimeline,
  whileCalendarIsSlow,
} from '../support/liveScreen';

const BANNER = /^Show calendar events\?/;
const NOTE = 'Calendar access is off';
const FAILURE = "Couldn't load calendar events";
const FAR_DAY = '2027-06-01';

const events = [
  meeting('Review', '13:00', '14:00'),
  { ...meeting('Dentist', '15:00', '15:30'), calendarId: 'c2' },
  meeting('Workshop', '09:00', '12:00', '2027-01-08'),
  meeting('Retreat', '09:00', '17:00', FAR_DAY),
];

const open = (calendar, settings = {}) =>
  launchTimeline({
    calendar: { events, ...calendar },
    data: { settings, tasks: [planned('Draft', 40, '16:00')] },
  });

const shown = () => ({
  notices: [BANNER, NOTE, FAILURE].filter((text) => screen.queryByText(text)),
  events: eventsDrawn().length,
  remaining: screen.getByTestId('timeline-remaining').props.children,
});

const WITH_EVENTS = { notices: [], events: 2, remaining: '410 min remaining' };
const without = (...notices) => ({ notices, events: 0, remaining: '500 min remaining' });

test.each([
  ['granted', { permission: 'granted' }, WITH_EVENTS, '450'],
  ['not asked', { permission: 'undetermined' }, without(BANNER), '540'],
  ['denied', { permission: 'denied' }, without(NOTE), '540'],
  ['a read fails', { permission: 'granted', fails: true }, without(FAILURE), '540'],
  ['no calendar on this platform', { permission: 'unavailable' }, without(), '540'],
])('%s: the Timeline, Today and the picker agree', async (_, calendar, expected, available) => {
  const app = await open(calendar);
  expect(shown()).toEqual(expected);
  expect(screen.getByTestId('block-Draft')).toBeOnTheScreen();
  const warnings = () => screen.queryAllByText('Calendar events not counted').length;
  expect(warnings()).toBe(calendar.fails ? 1 : 0);

  await openTab('today');
  expectText('capacity-available', available);
  expect(warnings()).toBe(calendar.fails ? 1 : 0);
  await press('Add from backlog');
  expectText('preview-available', available);
  expect(app.calendar.prompts).toBeUndefined();
});

describe('the prompt', () => {
  test.each([
    ['granted', WITH_EVENTS],
    ['denied', without(NOTE)],
  ])('comes from the banner alone, once, and can end in %s', async (answer, expected) => {
    const app = await open({ answer });
    for (const tab of ['today', 'backlog', 'habits', 'organize', 'timeline']) await openTab(tab);
    await app.foreground();
    expect(app.calendar.prompts).toBeUndefined();

    fireEvent.press(screen.getByRole('button', { name: BANNER }));
    await press(BANNER);
    expect([app.calendar.prompts, shown()]).toEqual([1, expected]);
    expect((await app.stored()).settings.calendarPrompted).toBe(true);
  });

  test('that fails leaves the banner for another try', async () => {
    await open({});
    jest.spyOn(services().calendar, 'requestAccess').mockRejectedValueOnce(new Error('Busy'));
    await press(BANNER);
    await settle(1000);
    expect(shown()).toEqual(without(BANNER));
    await press(BANNER);
    expect(shown()).toEqual(WITH_EVENTS);
  });
});

describe('on return to the foreground', () => {
  test("the system's answer wins, whatever was asked before", async () => {
    const app = await open({ permission: 'denied' }, { calendarPrompted: true });
    for (const [permission, expected] of [
      ['granted', WITH_EVENTS],
      ['denied', without(NOTE)],
      ['undetermined', without(BANNER)],
    ]) {
      app.calendar.permission = permission;
      await app.foreground();
      expect(shown()).toEqual(expected);
    }
    expect(app.calendar.prompts).toBeUndefined();
  });

  test('events are read again', async () => {
    const app = await open({ permission: 'granted' });
    app.calendar.events = [meeting('Review', '14:00', '16:00')];
    await app.foreground();
    expect(eventsDrawn()).toEqual(['Review, 14:00–16:00']);
    expectText('timeline-remaining', '380 min remaining');
  });

  test('new access shows no capacity until the events have come', async () => {
    const app = await open({ permission: 'denied' });
    app.calendar.permission = 'granted';
    await whileCalendarIsSlow(async () => {
      await app.foreground();
      expect(shown()).toEqual({ notices: [], events: 0, remaining: 'Reading your calendar' });
    });
    expect(shown()).toEqual(WITH_EVENTS);
  });
});

test('a run of failures makes one toast, and the next minute tries again', async () => {
  const app = await open({ permission: 'granted', fails: true });
  await press('Dismiss message');
  await app.foreground();
  await press('Next day');
  await press('Previous day');
  expect(shown()).toEqual(without());

  app.calendar.fails = false;
  await settle(60_000);
  expect(shown()).toEqual(WITH_EVENTS);

  app.calendar.fails = true;
  await app.foreground();
  expect(shown()).toEqual(without(FAILURE));
});

describe('once calendars are chosen', () => {
  const choosing = (calendarIds) =>
    open({ permission: 'granted' }, { calendarsChosen: true, calendarIds });

  test('exactly those that still exist are read', async () => {
    const app = await choosing(['c2', 'gone']);
    const read = jest.spyOn(services().calendar, 'events');
    await app.foreground();
    expect(read.mock.calls.map(([ids]) => ids)).toEqual([['c2']]);
    expect(eventsDrawn()).toEqual(['Dentist, 15:00–15:30']);
  });

  test('none means no read', async () => {
    const app = await choosing([]);
    const read = jest.spyOn(services().calendar, 'events');
    await app.foreground();
    expect(read).not.toHaveBeenCalled();
    expect(shown()).toEqual(without());
  });
});

describe('a change of day never shows a wrong capacity', () => {
  async function jumpTo(day) {
    act(() => selectDay(day));
    await settle();
  }

  test('the days nearby are known without a read', async () => {
    await open({ permission: 'granted' });
    await whileCalendarIsSlow(async () => {
      fireEvent.press(screen.getByRole('button', { name: 'Next day' }));
      expectText('timeline-remaining', '360 min remaining');
    });
  });

  test('a far day has no figure until its events have come', async () => {
    await open({ permission: 'granted' });
    await whileCalendarIsSlow(async () => {
      await jumpTo(FAR_DAY);
      expectText('timeline-remaining', 'Reading your calendar');
      await openTab('today');
      expectText('capacity-available', '–');
    });
    expectText('capacity-available', '60');
  });

  test('a late reply for a day no longer shown is dropped', async () => {
    await open({ permission: 'granted' });
    await whileCalendarIsSlow(async () => {
      await jumpTo(FAR_DAY);
      await pressOn(screen.getByTestId('back-to-today'));
      expect(shown()).toEqual(WITH_EVENTS);
    });
    expect(shown()).toEqual(WITH_EVENTS);
  });
});

test('event text is never stored or logged', async () => {
  const logs = ['log', 'info', 'warn', 'debug'].map((level) => jest.spyOn(console, level));
  const app = await launchTimeline({
    calendar: { events: [meeting('Oncologist', '13:00', '14:00')] },
    data: { tasks: [planned('Groceries', 40)] },
  });
  await press(BANNER);
  await press('Fit into gaps');
  expect(eventsDrawn()).toEqual(['Oncologist, 13:00–14:00']);

  const file = Buffer.from(app.db.raw.export()).toString();
  expect(['Groceries', 'Oncologist'].filter((text) => file.includes(text))).toEqual(['Groceries']);
  expect(String(logs.flatMap((log) => log.mock.calls))).not.toContain('Oncologist');
});
