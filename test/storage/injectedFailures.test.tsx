import { BLANK_TASK, firstSettings } from '@Planning/defaults';
import { openRepository } from '@Storage/sqlRepository';
import { extendBlock, fitDay, replanDay } from '@Stores/arrangeActions';
import { eraseEverything, restoreBackup } from '@Stores/backupActions';
import { useDataStore } from '@Stores/dataStore';
import { moveTasks, tagTasks } from '@Stores/filingActions';
import * as habits from '@Stores/habitActions';
import * as groups from '@Stores/organizeActions';
import { updateSettings } from '@Stores/settingsActions';
import * as tasks from '@Stores/taskActions';
import { act, screen } from '@testing-library/react-native';
import FlashMessage from 'react-native-flash-message';

import { sampleDay } from '../../dev/sampleDay';
import { connectInMemory } from '../standIns/memoryConnection';
import { aHabit } from '../support/builders';
import { launch, settle } from '../support/launch';
import { NOW, TODAY } from '../support/moment';
import { yearsOfUse } from '../support/yearsOfUse';

const group = { name: 'New', color: '#22C842', areaId: null };
const ignore = () => {};
const toasts = jest.spyOn(FlashMessage.prototype, 'showMessage');

const WRITES = {
  'making a task': () =>
    tasks.createTask('new', { ...BLANK_TASK, title: 'New', tagIds: ['focus'] }),
  'editing a task': () => tasks.updateTask('post', { title: 'Edited', tagIds: ['calls'] }),
  'duplicating a task': () => tasks.duplicateTask('post'),
  'deleting tasks': () => tasks.deleteTasks(['post', 'demo']),
  completing: () => tasks.setTaskDone('post', true),
  reopening: () => tasks.setTaskDone('inbox', false),
  planning: () => tasks.planTasks(['demo', 'estimate'], 'today'),
  unplanning: () => tasks.unplanTasks(['post', 'pricing']),
  scheduling: () => tasks.scheduleTask('demo', TODAY, 960),
  resizing: () => tasks.resizeTask('post', 120),
  extending: () => extendBlock('post'),
  'reordering the plan': () => tasks.reorderPlan(['dentist', 'pricing']),
  fitting: () => fitDay(TODAY, ignore),
  replanning: () => replanDay(TODAY, ignore),
  'moving tasks': () => moveTasks(['post', 'lights'], 'errands'),
  'tagging tasks': () => tagTasks(['post', 'lights'], new Map([['calls', true]])),
  ...Object.fromEntries(
    Object.entries({ areas: 'home', projects: 'clients', tags: 'focus' }).flatMap(([table, id]) => [
      [`adding to ${table}`, () => groups.saveGroup(table, 'new', group)],
      [`editing ${table}`, () => groups.saveGroup(table, id, group)],
      [`reordering ${table}`, () => groups.reorderGroups(table, [id])],
      [`deleting from ${table}`, () => groups.deleteGroup(table, id)],
    ]),
  ),
  'moving a project': () => groups.moveProject('website', 'home'),
  'archiving a project': () => groups.archiveProject('website'),
  'making a habit': () => habits.createHabit('new', aHabit()),
  'editing a habit': () => habits.updateHabit('read', { cadence: 'weekly' }),
  'archiving a habit': () => habits.setHabitArchived('read', true),
  'deleting a habit': () => habits.deleteHabit('read'),
  checking: () => habits.setHabitChecked('read', 'today', true),
  unchecking: () => habits.setHabitChecked('stretch', 'today', false),
  'changing settings': () => updateSettings({ dayEndMin: 1020 }),
  erasing: eraseEverything,
  restoring: () => restoreBackup({ savedAt: NOW, data: yearsOfUse(0.02, TODAY) }),
};

let pointsTried = 0;

afterAll(() => process.stdout.write(`A failure was injected at ${pointsTried} points.\n`));

/** Runs `attempt` with its first statement failing, then its second, and so on until none is left. */
async function failEachStatement(db, attempt, expectUnharmed) {
  const real = { ...db };
  let countdown = 0;
  for (const method of ['script', 'query']) {
    db[method] = async (sql, values) => {
      const statements = method === 'script' ? sql.split(';').filter((each) => each.trim()) : [sql];
      let result;
      for (const statement of statements) {
        if (--countdown === 0) throw new Error('disk I/O error');
        result = await real[method](statement, values);
        if (statement === 'COMMIT') countdown = Infinity;
      }
      return result;
    };
  }
  for (let point = 1; ; point++) {
    countdown = point;
    await attempt();
    const failed = countdown <= 0;
    countdown = 0;
    if (!failed) return point - 1;
    pointsTried++;
    await expectUnharmed();
  }
}

const onScreen = () => [
  screen.getByLabelText(/min available/).props['aria-label'],
  ...screen
    .getAllByRole('checkbox', { includeHiddenElements: true })
    .map(({ props }) => [props.accessibilityLabel, props.accessibilityState.checked]),
];

async function expectEveryFailureHarmless(app, write) {
  const before = { stored: await app.stored(), held: useDataStore.getState(), shown: onScreen() };
  const attempt = async () => {
    toasts.mockClear();
    await act(async () => void write());
    await settle();
  };
  const points = await failEachStatement(app.db, attempt, async () => {
    expect(JSON.stringify(await app.stored())).toBe(JSON.stringify(before.stored));
    expect(useDataStore.getState()).toBe(before.held);
    expect(onScreen()).toEqual(before.shown);
    expect(toasts.mock.calls).toMatchObject([[{ message: "Couldn't save that" }]]);
  });
  expect(points).toBeGreaterThanOrEqual(3);
  expect(await app.stored()).not.toEqual(before.stored);
}

test.each(Object.keys(WRITES))(
  'a failure at any statement of %s changes nothing, and a retry works',
  async (kind) => {
    await expectEveryFailureHarmless(await launch(sampleDay(TODAY)), WRITES[kind]);
  },
);

test('a failure at any statement of an undo changes nothing, and a retry works', async () => {
  const app = await launch(sampleDay(TODAY));
  await act(WRITES['deleting tasks']);
  await expectEveryFailureHarmless(app, toasts.mock.lastCall[0].onPress);
});

test('a failure at any statement of a migration leaves the database as it was', async () => {
  const db = await connectInMemory();
  let opened;
  const attempt = async () =>
    (opened = await openRepository(db, firstSettings(1)).catch(() => null));
  await failEachStatement(db, attempt, async () => {
    expect(opened).toBeNull();
    expect(await db.query('SELECT name FROM sqlite_schema')).toEqual([]);
    expect(await db.query('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
  });
  expect((await opened.readAll()).settings).toEqual(firstSettings(1));
});
