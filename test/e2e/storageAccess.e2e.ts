import { SAMPLE } from './scenes/scene';
import { button, expect, openApp, test } from './support/app';

test('a second tab says so, and takes over once the first has closed', async ({
  page,
  context,
}) => {
  await openApp(page, SAMPLE);
  const second = await context.newPage();
  await second.goto('/');
  const notice = second.getByRole('heading', { name: 'Daymason is open elsewhere' });
  await expect(notice).toBeVisible();
  await Promise.all([second.waitForEvent('load'), button(second, 'Retry').tap()]);
  await expect(notice).toBeVisible();

  await page.getByRole('checkbox', { name: 'Complete Write launch post' }).tap();
  await expect(page.getByTestId('capacity-planned')).toHaveText('150');
  await page.close();
  await expect
    .poll(() => second.evaluate(async () => (await navigator.locks.query()).held))
    .toEqual([]);

  await button(second, 'Retry').tap();
  await expect(second.getByTestId('capacity-planned')).toHaveText('150');
});

test('Retry works after the database itself has failed to open', async ({ page, context }) => {
  // An in-memory database takes no lock, and yet expo-sqlite holds the origin's files for it.
  await openApp(page, { storage: 'memory' });
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('heading', { name: "Couldn't open your data" })).toBeVisible();
  await page.close();
  // Nothing tells when a closed page has let go of its files.
  await expect(async () => {
    if (await button(second, 'Retry').isVisible()) await button(second, 'Retry').tap();
    await expect(second.getByTestId('capacity-available')).toHaveText('540');
  }).toPass();
});

test('the browser is asked to keep the storage', async ({ page }) => {
  let asked = 0;
  await page.exposeFunction('askToPersist', () => void asked++);
  await page.addInitScript(() => (navigator.storage.persist = () => globalThis.askToPersist()));
  await openApp(page);
  await expect.poll(() => asked).toBe(1);
});
