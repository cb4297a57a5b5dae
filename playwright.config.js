import {defineConfig} from '@playwright/test';
import {launchOptions, SIZES} from './e2e/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 30_000,
    launchOptions: launchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    // Storing the whole app is slow: only the tests of an offline start allow it.
    serviceWorkers: 'block',
    timezoneId: 'UTC',
    viewport: SIZES.tablet,
  },
});
