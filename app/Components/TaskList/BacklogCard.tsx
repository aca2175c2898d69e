import { useToday } from '@Hooks/useDay';
import { isMissed } from '@Planning/plan';
import { feel } from '@Services/haptics';
import { toggleSelected, useBacklogStore } from '@Stores/backlogStore';
import { planTasks } from '@Stores/taskActions';
import type { Task } from '@Types/model';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Controls/Button';
import type { Option } from '../Overlays/OptionRow';
import { PointerClaim } from '../Reorder/PointerClaim';
import { SelectableTaskCard } from '../TaskCard/SelectableTaskCard';
import { TaskCard } from '../TaskCard/TaskCard';
import { TaskMenuButton } from '../TaskCard/TaskMenuButton';

function ReplanLink({ task }: { task: Task }) {
  const { t } = useTranslation();
  return (
    <Button
      kind="link"
      icon="sunny-outline"
      title={t('task.plan.today')}
      label={t('backlog.replan', { title: task.title })}
      onPress={() => void planTasks([task.id], 'today')}
    />
  );
}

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
  // The card changes under a finger that holds it, and lifting that finger must not tap it.
  const held = useRef(false);

  const hold = () => {
    held.current = true;
    feel('bump');
    toggleSelected(task.id);
  };
  const select: Option = {
    title: t('selection.several'),
    icon: 'checkmark-circle-outline',
    onPress: () => toggleSelected(task.id),
  };

  return (
    <PointerClaim claimed={held}>
      {selected === undefined ? (
        <TaskCard
          showDay
          task={task}
          onLongPress={selectable ? hold : undefined}
          action={missed && <ReplanLink task={task} />}
        >
          <TaskMenuButton task={task} more={selectable ? [select] : []} />
        </TaskCard>
      ) : (
        <SelectableTaskCard showDay task={task} selected={selected} onToggle={toggleSelected} />
      )}
    </PointerClaim>
  );
});
