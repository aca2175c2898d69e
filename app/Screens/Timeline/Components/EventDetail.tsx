import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Icon, type IconName } from '@Components/Icon';
import { Sheet } from '@Components/Overlays/Sheet';
import { GUTTER, RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { useToday } from '@Hooks/useDay';
import { useFormats } from '@Hooks/useFormats';
import { useOverlay } from '@Hooks/useOverlay';
import { addDays, wallTimeOf } from '@Planning/days';
import { eventsByDay } from '@Planning/events';
import { useCalendarStore } from '@Stores/calendarStore';
import { openOverlay } from '@Stores/overlayStore';
import type { CalendarEvent } from '@Types/calendar';
import type { Day, WallTime } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface FactProps {
  icon: IconName;
  color?: string;
  text: string;
  detail?: string;
}

function Fact({ icon, color, text, detail }: FactProps) {
  const styles = useSheet();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.words}>
        <AppText>{text}</AppText>
        {detail ? (
          <AppText size={14} tone="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

/** The whole event's times, and not only those of its part on the day that is shown. */
function useEventTimes(event: CalendarEvent): Pick<FactProps, 'text' | 'detail'> {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const start = wallTimeOf(new Date(event.start));
  const end = wallTimeOf(new Date(event.end));
  const around = { from: addDays(start.day, -1), to: addDays(end.day, 1) };
  const days = [...eventsByDay([event], around).keys()];
  const first = days[0] ?? start.day;
  const last = days.at(-1) ?? first;
  const date = (day: Day) => formats.day(day, 'medium', today);
  const moment = ({ day, minute }: WallTime) =>
    t('eventDetail.dayAndTime', { day: date(day), time: formats.time(minute) });

  if (first === last) {
    return {
      text: event.allDay
        ? t('eventDetail.allDay')
        : formats.span({ start: start.minute, end: end.minute }),
      detail: formats.day(first, 'full', today),
    };
  }
  return event.allDay
    ? {
        text: t('eventDetail.allDay'),
        detail: t('eventDetail.range', { from: date(first), to: date(last) }),
      }
    : { text: t('eventDetail.range', { from: moment(start), to: moment(end) }) };
}

function EventDetail({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const { close } = useOverlay();
  const times = useEventTimes(event);
  const calendar = useCalendarStore(({ calendars }) =>
    calendars.find(({ id }) => id === event.calendarId),
  );
  return (
    <Sheet title={event.title || t('live.untitled')} aside={t('eventDetail.kind')}>
      <Fact icon="time-outline" {...times} />
      {calendar && (
        <Fact
          icon="calendar"
          color={calendar.color}
          text={calendar.title}
          detail={calendar.account}
        />
      )}
      <AppText size={14} tone="secondary" weight="regular" style={styles.note}>
        {t('eventDetail.readOnly')}
      </AppText>
      <Button kind="secondary" title={t('common.ok')} onPress={close} />
    </Sheet>
  );
}

export const openEventDetail = (event: CalendarEvent): void =>
  openOverlay(<EventDetail event={event} />);

const useSheet = themedStyles((colors) => ({
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: GUTTER,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
  note: { paddingVertical: 4 },
}));
