import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export const POINTERS = ['touch', 'mouse'] as const;

/** Long enough for a finger to lift what it holds. */
export const HOLD_MS = 450;

const STEPS = 10;

export async function centreOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A real finger, through the DevTools protocol, or a real mouse. */
export async function pointerOn(page: Page, kind: (typeof POINTERS)[number]) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints: Point[]) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at: Point;

  return {
    async down(point: Point) {
      at = point;
      if (kind === 'touch') return touch('touchStart', point);
      await page.mouse.move(point.x, point.y);
      await page.mouse.down();
    },
    async moveTo(to: Point) {
      const from = at;
      for (let step = 1; step <= STEPS; step++) {
        at = {
          x: from.x + ((to.x - from.x) * step) / STEPS,
          y: from.y + ((to.y - from.y) * step) / STEPS,
        };
        await (kind === 'touch' ? touch('touchMove', at) : page.mouse.move(at.x, at.y));
      }
    },
    up: () => (kind === 'touch' ? touch('touchEnd') : page.mouse.up()),
  };
}
