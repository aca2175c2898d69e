import { zodResolver } from '@hookform/resolvers/zod';
import { useProjectTint } from '@Hooks/useData';
import { useOverlay } from '@Hooks/useOverlay';
import { draftOf } from '@Planning/drafts';
import { taskFieldRules } from '@Planning/rules';
import { askOverlay } from '@Stores/overlayStore';
import { createTask } from '@Stores/taskActions';
import type { TaskFields } from '@Types/model';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../Controls/Button';
import { useOverlayGuard } from '../Forms/discardGuard';
import { EstimateField } from '../Forms/EstimateField';
import { TextField } from '../Forms/TextField';
import { Dialog } from '../Overlays/Dialog';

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
  const tint = useProjectTint(preset.projectId ?? null);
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
      <EstimateField control={control} tint={tint} />
    </Dialog>
  );
}

/** Asks for no more than planning needs, and resolves to the id of the task that it stored. */
export const askQuickTask = (preset: Partial<TaskFields>): Promise<string | null> =>
  askOverlay((answer) => <QuickTaskDialog preset={preset} onCreated={answer} />);
