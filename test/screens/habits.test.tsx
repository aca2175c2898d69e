import { selectDay } from '@Stores/dayStore';
import { setHabitChecked } from '@Stores/habitActions';
import { updateSettings } from '@Stores/settingsActions';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Circle, Path } from 'react-native-svg';

import { daysAgo, FOUR_DAYS_RUNNING, walking } from '../support/habits';
import { launch, openTab, press, pressOn, settle } from '../support/launch';
import { TODAY } from '../support/moment';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

const checkbox = (name) => screen.getByRole('checkbox', { name });
const gridDay = (day) => screen.getByTestId(`habit-day-${day}`);
const disc = (day) =>
  screen.UNSAFE_getAllByType(Circle).find(({ props }) => props.testID === `disc-${day}`).props;
const checkedDates = async (app) => (await app.stored()).habitChecks.map(({ date }) => date).sort();

async function openDetail(options) {
  const app = await launch(options);
  await openTab('habits');
  await press(/^Walk\./);
  return app;
}

describe('on Today', () => {
  test('a chip checks its habit, with a haptic tick and a burst that then goes', async () => {
    await launch({ data: FOUR_DAYS_RUNNING });
    const sparks = () => within(checkbox(/^Walk/)).UNSAFE_queryAllByType(Path);
    await press('Walk, streak: 4 days', 'checkbox');
    expect(checkbox('Walk, streak: 5 days')).toBeChecked();
    expect(impactAsync).toHaveBeenCalled();
    expect(sparks()).toHaveLength(1);
    await settle(1000);
    expect(sparks()).toHaveLength(0);
  });

  test('the chips follow the day shown, and are off in the future', async () => {
    const app = await launch({ data: walking([], { weekdays: [3, 5] }) });
    expect(screen.queryByTestId('due-habits')).toBeNull();

    await act(async () => selectDay('2027-01-08'));
    expect(checkbox('Walk')).toBeDisabled();

    await act(async () => selectDay('2027-01-06'));
    await press('Walk', 'checkbox');
    expect(await checkedDates(app)).toEqual(['2027-01-06']);
  });
});

