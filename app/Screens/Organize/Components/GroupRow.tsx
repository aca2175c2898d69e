import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import type { Group, GroupTable } from '@Planning/groups';
import { useDataStore } from '@Stores/dataStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGroupLink } from '../hooks/useGroupLink';
import { useSheet } from '../styles';
import { GroupMenuButton } from './GroupMenuButton';

interface GroupRowProps {
  table: GroupTable;
  row: Group;
  /** The control at the row's far end. */
  children: ReactNode;
}

/** A project or a tag. */
export function GroupRow({ table, row, children }: GroupRowProps) {
  const styles = useSheet();
  const areaId = 'areaId' in row ? row.areaId : null;
  const areaName = useDataStore((data) => data.areas.find(({ id }) => id === areaId)?.name);
  const { facts, link } = useGroupLink(table, row, areaName);
  return (
    <View style={styles.row}>
      <Touchable {...link} style={styles.rowLink}>
        <View style={[styles.swatch, { backgroundColor: row.color }]} />
        <View style={styles.fill}>
          <AppText>{row.name}</AppText>
          <AppText size={12} tone="secondary">
            {facts}
          </AppText>
        </View>
      </Touchable>
      <GroupMenuButton table={table} row={row} />
      {children}
    </View>
  );
}
