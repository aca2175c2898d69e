import type { Page } from '@playwright/test';

import { AWKWARD } from '../../support/awkwardNames';
import type { Scene } from './scene';

const search = (testID: string, text: string) => (page: Page) =>
  page.getByTestId(testID).fill(text);

const EMPTY = {};
const LONG = { data: AWKWARD };

const SELECT = ['tab-backlog', 'backlog-select', 'select-lights', 'select-post'];
const DONE = ['tab-backlog', 'open-done-tasks'];
const PICKER = 'add-from-backlog';

export const backlogScenes: Scene[] = [
  { name: 'backlog', steps: ['tab-backlog'] },
  { name: 'backlog-missed', steps: ['tab-backlog', 'backlog-group-website'] },
  { name: 'backlog-empty', scenario: EMPTY, steps: ['tab-backlog'] },
  { name: 'backlog-no-matches', steps: ['tab-backlog', search('backlog-search', 'kayak')] },
  { name: 'backlog-filter-menu', steps: ['tab-backlog', 'backlog-filters'] },
  {
    name: 'backlog-filtered',
    steps: [
      'tab-backlog',
      'backlog-tag-urgent',
      'backlog-filters',
      'filter-areaIds',
      'filter-choice-work',
      'filter-ok',
    ],
  },
  { name: 'backlog-task-menu', steps: ['tab-backlog', 'menu-lights'] },
  { name: 'backlog-long-names', scenario: LONG, steps: ['tab-backlog'] },
  { name: 'backlog-select', steps: SELECT },
  ...['plan', 'move', 'tag', 'delete'].map((action) => ({
    name: `backlog-select-${action}`,
    steps: [...SELECT, `selection-${action}`],
  })),
  { name: 'done-tasks', steps: DONE },
  { name: 'done-tasks-empty', scenario: EMPTY, steps: DONE },
  { name: 'done-tasks-no-matches', steps: [...DONE, search('done-search', 'kayak')] },
  { name: 'backlog-picker', steps: [PICKER] },
  { name: 'backlog-picker-over', steps: [PICKER, 'select-demo', 'select-proposal'] },
  { name: 'backlog-picker-filter', steps: [PICKER, 'filter-projectIds', 'filter-choice-website'] },
  { name: 'backlog-picker-empty', scenario: EMPTY, steps: [PICKER] },
  { name: 'backlog-picker-no-matches', steps: [PICKER, search('finder-search', 'kayak')] },
  { name: 'backlog-picker-create', steps: [PICKER, 'finder-add', 'quick-task-save'] },
  { name: 'backlog-picker-long-names', scenario: LONG, steps: [PICKER] },
];
