import { useTheme } from '@Contexts/ThemeContext';
import { useFormats } from '@Hooks/useFormats';
import { countBefore, monthRows, startOfMonth } from '@Planning/days';
import { type DayMark, type HabitLog, historyMarkOf } from '@Planning/habits';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { AppText } from '../AppText';
import { Touchable } from '../Controls/Touchable';

const CELL = 10;
const MONTH = { width: 8 * CELL, height: 6 * CELL };

/** One path for each kind of day, each month laid out as a small calendar. */
function pathsOf(log: HabitLog, months: Day[]): Record<DayMark, string> {
  const paths = { counted: '', extra: '', open: '', rest: '' };
  months.forEach((month, index) =>
    monthRows(month, log.weekStart)
      .flat()
      .forEach((day, at) => {
        if (day === null) return;
        const x = index * MONTH.width + ((at % 7) + 1) * CELL;
        const y = (Math.floor(at / 7) + 0.5) * CELL;
        const mark = historyMarkOf(log, day);
        const side = mark === 'rest' ? 3 : 6;
        paths[mark] += `M${x - side / 2} ${y - side / 2}h${side}v${side}h-${side}z`;
      }),
  );
  return paths;
}

interface YearMapRowProps {
  log: HabitLog;
  months: Day[];
  onChoose(month: Day): void;
}

export function YearMapRow({ log, months, onChoose }: YearMapRowProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors, tint } = useTheme();
  const own = tint(log.habit.color).text;
  const paths = pathsOf(log, months);
  const width = months.length * MONTH.width;
  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.drawing, { aspectRatio: width / MONTH.height }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${MONTH.height}`}>
          <G strokeWidth={2.4} strokeLinejoin="round">
            <Path d={paths.rest} fill={colors.track} />
            <Path d={paths.open} fill={colors.track} stroke={colors.track} />
            <Path d={paths.extra} fill="none" stroke={own} strokeWidth={1.8} />
            <Path d={paths.counted} fill={own} stroke={own} />
          </G>
        </Svg>
      </View>
      {months.map((month) => (
        <Touchable
          key={month}
          label={t('habitDetail.showMonth', {
            month: formats.day(month, 'monthShort'),
            count: countBefore(log.days, startOfMonth(month, 1)) - countBefore(log.days, month),
          })}
          onPress={() => onChoose(month)}
          style={styles.month}
        >
          <AppText size={12} tone="secondary" style={styles.name}>
            {formats.day(month, 'monthShort')}
          </AppText>
          <View style={styles.room} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  drawing: { position: 'absolute', bottom: 0, width: '100%' },
  month: { flex: 1, justifyContent: 'flex-end', gap: 2 },
  name: { paddingLeft: 4 },
  room: { width: '100%', aspectRatio: MONTH.width / MONTH.height },
});
