import type { Page } from '@playwright/test';
import { fresh } from '../server/testing/handovers';
import { addPhoto, inspectionOf, pickupOf } from '../server/testing/inspections';
import { hoursFromNow } from '../server/testing/transports';
import { answer, button, field, shown } from './support/controls';
import {
  enterReadings,
  finishInspection,
  loseSignal,
  markDamage,
  queuedBadge,
  radio,
  rate,
  save,
} from './support/inspections';
import { drawSignature, takePhotos } from './support/photos';
import { screenshot } from './support/screens';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';

test.use({ members: ['employee'] });

const VIN = 'WVWZZZ1KZAW000777';

async function search(page: Page, kind: string, words: string): Promise<void> {
  await button(page, kind).click();
  await expect(page.getByRole('searchbox').filter({ visible: true })).toBeFocused();
  await page.keyboard.insertText(words);
}

async function sync(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await expect(queuedBadge(page)).toBeHidden();
}

const smallCopies = (page: Page): Promise<number> =>
  page.evaluate(async () => {
    const done = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some(({ name }) => name === 'yardline-small-copies')) return 0;
    const database = await done(indexedDB.open('yardline-small-copies'));
    return done(database.transaction('photos').objectStore('photos').count());
  });

test('an unknown car is received by its scanned VIN offline in eight taps, and returned before it syncs', async ({
  company,
  open,
}) => {
  await company.addVehicle({ vin: 'WVWZZZ1KZAW000778', plate: 'GH905L', make: 'Volkswagen', model: 'Golf' });
  const page = await open(company.employee);
  await loseSignal(page);

  const taps = await countTaps(page);
  await search(page, 'Receive', `I${VIN}`);
  await expect(shown(page, 'Did you mean…')).toBeVisible();
  await expect(shown(page, 'GH905L')).toBeVisible();
  await screenshot(page, 'walk-in-offer');
  await button(page, 'Receive by VIN').click();
  await screenshot(page, 'walk-in-form');
  await finishInspection(page, 1100);
  expect(await taps()).toBeLessThanOrEqual(8);

  await search(page, 'Return', '000777');
  await shown(page, VIN).click();
  await button(page, 'Rest is OK').click();
  await expect(shown(page, 'Last reading: 1,100 km')).toBeVisible();
  await enterReadings(page, 1110);
  await button(page, 'Next').click();
  await save(page);

  await sync(page);
  expect(await company.admin.list(`/vehicles?vin=${VIN}`)).toMatchObject([
    { status: 'returned', mileage_km: 1110, location_id: company.north.id },
  ]);
});

test('a signer of a walk-in is shown nothing as new, and its sender hears that the car was deleted', async ({
  company,
  open,
}) => {
  const { admin, south } = company;
  const car = await company.addVehicle({ vin: VIN, plate: 'KX482P', location_id: south.id });
  await admin.post(
    '/inspections',
    inspectionOf(car.id, { damages: [fresh()], performed_at: hoursFromNow(-9) }),
  );
  await admin.delete(`/vehicles/${car.id}`);
  const page = await open(company.employee);

  await search(page, 'Return', 'KX482P');
  await expect(shown(page, 'No vehicle matches')).toBeVisible();
  await field(page, 'Full VIN').fill(VIN.slice(1));
  await button(page, 'Return by VIN').click();
  await expect(shown(page, 'A VIN has 17 characters; this has 16')).toBeVisible();
  await field(page, 'Full VIN').fill(VIN);
  await field(page, 'Plate (optional)').fill('kx482p');
  await button(page, 'Return by VIN').click();
  await rate(page, 'Exterior', 'Damage');
  await markDamage(page, 'left_front_door', 'Dent', 'Medium');
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 1200);
  await button(page, 'Next').click();
  await expect(shown(page, /had no earlier record of this car/)).toBeVisible();
  await expect(shown(page, /^No overview photos/)).toBeVisible();
  await expect(shown(page, /^New$|new damage/)).toHaveCount(0);
  await screenshot(page, 'walk-in-review');
  await radio(page, 'Signature').click();
  await field(page, 'Name of the signer').fill('Kim de Vries');
  await drawSignature(page);
  const statement = await shown(page, /^I confirm that KX482P was returned/).innerText();
  await screenshot(page, 'statement');
  await save(page);

  await expect(shown(page, /counts once an admin restores the car/)).toBeVisible();
  await screenshot(page, 'not-counted');
  await admin.post(`/vehicles/${car.id}/restore`);
  const [inspection] = await admin.list(`/inspections?vehicle_id=${car.id}`);
  expect(inspection).toMatchObject({
    signature: { statement },
    missing_photo_ids: [],
    comparison: { new_damages: [] },
  });
  await page.goto(`/app/inspections/${inspection.id}`);
  await expect(shown(page, statement)).toBeVisible();
  await screenshot(page, 'walk-in-record');
});

