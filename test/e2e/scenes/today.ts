import { addDays } from '@Planning/days';

import { TODAY } from '../../support/moment';
import { SAMPLE, type Scene } from './scene';

const day = (offset: number) => `day-${addDays(TODAY, offset)}`;

const withTasks = (tasks) => ({ ...SAMPLE, data: { ...SAMPLE.data, tasks } });

const CAUGHT_UP = withTasks(SAMPLE.data.tasks.filter(({ id }) => id !== 'estimate'));
const backlogOn = (plannedDate) =>
  withTasks(SAMPLE.data.tasks.map((task) => ({ plannedDate, ...task })));
const BEHIND = backlogOn(addDays(TODAY, -1));

export const todayScenes: Scene[] = [
  { name: 'today', scenario: CAUGHT_UP },
  { name: 'today-first-run', scenario: {} },
  { name: 'today-empty-day', steps: [day(3)] },
  { name: 'today-past-day', steps: [day(-2)] },
  {
    name: 'today-calendar-failed',
    scenario: { ...SAMPLE, calendar: { ...SAMPLE.calendar, fails: true } },
  },
  {
    name: 'today-due-habits',
    steps: [(page) => page.getByTestId('due-habits').scrollIntoViewIfNeeded()],
  },
  { name: 'today-missed', scenario: BEHIND },
  { name: 'today-review-missed', scenario: BEHIND, steps: ['review-missed', 'select-demo'] },
  { name: 'today-undo', steps: ['carry-over-all'] },
  { name: 'today-over', steps: [day(1)] },
  {
    name: 'today-choose-what-to-move',
    scenario: backlogOn(TODAY),
    steps: ['lighten-day', 'select-contract'],
  },
  { name: 'today-jump', steps: ['jump-to-date'] },
  { name: 'today-task-menu', steps: ['menu-pricing'] },
  { name: 'today-choose-date', steps: ['menu-post', 'choose-date'] },
];
