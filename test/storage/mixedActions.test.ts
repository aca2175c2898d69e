import { addDays } from '@Planning/days';
import { BLANK_TASK } from '@Planning/defaults';
import { useDataStore } from '@Stores/dataStore';
import { selectDay } from '@Stores/dayStore';
import { moveTasks } from '@Stores/filingActions';
import { createHabit, deleteHabit, setHabitChecked } from '@Stores/habitActions';
import { holdSelectedDay, loadCheckedDays } from '@Stores/history';
import { deleteGroup, saveGroup } from '@Stores/organizeActions';
import { services } from '@Stores/services';
import { startSession } from '@Stores/session';
import * as actions from '@Stores/taskActions';

import { connectInMemory } from '../standIns/memoryConnection';
import { scenarioServices } from '../standIns/scenario';
import { aHabit } from '../support/builders';
import { NOW, TODAY } from '../support/moment';
import { seeded } from '../support/seeded';

const { int, chance, pick } = seeded(7);
const color = '#22C842';

// Ids come from small pools, so that actions collide and often name a row that is gone.
const idOf = (kind, pool) => `${kind}${int(1, pool)}`;
const someTask = () => idOf('task', 40);
const someTasks = () => [...new Set([someTask(), someTask(), someTask()])];
const someProject = () => (chance(30) ? null : idOf('project', 5));
const someTags = () => [...new Set([idOf('tag', 5), idOf('tag', 5)].slice(int(0, 2)))].sort();
const someDay = () => addDays(TODAY, pick([-90, -1, 0, 0, 1, 60]));

/** What the spec says should be stored, kept in plain objects. */
const model = { areas: {}, projects: {}, tags: {}, tasks: {}, habits: {} };

const isValid = (task) =>
  task.title !== '' &&
  task.estimateMin >= 5 &&
  task.estimateMin <= 720 &&
  (task.startMin === null || task.startMin + task.estimateMin <= 1440) &&
  (task.projectId === null || task.projectId in model.projects) &&
  task.tagIds.every((id) => id in model.tags);

function edit(ids, change) {
  const edited = ids
    .filter((id) => id in model.tasks)
    .map((id) => [id, { ...model.tasks[id], ...change(model.tasks[id]) }]);
  if (edited.every(([, task]) => isValid(task)))
    Object.assign(model.tasks, Object.fromEntries(edited));
}

/** Each changes the model at once, and starts the app's action without waiting for it. */
const OFTEN = [
  (id = someTask()) => {
    const fields = {
      title: pick(['', 'a', 'b', 'c']),
      projectId: someProject(),
      tagIds: someTags(),
      estimateMin: int(1, 200),
    };
    const task = { ...fields, plannedDate: null, startMin: null, status: 'open' };
    if (isValid(task)) model.tasks[id] = task;
    return actions.createTask(id, { ...BLANK_TASK, ...fields });
  },
  (id = someTask(), tagIds = someTags()) => {
    edit([id], () => ({ tagIds }));
    return actions.updateTask(id, { tagIds });
  },
  (id = someTask(), done = chance(60)) => {
    edit([id], () => ({ status: done ? 'done' : 'open' }));
    return actions.setTaskDone(id, done);
  },
  (ids = someTasks(), plannedDate = someDay()) => {
    edit(ids, (task) => (task.plannedDate === plannedDate ? {} : { plannedDate, startMin: null }));
    return actions.planTasks(ids, plannedDate);
  },
  (id = someTask()) => {
    edit([id], () => ({ plannedDate: null, startMin: null }));
    return actions.unplanTasks([id]);
  },
  (id = someTask(), plannedDate = someDay(), startMin = int(0, 95) * 15) => {
    edit([id], () => ({ plannedDate, startMin }));
    return actions.scheduleTask(id, plannedDate, startMin);
  },
  (id = someTask(), estimateMin = int(1, 760)) => {
    edit([id], () => ({ estimateMin }));
    return actions.resizeTask(id, estimateMin);
  },
  (ids = someTasks(), projectId = someProject()) => {
    edit(ids, () => ({ projectId }));
    return moveTasks(ids, projectId);
  },
  (id = idOf('area', 3)) => {
    model.areas[id] = id;
    return saveGroup('areas', id, { name: id, color });
  },
  (id = idOf('project', 5), areaId = idOf('area', 3)) => {
    if (areaId in model.areas) model.projects[id] = areaId;
    return saveGroup('projects', id, { name: id, color, areaId });
  },
  (id = idOf('tag', 5), name = pick(['đi', 'ĐI', 'má', 'ma', 'x', 'y', 'z'])) => {
    const taken = Object.entries(model.tags).some(
      ([other, used]) => other !== id && used.toLowerCase() === name.toLowerCase(),
    );
    if (!taken) model.tags[id] = name;
    return saveGroup('tags', id, { name, color });
  },
  (id = idOf('habit', 3)) => {
    model.habits[id] ??= [];
    return createHabit(id, aHabit());
  },
  (id = idOf('habit', 3), day = addDays(TODAY, int(-6, 1)), checked = chance(70)) => {
    if (id in model.habits && day <= TODAY) {
      model.habits[id] = [
        ...model.habits[id].filter((each) => each !== day),
        ...(checked ? [day] : []),
      ].sort();
    }
    return setHabitChecked(id, day, checked);
  },
];

