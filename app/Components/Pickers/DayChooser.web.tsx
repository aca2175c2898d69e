import { themedStyles } from '@Hooks/themedStyles';
import { useSettings } from '@Hooks/useData';
import { useToday } from '@Hooks/useDay';
import { useFormats } from '@Hooks/useFormats';
import { dayOfMonth, monthRows } from '@Planning/days';
import type { Day } from '@Types/time';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Touchable } from '../Controls/Touchable';
import { MonthPager } from '../Day/MonthPager';
import type { ChooserProps } from './types';

export function DayChooser({ value, onChange }: ChooserProps<Day>) {
  const styles = useSheet();
  const formats = useFormats();
  const today = useToday();
  const { weekStart } = useSettings();
  const [month, setMonth] = useState(value);

  const cell = (day: Day | null, index: number) =>
    day === null ? (
      <View key={index} style={styles.cell} />
    ) : (
      <Touchable
        key={index}
        role="radio"
        aria-checked={day === value}
        label={formats.day(day, 'full', today)}
        testID={`pick-${day}`}
        onPress={() => onChange(day)}
        style={styles.cell}
      >
        <View style={[styles.disc, day === today && styles.today, day === value && styles.chosen]}>
          <AppText size={14} tone={day === value ? 'onFill' : 'text'}>
            {dayOfMonth(day)}
          </AppText>
        </View>
      </Touchable>
    );

  return (
    <View style={styles.calendar}>
      <MonthPager month={month} onChange={setMonth} />
      <View role="radiogroup" aria-label={formats.day(month, 'month')} style={styles.weeks}>
        {monthRows(month, weekStart).map((week, index) => (
          <View key={index} style={styles.week}>
            {week.map(cell)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useSheet = themedStyles((colors) => ({
  calendar: { marginHorizontal: -10 },
  // Room for six weeks, so that the arrows stay put from month to month.
  weeks: { minHeight: 264 },
  week: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0, alignItems: 'center' },
  disc: {
    minWidth: 38,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
  },
  today: { borderWidth: 1.5, borderColor: colors.actionText },
  chosen: { borderWidth: 0, backgroundColor: colors.chosen },
}));
