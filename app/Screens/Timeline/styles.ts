import { StyleSheet } from 'react-native';

import { GRID_MARGIN } from './Grid/geometry';

export const layout = StyleSheet.create({
  stage: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  away: { opacity: 0 },
  scrolled: { paddingVertical: GRID_MARGIN },
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
