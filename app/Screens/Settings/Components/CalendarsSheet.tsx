import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Accent, Drawing } from '@Components/Drawings/Drawing';
import { EmptyState } from '@Components/Layout/EmptyState';
import { OptionRow } from '@Components/Overlays/OptionRow';
import { Sheet } from '@Components/Overlays/Sheet';
import { useSettings } from '@Hooks/useData';
import { useOverlay } from '@Hooks/useOverlay';
import { useNavigation } from '@react-navigation/native';
import { showAllCalendars, toggleCalendar } from '@Stores/calendarChoice';
import { refreshCalendar, shownCalendars, useCalendarStore } from '@Stores/calendarStore';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';

import { type CalendarObstacle, useCalendarObstacle } from '../hooks/useCalendarObstacle';

function CalendarChoices() {
  const { t } = useTranslation();
  const settings = useSettings();
  const calendars = useCalendarStore((state) => state.calendars);
  const shown = shownCalendars(calendars, settings);
  return (
    <>
      <AppText size={14} tone="secondary" weight="regular">
        {t('settings.calendars.hint')}
      </AppText>
      <OptionRow
        many
        title={t('settings.calendars.all')}
        detail={t('settings.calendars.allHint')}
        chosen={!settings.calendarsChosen}
        onPress={() => showAllCalendars(settings.calendarsChosen)}
      />
      {calendars.map((calendar) => (
        <OptionRow
          key={calendar.id}
          many
          title={calendar.title}
          detail={calendar.account || undefined}
          color={calendar.color}
          chosen={shown.includes(calendar)}
          testID={`calendar-${calendar.id}`}
          onPress={() => toggleCalendar(calendar.id)}
        />
      ))}
    </>
  );
}

const WALL_CALENDAR = (
  <Drawing>
    <Rect x={18} y={16} width={104} height={96} rx={12} />
    <Path d="M18 42h104M46 7v18M94 7v18" />
    <Rect x={56} y={82} width={52} height={18} rx={6} strokeDasharray="4 7" />
    <Accent>
      <Rect x={32} y={54} width={52} height={18} rx={6} />
    </Accent>
  </Drawing>
);

/** Only the Timeline asks for access, so this leads there. */
function NoCalendars({ obstacle }: { obstacle: CalendarObstacle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { close } = useOverlay();
  const openTimeline = () => {
    close();
    navigation.navigate('Tabs', { screen: 'Timeline' }, { pop: true });
  };
  return (
    <EmptyState
      drawing={WALL_CALENDAR}
      title={t(`settings.calendars.${obstacle}.title`)}
      hint={t(`settings.calendars.${obstacle}.hint`)}
    >
      {(obstacle === 'undetermined' || obstacle === 'denied') && (
        <Button shape="pill" title={t('settings.calendars.openTimeline')} onPress={openTimeline} />
      )}
      {obstacle === 'failed' && (
        <Button shape="pill" title={t('common.retry')} onPress={() => refreshCalendar()} />
      )}
    </EmptyState>
  );
}

export function CalendarsSheet() {
  const { t } = useTranslation();
  const obstacle = useCalendarObstacle();
  return (
    <Sheet title={t('settings.calendars.title')}>
      {obstacle ? <NoCalendars obstacle={obstacle} /> : <CalendarChoices />}
    </Sheet>
  );
}
