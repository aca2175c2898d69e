import { feel } from '@Services/haptics';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../Icon';

const BURST_MS = 450;
const SPARKS = 'M0-26v-4M0 26v4M-26 0h-4M26 0h4M21-21l3-3M21 21l3 3M-21 21l-3 3M-21-21l-3-3';

/** The press of a check control. `fresh` is tied to its subject, so a recycled row never has it. */
export function useTick(subject: string, checked: boolean, onChange: (checked: boolean) => void) {
  const [justTicked, setJustTicked] = useState<string | null>(null);
  useEffect(() => {
    if (justTicked === null) return;
    // The tick appears only once the write is stored, which this leaves time for.
    const timer = setTimeout(() => setJustTicked(null), BURST_MS * 2);
    return () => clearTimeout(timer);
  }, [justTicked]);
  return {
    fresh: justTicked === subject,
    onPress() {
      feel('bump');
      setJustTicked(checked ? null : subject);
      onChange(!checked);
    },
  };
}

function Burst({ reach, color, children }: { reach: number; color: string; children: ReactNode }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);
  const popped = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.55, 1], [0.3, 1.3, 1]) }],
  }));
  const flown = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.85, 1], [1, 1, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.6, 1]) }],
  }));
  return (
    <View aria-hidden style={styles.centre}>
      <Animated.View style={[styles.sparks, flown]}>
        <Svg width={reach} height={reach} viewBox="-32 -32 64 64">
          <Path d={SPARKS} stroke={color} strokeWidth={2.5} strokeLinecap="round" />
        </Svg>
      </Animated.View>
      <Animated.View style={popped}>{children}</Animated.View>
    </View>
  );
}

interface TickProps {
  size: number;
  /** It pops in with sparks. At rest it is a plain icon, which long lists mount cheaply. */
  fresh: boolean;
  sparkColor: string;
}

export function Tick({ size, fresh, sparkColor }: TickProps) {
  const mark = <Icon name="checkmark" size={size} tone="onFill" />;
  if (!fresh) return mark;
  return (
    <Burst reach={size * 2.6} color={sparkColor}>
      {mark}
    </Burst>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  sparks: { position: 'absolute' },
});
