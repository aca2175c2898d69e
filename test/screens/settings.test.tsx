import { dateOfMinute } from '@Components/Pickers/pickerDates';
import { PALETTES } from '@Constants/Palette';
import { NO_FILTER } from '@Planning/search';
import { selectTasks, showInBacklog, useBacklogStore } from '@Stores/backlogStore';
import { selectDay, useDayStore } from '@Stores/dayStore';
import { deleteTasks } from '@Stores/taskActions';
import * as toasts from '@Stores/toast';
import { takeTurn } from '@Stores/write';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { sampleDay } from '../../dev/sampleDay';
import { aDataset } from '../support/builders';
import { openTab, press, settle } from '../support/launch';
import { TODAY } from '../support/moment';
import { launchInSettings, openSettings } from '../support/settings';

jest.mock('expo-constants', () => ({ expoConfig: { version: '4.5.6' } }));

const checked = (role: string) =>
  screen.queryAllByRole(role, { checked: true }).map(({ props }) => props.accessibilityLabel);

async function expectAvailable(minutes: number) {
  await press('Back');
  await openTab('today');
  expect(screen.getByTestId('capacity-available')).toHaveTextContent(String(minutes));
}

async function setTime(field: RegExp, hour: number) {
  await press(field);
  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, dateOfMinute(hour * 60));
  await press('OK');
}

test('it gives the version, the privacy statement and the way to a new phone', async () => {
  await launchInSettings();
  expect(screen.getByText('Daymason version 4.5.6')).toBeOnTheScreen();
  expect(screen.getByText(/No account, no cloud sync and no tracking/)).toBeOnTheScreen();
  expect(screen.getByText(/To move to a new phone, save a backup file/)).toBeOnTheScreen();
});

describe('working hours', () => {
  test('00:00 to 00:00 is the whole day', async () => {
    const app = await launchInSettings();
    await press('Working hours, 09:00–18:00');
    await setTime(/^Day starts/, 0);
    await setTime(/^Day ends/, 0);
    await press('Save');
    expect((await app.stored()).settings).toMatchObject({ dayStartMin: 0, dayEndMin: 1440 });
    await expectAvailable(1440);
  });

  test('22:00 to 06:00 is an inline error until either end is put right', async () => {
    const app = await launchInSettings();
    await press(/^Working hours/);
    await setTime(/^Day starts/, 22);
    await setTime(/^Day ends/, 6);
    await press('Save');
    expect(screen.getByText(/must end after it starts/)).toBeOnTheScreen();
    expect((await app.stored()).settings).toMatchObject({ dayStartMin: 540, dayEndMin: 1080 });

    await setTime(/^Day starts/, 2);
    expect(screen.queryByText(/must end after it starts/)).toBeNull();
    await press('Save');
    await expectAvailable(240);
  });

  test('neither a failed save nor a tap outside loses the edit', async () => {
    const app = await launchInSettings();
    await press(/^Working hours/);
    await setTime(/^Day ends/, 17);
    await app.db.script('PRAGMA query_only = ON');
    await press('Save');
    expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();
    await press('Close');
    await press('Keep editing');
    expect(screen.getByText('480 min a day')).toBeOnTheScreen();
  });
});

