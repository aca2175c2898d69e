import { showInBacklog } from '@Stores/backlogStore';
import { commit } from '@Stores/write';
import { act, screen, within } from '@testing-library/react-native';

import { AWKWARD, MARKUP } from '../support/awkwardNames';
import { launch, openTab, press, settle, type } from '../support/launch';
import { listedIds } from '../support/listedIds';
import { TODAY } from '../support/moment';
import { URGENT_IN_TWO_PROJECTS } from '../support/tagFilterData';

const EVERY_TASK = ['milk', 'login', 'host', 'fence'];

async function openBacklog(data = URGENT_IN_TWO_PROJECTS) {
  const app = await launch({ data });
  await openTab('backlog');
  return app;
}

async function elsewhere(action) {
  await act(async () => action());
  await settle();
}

const listed = () => listedIds('backlog-task-');
const card = (id) => within(screen.getByTestId(`backlog-task-${id}`));

test('groups count their tasks and collapse, but never hide a match', async () => {
  await openBacklog();
  await press('Work › Website, 2 tasks');
  expect(listed()).toEqual(['milk', 'fence']);
  expect(screen.getByTestId('backlog-group-site')).toBeCollapsed();

  await type('Search tasks', 'login');
  expect(listed()).toEqual(['login']);
  expect(screen.getByRole('button', { name: 'Work › Website, 1 task' })).toBeExpanded();

  await press('Clear search');
  expect(listed()).toEqual(['milk', 'fence']);
});

test('tag chips match any of their tags, and search narrows them', async () => {
  await openBacklog();
  await press('urgent', 'checkbox');
  await press('calls', 'checkbox');
  expect(listed()).toEqual(['login', 'host', 'fence']);
  await type('Search tasks', 'I');
  expect(listed()).toEqual(['login', 'host']);
  await press('All', 'checkbox');
  expect(listed()).toEqual(['milk', 'login', 'host']);
});

test('no matches is not an empty backlog', async () => {
  await openBacklog({ tasks: [{ id: 'only', title: 'Water plants' }] });
  await type('Search tasks', 'kayak');
  expect(screen.getByText('No matches')).toBeVisible();
  expect(screen.queryByText('Your backlog is empty')).toBeNull();

  await press('Show all tasks');
  await press('Complete Water plants', 'checkbox');
  expect(screen.getByText('Your backlog is empty')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New task' })).toBeVisible();

  await press('Undo');
  expect(listed()).toEqual(['only']);
});

test('a filter set elsewhere shows, replaces the typed search and can be cleared', async () => {
  await openBacklog();
  await type('Search tasks', 'milk');
  await elsewhere(() => showInBacklog({ areaIds: ['work'] }));
  expect(screen.getByTestId('backlog-search')).toHaveDisplayValue('');
  expect(listed()).toEqual(['login', 'host']);

  await press('Stop filtering by Work');
  expect(listed()).toEqual(EVERY_TASK);
});

test('typing never writes back into the field, which would break composed input', async () => {
  await openBacklog();
  await type('Search tasks', 'か');
  const { value, defaultValue } = screen.getByTestId('backlog-search').props;
  expect([value, defaultValue]).toEqual([undefined, '']);
});

test.each([
  ['tags', 'tagIds', 'calls'],
  ['projects', 'projectIds', 'garden'],
  ['areas', 'areaIds', 'work'],
])('a filter lets go of deleted %s', async (table, part, id) => {
  await openBacklog();
  await elsewhere(() => showInBacklog({ [part]: [id] }));
  expect(listed()).not.toContain('milk');
  await elsewhere(() => commit(() => ({ write: { remove: { [table]: [id] } } })));
  expect(listed().sort()).toEqual([...EVERY_TASK].sort());
  expect(screen.getByRole('checkbox', { name: 'All' })).toBeChecked();
});

test('a missed task is planned for today in one tap, without its old time', async () => {
  const app = await openBacklog({
    tasks: [
      { id: 'late', title: 'Send estimate', plannedDate: '2027-01-05', startMin: 600 },
      { id: 'next', plannedDate: '2027-01-08' },
    ],
  });
  expect(card('late').getByText('Missed')).toBeVisible();
  expect(card('next').getByRole('button', { name: 'next, Tomorrow, 30 min' })).toBeVisible();

  await press('Plan for today: Send estimate');
  expect(card('late').queryByText('Missed')).toBeNull();
  expect((await app.stored()).tasks[0]).toMatchObject({ plannedDate: TODAY, startMin: null });
});

test("a task's menu plans it for tomorrow", async () => {
  const app = await openBacklog();
  await press('More for Mend fence');
  await press('Plan for tomorrow');
  expect((await app.stored()).tasks[0]).toMatchObject({ id: 'fence', plannedDate: '2027-01-08' });
  expect(card('fence').getByText(/Tomorrow/)).toBeVisible();
});

test('a size that arrives after its row was filtered away is dropped', async () => {
  await openBacklog();
  let cell = screen.getByTestId('backlog-task-fence');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  await type('Search tasks', 'milk');
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 72 } } })).not.toThrow();
});

test("an archived project's open tasks stay in the Backlog", async () => {
  await openBacklog({
    projects: [{ id: 'old', name: 'Old site', archived: true }],
    tasks: [{ id: 'left', projectId: 'old' }],
  });
  expect(listed()).toEqual(['left']);
  expect(screen.getByRole('button', { name: 'Old site (archived), 1 task' })).toBeVisible();
});

test('full-length names, emoji and markup show as they were typed', async () => {
  await openBacklog(AWKWARD);
  for (const { id, title } of AWKWARD.tasks) expect(card(id).getByText(title)).toBeVisible();
  expect(screen.getByText(`${AWKWARD.areas[0].name} › ${AWKWARD.projects[0].name}`)).toBeVisible();
  expect(screen.getByLabelText(`${MARKUP}, 1 task`)).toBeVisible();
  expect(screen.getByLabelText(`Complete ${MARKUP}`)).toBeVisible();
});

test('of thirty tags a card shows three and a count, and reads out all', async () => {
  await openBacklog(AWKWARD);
  expect(card('tagged').getByText('+27')).toBeVisible();
  expect(card('tagged').getByRole('button', { name: /tag 1, .*tag 29$/ })).toBeVisible();
});
