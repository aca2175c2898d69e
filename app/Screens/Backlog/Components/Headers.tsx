import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import type { IconName } from '@Components/Icon';
import { PageHeader } from '@Components/Layout/PageHeader';
import { useWindow } from '@Hooks/useWindow';
import { useNavigation } from '@react-navigation/native';
import { selectTasks, stopSelecting } from '@Stores/backlogStore';
import type { Task } from '@Types/model';
import { useTranslation } from 'react-i18next';

import { useBacklogSheet } from '../styles';

/** In a window any narrower, for its text size, words beside the title would break. */
const WORDS_WIDTH = 350;

interface HeaderLinkProps {
  title: string;
  label?: string;
  icon: IconName;
  testID: string;
  onPress(): void;
}

function HeaderLink({ title, label = title, icon, ...rest }: HeaderLinkProps) {
  const styles = useBacklogSheet();
  const { width, textScale } = useWindow();
  return width / textScale >= WORDS_WIDTH ? (
    <Button {...rest} kind="link" title={title} label={label} style={styles.headerLink} />
  ) : (
    <IconButton {...rest} icon={icon} label={label} />
  );
}

export function BacklogHeader({ canSelect }: { canSelect: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PageHeader
      title={t('tabs.backlog')}
      left={
        canSelect && (
          <HeaderLink
            title={t('selection.start')}
            icon="checkbox-outline"
            testID="backlog-select"
            onPress={() => selectTasks([])}
          />
        )
      }
      right={
        <IconButton
          icon="checkmark-done"
          label={t('doneTasks.title')}
          testID="open-done-tasks"
          onPress={() => navigation.navigate('DoneTasks')}
        />
      }
    />
  );
}

export interface SelectionProps {
  selected: Task[];
  /** The tasks that the filter lets through. */
  matches: Task[];
}

export function SelectionHeader({ selected, matches }: SelectionProps) {
  const { t } = useTranslation();
  const count = selected.length;
  const withMatches = [...new Set([...selected, ...matches])].map(({ id }) => id);
  const complete = count > 0 && withMatches.length === count;
  const choice = complete ? 'none' : 'all';
  return (
    <PageHeader
      title={t('selection.count', { count })}
      left={<IconButton icon="close" label={t('selection.stop')} onPress={stopSelecting} />}
      right={
        <HeaderLink
          title={t(`selection.${choice}Short`)}
          label={t(`selection.${choice}`)}
          icon={complete ? 'checkbox' : 'checkbox-outline'}
          testID="selection-all"
          onPress={() => selectTasks(complete ? [] : withMatches)}
        />
      }
    />
  );
}
