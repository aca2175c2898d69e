import { CARD_GAP, GUTTER } from '@Constants/Layout';
import { useWindow } from '@Hooks/useWindow';
import { type FlashListRef } from '@shopify/flash-list';
import type { Task } from '@Types/model';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RowList } from '../Layout/RowList';

/** A task, or a heading between tasks. */
interface Keyed {
  id: string;
}

interface TaskListProps<Row> {
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
  /** The search field and filters. They keep their own gutter. */
  controls: ReactElement;
  /** What the rows answer. When it changes, the list returns to its top. */
  query: string;
  empty: ReactElement | null;
  footer?: ReactElement | null;
  /** Room at the end, for what floats over the list. */
  clearance?: number;
  onEndReached?(): void;
  testID: string;
}

/** In a window any shorter, for its text size, pinned controls would leave the rows no room. */
const PINNING_HEIGHT = 620;

export const isTask = (row: Keyed): row is Task => 'status' in row;

const kindOf = (row: Keyed) => (isTask(row) ? 'task' : 'heading');
const keyOf = (row: Keyed) => `${kindOf(row)}/${row.id}`;

export function TaskList<Row extends Keyed>({
  rows,
  renderRow,
  controls,
  query,
  empty,
  footer,
  clearance = 0,
  ...rest
}: TaskListProps<Row>) {
  const { height, textScale } = useWindow();
  const pinned = height / textScale >= PINNING_HEIGHT;
  const list = useRef<FlashListRef<Row>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const renderItem = useCallback(
    ({ item }: { item: Row }) => <View style={styles[kindOf(item)]}>{renderRow(item)}</View>,
    [renderRow],
  );

  return (
    <View style={styles.fill}>
      {pinned && controls}
      <RowList
        {...rest}
        ref={list}
        data={rows}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={kindOf}
        ListHeaderComponent={pinned ? null : controls}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        // A browser's "on-drag" would also blur the search field as the list returns to its top.
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: clearance }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { paddingHorizontal: GUTTER },
  task: { paddingHorizontal: GUTTER, paddingVertical: CARD_GAP / 2 },
});
