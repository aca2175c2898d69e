import { type Group, type GroupTable, openTaskCount } from '@Planning/groups';
import { unbroken } from '@Planning/text';
import { useNavigation } from '@react-navigation/native';
import { showInBacklog } from '@Stores/backlogStore';
import { useDataStore } from '@Stores/dataStore';
import { useTranslation } from 'react-i18next';

const FILTER_FIELDS = { areas: 'areaIds', projects: 'projectIds', tags: 'tagIds' } as const;

/** A group's line of facts, which ends in its count, and the control that leads to its tasks. */
export function useGroupLink(table: GroupTable, { id, name }: Group, firstFact?: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useDataStore((data) => openTaskCount(data, table, id));
  const tasks = count === 0 ? t('organize.noTasks') : t('organize.taskCount', { count });
  const lead = firstFact === undefined ? [] : [firstFact];
  return {
    // The count goes to the next line whole.
    facts: [...lead, unbroken(tasks)].join(' · '),
    link: {
      label: [name, ...lead, tasks].join(', '),
      accessibilityHint: t('organize.showsTasks'),
      testID: `group-${id}`,
      onPress() {
        showInBacklog({ [FILTER_FIELDS[table]]: [id] });
        navigation.navigate('Tabs', { screen: 'Backlog' });
      },
    },
  };
}
