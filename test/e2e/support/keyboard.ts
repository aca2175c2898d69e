import { expect, type Locator, type Page } from '@playwright/test';

const MOST_STOPS = 80;

export const focused = (page: Page) => page.locator(':focus');

/** Presses `key` until `control` has the focus. No stop on the way may be hidden. */
export async function tabTo(control: Locator, key = 'Tab') {
  const page = control.page();
  await expect(control).toBeVisible();
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    const { arrived, hidden } = await control.evaluate((element) => ({
      arrived: element === document.activeElement,
      hidden: document.activeElement.closest('[aria-hidden=true]') !== null,
    }));
    expect(hidden, 'the focus is on something hidden').toBe(false);
    if (arrived) return;
    await page.keyboard.press(key);
  }
  throw new Error(`${key} never reached ${control}`);
}

export async function pressByKey(control: Locator, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}
