import { Button } from '@Components/Controls/Button';
import { draftAfter, draftOf } from '@Planning/drafts';
import { announceStatus } from '@Services/announce';
import { createTask } from '@Stores/taskActions';
import type { TaskFields } from '@Types/model';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useTaskForm } from '../hooks/useTaskForm';
import { TaskForm } from './TaskForm';

export function NewTask({ preset }: { preset?: Partial<TaskFields> }) {
  const { t } = useTranslation();
  const { form, scroller, submit } = useTaskForm({ defaultValues: draftOf(preset) });
  const [id, setId] = useState(randomUUID);
  const [titleKey, setTitleKey] = useState(0);
  const [added, setAdded] = useState<string>();
  const title = useRef<TextInput>(null);

  // The title's input is emptied and not replaced, so that the keyboard stays where it is.
  const startNext = (saved: TaskFields, typedSince: string) => {
    form.reset(draftAfter(saved, preset));
    title.current?.clear();
    setId(randomUUID());
    scroller.current?.scrollTo({ y: 0, animated: false });
    if (typedSince === '') return;
    form.setValue('title', typedSince, { shouldDirty: true });
    setTitleKey(titleKey + 1);
  };

  const saveAndStay = async (fields: TaskFields) => {
    const typed = form.getValues('title');
    title.current?.focus();
    if (await createTask(id, fields)) {
      startNext(fields, form.getValues('title').replace(typed, ''));
      setAdded(fields.title);
      announceStatus(t('editor.added', { title: fields.title }));
    }
    return false;
  };

  return (
    <TaskForm
      form={form}
      scroller={scroller}
      taskId={id}
      heading={t('task.new')}
      titleInput={{ key: titleKey, ref: title, autoFocus: true }}
      note={added && t('editor.added', { title: added })}
      onSave={() => submit((fields) => createTask(id, fields))}
    >
      <Button
        kind="secondary"
        title={t('editor.saveAndNew')}
        testID="save-and-new"
        onPress={() => submit(saveAndStay)}
      />
    </TaskForm>
  );
}
