import { TARGET } from '@Constants/Layout';
import { indexById } from '@Planning/lists';
import type { Day } from '@Types/time';
import { useLayoutEffect, useRef, useState } from 'react';

import { useDragStore } from '../Drag/dragStore';
import type { GridBlock } from '../Grid/blocks';
import type { Box } from '../Grid/geometry';

export interface Glide {
  block: GridBlock;
  from: Box;
  onLanded(): void;
}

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
      const stayed = old?.start === block.start && old.end === block.end;
      if (stayed || block.kind !== 'open' || block.id === carriedId) return [];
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
