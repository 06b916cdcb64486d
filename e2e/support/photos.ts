import { expect, type Page } from '@playwright/test';

/** Takes photos with the camera that is open, and closes it once they are stored. */
export async function takePhotos(page: Page, count: number): Promise<void> {
  const shutter = page.getByRole('button', { name: 'Take photo', exact: true });
  for (let taken = 0; taken < count; taken++) await shutter.click();
  await page
    .getByRole('dialog')
    .filter({ has: shutter })
    .last()
    .getByRole('button', { name: 'Done' })
    .click();
  await expect(shutter).toBeHidden();
}

export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;
  await page.mouse.move(x + width * 0.1, y + height / 2);
  await page.mouse.down();
  for (let along = 0.1; along < 0.9; along += 0.02) {
    await page.mouse.move(x + width * along, y + height * (0.5 + Math.sin(along * 25) / 4));
  }
  await page.mouse.up();
}
