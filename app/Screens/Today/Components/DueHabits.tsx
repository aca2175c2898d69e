import { AppText } from '@Components/AppText';
import { SectionHeader } from '@Components/Layout/SectionHeader';
import { CARD_GAP } from '@Constants/Layout';
import { useToday } from '@Hooks/useDay';
import { useDueHabits } from '@Hooks/useDueHabits';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DueHabitsChip } from './DueHabitsChip';

/** The heading and chips of the habits that are due on `day`. It adds no gutter. */
export function DueHabits({ day }: { day: Day }) {
  const { t } = useTranslation();
  const today = useToday();
  const due = useDueHabits(day);
  if (due.length === 0) return null;

  const progress = { done: due.filter(({ checked }) => checked).length, target: due.length };
  return (
    <View testID="due-habits">
      <SectionHeader title={t('tabs.habits')}>
        <AppText size={14} tone={progress.done === progress.target ? 'successText' : 'secondary'}>
          {t('habit.progress', progress)}
        </AppText>
      </SectionHeader>
      <View style={styles.chips}>
        {due.map((each) => (
          <DueHabitsChip
            key={each.habit.id}
            {...each}
            when={day === today ? 'today' : day}
            disabled={day > today}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
