import { Button } from '@Components/Controls/Button';
import { ButtonRow } from '@Components/Controls/ButtonRow';
import { ColorField } from '@Components/Forms/ColorField';
import { TextField } from '@Components/Forms/TextField';
import { PageHeader } from '@Components/Layout/PageHeader';
import { CARD_GAP, GUTTER } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { HabitLog } from '@Planning/habits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { useHabitForm } from '../hooks/useHabitForm';
import { CadenceFields } from './CadenceFields';

export function HabitForm({ log }: { log?: HabitLog }) {
  const { t } = useTranslation();
  const { control, scroller, save } = useHabitForm(log);
  const { field: color } = useController({ control, name: 'color' });
  const tint = useTheme().tint(color.value);
  return (
    <>
      <PageHeader back title={t(log ? 'habit.edit' : 'habit.new')} color={tint.text} />
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        <TextField
          control={control}
          name="name"
          label={t('common.name')}
          placeholder={t('habitEditor.namePlaceholder')}
          size={18}
          autoFocus={!log}
          returnKeyType="done"
          testID="habit-name"
          // On a phone, this key puts the keyboard away to show the other fields.
          onSubmitEditing={Platform.OS === 'web' ? save : undefined}
        />
        <ColorField value={color.value} onChange={color.onChange} />
        <CadenceFields control={control} tint={tint} />
      </ScrollView>
      <ButtonRow style={styles.buttons}>
        <Button title={t('common.save')} testID="habit-save" onPress={save} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: GUTTER, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  buttons: { padding: GUTTER, paddingTop: CARD_GAP },
});
