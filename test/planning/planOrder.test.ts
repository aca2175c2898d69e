import { missedTasks, planOf } from '@Planning/plan';

import { aTask } from '../support/builders';
import { TODAY } from '../support/moment';

const idsOf = (tasks) => tasks.map(({ id }) => id);
const planned = (id, more) => aTask({ id, plannedDate: TODAY, ...more });

test('a plan has its timed tasks by start, then the rest as they were planned', () => {
  const tasks = [
    planned('planned last', { planOrder: 9 }),
    planned('noon, planned later', { startMin: 720, planOrder: 5 }),
    planned('planned first', { planOrder: 1, status: 'done' }),
    planned('noon', { startMin: 720, planOrder: 2 }),
    planned('midnight', { startMin: 0, planOrder: 7 }),
    planned('tomorrow', { plannedDate: '2027-01-08' }),
    aTask({ id: 'backlog' }),
  ];
  expect(idsOf(planOf(tasks, TODAY))).toEqual([
    'midnight',
    'noon',
    'noon, planned later',
    'planned first',
    'planned last',
  ]);
});

test('missed tasks are the open ones of earlier days, oldest day first and then in plan order', () => {
  const tasks = [
    planned('yesterday', { plannedDate: '2027-01-06', planOrder: 1 }),
    planned('yesterday at ten', { plannedDate: '2027-01-06', startMin: 600, planOrder: 2 }),
    planned('last year', { plannedDate: '2026-12-31', planOrder: 3 }),
    planned('done', { plannedDate: '2027-01-06', status: 'done' }),
    planned('today', { startMin: 0 }),
    aTask({ id: 'backlog' }),
  ];
  expect(idsOf(missedTasks(tasks, TODAY))).toEqual(['last year', 'yesterday at ten', 'yesterday']);
});
