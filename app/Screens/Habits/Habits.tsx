import { IconButton } from '@Components/Controls/IconButton';
import { HabitOverview } from '@Components/Habit/HabitOverview';
import { WithHabitLogs } from '@Components/Habit/WithHabitLogs';
import { Page } from '@Components/Layout/Page';
import { PageHeader } from '@Components/Layout/PageHeader';
import { useHabitLogs } from '@Hooks/useHabitLogs';
import { useWindow } from '@Hooks/useWindow';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HabitList } from './Components/HabitList';
import { useSheet } from './styles';

export function Habits() {
  const { t } = useTranslation();
  const styles = useSheet();
  const navigation = useNavigation();
  const { wide } = useWindow();
  const [chosenId, setChosenId] = useState<string>();
  const active = useHabitLogs()?.filter(({ habit }) => !habit.archived) ?? [];
  const beside = wide
    ? (active.find(({ habit }) => habit.id === chosenId) ?? active[0])
    : undefined;
  const openDetail = useCallback(
    (habitId: string) => navigation.navigate('HabitDetail', { habitId }),
    [navigation],
  );

  return (
    <Page tab full={beside !== undefined}>
      <View style={styles.panes}>
        <View style={beside ? styles.list : styles.whole}>
          <PageHeader
            title={t('tabs.habits')}
            right={
              <IconButton
                icon="archive-outline"
                label={t('habitArchive.title')}
                testID="archived-habits"
                onPress={() => navigation.navigate('ArchivedHabits')}
              />
            }
          />
          <WithHabitLogs>
            {(logs) => (
              <HabitList
                logs={logs}
                chosenId={beside?.habit.id}
                onOpen={wide ? setChosenId : openDetail}
                onAdded={setChosenId}
              />
            )}
          </WithHabitLogs>
        </View>
        {beside && (
          <View style={styles.detail}>
            <HabitOverview key={beside.habit.id} log={beside} />
          </View>
        )}
      </View>
    </Page>
  );
}
