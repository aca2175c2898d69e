import { screen, within } from '@testing-library/react-native';

import { planned } from '../support/arranging';
import { travelTo, ZONES } from '../support/device';
import { openTab, press, pressOn, settle, type } from '../support/launch';
import {
  eventsDrawn,
  expectNowLineAt,
  expectText,
  launchTimeline,
  whileCalendarIsSlow,
} from '../support/liveScreen';
import { TODAY } from '../support/moment';

// A time without a zone is one on the device's wall clock.
describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  test('midnight rolls the Timeline and Today over while the app is open', async () => {
    await launchTimeline({ now: `${TODAY}T23:59:58` });
    expectNowLineAt('23:59');
    expectText('timeline-header', /Day over/);

    await settle(2000);
    expectNowLineAt('00:00');
    expectText('selected-day', /Friday,? 8 January/);
    expectText('timeline-header', /18 h 0 m left in day/);
    await openTab('today');
    expectText('selected-day', /Friday,? 8 January/);
  });

  test('put away at 23:50 and opened at 07:00, the app is in the new day', async () => {
    const app = await launchTimeline({
      now: `${TODAY}T23:50`,
      data: { tasks: [planned('Post', 30, '16:00')], habits: [{ id: 'read' }] },
    });
    await app.foreground('2027-01-08T07:00');
    expectNowLineAt('07:00');
    expectText('selected-day', /Friday,? 8 January/);
    expect(screen.queryByTestId('block-Post')).toBeNull();

    await openTab('backlog');
    expect(within(screen.getByTestId('backlog-task-Post')).getByText('Missed')).toBeOnTheScreen();
    await openTab('today');
    await pressOn(screen.getByTestId('due-habit-read'));
    expect((await app.stored()).habitChecks).toMatchObject([{ date: '2027-01-08' }]);
  });

  test('a task planned at 16:00 stays on its date and time, here and after travel', async () => {
    const app = await launchTimeline({ now: `${TODAY}T16:00`, data: { tasks: [{ id: 'Post' }] } });
    await press('More for this day');
    await press('Add from backlog');
    await press(/^Post/, 'checkbox');
    await press(/^Add to plan/);
    await press('Fit into gaps');

    travelTo('UTC');
    await app.foreground(`${TODAY}T20:00Z`);
    expect((await app.stored()).tasks).toMatchObject([{ plannedDate: TODAY, startMin: 960 }]);
    expect(screen.getByTestId('block-Post')).toHaveAccessibleName(/16:00–16:30/);
  });

  test("Android's all-day event of September 1 is in that day's strip only", async () => {
    const holiday = { start: '2026-09-01T00:00Z', end: '2026-09-02T00:00Z', allDay: true };
    await launchTimeline({
      now: '2026-08-31T12:00',
      calendar: { permission: 'granted', events: [holiday] },
    });
    for (const count of [0, 1, 0]) {
      expect(screen.queryAllByTestId('all-day-event')).toHaveLength(count);
      expectText('timeline-remaining', '540 min remaining');
      await press('Next day');
    }
  });
});

test.each([
  ['America/Los_Angeles', '2026-03-08T16:30Z', '2026-11-01T17:30Z'],
  ['Europe/Berlin', '2026-03-29T07:30Z', '2026-10-25T08:30Z'],
  ['Asia/Kolkata', '2026-03-29T04:00Z', '2026-10-25T04:00Z'],
  ['Pacific/Auckland', '2026-04-04T21:30Z', '2026-09-26T20:30Z'],
  ['America/Santiago', '2026-04-05T13:30Z', '2026-09-06T12:30Z'],
])('on the days when clocks change, %s reads 09:30 at %s and %s', async (zone, ...instants) => {
  travelTo(zone);
  const app = await launchTimeline({ now: instants[0] });
  for (const instant of instants) {
    await app.foreground(instant);
    expectNowLineAt('09:30');
    expectText('timeline-header', /8 h 30 m left in day/);
    expectText('timeline-remaining', '540 min remaining');
  }
});

test('the day rolls over in Santiago when the clocks skip midnight', async () => {
  travelTo('America/Santiago');
  await launchTimeline({ now: '2026-09-05T23:59:58' });
  await settle(2000);
  expectText('selected-day', /Sunday,? 6 September/);
  expectNowLineAt('01:00');
});

test('the clock ticks on the minute, also after a return in the middle of one', async () => {
  const app = await launchTimeline({ now: `${TODAY}T11:20:05Z` });
  await app.foreground(`${TODAY}T14:00:57Z`);
  await settle(2000);
  expectNowLineAt('14:00');
  await settle(1000);
  expectNowLineAt('14:01');
  expectText('timeline-header', /3 h 59 m left in day/);
});

test('a write reads the clock, though no timer has run', async () => {
  const app = await launchTimeline({ data: { tasks: [planned('Post', 30)] } });
  jest.setSystemTime(new Date(`${TODAY}T15:05Z`));
  await press('Fit into gaps');
  expect((await app.stored()).tasks).toMatchObject([{ startMin: 915 }]);
  expectNowLineAt('15:05');
});

describe('at midnight', () => {
  const now = `${TODAY}T23:59:58Z`;

  test('another day stays on the screen, with a way back to the new today', async () => {
    await launchTimeline({ now });
    await press('Previous day');
    await settle(2000);
    expectText('selected-day', /Wednesday,? 6 January/);
    await press(/Go back to today/);
    expectText('selected-day', /Friday,? 8 January/);
  });

  test('an open picker keeps its date', async () => {
    const app = await launchTimeline({ now, data: { tasks: [{ id: 'Post' }] } });
    await press('More for this day');
    await press('Add from backlog');
    await settle(2000);
    await press(/^Post/, 'checkbox');
    await press(/^Add to plan/);
    expect((await app.stored()).tasks).toMatchObject([{ plannedDate: TODAY }]);
    expectNowLineAt('00:00');
  });

  test('an open editor keeps its date', async () => {
    const app = await launchTimeline({ now });
    await press('More for this day');
    await press('New task');
    await type('Title', 'Post');
    await settle(2000);
    await press('Save');
    expect((await app.stored()).tasks).toMatchObject([{ title: 'Post', plannedDate: TODAY }]);
    expectNowLineAt('00:00');
  });
});

test.each([
  ['away', (app) => app.foreground()],
  ['open', () => settle(2000)],
])('a change of zone while the app is %s moves events and not blocks', async (_, notice) => {
  travelTo('Europe/Berlin');
  const call = { title: 'Call', start: `${TODAY}T13:00Z`, end: `${TODAY}T14:00Z` };
  const app = await launchTimeline({
    now: `${TODAY}T08:59:58Z`,
    calendar: { permission: 'granted', events: [call] },
    data: { tasks: [planned('Post', 30, '16:00')] },
  });
  expect(eventsDrawn()).toEqual(['Call, 14:00–15:00']);
  expectText('timeline-remaining', '450 min remaining');

  travelTo('Asia/Kolkata');
  await whileCalendarIsSlow(async () => {
    await notice(app);
    expectText('timeline-remaining', 'Reading your calendar');
  });
  expect(eventsDrawn()).toEqual(['Call, 18:30–19:30']);
  expectText('timeline-remaining', '510 min remaining');
  expect(screen.getByTestId('block-Post')).toHaveAccessibleName(/16:00–16:30/);
});
