import { zodResolver } from '@hookform/resolvers/zod';
import { useOverlay } from '@Hooks/useOverlay';
import { draftOf } from '@Planning/drafts';
import { taskFieldRules } from '@Planning/rules';
import { askOverlay } from '@Stores/overlayStore';
import { createTask } from '@Stores/taskActions';
import type { TaskFields } from '@Types/model';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../Controls/Button';
import { Chip } from '../Controls/Chip';
import { ChipRow } from '../Forms/ChipRow';
import { useOverlayGuard } from '../Forms/discardGuard';
import { Field } from '../Forms/Field';
import { TextField } from '../Forms/TextField';
import { Dialog } from '../Overlays/Dialog';

const QUICK_ESTIMATES = [15, 30, 45, 60, 90];

interface QuickTaskDialogProps {
  preset: Partial<TaskFields>;
  onCreated(id: string): void;
}

function QuickTaskDialog({ preset, onCreated }: QuickTaskDialogProps) {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const [id] = useState(() => randomUUID());
  const { control, handleSubmit, formState } = useForm<TaskFields>({
    resolver: zodResolver(taskFieldRules),
    defaultValues: draftOf(preset),
  });
  const estimate = useController({ control, name: 'estimateMin' }).field;
  useOverlayGuard(formState.isDirty);

  const save = handleSubmit(async (fields) => {
    if (!(await createTask(id, fields))) return;
    onCreated(id);
    close();
  });

  return (
    <Dialog
      title={t('task.new')}
      buttons={
        <>
          <Button kind="secondary" title={t('common.cancel')} onPress={close} />
          <Button title={t('common.save')} testID="quick-task-save" onPress={() => save()} />
        </>
      }
    >
      <TextField
        autoFocus
        control={control}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePrompt')}
        testID="quick-task-title"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      <Field label={t('editor.estimate')}>
        <ChipRow role="radiogroup" aria-label={t('editor.estimate')}>
          {QUICK_ESTIMATES.map((minutes) => (
            <Chip
              key={minutes}
              role="radio"
              title={String(minutes)}
              label={t('common.minutes', { minutes })}
              chosen={estimate.value === minutes}
              onPress={() => estimate.onChange(minutes)}
            />
          ))}
        </ChipRow>
      </Field>
    </Dialog>
  );
}

/** Asks for no more than planning needs, and resolves to the id of the task that it stored. */
export const askQuickTask = (preset: Partial<TaskFields>): Promise<string | null> =>
  askOverlay((answer) => <QuickTaskDialog preset={preset} onCreated={answer} />);
