import { groupBacklog, retagged, tasksNamed, withDoneDays } from '@Planning/backlog';
import { isOpen } from '@Planning/plan';

import { aDataset, aTask } from '../support/builders';
import { travelTo } from '../support/device';
import { TODAY } from '../support/moment';
import { yearsOfUse } from '../support/yearsOfUse';

const idsOf = (rows) => rows.map(({ id }) => id);

test('the Inbox comes first, then areas and their projects, then projects with no area', () => {
  const data = aDataset({
    areas: [{ id: 'work' }, { id: 'home' }],
    projects: [
      { id: 'loose' },
      { id: 'garden', areaId: 'home' },
      { id: 'site', areaId: 'work' },
      { id: 'unused', areaId: 'work' },
      { id: 'shelved', areaId: 'work', archived: true },
    ],
    tasks: ['loose', 'garden', 'shelved', 'site', null, 'site'].map((projectId) => ({ projectId })),
  });
  expect(
    groupBacklog(data.tasks, data).map((group) => [group.area?.id, group.id, group.tasks.length]),
  ).toEqual([
    [undefined, '', 1],
    ['work', 'site', 2],
    ['work', 'shelved', 1],
    ['home', 'garden', 1],
    [undefined, 'loose', 1],
  ]);
});

test('each of 500 tasks is in exactly one group, that of its project', () => {
  const data = yearsOfUse(2.5, TODAY);
  const open = data.tasks.filter(isOpen);
  const filed = groupBacklog(open, data).flatMap(({ project, tasks }) =>
    tasks.map(({ id }) => `${id} ${project?.id ?? null}`),
  );
  expect(open).toHaveLength(500);
  expect(filed.sort()).toEqual(open.map(({ id, projectId }) => `${id} ${projectId}`).sort());
});

test('a selection keeps its order, and lets go of tasks that are gone', () => {
  const tasks = [aTask({ id: 'a' }), aTask({ id: 'b' })];
  expect(idsOf(tasksNamed(['b', 'gone', 'a'], tasks))).toEqual(['b', 'a']);
});

test('tag edits add and remove, and leave other tags alone', () => {
  const edits = new Map(Object.entries({ added: true, had: true, dropped: false, never: false }));
  expect(retagged(['kept', 'had', 'dropped'], edits)).toEqual(['kept', 'had', 'added']);
});

test('done tasks are headed by the local day of their completion', () => {
  travelTo('America/Los_Angeles');
  const tasks = Object.entries({ a: '20:00', b: '08:00', c: '07:59' }).map(([id, time]) =>
    aTask({ id, status: 'done', completedAt: `2027-01-07T${time}:00Z` }),
  );
  expect(idsOf(withDoneDays(tasks))).toEqual(['2027-01-07', 'a', 'b', '2027-01-06', 'c']);
});
