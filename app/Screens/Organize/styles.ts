import { CARD_GAP, GUTTER, RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';

export const useSheet = themedStyles((colors) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  content: { flexGrow: 1, gap: 2, paddingHorizontal: GUTTER, paddingBottom: GUTTER * 1.5 },
  shortcuts: { paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: CARD_GAP },

  tile: { flexGrow: 1, borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  tileLink: { flexGrow: 1, justifyContent: 'flex-start', padding: 12 },
  corner: { position: 'absolute', top: 0, right: 0 },
  disc: {
    position: 'absolute',
    top: 12,
    left: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },

  row: {
    flexDirection: 'row',
    paddingRight: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.rowBorder,
    backgroundColor: colors.row,
  },
  rowLink: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingLeft: 12,
    paddingVertical: 6,
  },
  swatch: { width: 14, height: 14, borderRadius: 5 },

  vacancy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 58,
    padding: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.drawing,
  },

  archive: { gap: CARD_GAP, marginTop: 4 },
  archiveToggle: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12 },
}));
