import { CARD_GAP } from '@Constants/Layout';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { KeepClear } from '../Toast/KeepClear';

/** Wide buttons side by side, which stack when their titles need the room. */
export function ButtonRow({ style, children, ...rest }: ViewProps) {
  return (
    <View {...rest} style={[styles.row, style]}>
      <KeepClear />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
