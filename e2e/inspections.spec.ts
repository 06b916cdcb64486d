import type { Page } from '@playwright/test';
import { addPhoto, inspectionOf, JPEG, pickupOf, rated } from '../server/testing/inspections';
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
  storedYard,
} from './support/inspections';
import { drawSignature, takePhotos } from './support/photos';
import { screenshot } from './support/screens';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';

test.use({ members: ['employee'] });

const CAR = { plate: 'GH905L', make: 'Škoda', model: 'Octavia', mileage_km: 1000 };

async function typeWithoutATap(page: Page, label: string, words: string): Promise<void> {
  await expect(field(page, label)).toBeFocused();
  await page.keyboard.type(words);
}

test('a clean expected car takes six taps offline, and its pickup completes on sync', async ({
  company,
  open,
}) => {
  const { admin, north } = company;
  const vehicle = await company.addVehicle(CAR);
  const pickup = await admin.post('/transports', pickupOf(vehicle.id, north.id));
  const page = await open(company.employee);
  await loseSignal(page);
  await screenshot(page, 'arrivals');

  const taps = await countTaps(page);
  await button(page, 'Receive GH905L').click();
  await expect(page.getByRole('checkbox', { name: `Completes pickup ${pickup.number}` })).toBeChecked();
  await finishInspection(page, 1100);
  expect(await taps()).toBeLessThanOrEqual(6);
  await expect(queuedBadge(page)).toBeVisible();
  await expect(shown(page, 'Arriving today')).toBeHidden();

  await page.context().setOffline(false);
  await expect(queuedBadge(page)).toBeHidden();
  await expect(shown(page, 'Arriving today')).toBeHidden();
  expect(await admin.get(`/transports/${pickup.id}`)).toMatchObject({ status: 'delivered' });
  expect(await admin.get(`/vehicles/${vehicle.id}`)).toMatchObject({ status: 'in_stock', mileage_km: 1100 });
});

test('a signed return with one photographed damage takes twelve taps, and is known to the next', async ({
  company,
  open,
}) => {
  const vehicle = await company.addVehicle(CAR);
  await company.admin.patch(`/vehicles/${vehicle.id}`, { status: 'delivered' });
  await company.admin.post('/transports', pickupOf(vehicle.id, company.north.id));
  const page = await open(company.employee);
  await loseSignal(page);

  const taps = await countTaps(page);
  await button(page, 'Return GH905L').click();
  await rate(page, 'Exterior', 'Damage');
  await markDamage(page, 'left_front_door', 'Dent', 'Large');
  await button(page, 'Rest is OK').click();
  await typeWithoutATap(page, 'Odometer (km)', '1100');
  await radio(page, '50%').click();
  await button(page, 'Next').click();
  await radio(page, 'Signature').click();
  await typeWithoutATap(page, 'Name of the signer', 'Customer');
  await drawSignature(page);
  await save(page);
  const SIGNATURE_STROKES = 1;
  expect((await taps()) - SIGNATURE_STROKES).toBeLessThanOrEqual(12);

  await button(page, 'Receive').click();
  await page.getByRole('searchbox').fill('skoda gh-905');
  await screenshot(page, 'yard-search');
  await shown(page, 'Škoda Octavia').click();
  await expect(shown(page, '1. Left front door')).toBeVisible();
  await expect(shown(page, 'Known')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => company.admin.list('/inspections'))
    .toMatchObject([
      {
        kind: 'return',
        damages: [{ panel: 'left_front_door', photo_ids: [expect.any(String)] }],
        signature: { name: 'Customer' },
      },
    ]);
});

