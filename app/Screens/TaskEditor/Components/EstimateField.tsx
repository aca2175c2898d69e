import { AppText } from '@Components/AppText';
import { Touchable, type TouchableProps } from '@Components/Controls/Touchable';
import { Field } from '@Components/Forms/Field';
import { Input } from '@Components/Forms/Input';
import type { Tint } from '@Constants/Theme';
import { useWindow } from '@Hooks/useWindow';
import { readMinutes } from '@Planning/rules';
import type { TaskFields } from '@Types/model';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSheet } from '../styles';

const PRESETS = [15, 30, 45, 60, 90];
const INPUT_WIDTH = 62;

const chosenLook = ({ wash, solid }: Tint) => ({ backgroundColor: wash, borderColor: solid });

interface TileProps extends Pick<TouchableProps, 'label' | 'testID' | 'onPress'> {
  text: string | number;
  chosen: boolean;
  tint: Tint;
}

function Tile({ text, chosen, tint, ...control }: TileProps) {
  const styles = useSheet();
  return (
    <Touchable
      {...control}
      role="radio"
      aria-checked={chosen}
      style={[styles.tile, chosen && chosenLook(tint)]}
    >
      <AppText color={chosen ? tint.text : undefined} style={styles.figure}>
        {text}
      </AppText>
    </Touchable>
  );
}

export function EstimateField({ tint }: { tint: Tint }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const { textScale } = useWindow();
  const { field, fieldState } = useController<TaskFields, 'estimateMin'>({ name: 'estimateMin' });
  const [typing, setTyping] = useState(false);
  const other = !PRESETS.includes(field.value);
  return (
    <Field label={t('editor.estimate')} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={t('editor.estimate')} style={styles.tiles}>
        {PRESETS.map((minutes) => (
          <Tile
            key={minutes}
            text={minutes}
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
            defaultValue={String(field.value)}
            onChangeText={(text) => field.onChange(readMinutes(text))}
            style={[
              styles.tile,
              styles.figure,
              chosenLook(tint),
              { color: tint.text, width: INPUT_WIDTH * textScale },
              fieldState.invalid && styles.invalid,
            ]}
          />
        ) : (
          <Tile
            text={other ? field.value : t('editor.other')}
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
