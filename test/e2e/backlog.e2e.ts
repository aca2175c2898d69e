import { isOpen } from '@Planning/plan';
import type { Locator, Page } from '@playwright/test';

import { AWKWARD, MARKUP } from '../support/awkwardNames';
import { TODAY } from '../support/moment';
import { URGENT_IN_TWO_PROJECTS } from '../support/tagFilterData';
import { yearsOfUse } from '../support/yearsOfUse';
import { button, expect, openApp, openTab, test } from './support/app';
import { centreOf, pointerOn, POINTERS } from './support/pointer';
import { TABLET } from './support/windows';

const rows = (page: Page) => page.getByTestId(/^backlog-task-/);

const numbered = (length: number, fields = (_: number) => ({})) =>
  Array.from({ length }, (_, index) => ({
    id: `t${index}`,
    title: `Task ${index}`,
    ...fields(index),
  }));

async function openBacklog(page: Page, data) {
  await openApp(page, { data });
  await openTab(page, 'backlog');
}

const SCROLLS = {
  async touch(page: Page, list: Locator) {
    const { x, y } = await centreOf(list);
    const finger = await pointerOn(page, 'touch');
    await finger.down({ x, y: y + 150 });
    await finger.moveTo({ x, y: y - 150 });
    await finger.up();
  },
  async wheel(page: Page, list: Locator) {
    await list.hover();
    await page.mouse.wheel(0, 1500);
  },
};

