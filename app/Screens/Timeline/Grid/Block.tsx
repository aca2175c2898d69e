import { memo } from 'react';
import { View } from 'react-native';

import { layout } from '../styles';
import { blockControls } from './blockControls';
import type { GridBlock, OnBlockAction } from './blocks';
import { drawFace } from './face';
import { hasCornerHandle } from './geometry';
import { sheetOf } from './styles';
import type { BlockLook } from './useBlockLook';

interface BlockProps {
  block: GridBlock;
  look: BlockLook;
  running: boolean;
  /** A moving copy stands in for it. */
  away: boolean;
  onAction: OnBlockAction;
}

const HANDLE_ROOM = 30;

/** A day may draw hundreds of these, so it has no hook, gesture or animated style. */
export const Block = memo(function Block({ block, look, running, away, onAction }: BlockProps) {
  const { id, kind, box } = block;
  const { styles, words } = look;
  const tinted = sheetOf(look.theme.tint(block.color));
  const times = look.formats.span(block);
  const face = drawFace(block, times, look);
  const state = kind === 'open' ? running && words.running : words[kind];
  const place = { left: box.x, top: box.y, width: box.width, height: box.height };
  const button = (
    <View
      {...blockControls(block, onAction, look.actions)}
      role="button"
      aria-label={[block.title || words.untitled, times, state].filter(Boolean).join(', ')}
      testID={kind === 'event' ? 'event-block' : `block-${id}`}
      style={[place, face.style, away && layout.away, running && tinted.running]}
    >
      {face.words}
      {kind === 'open' && box.width >= HANDLE_ROOM && (
        <View
          testID={`resize-${id}`}
          style={[hasCornerHandle(box) ? styles.cornerHandle : styles.handle, tinted.handle]}
        />
      )}
    </View>
  );
  // Repeats lie outside the button, whose name must hold all of its words.
  return (
    <>
      {button}
      {face.repeats.length > 0 && !away && (
        <View aria-hidden style={[place, styles.repeats, kind !== 'event' && styles.striped]}>
          {face.repeats}
        </View>
      )}
    </>
  );
});
