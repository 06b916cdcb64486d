import { button, shown } from '../support/controls';
import { enterReadings, loseSignal, queuedBadge, save } from '../support/inspections';
import { takePhotos } from '../support/photos';
import { expect, test } from '../support/test';

test.use({ members: ['employee'] });

test('a return with three photos queues offline and syncs on reconnect', async ({ company, open }) => {
  const vehicle = await company.addVehicle({ plate: 'GH905L', mileage_km: 1000 });
  const page = await open(company.employee, `/vehicles/${vehicle.id}`);
  await expect(shown(page, 'Incoming')).toBeVisible();
  await loseSignal(page);

  await button(page, 'Return').click();
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 1200);
  await button(page, 'Add photos').click();
  await takePhotos(page, 3);
  await button(page, 'Next').click();
  await save(page);
  await expect(shown(page, /queued/i).first()).toBeVisible();
  expect(await company.admin.list('/inspections')).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page, 'Returned')).toBeVisible();
  await expect(queuedBadge(page)).toBeHidden();
  await expect.poll(() => company.admin.list(`/vehicles/${vehicle.id}/photos`)).toHaveLength(3);
});
