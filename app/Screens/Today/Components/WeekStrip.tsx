import { DaySwipe } from '@Components/Day/DaySwipe';
import { GUTTER, TARGET } from '@Constants/Layout';
import { useSettings } from '@Hooks/useData';
import { useFormats } from '@Hooks/useFormats';
import { useWindow } from '@Hooks/useWindow';
import { weekdayOrder, weekOf } from '@Planning/days';
import type { Day } from '@Types/time';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekStripDay } from './WeekStripDay';

const LETTER_WIDTH = 9;

/** Short names, or initials where a language's are too long or the text too large. */
function useWeekdayNames(): string[] {
  const formats = useFormats();
  const { weekStart } = useSettings();
  const { textScale } = useWindow();
  return useMemo(() => {
    const namesOf = (width: 'short' | 'narrow') =>
      weekdayOrder(weekStart).map((weekday) => formats.weekday(weekday, width));
    const short = namesOf('short');
    const fit = short.every((name) => name.length * LETTER_WIDTH * textScale <= TARGET);
    return fit ? short : namesOf('narrow');
  }, [formats, weekStart, textScale]);
}

/** The week of `day`, with each day's load. A swipe on it turns a whole week. */
export function WeekStrip({ day }: { day: Day }) {
  const formats = useFormats();
  const { weekStart } = useSettings();
  const names = useWeekdayNames();
  return (
    <DaySwipe name="week-swipe" days={7} style={styles.strip}>
      <View role="radiogroup" aria-label={formats.day(day, 'month')} style={styles.week}>
        {weekOf(day, weekStart).map((each, index) => (
          <WeekStripDay key={index} day={each} weekday={names[index] ?? ''} chosen={each === day} />
        ))}
      </View>
    </DaySwipe>
  );
}

const styles = StyleSheet.create({
  // It reaches into the gutter, so that seven targets fit the narrowest phone.
  strip: { marginHorizontal: 6 - GUTTER },
  week: { flexDirection: 'row' },
});
