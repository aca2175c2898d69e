import { screen } from '@testing-library/react-native';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { Text, View } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { launch, openTab, press, settle } from '../support/launch';
import { TODAY } from '../support/moment';
import { fingerFrom, heightOf } from '../support/timelineFinger';
import { PLACES } from '../support/timelineLayout';

const mockCommitted = jest.fn();

jest.mock('react-native-reanimated', () =>
  require('../support/timelineLayout').measuringReanimated(),
);
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('@Screens/Timeline/Timeline', () => {
  const { Profiler } = require('react');
  const { Timeline } = jest.requireActual('@Screens/Timeline/Timeline');
  return {
    Timeline: () => (
      <Profiler id="timeline" onRender={mockCommitted}>
        <Timeline />
      </Profiler>
    ),
  };
});

const inLayer = (testID) => screen.queryByTestId(testID, { includeHiddenElements: true });

async function openWith(task = {}, { settings, now } = {}) {
  const app = await launch({
    now,
    data: {
      settings,
      tasks: [
        { id: 'a', title: 'Report', plannedDate: TODAY, startMin: 600, estimateMin: 45, ...task },
      ],
    },
  });
  await openTab('timeline');
  return { ...app, task: async () => (await app.stored()).tasks[0] };
}

test('with hours 07:00–15:00 and the grid scrolled, the time shown is the time saved', async () => {
  const app = await openWith({ startMin: 780 }, { settings: { dayStartMin: 420, dayEndMin: 900 } });
  const held = await fingerFrom('12:10').liftBlock('a');
  await held.edgeTo('14:23');
  expect(inLayer('ghost-label')).toHaveTextContent('14:30–15:15');
  await held.drop();
  expect(await app.task()).toMatchObject({ startMin: 870, estimateMin: 45 });

  await press('Undo');
  expect(await app.task()).toMatchObject({ startMin: 780 });
});

test('near midnight the start is held back, and the estimate stays', async () => {
  const app = await openWith({ startMin: 1260, estimateMin: 50 });
  const held = await fingerFrom('20:30').liftBlock('a');
  await held.edgeTo('23:40');
  await held.drop();
  expect(await app.task()).toMatchObject({ startMin: 1380, estimateMin: 50 });
});

test.each([15, 45])('the handle of a %i-minute block sets its estimate', async (estimateMin) => {
  const app = await openWith({ estimateMin });
  const held = await fingerFrom('09:00').liftHandle('a');
  await held.edgeTo('11:22');
  expect(inLayer('ghost-label')).toHaveTextContent('10:00–11:15');
  await held.drop();
  expect(await app.task()).toMatchObject({ startMin: 600, estimateMin: 75 });
});

test('a drop on the tray clears the time and keeps the day', async () => {
  const app = await openWith();
  const held = await fingerFrom('09:00').liftBlock('a');
  await held.over('timeline-tray');
  await held.drop();
  expect(await app.task()).toMatchObject({ startMin: null, plannedDate: TODAY });
  expect(screen.getByTestId('tray-a')).toBeVisible();
});

test('a hold, a cancelled drag and a drop elsewhere write nothing', async () => {
  const app = await openWith({ startMin: 607, estimateMin: 50 });
  const before = await app.task();
  const finger = fingerFrom('09:00');

  await (await finger.liftBlock('a')).drop();
  await (await finger.liftHandle('a')).drop();

  const cancelled = await finger.liftBlock('a');
  await cancelled.edgeTo('12:00');
  await cancelled.cancel();

  const strayed = await finger.liftBlock('a');
  await strayed.over('timeline-stage');
  await strayed.drop();

  expect(await app.task()).toEqual(before);
  expect(screen.queryByTestId('toast')).toBeNull();
  expect(screen.getByTestId('block-a')).toBeVisible();
});

test('a block whose write fails springs back', async () => {
  const app = await openWith();
  await app.db.script('PRAGMA query_only = ON');
  const viewportTop = PLACES['timeline-viewport'].pageY - PLACES['timeline-stage'].pageY;
  const fromHome = () =>
    Math.abs(
      getAnimatedStyle(inLayer('flight')).transform[1].translateY - viewportTop - heightOf('01:00'),
    );

  const held = await fingerFrom('09:00').liftBlock('a');
  await held.edgeTo('12:00');
  await held.drop(0);
  expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();
  expect(fromHome()).toBeGreaterThan(heightOf('01:30'));
  await settle(300);
  expect(fromHome()).toBeLessThan(heightOf('00:05'));

  await settle(1000);
  expect(inLayer('flight')).toBeNull();
  expect(screen.getByRole('button', { name: 'Report, 10:00–10:45' })).toBeVisible();
  expect(await app.task()).toMatchObject({ startMin: 600 });
});

test('a drag ends when its task leaves the tray under the finger', async () => {
  await openWith({ startMin: null });
  await fingerFrom('09:00').liftFromTray('a');
  await press('Fit into gaps');
  await settle();
  await settle(1000);
  expect(inLayer('lifted')).toBeNull();
  expect(screen.getByTestId('block-a')).toBeVisible();
});

test('a drag across midnight keeps its date', async () => {
  const app = await openWith({}, { now: `${TODAY}T23:59:58Z` });
  const held = await fingerFrom('09:00').liftBlock('a');
  await settle(3000);
  await held.edgeTo('11:00');
  expect(screen.getByTestId('block-a')).toBeOnTheScreen();
  await held.drop();
  expect(await app.task()).toMatchObject({ plannedDate: TODAY, startMin: 660 });
  expect(screen.queryByTestId('block-a')).toBeNull();
});

test("React commits nothing within a slot, and only the ghost's label on a new one", async () => {
  await openWith();
  const held = await fingerFrom('09:00').liftBlock('a');
  await held.edgeTo('11:00');
  await settle(1000);
  const views = jest.spyOn(View.prototype, 'render');
  const texts = jest.spyOn(Text.prototype, 'render');
  mockCommitted.mockClear();

  for (const time of ['11:02', '11:06', '10:55']) await held.edgeTo(time);
  expect(mockCommitted).not.toHaveBeenCalled();

  await held.edgeTo('11:10');
  expect(mockCommitted).toHaveBeenCalledTimes(1);
  expect(views).not.toHaveBeenCalled();
  expect(texts.mock.contexts.map(({ props }) => props.children)).toEqual(['11:15–12:00']);
  [views, texts].forEach((spy) => spy.mockRestore());
});

test('a lift is felt, and so is each new slot', async () => {
  await openWith();
  jest.mocked(impactAsync).mockClear();
  const held = await fingerFrom('09:00').liftBlock('a');
  expect(impactAsync).toHaveBeenCalledTimes(1);

  jest.mocked(selectionAsync).mockClear();
  for (const time of ['10:14', '10:17', '10:30']) await held.edgeTo(time);
  expect(selectionAsync).toHaveBeenCalledTimes(2);
});
