import { DURATION } from '@Constants/Layout';
import { StyleSheet, View } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';

import { AppText } from './AppText';
import { TYPE_SIZES, TYPE_WEIGHTS } from './typography';

interface RollingFigureProps {
  value: number;
  size: keyof typeof TYPE_SIZES;
  color: string;
  testID?: string;
}

const ROLL = { duration: DURATION.change };

/** Each rolling digit holds all ten, so unseen plain text gives the figure its size and its words. */
export function RollingFigure({ value, size, color, testID }: RollingFigureProps) {
  return (
    <View>
      <AppText size={size} color="transparent" testID={testID}>
        {value}
      </AppText>
      <View aria-hidden style={styles.roller}>
        <AnimatedRollingNumber
          value={value}
          formattedText={String(value)}
          spinningAnimationConfig={ROLL}
          textStyle={[TYPE_SIZES[size], TYPE_WEIGHTS.medium, { color }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  roller: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
