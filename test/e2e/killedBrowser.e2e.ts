import { addDays } from '@Planning/days';

import { TODAY } from '../support/moment';
import { seeded } from '../support/seeded';
import { expect, openApp, test } from './support/app';

const ROUNDS = 20;
const BURST = 30;

const noonOf = (round: number) => `${addDays(TODAY, round)}T12:00:00Z`;

const tasks = Array.from({ length: ROUNDS * BURST }, (_, index) => ({
  title: `Task ${index}`,
  plannedDate: addDays(TODAY, Math.floor(index / BURST)),
}));

/** Runs in the page. A box is ticked only once its write is stored, which is the app's word for it. */
function completeAllAtOnce() {
  new MutationObserver((changes) =>
    changes.forEach(({ target }) => globalThis.confirmed(target.getAttribute('aria-label'))),
  ).observe(document.body, { subtree: true, attributeFilter: ['aria-checked'] });
  document.querySelectorAll('[aria-label^="Complete Task"]').forEach((box) => box.click());
}

test('killing the browser in a burst of writes, 20 times, loses none that was confirmed', async ({
  playwright,
  launchOptions,
}, testInfo) => {
  test.setTimeout(600_000);
  const { int } = seeded(11);
  let confirmed: string[] = [];
  let cutShort = 0;

  for (let round = 0; round <= ROUNDS; round++) {
    const context = await playwright.chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      launchOptions,
    );
    const [page] = context.pages();
    await openApp(page, { data: { tasks }, now: noonOf(round - 1) });
    const kept = await page
      .getByRole('checkbox', { checked: true })
      .evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));
    expect(kept).toEqual(expect.arrayContaining(confirmed));
    if (round > 0 && kept.length < BURST) cutShort++;
    if (round === ROUNDS) {
      await context.close();
      break;
    }

    await page.clock.fastForward('24:00:00');
    await expect(
      page.getByRole('checkbox', { name: `Complete Task ${round * BURST}`, exact: true }),
    ).toBeAttached();
    const devTools = await context.browser().newBrowserCDPSession();
    const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
    const { id: pid } = processInfo.find(({ type }) => type === 'browser');

    confirmed = [];
    const killAt = int(1, BURST / 3);
    await page.exposeFunction('confirmed', (label) => {
      // Playwright gives the browser a process group of its own, and all of it goes at once.
      if (confirmed.push(label) === killAt) process.kill(-pid, 'SIGKILL');
    });
    const closed = context.waitForEvent('close');
    await page.evaluate(`setTimeout(${completeAllAtOnce}, 100)`);
    await closed;
    expect(confirmed.length).toBeGreaterThanOrEqual(killAt);
  }
  expect(cutShort, 'kills that came while writes were still waiting').toBeGreaterThan(0);
});
