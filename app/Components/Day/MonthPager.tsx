import { useSettings } from '@Hooks/useData';
import { useFormats } from '@Hooks/useFormats';
import { startOfMonth, weekdayOrder } from '@Planning/days';
import { announce } from '@Services/announce';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { IconButton } from '../Controls/IconButton';

interface MonthPagerProps {
  month: Day;
  onChange(month: Day): void;
  /** No month after this day's can be reached. */
  last?: Day;
}

/** The head of a month grid: its name, the way to its neighbours, and the weekdays. */
export function MonthPager({ month, onChange, last }: MonthPagerProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { weekStart } = useSettings();
  const next = startOfMonth(month, 1);
  const turnTo = (other: Day) => {
    onChange(other);
    announce(formats.day(other, 'month'));
  };
  return (
    <>
      <View style={styles.row}>
        <IconButton
          bare
          icon="chevron-back"
          label={t('day.previousMonth')}
          testID="previous-month"
          onPress={() => turnTo(startOfMonth(month, -1))}
        />
        <AppText role="heading" size={18} style={styles.cell}>
          {formats.day(month, 'month')}
        </AppText>
        <IconButton
          bare
          icon="chevron-forward"
          label={t('day.nextMonth')}
          disabled={last !== undefined && next > last}
          onPress={() => turnTo(next)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weekdayOrder(weekStart).map((weekday) => (
          <AppText key={weekday} size={12} tone="secondary" style={styles.cell}>
            {formats.weekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingBottom: 4 },
  cell: { flex: 1, textAlign: 'center' },
});
