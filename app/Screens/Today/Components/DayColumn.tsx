import { DaySwipe } from '@Components/Day/DaySwipe';
import { ReorderScrollView } from '@Components/Reorder/ReorderScrollView';
import { CARD_GAP, FAB_CLEARANCE, GUTTER } from '@Constants/Layout';
import type { ReactNode, RefObject } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

interface DayColumnProps {
  name: string;
  ref?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The swipe lies inside the scroll view, where a browser leaves sideways touches to it. */
export function DayColumn({ name, ref, children }: DayColumnProps) {
  return (
    <ReorderScrollView ref={ref} style={styles.column} contentContainerStyle={styles.grow}>
      <DaySwipe name={name} style={styles.grow}>
        <View style={[styles.grow, styles.content]}>{children}</View>
      </DaySwipe>
    </ReorderScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  grow: { flexGrow: 1 },
  content: {
    gap: CARD_GAP,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: FAB_CLEARANCE,
  },
});
