import { deleteTasks } from '@Stores/taskActions';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { launch, openTab, press, pressOn, settle, type } from '../support/launch';
import { TODAY } from '../support/moment';
import { URGENT_IN_TWO_PROJECTS } from '../support/tagFilterData';

async function select(ids, data = URGENT_IN_TWO_PROJECTS) {
  const app = await launch({ data });
  await openTab('backlog');
  await press('Select');
  for (const id of ids) await pressOn(screen.getByTestId(`select-${id}`));
  return app;
}

const storedField = async (app, field) =>
  Object.fromEntries((await app.stored()).tasks.map((task) => [task.id, task[field]]));

const ACTIONS = {
  plan: {
    taps: [['Plan'], ['Plan for today']],
    field: 'plannedDate',
    after: { fence: TODAY, login: null, host: TODAY, milk: null },
  },
  move: {
    taps: [['Move'], ['Inbox', 'radio']],
    field: 'projectId',
    after: { fence: null, login: 'site', host: null, milk: null },
  },
  tag: {
    taps: [['Tag'], [/^calls/, 'checkbox'], [/^urgent/, 'checkbox'], ['Save']],
    field: 'tagIds',
    after: { fence: ['calls', 'urgent'], login: ['urgent'], host: ['calls', 'urgent'], milk: [] },
  },
  delete: { taps: [['Delete'], ['Delete']], field: 'id', after: { login: 'login', milk: 'milk' } },
};

describe.each(Object.entries(ACTIONS))('to %s several tasks', (_, { taps, field, after }) => {
  test('is one transaction, which Undo takes back', async () => {
    const app = await select(['fence', 'host']);
    const before = await storedField(app, field);
    const script = jest.spyOn(app.db, 'script');
    for (const tap of taps) await press(...tap);

    expect(await storedField(app, field)).toEqual(after);
    expect(script.mock.calls.filter(([sql]) => sql.startsWith('BEGIN'))).toHaveLength(1);
    expect(screen.queryByText(/selected/)).toBeNull();

    await press('Undo');
    expect(await storedField(app, field)).toEqual(before);
  });

  test('changes none and keeps the selection when the last of them fails', async () => {
    const app = await select(['fence', 'host']);
    const before = await app.stored();
    for (const event of ['UPDATE', 'DELETE']) {
      await app.db.script(`CREATE TRIGGER refuse${event} BEFORE ${event} ON tasks
        WHEN old.id = 'host' BEGIN SELECT RAISE(FAIL, 'disk full'); END`);
    }
    for (const tap of taps) await press(...tap);

    expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();
    expect(await app.stored()).toEqual(before);
    expect(screen.getByText('2 selected', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

test('"Select all" takes the matches, and says when the filter hides some of the selection', async () => {
  await select(['milk']);
  await pressOn(screen.getByTestId('backlog-tag-urgent'));
  await press('Select all');
  expect(screen.getByText('3 selected')).toBeVisible();
  expect(screen.getByText('1 selected task is hidden by the filter.')).toBeVisible();

  await press('Select none');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('a tag that some carry can be taken from all, and untouched tags stay', async () => {
  const app = await select(['fence', 'host']);
  await press('Tag');
  await press('urgent, On 1 of these tasks', 'checkbox');
  await press('urgent', 'checkbox');
  await press('Save');
  expect(await storedField(app, 'tagIds')).toMatchObject({ fence: [], host: ['calls'] });
});

test('a selection lets go of a task that was deleted', async () => {
  await select(['fence', 'host']);
  await act(() => deleteTasks(['host']));
  await settle();
  expect(screen.getByText('1 selected')).toBeVisible();
});

test('a long press starts selecting, and leaving the tab ends it', async () => {
  await launch({ data: URGENT_IN_TWO_PROJECTS });
  await openTab('backlog');
  await type('Search tasks', 'fence');
  fireEvent(screen.getByRole('button', { name: /^Mend fence/ }), 'longPress');
  await settle();
  expect(screen.getByTestId('select-fence')).toBeChecked();

  await openTab('today');
  await openTab('backlog');
  expect(screen.queryByTestId('select-fence')).toBeNull();
});

test('tasks cannot be moved into an archived project', async () => {
  await select(['task'], {
    projects: [{ name: 'Old site', archived: true }, { name: 'New site' }],
    tasks: [{ id: 'task' }],
  });
  await press('Move');
  expect(screen.getByRole('radio', { name: 'New site' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Old site' })).toBeNull();
});
