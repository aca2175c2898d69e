import { firstSettings } from '@Planning/defaults';
import { filterTasks, isFiltering, NO_FILTER, presetFrom, withoutDeleted } from '@Planning/search';
import { openRepository } from '@Storage/sqlRepository';

import { connectInMemory } from '../standIns/memoryConnection';
import { aDataset, aTask } from '../support/builders';

/** What is typed, a task's text, and whether the one finds the other. */
const SEARCH_EXAMPLES = [
  ['viec', 'Việc nhà', true],
  ['VIỆC', 'viec nha', true],
  ['Việc'.normalize('NFD'), 'Việc nhà', true],
  ['di', 'Đi chợ', true],
  ['strasse', 'Straße fegen', true],
  ['ÄRGER', 'ärger klären', true],
  ['ｐｄｆ', 'Send the PDF', true],
  ['  bike ', 'Order bike lights', true],
  ['が', 'がっこう', true],
  ['か', 'がっこう', false],
  ['회의', '회의 준비', true],
  ['🎂', 'Bake a 🎂', true],
  ['%', 'Ask for 5% off', true],
  ['%', 'Ask for a discount', false],
  ['a_b', 'Rename a_b', true],
  ['a_b', 'Rename axb', false],
  ['.*', 'Anything', false],
  ["' OR 1=1 --", 'Anything', false],
  ["car's", "Car's keys", true],
];

describe.each(SEARCH_EXAMPLES)('typing "%s" against "%s" is a match: %s', (search, text, found) => {
  const tasks = [
    aTask({ id: 'b', title: text, status: 'done' }),
    aTask({ id: 'a', title: '0', notes: text, status: 'done' }),
  ];
  const expected = found ? tasks : [];

  test('in titles and notes', () => {
    expect(filterTasks(tasks, { ...NO_FILTER, search }, [])).toEqual(expected);
  });

  test('and the same in SQL, for done tasks', async () => {
    const repository = await openRepository(await connectInMemory(), firstSettings(1));
    await repository.commit({ put: { tasks } });
    expect(await repository.doneTasks({ search, limit: 10 })).toEqual(expected);
  });
});

const data = aDataset({
  areas: [{ id: 'work' }, { id: 'home' }],
  projects: [
    { id: 'site', areaId: 'work' },
    { id: 'shop', areaId: 'work' },
    { id: 'garden', areaId: 'home' },
  ],
  tags: [{ id: 'urgent' }, { id: 'calls' }],
  tasks: [
    { id: 'a', title: 'Fix menu', projectId: 'site', tagIds: ['urgent'] },
    { id: 'b', title: 'Fix till', projectId: 'shop', tagIds: ['calls'] },
    { id: 'c', title: 'Fix fence', projectId: 'garden', tagIds: ['calls', 'urgent'] },
    { id: 'd', title: 'Ring bank', projectId: 'shop', tagIds: ['calls'] },
    { id: 'e', title: 'Fix bike' },
  ],
});

test.each([
  [{}, 'abcde'],
  [{ tagIds: ['urgent'] }, 'ac'],
  [{ tagIds: ['urgent', 'calls'] }, 'abcd'],
  [{ areaIds: ['work'] }, 'abd'],
  [{ projectIds: ['site', 'garden'] }, 'ac'],
  [{ tagIds: ['calls'], areaIds: ['work'] }, 'bd'],
  [{ tagIds: ['calls'], areaIds: ['work'], projectIds: ['shop'], search: 'fix' }, 'b'],
  [{ areaIds: ['home'], projectIds: ['shop'] }, ''],
])('tags combine with OR, and the parts of a filter with AND: %j', (filter, ids) => {
  const matches = filterTasks(data.tasks, { ...NO_FILTER, ...filter }, data.projects);
  expect(matches.map(({ id }) => id).join('')).toBe(ids);
});

test('a filter lets go of what was deleted, and keeps the rest', () => {
  const filter = { search: 'x', tagIds: ['old', 'calls'], projectIds: ['old'], areaIds: ['old'] };
  expect(withoutDeleted(filter, data)).toEqual({ ...NO_FILTER, search: 'x', tagIds: ['calls'] });
});

test('spaces alone are no filter', () => {
  expect(isFiltering({ ...NO_FILTER, search: '  ' })).toBe(false);
  expect(isFiltering({ ...NO_FILTER, areaIds: ['work'] })).toBe(true);
});

test('a new task starts from the filter, where that leaves no doubt', () => {
  const filter = { ...NO_FILTER, search: ' Kayak ', tagIds: ['calls'], projectIds: ['shop'] };
  expect(presetFrom(filter)).toEqual({ title: 'Kayak', tagIds: ['calls'], projectId: 'shop' });
  expect(presetFrom({ ...filter, tagIds: ['a', 'b'], projectIds: ['a', 'b'] })).toEqual({
    title: 'Kayak',
    tagIds: [],
    projectId: null,
  });
});
