import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Client } from '../server/testing/client';
import { addPhoto, inspectionOf, pickupOf } from '../server/testing/inspections';
import { emptyStore, serve, yardline } from './processes/yardline';
import { RELEASES } from './upgrade/release-files';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const DATA_SETS = RELEASES.map((release) => `data-${release}.tar`);

// Nothing here may come from the demo's code or depend on today's date: a released data set never changes.
test.for(DATA_SETS)('%s restores, reads and takes new work', async (name) => {
  const store = await emptyStore();
  expect(await yardline(store, 'restore', join(FIXTURES, name))).toMatchObject({ code: 0 });
  const { url, anonymous } = await serve(store);
  const signIn = async (user: string) =>
    new Client(
      url,
      await anonymous.post('/auth/login', { email: `${user}@demo.example`, password: 'yardline-demo' }),
    );
  const admin = await signIn('admin');

  for (const path of ['/vehicles', '/transports', '/work-orders', '/quotes', '/invoices']) {
    const records = await admin.list(path);
    expect(records.length, path).toBeGreaterThan(0);
    for (const { id } of records) expect(await admin.get(`${path}/${id}`)).toMatchObject({ id });
  }
  expect(await (await signIn('newcomer')).list('/vehicles')).toEqual([]);

  const [car] = await admin.list('/vehicles?q=GH905L');
  const inspections = await admin.list(`/inspections?vehicle_id=${car.id}`);
  expect(inspections.map(({ kind }) => kind)).toEqual(['return', 'receive']);
  expect(inspections[0].damages).toContainEqual(
    expect.objectContaining({ panel: 'left_front_door', kind: 'dent' }),
  );
  expect((await admin.get(`/inspections/${inspections[0].id}/report`)).toString()).toMatch(/^%PDF/);
  for (const path of ['', '/thumbnail'])
    expect((await admin.get(`/photos/${inspections[0].photo_ids[0]}${path}`)).readUInt16BE()).toBe(0xffd8);

  const numbers = (await admin.list('/transports')).map(({ number }) => number);
  const pickup = await admin.post('/transports', pickupOf(car.id, car.location_id));
  expect(numbers.filter((number) => number >= pickup.number)).toEqual([]);
  const photo = await addPhoto(admin, car.id);
  await admin.post('/inspections', inspectionOf(car.id, { odometer_km: 30_000, photo_ids: [photo.id] }));
  expect(await admin.get(`/vehicles/${car.id}`)).toMatchObject({ mileage_km: 30_000 });
});
