import { RADIUS } from '@Constants/Layout';
import { SLOT_MINUTES } from '@Constants/Limits';
import { themedStyles } from '@Hooks/themedStyles';
import { lineAtOrBefore, startWithinDay } from '@Planning/snapping';
import { type ReactNode, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { boxStyle } from '../Drag/boxStyle';
import type { Drag } from '../Drag/drag';
import { type DragSource, useDragGesture } from '../Drag/useDragGesture';
import type { GridBlock } from '../Grid/blocks';
import { type Box, boxAt, type Point } from '../Grid/geometry';

interface GridSurfaceProps {
  drag: Drag;
  blocks: readonly GridBlock[];
  onPressBlock(block: GridBlock): void;
  onPressSlot(minute: number): void;
  children: ReactNode;
}

/** A touch that becomes a scroll within this time shows no press. */
const SCROLL_GRACE_MS = 60;

/** Takes every press and drag on the grid, and finds the block from the touch point. */
export function GridSurface({
  drag,
  blocks,
  onPressBlock,
  onPressSlot,
  children,
}: GridSurfaceProps) {
  const styles = useSheet();
  const { active, metrics } = drag;
  const pressedAt = useSharedValue<Point | null>(null);
  const marked = useSharedValue<Box | null>(null);
  const boxes = useMemo(
    () =>
      blocks.map(({ id, start, end, kind, box }) => ({
        ...box,
        id,
        start,
        end,
        movable: kind === 'open',
      })),
    [blocks],
  );
  const source = useMemo(
    (): DragSource => ({ from: 'grid', boxes, pressedAt }),
    [boxes, pressedAt],
  );
  const gesture = useDragGesture(drag, source);
  const mark = useAnimatedStyle(() => boxStyle(active.get() ? null : marked.get()));

  // A press event's own location is relative to whichever child was hit, so the gesture's is used.
  const pressed = () => {
    const point = pressedAt.get();
    if (!point) return undefined;
    const hit = boxAt(boxes, point, 0);
    const block = blocks.find(({ id }) => id === hit?.id);
    if (block) return { box: block.box, open: () => onPressBlock(block) };
    const { scale, lanesLeft: x, lanesWidth: width } = metrics;
    const minute = startWithinDay(lineAtOrBefore(point.y / scale), SLOT_MINUTES);
    const box = { x, y: minute * scale, width, height: SLOT_MINUTES * scale };
    return { box, open: () => onPressSlot(minute) };
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          unstable_pressDelay={SCROLL_GRACE_MS}
          onPressIn={() => marked.set(pressed()?.box ?? null)}
          onPressOut={() => marked.set(null)}
          onPress={() => pressed()?.open()}
        >
          {children}
          <Animated.View style={[styles.mark, mark]} />
        </Pressable>
      </View>
    </GestureDetector>
  );
}

const useSheet = themedStyles((colors) => ({
  mark: {
    position: 'absolute',
    borderRadius: RADIUS.block,
    backgroundColor: `${colors.text}1F`,
    pointerEvents: 'none',
  },
}));
