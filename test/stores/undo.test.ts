import { addDays } from '@Planning/days';
import { readDataset } from '@Storage/reads';
import { extendBlock, fitDay, replanDay } from '@Stores/arrangeActions';
import { useDataStore } from '@Stores/dataStore';
import { deviceFirstSettings, replaceEverything, startSession } from '@Stores/session';
import {
  deleteTasks,
  planTasks,
  resizeTask,
  scheduleTask,
  setTaskDone,
  unplanTasks,
  updateTask,
} from '@Stores/taskActions';
import { commit, takeTurn } from '@Stores/write';
import fc from 'fast-check';
import { showMessage } from 'react-native-flash-message';

import { connectInMemory } from '../standIns/memoryConnection';
import { scenarioServices } from '../standIns/scenario';
import { NOW, TODAY } from '../support/moment';

jest.mock('react-native-flash-message', () => ({ showMessage: jest.fn(), hideMessage: jest.fn() }));
jest.useFakeTimers({
  now: new Date(NOW),
  doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
});

const TOMORROW = addDays(TODAY, 1);
const byId = (tasks) => Object.fromEntries(tasks.map((task) => [task.id, task]));
const lastToast = () => jest.mocked(showMessage).mock.lastCall?.[0];
const held = () => byId(useDataStore.getState().tasks);

let db;
const stored = async () => byId((await readDataset(db)).tasks);

async function start(tasks) {
  db?.raw.close();
  db = await connectInMemory();
  const data = { tasks, projects: [{ id: 'site' }], tags: [{ id: 'calls' }, { id: 'focus' }] };
  await startSession(scenarioServices({ data }, async () => db));
  jest.mocked(showMessage).mockClear();
}

/** Runs an action, and returns the Undo that its toast offers, which waits for its own turn. */
async function undoOf(action) {
  await action;
  const press = lastToast()?.onPress;
  if (!press) return undefined;
  return () => {
    press();
    return takeTurn(() => undefined);
  };
}

describe('any action', () => {
  const IDS = ['a', 'b', 'c', 'd', 'e'];
  const id = fc.constantFrom(...IDS);
  const ids = fc.shuffledSubarray(IDS, { minLength: 1 });
  // Ninety days back, a done task is stored but not held in memory.
  const day = fc.constantFrom(0, 0, 0, -1, 1, -90).map((offset) => addDays(TODAY, offset));
  const startMin = fc.option(
    fc.nat(80).map((slot) => slot * 15),
    { freq: 2 },
  );
  const estimateMin = fc.integer({ min: 5, max: 240 });
  const fields = {
    title: fc.constantFrom('Call', 'Write'),
    estimateMin,
    startMin,
    plannedDate: fc.option(day),
    projectId: fc.constantFrom(null, 'site'),
    tagIds: fc.subarray(['calls', 'focus']),
  };
  const tasks = fc.tuple(
    ...IDS.map((id) =>
      fc
        .record({ ...fields, status: fc.constantFrom('open', 'open', 'done') })
        .map((task) => ({ ...task, id, startMin: task.plannedDate && task.startMin })),
    ),
  );
  const call = (action, ...args) => fc.tuple(fc.constant(action), ...args);
  const unheard = fc.constant(() => {});
  const action = fc.oneof(
    call(setTaskDone, id, fc.boolean()),
    call(scheduleTask, id, day, startMin),
    call(resizeTask, id, estimateMin),
    call(extendBlock, id),
    call(planTasks, ids, day),
    call(unplanTasks, ids),
    call(deleteTasks, ids),
    call(fitDay, day, unheard),
    call(replanDay, fc.constant(TODAY), unheard),
  );

  test('then Undo gives the starting data back', async () => {
    const undone = new Set();
    await fc.assert(
      fc.asyncProperty(tasks, action, async (rows, [run, ...args]) => {
        await start(rows);
        const before = [await stored(), held()];
        const undo = await undoOf(run(...args));
        if (undo) {
          expect(await stored()).not.toEqual(before[0]);
          await undo();
          undone.add(run);
        }
        expect([await stored(), held()]).toEqual(before);
      }),
      { numRuns: 200 },
    );
    expect(undone.size).toBe(9);
  });

  test('then an edit, then Undo, keeps all that the edit changed', () =>
    fc.assert(
      fc.asyncProperty(
        tasks,
        action,
        fc.record(fields, { requiredKeys: [] }),
        async (rows, [run, ...args], edit) => {
          await start(rows);
          const undo = await undoOf(run(...args));
          fc.pre(undo !== undefined);
          const acted = await stored();
          for (const id of IDS) await updateTask(id, edit);
          const edited = await stored();

          await undo();
          const undone = await stored();
          for (const [id, task] of Object.entries(edited)) {
            const changed = Object.keys(fields).filter(
              (key) => `${task[key]}` !== `${acted[id][key]}`,
            );
            expect(changed.map((key) => undone[id][key])).toEqual(changed.map((key) => task[key]));
          }
        },
      ),
    ));
});

