import { CARD_GAP } from '@Constants/Layout';
import type { Tint } from '@Constants/Theme';
import { themedStyles } from '@Hooks/themedStyles';
import { useWindow } from '@Hooks/useWindow';
import { readMinutes } from '@Planning/rules';
import type { TaskFields } from '@Types/model';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceTile, useTileStyle } from '../Controls/ChoiceTile';
import { Field } from './Field';
import { Input } from './Input';

const PRESETS = [15, 30, 45, 60, 90];
const INPUT_WIDTH = 62;

export function EstimateField({ control, tint }: { control: Control<TaskFields>; tint: Tint }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const chosenTile = useTileStyle(tint, true);
  const { textScale } = useWindow();
  const { field, fieldState } = useController({ control, name: 'estimateMin' });
  const [typing, setTyping] = useState(false);
  const other = !PRESETS.includes(field.value);
  return (
    <Field label={t('editor.estimate')} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={t('editor.estimate')} style={styles.tiles}>
        {PRESETS.map((minutes) => (
          <ChoiceTile
            key={minutes}
            title={String(minutes)}
            label={t('common.minutes', { minutes })}
            chosen={!typing && minutes === field.value}
            tint={tint}
            onPress={() => {
              setTyping(false);
              field.onChange(minutes);
            }}
          />
        ))}
        {typing ? (
          <Input
            ref={field.ref}
            autoFocus
            selectTextOnFocus
            inputMode="numeric"
            returnKeyType="done"
            label={t('editor.otherMinutes')}
            testID="estimate-input"
            aria-invalid={fieldState.invalid}
            defaultValue={String(field.value || '')}
            onChangeText={(text) => field.onChange(readMinutes(text))}
            style={[
              chosenTile,
              styles.input,
              { color: tint.text, width: INPUT_WIDTH * textScale },
              fieldState.invalid && styles.invalid,
            ]}
          />
        ) : (
          <ChoiceTile
            title={other ? String(field.value || '') : t('editor.other')}
            label={other ? t('editor.otherChosen', { minutes: field.value }) : t('editor.other')}
            chosen={other}
            tint={tint}
            testID="estimate-other"
            onPress={() => setTyping(true)}
          />
        )}
      </View>
    </Field>
  );
}

const useSheet = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  input: { paddingVertical: 0, textAlign: 'center' },
  invalid: { borderColor: colors.now },
}));
