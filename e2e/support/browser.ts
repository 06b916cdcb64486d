import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/chromium.js';

const DISABLED_FEATURES = [
  // Each new window would otherwise load two pages for its address bar and start a spare process.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's own, so it repeats the entries that matter to these tests.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const CHROMIUM: LaunchOptions = {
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
};

/** The same browser without work that no test looks at. Benchmarks use the ordinary one. */
export const LEAN_CHROMIUM: LaunchOptions = {
  ...CHROMIUM,
  // Without a graphics card Chromium imitates one, which costs more than drawing directly.
  args: [...CHROMIUM.args!, '--disable-gpu', `--disable-features=${DISABLED_FEATURES.join()}`],
};
