import { i18n } from '@Locales/i18n';
import { isOpen, nextPlanOrder, spanOf } from '@Planning/plan';
import type { Task, TaskFields } from '@Types/model';
import type { Day } from '@Types/time';
import { randomUUID } from 'expo-crypto';

import { findTasks } from './history';
import { currentFormats } from './localeStore';
import { changeTasks } from './taskChanges';
import { commit, type Turn } from './write';

const newTask = (id: string, fields: TaskFields, { data, now }: Turn): Task => ({
  ...fields,
  id,
  planOrder: fields.plannedDate ? nextPlanOrder(data.tasks) : 0,
  status: 'open',
  completedAt: null,
  createdAt: now.iso,
  updatedAt: now.iso,
});

/** `decide` returns nothing when the task is already as asked, and then no toast shows. */
const changeTask = (
  id: string,
  decide: (task: Task, turn: Turn) => { patch: Partial<Task>; message: string } | undefined,
) =>
  changeTasks(async (turn) => {
    const task = (await findTasks(turn, [id])).get(id);
    const change = task && decide(task, turn);
    return change ? { patches: [{ id, ...change.patch }], toast: { message: change.message } } : {};
  });

/** The form chooses the id, so that a double tap on Save makes one row. */
export const createTask = (id: string, fields: TaskFields) =>
  commit((turn) => ({ write: { put: { tasks: [newTask(id, fields, turn)] } } }));

export const updateTask = (id: string, changed: Partial<TaskFields>) =>
  changeTasks(() => ({ patches: [{ id, ...changed }] }));

/** The copy stays on the same day, with no time. */
export const duplicateTask = (id: string) =>
  commit(async (turn) => {
    const task = (await findTasks(turn, [id])).get(id);
    if (!task) return {};
    return {
      write: { put: { tasks: [newTask(randomUUID(), { ...task, startMin: null }, turn)] } },
      toast: { message: i18n.t('toast.duplicated') },
    };
  });

export const deleteTasks = (ids: string[]) =>
  changeTasks(() => ({
    remove: ids,
    toast: { message: i18n.t('toast.deleted', { count: ids.length }) },
  }));

/** `changed` is what an open editor saves in the same write. */
export const setTaskDone = (id: string, done: boolean, changed?: Partial<TaskFields>) =>
  changeTask(id, (task, { now }) => {
    if (isOpen(task) !== done && !changed) return undefined;
    return {
      patch: done
        ? { ...changed, status: 'done', completedAt: task.completedAt ?? now.iso }
        : { ...changed, status: 'open', completedAt: null },
      message: i18n.t(done ? 'toast.completed' : 'toast.reopened'),
    };
  });

/** A task that comes from another day loses its time. "today" is read at the moment of writing. */
export const planTasks = (ids: string[], when: Day | 'today') =>
  changeTasks(async (turn) => {
    const { now } = turn;
    const day = when === 'today' ? now.day : when;
    const stored = await findTasks(turn, ids);
    const count = ids.length;
    return {
      patches: ids.map((id) =>
        stored.get(id)?.plannedDate === day ? { id } : { id, plannedDate: day, startMin: null },
      ),
      toast: {
        message:
          day === now.day
            ? i18n.t('toast.plannedToday', { count })
            : i18n.t('toast.planned', { count, day: currentFormats().day(day, 'medium', now.day) }),
      },
    };
  });

export const unplanTasks = (ids: string[]) =>
  changeTasks(() => ({
    patches: ids.map((id) => ({ id, plannedDate: null })),
    toast: { message: i18n.t('toast.unplanned', { count: ids.length }) },
  }));

/** Plans and schedules in one write. A null start puts the task in the day's tray. */
export const scheduleTask = (id: string, plannedDate: Day, startMin: number | null) =>
  changeTask(id, (task) => {
    if (task.plannedDate === plannedDate && task.startMin === startMin) return undefined;
    return {
      patch: { plannedDate, startMin },
      message:
        startMin === null
          ? i18n.t('toast.unscheduled')
          : i18n.t('toast.scheduled', {
              times: currentFormats().span(spanOf({ ...task, startMin })),
            }),
    };
  });

export const resizeTask = (id: string, estimateMin: number) =>
  changeTask(id, (task) =>
    task.estimateMin === estimateMin
      ? undefined
      : { patch: { estimateMin }, message: i18n.t('toast.resized', { minutes: estimateMin }) },
  );

/** `ids` are a day's untimed tasks in their new order. */
export const reorderPlan = (ids: string[]) =>
  changeTasks(({ data }) => {
    const first = nextPlanOrder(data.tasks);
    return { patches: ids.map((id, index) => ({ id, planOrder: first + index })) };
  });
