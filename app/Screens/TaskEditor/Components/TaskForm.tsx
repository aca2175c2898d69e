import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { ButtonRow } from '@Components/Controls/ButtonRow';
import { EstimateField } from '@Components/Forms/EstimateField';
import { TextField } from '@Components/Forms/TextField';
import { Icon } from '@Components/Icon';
import { Page } from '@Components/Layout/Page';
import { PageHeader } from '@Components/Layout/PageHeader';
import { useProjectTint } from '@Hooks/useData';
import type { Key, ReactNode, RefObject } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, type TextInput, View } from 'react-native';

import type { TaskFormState } from '../hooks/useTaskForm';
import { styles } from '../styles';
import { ProjectField } from './ProjectField';
import { ScheduleFields } from './ScheduleFields';
import { TagsField } from './TagsField';

interface TaskFormProps extends Pick<TaskFormState, 'form' | 'scroller'> {
  /** All fields but the title start afresh when it changes. */
  taskId: string;
  heading: string;
  headerAction?: ReactNode;
  titleInput: { key: Key; ref?: RefObject<TextInput | null>; autoFocus?: boolean };
  /** Good news, shown above the buttons. */
  note?: string;
  /** The button beside Save. */
  children: ReactNode;
  onSave(): void;
}

export function TaskForm({
  form,
  scroller,
  taskId,
  heading,
  headerAction,
  titleInput: { key: titleKey, ...titleInput },
  note,
  children,
  onSave,
}: TaskFormProps) {
  const { t } = useTranslation();
  const { control } = form;
  const tint = useProjectTint(useWatch({ control, name: 'projectId' }));
  return (
    <Page>
      <PageHeader back title={heading} color={tint.text} right={headerAction} />
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        <TextField
          key={`title:${titleKey}`}
          {...titleInput}
          control={control}
          name="title"
          wraps
          label={t('editor.title')}
          placeholder={t('editor.titlePrompt')}
          size={18}
          testID="task-title"
          returnKeyType="done"
          // On a phone, this key puts the keyboard away to show the other fields.
          onSubmitEditing={Platform.OS === 'web' ? onSave : undefined}
        />
        <FormProvider key={`task:${taskId}`} {...form}>
          <TextField multiline control={control} name="notes" label={t('editor.notes')} />
          <ProjectField />
          <TagsField />
          <EstimateField control={control} tint={tint} />
          <ScheduleFields color={tint.text} />
        </FormProvider>
      </ScrollView>
      <View style={styles.footer}>
        <View role="status">
          {note !== undefined && (
            <View style={styles.note}>
              <Icon name="checkmark-circle" size={18} tone="successText" />
              <AppText size={14} tone="secondary" numberOfLines={2} style={styles.fill}>
                {note}
              </AppText>
            </View>
          )}
        </View>
        <ButtonRow>
          {children}
          <Button title={t('common.save')} testID="save-task" onPress={onSave} />
        </ButtonRow>
      </View>
    </Page>
  );
}
