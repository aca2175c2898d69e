import { SWATCHES } from '@Constants/Palette';
import { updateHabit } from '@Stores/habitActions';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { daysAgo, walking } from '../support/habits';
import { launch, openTab, press, type } from '../support/launch';
import { TODAY } from '../support/moment';

const WEEK = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

async function openNew() {
  const app = await launch();
  await openTab('habits');
  await press('New habit');
  return app;
}

/** Monday to Friday, with a streak of five that runs across a weekend. */
async function openExisting() {
  const app = await launch({
    data: walking(daysAgo(7, 6, 3, 2, 1), { weekdays: [1, 2, 3, 4, 5] }),
  });
  await openTab('habits');
  await press(/^Walk\. Weekdays/);
  await press('Edit');
  return app;
}

async function saveTwice() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await press('Save');
}

test('a double tap on Save makes one weekly habit', async () => {
  const app = await openNew();
  await type('Name', '  Swim ');
  await press('Teal', 'radio');
  await press('Weekly', 'radio');
  expect(screen.getByRole('radio', { name: '3 times a week' })).toBeChecked();
  await press('2 times a week', 'radio');
  await saveTwice();

  expect((await app.stored()).habits).toMatchObject([
    {
      name: 'Swim',
      color: SWATCHES.teal.solid,
      cadence: 'weekly',
      weeklyTarget: 2,
      createdAt: TODAY,
    },
  ]);
  expect(screen.getByText('0/2 this week')).toBeOnTheScreen();
});

test('a missing or long name and no weekday are inline errors, and nothing is saved', async () => {
  const app = await openNew();
  for (const day of WEEK) await press(day, 'checkbox');
  await press('Save');
  expect(screen.getByText("This can't be empty.")).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  await type('Name', 'x'.repeat(61));
  await press('Save');
  expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  expect((await app.stored()).habits).toEqual([]);

  await type('Name', 'Swim');
  await press('Sunday', 'checkbox');
  await press('Tuesday', 'checkbox');
  await press('Save');
  expect((await app.stored()).habits).toMatchObject([{ weekdays: [0, 2] }]);
  expect(screen.getByText('Tue · Sun')).toBeOnTheScreen();
});

test('an edit that lowers a streak asks once, with both numbers, and keeps the check-ins', async () => {
  const app = await openExisting();
  await press('Saturday', 'checkbox');
  await saveTwice();
  expect(screen.getByText(/Current streak: 5 days now, 3 days after/)).toBeOnTheScreen();
  await press('Keep editing');
  expect((await app.stored()).habits[0].weekdays).toHaveLength(5);

  await press('Save');
  await press('Save anyway');
  expect(screen.getByTestId('detail-streak')).toHaveTextContent('3');
  expect((await app.stored()).habitChecks).toHaveLength(5);
});

test.each([
  [['Friday'], [1, 2, 3, 4]],
  [
    ['Friday', 'Monday', 'Friday'],
    [2, 3, 4, 5],
  ],
])('taps on %j leave the days %j', async (taps, weekdays) => {
  const app = await openExisting();
  for (const day of taps) await press(day, 'checkbox');
  await press('Weekly', 'radio');
  await press('Daily', 'radio');
  await press('Save');
  await press('Save anyway');
  expect((await app.stored()).habits).toMatchObject([{ cadence: 'daily', weekdays }]);
});

test('a new name is saved without a question, and alone', async () => {
  const app = await openExisting();
  await type('Name', 'Stroll');
  await act(() => updateHabit('walk', { color: SWATCHES.red.solid }));
  await press('Save');
  expect((await app.stored()).habits).toMatchObject([
    { name: 'Stroll', color: SWATCHES.red.solid },
  ]);
});

test('a failed save keeps the form, and leaving it asks first', async () => {
  const app = await openNew();
  await type('Name', 'Swim');
  await app.db.script('PRAGMA query_only = ON');
  await press('Save');
  expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();

  await press('Back');
  await press('Keep editing');
  await app.db.script('PRAGMA query_only = OFF');
  await press('Save');
  expect((await app.stored()).habits).toMatchObject([{ name: 'Swim' }]);
});
