import { firstSettings } from '@Planning/defaults';
import { openRepository } from '@Storage/sqlRepository';

import { connectInMemory } from '../standIns/memoryConnection';
import { aCheck, aDataset, aHabit, aTag, aTask } from '../support/builders';
import { TODAY } from '../support/moment';

const { settings, ...rows } = aDataset({
  tags: [{ id: 'tag', name: 'Ärger' }],
  tasks: [{ id: 'task', tagIds: ['tag'] }],
  habits: [{ id: 'habit' }],
  habitChecks: [{ habitId: 'habit', date: TODAY }],
});

async function filled() {
  const repository = await openRepository(await connectInMemory(), settings);
  await repository.commit({ put: rows });
  return repository;
}

test.each([
  ['a blank title', { tasks: [aTask({ title: ' ' })] }],
  ['a start with no date', { tasks: [aTask({ startMin: 0 })] }],
  [
    'a block past midnight',
    { tasks: [aTask({ plannedDate: TODAY, startMin: 1425, estimateMin: 16 })] },
  ],
  ['a date that does not exist', { tasks: [aTask({ plannedDate: '2027-02-29' })] }],
  ['an unknown project', { tasks: [aTask({ projectId: 'gone' })] }],
  ['an unknown tag', { tasks: [aTask({ tagIds: ['gone'] })] }],
  ['a tag name that is taken', { tags: [aTag({ name: 'äRGER' })] }],
  ['a second check-in on one day', { habitChecks: [aCheck({ habitId: 'habit', date: TODAY })] }],
])('%s is refused, with the good rows of the same write', async (_, put) => {
  const repository = await filled();
  await expect(repository.commit({ put: { habits: [aHabit()], ...put } })).rejects.toBeDefined();
  expect(await repository.readAll()).toEqual({ settings, ...rows });
});

test('saving a tag or habit again keeps what hangs on it', async () => {
  const repository = await filled();
  await repository.commit({ put: { tags: rows.tags, habits: rows.habits } });
  expect(await repository.readAll()).toEqual({ settings, ...rows });
});

test.each([
  "'); DROP TABLE tasks; --",
  '{"a": [1]}',
  'null',
  '007',
  '1e2',
  '\\u0000 "\\',
  '👩‍👩‍👧 家族\u2028?',
])('the title %s comes back as the same text', async (title) => {
  const repository = await filled();
  await repository.commit({ put: { tasks: [aTask({ id: 'odd', title, notes: title })] } });
  expect(await repository.tasksById(['odd'])).toMatchObject([{ title, notes: title }]);
});

test('the first settings apply to a new database only', async () => {
  const db = await connectInMemory();
  await openRepository(db, firstSettings(0));
  const reopened = await openRepository(db, firstSettings(1));
  expect((await reopened.readAll()).settings.weekStart).toBe(0);
});
