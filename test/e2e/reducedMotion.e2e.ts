import type { Page } from '@playwright/test';

import { SAMPLE } from './scenes/scene';
import { button, expect, openApp, openTab, test } from './support/app';
import { openedAtNow } from './support/timeline';

/** In the page: `takeMotion` gives all that has travelled since it was last called. */
function watchMotion() {
  const places = new Map<Element, Set<string>>();
  const smooth: string[] = [];
  new MutationObserver((changes) => {
    for (const { target } of changes) {
      if (!(target instanceof HTMLElement)) continue;
      const { transform, top } = target.style;
      places.set(target, (places.get(target) ?? new Set<string>()).add(transform + top));
    }
  }).observe(document, { subtree: true, attributeFilter: ['style'] });
  addEventListener('transitionrun', () => smooth.push('a transition'));
  const { scroll } = Element.prototype;
  Element.prototype.scroll = function (...given) {
    if (given[0]?.behavior === 'smooth') smooth.push('a smooth scroll');
    scroll.apply(this, given);
  };
  globalThis.takeMotion = () => {
    // Laying something out may put it in a place or two before its last.
    const paths = [...places.values()]
      .filter(({ size }) => size > 3)
      .map((path) => [...path].join());
    places.clear();
    return [...paths, ...smooth.splice(0)];
  };
}

const tap = (page: Page, testID: string) => page.getByTestId(testID).tap();

const STEPS: Record<string, (page: Page) => Promise<void>> = {
  'a sheet opens': (page) => tap(page, 'add-from-backlog'),
  'a figure changes': (page) => tap(page, 'select-lights'),
  'a sheet closes': (page) => tap(page, 'picker-add'),
  'a habit is ticked': (page) => tap(page, 'due-habit-read'),
  'the theme is switched': (page) => tap(page, 'theme-switch'),
  async 'tasks are fitted into gaps'(page) {
    await openTab(page, 'timeline');
    await openedAtNow(page);
    await tap(page, 'fit-gaps');
  },
  async 'a month is brought into view'(page) {
    await openTab(page, 'habits');
    await tap(page, 'habit-open-read');
    await button(page, /^Show Dec/).tap();
  },
};

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  const still = reducedMotion === 'reduce';
  test(
    still ? 'with reduced motion, nothing travels' : 'otherwise, things do',
    async ({ page }) => {
      await page.emulateMedia({ reducedMotion });
      await openApp(page, { ...SAMPLE, storage: 'memory' });
      await page.evaluate(watchMotion);
      const seen: string[] = [];
      for (const [name, step] of Object.entries(STEPS)) {
        await step(page);
        await page.clock.runFor(1000);
        const motion: string[] = await page.evaluate(() => globalThis.takeMotion());
        seen.push(...motion.map((each) => `${name}: ${each}`));
      }
      if (still) expect(seen).toEqual([]);
      else expect(seen.join()).toMatch(/translateY.*a smooth scroll/);
    },
  );
}
