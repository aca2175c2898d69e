import { CARD_GAP } from '@Constants/Layout';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** A field's chips, on as many lines as they need. */
export function ChipRow(props: Omit<ViewProps, 'style'>) {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  // A chip's pill sits 6 inside its target.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CARD_GAP, marginVertical: -6 },
});
