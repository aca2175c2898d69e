import { chromium } from '@playwright/test';

import { PALETTES } from '../app/Constants/Palette';
import config from '../playwright.config';

const { action, drawing, onFill, page: charcoal } = PALETTES.dark;

/** Time blocks laid like bricks on a 100 by 100 canvas, the last one still being set down. */
function mark({ scale, laid = onFill, last = action, ground = 'none', corner = 0 }: Look) {
  const brick = (x: number, y: number, extra: string) =>
    `<rect x="${x}" y="${y}" width="47" height="26" rx="7" ${extra}/>`;
  return `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">
    <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -52)" fill="${laid}">
      ${brick(0, 71, '')}${brick(53, 71, '')}${brick(22, 39, '')}
      ${brick(38, 4, `fill="${last}" transform="rotate(8 61 17)"`)}
    </g></svg>`;
}

interface Look {
  scale: number;
  size?: number;
  laid?: string;
  last?: string;
  ground?: string;
  corner?: number;
}

const IMAGES: Record<string, Look> = {
  icon: { scale: 0.6, ground: charcoal },
  // Android may crop an adaptive icon to the middle 61%.
  'adaptive-icon': { scale: 0.44 },
  'monochrome-icon': { scale: 0.44, last: onFill },
  splash: { scale: 0.48, laid: drawing },
  favicon: { scale: 0.72, ground: charcoal, corner: 22, size: 96 },
};

async function drawAll() {
  const browser = await chromium.launch(config.use?.launchOptions);
  for (const [name, { size = 1024, ...look }] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(mark(look));
    await page.screenshot({ path: `assets/Images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawAll();
