import { AddButton } from '@Components/Controls/AddButton';
import { Button } from '@Components/Controls/Button';
import { StreakDrawing } from '@Components/Habit/HabitDrawings';
import { EmptyState } from '@Components/Layout/EmptyState';
import { RowList } from '@Components/Layout/RowList';
import { FAB_CLEARANCE, GUTTER } from '@Constants/Layout';
import type { HabitLog } from '@Planning/habits';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { HabitCard } from './HabitCard';

interface HabitListProps {
  /** Archived ones too, which it leaves out. */
  logs: HabitLog[];
  /** The habit that is open beside the list. */
  chosenId?: string;
  onOpen(habitId: string): void;
  onAdded(habitId: string): void;
}

export function HabitList({ logs, chosenId, onOpen, onAdded }: HabitListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const active = useMemo(() => logs.filter(({ habit }) => !habit.archived), [logs]);
  const list = useRef<FlashListRef<HabitLog>>(null);
  const known = useRef(logs.length);
  const add = () => navigation.navigate('HabitEditor', {});

  // A new habit joins the end of the list, which may be out of sight.
  useFocusEffect(
    useCallback(() => {
      const added = logs[known.current];
      known.current = logs.length;
      if (!added) return;
      onAdded(added.habit.id);
      list.current?.scrollToEnd({ animated: false });
    }, [logs, onAdded]),
  );

  if (active.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          drawing={<StreakDrawing />}
          title={t('habitList.empty')}
          hint={t('habitList.emptyHint')}
        >
          <Button shape="pill" icon="add" title={t('habit.new')} testID="add-habit" onPress={add} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <>
      <RowList
        ref={list}
        data={active}
        keyExtractor={({ habit }) => habit.id}
        renderItem={({ item }) => (
          <HabitCard
            log={item}
            expanded={chosenId === undefined ? undefined : item.habit.id === chosenId}
            onOpen={onOpen}
          />
        )}
        contentContainerStyle={styles.cards}
      />
      <AddButton label={t('habit.new')} testID="add-habit" onPress={add} />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  cards: { paddingHorizontal: GUTTER, paddingBottom: FAB_CLEARANCE },
});
