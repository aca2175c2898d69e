import { TYPE_SIZES, TYPE_WEIGHTS } from '@Components/typography';
import { GUTTER, RADIUS } from '@Constants/Layout';
import { remembered } from '@Constants/remembered';
import type { Tint } from '@Constants/Theme';
import Ionicons from '@expo/vector-icons/Ionicons';
import { themedStyles } from '@Hooks/themedStyles';
import { StyleSheet } from 'react-native';

// A browser gives every positioned element a layer to paint.
const IN_FLOW = { position: 'static' } as const;

export const useGridSheet = themedStyles((colors) => ({
  labels: { flex: 1, marginLeft: GUTTER },
  label: {
    ...IN_FLOW,
    ...TYPE_SIZES[12],
    ...TYPE_WEIGHTS.medium,
    flex: 1,
    color: colors.secondary,
  },
  rules: { position: 'absolute', right: GUTTER },
  twoRules: {
    ...IN_FLOW,
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  offHours: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.offHours },

  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingTop: 4,
    paddingHorizontal: 10,
    borderRadius: RADIUS.block,
    backgroundColor: colors.event,
  },
  striped: { borderLeftWidth: 4 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 0 },
  narrow: { paddingHorizontal: 2, borderRadius: 6 },
  besideHandle: { paddingRight: 30 },

  title: {
    ...IN_FLOW,
    ...TYPE_SIZES[14],
    ...TYPE_WEIGHTS.medium,
    color: colors.text,
    textAlign: 'left',
  },
  smallTitle: { ...TYPE_SIZES[12] },
  inlineTitle: { flex: 1 },
  doneTitle: { color: colors.secondary, textDecorationLine: 'line-through' },
  repeats: {
    position: 'absolute',
    overflow: 'hidden',
    borderColor: 'transparent',
    pointerEvents: 'none',
  },
  repeatedTitle: { position: 'absolute', left: '3%', right: '3%' },
  detail: {
    ...IN_FLOW,
    ...TYPE_SIZES[12],
    ...TYPE_WEIGHTS.medium,
    color: colors.secondary,
    textAlign: 'left',
  },
  glyph: { fontFamily: Ionicons.getFontFamily() },

  handle: {
    position: 'absolute',
    bottom: 3,
    left: '50%',
    width: 28,
    height: 3,
    marginLeft: -14,
    borderRadius: 2,
  },
  cornerHandle: {
    position: 'absolute',
    bottom: 2,
    right: 6,
    width: 16,
    height: 3,
    borderRadius: 2,
  },
}));

/** A sheet's styles are resolved once, and inline ones for every block. */
export const sheetOf = remembered((tint: Tint) =>
  StyleSheet.create({
    open: { backgroundColor: tint.wash, borderColor: tint.solid },
    done: { backgroundColor: tint.faint, borderColor: `${tint.solid}80` },
    detail: { color: tint.text },
    handle: { backgroundColor: tint.text },
    running: { boxShadow: `0 0 0 1.5px ${tint.solid}, 0 0 10px ${tint.solid}66` },
  }),
);
