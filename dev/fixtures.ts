import { existsSync, writeFileSync } from 'node:fs';

import { BACKUP_VERSION } from '@Storage/backupFormat';
import { DATABASE_VERSION } from '@Storage/migrations';

import { SAMPLE } from '../test/e2e/scenes/scene';
import { button, openApp, openTab, test } from '../test/e2e/support/app';
import { AWKWARD } from '../test/support/awkwardNames';

const STEM = `test/fixtures/database-${DATABASE_VERSION}-backup-${BACKUP_VERSION}`;

const { areas, projects, tags, tasks, habits, habitChecks } = SAMPLE.data;

/** The sample day, with awkward text, archived rows, and settings that are not the defaults. */
const data = {
  settings: { dayStartMin: 480, dayEndMin: 1050, weekStart: 0, language: 'en', appearance: 'dark' },
  areas: [...areas, ...AWKWARD.areas],
  projects: [...projects, ...AWKWARD.projects, { id: 'move', archived: true }],
  tags: [...tags, ...AWKWARD.tags],
  tasks: [...tasks, ...AWKWARD.tasks],
  habits: [...habits, { id: 'swim', archived: true }],
  habitChecks,
};

/** The browser's SQLite keeps each file under a random name, after a header with its true one. */
async function databaseBytes() {
  const HEADER = 4096;
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const entry of folder.values()) {
    const file = await entry.getFile();
    if (!(await file.slice(0, HEADER).text()).includes('preview.db\0')) continue;
    return new Uint8Array(await file.slice(HEADER).arrayBuffer());
  }
}

test('keep a database and a backup of these formats', async ({ page }) => {
  test.skip(existsSync(`${STEM}.db`), 'A kept file is never made again.');
  await openApp(page, { ...SAMPLE, data });
  await openTab(page, 'organize');
  await page.getByTestId('open-settings').tap();
  const download = page.waitForEvent('download');
  await button(page, /^Save a backup/).click();
  await (await download).saveAs(`${STEM}.json`);
  await button(page, /Last saved/).waitFor();
  writeFileSync(`${STEM}.db`, await page.evaluate(databaseBytes));
});
