import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { backupText } from '../support/backups';
import { SAMPLE } from './scenes/scene';
import { button, expect, openApp, openTab, test } from './support/app';
import { chooseBackupFile } from './support/files';

async function openSettings(page: Page) {
  await openTab(page, 'organize');
  await page.getByTestId('open-settings').tap();
}

async function downloadBackup(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Save a backup/).click(),
  ]);
  expect(download.suggestedFilename()).toBe('daymason-backup-2027-01-07.json');
  await expect(button(page, /Last saved 7 January/)).toBeVisible();
  return readFile(await download.path(), 'utf8');
}

/** The database and its journals, as the browser keeps them. */
async function storedBytes(folder?: FileSystemDirectoryHandle): Promise<string> {
  let text = '';
  for await (const entry of (folder ?? (await navigator.storage.getDirectory())).values()) {
    text += await (entry.kind === 'file' ? (await entry.getFile()).text() : storedBytes(entry));
  }
  return text;
}

const undated = (text: string) => text.replace(/"(savedAt|lastBackupAt)": ".*"/g, '');

test('a downloaded backup brings everything back after an erase', async ({ page }) => {
  const planned = page.getByTestId('capacity-planned');
  await openApp(page, SAMPLE);
  await openSettings(page);
  const saved = await downloadBackup(page);
  expect(saved).toContain('"title": "Write launch post"');
  expect(saved).not.toContain('Design review');

  expect(await page.evaluate(storedBytes)).toMatch(/launch post/i);
  await button(page, /^Erase all data/).tap();
  await button(page, 'Erase everything').tap();
  await expect(planned).toHaveText('0');
  expect(await page.evaluate(storedBytes)).not.toMatch(/launch post/i);
  await page.reload();
  await expect(planned).toHaveText('0');

  await openSettings(page);
  await chooseBackupFile(page, saved);
  await expect(page.getByLabel('Tasks: 0 now, 16 in the backup')).toBeVisible();
  await button(page, 'Replace my data').tap();
  await expect(planned).toHaveText('240');
  await page.reload();
  await openSettings(page);
  expect(undated(await downloadBackup(page))).toBe(undated(saved));
});

test('a file that is cut short is refused, and another can be chosen', async ({ page }) => {
  await openApp(page, { storage: 'memory' });
  await openSettings(page);
  await chooseBackupFile(page, backupText().slice(0, 5000));
  await expect(page.getByText(/cut short/)).toBeVisible();

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose another').click(),
  ]);
  const buffer = Buffer.from(`\ufeff${backupText().replaceAll('\n', '\r\n')}`);
  await chooser.setFiles({ name: 'edited.json', mimeType: 'application/json', buffer });
  await button(page, 'Replace my data').click();
  await expect(page.getByTestId('capacity-planned')).toHaveText('240');
});

test('working hours that end at midnight are set by keyboard, and kept', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await button(page, /^Working hours/).press('Enter');
  await button(page, /^Day ends/).press('Enter');
  await page.getByRole('combobox', { name: 'Hour' }).press('Home');
  await button(page, 'OK').press('Enter');
  await button(page, 'Save').press('Enter');
  await expect(button(page, 'Working hours, 09:00–00:00')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('capacity-available')).toHaveText('900');
});
