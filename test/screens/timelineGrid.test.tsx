import { addDays } from '@Planning/days';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { launch, openTab, press, pressOn, settle, type } from '../support/launch';
import { TODAY } from '../support/moment';
import { heightOf, styleOf, tapGrid } from '../support/timelineFinger';

const TOMORROW = addDays(TODAY, 1);
const REPORT = { id: 'a', title: 'Report', plannedDate: TODAY, startMin: 600, estimateMin: 45 };

async function openWith(tasks, events = []) {
  const calendars = [{ id: 'c1', title: 'Work' }];
  const app = await launch({
    data: { tasks },
    calendar: { permission: 'granted', calendars, events },
  });
  await openTab('timeline');
  return async (index = 0) => (await app.stored()).tasks[index];
}

async function perform(testID, actionName) {
  fireEvent(screen.getByTestId(testID), 'accessibilityAction', { nativeEvent: { actionName } });
  await settle();
  await settle();
}

test('blocks at 23:00–24:00 and at 00:00 each show on their own day, and can be tapped', async () => {
  await openWith([
    { id: 'late', title: 'Late', plannedDate: TODAY, startMin: 1380, estimateMin: 60 },
    { id: 'early', title: 'Early', plannedDate: TOMORROW, startMin: 0 },
  ]);
  expect(screen.queryByTestId('block-early')).toBeNull();
  await tapGrid('23:55');
  expect(screen.getByDisplayValue('Late')).toBeOnTheScreen();
  await press('Back');

  await press('Next day');
  expect(screen.queryByTestId('block-late')).toBeNull();
  expect(styleOf('block-early').top).toBe(0);
  await tapGrid('00:05');
  expect(screen.getByDisplayValue('Early')).toBeOnTheScreen();
});

test("deleting a day's only block empties the grid at once", async () => {
  await openWith([REPORT]);
  await tapGrid('10:20');
  await press(/^Delete/);
  await pressOn(screen.getByTestId('confirm-agree'));
  expect(screen.queryByTestId('block-a')).toBeNull();
  expect(screen.getByText('Nothing scheduled yet')).toBeOnTheScreen();
  expect(
    within(screen.getByTestId('timeline-tray')).getByRole('button', { name: 'Add from backlog' }),
  ).toBeOnTheScreen();
});

test('a thumb that just misses a 15-minute block still opens it', async () => {
  await openWith([{ ...REPORT, estimateMin: 15 }]);
  await tapGrid('09:55');
  expect(screen.getByDisplayValue('Report')).toBeOnTheScreen();
});

test('a task and an event at the same time stand side by side', async () => {
  await openWith([REPORT], [{ start: `${TODAY}T10:00Z`, end: `${TODAY}T11:00Z` }]);
  const [event, task] = [styleOf('event-block'), styleOf('block-a')];
  expect(task.width).toBe(event.width);
  expect(task.left).toBeGreaterThan(event.left + event.width);
});

test('the now line moves on the minute, and shows on today only', async () => {
  await openWith([]);
  await settle(60_000);
  const { top, height } = styleOf('now-line');
  expect(top + height / 2).toBeCloseTo(heightOf('11:21'));
  expect(screen.getByLabelText('Now, 11:21')).toBeOnTheScreen();
  await press('Next day');
  expect(screen.queryByTestId('now-line')).toBeNull();
});

test.each([
  ['earlier', { startMin: 585, estimateMin: 45 }],
  ['later', { startMin: 615, estimateMin: 45 }],
  ['longer', { startMin: 600, estimateMin: 60 }],
  ['shorter', { startMin: 600, estimateMin: 30 }],
  ['unschedule', { startMin: null, plannedDate: TODAY }],
])('a screen reader has the action "%s"', async (action, expected) => {
  const stored = await openWith([REPORT]);
  await perform('block-a', action);
  expect(await stored()).toMatchObject(expected);
});

test('a tray task is given a time without dragging', async () => {
  const stored = await openWith([{ ...REPORT, startMin: null }]);
  await press('Report, 45 min');
  await press('Choose a time');
  await press('OK');
  expect(await stored()).toMatchObject({ startMin: 690 });
});

test('fitted blocks glide into place', async () => {
  await openWith([{ ...REPORT, startMin: null }]);
  await pressOn(screen.getByTestId('fit-gaps'));
  expect(screen.getByTestId('flight', { includeHiddenElements: true })).toHaveTextContent(/Report/);
  expect(screen.getByTestId('block-a')).not.toBeVisible();
  await settle(1000);
  expect(screen.queryByTestId('flight', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByTestId('block-a')).toBeVisible();
});

describe('an empty slot', () => {
  const offered = () => screen.getAllByTestId(/^slot-task-/).map(({ props }) => props.testID);

  test('offers the tray, missed work and the backlog, and plans what is chosen', async () => {
    await openWith([
      { id: 'backlog', title: 'Idea', estimateMin: 60 },
      { id: 'missed', plannedDate: addDays(TODAY, -1) },
      { id: 'tray', plannedDate: TODAY },
      { id: 'tomorrow', plannedDate: TOMORROW },
      REPORT,
    ]);
    await tapGrid('14:12');
    expect(screen.getByRole('heading', { name: 'Add at 14:00' })).toBeOnTheScreen();
    expect(offered()).toEqual(['slot-task-tray', 'slot-task-missed', 'slot-task-backlog']);
    await press(/^Schedule Idea/);
    expect(screen.getByRole('button', { name: 'Idea, 14:00–15:00' })).toBeOnTheScreen();
  });

  test('takes a new task, which ends by midnight', async () => {
    const stored = await openWith([]);
    await tapGrid('23:50');
    await press('New task');
    await type('Title', 'Wind down');
    await press('Save');
    expect(await stored()).toMatchObject({
      title: 'Wind down',
      plannedDate: TODAY,
      startMin: 1410,
    });
  });

  test('is reached without a pointer', async () => {
    const stored = await openWith([{ title: 'Idea' }]);
    await press('Add a task at a time');
    await press('OK');
    await press(/^Schedule Idea/);
    expect(await stored()).toMatchObject({ plannedDate: TODAY, startMin: 690 });
  });
});

describe("an event's detail", () => {
  test('gives its title, times and calendar, and no way to change it', async () => {
    await openWith([], [{ title: 'Standup', start: `${TODAY}T13:00Z`, end: `${TODAY}T14:00Z` }]);
    expect(screen.getByTestId('event-block').props.accessibilityActions).toMatchObject([
      { name: 'activate' },
    ]);
    await tapGrid('13:30');
    expect(screen.getByRole('heading', { name: 'Standup' })).toBeOnTheScreen();
    for (const text of ['13:00–14:00', 'Work', /^Read only/])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('gives both dates of an event that crosses midnight', async () => {
    await openWith([], [{ title: '', start: `${TODAY}T22:00Z`, end: `${TOMORROW}T06:00Z` }]);
    await perform('event-block', 'activate');
    expect(screen.getByRole('heading', { name: 'Untitled event' })).toBeOnTheScreen();
    expect(screen.getByText(/^Thu,? 7 Jan, 22:00 – Fri,? 8 Jan, 06:00$/)).toBeOnTheScreen();
  });

  test('gives the days of an all-day event', async () => {
    await openWith(
      [],
      [{ title: 'Fair', allDay: true, start: `${TODAY}T00:00Z`, end: '2027-01-09T00:00Z' }],
    );
    await press(/Fair/);
    expect(screen.getByText(/^Thu,? 7 Jan – Fri,? 8 Jan$/)).toBeOnTheScreen();
  });
});
