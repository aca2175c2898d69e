import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { editGroup } from '@Components/GroupEditor/GroupEditor';
import { Icon } from '@Components/Icon';
import { SectionHeader } from '@Components/Layout/SectionHeader';
import type { Grip } from '@Components/Reorder/grip';
import { ReorderList } from '@Components/Reorder/ReorderList';
import { useWindow } from '@Hooks/useWindow';
import type { Group, GroupTable } from '@Planning/groups';
import { useDataStore } from '@Stores/dataStore';
import { reorderGroups } from '@Stores/organizeActions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { useSheet } from '../styles';
import { ArchivedProjects } from './ArchivedProjects';
import { AreaTile } from './AreaTile';
import { GroupRow } from './GroupRow';

const ICONS = {
  areas: 'albums-outline',
  projects: 'folder-outline',
  tags: 'pricetag-outline',
} as const;

/** Beyond it, half a phone is too narrow for a word of an area's name. */
const TWO_TILE_TEXT_SCALE = 1.3;

export function GroupSection({ table }: { table: GroupTable }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const { textScale } = useWindow();
  const rows = useDataStore(
    useShallow((data): Group[] =>
      table === 'projects' ? data.projects.filter(({ archived }) => !archived) : data[table],
    ),
  );
  const tiles = table === 'areas';

  const renderItem = (row: Group, grip: Grip) =>
    tiles ? (
      <AreaTile area={row} grip={grip} />
    ) : (
      <GroupRow table={table} row={row}>
        {grip.handle}
      </GroupRow>
    );

  return (
    <View>
      <SectionHeader title={t(`organize.${table}.title`)}>
        <Button
          kind="link"
          icon="add"
          title={t(`organize.${table}.new`)}
          testID={`new-${table}`}
          onPress={() => void editGroup(table)}
        />
      </SectionHeader>
      {rows.length === 0 ? (
        <View style={styles.vacancy}>
          <Icon name={ICONS[table]} size={22} tone="secondary" />
          <AppText size={14} tone="secondary" weight="regular" style={styles.fill}>
            {t(`organize.${table}.purpose`)}
          </AppText>
        </View>
      ) : (
        <ReorderList
          name={`reorder-${table}`}
          items={rows}
          nameOf={(row) => row.name}
          renderItem={renderItem}
          onReorder={(ids) => reorderGroups(table, ids)}
          handles={!tiles}
          columns={tiles && textScale <= TWO_TILE_TEXT_SCALE ? 2 : 1}
        />
      )}
      {table === 'projects' && <ArchivedProjects />}
    </View>
  );
}
