import { CARD_GAP, GUTTER, RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { useWindow } from '@Hooks/useWindow';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';

import { AllDayStrip } from './AllDayStrip';
import { CalendarNotice } from './CalendarNotice';
import { DayBar } from './DayBar';
import { LiveCard } from './LiveCard';
import type { ArrangeProps, DayEventsProps } from './types';

const WINDOW_SHARE = 0.45;

/** A window lower than this, at its text size, has no room to pin the first and last rows. */
const PINNING_HEIGHT = 560;

interface TimelineTopProps extends ArrangeProps, DayEventsProps {
  width: number;
}

/** All that stands above the grid, or beside it. It scrolls rather than crowd the grid out. */
export const TimelineTop = memo(function TimelineTop({
  day,
  onOpenEvent,
  onArranged,
  width,
}: TimelineTopProps) {
  const styles = useSheet();
  const { height, flat, textScale } = useWindow();
  const pinned = height / textScale >= PINNING_HEIGHT;
  const bar = <DayBar day={day} width={width} onArranged={onArranged} />;
  const strip = <AllDayStrip day={day} onOpenEvent={onOpenEvent} />;
  return (
    <View
      testID="timeline-top"
      style={flat ? styles.beside : [{ maxHeight: height * WINDOW_SHARE }, !pinned && styles.ruled]}
    >
      {pinned && bar}
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        scrollsToTop={false}
        style={[styles.scroller, pinned && styles.frame]}
      >
        {!pinned && bar}
        <View style={[styles.cards, !pinned && styles.frame]}>
          <LiveCard day={day} onArranged={onArranged} />
          <CalendarNotice />
        </View>
        {!pinned && strip}
      </ScrollView>
      {pinned && strip}
    </View>
  );
});

const useSheet = themedStyles((colors) => ({
  beside: { flex: 1 },
  ruled: { borderBottomWidth: 2, borderColor: colors.track },
  scroller: { flexGrow: 0 },
  frame: { marginHorizontal: GUTTER, borderRadius: RADIUS.card },
  cards: { gap: CARD_GAP },
}));
