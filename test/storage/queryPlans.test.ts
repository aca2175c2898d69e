import { openRepository } from '@Storage/sqlRepository';

import { connectInMemory } from '../standIns/memoryConnection';
import { TODAY } from '../support/moment';
import { yearsOfUse } from '../support/yearsOfUse';

const data = yearsOfUse(0.2, TODAY);
const range = { from: TODAY, to: TODAY };

/** What SQLite says it does for each statement that `use` really sends. */
async function plansOf(use) {
  const db = await connectInMemory();
  const repository = await openRepository(db, data.settings);
  await repository.replaceAll(data, range);
  const sent = jest.spyOn(db, 'query');
  await use(repository);
  const plans = [...sent.mock.calls].map(([sql, values]) =>
    db.query(`EXPLAIN QUERY PLAN ${sql}`, values),
  );
  return (await Promise.all(plans))
    .flat()
    .map((step) => step.detail)
    .join('\n');
}

test.each([
  ['start-up', (repository) => repository.snapshot(range), /tasksByStatus[^]*tasksByPlannedDate/],
  [
    'a read by planned date',
    (repository) => repository.tasksPlannedIn(range),
    /SEARCH tasks USING INDEX tasksByPlannedDate/,
  ],
  [
    'a read by tag',
    (repository) => repository.countTasksOf({ table: 'tags', id: data.tags[0].id }),
    /SEARCH taskTags USING COVERING INDEX taskTagsByTag/,
  ],
  [
    'a read by project',
    (repository) => repository.countTasksOf({ table: 'projects', id: data.projects[0].id }),
    /SEARCH tasks USING COVERING INDEX tasksByProject/,
  ],
  [
    'a read by habit',
    (repository) => repository.checkedDays(),
    /SEARCH habitChecks USING COVERING INDEX habitChecksByHabit/,
  ],
  [
    'a page of done tasks',
    (repository) => repository.doneTasks({ search: '', limit: 50 }),
    /SEARCH tasks USING INDEX tasksByStatus/,
  ],
  [
    'a write',
    (repository) => repository.commit({ put: { tasks: [data.tasks[0]] } }),
    /SEARCH taskTags USING PRIMARY KEY/,
  ],
])('%s uses an index, and scans no table that grows with the years', async (_, use, index) => {
  const plans = await plansOf(use);
  expect(plans).toMatch(index);
  expect(plans).not.toMatch(/SCAN (tasks|taskTags|habitChecks)\b/);
});
