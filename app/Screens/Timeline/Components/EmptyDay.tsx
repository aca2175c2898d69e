import { AppText } from '@Components/AppText';
import { Accent, Drawing } from '@Components/Drawings/Drawing';
import { GUTTER, RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { useWindow } from '@Hooks/useWindow';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import type { GridMetrics } from '../Grid/geometry';

/** In a lower window, or with larger text, more than the title would hide most of the grid. */
const ROOMY_WINDOW = 660;

function HoursDrawing() {
  return (
    <Drawing>
      <Path d="M6 18h12M32 18h102M6 62h12M6 106h12M32 106h102" />
      <Rect x={32} y={58} width={88} height={34} rx={8} strokeDasharray="4 7" />
      <Accent>
        <Rect x={46} y={36} width={86} height={34} rx={8} transform="rotate(-6 89 53)" />
      </Accent>
    </Drawing>
  );
}

/** Lies over the foot of the grid, and lets every touch through. */
export function EmptyDay({ metrics, tasksWait }: { metrics: GridMetrics; tasksWait: boolean }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const roomy = useWindow().height / metrics.textScale >= ROOMY_WINDOW;
  return (
    <View testID="timeline-empty" style={[styles.place, { left: metrics.lanesLeft }]}>
      <View style={styles.card}>
        {roomy && (
          <View style={styles.drawing}>
            <HoursDrawing />
          </View>
        )}
        <View style={styles.words}>
          <AppText role="heading" size={roomy ? 16 : 12}>
            {t('grid.empty.title')}
          </AppText>
          {roomy && (
            <AppText size={14} tone="secondary" weight="regular">
              {t(tasksWait ? 'grid.empty.drag' : 'grid.empty.tap')}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const useSheet = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    maxWidth: '100%',
    padding: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  drawing: { marginHorizontal: -28, marginVertical: -25, transform: [{ scale: 0.6 }] },
  words: { flexShrink: 1, gap: 2 },
}));
