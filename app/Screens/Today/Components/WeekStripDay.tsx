import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { usePlan, useToday } from '@Hooks/useDay';
import { useFormats } from '@Hooks/useFormats';
import { dayOfMonth } from '@Planning/days';
import { selectDay } from '@Stores/dayStore';
import type { Day } from '@Types/time';
import { memo } from 'react';
import { View } from 'react-native';

import { useDayLoad } from '../hooks/useDayLoad';

interface WeekStripDayProps {
  day: Day;
  weekday: string;
  chosen: boolean;
}

export const WeekStripDay = memo(function WeekStripDay({
  day,
  weekday,
  chosen,
}: WeekStripDayProps) {
  const styles = useSheet();
  const today = useToday();
  const date = useFormats().day(day, 'full', today);
  const { load, over, words } = useDayLoad(day, date, usePlan(day));
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={words}
      testID={`day-${day}`}
      onPress={() => selectDay(day)}
      style={styles.day}
    >
      <AppText
        size={12}
        weight="semibold"
        tone={chosen ? 'text' : 'secondary'}
        style={styles.weekday}
      >
        {weekday}
      </AppText>
      <View style={[styles.disc, day === today && styles.today, chosen && styles.chosen]}>
        <AppText size={14} tone={chosen ? 'onFill' : 'text'} maxFontSizeMultiplier={2}>
          {dayOfMonth(day)}
        </AppText>
      </View>
      <View style={[styles.bar, styles.track]}>
        {load > 0 && (
          <View
            style={[styles.bar, over ? styles.over : styles.load, { width: `${load * 100}%` }]}
          />
        )}
        {over && <View style={[styles.bar, styles.over, styles.spill]} />}
      </View>
    </Touchable>
  );
});

const useSheet = themedStyles((colors) => ({
  day: { flex: 1, alignItems: 'center', gap: 4, paddingVertical: 2 },
  weekday: { letterSpacing: 0.8 },
  disc: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.actionText },
  chosen: { borderColor: colors.chosen, backgroundColor: colors.chosen },
  bar: { minWidth: 3, height: 3, borderRadius: 2 },
  track: { width: 24, backgroundColor: colors.line },
  load: { backgroundColor: colors.actionLight },
  over: { backgroundColor: colors.warning },
  // A drop past the end of the track tells an over-full day from a full one without colour.
  spill: { position: 'absolute', right: -5 },
}));
