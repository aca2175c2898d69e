import type { Page } from '@playwright/test';

import type { CalendarScript } from '../../standIns/fixedCalendar';
import { backupText, SAVED_AT } from '../../support/backups';
import { chooseBackupFile } from '../support/files';
import { SAMPLE, type Scene } from './scene';

const BACKED_UP = { ...SAMPLE, data: { ...SAMPLE.data, settings: { lastBackupAt: SAVED_AT } } };

const inSettings = (
  name: string,
  steps: Scene['steps'] = [],
  scenario: Scene['scenario'] = BACKED_UP,
): Scene => ({
  name,
  scenario,
  steps: ['tab-organize', 'open-settings', ...steps],
});

const NO_CALENDARS: Record<string, CalendarScript> = {
  unasked: { permission: 'undetermined' },
  denied: { permission: 'denied' },
  unavailable: { permission: 'unavailable' },
  failed: { permission: 'granted', fails: true },
  none: { permission: 'granted' },
};

const restoring = (edit: (content) => unknown) => (page: Page) =>
  chooseBackupFile(page, backupText(edit));

export const settingsScenes: Scene[] = [
  inSettings('settings'),
  inSettings(
    'settings-end',
    [(page) => page.getByTestId('settings-version').scrollIntoViewIfNeeded()],
    {},
  ),
  inSettings('settings-hours', ['settings-hours']),
  inSettings('settings-hours-error', [
    'settings-hours',
    'hours-start',
    (page) => page.getByRole('combobox').first().selectOption({ index: 22 }),
    'picker-ok',
  ]),
  inSettings('settings-calendars', ['settings-calendars', 'calendar-c2']),
  ...Object.entries(NO_CALENDARS).map(([state, calendar]) =>
    inSettings(`settings-calendars-${state}`, ['settings-calendars'], { calendar }),
  ),
  inSettings('settings-week-start', ['settings-weekStart']),
  inSettings('settings-language', ['settings-language']),
  inSettings('settings-appearance', ['settings-appearance']),
  inSettings('settings-backup-saved', [
    'settings-backup',
    (page) => page.getByTestId('toast').waitFor(),
  ]),
  inSettings('settings-restore', [restoring(({ tasks }) => tasks.splice(0, 3))]),
  inSettings('settings-restore-newer', [restoring((content) => content.version++)]),
  inSettings('settings-restore-bad-row', [restoring(({ tasks }) => (tasks[2].estimateMin = 2))]),
  inSettings('settings-erase', ['settings-erase']),
  ...(['unopened', 'newer', 'elsewhere', 'crashed'] as const).map((fault) => ({
    name: `fault-${fault}`,
    scenario: { fault },
  })),
];
