import { CARD_GAP, GUTTER } from '@Constants/Layout';
import { useWindow } from '@Hooks/useWindow';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AllDayStrip } from './AllDayStrip';
import { CalendarNotice } from './CalendarNotice';
import { DayBar } from './DayBar';
import { LiveCard } from './LiveCard';
import type { ArrangeProps, DayEventsProps } from './types';

const WINDOW_SHARE = 0.4;

/** A window lower than this, at its text size, has no room to pin the first and last rows. */
const PINNING_HEIGHT = 560;

/** All that stands above the grid. It scrolls rather than crowd the grid out. */
export const TimelineTop = memo(function TimelineTop({
  day,
  onOpenEvent,
  onArranged,
}: ArrangeProps & DayEventsProps) {
  const { height, textScale } = useWindow();
  const pinned = height / textScale >= PINNING_HEIGHT;
  const bar = <DayBar day={day} onArranged={onArranged} />;
  const strip = <AllDayStrip day={day} onOpenEvent={onOpenEvent} />;
  return (
    <View testID="timeline-top" style={{ maxHeight: height * WINDOW_SHARE }}>
      {pinned && bar}
      <ScrollView persistentScrollbar alwaysBounceVertical={false} scrollsToTop={false}>
        {!pinned && bar}
        <View style={styles.cards}>
          <LiveCard day={day} onArranged={onArranged} />
          <CalendarNotice />
        </View>
        {!pinned && strip}
      </ScrollView>
      {pinned && strip}
    </View>
  );
});

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP, paddingHorizontal: GUTTER },
});
