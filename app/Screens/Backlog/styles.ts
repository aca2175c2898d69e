import { CARD_GAP, GUTTER, RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';

export const useBacklogSheet = themedStyles((colors) => ({
  headerLink: { marginHorizontal: -4 },
  bar: {
    marginHorizontal: GUTTER,
    marginBottom: CARD_GAP,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.rowBorder,
    backgroundColor: colors.row,
    boxShadow: colors.shadow,
  },
  hiddenNote: { paddingTop: CARD_GAP, paddingHorizontal: CARD_GAP, textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1, alignItems: 'center', gap: 3, padding: 9 },
  half: { minWidth: '50%' },
}));
