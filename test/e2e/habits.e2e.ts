import { FOUR_DAYS_RUNNING, TWO_WEEKS_MET } from '../support/habits';
import { button, expect, openApp, openTab, test } from './support/app';
import { centreOf } from './support/pointer';
import { TABLET } from './support/windows';

test('acceptance check 8: a daily streak reads 4, and 5 once today is checked', async ({
  page,
}) => {
  await openApp(page, { data: FOUR_DAYS_RUNNING });
  await openTab(page, 'habits');
  const streak = page.getByTestId('habit-streak-walk');
  await expect(streak).toHaveText('4');
  await page.getByRole('checkbox', { name: 'Check Walk for today' }).tap();
  await expect(streak).toHaveText('5');

  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Walk, streak: 5 days' })).toBeChecked();
  await openTab(page, 'habits');
  await expect(page.getByTestId('habit-best-walk')).toHaveText('5');
});

test('acceptance check 9: a weekly streak reads 2 while this week is under target', async ({
  page,
}) => {
  await openApp(page, { data: TWO_WEEKS_MET });
  await openTab(page, 'habits');
  await expect(page.getByTestId('habit-streak-walk')).toHaveText('2');
  await expect(page.getByText('1/3 this week')).toBeVisible();
});

test('on the narrowest phone, each day of the grid fits a thumb and lies on its disc', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 800 });
  await openApp(page, { data: FOUR_DAYS_RUNNING });
  await openTab(page, 'habits');
  await page.getByText('3/7 this week').tap();

  for (const day of ['2027-01-03', '2027-01-04']) {
    const target = page.getByTestId(`habit-day-${day}`);
    await expect(target).toBeInViewport({ ratio: 1 });
    const { width, height } = await target.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    const { x, y } = await centreOf(page.getByTestId(`disc-${day}`));
    expect(await centreOf(target)).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
  }

  await page.getByTestId('habit-day-2027-01-02').tap();
  await expect(page.getByTestId('detail-streak')).toHaveText('5');
  await page.getByTestId('habit-day-2027-01-04').press('Enter');
  await expect(page.getByTestId('detail-streak')).toHaveText('2');
});

test('on a tablet, a habit added to a long list comes into view with its detail', async ({
  page,
}) => {
  await page.setViewportSize(TABLET);
  await openApp(page, { data: { habits: Array.from({ length: 14 }, () => ({})) } });
  await openTab(page, 'habits');
  await button(page, 'New habit').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Swim');
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Swim' })).toBeVisible();
  const check = page.getByRole('checkbox', { name: 'Check Swim for today' });
  await expect(check).toBeInViewport();
  await check.click();
  await expect(page.getByTestId('detail-streak')).toHaveText('1');
});
