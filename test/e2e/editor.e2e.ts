import { TODAY } from '../support/moment';
import { button, expect, openApp, openTab, test } from './support/app';

const cards = (page) => page.getByTestId(/^backlog-task-/);

test('five tasks are captured in six taps', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'backlog');
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, true);
  });

  const titles = ['Buy milk', 'Call bank', 'Pay rent', 'Fix tap', 'Book train'];
  const field = page.getByRole('textbox', { name: 'Title' });
  await page.getByTestId('backlog-add').tap();
  for (const title of titles) {
    await expect(field).toHaveValue('');
    await expect(field).toBeFocused();
    await page.keyboard.type(title);
    await button(page, title === titles.at(-1) ? 'Save' : 'Save & new').tap();
  }
  await expect(field).toBeHidden();
  expect(await page.evaluate(() => globalThis.taps)).toBe(6);

  await page.reload();
  await openTab(page, 'backlog');
  await expect(cards(page)).toHaveCount(5);
  for (const title of titles) await expect(button(page, `${title}, 30 min`)).toBeVisible();
});

test('Space chooses, Escape asks before it drops an edit, and Enter saves', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'backlog');
  await page.getByTestId('backlog-add').click();
  const field = page.getByRole('textbox', { name: 'Title' });
  await field.fill('Typed');
  await page.getByRole('radio', { name: '45 min' }).press('Space');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await field.press('Enter');
  await expect(button(page, 'Typed, 45 min')).toBeVisible();
});

test.describe('with a 12-hour clock, far from UTC', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

  test.beforeEach(async ({ page }) => {
    await openApp(page, { data: { tasks: [{ id: 'Post', estimateMin: 45, plannedDate: TODAY }] } });
    await openTab(page, 'backlog');
    await button(page, /^Post,/).tap();
  });

  async function startAt(page, hour: string, minute: string) {
    await button(page, /^Start time,/).tap();
    await page.getByRole('combobox', { name: 'Hour' }).selectOption({ label: hour });
    await page.getByRole('combobox', { name: 'Minute' }).selectOption({ label: minute });
    await button(page, 'OK').tap();
  }

  test('the date picker turns months, and Cancel changes nothing', async ({ page }) => {
    for (const answer of ['Cancel', 'OK']) {
      await button(page, 'Planned date, Today').tap();
      await button(page, 'Next month').tap();
      await page.getByRole('radio', { name: 'Monday, February 1', exact: true }).tap();
      await button(page, answer).tap();
    }
    await button(page, 'Save').tap();
    await expect(button(page, 'Post, Feb 1, 45 min')).toBeVisible();
  });

  test('the time picker tells 12:30 AM from 12:30 PM, and refuses 11:30 PM', async ({ page }) => {
    await startAt(page, '11 PM', '30');
    await button(page, 'Save').tap();
    await expect(page.getByRole('alert')).toContainText(/Start by 11:15\sPM/);
    for (const half of ['AM', 'PM']) {
      await startAt(page, `12 ${half}`, '30');
      await button(page, 'Save').tap();
      await button(page, new RegExp(`^Post, Today, 12:30\\s${half},`)).tap();
      await button(page, /^Start time,/).tap();
      await expect(page.getByRole('combobox', { name: 'Hour' })).toHaveValue(
        half === 'AM' ? '0' : '12',
      );
      await button(page, 'Cancel').tap();
    }
  });
});
