import { editGroup } from '@Components/GroupEditor/GroupEditor';
import { confirm } from '@Components/Overlays/confirm';
import { openMenu } from '@Components/Overlays/menu';
import type { Option } from '@Components/Overlays/OptionRow';
import { i18n } from '@Locales/i18n';
import type { Group, GroupTable } from '@Planning/groups';
import { useDataStore } from '@Stores/dataStore';
import {
  archiveProject,
  countMembers,
  deleteGroup,
  moveProject,
  restoreProject,
} from '@Stores/organizeActions';
import type { Project } from '@Types/model';

async function askToDelete(table: GroupTable, { id, name }: Group) {
  const count = await countMembers(table, id);
  if (count === undefined) return;
  const agreed = await confirm({
    title: i18n.t('common.deleteNamed', { name }),
    message:
      count === 0
        ? i18n.t(`organize.${table}.deleteUnused`)
        : i18n.t(`organize.${table}.deleteUsed`, { count }),
    action: i18n.t('common.delete'),
    danger: true,
  });
  if (agreed) await deleteGroup(table, id);
}

function chooseArea(project: Project) {
  const none = { id: null, name: i18n.t('organize.noArea'), color: undefined };
  openMenu(
    i18n.t('organize.moveToArea'),
    [...useDataStore.getState().areas, none].map(({ id, name, color }) => ({
      title: name,
      color,
      chosen: id === project.areaId,
      onPress: () => void moveProject(project.id, id),
    })),
  );
}

function projectOptions(project: Project): Option[] {
  const { id, archived } = project;
  const move: Option = {
    title: i18n.t('organize.moveToArea'),
    icon: 'albums-outline',
    testID: 'move-project',
    onPress: () => chooseArea(project),
  };
  const shelve: Option = {
    title: i18n.t(archived ? 'common.restore' : 'common.archive'),
    icon: archived ? 'arrow-undo-outline' : 'archive-outline',
    onPress: () => void (archived ? restoreProject(id) : archiveProject(id)),
  };
  return useDataStore.getState().areas.length > 0 ? [move, shelve] : [shelve];
}

/** `moves` are for an item that has no handle to offer them. */
export const openGroupMenu = (table: GroupTable, row: Group, moves: Option[] = []): void =>
  openMenu(row.name, [
    {
      title: i18n.t('common.edit'),
      icon: 'create-outline',
      testID: 'edit-group',
      onPress: () => void editGroup(table, row),
    },
    ...('archived' in row ? projectOptions(row) : []),
    ...moves,
    {
      title: i18n.t('common.delete'),
      icon: 'trash-outline',
      danger: true,
      testID: 'delete-group',
      onPress: () => void askToDelete(table, row),
    },
  ]);
