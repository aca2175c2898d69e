import { SectionHeader } from '@Components/Layout/SectionHeader';
import { TaskCard } from '@Components/TaskCard/TaskCard';
import { isTask } from '@Components/TaskList/TaskList';
import { useDayName } from '@Hooks/useFormats';
import type { DoneDay } from '@Planning/backlog';
import type { Task } from '@Types/model';
import { memo } from 'react';
import { View } from 'react-native';

export const DoneRow = memo(function DoneRow({ row }: { row: Task | DoneDay }) {
  const dayName = useDayName();
  return isTask(row) ? (
    <View testID={`done-task-${row.id}`}>
      <TaskCard showProject task={row} />
    </View>
  ) : (
    <SectionHeader title={dayName(row.id, 'full')} />
  );
});
