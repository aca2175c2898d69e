import { meeting, planned } from '../support/arranging';
import { TODAY } from '../support/moment';
import { button, expect, openApp, openTab, test } from './support/app';
import { centreOf, pointerOn } from './support/pointer';

const REVIEW = meeting('Review', '13:00', '14:00');

async function openTimeline(page, scenario) {
  await openApp(page, { storage: 'memory', ...scenario });
  await openTab(page, 'timeline');
}

/** Counts the fingers that the page itself sees come down. */
async function countTaps(page) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, true);
  });
  return () => page.evaluate(() => globalThis.taps);
}

async function expectBlocks(page, times) {
  for (const [id, span] of Object.entries(times)) {
    await expect(page.getByTestId(`block-${id}`)).toHaveAttribute('aria-label', new RegExp(span));
  }
}

async function dragAnHourEarlier(page, block) {
  await block.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { height } = await page.getByTestId('timeline-grid').boundingBox();
  const from = await centreOf(block);
  const mouse = await pointerOn(page, 'mouse');
  await mouse.down(from);
  await mouse.moveTo({ x: from.x, y: from.y - height / 24 });
  await mouse.up();
}

test('acceptance check 5: a task begun 10 minutes ago is in progress, under the now line', async ({
  page,
}) => {
  await openTimeline(page, { data: { tasks: [planned('Draft', 30, '11:10')] } });
  await expect(page.getByTestId('timeline-header')).toContainText('In progress: Draft');
  await expect(page.getByTestId('now-line')).toBeInViewport();
  await expect(async () => {
    const block = await page.getByTestId('block-Draft').boundingBox();
    const line = await centreOf(page.getByTestId('now-line'));
    expect(line.y).toBeGreaterThan(block.y);
    expect(line.y).toBeLessThan(block.y + block.height);
  }).toPass();
});

test('acceptance check 6: an event is a grey read-only block, and takes 60 minutes', async ({
  page,
}) => {
  await openApp(page, { storage: 'memory', calendar: { permission: 'granted', events: [REVIEW] } });
  await expect(page.getByTestId('capacity-available')).toHaveText('480');
  await openTab(page, 'timeline');
  const block = page.getByTestId('event-block');
  await expect(block).toHaveCSS('background-color', 'rgb(230, 231, 231)');
  await expect(page.getByTestId(/^resize-/)).toHaveCount(0);
  await dragAnHourEarlier(page, block);
  await expect(block).toContainText('13:00–14:00');
});

test('acceptance check 7: without access, blocks work and a note links to settings', async ({
  page,
}) => {
  await openTimeline(page, {
    calendar: { permission: 'denied', events: [REVIEW] },
    data: { tasks: [planned('Draft', 60, '13:00')] },
  });
  await button(page, 'Open settings').tap();
  await page.waitForFunction(() => globalThis.daymasonScenario.calendar.settingsOpened === 1);
  await expect(page.getByTestId('event-block')).toHaveCount(0);
  await dragAnHourEarlier(page, page.getByTestId('block-Draft'));
  await expectBlocks(page, { Draft: '12:00–13:00' });
});

test('the banner brings in the events, by keyboard too', async ({ page }) => {
  await openTimeline(page, { calendar: { events: [REVIEW] } });
  await expect(page.getByTestId('timeline-remaining')).toHaveText('540 min remaining');
  await button(page, /^Show calendar events\?/).press('Enter');
  await expect(page.getByTestId('timeline-remaining')).toHaveText('480 min remaining');
  await expect(page.getByTestId('calendar-banner')).toHaveCount(0);
});

test('eight backlog tasks are planned and blocked around meetings in 12 taps', async ({ page }) => {
  const estimates = { a: 60, b: 30, c: 45, d: 30, e: 90, f: 15, g: 60, h: 45 };
  await openApp(page, {
    now: `${TODAY}T08:30:00Z`,
    calendar: { permission: 'granted', events: [meeting('Standup', '09:30', '10:00'), REVIEW] },
    data: { tasks: Object.entries(estimates).map(([id, estimateMin]) => ({ id, estimateMin })) },
  });
  const taps = await countTaps(page);
  await button(page, 'Add from backlog').tap();
  for (const id of Object.keys(estimates)) await page.getByTestId(`select-${id}`).tap();
  await button(page, 'Add to plan (8)').tap();
  await openTab(page, 'timeline');
  await button(page, 'Fit into gaps').tap();
  await expect(page.getByTestId('toast')).toContainText('8 tasks fitted into gaps');
  expect(await taps()).toBe(12);

  await page.reload();
  await openTab(page, 'timeline');
  await expectBlocks(page, {
    b: '09:00–09:30',
    a: '10:00–11:00',
    c: '11:00–11:45',
    d: '11:45–12:15',
    f: '12:15–12:30',
    e: '14:00–15:30',
    g: '15:30–16:30',
    h: '16:30–17:15',
  });
});

test('a day that runs late is recovered in 2 taps, and one more takes it back', async ({
  page,
}) => {
  await openApp(page, {
    storage: 'memory',
    calendar: { permission: 'granted', events: [REVIEW] },
    data: { tasks: [planned('Post', 60, '09:30'), planned('Invoice', 45, '12:00')] },
  });
  const taps = await countTaps(page);
  await openTab(page, 'timeline');
  await page.getByTestId('replan').tap();
  await expectBlocks(page, { Post: '11:30–12:30', Invoice: '14:00–14:45' });
  expect(await taps()).toBe(2);

  await button(page, 'Undo').tap();
  await expectBlocks(page, { Post: '09:30–10:30', Invoice: '12:00–12:45' });
});

test('the menu goes to a date, by mouse', async ({ page }) => {
  await openTimeline(page, {});
  await button(page, 'More for this day').click();
  await page.getByTestId('timeline-go-to-date').click();
  await page.getByTestId('pick-2027-01-29').click();
  await button(page, 'OK').click();
  await expect(page.getByTestId('timeline-top')).toContainText(/Friday,? 29 January/);
});

test('five tasks in progress leave a small phone its grid, and each can be reached', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const tasks = ['A', 'B', 'C', 'D', 'E'].map((id) => planned(id, 60, '11:00'));
  await openTimeline(page, { data: { tasks } });
  await expect(page.getByTestId('timeline-header').getByRole('progressbar')).toHaveCount(5);
  const top = await page.getByTestId('timeline-top').boundingBox();
  const tray = await page.getByTestId('timeline-tray').boundingBox();
  expect(tray.y - top.y - top.height).toBeGreaterThan(140);

  await button(page, 'Done with E').tap();
  await expect(page.getByTestId('timeline-header').getByRole('progressbar')).toHaveCount(4);
});
