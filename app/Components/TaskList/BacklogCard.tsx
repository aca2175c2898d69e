import { useToday } from '@Hooks/useDay';
import { isMissed } from '@Planning/plan';
import { feel } from '@Services/haptics';
import { toggleSelected, useBacklogStore } from '@Stores/backlogStore';
import { planTasks } from '@Stores/taskActions';
import type { Task } from '@Types/model';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Controls/Button';
import type { Option } from '../Overlays/OptionRow';
import { SelectableTaskCard } from '../TaskCard/SelectableTaskCard';
import { TaskCard } from '../TaskCard/TaskCard';
import { TaskMenuButton } from '../TaskCard/TaskMenuButton';

interface BacklogCardProps {
  task: Task;
  selectable: boolean;
}

export const BacklogCard = memo(function BacklogCard({ task, selectable }: BacklogCardProps) {
  const { t } = useTranslation();
  const missed = isMissed(task, useToday());
  const selected = useBacklogStore(({ selection }) =>
    selectable ? selection?.has(task.id) : undefined,
  );
  if (selected !== undefined) {
    return <SelectableTaskCard showDay task={task} selected={selected} onToggle={toggleSelected} />;
  }

  const select: Option = {
    title: t('selection.several'),
    icon: 'checkmark-circle-outline',
    onPress() {
      feel('tick');
      toggleSelected(task.id);
    },
  };
  return (
    <TaskCard
      showDay
      task={task}
      onLongPress={selectable ? select.onPress : undefined}
      action={
        missed && (
          <Button
            kind="link"
            icon="sunny-outline"
            title={t('task.plan.today')}
            label={t('backlog.replan', { title: task.title })}
            onPress={() => void planTasks([task.id], 'today')}
          />
        )
      }
    >
      <TaskMenuButton task={task} more={selectable ? [select] : []} />
    </TaskCard>
  );
});
