import { AppText } from '@Components/AppText';
import { CheckButton } from '@Components/Controls/CheckButton';
import { Touchable } from '@Components/Controls/Touchable';
import { StreakFigure } from '@Components/Habit/StreakFigure';
import { useCadenceName } from '@Components/Habit/useCadenceName';
import { RADIUS, TARGET } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useWindow } from '@Hooks/useWindow';
import { type HabitLog, isChecked, weekProgress } from '@Planning/habits';
import { bestStreak, currentStreak } from '@Planning/streaks';
import { setHabitChecked } from '@Stores/habitActions';
import { memo } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { WeekDiscs } from './WeekDiscs';

const LEAST_NAME_WIDTH = 100;

interface HabitCardProps {
  log: HabitLog;
  /** Whether its detail is the one beside the list. Left out where a detail is its own screen. */
  expanded?: boolean;
  onOpen(habitId: string): void;
}

/** Its tile checks today, and the rest opens the habit. */
export const HabitCard = memo(function HabitCard({ log, expanded, onOpen }: HabitCardProps) {
  const { t } = useTranslation();
  const { textScale } = useWindow();
  const { habit } = log;
  const tint = useTheme().tint(habit.color);
  const cadence = useCadenceName(log);
  const streak = currentStreak(log);
  const best = bestStreak(log);
  const lengthOf = (count: number) => t(`habit.length.${habit.cadence}`, { count });
  const open = () => onOpen(habit.id);

  return (
    // A finger may land anywhere on the card. Keyboards and screen readers open it by its name.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={open}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: pressed ? tint.wash : tint.card },
        expanded && { borderColor: tint.text },
      ]}
    >
      <View style={styles.line}>
        <View style={[styles.near, { flexBasis: TARGET + LEAST_NAME_WIDTH * textScale }]}>
          <CheckButton
            label={t('habitList.checkToday', { name: habit.name })}
            testID={`habit-check-${habit.id}`}
            checked={isChecked(log.days, log.today)}
            tint={tint}
            onChange={(checked) => void setHabitChecked(habit.id, 'today', checked)}
          />
          <Touchable
            label={`${habit.name}. ${cadence}`}
            aria-expanded={expanded}
            testID={`habit-open-${habit.id}`}
            onPress={open}
            style={styles.words}
          >
            <AppText size={18} numberOfLines={2}>
              {habit.name}
            </AppText>
            <AppText size={14} tone="secondary">
              {cadence}
            </AppText>
          </Touchable>
        </View>
        <View
          accessible
          role="group"
          aria-label={t('habitList.streaks', { current: lengthOf(streak), best: lengthOf(best) })}
          style={styles.far}
        >
          <StreakFigure habit={habit} count={streak} testID={`habit-streak-${habit.id}`} />
          <AppText size={12} tone="secondary">
            <Trans
              t={t}
              i18nKey={`habitList.best.${habit.cadence}`}
              count={best}
              components={{ figure: <Text testID={`habit-best-${habit.id}`} /> }}
            />
          </AppText>
        </View>
      </View>
      <View style={styles.line}>
        <WeekDiscs log={log} />
        <AppText size={14} color={tint.text} style={styles.far}>
          {t('habitList.thisWeek', weekProgress(log))}
        </AppText>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: 8,
    marginBottom: 10,
    padding: 10,
    paddingTop: 8,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
    userSelect: 'none',
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  near: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingLeft: 12 },
  far: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
});
