import { TODAY } from '../support/moment';
import { button, expect, openApp, openTab, test } from './support/app';
import { centreOf, pointerOn, POINTERS } from './support/pointer';
import {
  grab,
  openedAtNow,
  pointAt,
  scrollOffset,
  scrollToTime,
  tapTime,
} from './support/timeline';
import { TABLET } from './support/windows';

const REPORT = { id: 'a', title: 'Report', plannedDate: TODAY, startMin: 600, estimateMin: 45 };

async function openTimeline(page, task = {}, ...others) {
  await openApp(page, {
    data: { tasks: [{ ...REPORT, ...task }, ...others] },
    calendar: { permission: 'granted' },
  });
  await openTab(page, 'timeline');
  await openedAtNow(page);
}

const expectTimes = (page, times: string) =>
  expect(page.getByTestId('block-a')).toHaveAccessibleName(new RegExp(`^Report, ${times}`));

const titleField = (page) => page.getByRole('textbox', { name: 'Title' });

async function swipeFrom(page, testID: string, x: number, y: number) {
  const from = await centreOf(page.getByTestId(testID));
  const finger = await pointerOn(page, 'touch');
  // On a busy machine, the pause between two touches could otherwise count as a hold.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await finger.down(from);
  await finger.moveTo({ x: from.x + x, y: from.y + y });
  await finger.up();
  await page.clock.resume();
}

for (const kind of POINTERS) {
  test.describe(`by ${kind}`, () => {
    test('acceptance check 4: a tray task dragged to 10:07 is 10:00–10:45, also after a reload', async ({
      page,
    }) => {
      await openTimeline(page, { startMin: null });
      const held = await grab(page, kind, 'tray-a');
      await held.topTo('10:07');
      await expect(page.getByTestId('ghost-label')).toHaveText('10:00–10:45');
      await held.drop();
      await expectTimes(page, '10:00–10:45');
      await expect(page.getByRole('dialog')).toHaveCount(0);

      await page.reload();
      await openTab(page, 'timeline');
      await openedAtNow(page);
      await expectTimes(page, '10:00–10:45');
      const { y } = await page.getByTestId('block-a').boundingBox();
      expect(y).toBeCloseTo((await pointAt(page, '10:00')).y, 0);
    });

    for (const [estimateMin, moved] of [
      [45, '11:30–12:15'],
      [15, '11:30–11:45'],
    ] as const) {
      test(`a ${estimateMin}-minute block is moved, resized and opened`, async ({ page }) => {
        await openTimeline(page, { estimateMin });
        await page.getByTestId('block-a')[kind === 'touch' ? 'tap' : 'click']();
        await expect(titleField(page)).toHaveValue('Report');
        await button(page, 'Back').click();
        await openedAtNow(page);

        const block = await grab(page, kind, 'block-a');
        await block.topTo('11:24');
        await block.drop();
        await expectTimes(page, moved);

        const handle = await grab(page, kind, 'resize-a');
        await handle.topTo('12:28');
        await handle.drop();
        await expectTimes(page, '11:30–12:30');
        await expect(titleField(page)).toHaveCount(0);
      });
    }

    test('a drop on the header cancels, and one on the tray clears the time', async ({ page }) => {
      await openTimeline(page);
      const strayed = await grab(page, kind, 'block-a');
      await strayed.moveTo(await centreOf(page.getByTestId('timeline-header')));
      await strayed.drop();
      await expectTimes(page, '10:00–10:45');
      await expect(page.getByTestId('toast')).toHaveCount(0);

      await scrollToTime(page, '09:00');
      const held = await grab(page, kind, 'block-a');
      await held.moveTo(await centreOf(page.getByTestId('timeline-tray')));
      await held.drop();
      await expect(page.getByTestId('tray-a')).toBeVisible();
      await expect(page.getByTestId('block-a')).toHaveCount(0);
    });

    test('Escape cancels a drag', async ({ page }) => {
      await openTimeline(page);
      const held = await grab(page, kind, 'block-a');
      await held.topTo('12:00');
      await expect(page.getByTestId('ghost-label')).toHaveText('12:00–12:45');
      await page.keyboard.press('Escape');
      await expect(page.getByTestId('lifted')).toHaveCount(0);
      await held.drop();
      await expectTimes(page, '10:00–10:45');
      await expect(titleField(page)).toHaveCount(0);
    });

    test('the grid scrolls by itself, so 06:00 to 22:00 is one gesture', async ({ page }) => {
      await openTimeline(page, { startMin: 360 });
      await scrollToTime(page, '05:00');
      const viewport = await page.getByTestId('timeline-viewport').boundingBox();
      const held = await grab(page, kind, 'block-a');
      await held.moveTo({ x: 200, y: viewport.y + viewport.height - 4 });
      await expect
        .poll(
          () =>
            page
              .getByTestId('timeline-scroll')
              .evaluate((view) => view.scrollHeight - view.clientHeight - view.scrollTop),
          { timeout: 60_000 },
        )
        .toBeLessThan(2);
      await held.topTo('22:00');
      await held.drop();
      await expectTimes(page, '22:00–22:45');
    });

    test('a swipe changes the day and keeps the scroll position', async ({ page }) => {
      await openTimeline(page);
      await scrollToTime(page, '15:00');
      const offset = await scrollOffset(page);
      const { y } = await pointAt(page, '16:00');
      const pointer = await pointerOn(page, kind);
      await pointer.down({ x: 330, y });
      await pointer.moveTo({ x: 80, y });
      await pointer.up();
      await expect(page.getByTestId('timeline-empty')).toBeVisible();
      await expect(page.getByRole('dialog')).toHaveCount(0);
      expect(await scrollOffset(page)).toBe(offset);
    });

    test('on a tablet, a drag from the backlog plans and schedules in one write', async ({
      page,
    }) => {
      await page.setViewportSize(TABLET);
      await openTimeline(page, { plannedDate: null, startMin: null });
      const held = await grab(page, kind, 'backlog-task-a');
      await held.topTo('12:08');
      await held.drop();
      await expectTimes(page, '12:15–13:00');

      await button(page, 'Undo').click();
      await expect(page.getByTestId(/^(block|tray)-a$/)).toHaveCount(0);
    });
  });
}

