import type { Page } from '@playwright/test';

/** From Settings, picks a file in the browser's own chooser. */
export async function chooseBackupFile(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('settings-restore').tap();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
  await page.getByRole('dialog').waitFor();
}
