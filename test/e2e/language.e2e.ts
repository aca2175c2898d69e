import type { Page } from '@playwright/test';

import { EMPTY_TABS, GERMAN_TABS } from '../support/emptyTabs';
import { textsOf } from '../support/translations';
import { button, expect, openApp, openTab, test } from './support/app';

test.use({ locale: 'en-US' });

const german = Object.values(textsOf('de'));
const ENGLISH_ONLY = Object.values(textsOf('en')).filter((text) => !german.includes(text));

async function chooseGerman(page: Page) {
  await openTab(page, 'organize');
  await button(page, 'Settings').tap();
  await button(page, /^Language/).tap();
  await page.getByRole('radio', { name: 'Deutsch' }).tap();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
}

async function expectGermanTabs(page: Page) {
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  for (const [name, title] of GERMAN_TABS.toReversed()) {
    await page.getByRole('tab', { name }).tap();
    await expect(page.getByText(title).first()).toBeVisible();
  }
  await expect(page.getByRole('heading', { name: 'Donnerstag, 7. Januar' })).toBeVisible();
}

/** Runs in the page, and keeps every text and label that was ever in it. */
function recordTexts() {
  const seen = (globalThis.seenTexts = new Set());
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('#root *')) {
      seen.add(element.textContent).add(element.ariaLabel ?? '');
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

test('acceptance check 12: set to German, an English device restarts with no word of English', async ({
  page,
}) => {
  const seen = () => page.evaluate(() => [...globalThis.seenTexts]);
  const seenEnglish = async () =>
    (await seen()).filter((text) => ENGLISH_ONLY.includes(text) || /Thu|January/.test(text));
  await page.addInitScript(recordTexts);
  await openApp(page);
  await chooseGerman(page);
  expect(await seenEnglish()).toContain('Nothing planned yet');

  await page.reload();
  await expectGermanTabs(page);
  expect(await seen()).toContain('Noch nichts geplant');
  expect(await seenEnglish()).toEqual([]);
});

test('tabs that are already open switch at once', async ({ page }) => {
  await openApp(page);
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  for (const [tab] of EMPTY_TABS) await openTab(page, tab);
  await chooseGerman(page);
  await button(page, 'Zurück').tap();
  await expectGermanTabs(page);
});
