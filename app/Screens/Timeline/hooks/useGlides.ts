import { TARGET } from '@Constants/Layout';
import { SLOT_MINUTES } from '@Constants/Limits';
import { indexById } from '@Planning/lists';
import type { Day, Span } from '@Types/time';
import { useLayoutEffect, useRef, useState } from 'react';

import { useDragStore } from '../Drag/dragStore';
import type { GridBlock } from '../Grid/blocks';
import type { Box } from '../Grid/geometry';

export interface Glide {
  block: GridBlock;
  from: Box;
  onLanded(): void;
}

// A gliding block is hidden, which would cost it the focus of whoever nudges it a slot at a time.
const isNear = (a: Span, b: Span) =>
  Math.max(Math.abs(a.start - b.start), Math.abs(a.end - b.end)) <= SLOT_MINUTES;

/** The blocks whose time has just changed other than by a drag. New ones rise from `trayEdge`. */
export function useGlides(day: Day, blocks: readonly GridBlock[], trayEdge: () => number): Glide[] {
  const [glides, setGlides] = useState<Glide[]>([]);
  const drawn = useRef({ day, blocks });

  useLayoutEffect(() => {
    const last = drawn.current;
    drawn.current = { day, blocks };
    if (last.blocks === blocks) return;
    const before = indexById(last.blocks);
    const carriedId = useDragStore.getState().carried?.task.id;
    const next = (last.day === day ? blocks : []).flatMap((block) => {
      const old = before.get(block.id);
      if ((old && isNear(old, block)) || block.kind !== 'open' || block.id === carriedId) return [];
      return {
        block,
        from: old?.box ?? { ...block.box, y: trayEdge(), height: TARGET },
        onLanded: () => setGlides((all) => all.filter((each) => each.block !== block)),
      };
    });
    setGlides((all) => (all.length + next.length === 0 ? all : next));
  }, [day, blocks, trayEdge]);

  return glides;
}
