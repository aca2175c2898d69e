import { LARGE_TEXT, RADIUS } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import { themedStyles } from '@Hooks/themedStyles';
import { useWindow } from '@Hooks/useWindow';
import { startOfMonth } from '@Planning/days';
import type { HabitLog } from '@Planning/habits';
import { periodsMetSince } from '@Planning/streaks';
import type { Day } from '@Types/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { YearMapRow } from './YearMapRow';

const MONTHS = 12;

interface YearMapProps {
  log: HabitLog;
  onChooseMonth(month: Day): void;
}

/** The heat map of this month and the eleven before it, with the share of days or weeks met. */
export const YearMap = memo(function YearMap({ log, onChooseMonth }: YearMapProps) {
  const { t } = useTranslation();
  const styles = useSheet();
  const tint = useTheme().tint(log.habit.color);
  const perRow = useWindow().textScale > LARGE_TEXT ? 3 : 6;
  const first = startOfMonth(log.today, 1 - MONTHS);
  const rows = Array.from({ length: MONTHS / perRow }, (_, row) =>
    Array.from({ length: perRow }, (_, column) => startOfMonth(first, row * perRow + column)),
  );
  const { met, due, percent } = periodsMetSince(log, first);

  return (
    <View testID="habit-year" style={styles.card}>
      <View style={styles.head}>
        <View style={styles.words}>
          <AppText role="heading" size={18}>
            {t('habitDetail.year')}
          </AppText>
          <AppText size={14} tone="secondary">
            {percent === null
              ? t('habitDetail.nothingDue')
              : t(`habitDetail.met.${log.habit.cadence}`, { met, count: due })}
          </AppText>
        </View>
        {percent !== null && (
          <AppText size={24} color={tint.text}>
            {t('habitDetail.share', { percent })}
          </AppText>
        )}
      </View>
      {rows.map((months) => (
        <YearMapRow key={months[0]} log={log} months={months} onChoose={onChooseMonth} />
      ))}
    </View>
  );
});

const useSheet = themedStyles((colors) => ({
  card: { gap: 8, padding: 10, borderRadius: RADIUS.card, backgroundColor: colors.card },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, padding: 4 },
  words: { flexGrow: 1, flexShrink: 1 },
}));
