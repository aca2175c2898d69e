import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';

export function Badge({ text, color, ground }: { text: string; color: string; ground: string }) {
  return (
    <AppText size={12} color={color} style={[styles.badge, { backgroundColor: ground }]}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
  },
});
