import { i18n } from '@Locales/i18n';
import { placesInOrder } from '@Planning/backlog';
import { useDataStore } from '@Stores/dataStore';

import { editGroup } from '../GroupEditor/GroupEditor';
import { openMenu } from '../Overlays/menu';
import type { Option } from '../Overlays/OptionRow';

/** Offers a new project, the Inbox, which is null, and every project that is not archived. */
export const chooseProject = (
  title: string,
  current: string | null | undefined,
  onChoose: (id: string | null) => void,
): void =>
  openMenu(title, [
    {
      title: i18n.t('organize.projects.new'),
      icon: 'add',
      testID: 'add-project',
      onPress: () => void editGroup('projects').then((id) => id && onChoose(id)),
    },
    ...placesInOrder(useDataStore.getState())
      .filter(({ project }) => !project?.archived)
      .map(({ project, area }): Option => {
        const id = project?.id ?? null;
        return {
          title: project?.name ?? i18n.t('common.inbox'),
          detail: area?.name,
          icon: project ? undefined : 'file-tray-outline',
          color: project?.color,
          chosen: id === current,
          onPress: () => onChoose(id),
        };
      }),
  ]);
