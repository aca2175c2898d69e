import { CARD_GAP } from '@Constants/Layout';
import { zodResolver } from '@hookform/resolvers/zod';
import { useOverlay } from '@Hooks/useOverlay';
import { BLANK_TASK } from '@Planning/defaults';
import { taskFieldRules } from '@Planning/rules';
import { askOverlay } from '@Stores/overlayStore';
import { createTask } from '@Stores/taskActions';
import type { TaskFields } from '@Types/model';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Controls/Button';
import { Chip } from '../Controls/Chip';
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
    defaultValues: { ...BLANK_TASK, ...preset },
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
        label={t('picker.title')}
        testID="quick-task-title"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      <Field label={t('picker.estimate')}>
        <View role="radiogroup" aria-label={t('picker.estimate')} style={styles.estimates}>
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
        </View>
      </Field>
    </Dialog>
  );
}

/** Asks for no more than planning needs, and resolves to the id of the task that it stored. */
export const askQuickTask = (preset: Partial<TaskFields>): Promise<string | null> =>
  askOverlay((answer) => <QuickTaskDialog preset={preset} onCreated={answer} />);

const styles = StyleSheet.create({
  estimates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CARD_GAP },
});