async function scrollUntil(target: Locator, list: Locator, by: keyof typeof SCROLLS = 'wheel') {
  // Hovering waits for a sheet to come to rest.
  await list.hover();
  await expect(async () => {
    await SCROLLS[by](list.page(), list);
    await expect(target).toBeInViewport({ ratio: 0.99, timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('acceptance check 10: the tag filter shows only tagged tasks, across projects', async ({
  page,
}) => {
  await openBacklog(page, URGENT_IN_TWO_PROJECTS);
  await expect(rows(page)).toHaveCount(4);
  await page.getByRole('checkbox', { name: 'urgent' }).tap();

  await expect(rows(page)).toHaveCount(2);
  await expect(page.getByTestId('backlog-task-login')).toBeVisible();
  await expect(page.getByTestId('backlog-task-fence')).toBeVisible();
  await expect(button(page, 'Work › Website, 1 task')).toBeVisible();
  await expect(button(page, 'Garden, 1 task')).toBeVisible();
});

test('eight tasks are planned in 1 + 8 + 1 taps', async ({ page }) => {
  const tasks = numbered(8);
  await openApp(page, { data: { tasks } });
  await button(page, 'Add from backlog').tap();
  for (const { title } of tasks) await page.getByRole('checkbox', { name: title }).tap();
  await expect(page.getByTestId('preview-planned')).toHaveText('240');
  await button(page, 'Add to plan (8)').tap();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(page.getByTestId('capacity-planned')).toHaveText('240');
});

for (const by of ['touch', 'wheel'] as const) {
  test(`the picker scrolls by ${by}, under a preview that stays in view`, async ({ page }) => {
    await openApp(page, { data: { tasks: numbered(30) } });
    await button(page, 'Add from backlog').tap();
    await page.getByTestId('select-t0').tap();
    await scrollUntil(page.getByTestId('select-t29'), page.getByTestId('finder-list'), by);
    await page.getByTestId('select-t29').click();

    await expect(page.getByTestId('preview-planned')).toHaveText('60');
    await expect(page.getByTestId('preview-planned')).toBeInViewport();
    await expect(button(page, 'Add to plan (2)')).toBeInViewport({ ratio: 1 });
  });
}

test('the picker draws only the rows near the window, of 2,000', async ({ page }) => {
  await openApp(page, { data: { tasks: numbered(2000) } });
  await button(page, 'Add from backlog').tap();
  await expect(page.getByTestId('select-t0')).toBeInViewport();
  expect(await page.getByTestId(/^select-t/).count()).toBeLessThan(40);
});

test('a first task is created and planned without leaving the picker', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add from backlog').tap();
  await button(page, 'New task').tap();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.type('Write the brief');
  await page.keyboard.press('Enter');
  await button(page, 'Add to plan (1)').tap();
  await expect(page.getByRole('checkbox', { name: 'Complete Write the brief' })).toBeVisible();
});

test('search narrows 2,000 tasks as it is typed, from far down the list', async ({ page }) => {
  const { areas, projects, tags, tasks } = yearsOfUse(10, TODAY);
  const needle = { id: 'needle', title: 'Làm việc nhà', projectId: projects[39].id };
  await openBacklog(page, { areas, projects, tags, tasks: [...tasks.filter(isOpen), needle] });
  const inbox = page.getByTestId('backlog-group-inbox');
  await expect(inbox).toBeInViewport();
  await page.getByTestId('backlog-list').hover();
  await page.mouse.wheel(0, 60_000);
  await expect(inbox).not.toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(60);

  const search = page.getByTestId('backlog-search');
  await search.pressSequentially('lam viec');
  await expect(search).toBeFocused();
  await expect(search).toHaveValue('lam viec');
  await expect(rows(page)).toHaveCount(1);
  await expect(page.getByTestId('backlog-task-needle')).toBeInViewport();

  await button(page, 'Clear search').tap();
  await expect(search).toHaveValue('');
  await expect(inbox).toBeInViewport();
});

test('the list keeps its place and its few rows while a task is open above it', async ({
  page,
}) => {
  await openBacklog(page, { tasks: numbered(300) });
  await page.getByTestId('backlog-list').hover();
  await page.mouse.wheel(0, 600);
  const row = page.getByTestId('backlog-task-t10');
  await expect(row).toBeInViewport({ ratio: 1 });
  await row.click();
  await expect(row).toBeHidden();
  await button(page, 'Back').tap();

  await expect(row).toBeInViewport({ ratio: 1 });
  expect(await rows(page).count()).toBeLessThan(60);
});

test("the tab and the tablet's pane share one search", async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openBacklog(page, URGENT_IN_TWO_PROJECTS);
  const search = page.getByRole('searchbox');
  await search.fill('fence');
  await openTab(page, 'timeline');
  await expect(page.getByTestId('timeline-grid')).toBeVisible();
  await expect(search).toHaveValue('fence');
  await search.fill('milk');
  await openTab(page, 'backlog');
  await expect(button(page, 'Select')).toBeVisible();
  await expect(search).toHaveValue('milk');
});

test('several tasks are moved at once, and stay moved after a restart', async ({ page }) => {
  await openBacklog(page, URGENT_IN_TWO_PROJECTS);
  await button(page, 'Select').tap();
  await page.getByRole('checkbox', { name: 'Fix login' }).tap();
  await page.getByRole('checkbox', { name: 'Đi chợ' }).tap();
  await button(page, 'Move').tap();
  await page.getByRole('radio', { name: 'Garden' }).tap();
  await expect(page.getByTestId('toast')).toContainText('2 tasks moved to Garden');

  await page.reload();
  await openTab(page, 'backlog');
  await expect(button(page, 'Garden, 3 tasks')).toBeVisible();
});

for (const kind of POINTERS) {
  test(`holding a task by ${kind} selects it, and Escape lets go`, async ({ page }) => {
    await openBacklog(page, URGENT_IN_TWO_PROJECTS);
    const row = page.getByTestId('backlog-task-login');
    const pointer = await pointerOn(page, kind);
    await row.hover();
    await pointer.down(await centreOf(row));
    await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
    await pointer.up();
    await page.getByTestId('select-host').click();
    await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();

    await page.keyboard.press('Escape');
    await expect(page.getByRole('heading', { name: 'Backlog' })).toBeVisible();
  });
}

test('done tasks come page by page, and reopening one keeps the place', async ({ page }) => {
  const tasks = numbered(130, (index) => ({
    status: 'done',
    completedAt: new Date(Date.parse(TODAY) - index * 6 * 3_600_000).toISOString(),
  }));
  await openBacklog(page, { tasks });
  await button(page, 'Done tasks').tap();
  await expect(page.getByTestId('done-task-t0')).toBeInViewport();
  await scrollUntil(page.getByTestId('done-task-t129'), page.getByTestId('done-list'));

  await page.getByRole('checkbox', { name: 'Complete Task 128' }).click();
  await expect(page.getByTestId('done-task-t128')).toHaveCount(0);
  await expect(page.getByTestId('done-task-t129')).toBeInViewport();

  await page.getByRole('searchbox').fill('task 77');
  await expect(page.getByTestId(/^done-task-/)).toHaveCount(1);
  await expect(page.getByTestId('done-task-t77')).toBeInViewport();
  await button(page, 'Back').tap();
  await expect(page.getByTestId('backlog-task-t128')).toBeVisible();
});

test('awkward names stay text, and inside a narrow screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 900 });
  await openBacklog(page, AWKWARD);
  const list = page.getByTestId('backlog-list');
  await expect(page.getByTestId('backlog-task-markup')).toContainText(MARKUP);
  await expect(list.locator('b')).toHaveCount(0);
  const rightEdges = await list
    .locator('[dir=auto]')
    .evaluateAll((texts) => texts.map((text) => text.getBoundingClientRect().right));
  expect(rightEdges.length).toBeGreaterThan(10);
  expect(Math.max(...rightEdges)).toBeLessThanOrEqual(320);
});
