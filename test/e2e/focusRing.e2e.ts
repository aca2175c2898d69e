import type { Locator } from '@playwright/test';
import { getContrast } from 'color2k';

import { SAMPLE } from './scenes/scene';
import { expect, openApp, test } from './support/app';
import { pressByKey } from './support/keyboard';

/** One control of each kind and ground, by tab. */
const CONTROLS = {
  today: ['tab-today', 'today-add', 'carry-over-all', 'add-from-backlog', 'theme-switch'],
  timeline: ['timeline-scroll', 'block-post', 'tray-pricing'],
  backlog: ['backlog-search', 'backlog-tag-urgent'],
  habits: ['habit-check-stretch'],
};

/** The colours along a line through the middle of a control, and a little beyond. */
async function coloursAcross(control: Locator): Promise<string[]> {
  const { x, y, width, height } = await control.boundingBox();
  const clip = { x: x - 4, y: y + height / 2, width: width + 8, height: 1 };
  const picture = await control.page().screenshot({ clip });
  return control.page().evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = new OffscreenCanvas(image.width, 1).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const { data } = canvas.getImageData(0, 0, image.width, 1);
      return Array.from(
        { length: image.width },
        (_, at) => `rgb(${data.slice(at * 4, at * 4 + 3)})`,
      );
    },
    [...picture],
  );
}

for (const colorScheme of ['dark', 'light'] as const) {
  test(`the focus ring stands out by 3:1 in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openApp(page, { ...SAMPLE, storage: 'memory' });
    for (const [tab, testIDs] of Object.entries(CONTROLS)) {
      await pressByKey(page.getByTestId(`tab-${tab}`));
      for (const testID of testIDs) {
        const control = page.getByTestId(testID);
        await control.focus();
        const ringed = await coloursAcross(control);
        await control.blur();
        const plain = await coloursAcross(control);
        const ring = ringed.filter((colour, at) => getContrast(colour, plain[at]) >= 3);
        expect.soft(ring.length, `pixels of ring across ${testID}`).toBeGreaterThanOrEqual(4);
      }
    }
  });
}
