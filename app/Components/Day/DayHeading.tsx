import { useSelectedDay, useToday } from '@Hooks/useDay';
import { useDayName, useFormats } from '@Hooks/useFormats';
import { useNews } from '@Hooks/useNews';
import { useWindow } from '@Hooks/useWindow';
import { daysBetween } from '@Planning/days';
import { selectDay } from '@Stores/dayStore';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { CoverButton } from '../Controls/CoverButton';
import { Icon } from '../Icon';

const DATE_SIZE = 20;

/** A generous guess, since measuring would draw the wrong form first. CJK characters are square. */
const emsOf = (text: string) =>
  [...text].reduce((ems, character) => ems + (character >= '\u2E80' ? 1 : 0.56), 0);

/**
 * The selected day, in the fullest form that takes one line of `width`. On any other day than
 * today, it is also the way back.
 */
export function DayHeading({ width }: { width: number }) {
  const { t } = useTranslation();
  const dayName = useDayName();
  const day = useSelectedDay();
  const today = useToday();
  const formats = useFormats();
  const room = width / (DATE_SIZE * useWindow().textScale);
  const date = formats.day(day, 'full', today);
  const fitted =
    [date, formats.day(day, 'brief', today)].find((form) => emsOf(form) <= room) ??
    formats.day(day, 'medium', today);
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
        <AppText size={DATE_SIZE} testID="selected-day">
          {fitted}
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
