import type { Page } from '@playwright/test';

import { CROWDED } from '../../support/crowded';
import { SAMPLE, type Scene } from './scene';

const NEW_TASK = ['tab-backlog', 'backlog-add'];

const tapCard = (testID: string) => (page: Page) =>
  page.getByTestId(testID).getByRole('button').first().tap();

const typeInto = (testID: string, text: string) => (page: Page) =>
  page.getByTestId(testID).fill(text);

const post = SAMPLE.data.tasks.find(({ id }) => id === 'post');

/** The editor on the sample day's launch post, with `changed` fields. */
const postScene = (name: string, steps: Scene['steps'] = [], changed = {}): Scene => ({
  name,
  scenario: { data: { ...SAMPLE.data, tasks: [{ ...post, ...changed }] } },
  steps: ['tab-backlog', tapCard('backlog-task-post'), ...steps],
});

export const editorScenes: Scene[] = [
  postScene('editor'),
  postScene('editor-past-midnight', ['estimate-other', typeInto('estimate-input', '120')], {
    startMin: 1350,
  }),
  postScene('editor-projects', ['task-project']),
  postScene('editor-new-tag', ['add-tag']),
  postScene('editor-date', ['task-date']),
  postScene('editor-time', ['task-time']),
  postScene('editor-delete', ['delete-task']),
  { name: 'editor-new', scenario: {}, steps: NEW_TASK },
  {
    name: 'editor-added',
    steps: [...NEW_TASK, typeInto('task-title', 'Book dentist'), 'save-and-new'],
  },
  {
    name: 'editor-errors',
    steps: [...NEW_TASK, 'estimate-other', typeInto('estimate-input', '7.5'), 'save-task'],
  },
  {
    name: 'editor-discard',
    steps: [
      ...NEW_TASK,
      typeInto('task-title', 'Water the plants'),
      (page) => page.keyboard.press('Escape'),
    ],
  },
  {
    name: 'editor-crowded',
    scenario: CROWDED,
    steps: ['tab-backlog', tapCard('backlog-task-long')],
  },
  { name: 'editor-many-tags', scenario: CROWDED, steps: NEW_TASK },
  { name: 'editor-done', steps: ['tab-backlog', 'open-done-tasks', tapCard('done-task-footer')] },
];
