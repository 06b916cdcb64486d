import { join } from 'node:path';
import type { Page } from '@playwright/test';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

/** Screenshots are for a person to look at. No test reads them, so without this folder none is taken. */
const DIRECTORY = process.env.SCREENSHOT_DIR;

/** Saves the page at its present size. */
export async function saveScreen(page: Page, name: string): Promise<void> {
  if (DIRECTORY) await page.screenshot({ path: join(DIRECTORY, `${name}.png`), animations: 'disabled' });
}

/** Saves the page at phone and desktop size, then puts its size back. */
export async function screenshot(page: Page, name: string): Promise<void> {
  if (!DIRECTORY) return;
  const original = page.viewportSize() ?? PHONE.viewport;
  for (const [size, { viewport }] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
    await page.setViewportSize(viewport);
    // Lists and sheets lay themselves out again a few frames after a resize.
    await page.waitForTimeout(400);
    await saveScreen(page, `${name}-${size}`);
  }
  await page.setViewportSize(original);
}
