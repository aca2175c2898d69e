import type { Page } from '@playwright/test';
import type { Settings } from '@Types/model';

import { sampleDay } from '../../../dev/sampleDay';
import type { Scenario } from '../../standIns/scenario';
import { TODAY } from '../../support/moment';
import { openApp } from '../support/app';

/** One state of one screen, reached without reading any text so that it works in every language. */
export interface Scene {
  name: string;
  /** The sample day, unless given. */
  scenario?: Scenario & { now?: string };
  /** A `testID` to tap, or anything else to do. */
  steps?: (string | ((page: Page) => Promise<unknown>))[];
}

export const SAMPLE = sampleDay(TODAY);

const ANIMATIONS_MS = 500;

/** With no settings to read, a fault's screen follows the device. React logs a crash that it catches. */
function expectFault({ fault, language }) {
  if (language && language !== 'system')
    Object.defineProperty(navigator, 'languages', { value: [language] });
  if (fault === 'crashed') console.error = () => undefined;
}

export async function playScene(
  page: Page,
  { scenario = SAMPLE, steps = [] }: Scene,
  settings: Partial<Settings>,
) {
  const data = { ...scenario.data, settings: { ...scenario.data?.settings, ...settings } };
  const { fault } = scenario;
  if (fault) await page.addInitScript(expectFault, { fault, language: settings.language });
  await openApp(page, { storage: 'memory', ...scenario, data });
  for (const step of steps) {
    if (typeof step === 'string')
      await page.getByTestId(step).filter({ visible: true }).last().tap();
    else await step(page);
  }
  await page.waitForTimeout(ANIMATIONS_MS);
}
