import { CARD_GAP, GUTTER, RADIUS, TARGET } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';

export const useSheet = themedStyles((colors) => ({
  fill: { flex: 1 },
  fields: { gap: GUTTER, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: GUTTER },

  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  tile: {
    flexGrow: 1,
    minHeight: TARGET,
    paddingHorizontal: 8,
    paddingVertical: 0,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  figure: { textAlign: 'center' },
  invalid: { borderColor: colors.now },

  schedule: { gap: CARD_GAP },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  half: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
  end: { textAlign: 'right' },

  footer: { padding: GUTTER, paddingTop: CARD_GAP },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: CARD_GAP },
}));
