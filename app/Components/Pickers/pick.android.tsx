import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useDataStore } from '@Stores/dataStore';
import { currentFormats } from '@Stores/localeStore';

import { dateOfDay, dateOfMinute, dayOfDate, minuteOfDate, PICKER_ZONE } from './pickerDates';
import type { Pickers } from './types';

const ask = <Value,>(mode: 'date' | 'time', value: Date, read: (date: Date) => Value) =>
  new Promise<Value | null>((resolve) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: PICKER_ZONE,
      is24Hour: currentFormats().uses24HourClock,
      firstDayOfWeek: useDataStore.getState().settings.weekStart,
      onValueChange: (_, date) => resolve(read(date)),
      onDismiss: () => resolve(null),
    }),
  );

export const pick: Pickers = {
  day: (_, initial) => ask('date', dateOfDay(initial), dayOfDate),
  time: (_, initial) => ask('time', dateOfMinute(initial), minuteOfDate),
};
