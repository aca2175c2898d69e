import { RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { StyleSheet, View } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';

/** Makes all of its parent a target, and leaves the parent's words to be read by themselves. */
export function CoverButton({ style, ...rest }: Omit<TouchableProps, 'children'>) {
  const styles = useSheet();
  return (
    <Touchable {...rest} style={[StyleSheet.absoluteFill, style]}>
      {({ pressed }) => pressed && <View style={styles.veil} />}
    </Touchable>
  );
}

const useSheet = themedStyles((colors) => ({
  veil: { flex: 1, borderRadius: RADIUS.card, opacity: 0.5, backgroundColor: colors.page },
}));
