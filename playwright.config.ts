import { defineConfig } from '@playwright/test';
import which from 'which';

import { PHONE } from './test/e2e/support/windows';

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'journeys', testDir: 'test/e2e', testMatch: '*.e2e.ts' },
    { name: 'screenshots', testDir: 'dev', testMatch: 'screenshots.ts' },
    { name: 'fixtures', testDir: 'dev', testMatch: 'fixtures.ts' },
  ],
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 20_000,
    viewport: PHONE,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    launchOptions: { executablePath: process.env.CHROMIUM ?? which.sync('chromium') },
  },
  webServer: { command: `sirv dist/preview --quiet --port ${port}`, port },
});