describe('Undo', () => {
  const block = { id: 'a', plannedDate: TODAY, startMin: 1380, estimateMin: 60 };

  test('restores only what its action changed', async () => {
    await start([block]);
    const undo = await undoOf(planTasks(['a'], TOMORROW));
    await updateTask('a', { title: 'Renamed', estimateMin: 15 });
    await undo();
    expect((await stored()).a).toMatchObject({ ...block, title: 'Renamed', estimateMin: 15 });
  });

  test('leaves the tasks that were moved or deleted since, and says so', async () => {
    await start([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
    const undo = await undoOf(planTasks(['a', 'b', 'c'], 'today'));
    await scheduleTask('b', TODAY, 600);
    await deleteTasks(['c']);
    await undo();
    expect(Object.values(await stored())).toMatchObject([
      { id: 'a', plannedDate: null },
      { id: 'b', plannedDate: TODAY, startMin: 600 },
    ]);
    expect(lastToast()).toMatchObject({
      message: 'Undone',
      description: 'Changes you made since were kept.',
    });
  });

  test('does not put a block that has grown back where it would pass midnight', async () => {
    await start([block]);
    const undo = await undoOf(scheduleTask('a', TODAY, 600));
    await updateTask('a', { estimateMin: 90 });
    await undo();
    expect((await stored()).a).toMatchObject({ startMin: 600, estimateMin: 90 });
    expect(lastToast().message).toBe('Nothing left to undo');
  });

  test('brings a task back without the project and tag that have gone since', async () => {
    await start([{ id: 'a', projectId: 'site', tagIds: ['calls', 'focus'] }]);
    const undo = await undoOf(deleteTasks(['a']));
    await commit(() => ({ write: { remove: { projects: ['site'], tags: ['calls'] } } }));
    await undo();
    expect((await stored()).a).toMatchObject({ projectId: null, tagIds: ['focus'] });
  });

  test('brings nothing back after all data was erased', async () => {
    await start([block]);
    const undo = await undoOf(deleteTasks(['a']));
    await replaceEverything(() => ({ settings: deviceFirstSettings() }));
    await undo();
    expect(await stored()).toEqual({});
  });

  test.each([
    ['planning', () => planTasks(['a'], TOMORROW)],
    ['unplanning', () => unplanTasks(['a'])],
    ['completing', () => setTaskDone('a', true)],
    ['deleting', () => deleteTasks(['a'])],
  ])('outlives a double tap on %s', async (_, tap) => {
    await start([block]);
    const before = await stored();
    const undo = await undoOf(Promise.all([tap(), tap()]));
    await undo();
    expect(await stored()).toEqual(before);
  });

  test('is one transaction, and is offered again when it fails', async () => {
    await start([{ id: 'a' }, { id: 'b', tagIds: ['focus'] }]);
    const before = await stored();
    const undo = await undoOf(deleteTasks(['a', 'b']));
    await db.script(
      `CREATE TRIGGER refuse BEFORE INSERT ON taskTags BEGIN SELECT raise(ABORT, 'full'); END`,
    );
    const again = await undoOf(undo());
    expect(lastToast().message).toBe("Couldn't save that");
    expect(await stored()).toEqual({});

    await db.script('DROP TRIGGER refuse');
    await again();
    expect(await stored()).toEqual(before);
  });
});
