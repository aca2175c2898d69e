import { AppText } from '@Components/AppText';
import { ChoiceTile } from '@Components/Controls/ChoiceTile';
import { Field } from '@Components/Forms/Field';
import { CARD_GAP } from '@Constants/Layout';
import type { Tint } from '@Constants/Theme';
import { useSettings } from '@Hooks/useData';
import { useFormats } from '@Hooks/useFormats';
import { useWindow } from '@Hooks/useWindow';
import { weekdayOrder } from '@Planning/days';
import { toggled } from '@Planning/lists';
import type { HabitFields } from '@Types/model';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface CadenceProps {
  control: Control<HabitFields>;
  tint: Tint;
}

const CADENCES = ['daily', 'weekly'] as const;
const TARGETS = [1, 2, 3, 4, 5, 6, 7];
const ROOM_FOR_SEVEN = 360;

/** Seven tiles share a row, or stand four and three where that would squeeze them. */
function useSeventh() {
  const { width, textScale } = useWindow();
  return width >= ROOM_FOR_SEVEN * Math.max(1, textScale) ? styles.seventh : styles.quarter;
}

function WeekdaysField({ control, tint }: CadenceProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { weekStart } = useSettings();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const share = useSeventh();
  const label = t('habitEditor.weekdays');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="group" aria-label={label} style={styles.seven}>
        {weekdayOrder(weekStart).map((weekday) => (
          <ChoiceTile
            key={weekday}
            role="checkbox"
            size={14}
            title={formats.weekday(weekday, 'short')}
            label={formats.weekday(weekday, 'long')}
            testID={`habit-weekday-${weekday}`}
            chosen={field.value.includes(weekday)}
            tint={tint}
            onPress={() => field.onChange(toggled(field.value, weekday).sort())}
            style={share}
          />
        ))}
      </View>
    </Field>
  );
}

function TargetField({ control, tint }: CadenceProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'weeklyTarget' });
  const share = useSeventh();
  const label = t('habitEditor.target');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.seven}>
        {TARGETS.map((count) => (
          <ChoiceTile
            key={count}
            title={String(count)}
            label={t('habit.timesAWeek', { count })}
            chosen={field.value === count}
            tint={tint}
            onPress={() => field.onChange(count)}
            style={share}
          />
        ))}
      </View>
    </Field>
  );
}

/** Daily or weekly, and beneath it the field that the choice asks for. */
export function CadenceFields({ control, tint }: CadenceProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'cadence' });
  const label = t('habitEditor.cadence');
  const Schedule = field.value === 'daily' ? WeekdaysField : TargetField;
  return (
    <>
      <Field label={label}>
        <View role="radiogroup" aria-label={label} style={styles.two}>
          {CADENCES.map((cadence) => (
            <ChoiceTile
              key={cadence}
              title={t(`habitEditor.${cadence}`)}
              testID={`habit-${cadence}`}
              chosen={field.value === cadence}
              tint={tint}
              onPress={() => field.onChange(cadence)}
              style={styles.half}
            />
          ))}
        </View>
      </Field>
      <Schedule control={control} tint={tint} />
      <AppText size={14} tone="secondary" weight="regular">
        {t(`habitEditor.${field.value}Rule`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  two: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  seven: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  half: { minWidth: '45%' },
  seventh: { flexBasis: 0, paddingHorizontal: 0 },
  quarter: { minWidth: '22%', paddingHorizontal: 0 },
});
