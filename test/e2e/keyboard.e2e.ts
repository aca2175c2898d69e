import type { Page } from '@playwright/test';

import { SAMPLE } from './scenes/scene';
import { button, expect, openApp, test } from './support/app';
import { focused, pressByKey, tabTo } from './support/keyboard';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const tick = (page: Page) => page.getByRole('checkbox', { name: 'Complete Book dentist' });

/** What the browser hands to a screen reader as the app's announcements. */
async function announced(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const { nodes } = await devTools.send('Accessibility.getFullAXTree');
  const within = (node) => nodes.filter(({ parentId }) => parentId === node.nodeId);
  const logs = nodes.filter(({ role }) => role?.value === 'log');
  return logs
    .flatMap(within)
    .flatMap(within)
    .map(({ name }) => name.value);
}

test.use({ hasTouch: false });
test.beforeEach(({ page }) => openApp(page, { ...SAMPLE, storage: 'memory' }));

test('a day is planned by keyboard, and its capacity is announced once', async ({ page }) => {
  const opener = button(page, 'Add from backlog');
  await pressByKey(opener);
  await expect(page.getByRole('dialog', { name: 'Add from backlog' })).toBeFocused();
  await pressByKey(page.getByRole('checkbox', { name: /^Order bike lights/ }), 'Space');
  const news = '420 min available, 250 min planned, 170 min remaining';
  await expect.poll(() => announced(page)).toEqual([news]);
  await page.clock.fastForward(10_000);

  await pressByKey(button(page, 'Add to plan (1)'));
  await expect(page.getByTestId('capacity-planned')).toHaveText('250');
  await expect(page.getByRole('status')).toContainText('1 task planned for today');
  await expect(opener).toBeFocused();
  expect(await announced(page)).toEqual([]);
});

test('a block is scheduled, moved and resized by keyboard', async ({ page }) => {
  await pressByKey(tab(page, 'Timeline'));
  await pressByKey(button(page, 'Sketch pricing page, 60 min'));
  await pressByKey(button(page, 'Choose a time'));
  await tabTo(page.getByRole('combobox', { name: 'Hour' }));
  await page.keyboard.type('16');
  await pressByKey(page.getByRole('combobox', { name: 'Minute' }), 'Home');
  await pressByKey(button(page, 'OK'));

  const block = page.getByTestId('block-pricing');
  await expect(block).toHaveAccessibleName(/16:00.*17:00/);
  await tabTo(block, 'Shift+Tab');
  await page.keyboard.press('ArrowDown');
  await expect(block).toHaveAccessibleName(/16:15.*17:15/);
  await page.keyboard.press('Shift+ArrowUp');
  await expect(block).toHaveAccessibleName(/16:15.*17:00/);

  // It keeps the focus while it passes another block.
  for (const start of ['16:00', '15:45', '15:30', '15:15', '15:00', '14:45', '14:30', '14:15']) {
    await page.keyboard.press('ArrowUp');
    await expect(focused(page)).toHaveAccessibleName(new RegExp(`^Sketch pricing page, ${start}`));
  }
  await expect(block).toBeInViewport();
});

test('a habit is ticked by keyboard, on Today and on a past day', async ({ page }) => {
  await pressByKey(page.getByRole('checkbox', { name: /^Read/ }), 'Space');
  await expect(focused(page)).toBeChecked();

  await pressByKey(tab(page, 'Habits'));
  await pressByKey(button(page, /^Read\./));
  await expect(heading(page, 'Read')).toBeFocused();
  await pressByKey(page.getByRole('checkbox', { name: 'Wednesday 6 January' }), 'Space');
  await expect(page.getByTestId('detail-streak')).toHaveText('1');
  await page.keyboard.press('Escape');
  await expect(button(page, /^Read\./)).toBeFocused();
});

test('a setting is changed by keyboard, and the focus retraces its steps', async ({ page }) => {
  await pressByKey(tab(page, 'Organize'));
  await pressByKey(button(page, 'Settings'));
  await expect(heading(page, 'Settings')).toBeFocused();
  await pressByKey(button(page, /^First day of week/));
  await pressByKey(page.getByRole('radio', { name: 'Monday' }), 'ArrowDown');
  await page.keyboard.press('Space');
  await expect(button(page, /^First day of week.*Sunday/)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Settings')).toBeFocused();
});

test('arrows go round the tabs, and Tab leads into the open one only', async ({ page }) => {
  await pressByKey(tab(page, 'Today'), 'ArrowLeft');
  await page.keyboard.press('Space');
  await expect(heading(page, 'Organize')).toBeVisible();
  await expect(tab(page, 'Organize')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Settings')).toBeFocused();
  await tabTo(tab(page, 'Organize'));
});

test('Undo waits for the keyboard, and stays while it has the focus', async ({ page }) => {
  await pressByKey(tick(page), 'Space');
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.fastForward(7000);
  await tabTo(button(page, 'Undo'));
  await page.clock.fastForward(60_000);
  await page.keyboard.press('Enter');
  await expect(tick(page)).not.toBeChecked();
  await expect(page.getByTestId('toast')).toBeHidden();
});

test('Ctrl+Z undoes without moving the focus', async ({ page }) => {
  await pressByKey(tick(page), 'Space');
  await expect(button(page, 'Undo')).toBeVisible();
  await page.keyboard.press('Control+z');
  await expect(tick(page)).not.toBeChecked();
  await expect(tick(page)).toBeFocused();
});

const WAYS_BACK = {
  Escape: (page: Page) => page.keyboard.press('Escape'),
  "the browser's Back": (page: Page) => page.evaluate(() => history.back()),
};

for (const [way, stepBack] of Object.entries(WAYS_BACK)) {
  test(`${way} closes one thing at a time, and asks before it drops an edit`, async ({ page }) => {
    await pressByKey(tab(page, 'Backlog'));
    await pressByKey(button(page, 'New task'));
    await expect(page.getByTestId('task-title')).toBeFocused();
    await page.keyboard.type('Water the plants');
    await pressByKey(page.getByTestId('task-project'));
    await expect(page.getByRole('dialog')).toBeFocused();
    await stepBack(page);
    await expect(page.getByTestId('task-project')).toBeFocused();

    const question = page.getByRole('dialog', { name: 'Discard your changes?' });
    await stepBack(page);
    await expect(question).toBeFocused();
    await stepBack(page);
    await expect(question).toBeHidden();
    await expect(page.getByTestId('task-title')).toHaveValue('Water the plants');

    await stepBack(page);
    await pressByKey(button(page, 'Discard'));
    await expect(button(page, 'New task')).toBeFocused();
  });
}

test('Escape stays on its tab, while Back leads to Today and then out', async ({ page }) => {
  await pressByKey(tick(page), 'Space');
  await pressByKey(tab(page, 'Habits'));
  await expect(button(page, 'Undo')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('toast')).toBeHidden();
  await expect(tab(page, 'Habits')).toHaveAttribute('aria-selected', 'true');

  await page.evaluate(() => history.back());
  await expect(tab(page, 'Today')).toHaveAttribute('aria-selected', 'true');
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL('about:blank');
});
