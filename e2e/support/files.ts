import type { Page } from '@playwright/test';

/** Picks a file with this text on the import screen. */
export async function chooseCsv(page: Page, text: string, button = 'Choose CSV file'): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await choosing).setFiles({ name: 'fleet.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
