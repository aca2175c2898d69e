import { expect, type Page, test as base } from '@playwright/test';

import type { Scenario } from '../../standIns/scenario';
import { NOW } from '../../support/moment';

export { expect };

/** A console error or an uncaught exception fails the test. */
export const test = base.extend<{ errors: string[] }>({
  errors: [
    async ({ context }, run) => {
      const errors: string[] = [];
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      context.on('weberror', (error) => errors.push(String(error.error().stack)));
      await run(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens the preview with its clock running from `now`. `page.reload()` is then a restart. */
export async function openApp(
  page: Page,
  { now = NOW, ...scenario }: Scenario & { now?: string } = {},
) {
  await page.clock.install({ time: new Date(now) });
  await page.addInitScript((given) => {
    globalThis.daymasonScenario = given;
  }, scenario);
  await page.goto('/');
  const firstScreen = scenario.fault ? `fault-${scenario.fault}` : 'tab-today';
  await expect(page.getByTestId(firstScreen)).toBeVisible({ timeout: 60_000 });
}

export const openTab = (page: Page, tab: string) => page.getByTestId(`tab-${tab}`).tap();

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
