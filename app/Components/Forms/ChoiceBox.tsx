import { GUTTER, RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { IconButton } from '../Controls/IconButton';
import { Touchable } from '../Controls/Touchable';
import { Field } from './Field';

export interface ChoiceBoxProps {
  label: string;
  /** The value in words, for a screen reader. */
  spoken: string;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  onPress(): void;
  onClear?(): void;
  children: ReactNode;
}

/** A field whose value is chosen in a picker or a sheet. */
export function ChoiceBox({ label, spoken, invalid, style, onClear, ...control }: ChoiceBoxProps) {
  const { t } = useTranslation();
  const styles = useSheet();
  return (
    <Field label={label} style={style}>
      <View style={[styles.box, invalid && styles.invalid]}>
        <Touchable
          {...control}
          label={`${label}, ${spoken}`}
          style={[styles.control, onClear && styles.clearable]}
        />
        {onClear && (
          <IconButton
            bare
            icon="close-circle"
            tone="secondary"
            label={t('field.clear', { label })}
            onPress={() => onClear()}
          />
        )}
      </View>
    </Field>
  );
}

const useSheet = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.now },
  control: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  clearable: { paddingRight: 0 },
}));
