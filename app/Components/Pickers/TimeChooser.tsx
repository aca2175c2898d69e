import { useTheme } from '@Contexts/ThemeContext';
import { useFormats } from '@Hooks/useFormats';
import SystemPicker from '@react-native-community/datetimepicker';

import { CLOCK_ZONE, dateOfMinute, minuteOfDate } from './pickerDates';
import type { ChooserProps } from './types';

export function TimeChooser({ value, onChange }: ChooserProps<number>) {
  const { locale, uses24HourClock } = useFormats();
  return (
    <SystemPicker
      testID="system-picker"
      mode="time"
      display="spinner"
      // Given a locale, iOS no longer heeds the 24-hour switch unless the locale names it.
      locale={`${locale}@hours=${uses24HourClock ? 'h23' : 'h12'}`}
      timeZoneName={CLOCK_ZONE}
      style={{ alignSelf: 'center' }}
      themeVariant={useTheme().scheme}
      value={dateOfMinute(value)}
      onValueChange={(_, date) => onChange(minuteOfDate(date))}
    />
  );
}