test('a swipe that starts on a block scrolls the grid and writes nothing', async ({ page }) => {
  await openTimeline(page, { startMin: 720 });
  const offset = await scrollOffset(page);
  await swipeFrom(page, 'block-a', 0, -200);
  await expect.poll(() => scrollOffset(page)).toBeGreaterThan(offset + 100);
  await expectTimes(page, '12:00–12:45');
  await expect(page.getByTestId('toast')).toHaveCount(0);
});

test('a pull upwards takes a task from the tray at once, and a swipe sideways scrolls it', async ({
  page,
}) => {
  const waiting = [...'bcdefg'].map((id) => ({ id, title: 'Waiting task', plannedDate: TODAY }));
  await openTimeline(page, { startMin: null }, ...waiting);
  await swipeFrom(page, 'tray-a', 60, -200);
  await expect(page.getByTestId('block-a')).toBeVisible();

  await swipeFrom(page, 'tray-c', -180, 0);
  await expect(page.getByTestId('tray-b')).not.toBeInViewport();
  await expect(page.getByTestId(/^tray-/)).toHaveCount(waiting.length);
});

test('a drag is true after the Timeline was left in mid-scroll', async ({ page }) => {
  await openTimeline(page);
  await page.getByTestId('timeline-scroll').evaluate((view) => {
    view.dispatchEvent(new Event('scroll'));
    view.querySelector('button').click();
  });
  await expect(titleField(page)).toHaveValue('Report');
  await page.clock.runFor(500);
  await button(page, 'Back').tap();
  await openedAtNow(page);

  const held = await grab(page, 'mouse', 'block-a');
  await held.topTo('12:00');
  await held.drop();
  await expectTimes(page, '12:00–12:45');
});

test('a tap through the empty day puts a backlog task in that slot', async ({ page }) => {
  await openTimeline(page, { plannedDate: null, startMin: null });
  const card = await centreOf(page.getByTestId('timeline-empty'));
  const slot = await pointAt(page, '15:07');
  await page
    .getByTestId('timeline-scroll')
    .evaluate((view, by) => (view.scrollTop += by), slot.y - card.y);
  await tapTime(page, '15:07');
  await button(page, /^Schedule Report/).tap();
  await expectTimes(page, '15:00–15:45');
});

test('the keyboard schedules, moves, resizes, opens and unschedules a task', async ({ page }) => {
  await openTimeline(page, { startMin: null });
  await page.getByTestId('tray-a').press('Enter');
  await button(page, 'Choose a time').press('Enter');
  await button(page, 'OK').press('Enter');
  await expectTimes(page, '11:30–12:15');

  await page.getByTestId('block-a').press('ArrowDown');
  await expectTimes(page, '11:45–12:30');
  await page.keyboard.press('Shift+ArrowUp');
  await expectTimes(page, '11:45–12:15');
  await page.keyboard.press('Enter');
  await expect(titleField(page)).toHaveValue('Report');
  await page.keyboard.press('Escape');
  await openedAtNow(page);
  await page.getByTestId('block-a').press('Delete');
  await expect(page.getByTestId('tray-a')).toBeVisible();
});

test('Fit into gaps scrolls to the first block that it placed', async ({ page }) => {
  await openTimeline(
    page,
    { startMin: null },
    { plannedDate: TODAY, startMin: 660, estimateMin: 360 },
  );
  await page.getByTestId('fit-gaps').tap();
  await expectTimes(page, '17:00–17:45');
  await expect(page.getByTestId('block-a')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('block-a')).toHaveCSS('opacity', '1');
});

test('rotating a tablet keeps the day, the filters and the scroll position', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openTimeline(page, {}, { id: 'other' });
  await button(page, 'Next day').tap();
  await page.getByTestId('backlog-search').fill('rep');
  await scrollToTime(page, '07:00');
  const offset = await scrollOffset(page);

  // The second is a small tablet upright, which has no room for the pane.
  for (const width of [TABLET.height, 600]) {
    await page.setViewportSize({ width, height: TABLET.width });
    await expect(page.getByTestId('timeline-pane')).toHaveCount(Number(width > 600));
    expect(await scrollOffset(page)).toBe(offset);
  }
  await page.setViewportSize(TABLET);
  await expect(page.getByTestId('backlog-search')).toHaveValue('rep');
  await expect(page.getByTestId(/^backlog-task-/)).toHaveCount(1);
  await expect(page.getByTestId('timeline-top')).toContainText('Tomorrow');
  expect(await scrollOffset(page)).toBe(offset);

  const held = await grab(page, 'touch', 'backlog-task-a');
  await held.topTo('09:00');
  await held.drop();
  await expectTimes(page, '09:00–09:45');
});
