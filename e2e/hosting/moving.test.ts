import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Client } from '../../server/testing/client';
import { nextVin } from '../../server/testing/company';
import { csvBody } from '../../server/testing/imports';
import { contentsOf } from '../processes/contents';
import { backUpDemo } from '../processes/demo-backup';
import { expectWhole, Workload } from '../processes/workload';
import { embeddedStore, postgresStore, scratchFolder, serve, sqlOn, yardline } from '../processes/yardline';

const AWKWARD = String.raw`O'Brien "Škoda" \N \\ {a,b} NULL 🚗 $1`;

test('every table, sequence and file survives the move to PostgreSQL and back', async () => {
  const [first, postgres, last] = [embeddedStore(), await postgresStore(), embeddedStore()];
  const [out, back] = ['out.tar', 'back.tar'].map((name) => join(scratchFolder(), name));
  await backUpDemo(first, out, async (url) => {
    const session = await new Client(url).post('/auth/login', {
      email: 'admin@demo.example',
      password: 'yardline-demo',
    });
    const admin = new Client(url, session);
    await admin.post('/vehicles', { vin: nextVin(), model: AWKWARD, purchase_price: '0.10' });
    // Enough vehicles to fill several parts.
    const { id } = await admin.post(
      '/imports',
      csvBody(['vin', 'short', ...Array.from({ length: 4900 }, nextVin)].join('\n')),
    );
    await admin.post(`/imports/${id}/commit`);
  });
  const original = await contentsOf(first);
  expect(original.tables.vehicle.length).toBeGreaterThan(4900);
  expect(Object.keys(original.files).length).toBeGreaterThan(20);

  // A server that was started once, and never set up, has left no data.
  await (await serve(postgres)).stop();
  expect(await yardline(postgres, 'restore', out)).toMatchObject({ code: 0 });
  expect(await contentsOf(postgres)).toEqual(original);

  expect(await yardline(postgres, 'backup', back)).toMatchObject({ code: 0 });
  expect(await yardline(last, 'restore', back)).toMatchObject({ code: 0 });
  expect(await contentsOf(last)).toEqual(original);
});

test('a backup of a busy server is one moment, and disturbs nobody', async () => {
  const [live, copy] = [await postgresStore(), await postgresStore()];
  const file = join(scratchFolder(), 'live.tar');
  const server = await serve(live);
  const workload = new Workload(await server.firstCompany());
  await workload.receiveCar(server);

  const errors = await workload.until(server, async () => {
    expect(await yardline(live, 'backup', file)).toMatchObject({ code: 0 });
  });
  expect(errors).toEqual([]);
  expect(await yardline(copy, 'restore', file)).toMatchObject({ code: 0 });
  await expectWhole(copy);
  expect((await sqlOn(copy, 'select from inspection')).length).toBeGreaterThan(1);
});
