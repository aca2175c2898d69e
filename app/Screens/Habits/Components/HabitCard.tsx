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
import { StyleSheet, Text, View } from 'react-native';

import { WeekDiscs } from './WeekDiscs';

const PADDING = 10;
const LEAST_NAME_WIDTH = 90;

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
  const week = weekProgress(log);
  const lengthOf = (count: number) => t(`habit.length.${habit.cadence}`, { count });

  return (
    <View
      style={[styles.card, { backgroundColor: tint.card }, expanded && { borderColor: tint.text }]}
    >
      <View style={styles.check}>
        <CheckButton
          label={t('habitList.checkToday', { name: habit.name })}
          testID={`habit-check-${habit.id}`}
          checked={isChecked(log.days, log.today)}
          tint={tint}
          onChange={(checked) => void setHabitChecked(habit.id, 'today', checked)}
        />
      </View>
      <Touchable
        label={t('habitList.summary', {
          ...week,
          name: habit.name,
          cadence,
          current: lengthOf(streak),
          best: lengthOf(best),
        })}
        aria-expanded={expanded}
        testID={`habit-open-${habit.id}`}
        onPress={() => onOpen(habit.id)}
        style={styles.body}
      >
        <View style={styles.line}>
          <View style={[styles.words, { flexBasis: LEAST_NAME_WIDTH * textScale }]}>
            <AppText size={18} numberOfLines={2}>
              {habit.name}
            </AppText>
            <AppText size={14} tone="secondary">
              {cadence}
            </AppText>
          </View>
          <View style={styles.far}>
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
            {t('habitList.thisWeek', week)}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 10, borderRadius: RADIUS.card, borderWidth: 2, borderColor: 'transparent' },
  // It lies over the card's own button, since one control may not hold another.
  check: { position: 'absolute', top: PADDING + 3, left: PADDING, zIndex: 1 },
  body: { gap: 8, padding: PADDING, paddingTop: PADDING - 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TARGET + 10,
    marginLeft: TARGET + 12,
  },
  far: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
});