const SELDOM = [
  (ids = someTasks()) => {
    ids.forEach((id) => delete model.tasks[id]);
    return actions.deleteTasks(ids);
  },
  (id = idOf('area', 3)) => {
    delete model.areas[id];
    for (const project in model.projects)
      if (model.projects[project] === id) model.projects[project] = null;
    return deleteGroup('areas', id);
  },
  (id = idOf('project', 5)) => {
    delete model.projects[id];
    for (const task of Object.values(model.tasks)) if (task.projectId === id) task.projectId = null;
    return deleteGroup('projects', id);
  },
  (id = idOf('tag', 5)) => {
    delete model.tags[id];
    for (const task of Object.values(model.tasks))
      task.tagIds = task.tagIds.filter((each) => each !== id);
    return deleteGroup('tags', id);
  },
  (id = idOf('habit', 3)) => {
    delete model.habits[id];
    return deleteHabit(id);
  },
  () => {
    selectDay(someDay());
    return holdSelectedDay();
  },
];

const keyed = (rows, valueOf = (row) => row) =>
  Object.fromEntries(rows.map((row) => [row.id, valueOf(row)]));

const asModel = ({ areas, projects, tags, tasks, habits, habitChecks }) => ({
  areas: keyed(areas, ({ name }) => name),
  projects: keyed(projects, ({ areaId }) => areaId),
  tags: keyed(tags, ({ name }) => name),
  tasks: keyed(
    tasks,
    ({ id, notes, planOrder, completedAt, createdAt, updatedAt, ...rest }) => rest,
  ),
  habits: keyed(habits, ({ id }) =>
    habitChecks
      .filter(({ habitId }) => habitId === id)
      .map(({ date }) => date)
      .sort(),
  ),
});

test('10,000 mixed and overlapping actions end as a plain model says, in a sound database', async () => {
  const db = await connectInMemory();
  jest.useFakeTimers({
    now: new Date(NOW),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  await startSession(scenarioServices({}, async () => db));
  await loadCheckedDays();
  const { repository } = services();

  const outcomes = [];
  for (let burst = 0; burst < 400; burst++) {
    outcomes.push(
      ...(await Promise.all(Array.from({ length: 25 }, () => pick(chance(88) ? OFTEN : SELDOM)()))),
    );
    expect(asModel(await repository.readAll())).toEqual(model);

    const held = useDataStore.getState();
    const snapshot = await repository.snapshot(held.heldRange);
    for (const table of Object.keys(model))
      expect(keyed(held[table])).toEqual(keyed(snapshot[table]));
    expect(keyed(held.habits, ({ id }) => held.checkedDays.get(id) ?? [])).toEqual(model.habits);
  }

  expect(outcomes.filter((stored) => stored === true).length).toBeGreaterThan(7000);
  expect(outcomes.filter((stored) => stored === false).length).toBeGreaterThan(500);
  expect(await db.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await db.query('PRAGMA foreign_key_check')).toEqual([]);
});
