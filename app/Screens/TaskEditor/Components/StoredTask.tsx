import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { confirm } from '@Components/Overlays/confirm';
import { useToday } from '@Hooks/useDay';
import { useFormats } from '@Hooks/useFormats';
import { wallTimeOf } from '@Planning/days';
import { changedFields, draftOf } from '@Planning/drafts';
import { isOpen } from '@Planning/plan';
import { createTask, deleteTasks, setTaskDone, updateTask } from '@Stores/taskActions';
import type { Task, TaskFields } from '@Types/model';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { readTask } from '../hooks/useOpenedTask';
import { useTaskForm } from '../hooks/useTaskForm';
import { TaskForm } from './TaskForm';

export function StoredTask({ task }: { task: Task }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { id, completedAt } = task;
  const open = isOpen(task);
  // An Undo can change the task under the form. Fields that were not edited follow it.
  const values = useMemo(() => draftOf(task), [task]);
  const { form, scroller, submit, leave } = useTaskForm({
    values,
    resetOptions: { keepDirtyValues: true },
  });

  const saveAsNew = async (fields: TaskFields) =>
    (await confirm({
      title: t('editor.goneTitle'),
      message: t('editor.goneWhileEditing'),
      action: t('editor.saveAsNew'),
    })) && createTask(id, fields);

  const saveWith = (write: (changed: Partial<TaskFields>) => Promise<boolean>) =>
    submit(async (fields) => {
      const stored = await readTask(id);
      if (stored === null) return saveAsNew(fields);
      return stored !== undefined && write(changedFields(draftOf(task), fields));
    });

  const remove = async () => {
    const agreed = await confirm({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage', { title: task.title }),
      action: t('common.delete'),
      danger: true,
    });
    if (agreed && (await deleteTasks([id]))) leave();
  };

  const doneOn = completedAt && formats.day(wallTimeOf(new Date(completedAt)).day, 'long', today);

  return (
    <TaskForm
      form={form}
      scroller={scroller}
      taskId={id}
      heading={t('editor.heading')}
      headerAction={
        <IconButton
          bare
          icon="trash-outline"
          tone="dangerText"
          label={t('editor.delete')}
          testID="delete-task"
          onPress={() => void remove()}
        />
      }
      titleInput={{ key: task.title }}
      note={doneOn ? t('editor.completedOn', { date: doneOn }) : undefined}
      onSave={() => saveWith((changed) => updateTask(id, changed))}
    >
      <Button
        kind="secondary"
        icon={open ? 'checkmark' : 'arrow-undo-outline'}
        title={t(open ? 'editor.complete' : 'editor.reopen')}
        onPress={() => saveWith((changed) => setTaskDone(id, open, changed))}
      />
    </TaskForm>
  );
}
