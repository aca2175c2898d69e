import { pick } from '@Components/Pickers/pick.android';
import { useDataStore } from '@Stores/dataStore';
import { syncLocale } from '@Stores/localeStore';

import { device, travelTo, ZONES } from '../support/device';

/** What the user does in the dialog: a day or a time, null to cancel, or an error. */
let mockAnswer;
let mockDialog;

// As in the library's Java: the instant is shown, and the answer read, in the named zone or else the
// device's, and the half of the instant that the dialog does not show is kept.
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {
    open({ value, timeZoneName, mode, onValueChange, onDismiss, onError, ...options }) {
      const [day, time] = value.toLocaleString('sv', { timeZone: timeZoneName }).split(' ');
      mockDialog = { ...options, shows: mode === 'date' ? day : time.slice(0, 5) };
      if (mockAnswer instanceof Error) return onError?.(mockAnswer);
      if (mockAnswer === null) return onDismiss();
      const wall = mode === 'date' ? `${mockAnswer}T${time}` : `${day}T${mockAnswer}`;
      onValueChange({}, new Date(timeZoneName === 'UTC' ? `${wall}Z` : wall));
    },
  },
}));

describe.each([...ZONES, 'Pacific/Kiritimati'])('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  test('a day is shown and returned as it is, also when the clocks change', async () => {
    for (const day of ['2026-03-08', '2026-03-29', '2026-09-06', '2026-12-31', '2028-02-29']) {
      mockAnswer = day;
      expect(await pick.day('', '2027-01-01')).toBe(day);
      expect(mockDialog.shows).toBe('2027-01-01');
    }
  });

  test('a time is shown and returned as it is', async () => {
    for (const [time, minute] of Object.entries({
      '00:00': 0,
      '00:30': 30,
      '02:30': 150,
      '12:30': 750,
    })) {
      mockAnswer = time;
      expect(await pick.time('', 1425)).toBe(minute);
      expect(mockDialog.shows).toBe('23:45');
    }
  });
});

test.each([
  [true, 1],
  [false, 0],
])(
  'it follows the 24-hour switch (%s) and the first day of the week (%d)',
  async (is24Hour, weekStart) => {
    mockAnswer = null;
    device.uses24hourClock = is24Hour;
    useDataStore.setState(({ settings }) => ({ settings: { ...settings, weekStart } }));
    syncLocale();
    await pick.time('', 0);
    expect(mockDialog.is24Hour).toBe(is24Hour);
    await pick.day('', '2027-01-01');
    expect(mockDialog.firstDayOfWeek).toBe(weekStart);
  },
);

test.each([null, new Error('No activity')])(
  'a dialog that ends in %s gives nothing',
  async (end) => {
    mockAnswer = end;
    expect(await pick.day('', '2027-01-01')).toBeNull();
    expect(await pick.time('', 0)).toBeNull();
  },
);
