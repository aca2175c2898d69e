import { CARD_GAP, GUTTER } from '@Constants/Layout';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  fields: { gap: GUTTER, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: GUTTER },

  schedule: { gap: CARD_GAP },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  half: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
  end: { textAlign: 'right' },

  footer: { padding: GUTTER, paddingTop: CARD_GAP },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: CARD_GAP },
});
