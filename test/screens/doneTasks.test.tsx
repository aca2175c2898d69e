import { screen, waitFor } from '@testing-library/react-native';

import { launch, openTab, press, settle, type } from '../support/launch';
import { listedIds } from '../support/listedIds';

const done = (id, title, completedAt) => ({ id, title, status: 'done', completedAt });

const TASKS = [
  done('old', 'Việc nhà', '2019-03-04T09:00:00Z'),
  done('new', 'Send invoice', '2027-01-07T09:00:00Z'),
  done('mid', 'Return parcel', '2027-01-06T09:00:00Z'),
  { id: 'open', title: 'Việc khác' },
];

async function openDoneTasks(tasks = TASKS) {
  const app = await launch({ data: { tasks } });
  await openTab('backlog');
  await press('Done tasks');
  return app;
}

const listed = () => listedIds('done-task-');

async function search(text) {
  await type('Search tasks', text);
  await settle();
}

test('done tasks are listed newest first, under the day of their completion', async () => {
  await openDoneTasks();
  expect(listed()).toEqual(['new', 'mid', 'old']);
  for (const name of ['Today', 'Yesterday', /4 March 2019/]) {
    expect(screen.getByRole('heading', { name })).toBeVisible();
  }
});

test('a task done years ago is found and reopened, and Undo lists it again', async () => {
  await openDoneTasks();
  await search('viec');
  expect(listed()).toEqual(['old']);
  await press('Complete Việc nhà', 'checkbox');
  expect(listed()).toEqual([]);
  await press('Undo');
  expect(listed()).toEqual(['old']);

  await press('Complete Việc nhà', 'checkbox');
  await press('Back');
  expect(listedIds('backlog-task-').sort()).toEqual(['old', 'open']);
});

test('nothing done and no matches are different states', async () => {
  await openDoneTasks([]);
  expect(screen.getByText('Nothing done yet')).toBeVisible();
  await search('kayak');
  expect(screen.getByText('No matches')).toBeVisible();
});

test('pages neither skip nor repeat tasks that were completed at the same instant', async () => {
  const ids = Array.from({ length: 120 }, (_, index) => `t${999 - index}`);
  await openDoneTasks(ids.map((id) => done(id, id, '2026-05-01T09:00:00Z')));
  // Rows have no height here, so the list is always at its end and asks for every page.
  await waitFor(() => expect(listed()).toEqual(ids));

  await press('Complete t999', 'checkbox');
  expect(listed()).toEqual(ids.slice(1));
});

test('a failed read shows no stale rows, and can be tried again', async () => {
  const app = await openDoneTasks();
  jest.spyOn(app.db, 'query').mockRejectedValueOnce(new Error('I/O error'));
  await search('parcel');
  expect(screen.getByText("Couldn't load done tasks")).toBeVisible();
  expect(listed()).toEqual([]);

  await press('Retry');
  expect(listed()).toEqual(['mid']);
});
