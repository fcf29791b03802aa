import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, PHONE } from './e2e/support/browser';

// Node and the browser share a zone, so progress that a test prepares falls on the days that the app sees.
process.env.TZ = 'America/New_York';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/e2e/results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE,
    timezoneId: process.env.TZ,
    actionTimeout: 15_000,
    launchOptions: BROWSER_OPTIONS,
    screenshot: 'only-on-failure',
  },
});
