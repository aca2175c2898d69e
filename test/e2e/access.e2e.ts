import { TARGET } from '@Constants/Layout';
import { PALETTES, type Scheme } from '@Constants/Palette';
import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { parseToRgba } from 'color2k';

import { SCENES } from './scenes';
import { playScene } from './scenes/scene';
import { expect, test } from './support/app';

const CONTROLS = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea', 'select')
  .join();

// A block is as tall as its time. It has keys and screen-reader actions of its own.
const EXEMPT = '[inert] *, [data-testid=timeline-grid] *';

// Text is faint while it fades in, so only a finding that stays is one.
const lasting = expect.configure({ soft: true, timeout: 9000 });

async function wear(page: Page, colorScheme: Scheme) {
  await page.emulateMedia({ colorScheme });
  const ground = parseToRgba(PALETTES[colorScheme].page).slice(0, 3).join(', ');
  await expect(page.locator('body')).toHaveCSS('background-color', `rgb(${ground})`);
}

const axeFindings = (page: Page) =>
  page.evaluate(async () => {
    const { violations } = await globalThis.axe.run({
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, impact, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${impact} ${id}: ${html}\n${failureSummary}`),
    );
  });

const smallTargets = (page: Page) =>
  page
    .locator(`:is(${CONTROLS}):not(${EXEMPT})`)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < least)
          .map((each) => `${each.offsetWidth} by ${each.offsetHeight}: ${each.ariaLabel}`),
      TARGET,
    );

for (const scene of SCENES) {
  test(`${scene.name} is accessible, and asks only for the app's own files`, async ({
    page,
    context,
    baseURL,
  }) => {
    const ownFile = new RegExp(`^GET ${baseURL}/(favicon.ico|(_expo|assets)/[^?]+)?$`);
    const requests: string[] = [];
    context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
    page.on('websocket', (socket) => requests.push(socket.url()));

    await playScene(page, scene, {});
    await page.evaluate(axe.source);
    for (const scheme of ['light', 'dark'] as const) {
      await wear(page, scheme);
      await lasting.poll(() => axeFindings(page), `axe in the ${scheme} theme`).toEqual([]);
    }
    await lasting.poll(() => smallTargets(page), 'small targets').toEqual([]);
    expect(requests).toContain(`GET ${baseURL}/`);
    expect(requests.filter((request) => !ownFile.test(request))).toEqual([]);
  });
}
