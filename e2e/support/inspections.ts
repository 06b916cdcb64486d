import { expect, type Page } from '@playwright/test';
import { button, field } from './controls';
import { takePhotos } from './photos';

export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

export const rate = (page: Page, area: string, rating: string) =>
  page.getByRole('radiogroup', { name: area }).getByRole('radio', { name: rating }).click();

export const queuedBadge = (page: Page) => page.getByRole('button', { name: /Waiting to sync/ });

/** Marks one damage, with one photo, on the damage map that is open. */
export async function markDamage(page: Page, panel: string, kind: string, size: string): Promise<void> {
  await page.getByTestId(panel).click();
  await radio(page, kind).click();
  await radio(page, size).click();
  await takePhotos(page, 1);
}

/** Fills in the second step, tapping the field as a person must. */
export async function enterReadings(page: Page, odometer: number): Promise<void> {
  await field(page, 'Odometer (km)').click();
  await field(page, 'Odometer (km)').fill(String(odometer));
  await radio(page, '50%').click();
}

export async function save(page: Page): Promise<void> {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

/** Goes from the first step to the save, and rates every unrated area OK. */
export async function finishInspection(page: Page, odometer: number): Promise<void> {
  await button(page, 'Rest is OK').click();
  await enterReadings(page, odometer);
  await button(page, 'Next').click();
  await save(page);
}

export const storedYard = (page: Page, name = 'yard'): Promise<unknown> =>
  page.evaluate(async (key) => {
    if (!(await indexedDB.databases()).some(({ name }) => name === 'yardline-yard')) return undefined;
    const done = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('yardline-yard'));
    return done(database.transaction('snapshots').objectStore('snapshots').get(key));
  }, name);

/** Goes offline, once the device has stored the yard's vehicles or the driver's jobs. */
export async function loseSignal(page: Page, snapshot: 'yard' | 'jobs' = 'yard'): Promise<void> {
  await expect.poll(() => storedYard(page, snapshot)).toBeTruthy();
  await page.context().setOffline(true);
  await expect(page.getByText('Offline — changes will sync').filter({ visible: true })).toBeVisible();
}
