import { planned } from '../support/arranging';
import { TODAY } from '../support/moment';
import { expect, openApp, openTab, test } from './support/app';

const NEXT_DATE_PATTERN = /Friday,? 8 January/;

/** Returns a handle to a Set that collects the visible date text after each DOM mutation. */
function recordVisibleDates(page) {
  return page.evaluateHandle(() => {
    const visibleDates = new Set();
    const observer = new MutationObserver(() => {
      for (const element of document.querySelectorAll('[data-testid="selected-day"]')) {
        if (element.checkVisibility({ visibilityProperty: true })) {
          visibleDates.add(element.textContent);
        }
      }
    });
    observer.observe(document.body, { subtree: true, attributes: true, characterData: true });
    return visibleDates;
  });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, {
    storage: 'memory',
    now: `${TODAY}T23:50:00Z`,
    data: { tasks: [planned('Pack', 60, '23:00')] },
  });
  await openTab(page, 'timeline');
  await expect(page.getByTestId('timeline-header')).toContainText('In progress: Pack');
  await page.clock.fastForward('10:00');
});

test('after midnight, the Timeline displays the next date', async ({ page }) => {
  const visibleDate = page.getByTestId('selected-day').filter({ visible: true });
  await expect(visibleDate).toHaveText(NEXT_DATE_PATTERN);
});

test('after midnight, the now line is in the viewport at the start of the day', async ({
  page,
}) => {
  const nowLine = page.getByTestId('now-line');
  await expect(nowLine).toContainText(/00:0\d/);
  await expect(nowLine).toBeInViewport();
});

test("after midnight, the previous day's block is not rendered", async ({ page }) => {
  await expect(page.getByTestId('block-Pack')).toHaveCount(0);
});

test("after midnight, Today counts the previous day's open task as missed", async ({ page }) => {
  await openTab(page, 'today');
  await expect(page.getByTestId('carry-over')).toContainText('1 missed task');
});

// useSelectedDay defers an unfocused tab's update, so the update must precede its first paint.
test('after midnight, switching to Today never displays the previous date', async ({ page }) => {
  const visibleDatesHandle = await recordVisibleDates(page);
  await openTab(page, 'today');
  await expect(page.getByTestId('carry-over')).toBeVisible();

  const visibleDates = await visibleDatesHandle.evaluate((dates) => [...dates]);
  expect(visibleDates).toEqual([expect.stringMatching(NEXT_DATE_PATTERN)]);
});
