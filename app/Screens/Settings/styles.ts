import { CARD_GAP, GUTTER, RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';

export const useSheet = themedStyles((colors) => ({
  content: { gap: 16, padding: GUTTER, paddingTop: 6 },
  group: { gap: CARD_GAP },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 58,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.rowBorder,
    backgroundColor: colors.row,
  },
  words: { flex: 1 },
  note: { flexDirection: 'row', gap: 14, paddingHorizontal: GUTTER },
  version: { textAlign: 'center' },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  time: { flexGrow: 1, minWidth: '45%' },
  table: { gap: 6, padding: GUTTER, borderRadius: RADIUS.card, backgroundColor: colors.card },
  tableRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  kind: { flexGrow: 1, maxWidth: '100%' },
  figures: { flexDirection: 'row', maxWidth: '100%' },
  figure: { flex: 1, textAlign: 'right' },
}));
