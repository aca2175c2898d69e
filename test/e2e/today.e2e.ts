import { PALETTES } from '@Constants/Palette';

import { EMPTY_TABS } from '../support/emptyTabs';
import { TODAY } from '../support/moment';
import { THREE_PLANNED, THREE_TASKS } from '../support/threeTasks';
import { SAMPLE } from './scenes/scene';
import { button, expect, openApp, openTab, test } from './support/app';
import { centreOf, pointerOn, POINTERS } from './support/pointer';
import { PHONE, TABLET } from './support/windows';

const figures = (page) => page.getByTestId(/^capacity-(available|planned|remaining)$/);
const shownDay = (page) => page.getByTestId('selected-day');
const card = (page, title) => button(page, new RegExp(`^${title}, `));
const untimedCards = (page) =>
  page.getByTestId('untimed-tasks').getByRole('button', { name: / min/ });

async function swipe(page, kind, locator, distance) {
  // Waits for the last swipe's slide to end.
  await locator.click({ trial: true });
  const { x, y } = await centreOf(locator);
  const pointer = await pointerOn(page, kind);
  await pointer.down({ x: x - distance / 2, y });
  await pointer.moveTo({ x: x + distance / 2, y });
  await pointer.up();
}

async function addFromBacklog(page, ...titles) {
  await button(page, 'Add from backlog').tap();
  for (const title of titles) await page.getByRole('checkbox', { name: `${title},` }).tap();
  await button(page, /^Add to plan/).tap();
}

test('acceptance check 1: every tab of a fresh install shows its empty state', async ({ page }) => {
  await openApp(page);
  for (const [tab, title] of EMPTY_TABS) {
    await openTab(page, tab);
    await expect(page.getByText(title)).toBeInViewport();
  }
});

test('acceptance check 2: three tasks added to today leave 300 of 480 minutes', async ({
  page,
}) => {
  await openApp(page, THREE_TASKS);
  await addFromBacklog(page, 'Short', 'Medium', 'Long');
  await expect(figures(page)).toHaveText(['480', '180', '300']);
  await page.reload();
  await expect(figures(page)).toHaveText(['480', '180', '300']);
});

test('acceptance check 3: 400 more minutes turn the bar amber, over by 100', async ({ page }) => {
  await openApp(page, THREE_PLANNED);
  await expect(figures(page)).toHaveText(['480', '180', '300']);
  await addFromBacklog(page, 'Huge');
  await expect(figures(page)).toHaveText(['480', '580', 'over by 100 min']);
  await expect(page.getByTestId('capacity-fill').first()).toHaveAttribute(
    'fill',
    PALETTES.light.warning,
  );
});

for (const kind of POINTERS) {
  test(`a ${kind} swipe turns the day or the week, and presses nothing`, async ({ page }) => {
    await openApp(page, SAMPLE);
    await swipe(page, kind, card(page, 'Write launch post'), -160);
    await expect(shownDay(page)).toHaveText(/ 8 January/);
    await swipe(page, kind, button(page, 'Choose what to move'), 160);
    await expect(shownDay(page)).toHaveText(/ 7 January/);
    await swipe(page, kind, page.getByTestId(`day-${TODAY}`), -160);
    await expect(shownDay(page)).toHaveText(/14 January/);

    await button(page, /Go back to today/).click();
    await expect(shownDay(page)).toHaveText(/ 7 January/);
  });

  test(`untimed tasks are reordered by ${kind}`, async ({ page }) => {
    await openApp(page, THREE_PLANNED);
    const top = await centreOf(card(page, 'Short'));
    const from = await centreOf(card(page, 'Long'));
    const pointer = await pointerOn(page, kind);
    await pointer.down(from);
    if (kind === 'touch') await expect(page.getByTestId('carried')).toBeVisible();
    await pointer.moveTo(top);
    await pointer.up();
    await expect(untimedCards(page)).toContainText(['Long', 'Short', 'Medium']);

    // Writes are stored in turn, so once this one shows, the order is stored too.
    await page.getByRole('checkbox', { name: 'Complete Short' }).click();
    await expect(figures(page)).toHaveText(['480', '150', '330']);
    await page.reload();
    await expect(untimedCards(page)).toContainText(['Long', 'Short', 'Medium']);
  });
}

