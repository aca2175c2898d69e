import { View } from 'react-native';

import { Flight } from '../Drag/Flight';
import { drawFace } from '../Grid/face';
import type { GridMetrics } from '../Grid/geometry';
import { useBlockLook } from '../Grid/useBlockLook';
import type { Glide } from '../hooks/useGlides';
import { layout } from '../styles';

/** Drawn on the grid, so that they keep their course while it scrolls to meet them. */
export function Glides({ glides, metrics }: { glides: Glide[]; metrics: GridMetrics }) {
  const look = useBlockLook(metrics);
  return (
    <View aria-hidden style={layout.overlay}>
      {glides.map(({ block, from, onLanded }) => (
        <Flight
          key={`${block.id}/${block.start}/${block.end}`}
          face={drawFace(block, look.formats.span(block), look)}
          from={from}
          to={block.box}
          onLanded={onLanded}
        />
      ))}
    </View>
  );
}
