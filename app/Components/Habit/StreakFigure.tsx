import { useTheme } from '@Contexts/ThemeContext';
import type { Habit } from '@Types/model';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';

interface StreakFigureProps {
  habit: Habit;
  count: number;
  testID: string;
}

export function StreakFigure({ habit, count, testID }: StreakFigureProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.figure}>
      <AppText size={34} color={useTheme().tint(habit.color).text} testID={testID}>
        {count}
      </AppText>
      <AppText size={14}>{t(`habit.unit.${habit.cadence}`, { count })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
});
