import { toggled } from '@Planning/lists';

import { useCalendarStore } from './calendarStore';
import { updateSettings } from './settingsActions';
import { commit } from './write';

/** The first choice starts from every calendar, since all of them showed until then. */
export const toggleCalendar = (id: string) =>
  commit(({ data: { settings } }) => {
    const shown = settings.calendarsChosen
      ? settings.calendarIds
      : useCalendarStore.getState().calendars.map((calendar) => calendar.id);
    return {
      write: { settings: { ...settings, calendarsChosen: true, calendarIds: toggled(shown, id) } },
    };
  });

/** Every calendar, those added later too, or else none. */
export const showAllCalendars = (all: boolean) =>
  updateSettings({ calendarsChosen: !all, calendarIds: [] });
