import { DAY_MINUTES, LAST_START, SLOT_MINUTES } from '@Constants/Limits';
import { useDayName, useFormats } from '@Hooks/useFormats';
import { syncClock } from '@Stores/dayStore';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { ChoiceBox, type ChoiceBoxProps } from '../Forms/ChoiceBox';
import { Icon, type IconName } from '../Icon';
import { pick } from './pick';

interface PickerFieldProps<Value> extends Pick<
  ChoiceBoxProps,
  'label' | 'invalid' | 'style' | 'testID' | 'onClear'
> {
  value: Value | null;
  /** Of the icon. */
  color?: string;
  onChange(value: Value): void;
}

interface PickerKind<Value> {
  icon: IconName;
  write(value: Value): string;
  ask(): Promise<Value | null>;
}

function PickerField<Value>({
  value,
  color,
  icon,
  write,
  ask,
  onChange,
  onClear,
  ...box
}: PickerFieldProps<Value> & PickerKind<Value>) {
  const { t } = useTranslation();
  const text = value === null ? t('field.unset') : write(value);
  return (
    <ChoiceBox
      {...box}
      spoken={text}
      onPress={() => void ask().then((picked) => picked !== null && onChange(picked))}
      onClear={value === null ? undefined : onClear}
    >
      <Icon name={icon} tone="actionText" color={color} />
      <AppText tone={value === null ? 'secondary' : 'text'} style={styles.text}>
        {text}
      </AppText>
    </ChoiceBox>
  );
}

export function DayField(props: PickerFieldProps<Day>) {
  const dayName = useDayName();
  return (
    <PickerField
      {...props}
      icon="calendar-outline"
      write={(day) => dayName(day, 'medium')}
      ask={() => pick.day(props.label, props.value ?? syncClock().day)}
    />
  );
}

const comingSlot = () =>
  Math.min(LAST_START, Math.ceil(syncClock().minute / SLOT_MINUTES) * SLOT_MINUTES);

/** In minutes from midnight. */
export function TimeField(props: PickerFieldProps<number>) {
  return (
    <PickerField
      {...props}
      icon="time-outline"
      write={useFormats().time}
      ask={() => pick.time(props.label, (props.value ?? comingSlot()) % DAY_MINUTES)}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
