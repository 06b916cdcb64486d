import { button, shown } from '../support/controls';
import { enterReadings, rate, save } from '../support/inspections';
import { takePhotos } from '../support/photos';
import { expect, test } from '../support/test';

test.use({ members: ['employee'] });

test('a receive with damage is blocked without a photo, and saved with one', async ({ company, open }) => {
  const vehicle = await company.addVehicle({ plate: 'KX482P', mileage_km: 1000 });
  const page = await open(company.employee, `/vehicles/${vehicle.id}`);
  await expect(shown(page, 'Incoming')).toBeVisible();

  await button(page, 'Receive').click();
  await rate(page, 'Exterior', 'Damage');
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 1200);
  await button(page, 'Next').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Add at least one photo of the damage')).toBeVisible();
  expect(await company.admin.list('/inspections')).toEqual([]);

  await button(page, 'Add photos').click();
  await takePhotos(page, 1);
  await save(page);

  await expect(shown(page, 'In stock')).toBeVisible();
  const [photo] = await company.admin.list(`/vehicles/${vehicle.id}/photos`);
  expect(await company.admin.list('/inspections')).toMatchObject([
    { damages: [{ area: 'exterior', photo_ids: [photo.id] }], photos: [{ id: photo.id }] },
  ]);
  await expect
    .poll(() =>
      page
        .locator('img:visible')
        .evaluateAll((images: HTMLImageElement[]) => images.some((image) => image.naturalWidth > 100)),
    )
    .toBe(true);
});
