import { GUTTER } from '@Constants/Layout';
import { NO_FILTER, presetFrom } from '@Planning/search';
import type { Task, TaskFields, TaskFilter } from '@Types/model';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../Controls/Chip';
import { IconButton } from '../Controls/IconButton';
import { choicesOf, FACETS, openFacet } from './facets';
import { NoTasks } from './NoTasks';
import { SearchField } from './SearchField';
import { TaskList } from './TaskList';
import { useFiling, useFilteredTasks } from './useFilteredTasks';

interface FacetChipsProps {
  filter: TaskFilter;
  onChange(changed: Partial<TaskFilter>): void;
}

function FacetChips({ filter, onChange }: FacetChipsProps) {
  const { t } = useTranslation();
  const filing = useFiling();
  return FACETS.map((facet) => {
    const names = choicesOf(facet, filing)
      .filter(({ id }) => filter[facet].includes(id))
      .map(({ name }) => name);
    const kind = t(`filters.${facet}.name`);
    const title =
      names.length > 1 ? t(`filters.${facet}.chosen`, { count: names.length }) : names[0];
    return (
      <Chip
        key={facet}
        role="button"
        title={title ?? kind}
        label={title ? t('filters.active', { kind, chosen: title }) : kind}
        chosen={names.length > 0}
        trailingIcon="chevron-down"
        testID={`filter-${facet}`}
        onPress={() => openFacet({ facet, filter, onChange })}
      />
    );
  });
}

interface TaskFinderProps {
  tasks: readonly Task[];
  renderTask(task: Task): ReactElement;
  /** `preset` is what the user looked for. Its title is empty when nothing was typed. */
  onCreate(preset: Partial<TaskFields>): void;
  /** Stands above the search field. */
  children?: ReactNode;
}

/** Search, filters and a flat list, for a tall sheet. */
export function TaskFinder({ tasks, renderTask, onCreate, children }: TaskFinderProps) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(NO_FILTER);
  const { filter, matches } = useFilteredTasks(tasks, wanted);
  const change = (changed: Partial<TaskFilter>) => setWanted((last) => ({ ...last, ...changed }));
  const create = () => onCreate(presetFrom(filter));

  return (
    <TaskList
      testID="finder-list"
      rows={matches}
      renderRow={renderTask}
      query={JSON.stringify(filter)}
      controls={
        <View>
          {children}
          {tasks.length > 0 && (
            <>
              <SearchField
                testID="finder-search"
                text={filter.search}
                onChange={(search) => change({ search })}
              />
              <View style={styles.row}>
                <View style={styles.chips}>
                  <FacetChips filter={filter} onChange={change} />
                </View>
                {matches.length > 0 && (
                  <IconButton
                    icon="add"
                    label={t('task.new')}
                    testID="finder-add"
                    onPress={create}
                    style={styles.add}
                  />
                )}
              </View>
            </>
          )}
        </View>
      }
      empty={
        <NoTasks
          list="finder"
          filtered={tasks.length > 0}
          onCreate={create}
          onClear={() => setWanted(NO_FILTER)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 2,
  },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  add: { marginRight: -4 },
});