test('new damage stands out from known, up to the report, an order and a delete', async ({
  company,
  open,
}) => {
  const { admin } = company;
  const vehicle = await company.addVehicle(CAR);
  const photo = await addPhoto(admin, vehicle.id);
  const damages = [
    { panel: 'bonnet', kind: 'chip', size: 'small', photo_ids: [photo.id] },
    { panel: 'boot', kind: 'scratch', size: 'small' },
  ];
  await admin.post(
    '/inspections',
    inspectionOf(vehicle.id, {
      items: rated({ exterior: 'damage' }),
      damages,
      performed_at: hoursFromNow(-48),
    }),
  );
  const page = await open(admin, `/vehicles/${vehicle.id}`);

  await button(page, 'Return').click();
  await screenshot(page, 'inspect-known');
  await page.getByRole('checkbox', { name: 'It has been repaired' }).last().click();
  await rate(page, 'Exterior', 'Damage');
  await markDamage(page, 'right_rear_door', 'Dent', 'Medium');
  await screenshot(page, 'inspect-map');
  await rate(page, 'Keys', 'Missing');
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 18000);
  await button(page, 'Next').click();
  await answer(page, 'Correct it');
  await enterReadings(page, 1800);
  await screenshot(page, 'inspect-readings');
  await button(page, 'Next').click();
  const changes = ['1 new damage', 'Newly missing: keys', '800 km driven', 'Known', 'New', 'Repaired'];
  for (const change of changes) await expect(shown(page, change)).toBeVisible();
  await screenshot(page, 'inspect-review');
  await radio(page, 'Signature').click();
  await field(page, 'Name of the signer').fill('Customer');
  await drawSignature(page);
  await save(page);

  await shown(page, /^Returned · /).click();
  for (const change of changes) await expect(shown(page, change)).toBeVisible();
  await expect(button(page, 'Before: enlarge').first()).toBeVisible();
  await screenshot(page, 'inspection');
  const download = page.waitForEvent('download');
  await button(page, 'Share report').click();
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  await button(page, 'New order').click();
  await expect(page.getByRole('checkbox', { name: /Right rear door: medium dent/ })).toBeChecked();
  await page.goBack();

  await button(page, 'Delete inspection').click();
  await answer(page, 'Delete');
  await expect(shown(page, 'In stock')).toBeVisible();
  await expect(shown(page, '2. Boot')).toBeVisible();
  await expect(shown(page, /^\d\. Right rear door$/)).toBeHidden();
});

test('a double tap on Next ends at the review, and saves nothing', async ({ company, open }) => {
  const { id } = await company.addVehicle(CAR);
  const page = await open(company.employee, `/inspect?vehicle=${id}&kind=receive`);
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 1100);
  await button(page, 'Next').dblclick();
  await expect(button(page, 'Save')).toBeEnabled();
  expect(await company.admin.list('/inspections')).toEqual([]);
});

test('a draft and its photos survive a reload, and Home resumes it', async ({ company, open }) => {
  const vehicle = await company.addVehicle(CAR);
  const page = await open(company.employee, `/inspect?vehicle=${vehicle.id}&kind=receive`);
  await rate(page, 'Exterior', 'Damage');
  await button(page, 'Switch to Return').click();
  await markDamage(page, 'roof', 'Dent', 'Small');
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 900);
  await button(page, 'Add photos').click();
  await takePhotos(page, 1);

  await page.goto('/app/');
  await page.getByRole('button', { name: /^Resume/ }).click();
  await expect(shown(page, 'Return GH905L (2/3)')).toBeVisible();
  await expect(field(page, 'Odometer (km)')).toHaveValue('900');
  await button(page, 'Next').click();
  await answer(page, 'It is right');
  await save(page);
  await expect(shown(page, 'Unfinished')).toBeHidden();
  await expect.poll(() => company.admin.list(`/vehicles/${vehicle.id}/photos`)).toHaveLength(2);
  expect(await company.admin.get(`/vehicles/${vehicle.id}`)).toMatchObject({
    status: 'returned',
    mileage_km: 900,
  });
});

