import { AppText } from '@Components/AppText';
import { Touchable, type TouchableProps } from '@Components/Controls/Touchable';
import { openMenu } from '@Components/Overlays/menu';
import { GUTTER, RADIUS, TARGET } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { useCapacity } from '@Hooks/useCapacity';
import { useEventsOn, usePlan } from '@Hooks/useDay';
import { useWindow } from '@Hooks/useWindow';
import { useCalendarStore } from '@Stores/calendarStore';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SplitRow } from './SplitRow';
import type { DayEventsProps } from './types';

const WIDTH_FOR_TWO_PILLS = 190;

function EventPill({ title, ...rest }: TouchableProps & { title: string }) {
  const styles = useSheet();
  return (
    <Touchable {...rest}>
      <View style={styles.pill}>
        <AppText size={12} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      </View>
    </Touchable>
  );
}

function RemainingCapacity({ day }: { day: Day }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const capacity = useCapacity(day, usePlan(day));
  const over = capacity !== null && capacity.remaining < 0;
  return (
    <AppText
      size={12}
      tone={over ? 'warningText' : 'actionText'}
      testID="timeline-remaining"
      style={styles.yielding}
    >
      {capacity
        ? t(over ? 'capacity.overBy' : 'live.remaining', { minutes: Math.abs(capacity.remaining) })
        : t('capacity.loading')}
    </AppText>
  );
}

/** The row above the grid: the day's all-day events, and its remaining capacity. */
export function AllDayStrip({ day, onOpenEvent }: DayEventsProps) {
  const { t } = useTranslation();
  const styles = useSheet();
  const failed = useCalendarStore((state) => state.failed);
  const granted = useCalendarStore((state) => state.access === 'granted');
  const shown = useWindow().wide ? 2 : 1;
  const events = (useEventsOn(day)?.allDay ?? []).map(({ event }) => ({
    title: event.title || t('live.untitled'),
    onPress: () => onOpenEvent(event),
  }));
  const more = events.length - shown;

  return (
    <SplitRow
      controls={<RemainingCapacity day={day} />}
      leastWidth={more > 0 ? WIDTH_FOR_TWO_PILLS : undefined}
      style={[styles.strip, granted && styles.roomForPills]}
    >
      {failed && (
        <AppText size={12} tone="warningText" style={styles.yielding}>
          {t('capacity.eventsMissing')}
        </AppText>
      )}
      {events.length > 0 && (
        <AppText size={12} tone="secondary" style={styles.caption}>
          {t('live.allDay')}
        </AppText>
      )}
      {events.slice(0, shown).map((event, index) => (
        <EventPill
          key={index}
          {...event}
          label={t('live.allDayEvent', { title: event.title })}
          testID="all-day-event"
          style={styles.yielding}
        />
      ))}
      {more > 0 && (
        <EventPill
          title={`+${more}`}
          label={t('live.moreAllDay', { count: more })}
          testID="all-day-more"
          onPress={() => openMenu(t('live.allDay'), events)}
        />
      )}
    </SplitRow>
  );
}

const useSheet = themedStyles((colors) => ({
  strip: { alignContent: 'center', minHeight: 30, paddingHorizontal: GUTTER },
  // Also on days with no all-day event, so that the grid stays put from day to day.
  roomForPills: { minHeight: TARGET },
  caption: { flexShrink: 0, maxWidth: '45%' },
  yielding: { flexShrink: 1 },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.event,
  },
  title: { textAlign: 'center' },
}));
