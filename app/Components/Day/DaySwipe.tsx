import { DURATION } from '@Constants/Layout';
import { stepDay } from '@Stores/dayStore';
import { type ReactNode, useCallback, useMemo, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PointerClaim } from '../Reorder/PointerClaim';

const TURN_DISTANCE = 60;
const FOLLOW = 0.3;
const ENTER_FROM = 36;

interface DaySwipeProps {
  /** The gesture's test id. */
  name: string;
  /** How far one swipe goes. */
  days?: number;
  /** Without it, the swipe fills its parent. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A sideways swipe on its children changes the selected day. */
export function DaySwipe({ name, days = 1, style = styles.fill, children }: DaySwipeProps) {
  const shift = useSharedValue(0);
  const claimed = useRef(false);
  const claim = useCallback(() => {
    claimed.current = true;
  }, []);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(name)
        .activeOffsetX([-20, 20])
        .failOffsetY([-15, 15])
        .onStart(() => {
          'worklet';
          scheduleOnRN(claim);
        })
        .onUpdate(({ translationX }) => {
          'worklet';
          shift.set(translationX * FOLLOW);
        })
        .onEnd(({ translationX, velocityX }, finished) => {
          'worklet';
          const reach = translationX + velocityX * 0.1;
          if (finished && Math.abs(reach) >= TURN_DISTANCE) {
            const step = reach < 0 ? 1 : -1;
            scheduleOnRN(stepDay, step * days);
            shift.set(step * ENTER_FROM);
          }
          shift.set(withTiming(0, { duration: DURATION.change }));
        }),
    [name, days, shift, claim],
  );
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={[styles.clip, style]}>
        <PointerClaim fill claimed={claimed}>
          <Animated.View style={[styles.content, shifted]}>{children}</Animated.View>
        </PointerClaim>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  content: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
});
