import { i18n } from '@Locales/i18n';
import { nextPlanOrder, patchTask } from '@Planning/plan';
import { rowRules } from '@Planning/rules';
import { isSameTask, revertChange, type TaskChange } from '@Planning/undo';
import type { TaskPatch } from '@Types/model';

import { findTasks } from './history';
import { services } from './services';
import { type Toast } from './toast';
import { commit, type Turn } from './write';

export interface TaskDecision {
  patches?: TaskPatch[];
  remove?: string[];
  /** It offers Undo whenever something changed. */
  toast?: Pick<Toast, 'message' | 'detail'>;
}

function undoerOf(changes: TaskChange[]): () => void {
  const session = services();
  // A failed undo is offered again, since a deleted task has no other way back.
  return function undo() {
    void commit(async (turn) => {
      if (session !== services()) return {};
      const current = await findTasks(
        turn,
        changes.map(({ before }) => before.id),
      );
      const tasks = changes.flatMap(
        (change) => revertChange(change, current.get(change.before.id), turn.data) ?? [],
      );
      return {
        write: tasks.length > 0 ? { put: { tasks } } : undefined,
        toast: {
          message: i18n.t(tasks.length > 0 ? 'toast.undone' : 'toast.nothingToUndo'),
          detail: tasks.length < changes.length ? i18n.t('toast.laterEditsKept') : undefined,
        },
      };
    }, undo);
  };
}

/** Edits or deletes existing tasks in one transaction that can be undone. */
export const changeTasks = (
  decide: (turn: Turn) => TaskDecision | Promise<TaskDecision>,
): Promise<boolean> =>
  commit(async (turn) => {
    const { patches = [], remove = [], toast } = await decide(turn);
    if (patches.length + remove.length === 0) return { toast };
    const stored = await findTasks(turn, [...patches.map(({ id }) => id), ...remove]);
    const firstOrder = nextPlanOrder(turn.data.tasks);

    const edits = patches.flatMap((patch, index) => {
      const before = stored.get(patch.id);
      if (!before) return [];
      const patched = patchTask(before, { ...patch, updatedAt: turn.now.iso }, firstOrder + index);
      // Cleaned here, so that Undo later compares with the row as it was stored.
      const after = rowRules.tasks.parse(patched);
      return isSameTask(before, after) ? [] : [{ before, after }];
    });
    const removals = remove
      .flatMap((id) => stored.get(id) ?? [])
      .map((before) => ({ before, after: null }));

    // All is as asked already, as on a second tap, so the first tap's Undo stays on screen.
    if (edits.length + removals.length === 0) return {};
    return {
      write: { put: { tasks: edits.map(({ after }) => after) }, remove: { tasks: remove } },
      toast: toast && { ...toast, onUndo: undoerOf([...edits, ...removals]) },
    };
  });
