import { AppText } from '@Components/AppText';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSheet } from '../styles';

export function RowGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={useSheet().group}>
      <AppText role="heading" size={14} tone="secondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}
