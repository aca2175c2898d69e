import { RADIUS } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import { themedStyles } from '@Hooks/themedStyles';
import { useCapacity } from '@Hooks/useCapacity';
import { useNews } from '@Hooks/useNews';
import { useWindow } from '@Hooks/useWindow';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { RollingFigure } from '../RollingFigure';
import { CapacityBar } from './CapacityBar';
import { CapacityNotes } from './CapacityNotes';

const UNKNOWN = '–';

// "Over by" stays beside the other figures, so a list below holds still as the card turns amber.
const REMAINING_WIDTH = 100;
const NARROW_WINDOW = 375;

function Figure({ label, value, testID }: { label: string; value?: number; testID: string }) {
  const { t } = useTranslation();
  const styles = useSheet();
  return (
    <View>
      <AppText size={12} tone="secondary">
        {label}
      </AppText>
      <View style={styles.amount}>
        <AppText size={20} testID={testID}>
          {value ?? UNKNOWN}
        </AppText>
        <AppText size={12} tone="secondary">
          {t('common.minuteUnit')}
        </AppText>
      </View>
    </View>
  );
}

interface CapacityCardProps {
  day: Day;
  /** The day's plan, or the plan as it would be. */
  plan: readonly Task[];
  /** The start of each figure's `testID`. */
  testID: string;
  children?: ReactNode;
}

export function CapacityCard({ day, plan, testID, children }: CapacityCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useSheet();
  const { width, textScale } = useWindow();
  const narrow = width < NARROW_WINDOW * textScale;
  const capacity = useCapacity(day, plan);
  const over = capacity !== null && capacity.remaining < 0;
  const minutes = Math.abs(capacity?.remaining ?? 0);
  const summary = capacity
    ? t(over ? 'capacity.summaryOver' : 'capacity.summary', { ...capacity, minutes })
    : t('capacity.loading');
  useNews('capacity', capacity && summary);

  return (
    <View style={[styles.card, over && styles.over]}>
      <View
        accessible
        role="group"
        aria-label={summary}
        style={[styles.figures, narrow && styles.close]}
      >
        <Figure
          label={t('capacity.available')}
          value={capacity?.available}
          testID={`${testID}-available`}
        />
        <Figure
          label={t('capacity.planned')}
          value={capacity?.planned}
          testID={`${testID}-planned`}
        />
        <View style={[styles.remaining, { flexBasis: REMAINING_WIDTH * textScale }]}>
          <AppText size={12} tone="secondary">
            {t('capacity.remaining')}
          </AppText>
          {over ? (
            <AppText
              size={narrow ? 16 : 20}
              tone="warningText"
              style={styles.overBy}
              testID={`${testID}-remaining`}
            >
              {t('capacity.overBy', { minutes })}
            </AppText>
          ) : (
            <View style={styles.amount}>
              {capacity ? (
                <RollingFigure
                  value={minutes}
                  size={34}
                  color={colors.actionText}
                  testID={`${testID}-remaining`}
                />
              ) : (
                <AppText size={34} tone="actionText">
                  {UNKNOWN}
                </AppText>
              )}
              <AppText size={14}>{t('common.minuteUnit')}</AppText>
            </View>
          )}
        </View>
      </View>
      <CapacityBar capacity={capacity} />
      <CapacityNotes day={day} plan={plan} meetings={capacity?.meetings ?? 0} />
      {children}
    </View>
  );
}

const useSheet = themedStyles((colors) => ({
  card: { gap: 8, padding: 12, borderRadius: RADIUS.card, backgroundColor: colors.card },
  over: { backgroundColor: colors.warningWash },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'flex-end',
    columnGap: 16,
    minHeight: 54,
  },
  close: { columnGap: 10 },
  amount: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  overBy: { textAlign: 'right' },
  remaining: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
}));
