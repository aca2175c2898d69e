import { screen } from '@testing-library/react-native';

import { launch, press } from '../support/launch';
import { TODAY } from '../support/moment';
import { barIsAmber, figuresOf, titlesInPlan } from '../support/todayScreen';

const placesIn = async (app) =>
  Object.fromEntries(
    (await app.stored()).tasks.map((task) => [task.id, [task.plannedDate, task.startMin]]),
  );

describe('carry over', () => {
  const data = {
    tasks: [
      { id: 'Slides', estimateMin: 60, plannedDate: '2027-01-06', startMin: 660 },
      { id: 'Taxes', estimateMin: 45, plannedDate: '2026-10-01' },
      { id: 'Finished', plannedDate: '2027-01-06', status: 'done' },
      { id: 'Call', plannedDate: TODAY },
    ],
  };
  const banner = () => screen.queryByTestId('carry-over');

  test('one tap plans every missed task for today, after the others and without a time', async () => {
    const app = await launch({ data });
    expect(banner()).toHaveTextContent(/2 missed tasks105 min/);
    expect(titlesInPlan()).toEqual(['Call']);

    await press('Move to today');
    expect(banner()).toBeNull();
    expect(titlesInPlan()).toEqual(['Call', 'Taxes', 'Slides']);
    expect(await placesIn(app)).toMatchObject({
      Slides: [TODAY, null],
      Finished: ['2027-01-06', null],
    });
  });

  test('the review sends some to today and the rest back to the backlog', async () => {
    const app = await launch({ data });
    await press('Review');
    expect(figuresOf('move-preview')).toEqual(['540', '135', '405']);
    // Yesterday's 11:00 block is not in progress at 11:20 today.
    expect(screen.getByText('From now: 265 min spare')).toBeOnTheScreen();

    await press(/^Taxes, Missed/, 'checkbox');
    expect(figuresOf('move-preview')).toEqual(['540', '90', '450']);
    await press('Move to today');
    expect(screen.getByRole('button', { name: 'Return to backlog' })).toBeDisabled();

    await press('Select all');
    await press('Return to backlog');
    expect(titlesInPlan()).toEqual(['Call', 'Slides']);
    expect(await placesIn(app)).toMatchObject({ Slides: [TODAY, null], Taxes: [null, null] });
  });

  test('a past day offers only its own missed tasks, and a future day none', async () => {
    const app = await launch({ data });
    await press(/^Friday/, 'radio');
    expect(banner()).toBeNull();

    await press(/^Wednesday/, 'radio');
    await press('Move to today');
    expect(await placesIn(app)).toMatchObject({
      Slides: [TODAY, null],
      Taxes: ['2026-10-01', null],
    });
  });

  test('overnight an open task becomes missed, and nothing moves by itself', async () => {
    const app = await launch({ data, now: `${TODAY}T23:50:00Z` });
    const before = await placesIn(app);
    await app.foreground('2027-01-08T07:00:00Z');
    expect(banner()).toHaveTextContent(/3 missed tasks135 min/);
    expect(await placesIn(app)).toEqual(before);
  });
});

describe('an over-full day', () => {
  const overFull = (plannedDate) => ({
    tasks: [
      { id: 'Report', estimateMin: 480, plannedDate },
      { id: 'Slides', estimateMin: 90, plannedDate, startMin: 900 },
      { id: 'Call', estimateMin: 15, plannedDate },
      { id: 'Finished', plannedDate, status: 'done' },
    ],
  });

  test('the amber card leads to choosing what to move, with both days kept up to date', async () => {
    const app = await launch({ data: overFull(TODAY) });
    await press('Choose what to move');
    expect(screen.queryByRole('checkbox', { name: /^Finished/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Move to tomorrow' })).toBeDisabled();

    await press(/^Call/, 'checkbox');
    expect(figuresOf('move-preview')).toEqual(['540', '570', 'over by 30 min']);
    await press(/^Slides/, 'checkbox');
    expect(figuresOf('move-preview')).toEqual(['540', '480', '60']);
    expect(barIsAmber()).toBe(false);
    expect(screen.getByText('Tomorrow: 435 min remaining')).toBeOnTheScreen();

    await press('Move to tomorrow');
    expect(titlesInPlan()).toEqual(['Report', 'Finished']);
    expect(await placesIn(app)).toMatchObject({
      Slides: ['2027-01-08', null],
      Call: ['2027-01-08', null],
    });
  });

  test.each([
    ['2027-01-05', /^Tuesday/, 'Move to today', TODAY],
    ['2027-01-09', /^Saturday/, /^Move to Sun,? 10 Jan/, '2027-01-10'],
  ])('work on %s moves on, and never into the past', async (day, name, action, target) => {
    const app = await launch({ data: overFull(day) });
    await press(name, 'radio');
    await press('Choose what to move');
    await press(/^Slides/, 'checkbox');
    await press(action);
    expect(await placesIn(app)).toMatchObject({ Slides: [target, null], Report: [day, null] });
  });

  test('a failed move says so and keeps the selection', async () => {
    const app = await launch({ data: overFull(TODAY) });
    await press('Choose what to move');
    await press(/^Slides/, 'checkbox');
    await app.db.script('PRAGMA query_only = ON');
    await press('Move to tomorrow');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn't save that/);
    expect(screen.getByRole('checkbox', { name: /^Slides/ })).toBeChecked();
    expect(await placesIn(app)).toMatchObject({ Slides: [TODAY, 900] });
  });
});
