import type { Page } from '@playwright/test';

/** Picks a file with this text on the import screen. */
export async function chooseCsv(page: Page, text: string): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose CSV file' }).click();
  await (await choosing).setFiles({ name: 'fleet.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
