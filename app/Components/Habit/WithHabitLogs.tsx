import { useTheme } from '@Contexts/ThemeContext';
import { useHabitLogs } from '@Hooks/useHabitLogs';
import type { HabitLog } from '@Planning/habits';
import { loadCheckedDays } from '@Stores/history';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../Controls/Button';
import { EmptyState } from '../Layout/EmptyState';

/** A read that succeeds unmounts it, so one that ends while it is still there has failed. */
function ReadingCheckIns() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [reading, setReading] = useState(true);
  useEffect(() => {
    if (reading) void loadCheckedDays().then(() => setReading(false));
  }, [reading]);

  return reading ? (
    <ActivityIndicator
      aria-label={t('habit.loading')}
      color={colors.secondary}
      style={styles.fill}
    />
  ) : (
    <EmptyState title={t('habit.loadFailed')} hint={t('habit.loadFailedHint')}>
      <Button shape="pill" title={t('common.retry')} onPress={() => setReading(true)} />
    </EmptyState>
  );
}

/** Holds its content back until the check-ins have been read, so that no wrong figure shows. */
export function WithHabitLogs({ children }: { children(logs: HabitLog[]): ReactNode }) {
  const logs = useHabitLogs();
  return logs ? children(logs) : <ReadingCheckIns />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
