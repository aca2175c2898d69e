import { Button } from '@Components/Controls/Button';
import { KeptFlameDrawing } from '@Components/Habit/HabitDrawings';
import { WithHabitLogs } from '@Components/Habit/WithHabitLogs';
import { EmptyState } from '@Components/Layout/EmptyState';
import { Page } from '@Components/Layout/Page';
import { PageHeader } from '@Components/Layout/PageHeader';
import { RowList } from '@Components/Layout/RowList';
import { GUTTER } from '@Constants/Layout';
import type { HabitLog } from '@Planning/habits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ArchivedHabitRow } from './Components/ArchivedHabitRow';

function ArchivedList({ logs }: { logs: HabitLog[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return logs.length === 0 ? (
    <ScrollView contentContainerStyle={styles.empty}>
      <EmptyState
        drawing={<KeptFlameDrawing />}
        title={t('habitArchive.empty')}
        hint={t('habitArchive.emptyHint')}
      >
        <Button shape="pill" title={t('habitArchive.back')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollView>
  ) : (
    <RowList
      data={logs}
      keyExtractor={({ habit }) => habit.id}
      renderItem={({ item }) => <ArchivedHabitRow log={item} />}
      contentContainerStyle={styles.rows}
    />
  );
}

export function ArchivedHabits() {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader back title={t('habitArchive.title')} />
      <WithHabitLogs>
        {(logs) => <ArchivedList logs={logs.filter(({ habit }) => habit.archived)} />}
      </WithHabitLogs>
    </Page>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  rows: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
