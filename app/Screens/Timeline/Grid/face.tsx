import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';

import type { GridBlock } from './blocks';
import { hasCornerHandle, type Size } from './geometry';
import { sheetOf } from './styles';
import type { BlockLook } from './useBlockLook';

/** What a block shows, at rest or on the move. */
export interface Face extends Pick<GridBlock, 'kind' | 'title' | 'color'> {
  box: Size;
}

const CALENDAR_GLYPH = `${String.fromCodePoint(Number(Ionicons.glyphMap['calendar-clear-outline']))} `;

// In points at the usual text size.
const LINE = { usual: 18, narrow: 16 };
const PADDING = 6;
const MOST_LINES = 6;
const LETTER_WIDTH = 16;
const NARROW_WIDTH = 110;
const INLINE_DETAIL_WIDTH = 230;
const TWO_LINES_HEIGHT = 38;
const HALF_HOUR_HEIGHT = 48;

/** Wrapping letter by letter is slow, and only a very full day has blocks thinner than this. */
const WRAP_WIDTH = 28;

/** A long block repeats its title, so that one is in view wherever the grid is scrolled. */
const REPEAT_HEIGHT = 292;

/** The style and words of a block, fitted to its size. It is no component, to keep blocks cheap. */
export function drawFace({ kind, title, color, box }: Face, detail: string, look: BlockLook) {
  const { styles, theme, metrics } = look;
  const tinted = sheetOf(theme.tint(color));
  const width = box.width / metrics.textScale;
  const height = box.height / metrics.textScale;
  const narrow = width < NARROW_WIDTH;
  const roomy = width >= INLINE_DETAIL_WIDTH;
  const inline = height < (roomy ? HALF_HOUR_HEIGHT : TWO_LINES_HEIGHT);
  const detailed = inline ? roomy : !narrow;
  const lineHeight = narrow ? LINE.narrow : LINE.usual;
  const wraps = !inline && box.width >= WRAP_WIDTH;
  const lines = wraps ? Math.floor((height - PADDING) / lineHeight) - Number(detailed) : 1;
  const count =
    width < LETTER_WIDTH ? 0 : Math.max(1, Math.ceil(box.height / REPEAT_HEIGHT - 0.25));

  const [first, ...repeats] = Array.from({ length: count }, (_, index) => (
    <Text
      key={index}
      numberOfLines={Math.max(1, Math.min(lines, MOST_LINES))}
      style={[
        styles.title,
        narrow && styles.smallTitle,
        inline && styles.inlineTitle,
        kind === 'done' && styles.doneTitle,
        index > 0 && [styles.repeatedTitle, { top: index * REPEAT_HEIGHT }],
      ]}
    >
      {kind === 'event' && !narrow && <Text style={styles.glyph}>{CALENDAR_GLYPH}</Text>}
      {title || look.words.untitled}
    </Text>
  ));
  const words = [
    first,
    detailed && (
      <Text
        key="detail"
        numberOfLines={1}
        style={[styles.detail, kind === 'open' && tinted.detail]}
      >
        {detail}
      </Text>
    ),
  ];

  const style = [
    styles.block,
    inline && styles.inline,
    narrow ? styles.narrow : kind === 'open' && hasCornerHandle(box) && styles.besideHandle,
    kind !== 'event' && [styles.striped, tinted[kind]],
  ];
  return { style, words, repeats };
}
