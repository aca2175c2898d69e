import { useSettings } from '@Hooks/useData';
import { useFormats } from '@Hooks/useFormats';
import { hoursFrom } from '@Planning/capacity';
import { shownCalendars, useCalendarStore } from '@Stores/calendarStore';
import { openOverlay } from '@Stores/overlayStore';
import { useTranslation } from 'react-i18next';

import { useCalendarObstacle } from '../hooks/useCalendarObstacle';
import { CalendarsSheet } from './CalendarsSheet';
import { ChoiceRow } from './ChoiceRow';
import { HoursDialog } from './HoursDialog';
import { PreferenceRow } from './PreferenceRow';
import { RowGroup } from './RowGroup';

function useCalendarSummary(): string {
  const { t } = useTranslation();
  const settings = useSettings();
  const obstacle = useCalendarObstacle();
  const calendars = useCalendarStore((state) => state.calendars);
  if (obstacle) return t(`settings.calendars.${obstacle}.title`);
  if (!settings.calendarsChosen) return t('settings.calendars.all');
  const shown = shownCalendars(calendars, settings).length;
  return t('settings.calendars.some', { shown, count: calendars.length });
}

export function DayGroup() {
  const { t } = useTranslation();
  const settings = useSettings();
  const formats = useFormats();
  const calendarSummary = useCalendarSummary();
  return (
    <RowGroup title={t('settings.groups.day')}>
      <PreferenceRow
        icon="time-outline"
        title={t('settings.hours.title')}
        detail={formats.span(hoursFrom(settings))}
        testID="settings-hours"
        onPress={() => openOverlay(<HoursDialog />)}
      />
      <PreferenceRow
        icon="calendar-outline"
        title={t('settings.calendars.title')}
        detail={calendarSummary}
        testID="settings-calendars"
        onPress={() => openOverlay(<CalendarsSheet />)}
      />
      <ChoiceRow
        icon="today-outline"
        title={t('settings.weekStart')}
        setting="weekStart"
        choices={[1, 0]}
        nameOf={(weekday) => formats.weekday(weekday, 'long')}
      />
    </RowGroup>
  );
}