test('a walk-round takes fourteen taps, and is the "before" of the next damage without a signal', async ({
  company,
  open,
}) => {
  const { admin, north } = company;
  const car = await company.addVehicle({ plate: 'GH905L' });
  await admin.post('/transports', pickupOf(car.id, north.id));
  const page = await open(company.employee);

  const taps = await countTaps(page);
  await button(page, 'Receive GH905L').click();
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 1100);
  await screenshot(page, 'readings');
  await button(page, 'Walk round').click();
  for (const view of ['Front left', 'Rear left', 'Rear right', 'Front right', 'Dashboard', 'Interior']) {
    await expect(page.getByRole('dialog').getByText(view, { exact: true })).toBeVisible();
    await screenshot(page, `walk-round-${view}`);
    await button(page, 'Take photo').click();
  }
  await answer(page, 'Done');
  await button(page, 'Next').click();
  await expect(shown(page, /^No overview photos/)).toBeHidden();
  await screenshot(page, 'walk-round-review');
  await save(page);
  expect(await taps()).toBeLessThanOrEqual(14);
  await expect.poll(() => admin.list(`/vehicles/${car.id}/photos`)).toHaveLength(6);
  const [{ views, photo_ids }] = await admin.list('/inspections');
  expect([views.front_left, views.interior]).toEqual([photo_ids[0], photo_ids[5]]);

  await admin.patch(`/vehicles/${car.id}`, { status: 'delivered' });
  await admin.post('/transports', pickupOf(car.id, north.id));
  await page.reload();
  await expect.poll(() => smallCopies(page)).toBe(6);
  await loseSignal(page);
  await button(page, 'Return GH905L').click();
  await rate(page, 'Exterior', 'Damage');
  await markDamage(page, 'left_front_door', 'Dent', 'Large');
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 1200);
  await button(page, 'Walk round').click();
  await button(page, 'Skip front left').click();
  await takePhotos(page, 1);
  await button(page, 'Next').click();
  await expect(button(page, 'Enlarge photo 2, Rear left')).toBeVisible();
  const before = button(page, 'Before: enlarge').locator('img');
  await expect(before).toHaveJSProperty('naturalWidth', 480);
  await before.scrollIntoViewIfNeeded();
  await screenshot(page, 'before-and-now');
});

test('a car that comes days early is found offline with its damage photo, and is read in miles', async ({
  company,
  open,
}) => {
  const { admin, north, south } = company;
  const car = await company.addVehicle({ plate: 'KX482P', location_id: south.id });
  const photo = await addPhoto(admin, car.id);
  const last = { odometer_mi: 1000, odometer_km: 1609, damages: [fresh({ photo_ids: [photo.id] })] };
  await admin.post('/inspections', inspectionOf(car.id, last));
  const inTwoDays = { window_start: hoursFromNow(48), window_end: hoursFromNow(50) };
  const pickup = await admin.post('/transports', pickupOf(car.id, north.id, inTwoDays));
  const page = await open(company.employee);
  await expect.poll(() => smallCopies(page)).toBe(1);
  await loseSignal(page);

  await search(page, 'Receive', 'KX482P');
  await shown(page, car.vin).click();
  await expect(page.getByRole('checkbox', { name: `Completes pickup ${pickup.number}` })).toBeChecked();
  await expect(button(page, 'Enlarge photo 1').locator('img')).toHaveJSProperty('naturalWidth', 64);
  await screenshot(page, 'early-arrival');
  await button(page, 'Rest is OK').click();
  await expect(shown(page, 'Last reading: 1,000 mi')).toBeVisible();
  await field(page, 'Odometer (miles)').fill('1250');
  await radio(page, '50%').click();
  await button(page, 'Next').click();
  await expect(shown(page, '1,250 mi (2,012 km)')).toBeVisible();
  await save(page);

  await sync(page);
  expect(await admin.get(`/transports/${pickup.id}`)).toMatchObject({ status: 'delivered' });
  expect(await admin.get(`/vehicles/${car.id}`)).toMatchObject({ mileage_km: 2012, location_id: north.id });
  await expect.poll(() => smallCopies(page)).toBe(0);
});
