import { RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import type { Point } from '@Planning/reorder';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { CELL_INSET } from './ReorderCell';
import { carriedTo, type Lifted } from './useReorderDrag';

interface CarriedProps {
  lifted: Lifted;
  pull: Pick<SharedValue<Point>, 'get'>;
  scrolled: SharedValue<number>;
  children: ReactNode;
}

/** The copy of the lifted item that follows the pointer, above the list. */
export function Carried({ lifted, pull, scrolled, children }: CarriedProps) {
  const styles = useSheet();
  const placed = useAnimatedStyle(() => {
    const { x, y } = carriedTo(lifted, pull.get(), scrolled.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: 1.02 }] };
  });
  const { width, heights } = lifted.cells;
  return (
    <Animated.View
      aria-hidden
      testID="carried"
      style={[styles.cell, { width, height: heights[lifted.from] }, placed]}
    >
      <View style={styles.raised}>{children}</View>
    </Animated.View>
  );
}

const useSheet = themedStyles((colors) => ({
  cell: { position: 'absolute', top: 0, left: 0, padding: CELL_INSET, pointerEvents: 'none' },
  raised: { flexGrow: 1, borderRadius: RADIUS.card, boxShadow: colors.shadow },
}));
