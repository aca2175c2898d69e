import { DURATION } from '@Constants/Layout';
import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Fades in when it is mounted, and out while `hidden`. */
export function Fade({ hidden = false, style, ...rest }: ViewProps & { hidden?: boolean }) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(hidden ? 0 : 1, { duration: DURATION.feedback }));
  }, [hidden, opacity]);
  const faded = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...rest} style={[style, faded]} />;
}
