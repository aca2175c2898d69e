import { CARD_GAP, RADIUS } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import { themedStyles } from '@Hooks/themedStyles';
import { type HabitLog, weekProgress } from '@Planning/habits';
import { bestStreak, currentStreak } from '@Planning/streaks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { StreakFigure } from './StreakFigure';

function FigureTile({ title, children }: { title: string; children: ReactNode }) {
  const styles = useSheet();
  return (
    <View accessible style={styles.tile}>
      {children}
      <AppText size={12} tone="secondary" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

export function HabitFigures({ log }: { log: HabitLog }) {
  const { t } = useTranslation();
  const { habit } = log;
  const tint = useTheme().tint(habit.color);
  return (
    <View style={useSheet().tiles}>
      <FigureTile title={t('habitDetail.current')}>
        <StreakFigure habit={habit} count={currentStreak(log)} testID="detail-streak" />
      </FigureTile>
      <FigureTile title={t('habitDetail.best')}>
        <StreakFigure habit={habit} count={bestStreak(log)} testID="detail-best" />
      </FigureTile>
      <FigureTile title={t('habitDetail.thisWeek')}>
        <AppText size={34} color={tint.text} testID="detail-week">
          {t('habit.progress', weekProgress(log))}
        </AppText>
      </FigureTile>
    </View>
  );
}

const useSheet = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  title: { textAlign: 'center' },
}));
