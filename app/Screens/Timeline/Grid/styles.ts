import { TYPE_SIZES, TYPE_WEIGHTS } from '@Components/typography';
import { GUTTER, RADIUS } from '@Constants/Layout';
import Ionicons from '@expo/vector-icons/Ionicons';
import { themedStyles } from '@Hooks/themedStyles';

export const useGridSheet = themedStyles((colors) => ({
  hour: {
    ...TYPE_SIZES[12],
    ...TYPE_WEIGHTS.medium,
    position: 'absolute',
    left: GUTTER,
    color: colors.secondary,
  },
  rules: {
    position: 'absolute',
    right: GUTTER,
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

  title: { ...TYPE_SIZES[14], ...TYPE_WEIGHTS.medium, color: colors.text, textAlign: 'left' },
  smallTitle: { ...TYPE_SIZES[12] },
  inlineTitle: { flex: 1 },
  doneTitle: { color: colors.secondary, textDecorationLine: 'line-through' },
  repeatedTitle: { position: 'absolute', left: '3%', right: '3%' },
  detail: { ...TYPE_SIZES[12], ...TYPE_WEIGHTS.medium, textAlign: 'left' },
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
