import { CARD_GAP } from '@Constants/Layout';
import { useWindow } from '@Hooks/useWindow';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface SplitRowProps extends Pick<ViewProps, 'children' | 'style'> {
  controls: ReactNode;
  /** What the words need at the normal text size. */
  leastWidth?: number;
}

/** Words with `controls` at the far end, which drop below them when the words need the width. */
export function SplitRow({ controls, leastWidth = 112, children, style }: SplitRowProps) {
  const { textScale } = useWindow();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.words, { flexBasis: leastWidth * textScale }]}>{children}</View>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: CARD_GAP,
  },
  words: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
});