describe.each([
  ['today', 'Walk'],
  ['habits', 'Check Walk for today'],
])('a tick on the %s tab', (tab, name) => {
  test('makes one row of two very quick taps', async () => {
    const app = await launch({ data: walking([]) });
    await openTab(tab);
    fireEvent.press(checkbox(name));
    await press(name, 'checkbox');
    expect(await checkedDates(app)).toEqual([TODAY]);
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('writes the new date after midnight, before any timer has run', async () => {
    const app = await launch({ now: `${TODAY}T23:50:00Z`, data: walking([]) });
    await openTab(tab);
    jest.setSystemTime(new Date('2027-01-08T07:00:00Z'));
    await press(name, 'checkbox');
    expect(await checkedDates(app)).toEqual(['2027-01-08']);
  });
});

test('no figure shows while the check-ins cannot be read, and trying again brings them', async () => {
  const app = await launch({ data: FOUR_DAYS_RUNNING });
  await app.db.script('ALTER TABLE habitChecks RENAME TO away');
  await app.restart();
  expect(screen.queryByTestId('due-habits')).toBeNull();
  await openTab('habits');
  expect(screen.queryByTestId('habit-streak-walk')).toBeNull();

  await app.db.script('ALTER TABLE away RENAME TO habitChecks');
  await act(async () => expect(await setHabitChecked('walk', '2027-01-06', true)).toBe(true));
  await press('Retry');
  expect(screen.getByTestId('habit-streak-walk')).toHaveTextContent('4');
});

describe('the detail', () => {
  test('counts days ticked before the habit was made, and refuses tomorrow', async () => {
    const data = walking([], { createdAt: '2026-06-10' });
    const app = await openDetail({ now: '2026-06-10T09:00:00Z', data });
    const past = ['2026-06-07', '2026-06-08', '2026-06-09'];
    for (const day of past) await pressOn(gridDay(day));
    expect(screen.getByTestId('detail-streak')).toHaveTextContent('3');
    expect(screen.getByText('3 of 3 due days met')).toBeOnTheScreen();

    expect(checkbox(/11 June/)).toBeDisabled();
    await act(() => setHabitChecked('walk', '2026-06-11', true));
    expect(screen.getByText("Future days can't be checked")).toBeOnTheScreen();
    expect(await checkedDates(app)).toEqual(past);

    await press(/ 8 June/, 'checkbox');
    expect(screen.getByTestId('detail-best')).toHaveTextContent('1');
  });

  test('pages back but not past this month, and the heat map leads to a month', async () => {
    await openDetail({ data: walking(['2026-03-04', '2026-12-31']) });
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
    await press('Previous month');
    expect(gridDay('2026-12-31')).toBeChecked();
    await press('Show Mar: 1 check-in');
    expect(gridDay('2026-03-04')).toBeChecked();
    expect(screen.getAllByRole('button', { name: /^Show / })).toHaveLength(12);
  });

  test('draws a check-in on an unscheduled day hollow', async () => {
    await openDetail({ data: walking(daysAgo(4, 3), { weekdays: [1] }) });
    expect(checkbox(/ 3 January, not scheduled/)).toBeChecked();
    expect(disc('2027-01-03')).toMatchObject({
      fill: 'transparent',
      stroke: disc('2027-01-04').fill,
    });
    expect(screen.getByTestId('detail-streak')).toHaveTextContent('1');
  });

  test('follows a new first day of the week at once, and so does the list', async () => {
    const data = walking(['2026-06-05', '2026-06-06', '2026-06-07'], { cadence: 'weekly' });
    await openDetail({ now: '2026-06-07T09:00:00Z', data });
    expect(screen.getByTestId('detail-streak')).toHaveTextContent('1');
    expect(screen.getByTestId('detail-week')).toHaveTextContent('3/3');
    expect(disc('2026-06-07').cy).toBe(disc('2026-06-06').cy);

    await act(() => updateSettings({ weekStart: 0 }));
    expect(screen.getByTestId('detail-streak')).toHaveTextContent('0');
    expect(disc('2026-06-07').cy).toBe(disc('2026-06-08').cy);
    await press('Back');
    expect(screen.getByTestId('habit-streak-walk')).toHaveTextContent('0');
    expect(screen.getByText('1/3 this week')).toBeOnTheScreen();
  });

  test('archives a habit, which comes back with its streak', async () => {
    await openDetail({ data: FOUR_DAYS_RUNNING });
    await press('Archive');
    expect(screen.getByText('No habits yet')).toBeOnTheScreen();
    await press('Undo');
    await press(/^Walk\./);
    await press('Archive');

    await press('Archived habits');
    await press('Restore Walk');
    await press('Back to habits');
    expect(screen.getByTestId('habit-streak-walk')).toHaveTextContent('4');
  });

  test('deletes a habit and its check-ins only once that is confirmed', async () => {
    const app = await openDetail({ data: FOUR_DAYS_RUNNING });
    await press('Delete habit');
    expect(screen.getByText(/Its 4 check-ins will be deleted too/)).toBeOnTheScreen();
    await press('Cancel');
    expect(await checkedDates(app)).toHaveLength(4);

    await press('Delete habit');
    await press('Delete');
    expect(await app.stored()).toMatchObject({ habits: [], habitChecks: [] });
    expect(screen.getByText('No habits yet')).toBeOnTheScreen();
  });
});

test('a tablet shows the chosen habit beside the list', async () => {
  const habits = [{ name: 'Read' }, ...FOUR_DAYS_RUNNING.habits];
  await openDetail({
    window: { width: 1180, height: 820 },
    data: { ...FOUR_DAYS_RUNNING, habits },
  });
  expect(screen.getByRole('button', { name: /^Walk\./ })).toBeExpanded();
  await pressOn(gridDay(TODAY));
  expect(screen.getByTestId('habit-streak-walk')).toHaveTextContent('5');

  await press('Archive');
  expect(screen.getByRole('heading', { name: 'Read' })).toBeOnTheScreen();
});
