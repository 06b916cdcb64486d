import { defineConfig } from '@playwright/test';
import { LEAN_CHROMIUM } from './support/browser';
import { PHONE } from './support/screens';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: true,
  globalSetup: '../server/testing/global-setup.ts',
  fullyParallel: true,
  // Roomy enough for a busy two-core machine. Speed is measured apart from the tests.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    // Storing the app costs each new browser a second. A file that needs it says `serviceWorkers: 'allow'`.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: LEAN_CHROMIUM,
  },
});
