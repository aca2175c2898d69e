import { RADIUS, TARGET } from '@Constants/Layout';
import { useNavigation } from '@react-navigation/native';
import { setTaskDone } from '@Stores/taskActions';
import type { Task } from '@Types/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckButton } from '../Controls/CheckButton';
import { Touchable } from '../Controls/Touchable';
import { TaskSummary } from './TaskSummary';
import { type FactOptions, useTaskFacts } from './useTaskFacts';

interface TaskCardProps extends FactOptions {
  task: Task;
  /** Controls at the card's far end. */
  children?: ReactNode;
  /** A link under the words. */
  action?: ReactNode;
  onLongPress?(): void;
}

/** Its tile completes or reopens the task, and the rest opens it. */
export function TaskCard({ task, children, action, onLongPress, ...options }: TaskCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = useTaskFacts(task, options);
  return (
    <View style={[styles.card, { backgroundColor: facts.tint.card }]}>
      <View style={styles.row}>
        <CheckButton
          label={t('task.complete', { title: task.title })}
          checked={facts.done}
          tint={facts.tint}
          onChange={(done) => void setTaskDone(task.id, done)}
        />
        <Touchable
          label={facts.label}
          onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
          onLongPress={onLongPress}
          style={[styles.body, !children && styles.last]}
        >
          <TaskSummary facts={facts} />
        </Touchable>
        {children}
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 10, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, minHeight: 64, paddingLeft: 12, paddingVertical: 10 },
  last: { paddingRight: 10 },
  action: {
    alignItems: 'flex-start',
    marginTop: -14,
    marginLeft: TARGET + 12,
    marginRight: TARGET,
    pointerEvents: 'box-none',
  },
});