describe('calendars', () => {
  test('a calendar that is left out no longer counts, also after a restart', async () => {
    const app = await launchInSettings(sampleDay(TODAY));
    await press('Calendars, All calendars');
    await press('Work, Office', 'checkbox');
    expect(checked('checkbox')).toEqual(['Family, On this device']);
    await press('Close');
    await expectAvailable(540);

    await app.restart();
    await openSettings();
    await press('Calendars, 1 of 2 calendars');
    await press(/^All calendars/, 'checkbox');
    await press('Close');
    await expectAvailable(420);
  });

  test('two quick taps both count', async () => {
    const app = await launchInSettings(sampleDay(TODAY));
    await press(/^Calendars/);
    fireEvent.press(screen.getByRole('checkbox', { name: 'Work, Office' }));
    await press(/^Family/, 'checkbox');
    expect((await app.stored()).settings).toMatchObject({ calendarsChosen: true, calendarIds: [] });
  });

  test.each([
    ['undetermined', 'Not connected'],
    ['denied', 'Access is off'],
  ])('with access %s it leads to the Timeline and never prompts', async (permission, status) => {
    const app = await launchInSettings({ calendar: { permission } });
    await press(`Calendars, ${status}`);
    await press('Go to the Timeline');
    expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
    expect(screen.queryByTestId('settings-hours', { includeHiddenElements: true })).toBeNull();
    expect(app.calendar.prompts).toBeUndefined();
  });

  test('a browser is told why it has none', async () => {
    await launchInSettings({ calendar: { permission: 'unavailable' } });
    await press('Calendars, Not available here');
    expect(screen.getByText(/A browser can't read/)).toBeOnTheScreen();
  });

  test('a failed read can be tried again', async () => {
    const app = await launchInSettings({ calendar: { ...sampleDay(TODAY).calendar, fails: true } });
    await press("Calendars, Couldn't load calendars");
    app.calendar.fails = false;
    await press('Retry');
    expect(checked('checkbox')).toContain('Work, Office');
  });
});

test('first day of week, appearance and language show at once, and are stored', async () => {
  const app = await launchInSettings();
  await press('First day of week, Monday');
  await press('Sunday', 'radio');
  await press('Appearance, Follow device');
  await press('Dark', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: PALETTES.dark.text,
  });

  await press(/^Language/);
  expect(screen.getAllByRole('radio')).toHaveLength(11);
  expect(checked('radio')).toEqual(['Device language (English)']);
  await press('Deutsch', 'radio');
  expect(screen.getByText('Sonntag')).toBeOnTheScreen();
  expect((await app.stored()).settings).toMatchObject({
    weekStart: 0,
    appearance: 'dark',
    language: 'de',
  });
});

describe('erase', () => {
  const erase = async () => {
    await press(/^Erase all data/);
    await press('Erase everything');
  };

  test('it asks first, and says that there is no backup', async () => {
    const app = await launchInSettings(sampleDay(TODAY));
    const before = await app.stored();
    await press(/^Erase all data/);
    expect(screen.getByText(/You have not saved a backup/)).toBeOnTheScreen();
    await press('Cancel');
    expect(await app.stored()).toEqual(before);
  });

  test('it leaves a fresh install, with no old filter, selection or undo', async () => {
    const settings = { dayEndMin: 900, appearance: 'dark', calendarPrompted: true, weekStart: 0 };
    const app = await launchInSettings({ data: { ...sampleDay(TODAY).data, settings } });
    const shown = jest.spyOn(toasts, 'showToast');
    await act(async () => {
      showInBacklog({ tagIds: ['urgent'], search: 'contract' });
      selectTasks(['contract']);
      selectDay('2027-01-09');
      await deleteTasks(['lights']);
    });
    const [{ onUndo }] = shown.mock.lastCall;

    await erase();
    expect(screen.getByText('All data erased')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
    expect(useDayStore.getState().selectedDay).toBe(TODAY);
    expect(useBacklogStore.getState()).toMatchObject({ filter: NO_FILTER, selection: null });
    onUndo();
    await settle();
    await app.restart();
    expect(await app.stored()).toEqual(aDataset());
  });

  test('it shows that it is working, and a failure changes nothing', async () => {
    const app = await launchInSettings(sampleDay(TODAY));
    const before = await app.stored();
    await app.db.script('PRAGMA query_only = ON');
    void takeTurn(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    await erase();
    expect(screen.getByRole('button', { name: 'Erase all data, Erasing…' })).toBeBusy();
    await settle(1000);
    expect(screen.getByText(/Nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Erase all data/ })).not.toBeBusy();
    expect(await app.stored()).toEqual(before);
  });

  test('erased text is not in the bytes of the database', async () => {
    const notes = 'Zebra '.repeat(3000);
    const named = [{ name: 'Zebra' }];
    const app = await launchInSettings({
      data: {
        areas: named,
        projects: named,
        tags: named,
        habits: named,
        tasks: [{ title: 'Zebra', notes }],
      },
    });
    const holdsText = () => /zebra/i.test(Buffer.from(app.db.raw.export()).toString('latin1'));
    expect(holdsText()).toBe(true);
    // An export reopens the connection, which forgets its pragmas.
    await app.restart();
    await openSettings();
    await erase();
    expect(holdsText()).toBe(false);
  });
});
