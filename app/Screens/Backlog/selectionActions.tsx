import { confirm } from '@Components/Overlays/confirm';
import { openMenu } from '@Components/Overlays/menu';
import { chooseProject } from '@Components/Pickers/chooseProject';
import { dayOptions, unplanOption } from '@Components/TaskCard/TaskMenuButton';
import { i18n } from '@Locales/i18n';
import { stopSelecting } from '@Stores/backlogStore';
import { moveTasks, tagTasks } from '@Stores/filingActions';
import { openOverlay } from '@Stores/overlayStore';
import { deleteTasks, planTasks, unplanTasks } from '@Stores/taskActions';
import type { Task } from '@Types/model';

import { TagDialog } from './Components/TagDialog';

const idsOf = (tasks: Task[]) => tasks.map(({ id }) => id);

/** A failed write keeps the selection, so that it can be tried again. */
async function finish(write: Promise<boolean>): Promise<boolean> {
  const stored = await write;
  if (stored) stopSelecting();
  return stored;
}

export function askToPlan(tasks: Task[]): void {
  const options = dayOptions(null, (day) => void finish(planTasks(idsOf(tasks), day)));
  const planned = tasks.filter((task) => task.plannedDate !== null);
  if (planned.length > 0) options.push(unplanOption(() => finish(unplanTasks(idsOf(planned)))));
  openMenu(i18n.t('selection.planTitle', { count: tasks.length }), options);
}

export const askToMove = (tasks: Task[]): void =>
  chooseProject(
    i18n.t('selection.moveTitle', { count: tasks.length }),
    undefined,
    (projectId) => void finish(moveTasks(idsOf(tasks), projectId)),
  );

export const askToTag = (tasks: Task[]): void =>
  openOverlay(
    <TagDialog tasks={tasks} onSave={(edits) => finish(tagTasks(idsOf(tasks), edits))} />,
  );

export async function askToDelete(tasks: Task[]): Promise<void> {
  const agreed = await confirm({
    title: i18n.t('selection.deleteTitle', { count: tasks.length }),
    message: i18n.t('selection.deleteMessage', { count: tasks.length }),
    action: i18n.t('common.delete'),
    danger: true,
  });
  if (agreed) await finish(deleteTasks(idsOf(tasks)));
}
