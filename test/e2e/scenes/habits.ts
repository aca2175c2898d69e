import { SWATCHES } from '@Constants/Palette';
import type { Page } from '@playwright/test';

import { daysAgo, walking } from '../../support/habits';
import { SAMPLE, type Scene } from './scene';

const scrollTo = (testID: string) => (page: Page) =>
  page.getByTestId(testID).evaluate((element) => element.scrollIntoView({ block: 'center' }));

const WITH_ARCHIVE = {
  data: {
    ...SAMPLE.data,
    habits: SAMPLE.data.habits.map((habit, index) => ({ ...habit, archived: index > 1 })),
  },
};

/** The longest name, a streak of three figures, and check-ins on days off. */
const STRETCHED = {
  data: walking(daysAgo(...Array(400).keys()), {
    name: 'Walk along the river before breakfast, whatever the weather',
    color: SWATCHES.blue.solid,
    weekdays: [1, 3, 4, 5, 6],
  }),
};

const detail = (id: string) => ['tab-habits', `habit-open-${id}`];
const NEW_HABIT = ['tab-habits', 'add-habit'];
const NO_WEEKDAY = [0, 1, 2, 3, 4, 5, 6].map((weekday) => `habit-weekday-${weekday}`);
const ARCHIVE = ['tab-habits', 'archived-habits'];

export const habitsScenes: Scene[] = [
  { name: 'habits', steps: ['tab-habits'] },
  { name: 'habits-empty', scenario: {}, steps: ['tab-habits'] },
  { name: 'habits-long-name', scenario: STRETCHED, steps: ['tab-habits'] },
  { name: 'habits-due', steps: [scrollTo('due-habits')] },
  { name: 'habit-detail', steps: detail('read') },
  { name: 'habit-detail-last-month', steps: [...detail('stretch'), 'previous-month'] },
  { name: 'habit-detail-year', steps: [...detail('run'), scrollTo('habit-year')] },
  {
    name: 'habit-detail-days-off',
    scenario: STRETCHED,
    steps: [...detail('walk'), scrollTo('habit-year')],
  },
  {
    name: 'habit-detail-archived',
    scenario: WITH_ARCHIVE,
    steps: [...ARCHIVE, 'archived-habit-run'],
  },
  { name: 'habit-delete', steps: [...detail('stretch'), 'habit-delete'] },
  { name: 'habit-editor', steps: NEW_HABIT },
  { name: 'habit-editor-weekly', steps: [...detail('run'), 'habit-edit'] },
  { name: 'habit-editor-errors', steps: [...NEW_HABIT, ...NO_WEEKDAY, 'habit-save'] },
  {
    name: 'habit-editor-lower-streak',
    steps: [...detail('read'), 'habit-edit', 'habit-weekday-6', 'habit-save'],
  },
  { name: 'habits-archived', scenario: WITH_ARCHIVE, steps: ARCHIVE },
  { name: 'habits-archived-empty', steps: ARCHIVE },
];
