import { AppText } from '@Components/AppText';
import { openBacklogPicker } from '@Components/BacklogPicker/BacklogPicker';
import { Button } from '@Components/Controls/Button';
import { useEventsOn } from '@Hooks/useDay';
import { useFormats } from '@Hooks/useFormats';
import { addDays } from '@Planning/days';
import { isOpen, isTimed } from '@Planning/plan';
import { nextFrom } from '@Planning/progress';
import { planTasks } from '@Stores/taskActions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SplitRow } from './SplitRow';
import type { DayPlanProps } from './types';
import { useDayPhase } from './useDayPhase';

function useOutlook({ day, plan }: DayPlanProps): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const events = useEventsOn(day);
  const { gone, ahead, over } = useDayPhase(day);
  const next = nextFrom(gone, plan, events?.timed ?? []);
  if (next) {
    return t(ahead ? 'live.first' : 'live.next', {
      time: formats.time(next.start),
      title: next.title || t('live.untitled'),
    });
  }
  if (plan.length === 0) return t('live.noTasks');
  const open = plan.filter(isOpen);
  const untimed = open.filter((task) => !isTimed(task)).length;
  return untimed > 0 && !over
    ? t('live.needTime', { count: untimed })
    : t('live.doneOf', { count: plan.length, done: plan.length - open.length });
}

/** A day ahead can be filled, and what a finished day leaves behind can be taken along. */
function NextStep({ day, plan }: DayPlanProps) {
  const { t } = useTranslation();
  const { today, gone, ahead, over } = useDayPhase(day);
  if (ahead) {
    return (
      <Button
        kind="link"
        icon="add"
        title={t('live.addTasks')}
        onPress={() => openBacklogPicker(day)}
      />
    );
  }
  const leftBehind = plan
    .filter((task) => isOpen(task) && (!isTimed(task) || task.startMin < gone))
    .map(({ id }) => id);
  if (!over || leftBehind.length === 0) return null;
  return (
    <Button
      shape="small"
      title={t(day < today ? 'task.move.today' : 'task.move.tomorrow')}
      onPress={() => void planTasks(leftBehind, day < today ? 'today' : addDays(day, 1))}
    />
  );
}

/** The card while no task is in progress. `children` is its headline. */
export function DayOutlook({ children, ...props }: DayPlanProps & { children: ReactNode }) {
  const outlook = useOutlook(props);
  return (
    <SplitRow controls={<NextStep {...props} />}>
      <View style={styles.words}>
        <AppText size={14} numberOfLines={3}>
          {outlook}
        </AppText>
        {children}
      </View>
    </SplitRow>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
