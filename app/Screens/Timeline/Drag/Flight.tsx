import { DURATION } from '@Constants/Layout';
import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { drawFace } from '../Grid/face';
import type { Box } from '../Grid/geometry';
import { boxStyle } from './boxStyle';

interface FlightProps {
  face: ReturnType<typeof drawFace>;
  from: Box;
  to: Box;
  onLanded(): void;
}

const LANDING = { duration: DURATION.change, dampingRatio: 0.85 };

/** A copy of a block that springs from one box to another. */
export function Flight({ face, from, to, onLanded }: FlightProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withSpring(1, LANDING, (finished) => {
        'worklet';
        if (finished) scheduleOnRN(onLanded);
      }),
    );
  }, [progress, onLanded]);

  const placed = useAnimatedStyle(() => {
    const between = (side: keyof Box) => from[side] + (to[side] - from[side]) * progress.get();
    return boxStyle({
      x: between('x'),
      y: between('y'),
      width: between('width'),
      height: Math.max(0, between('height')),
    });
  });
  return (
    <Animated.View testID="flight" style={[face.style, placed]}>
      {face.words}
      {face.repeats}
    </Animated.View>
  );
}
