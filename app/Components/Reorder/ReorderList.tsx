import { cornersAfter, cornersOf, moved } from '@Planning/reorder';
import { announce } from '@Services/announce';
import {
  type ReactNode,
  startTransition,
  useCallback,
  useLayoutEffect,
  useMemo,
  useOptimistic,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Carried } from './Carried';
import { type Grip, gripOf } from './grip';
import { PointerClaim } from './PointerClaim';
import { CELL_INSET, ReorderCell } from './ReorderCell';
import { useReorderDrag } from './useReorderDrag';

interface ReorderListProps<Item> {
  /** The test id of the list and of its gesture. */
  name: string;
  items: readonly Item[];
  nameOf(item: Item): string;
  renderItem(item: Item, grip: Grip): ReactNode;
  /** The new order shows at once, and gives way to `items` when this has settled. */
  onReorder(ids: string[]): Promise<unknown>;
  /** Each row ends in `grip.handle`, where a finger lifts it without waiting. */
  handles?: boolean;
  columns?: number;
}

/** Items that can be dragged into another order. Put it inside a `ReorderScrollView`. */
export function ReorderList<Item extends { id: string }>({
  name,
  items,
  nameOf,
  renderItem,
  onReorder,
  handles = false,
  columns = 1,
}: ReorderListProps<Item>) {
  const { t } = useTranslation();
  const [shown, show] = useOptimistic(items);
  const [sizes] = useState(() => new Map<string, { width: number; height: number }>());
  const onSize = useMemo(() => sizes.set.bind(sizes), [sizes]);

  // The gesture is built once, and reads these when it needs them.
  const latest = useRef({ shown, onReorder });
  useLayoutEffect(() => {
    latest.current = { shown, onReorder };
  });

  const measure = useCallback(() => {
    const cells = latest.current.shown.map(({ id }) => sizes.get(id));
    return {
      columns,
      width: cells[0]?.width ?? 0,
      heights: cells.map((cell) => cell?.height ?? 0),
    };
  }, [columns, sizes]);

  const onMove = useCallback(
    (from: number, to: number) => {
      if (from === to) return;
      const next = moved(latest.current.shown, from, to);
      announce(t('reorder.position', { position: to + 1, total: next.length }));
      startTransition(async () => {
        show(next);
        await latest.current.onReorder(next.map(({ id }) => id));
      });
    },
    [show, t],
  );

  const { gesture, claimed, lifted, to, pull, scrolled } = useReorderDrag({
    name,
    handles,
    sideways: columns > 1,
    measure,
    onMove,
  });

  const faces = useMemo(
    () =>
      shown.map((item, index) => {
        const named = { id: item.id, name: nameOf(item) };
        const grip = gripOf(named, index, shown.length, (place) => onMove(index, place));
        return renderItem(item, grip);
      }),
    [shown, nameOf, renderItem, onMove],
  );

  const before = lifted ? cornersOf(lifted.cells) : [];
  const after = lifted ? cornersAfter(lifted.cells, lifted.from, to) : [];
  const stepOf = (index: number) => {
    const [old, next] = [before[index], after[index]];
    return old && next && { x: next.x - old.x, y: next.y - old.y };
  };

  return (
    <PointerClaim claimed={claimed}>
      <GestureDetector gesture={gesture} touchAction="pan-y" enableContextMenu>
        <View collapsable={false} testID={name} style={styles.cells}>
          {shown.map(({ id }, index) => (
            <ReorderCell
              key={id}
              {...stepOf(index)}
              id={id}
              columns={columns}
              vacated={index === lifted?.from}
              onSize={onSize}
            >
              {faces[index]}
            </ReorderCell>
          ))}
          {lifted && (
            <Carried lifted={lifted} pull={pull} scrolled={scrolled}>
              {faces[lifted.from]}
            </Carried>
          )}
        </View>
      </GestureDetector>
    </PointerClaim>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_INSET },
});
