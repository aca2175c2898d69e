import { CARD_GAP, DURATION } from '@Constants/Layout';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

/** Each cell holds half of the gap on every side, so that cells tile with none between them. */
export const CELL_INSET = CARD_GAP / 2;

interface ReorderCellProps {
  id: string;
  columns: number;
  /** How far it steps aside. Left out when nothing is being dragged. */
  x?: number;
  y?: number;
  vacated: boolean;
  onSize(id: string, size: { width: number; height: number }): void;
  children: ReactNode;
}

export const ReorderCell = memo(function ReorderCell({
  id,
  columns,
  x = 0,
  y,
  vacated,
  onSize,
  children,
}: ReorderCellProps) {
  const still = useReducedMotion();
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onSize(id, nativeEvent.layout)}
      style={[
        styles.cell,
        vacated && styles.vacated,
        {
          width: `${100 / columns}%`,
          transform: [{ translateX: x }, { translateY: y ?? 0 }],
        },
        y !== undefined &&
          !still && { transitionProperty: 'transform', transitionDuration: DURATION.feedback },
      ]}
    >
      {children}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  cell: { padding: CELL_INSET },
  vacated: { opacity: 0 },
});
