import { COLUMN_WIDTH } from '@Constants/Layout';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH * 2, alignSelf: 'center' },
  columns: { flex: 1, flexDirection: 'row' },
});
