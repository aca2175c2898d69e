import type { Settings } from '@Types/model';

import { SCENES } from '../test/e2e/scenes';
import { playScene } from '../test/e2e/scenes/scene';
import { test } from '../test/e2e/support/app';
import { PHONE, TABLET } from '../test/e2e/support/windows';

// These draw another language, size of phone, or text size in percent.
const { SHOT_LANGUAGE, SHOT_WIDTH, SHOT_HEIGHT, SHOT_TEXT } = process.env;
const variant = [SHOT_LANGUAGE, SHOT_WIDTH, SHOT_HEIGHT, SHOT_TEXT].filter(Boolean);
const language = (SHOT_LANGUAGE ?? 'system') as Settings['language'];
const phone = {
  width: Number(SHOT_WIDTH ?? PHONE.width),
  height: Number(SHOT_HEIGHT ?? PHONE.height),
};

for (const scene of SCENES) {
  for (const [device, viewport] of Object.entries({ phone, tablet: TABLET })) {
    for (const colorScheme of ['dark', 'light'] as const) {
      const name = [scene.name, device, colorScheme, ...variant].join('-');
      test(name, async ({ page, context }) => {
        if (SHOT_TEXT) {
          const devTools = await context.newCDPSession(page);
          await devTools.send('Page.setFontSizes', {
            fontSizes: { standard: Math.round(0.16 * Number(SHOT_TEXT)) },
          });
        }
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await playScene(page, scene, { language });
        await page.screenshot({ path: `screenshots/${name}.png` });
      });
    }
  }
}
