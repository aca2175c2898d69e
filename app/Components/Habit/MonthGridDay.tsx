import { useFormats } from '@Hooks/useFormats';
import { dayOfMonth, weekdayOf } from '@Planning/days';
import { isScheduled } from '@Planning/habits';
import { feel } from '@Services/haptics';
import { setHabitChecked } from '@Stores/habitActions';
import type { Habit } from '@Types/model';
import type { Day } from '@Types/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Touchable } from '../Controls/Touchable';

interface MonthGridDayProps {
  habit: Habit;
  day: Day;
  today: Day;
  checked: boolean;
  ink: string;
}

export const MonthGridDay = memo(function MonthGridDay({
  habit,
  day,
  today,
  checked,
  ink,
}: MonthGridDayProps) {
  const { t } = useTranslation();
  const written = useFormats().day(day, 'full', today);
  const date = day === today ? t('habitDetail.today', { date: written }) : written;
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      label={isScheduled(habit, weekdayOf(day)) ? date : t('habitDetail.unscheduled', { date })}
      testID={`habit-day-${day}`}
      disabled={day > today}
      onPress={() => {
        feel('tick');
        void setHabitChecked(habit.id, day, !checked);
      }}
      style={styles.target}
    >
      {/* Seven numbers share a row, which holds no more than twice their size. */}
      <AppText size={14} color={ink} maxFontSizeMultiplier={2}>
        {dayOfMonth(day)}
      </AppText>
      {day === today && <View style={[styles.todayBar, { backgroundColor: ink }]} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // A future day has no disc, which says enough: its number is not dimmed.
  target: { alignItems: 'center', opacity: 1 },
  todayBar: { width: 12, height: 3, marginBottom: -3, borderRadius: 2 },
});
