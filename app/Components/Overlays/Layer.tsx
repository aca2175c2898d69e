import { StyleSheet, View } from 'react-native';

import type { LayerProps } from './Layer.types';

export function Layer({ active, children }: LayerProps) {
  return (
    <View
      collapsable={false}
      aria-hidden={!active}
      style={[StyleSheet.absoluteFill, { pointerEvents: active ? 'auto' : 'none' }]}
    >
      {children}
    </View>
  );
}
