import { AddButton } from '@Components/Controls/AddButton';
import { Page } from '@Components/Layout/Page';
import { BacklogList } from '@Components/TaskList/BacklogList';
import { useBacklogTasks } from '@Components/TaskList/useFilteredTasks';
import { presetFrom } from '@Planning/search';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BacklogHeader, SelectionHeader } from './Components/Headers';
import { SelectionBar } from './Components/SelectionBar';
import { useSelection } from './hooks/useSelection';

export function Backlog() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { open, filter, matches } = useBacklogTasks();
  const selected = useSelection(open);

  return (
    <Page tab>
      {selected ? (
        <SelectionHeader selected={selected} matches={matches} />
      ) : (
        <BacklogHeader canSelect={open.length > 0} />
      )}
      {/* With no rows, the list has a "+" of its own. */}
      {!selected && matches.length > 0 && (
        <AddButton
          label={t('task.new')}
          testID="backlog-add"
          onPress={() =>
            navigation.navigate('TaskEditor', { preset: presetFrom({ ...filter, search: '' }) })
          }
        />
      )}
      <BacklogList selectable />
      {selected && <SelectionBar selected={selected} matches={matches} />}
    </Page>
  );
}
