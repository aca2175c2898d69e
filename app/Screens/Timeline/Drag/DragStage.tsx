import { PointerClaim } from '@Components/Reorder/PointerClaim';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { GridBlock } from '../Grid/blocks';
import { layout } from '../styles';
import type { Drag } from './drag';
import { DragLayer } from './DragLayer';
import { heldNow, useDragStore } from './dragStore';

interface DragStageProps {
  drag: Drag;
  blocks: readonly GridBlock[];
  children: ReactNode;
}

/** The room that a drag crosses. Its children stand side by side, under the drag layer. */
export function DragStage({ drag, blocks, children }: DragStageProps) {
  const carried = useDragStore((state) => state.carried);
  const claimed = useRef(false);
  useEffect(
    () =>
      useDragStore.subscribe((state) => {
        if (heldNow(state)) claimed.current = true;
      }),
    [],
  );
  return (
    <PointerClaim fill claimed={claimed}>
      <View ref={drag.stage} collapsable={false} testID="timeline-stage" style={layout.stage}>
        {children}
        {carried && <DragLayer drag={drag} carried={carried} blocks={blocks} />}
      </View>
    </PointerClaim>
  );
}
