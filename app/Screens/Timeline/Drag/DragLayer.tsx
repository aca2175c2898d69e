import { GUTTER, TARGET } from '@Constants/Layout';
import { useProject } from '@Hooks/useData';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { GridBlock } from '../Grid/blocks';
import { drawFace } from '../Grid/face';
import type { Box, Size } from '../Grid/geometry';
import { type BlockLook, useBlockLook } from '../Grid/useBlockLook';
import { layout } from '../styles';
import { blockSize, type Grip, inView, liftedBox, onStage } from './aim';
import { boxStyle } from './boxStyle';
import { type Drag, endDrag } from './drag';
import { advanceDrag, type Carried, type Release, useDragStore } from './dragStore';
import { Flight } from './Flight';
import { Ghost } from './Ghost';
import { useAutoScroll } from './useAutoScroll';

interface CarriedProps {
  carried: Carried;
  look: BlockLook;
}

function useCarriedFace({ carried: { task, grip }, look }: CarriedProps, box: Size) {
  const { t } = useTranslation();
  const color = useProject(task.projectId)?.color;
  const detail = grip.from === 'handle' ? '' : t('common.minutes', { minutes: task.estimateMin });
  return { color, ...drawFace({ kind: 'open', title: task.title, color, box }, detail, look) };
}

function Lifted({ drag, ...props }: CarriedProps & { drag: Drag }) {
  const face = useCarriedFace(props, blockSize(props.carried.grip, drag.metrics));
  const { hold, growth } = drag;
  const tint = props.look.theme.tint(face.color);
  const raised = { boxShadow: `0 0 0 1px ${tint.solid}, 0 6px 18px #00000059` };
  const abandoned = useDragStore((state) => state.abandoned);
  useAutoScroll(drag);
  useEffect(() => {
    if (abandoned) scheduleOnUI(endDrag, drag, false);
  }, [abandoned, drag]);
  const placed = useAnimatedStyle(() => {
    const held = hold.get();
    return boxStyle(
      held && onStage(liftedBox(held.grip, held.finger, held.scene, growth.get()), held.scene),
    );
  });
  return (
    <>
      <Ghost drag={drag} color={tint.text} />
      <Animated.View testID="lifted" style={[face.style, raised, placed]}>
        {face.words}
        {face.repeats}
      </Animated.View>
    </>
  );
}

/** Where a task goes that has not become a block: into the tray, or back to where it was. */
function cardBox({ down, within, size }: Grip, { target, scene: { tray } }: Release): Box {
  return target === 'tray'
    ? {
        x: tray.x + GUTTER,
        y: tray.y + tray.height - TARGET - GUTTER,
        width: 3 * TARGET,
        height: TARGET,
      }
    : { x: down.x - within.x, y: down.y - within.y, width: size.width, height: size.height };
}

function Landing({
  release,
  blocks,
  ...props
}: CarriedProps & { release: Release; blocks: readonly GridBlock[] }) {
  const { carried, look } = props;
  const { scene } = release;
  const backToPane = carried.grip.from === 'pane' && !release.target;
  const block = backToPane ? undefined : blocks.find(({ id }) => id === carried.task.id);
  const to = block ? inView(block.box, scene) : cardBox(carried.grip, release);
  const card = useCarriedFace(props, to);
  return (
    <Flight
      face={block ? drawFace(block, look.formats.span(block), look) : card}
      from={onStage(release.box, scene)}
      to={onStage(to, scene)}
      onLanded={useCallback(() => advanceDrag(carried, null), [carried])}
    />
  );
}

interface DragLayerProps {
  drag: Drag;
  carried: Carried;
  blocks: readonly GridBlock[];
}

/** Draws what is being dragged above the tray, the pane and the grid, which would each clip it. */
export function DragLayer({ drag, carried, blocks }: DragLayerProps) {
  const look = useBlockLook(drag.metrics);
  return (
    <View aria-hidden style={layout.overlay}>
      {carried.release ? (
        <Landing carried={carried} look={look} release={carried.release} blocks={blocks} />
      ) : (
        <Lifted carried={carried} look={look} drag={drag} />
      )}
    </View>
  );
}
