import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Controls/Chip';
import { ChipRow } from '@Components/Forms/ChipRow';
import { FieldError } from '@Components/Forms/Field';
import { DayField, TimeField } from '@Components/Pickers/PickerField';
import { ESTIMATE } from '@Constants/Limits';
import { useFormats } from '@Hooks/useFormats';
import { addDays } from '@Planning/days';
import { syncClock } from '@Stores/dayStore';
import type { TaskFields } from '@Types/model';
import { useEffect } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../styles';

const NEXT_DAYS = ['today', 'tomorrow'] as const;

export function ScheduleFields({ color }: { color: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { control, trigger } = useFormContext<TaskFields>();
  const day = useController({ control, name: 'plannedDate' }).field;
  const { field: start, fieldState } = useController({ control, name: 'startMin' });
  const estimate = useWatch({ control, name: 'estimateMin' });
  const error = fieldState.error?.message;

  // Whether a start is allowed hangs on all three, and is said before Save.
  useEffect(() => void trigger('startMin'), [trigger, day.value, start.value, estimate]);

  return (
    <View style={styles.schedule}>
      <View style={styles.pair}>
        <DayField
          label={t('editor.date')}
          testID="task-date"
          color={color}
          style={styles.half}
          value={day.value}
          onChange={day.onChange}
          onClear={() => {
            start.onChange(null);
            day.onChange(null);
          }}
        />
        <TimeField
          label={t('editor.time')}
          testID="task-time"
          color={color}
          style={styles.half}
          invalid={fieldState.invalid}
          value={start.value}
          onChange={(minute) => {
            day.onChange(day.value ?? syncClock().day);
            start.onChange(minute);
          }}
          onClear={() => start.onChange(null)}
        />
      </View>
      {error !== undefined && <FieldError error={error} />}
      {error === undefined && start.value !== null && estimate <= ESTIMATE.max && (
        <AppText size={14} tone="secondary" weight="regular" style={styles.end}>
          {t('editor.endsAt', { time: formats.time(start.value + estimate) })}
        </AppText>
      )}
      {day.value === null && (
        <ChipRow>
          {NEXT_DAYS.map((name, offset) => (
            <Chip
              key={name}
              role="button"
              title={t(`common.${name}`)}
              label={t(`task.plan.${name}`)}
              onPress={() => day.onChange(addDays(syncClock().day, offset))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
