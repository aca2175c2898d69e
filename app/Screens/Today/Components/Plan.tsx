import { openBacklogPicker } from '@Components/BacklogPicker/BacklogPicker';
import { Button } from '@Components/Controls/Button';
import { BricksDrawing } from '@Components/Drawings/BricksDrawing';
import { EmptyState } from '@Components/Layout/EmptyState';
import { SectionHeader } from '@Components/Layout/SectionHeader';
import type { Option } from '@Components/Overlays/OptionRow';
import type { Grip } from '@Components/Reorder/grip';
import { ReorderList } from '@Components/Reorder/ReorderList';
import { TaskCard } from '@Components/TaskCard/TaskCard';
import { TaskMenuButton } from '@Components/TaskCard/TaskMenuButton';
import { CARD_GAP } from '@Constants/Layout';
import { isTimed } from '@Planning/plan';
import { reorderPlan } from '@Stores/taskActions';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const PlanRow = memo(function PlanRow({ task, moves }: { task: Task; moves?: Option[] }) {
  return (
    <TaskCard task={task} showProject>
      <TaskMenuButton task={task} more={moves} />
    </TaskCard>
  );
});

const titleOf = (task: Task) => task.title;
const untimedRow = (task: Task, { moves }: Grip) => <PlanRow task={task} moves={moves} />;

export function Plan({ day, plan }: { day: Day; plan: Task[] }) {
  const { t } = useTranslation();
  const add = {
    title: t('task.addFromBacklog'),
    testID: 'add-from-backlog',
    onPress: () => openBacklogPicker(day),
  };

  if (plan.length === 0) {
    return (
      <EmptyState
        drawing={<BricksDrawing />}
        title={t('today.emptyTitle')}
        hint={t('today.emptyHint')}
      >
        <Button {...add} shape="pill" />
      </EmptyState>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('today.plan')}>
        <Button {...add} kind="link" icon="add" />
      </SectionHeader>
      <View style={styles.rows}>
        {plan.filter(isTimed).map((task) => (
          <PlanRow key={task.id} task={task} />
        ))}
        <ReorderList
          name="untimed-tasks"
          items={plan.filter((task) => !isTimed(task))}
          nameOf={titleOf}
          renderItem={untimedRow}
          onReorder={reorderPlan}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A section's heading brings its own space.
  section: { marginVertical: 2 - CARD_GAP },
  rows: { gap: CARD_GAP },
});
