import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/chromium.js';
import { PHONE } from './support/screens';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: true,
  // Roomy enough for a busy two-core machine. Speed is measured apart from the tests.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--no-first-run',
        // A stray request fails its test, and this keeps it from leaving the machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
