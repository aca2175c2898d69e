import { GUTTER, LARGE_TEXT, RADIUS, TARGET } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import { themedStyles } from '@Hooks/themedStyles';
import { useWindow } from '@Hooks/useWindow';
import { monthRows } from '@Planning/days';
import { type HabitLog, historyMarkOf } from '@Planning/habits';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../AppText';
import { MonthPager } from '../Day/MonthPager';
import { markColors } from './markColors';
import { MonthGridDay } from './MonthGridDay';

interface MonthGridProps {
  log: HabitLog;
  month: Day;
  onMonthChange(month: Day): void;
}

const centre = (index: number, count: number) => `${((index + 0.5) * 100) / count}%`;

/** One drawing holds the discs, and each day's target and number lie over it. */
export function MonthGrid({ log, month, onMonthChange }: MonthGridProps) {
  const { t } = useTranslation();
  const styles = useSheet();
  const { width, textScale } = useWindow();
  const looks = markColors(useTheme(), log.habit.color);
  const weeks = monthRows(month, log.weekStart).map((week, row) =>
    week.map((day, column) => (day ? { day, row, column, mark: historyMarkOf(log, day) } : null)),
  );
  const cells = weeks.flat().filter((cell) => cell !== null);
  const anyHollow = cells.some(({ mark }) => mark === 'extra');

  return (
    <View style={styles.card}>
      <View style={styles.sevenWide}>
        <MonthPager month={month} last={log.today} onChange={onMonthChange} />
        <View>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            {/* Android keeps what a percentage came to, so a new size needs a new drawing. */}
            <Svg key={`${width}/${weeks.length}`} width="100%" height="100%">
              {cells.map(({ day, row, column, mark }) => (
                <Circle
                  key={day}
                  testID={`disc-${day}`}
                  cx={centre(column, 7)}
                  cy={centre(row, weeks.length)}
                  r={(textScale > LARGE_TEXT ? 21.5 : 20) - (mark === 'extra' ? 1 : 0)}
                  fill={looks[mark].fill}
                  stroke={looks[mark].ring}
                  strokeWidth={2}
                />
              ))}
            </Svg>
          </View>
          {weeks.map((week, row) => (
            <View key={row} style={styles.week}>
              {week.map((cell, column) => (
                <View key={column} style={styles.cell}>
                  {cell && (
                    <MonthGridDay
                      habit={log.habit}
                      day={cell.day}
                      today={log.today}
                      checked={cell.mark === 'counted' || cell.mark === 'extra'}
                      ink={looks[cell.mark].ink}
                    />
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
      </View>
      <AppText size={12} tone="secondary" weight="regular" style={styles.hint}>
        {t(anyHollow ? 'habitDetail.hollowHint' : 'habitDetail.gridHint')}
      </AppText>
    </View>
  );
}

// On the narrowest phones the card reaches into the gutter, so that each day still fits a thumb.
const SEVEN_TARGETS = { minWidth: 7 * TARGET, alignSelf: 'center' } as const;

const useSheet = themedStyles((colors) => ({
  card: {
    ...SEVEN_TARGETS,
    width: '100%',
    paddingTop: 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  sevenWide: { ...SEVEN_TARGETS, width: '95%' },
  week: { flexDirection: 'row', paddingVertical: 2 },
  cell: { flex: 1 },
  hint: { textAlign: 'center', paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 },
}));
