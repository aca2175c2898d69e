import { RADIUS } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useFormats } from '@Hooks/useFormats';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../Forms/Field';
import { TYPE_SIZES, TYPE_WEIGHTS } from '../typography';
import type { ChooserProps } from './types';

const twoDigits = (value: number) => String(value).padStart(2, '0');

function Wheel({
  label,
  names,
  value,
  onChange,
}: ChooserProps<number> & { label: string; names: string[] }) {
  const { colors, scheme } = useTheme();
  return (
    <Field label={label} style={styles.wheel}>
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(Number(event.target.value))}
        style={{
          fontFamily: TYPE_WEIGHTS.medium.fontFamily,
          fontSize: TYPE_SIZES[24].fontSize,
          border: `12px solid ${colors.card}`,
          borderRadius: RADIUS.card,
          background: colors.card,
          color: colors.text,
          colorScheme: scheme,
        }}
      >
        {names.map((name, index) => (
          <option key={index} value={index}>
            {name}
          </option>
        ))}
      </select>
    </Field>
  );
}

export function TimeChooser({ value, onChange }: ChooserProps<number>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const hour = Math.floor(value / 60);
  const minute = value % 60;
  return (
    <View style={styles.row}>
      <Wheel
        label={t('day.hour')}
        names={Array.from({ length: 24 }, (_, each) =>
          formats.uses24HourClock ? twoDigits(each) : formats.hour(each),
        )}
        value={hour}
        onChange={(next) => onChange(next * 60 + minute)}
      />
      <Wheel
        label={t('day.minute')}
        names={Array.from({ length: 60 }, (_, each) => twoDigits(each))}
        value={minute}
        onChange={(next) => onChange(hour * 60 + next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  wheel: { flexGrow: 1, minWidth: '45%' },
});
