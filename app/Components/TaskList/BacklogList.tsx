import { FAB_CLEARANCE } from '@Constants/Layout';
import { type BacklogGroup, groupBacklog } from '@Planning/backlog';
import { isFiltering, NO_FILTER, presetFrom } from '@Planning/search';
import { useNavigation } from '@react-navigation/native';
import { filterBacklog, toggleGroup, useBacklogStore } from '@Stores/backlogStore';
import type { Task } from '@Types/model';
import { type ReactElement, useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { BacklogCard } from './BacklogCard';
import { BacklogChips } from './BacklogChips';
import { GroupHeading } from './GroupHeading';
import { NoTasks } from './NoTasks';
import { SearchField } from './SearchField';
import { isTask, TaskList } from './TaskList';
import { useBacklogTasks, useFiling } from './useFilteredTasks';

interface BacklogListProps {
  wrapCard?(task: Task, card: ReactElement): ReactElement;
  /** Whether several tasks can be selected here. The parent then shows what to do with them. */
  selectable?: boolean;
}

/** Every open task under its area and project, with search and filters. It fills its parent. */
export function BacklogList({ wrapCard, selectable = false }: BacklogListProps) {
  const navigation = useNavigation();
  const filing = useFiling();
  const { open, filter, matches } = useBacklogTasks();
  const view = isFiltering(filter) ? 'matches' : 'all';
  const collapsed = useBacklogStore((state) => state.collapsed[view]);
  const create = () => navigation.navigate('TaskEditor', { preset: presetFrom(filter) });

  const rows = useMemo(
    () =>
      groupBacklog(matches, filing).flatMap((group) =>
        collapsed.includes(group.id) ? [group] : [group, ...group.tasks],
      ),
    [matches, filing, collapsed],
  );

  const renderRow = useCallback(
    (row: Task | BacklogGroup) => {
      if (!isTask(row)) {
        return (
          <GroupHeading
            group={row}
            collapsed={collapsed.includes(row.id)}
            onPress={() => toggleGroup(view, row.id)}
          />
        );
      }
      const card = <BacklogCard task={row} selectable={selectable} />;
      return <View testID={`backlog-task-${row.id}`}>{wrapCard?.(row, card) ?? card}</View>;
    },
    [collapsed, view, selectable, wrapCard],
  );

  return (
    <TaskList
      testID="backlog-list"
      rows={rows}
      renderRow={renderRow}
      query={JSON.stringify(filter)}
      clearance={FAB_CLEARANCE}
      controls={
        <View>
          <SearchField
            testID="backlog-search"
            text={filter.search}
            onChange={(search) => filterBacklog({ search })}
          />
          <BacklogChips filter={filter} />
        </View>
      }
      empty={
        <NoTasks
          list="backlog"
          filtered={open.length > 0}
          onCreate={create}
          onClear={() => filterBacklog(NO_FILTER)}
        />
      }
    />
  );
}
