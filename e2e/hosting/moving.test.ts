import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { withDatabaseAsItIs } from '../../server/db/database';
import { Client } from '../../server/testing/client';
import { nextVin } from '../../server/testing/company';
import { csvBody } from '../../server/testing/imports';
import { contentsOf } from '../processes/contents';
import { backUpDemo } from '../processes/demo-backup';
import { expectWhole, Workload } from '../processes/workload';
import {
  embeddedStore,
  launch,
  placeOfStore,
  postgresStore,
  scratchFolder,
  serve,
  sqlOn,
  yardline,
} from '../processes/yardline';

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
  expect((await sqlOn(copy, 'select from handover')).length).toBeGreaterThan(1);
});

/** Starts a backup while a migration is rewriting a table, and runs `meanwhile` before that commits. */
async function backUpDuringMigration(meanwhile: (backup: ReturnType<typeof launch>) => void = () => {}) {
  const [live, folder] = [await postgresStore(), scratchFolder()];
  await yardline(live, 'add-org', '--name', 'Yard Co', '--email', 'admin@example.com');
  await sqlOn(live, "insert into sign_in_attempt values ('kept', 1)");
  const { ended } = await withDatabaseAsItIs(placeOfStore(live).database, async (client) => {
    await client.query('begin; alter table sign_in_attempt alter count type bigint');
    const backup = launch(live, ['backup', join(folder, 'live.tar')]);
    const waiting = "select from pg_locks where relation = 'sign_in_attempt'::regclass and not granted";
    await expect.poll(() => sqlOn(live, waiting), { timeout: 60_000 }).toHaveLength(1);
    meanwhile(backup);
    await client.query('commit');
    return backup;
  });
  return { folder, ...(await ended) };
}

test('a backup that meets a migration loses no table to it', async () => {
  const [{ folder }, copy] = [await backUpDuringMigration(), await postgresStore()];
  expect(await yardline(copy, 'restore', join(folder, 'live.tar'))).toMatchObject({ code: 0 });
  expect(await sqlOn(copy, 'select key from sign_in_attempt')).toEqual([{ key: 'kept' }]);
});

test('a backup that is told to stop leaves no partial file', async () => {
  const { folder, code, output } = await backUpDuringMigration((backup) => void backup.stop());
  expect({ code, output }).toEqual({ code: 1, output: 'Interrupted. Nothing was kept.\n' });
  expect(readdirSync(folder)).toEqual([]);
});
