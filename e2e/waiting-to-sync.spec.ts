import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { Company } from '../server/testing/company';
import { storedQueueOf } from './outbox/stored-queue';
import { screenshot } from './support/screens';
import { leaveInBrowser } from './support/stored-entries';
import { expect, signIn, test } from './support/test';

test.use({ members: ['planner', 'employee', 'carrier'] });

/** Puts the stored queue in the browser, with a day-old photo file that belongs to no entry. */
async function leaveQueue(page: Page, company: Company) {
  const queue = await storedQueueOf(company);
  await page.goto('/app/');
  await leaveInBrowser(page, { texts: queue.texts, photoIds: [...queue.photoIds, 'stray'] });
  return queue;
}

const keptFiles = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('yardline-outbox');
        opening.onsuccess = () => {
          const keys = opening.result.transaction('photos').objectStore('photos').getAllKeys();
          keys.onsuccess = () => resolve(keys.result);
        };
      }),
  );

test('two tabs send one queue once, after a reconnect', async ({ page, company }) => {
  const { vehicleId, photoIds } = await leaveQueue(page, company);
  const context = page.context();
  await context.route('**/vehicles/*/photos', (route) => route.abort());
  await signIn(page, company.employee.user.email);
  await page.getByRole('button', { name: 'Waiting to sync: 1 failed' }).click();
  await expect(page.getByText('Vehicle not found')).toBeVisible();
  const otherTab = await context.newPage();
  await otherTab.goto('/app/sync');
  await expect(otherTab.getByText('Queued', { exact: true })).toHaveCount(2);

  await context.setOffline(true);
  await screenshot(page, 'waiting-to-sync');
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await context.unrouteAll();
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Retry: Receive GH905L' }).click();

  await expect.poll(() => keptFiles(page)).toEqual([photoIds.at(-1)]);
  await expect(page.getByText('Failed', { exact: true })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Resume Return GH905L' }).last()).toBeVisible();
  await expect.poll(() => company.admin.list(`/inspections?vehicle_id=${vehicleId}`)).toHaveLength(2);
  expect(await company.admin.list(`/vehicles/${vehicleId}/photos`)).toHaveLength(3);
});

test("an admin sends a colleague's inspection, in the colleague's name", async ({ page, company }) => {
  const { vehicleId } = await leaveQueue(page, company);
  await signIn(page, company.admin.user.email);
  await page.goto('/app/sync');
  await expect(page.getByRole('heading', { name: 'Left by colleagues' })).toBeVisible();
  await screenshot(page, 'left-by-colleagues');
  expect(await company.admin.list(`/inspections?vehicle_id=${vehicleId}`)).toEqual([]);

  await page.getByRole('button', { name: 'Send: Return GH905L' }).click();

  await expect
    .poll(() => company.admin.list(`/inspections?vehicle_id=${vehicleId}`))
    .toMatchObject([{ inspector_id: company.employee.user.id, missing_photo_ids: [] }]);
});
