import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD } from '../../server/testing/client';
import { startTestServer } from '../../server/testing/server';
import { startGateway } from '../support/gateway';
import { startWebKit } from './browser';

test('in WebKit, an inspection with photos is queued without a network, outlasts a restart and arrives', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const gateway = await startGateway(server.url);
  onTestFinished(gateway.close);
  const { driver, see, press, type, chooseFiles, until, close } = await startWebKit();
  onTestFinished(close);
  const folder = await mkdtemp(join(tmpdir(), 'yardline-photos-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const photoPaths = ['red', 'blue'].map((name) => join(folder, `${name}.jpg`));
  for (const path of photoPaths) {
    const create = { width: 3000, height: 2000, channels: 3, background: basename(path, '.jpg') } as const;
    await sharp({ create }).toFile(path);
  }
  const company = await server.addCompany({ members: ['employee'] });
  const { id } = await company.addVehicle({ plate: 'GH905L', mileage_km: 1000 });

  await driver.get(`${gateway.url}/app/settings`);
  await type('E-mail', company.employee.user.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await see('Ready to work offline');
  await until('navigator.serviceWorker.controller !== null');

  gateway.cut(true);
  await driver.get(`${gateway.url}/app/vehicles/${id}`);
  await see('Offline — changes will sync');
  await press('Return');
  await press('Rest is OK');
  await type('Odometer (km)', '1200');
  await press('50%');
  await press('Add photos');
  await chooseFiles('Choose photos', photoPaths);
  await see('2/30');
  await press('Done');
  await press('Next');
  await press('Save');
  await see('Queued');

  // From here the photos can only come from IndexedDB.
  await driver.get(`${gateway.url}/app/`);
  await see('1 queued');
  expect(await company.admin.list('/inspections')).toEqual([]);
  gateway.cut(false);

  const photos = () => company.admin.list(`/vehicles/${id}/photos`);
  await expect.poll(photos, { timeout: 90_000 }).toHaveLength(2);
  expect(await company.admin.get(`/vehicles/${id}`)).toMatchObject({ status: 'returned', mileage_km: 1200 });
  await until('!document.body.innerText.includes("queued")');
});
