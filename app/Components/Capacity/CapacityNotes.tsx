import { useSettings } from '@Hooks/useData';
import { useEventsOn, useMinuteOn } from '@Hooks/useDay';
import { spareFrom } from '@Planning/capacity';
import { useCalendarStore } from '@Stores/calendarStore';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';

interface CapacityNotesProps {
  day: Day;
  plan: readonly Task[];
  meetings: number;
}

/** The line under the bar: what meetings take, and today, what is spare from now. */
export function CapacityNotes({ day, plan, meetings }: CapacityNotesProps) {
  const { t } = useTranslation();
  const settings = useSettings();
  const events = useEventsOn(day);
  const minute = useMinuteOn(day);
  const failed = useCalendarStore((state) => state.failed);
  const spare = events && minute !== null ? spareFrom(minute, settings, events.timed, plan) : null;
  const calendarIsQuiet = !failed && meetings === 0;
  if (calendarIsQuiet && spare === null) return null;

  return (
    <View style={[styles.row, calendarIsQuiet && styles.atEnd]}>
      {failed && (
        <AppText size={12} tone="warningText">
          {t('capacity.eventsMissing')}
        </AppText>
      )}
      {meetings > 0 && (
        <AppText size={12} tone="secondary">
          {t('capacity.meetings', { minutes: meetings })}
        </AppText>
      )}
      {spare !== null && (
        <AppText size={12} tone={spare < 0 ? 'warningText' : 'successText'}>
          {t(spare < 0 ? 'capacity.short' : 'capacity.spare', { minutes: Math.abs(spare) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  atEnd: { justifyContent: 'flex-end' },
});
