import { RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { feel } from '@Services/haptics';
import type { Task } from '@Types/model';
import { memo } from 'react';
import { View } from 'react-native';

import { Touchable } from '../Controls/Touchable';
import { Icon } from '../Icon';
import { TaskSummary } from './TaskSummary';
import { type FactOptions, useTaskFacts } from './useTaskFacts';

interface SelectableTaskCardProps extends FactOptions {
  task: Task;
  selected: boolean;
  onToggle(id: string): void;
}

export const SelectableTaskCard = memo(function SelectableTaskCard({
  task,
  selected,
  onToggle,
  ...options
}: SelectableTaskCardProps) {
  const styles = useSheet();
  const facts = useTaskFacts(task, options);
  const { solid, text, tile, card } = facts.tint;
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      label={facts.label}
      testID={`select-${task.id}`}
      onPress={() => {
        feel('tick');
        onToggle(task.id);
      }}
      style={[styles.card, { backgroundColor: card }, selected && styles.selected]}
    >
      <View
        style={[
          styles.mark,
          { borderColor: selected ? solid : text, backgroundColor: selected ? solid : tile },
        ]}
      >
        {selected && <Icon name="checkmark" size={18} tone="onFill" />}
      </View>
      <TaskSummary facts={facts} />
    </Touchable>
  );
});

const useSheet = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 13,
    minHeight: 64,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.action },
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
  },
}));
