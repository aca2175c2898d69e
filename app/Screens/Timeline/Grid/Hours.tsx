import { DAY_MINUTES } from '@Constants/Limits';
import type { WorkingHours } from '@Types/model';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { BlockLook } from './useBlockLook';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const EVEN_HOURS = HOURS.filter((hour) => hour % 2 === 0);
const HALF_LABEL = 8;

/** The ground of the grid. One view draws two rules, as its top and bottom borders. */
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
      {EVEN_HOURS.map((hour) => (
        <View
          key={hour}
          style={[
            styles.rules,
            { left: lanesLeft, top: hour * hourHeight, height: hourHeight + 1 },
          ]}
        />
      ))}
      {HOURS.filter((hour) => hour !== coveredHour).map((hour) => (
        <Text key={hour} style={[styles.hour, { top: hour * hourHeight - HALF_LABEL * textScale }]}>
          {formats.hour(hour)}
        </Text>
      ))}
    </View>
  );
});
