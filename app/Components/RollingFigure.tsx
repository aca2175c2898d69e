import { DURATION } from '@Constants/Layout';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedDigit } from 'react-native-animated-rolling-numbers';

import { AppText } from './AppText';
import { TYPE_SIZES, TYPE_WEIGHTS } from './typography';

interface RollingFigureProps {
  value: number;
  size: keyof typeof TYPE_SIZES;
  color: string;
  testID?: string;
}

const ROLL = { duration: DURATION.change };

// Android takes "transparent" text for text with no colour, and draws it black.
const UNSEEN = '#FFFFFF00';

/**
 * A rolling digit holds all ten and is as wide as a zero, so unseen plain text gives the figure
 * its words and each digit its own width.
 */
export function RollingFigure({ value, size, color, testID }: RollingFigureProps) {
  const [height, setHeight] = useState(0);
  const digits = [...String(value)];
  return (
    <View onLayout={({ nativeEvent }) => setHeight((last) => nativeEvent.layout.height || last)}>
      <AppText size={size} color={height > 0 ? UNSEEN : color} testID={testID}>
        {value}
      </AppText>
      {height > 0 && (
        // In a release build a digit ignores a new style, so a new colour mounts it afresh.
        <View key={color} aria-hidden style={styles.rollers}>
          {digits.map((digit, index) => (
            <View key={digits.length - index}>
              <AppText size={size} color={UNSEEN}>
                {digit}
              </AppText>
              <AnimatedDigit
                value={digit}
                height={height}
                layout={undefined}
                entering={undefined}
                spinningAnimationConfig={ROLL}
                containerStyle={styles.roller}
                textStyle={[TYPE_SIZES[size], TYPE_WEIGHTS.medium, { color }]}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rollers: { position: 'absolute', top: 0, right: 0, flexDirection: 'row', pointerEvents: 'none' },
  roller: { position: 'absolute', top: 0, left: '-50%', right: '-50%' },
});
