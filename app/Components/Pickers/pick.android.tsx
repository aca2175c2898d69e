import {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useDataStore } from '@Stores/dataStore';
import { currentFormats } from '@Stores/localeStore';

import { CLOCK_ZONE, dateOfDay, dateOfMinute, dayOfDate, minuteOfDate } from './pickerDates';
import type { Pickers } from './types';

const ask = <Value,>(read: (date: Date) => Value, options: AndroidNativeProps) =>
  new Promise<Value | null>((resolve) =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_, date) => resolve(read(date)),
      onDismiss: () => resolve(null),
      // It cannot open while the app has no activity.
      onError: () => resolve(null),
    }),
  );

export const pick: Pickers = {
  day: (_, initial) =>
    ask(dayOfDate, {
      mode: 'date',
      value: dateOfDay(initial),
      firstDayOfWeek: useDataStore.getState().settings.weekStart,
    }),
  time: (_, initial) =>
    ask(minuteOfDate, {
      mode: 'time',
      value: dateOfMinute(initial),
      timeZoneName: CLOCK_ZONE,
      is24Hour: currentFormats().uses24HourClock,
    }),
};
