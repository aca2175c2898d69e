import { expect, type Page } from '@playwright/test';

import { minuteOf } from '../../support/clockTime';
import { centreOf, type Point, pointerOn, type POINTERS } from './pointer';

/** Where a time is in the window, as the grid is scrolled now. */
export async function pointAt(page: Page, time: string): Promise<Point> {
  const { x, y, width, height } = await page.getByTestId('timeline-grid').boundingBox();
  return { x: x + width / 2, y: y + (height * minuteOf(time)) / 1440 };
}

export const scrollOffset = (page: Page) =>
  page.getByTestId('timeline-scroll').evaluate((view) => view.scrollTop);

export async function scrollToTime(page: Page, time: string) {
  const { y } = await pointAt(page, time);
  await page.getByTestId('timeline-scroll').evaluate((view, to) => {
    view.scrollTop += to - view.getBoundingClientRect().top;
  }, y);
}

export const openedAtNow = (page: Page) => expect(page.getByTestId('now-line')).toBeInViewport();

export async function tapTime(page: Page, time: string) {
  const { x, y } = await pointAt(page, time);
  await page.touchscreen.tap(x, y);
}

/** Takes hold of an item by its middle. */
export async function grab(page: Page, kind: (typeof POINTERS)[number], testID: string) {
  const item = page.getByTestId(testID);
  const from = await centreOf(item);
  const belowTop = (await item.boundingBox()).height / 2;
  const pointer = await pointerOn(page, kind);
  await pointer.down(from);
  if (kind === 'touch') await expect(page.getByTestId('lifted')).toBeVisible();
  return {
    ...pointer,
    async topTo(time: string) {
      const { x, y } = await pointAt(page, time);
      await pointer.moveTo({ x, y: y + belowTop });
    },
    async drop() {
      await pointer.up();
      await expect(page.getByTestId(/^(lifted|flight)$/)).toHaveCount(0);
    },
  };
}
