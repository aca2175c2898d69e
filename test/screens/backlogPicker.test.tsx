import { screen } from '@testing-library/react-native';

import { launch, press, pressOn, type } from '../support/launch';
import { listedIds } from '../support/listedIds';
import { TODAY } from '../support/moment';
import { URGENT_IN_TWO_PROJECTS } from '../support/tagFilterData';

async function openPicker(data = URGENT_IN_TWO_PROJECTS) {
  const app = await launch({ data });
  await press('Add from backlog');
  return app;
}

async function filterBy(kind, name) {
  await press(kind);
  await press(name, 'checkbox');
  await press('OK');
}

const listed = () => listedIds('select-');
const choose = (id) => pressOn(screen.getByTestId(`select-${id}`));
const preview = (figure) => screen.getByTestId(`preview-${figure}`);
const plannedTitles = async (app) =>
  (await app.stored()).tasks
    .filter((task) => task.plannedDate === TODAY)
    .sort((a, b) => a.planOrder - b.planOrder)
    .map((task) => task.title);

test('it lists only open tasks with no day, and previews on top of the plan', async () => {
  await openPicker({
    tasks: [
      { id: 'free', estimateMin: 45 },
      { id: 'planned', plannedDate: TODAY },
      { id: 'later', plannedDate: '2027-01-09' },
      { id: 'done', status: 'done' },
    ],
  });
  expect(listed()).toEqual(['free']);
  await choose('free');
  expect(preview('planned')).toHaveTextContent('75');
  await choose('free');
  expect(preview('planned')).toHaveTextContent('30');
  expect(screen.getByRole('button', { name: 'Add to plan' })).toBeDisabled();
});

test('selections survive filter changes, all count, and are planned as they were chosen', async () => {
  const app = await openPicker();
  await type('Search tasks', 'di cho');
  await choose('milk');
  await press('Clear search');

  await filterBy('Tag', 'urgent');
  expect(listed()).toEqual(['fence', 'login']);
  await choose('fence');
  await filterBy('Area', 'Work');
  expect(listed()).toEqual(['login']);
  await choose('login');
  await filterBy('Project', 'Garden');
  expect(screen.getByText('No matches')).toBeOnTheScreen();

  expect(preview('planned')).toHaveTextContent('590');
  expect(preview('remaining')).toHaveTextContent('over by 50 min');
  await press('Add to plan (3)');
  expect(await plannedTitles(app)).toEqual(['Đi chợ', 'Mend fence', 'Fix login']);
  expect(screen.getByTestId('capacity-planned')).toHaveTextContent('590');
});

test('on the first run it creates the task right there', async () => {
  const app = await openPicker({});
  await press('New task');
  await press('Save');
  expect(screen.getByText("This can't be empty.")).toBeOnTheScreen();

  await type('Title', 'Write the brief');
  await press('45 min', 'radio');
  await press('Save');
  expect(preview('planned')).toHaveTextContent('45');
  await press('Add to plan (1)');
  expect(await plannedTitles(app)).toEqual(['Write the brief']);
});

test('with no match it creates what was looked for, and keeps the selection', async () => {
  const app = await openPicker();
  await choose('host');
  await filterBy('Project', 'Garden');
  await type('Search tasks', 'Buy bulbs');
  await press('Create this task');
  await press('Save');

  const created = (await app.stored()).tasks.at(-1);
  expect(created).toMatchObject({ title: 'Buy bulbs', projectId: 'garden', plannedDate: null });
  expect(listed()).toEqual([created.id, 'fence', 'login', 'host', 'milk']);
  await press('Add to plan (2)');
  expect(await plannedTitles(app)).toEqual(['Ring host', 'Buy bulbs']);
});

test('a failed write keeps the picker and its selection', async () => {
  const app = await openPicker();
  await choose('host');
  await app.db.script('PRAGMA query_only = ON');
  await press('Add to plan (1)');
  expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();

  await app.db.script('PRAGMA query_only = OFF');
  await press('Add to plan (1)');
  expect(await plannedTitles(app)).toEqual(['Ring host']);
});

test('a picker that is open at midnight keeps its date', async () => {
  const app = await openPicker();
  await choose('host');
  await app.foreground('2027-01-08T00:01:00Z');
  await press('Add to plan (1)');
  expect(await plannedTitles(app)).toEqual(['Ring host']);
});