test('with the camera denied, damage is saved only with a chosen photo', async ({ company, open }) => {
  const vehicle = await company.addVehicle(CAR);
  const page = await open(company.employee, `/inspect?vehicle=${vehicle.id}&kind=receive`);
  await page.evaluate(() => {
    navigator.mediaDevices.enumerateDevices = async () => [];
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await rate(page, 'Interior', 'Damage');
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 1100);
  await button(page, 'Next').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Add at least one photo of the damage')).toBeVisible();

  await button(page, 'Add photos').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  await (await chooser).setFiles({ name: 'seat.jpg', mimeType: 'image/jpeg', buffer: JPEG });
  await expect(page.getByRole('dialog').getByText('1/30')).toBeVisible();
  await answer(page, 'Done');
  await save(page);
  await expect.poll(() => company.admin.list('/inspections')).toMatchObject([{ photos: [{}] }]);
});

for (const hours of [-2, 2]) {
  test(`a phone clock ${hours} hours off does not change when it was done`, async ({ company, open }) => {
    const vehicle = await company.addVehicle(CAR);
    await company.admin.post('/inspections', inspectionOf(vehicle.id, { performed_at: hoursFromNow(-1) }));
    const page = await open(company.employee);
    await page.clock.setSystemTime(hoursFromNow(hours));
    await page.goto(`/app/vehicles/${vehicle.id}`);
    await expect(shown(page, 'In stock')).toBeVisible();
    await loseSignal(page);
    await button(page, 'Return').click();
    await finishInspection(page, 1100);
    const queued = await page.evaluate(() =>
      Object.values(localStorage).find((entry) => entry.includes('"stage":"queued"')),
    );
    expect(Math.abs(Date.parse(JSON.parse(queued).record.body.performed_at) - Date.now())).toBeLessThan(
      60_000,
    );

    await page.context().setOffline(false);
    await expect(shown(page, 'Returned')).toBeVisible();
  });
}

test('offline, Fleet finds a vehicle never opened, and its pickup can be unlinked', async ({
  company,
  open,
}) => {
  const vehicle = await company.addVehicle(CAR);
  await company.addVehicle({ plate: 'KX482P' });
  const pickup = await company.admin.post('/transports', pickupOf(vehicle.id, company.north.id));
  const page = await open(company.employee);
  await loseSignal(page);

  await shown(page, 'Fleet').click();
  await expect(shown(page, 'KX482P')).toBeVisible();
  await page.getByRole('searchbox').fill('gh 905-l');
  await expect(shown(page, 'KX482P')).toBeHidden();
  await shown(page, 'Škoda Octavia').last().click();
  await screenshot(page, 'offline-vehicle');
  await button(page, 'Receive').click();
  await page.getByRole('checkbox', { name: /Completes pickup/ }).click();
  await finishInspection(page, 1100);

  await page.context().setOffline(false);
  await expect.poll(() => company.admin.list('/inspections')).toMatchObject([{ transport_id: null }]);
  expect(await company.admin.get(`/transports/${pickup.id}`)).toMatchObject({ status: 'scheduled' });
});

test('a signature cannot be saved under findings that changed after it', async ({ company, open }) => {
  const { id } = await company.addVehicle(CAR);
  const page = await open(company.employee, `/inspect?vehicle=${id}&kind=receive`);
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 1100);
  await button(page, 'Next').click();
  await radio(page, 'Signature').click();
  await field(page, 'Name of the signer').fill('Driver');
  await drawSignature(page);

  await button(page, 'Previous').click();
  await radio(page, '25%').click();
  await button(page, 'Next').click();
  await button(page, 'Save').click();
  await expect(shown(page, /^Something has changed since it was signed/).first()).toBeVisible();

  await drawSignature(page);
  await save(page);
  await expect
    .poll(() => company.admin.list('/inspections'))
    .toMatchObject([{ fuel_pct: 25, signature: { name: 'Driver' } }]);
});

test('the yard and the jobs are kept by their changes, and wiped at sign-out', async ({ company, open }) => {
  const page = await open(company.employee);
  await expect.poll(() => storedYard(page)).toBeTruthy();
  await expect.poll(() => storedYard(page, 'jobs')).toBeTruthy();
  await page.goto('about:blank');
  const refetches = [/\/yard\?since=/, /\/jobs\?since=/].map((url) => page.waitForResponse(url));
  await page.goto('/app/settings');
  const changes = await Promise.all(refetches.map(async (refetch) => (await refetch).json()));
  expect(changes).toMatchObject([{ vehicles: [], removed_ids: [] }, { parts: [] }]);
  await button(page, 'Sign out').click();
  await expect.poll(() => storedYard(page)).toBeUndefined();
  await expect.poll(() => storedYard(page, 'jobs')).toBeUndefined();
});
