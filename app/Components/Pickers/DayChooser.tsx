import { useTheme } from '@Contexts/ThemeContext';
import { useFormats } from '@Hooks/useFormats';
import SystemPicker from '@react-native-community/datetimepicker';
import type { Day } from '@Types/time';

import { dateOfDay, dayOfDate } from './pickerDates';
import type { ChooserProps } from './types';

export function DayChooser({ value, onChange }: ChooserProps<Day>) {
  const { scheme, colors } = useTheme();
  return (
    <SystemPicker
      testID="system-picker"
      mode="date"
      display="inline"
      locale={useFormats().locale}
      style={{ alignSelf: 'center' }}
      themeVariant={scheme}
      accentColor={colors.actionText}
      value={dateOfDay(value)}
      onValueChange={(_, date) => onChange(dayOfDate(date))}
    />
  );
}
