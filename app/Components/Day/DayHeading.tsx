import { useSelectedDay, useToday } from '@Hooks/useDay';
import { useDayName, useFormats } from '@Hooks/useFormats';
import { useNews } from '@Hooks/useNews';
import { daysBetween } from '@Planning/days';
import { selectDay } from '@Stores/dayStore';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { CoverButton } from '../Controls/CoverButton';
import { Icon } from '../Icon';

/** The selected day. On any other day than today, it is also the way back. */
export function DayHeading() {
  const { t } = useTranslation();
  const dayName = useDayName();
  const day = useSelectedDay();
  const today = useToday();
  const date = useFormats().day(day, 'full', today);
  const ahead = daysBetween(today, day);
  const count = Math.abs(ahead);
  const distance = count <= 1 ? dayName(day) : t(ahead > 0 ? 'day.ahead' : 'day.ago', { count });
  useNews('day', date);

  return (
    <View style={styles.heading}>
      <View accessible role="heading" aria-level={1} aria-label={`${distance}, ${date}`}>
        <View style={styles.line}>
          <AppText size={14} tone="secondary">
            {distance}
          </AppText>
          {ahead !== 0 && (
            <View style={styles.back}>
              <Icon name="arrow-undo" size={13} tone="actionText" />
              <AppText size={14} tone="actionText">
                {t('common.today')}
              </AppText>
            </View>
          )}
        </View>
        <AppText size={20} testID="selected-day">
          {date}
        </AppText>
      </View>
      {ahead !== 0 && (
        <CoverButton
          label={t('day.backToToday', { date })}
          testID="back-to-today"
          onPress={() => selectDay(today)}
          style={styles.cover}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  back: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  cover: { marginHorizontal: -8, marginVertical: -4 },
});
