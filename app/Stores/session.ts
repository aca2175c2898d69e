import { firstSettings } from '@Planning/defaults';
import { onEachMinute, readClock } from '@Services/clock';
import { readDevicePreferences } from '@Services/devicePreferences';
import type { Repository, Snapshot } from '@Storage/Repository';
import type { Settings } from '@Types/model';
import type { DayRange } from '@Types/time';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { holdSelectedDayEvents, refreshCalendar } from './calendarStore';
import { resetStores } from './createStore';
import { useDataStore } from './dataStore';
import { rangeToHold, syncClock, useDayStore } from './dayStore';
import { holdSelectedDay } from './history';
import { syncLocale } from './localeStore';
import { type AppServices, provideServices, services } from './services';
import { hideToast } from './toast';
import { type Turn, writeTurn } from './write';

/** Counts launches, erases and restores. The screens are mounted afresh for each. */
export const useSessionStore = create(() => ({ count: 0 }));

export const deviceFirstSettings = (): Settings => firstSettings(readDevicePreferences().weekStart);

function begin(open: ReturnType<typeof services>, snapshot: Snapshot, heldRange: DayRange) {
  provideServices({ ...open });
  hideToast();
  useDataStore.setState({ ...snapshot, heldRange, checkedDays: null });
  resetStores();
  syncLocale();
  useSessionStore.setState(({ count }) => ({ count: count + 1 }));
  void refreshCalendar();
}

/** Opens the database and fills the stores. It rejects when storage cannot be opened. */
export async function startSession({ openRepository, calendar }: AppServices): Promise<void> {
  syncLocale();
  const repository = await openRepository(deviceFirstSettings());
  const range = rangeToHold(readClock().day);
  begin({ repository, calendar }, await repository.snapshot(range), range);
}

/** Swaps all that is stored in one transaction, and starts over as after a launch. */
export const replaceEverything = (
  decide: (turn: Turn) => Parameters<Repository['replaceAll']>[0],
): Promise<boolean> =>
  writeTurn(async (turn) => {
    const range = rangeToHold(turn.now.day);
    begin(services(), await turn.repository.replaceAll(decide(turn), range), range);
  });

/** Keeps the stores in step with time, the device and each other, until the result is called. */
export function watchSession(): () => void {
  let stopTicking = onEachMinute(syncClock);

  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    // Timers stand still in the background, so the pending one is off the minute.
    stopTicking();
    stopTicking = onEachMinute(syncClock);
    syncClock();
    syncLocale();
    void refreshCalendar();
  });

  const stopFollowingDay = useDayStore.subscribe((next, last) => {
    if (next.selectedDay !== last.selectedDay) void holdSelectedDay();
    holdSelectedDayEvents();
  });

  const stopFollowingSettings = useDataStore.subscribe(({ settings: next }, { settings: last }) => {
    if (next.language !== last.language) syncLocale();
    if (
      next.calendarsChosen !== last.calendarsChosen ||
      !shallow(next.calendarIds, last.calendarIds)
    ) {
      void refreshCalendar();
    }
  });

  return () => {
    stopTicking();
    foreground.remove();
    stopFollowingDay();
    stopFollowingSettings();
  };
}
