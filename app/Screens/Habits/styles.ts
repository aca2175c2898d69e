import { COLUMN_WIDTH } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';

export const useSheet = themedStyles((colors) => ({
  panes: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 2 * COLUMN_WIDTH,
  },
  whole: { flex: 1 },
  list: { flex: 4, minWidth: 390 },
  detail: { flex: 5, borderLeftWidth: 1, borderColor: colors.line },
}));
