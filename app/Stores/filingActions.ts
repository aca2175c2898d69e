import { i18n } from '@Locales/i18n';
import { retagged, type TagEdits } from '@Planning/backlog';

import { findTasks } from './history';
import { changeTasks } from './taskChanges';

/** A null project is the Inbox. */
export const moveTasks = (ids: string[], projectId: string | null) =>
  changeTasks(({ data }) => {
    const name = data.projects.find(({ id }) => id === projectId)?.name ?? i18n.t('common.inbox');
    return {
      patches: ids.map((id) => ({ id, projectId })),
      toast: { message: i18n.t('selection.moved', { count: ids.length, name }) },
    };
  });

export const tagTasks = (ids: string[], edits: TagEdits) =>
  changeTasks(async (turn) => {
    const tasks = [...(await findTasks(turn, ids)).values()];
    return {
      patches: tasks.map(({ id, tagIds }) => ({ id, tagIds: retagged(tagIds, edits) })),
      toast: { message: i18n.t('selection.tagged', { count: tasks.length }) },
    };
  });
