import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '../AppText';

interface EmptyStateProps extends Pick<AppTextProps, 'level'> {
  drawing?: ReactNode;
  title: string;
  hint: string;
  /** The next step, as a pill button. */
  children?: ReactNode;
}

export function EmptyState({ drawing, title, level, hint, children }: EmptyStateProps) {
  return (
    <View style={styles.box}>
      {drawing}
      <AppText role="heading" level={level} size={24} style={styles.centred}>
        {title}
      </AppText>
      <AppText tone="secondary" weight="regular" style={[styles.centred, styles.hint]}>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 16 },
  centred: { maxWidth: '100%', textAlign: 'center' },
  hint: { marginBottom: 14 },
});