test('a mouse swipe that is taken back does not press the card it began on', async ({ page }) => {
  await openApp(page, SAMPLE);
  const from = await centreOf(card(page, 'Write launch post'));
  const mouse = await pointerOn(page, 'mouse');
  await mouse.down(from);
  await mouse.moveTo({ ...from, x: from.x - 50 });
  await mouse.moveTo(from);
  // Sideways speed dies down, so that the release is no flick.
  await mouse.moveTo({ ...from, y: from.y + 10 });
  await mouse.moveTo(from);
  await mouse.up();

  await page.getByRole('checkbox', { name: 'Complete Write launch post' }).click();
  await expect(figures(page)).toHaveText(['420', '150', '270']);
});

test('jump to a date and back to today', async ({ page }) => {
  await openApp(page, {
    data: { tasks: [{ id: 'Far off', plannedDate: '2027-02-19', status: 'done' }] },
  });
  await button(page, 'Go to a date').tap();
  await button(page, 'Next month').tap();
  await page.getByRole('radio', { name: '19 February' }).tap();
  await button(page, 'OK').tap();
  await expect(shownDay(page)).toHaveText(/19 February/);
  await expect(page.getByRole('checkbox', { name: 'Complete Far off' })).toBeChecked();

  await button(page, /Go back to today/).tap();
  await expect(page.getByTestId(`day-${TODAY}`)).toBeChecked();
});

test('yesterday is carried over in one tap, and Undo takes it back', async ({ page }) => {
  const tasks = THREE_TASKS.data.tasks.map((task) => ({ ...task, plannedDate: '2027-01-06' }));
  await openApp(page, { data: { tasks } });
  await button(page, 'Move to today').tap();
  await expect(untimedCards(page)).toContainText(['Short', 'Medium', 'Long']);

  await button(page, 'Undo').tap();
  await expect(page.getByText('3 missed tasks')).toBeVisible();
  await expect(figures(page)).toHaveText(['540', '0', '540']);
});

for (const [device, size] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test(`on a ${device}, the toast covers neither the tray nor the tab bar`, async ({ page }) => {
    await page.setViewportSize(size);
    // Too long for the day, which gives the tallest toast.
    await openApp(page, {
      data: { tasks: [30, 720].map((estimateMin) => ({ estimateMin, plannedDate: TODAY })) },
    });
    await openTab(page, 'timeline');
    await page.getByTestId('fit-gaps').tap();
    const toast = await page
      .getByTestId('toast')
      .filter({ hasText: 'left in the tray' })
      .boundingBox();
    const tray = await page.getByTestId('timeline-tray').boundingBox();
    const tab = await page.getByTestId('tab-timeline').boundingBox();
    expect(toast.y + toast.height).toBeLessThan(tab.y);
    expect(toast.y + toast.height < tray.y || toast.x + toast.width < tray.x).toBe(true);
  });
}

test('the habits count leads down to the habits', async ({ page }) => {
  await openApp(page, SAMPLE);
  await expect(page.getByTestId('due-habits')).toBeAttached();
  await expect(page.getByTestId('due-habits')).not.toBeInViewport();
  await button(page, /^Show habits/).tap();
  await expect(page.getByTestId('due-habits')).toBeInViewport({ ratio: 1 });
});

test('the rolling figure takes the colour of a new theme', async ({ page }) => {
  await openApp(page);
  const digit = page
    .getByRole('group', { name: /available/ })
    .getByText('9', { exact: true })
    .first();
  await expect(digit).toHaveCSS('color', 'rgb(53, 80, 220)');
  await page.getByRole('switch', { name: 'Dark theme' }).tap();
  await expect(digit).toHaveCSS('color', 'rgb(157, 174, 255)');
});

test('a tablet has the plan beside the capacity and the habits', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openApp(page, SAMPLE);
  await expect(page.getByTestId('due-habits')).toBeInViewport({ ratio: 1 });
  expect((await centreOf(page.getByTestId('capacity-remaining'))).x).toBeLessThan(TABLET.width / 2);
  expect((await card(page, 'Clear inbox').boundingBox()).x).toBeGreaterThan(TABLET.width / 2);
});
