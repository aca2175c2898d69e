import { launch, openTab, press } from '../support/launch';
import { listedIds } from '../support/listedIds';
import { URGENT_IN_TWO_PROJECTS } from '../support/tagFilterData';

test('acceptance check 10: the tag filter shows only tagged tasks, across projects', async () => {
  await launch({ data: URGENT_IN_TWO_PROJECTS });
  await openTab('backlog');
  expect(listedIds('backlog-task-')).toEqual(['milk', 'login', 'host', 'fence']);

  await press('urgent', 'checkbox');
  expect(listedIds('backlog-task-')).toEqual(['login', 'fence']);
  expect(listedIds('backlog-group-')).toEqual(['site', 'garden']);
});
