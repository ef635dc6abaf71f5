import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  // A journey that passes only the second time is reported as flaky.
  retries: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Only the offline journey needs it, and it downloads the whole app.
    serviceWorkers: 'block',
  },
});
