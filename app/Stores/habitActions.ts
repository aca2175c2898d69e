import { i18n } from '@Locales/i18n';
import { isChecked } from '@Planning/habits';
import type { Habit, HabitFields } from '@Types/model';
import type { Day } from '@Types/time';
import { randomUUID } from 'expo-crypto';

import { commit, type Decision, type Turn } from './write';

/** Decides on the habit as it is stored when its turn comes. A deleted one is left alone. */
const changeHabit = (
  id: string,
  decide: (habit: Habit, turn: Turn) => Decision | Promise<Decision>,
) =>
  commit((turn) => {
    const habit = turn.data.habits.find((each) => each.id === id);
    return habit ? decide(habit, turn) : {};
  });

/** The form chooses the id, so that a double tap on Save makes one row. */
export const createHabit = (id: string, fields: HabitFields) =>
  commit(({ now }) => ({
    write: { put: { habits: [{ ...fields, id, archived: false, createdAt: now.day }] } },
  }));

export const updateHabit = (id: string, changed: Partial<HabitFields>) =>
  changeHabit(id, (habit) => ({ write: { put: { habits: [{ ...habit, ...changed }] } } }));

export const setHabitArchived = (id: string, archived: boolean): Promise<boolean> =>
  changeHabit(id, (habit) => ({
    write: { put: { habits: [{ ...habit, archived }] } },
    toast: archived
      ? { message: i18n.t('habitToast.archived'), onUndo: () => void setHabitArchived(id, false) }
      : { message: i18n.t('habitToast.restored') },
  }));

export const deleteHabit = (id: string) =>
  changeHabit(id, () => ({
    write: { remove: { habits: [id] } },
    toast: { message: i18n.t('habitToast.deleted') },
  }));

/** "today" is read at the moment of writing. Asking for what is already so writes nothing. */
export const setHabitChecked = (habitId: string, when: Day | 'today', checked: boolean) =>
  changeHabit(habitId, async (_, { data, now, repository }) => {
    const date = when === 'today' ? now.day : when;
    if (date > now.day) return { toast: { message: i18n.t('habitToast.future'), failed: true } };
    const checkedDays = data.checkedDays ?? (await repository.checkedDays());
    if (isChecked(checkedDays.get(habitId) ?? [], date) === checked) return {};
    return {
      write: checked
        ? { put: { habitChecks: [{ id: randomUUID(), habitId, date }] } }
        : { uncheck: { habitId, date } },
    };
  });
