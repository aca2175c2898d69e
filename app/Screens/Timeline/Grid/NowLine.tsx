import { AppText } from '@Components/AppText';
import { RADIUS } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import { themedStyles } from '@Hooks/themedStyles';
import { useMinuteOn } from '@Hooks/useDay';
import { useFormats } from '@Hooks/useFormats';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { GridMetrics } from './geometry';

const PILL = { height: 20, left: 9 };

const COVER_MINUTES = 11;

/** The hour whose label the line's own covers at `minute`, if any. */
export function hourCoveredAt(minute: number): number | undefined {
  const hour = Math.round(minute / 60);
  return Math.abs(minute - hour * 60) <= COVER_MINUTES ? hour : undefined;
}

export function NowLine({ day, metrics }: { day: Day; metrics: GridMetrics }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useSheet();
  const formats = useFormats();
  const minute = useMinuteOn(day);
  if (minute === null) return null;

  const width = metrics.lanesLeft + metrics.lanesWidth - PILL.left;
  const height = PILL.height * metrics.textScale;
  const middle = height / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={t('grid.now', { time: formats.time(minute) })}
      testID="now-line"
      style={[styles.line, { top: minute * metrics.scale - middle, width, height }]}
    >
      <Svg width={width} height={height}>
        <Line x1={middle} x2={width} y1={middle} y2={middle} stroke={colors.now} strokeWidth={2} />
      </Svg>
      <View style={styles.pill}>
        <AppText size={12} weight="semibold" tone="onFill">
          {formats.clock(minute)}
        </AppText>
      </View>
    </View>
  );
}

const useSheet = themedStyles((colors) => ({
  line: { position: 'absolute', left: PILL.left, pointerEvents: 'none' },
  pill: {
    position: 'absolute',
    height: '100%',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));
