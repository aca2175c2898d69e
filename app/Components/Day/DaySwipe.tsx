import { DURATION } from '@Constants/Layout';
import { stepDay } from '@Stores/dayStore';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TURN_DISTANCE = 60;
const FOLLOW = 0.3;
const ENTER_FROM = 36;

/** A sideways swipe on its children changes the selected day. `name` is the gesture's test id. */
export function DaySwipe({ name, children }: { name: string; children: ReactNode }) {
  const shift = useSharedValue(0);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(name)
        .activeOffsetX([-20, 20])
        .failOffsetY([-15, 15])
        .onUpdate(({ translationX }) => {
          'worklet';
          shift.set(translationX * FOLLOW);
        })
        .onEnd(({ translationX, velocityX }, finished) => {
          'worklet';
          const reach = translationX + velocityX * 0.1;
          if (finished && Math.abs(reach) >= TURN_DISTANCE) {
            const step = reach < 0 ? 1 : -1;
            scheduleOnRN(stepDay, step);
            shift.set(step * ENTER_FROM);
          }
          shift.set(withTiming(0, { duration: DURATION.change }));
        }),
    [name, shift],
  );
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.clip}>
        <Animated.View style={[styles.fill, shifted]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
