import { useFocusEffect } from '@react-navigation/native';
import { useDataStore } from '@Stores/dataStore';
import { useDayStore } from '@Stores/dayStore';
import { useCallback, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { clamp, useAnimatedScrollHandler, useReducedMotion } from 'react-native-reanimated';

import { type Drag, moveDrag } from '../Drag/drag';
import { scrollOffsetOf } from '../Drag/scrollOffset';
import { GRID_MARGIN } from '../Grid/geometry';

/** The share of the viewport that lies above a time that is scrolled to. */
const LEAD = { now: 0.4, start: 0.15 };

/** After this long away, the grid opens at now again. */
const AWAY_MINUTES = 30;

export type GridScroll = ReturnType<typeof useGridScroll>;

export function useGridScroll(drag: Drag) {
  const { scroller, scrolled, active } = drag;
  const { scale } = drag.metrics;
  const animated = !useReducedMotion();
  const height = useRef(0);
  const lastSeen = useRef(useDayStore.getState().minute);

  const scrollToMinute = useCallback(
    (minute: number, lead: number, smoothly = false) => {
      const y = Math.max(0, Math.round(GRID_MARGIN + minute * scale - height.current * lead));
      scroller.current?.scrollTo({ y, animated: smoothly });
    },
    [scroller, scale],
  );

  useFocusEffect(
    useCallback(() => {
      const catchUp = ({ minute, today, selectedDay } = useDayStore.getState()) => {
        const wasAway = Math.abs(minute - lastSeen.current) > AWAY_MINUTES;
        lastSeen.current = minute;
        if (wasAway && selectedDay === today && !active.get()) scrollToMinute(minute, LEAD.now);
      };
      catchUp();
      return useDayStore.subscribe(catchUp);
    }, [active, scrollToMinute]),
  );

  return {
    onScroll: useAnimatedScrollHandler(({ contentOffset }) => {
      scrolled.set(contentOffset.y);
      const hold = drag.hold.get();
      if (hold) moveDrag(drag, hold.finger);
    }),

    /** Today opens at now, and any other day at the start of its working hours. */
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      const opening = height.current === 0;
      // A browser reports no height for a screen that lies under another.
      height.current = layout.height || height.current;
      if (!opening) return;
      const { minute, today, selectedDay } = useDayStore.getState();
      if (selectedDay === today) scrollToMinute(minute, LEAD.now);
      else scrollToMinute(useDataStore.getState().settings.dayStartMin, LEAD.start);
    },

    reveal: useCallback(
      (minute: number) => scrollToMinute(minute, LEAD.start, animated),
      [scrollToMinute, animated],
    ),

    /** Scrolls only when `minute` is out of view, or nearly. */
    keepInView: useCallback(
      (minute: number) => {
        const share = (GRID_MARGIN + minute * scale - scrollOffsetOf(drag)) / height.current;
        const lead = clamp(share, LEAD.start, 1 - LEAD.start);
        if (lead !== share) scrollToMinute(minute, lead);
      },
      [scale, drag, scrollToMinute],
    ),

    /** Where on the grid its visible part ends. */
    trayEdge: useCallback(() => scrollOffsetOf(drag) + height.current - GRID_MARGIN, [drag]),
  };
}
