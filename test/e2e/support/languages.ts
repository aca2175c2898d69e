import type { Page } from '@playwright/test';
import type { Language } from '@Types/model';

import { playScene, type Scene } from '../scenes/scene';

/** Four of these have a 12-hour clock, whose times need the most room. */
const DEVICES: Record<Language, string> = {
  en: 'en-US',
  vi: 'vi-VN',
  de: 'de-DE',
  it: 'it-IT',
  fr: 'fr-FR',
  es: 'es-MX',
  pt: 'pt-BR',
  ja: 'ja-JP',
  ko: 'ko-KR',
  zh: 'zh-SG',
};

function reportLocale(tag: string) {
  Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Changes the device's language, and brings the app back to the foreground. */
export async function switchDevice(page: Page, language: Language) {
  await page.evaluate(reportLocale, DEVICES[language]);
  await page.locator(`html:lang(${language})`).waitFor();
}

/** Toasts then stay, however slow the machine. */
export const holdToasts = (page: Page) =>
  page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => {
      const start = setTimeout;
      globalThis.setTimeout = (run, ms, ...rest) => (ms > 2000 ? 0 : start(run, ms, ...rest));
    }),
  );

/** Shows a scene that is on screen in another language, when its words were fixed as it opened. */
export async function reopenIn(page: Page, scene: Scene, language: Language) {
  const lastStep = scene.steps?.at(-1);
  const opener =
    typeof lastStep === 'string' && page.getByTestId(lastStep).filter({ visible: true });
  const toasts = await page.getByTestId('toast').count();
  if (opener && toasts === 0 && (await opener.and(page.locator('[inert] *')).count())) {
    await page.keyboard.press('Escape');
    await opener.and(page.locator('[inert] *')).last().waitFor({ state: 'detached' });
    await switchDevice(page, language);
    await opener.last().tap();
    await page.getByRole('dialog').getByRole('heading').first().tap({ trial: true });
  } else {
    await page.addInitScript(reportLocale, DEVICES[language]);
    await playScene(page, scene, {});
    await page.locator(`html:lang(${language})`).waitFor();
  }
}
