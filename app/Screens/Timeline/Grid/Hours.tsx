import { DAY_MINUTES } from '@Constants/Limits';
import type { WorkingHours } from '@Types/model';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { BlockLook } from './useBlockLook';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const EVEN_HOURS = HOURS.filter((hour) => hour % 2 === 0);
const HALF_LABEL = 8;

/** The ground of the grid. Rules and labels share out the height, so none needs a style of its own. */
export const Hours = memo(function Hours({
  dayStartMin,
  dayEndMin,
  coveredHour,
  look: { styles, formats, metrics },
}: WorkingHours & { coveredHour?: number; look: BlockLook }) {
  const { scale, textScale, lanesLeft } = metrics;
  const hourHeight = 60 * scale;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={[styles.offHours, { top: 0, height: dayStartMin * scale }]} />
      <View style={[styles.offHours, { bottom: 0, height: (DAY_MINUTES - dayEndMin) * scale }]} />
      <View
        style={[
          styles.rules,
          { left: lanesLeft, height: 23 * hourHeight + 1, gap: hourHeight - 1 },
        ]}
      >
        {EVEN_HOURS.map((hour) => (
          <View key={hour} style={styles.twoRules} />
        ))}
      </View>
      <View style={[styles.labels, { top: -HALF_LABEL * textScale }]}>
        {HOURS.map((hour) => (
          <Text key={hour} style={styles.label}>
            {hour !== coveredHour && formats.hour(hour)}
          </Text>
        ))}
      </View>
    </View>
  );
});
