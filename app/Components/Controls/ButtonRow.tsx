import { CARD_GAP } from '@Constants/Layout';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Wide buttons side by side, which stack when their titles need the room. */
export function ButtonRow({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
