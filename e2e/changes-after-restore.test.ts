import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { follow } from '../server/testing/changes';
import { nextVin } from '../server/testing/company';
import {
  embeddedStore,
  emptyStore,
  scratchFolder,
  serve,
  storeWithoutFolder,
  yardline,
} from './processes/yardline';

test('a cursor from after a backup gets the whole yard from the restored store', async () => {
  const [source, restored, file] = [
    await emptyStore(),
    await storeWithoutFolder(),
    join(scratchFolder(), 'backup.tar'),
  ];
  let server = await serve(source);
  const admin = await server.firstAdmin();
  const add = (plate: string) => server.as(admin).post('/vehicles', { vin: nextVin(), plate });
  await add('KEPT');
  await server.stop('SIGTERM');
  expect(await yardline(source, 'backup', file)).toMatchObject({ code: 0 });
  const copied = embeddedStore();
  cpSync(source.DATA_DIR, copied.DATA_DIR, { recursive: true });

  server = await serve(source);
  await add('LOST');
  const stores = source.DATABASE_URL ? [restored] : [restored, copied];
  const followers = [];
  for (const store of stores)
    followers.push({
      store,
      changes: await follow(server.as(admin)),
      yard: await follow(server.as(admin), '/yard'),
    });
  await server.stop('SIGTERM');
  expect(await yardline(restored, 'restore', file)).toMatchObject({ code: 0 });
  // With the same key the cursors can be read, so only the database can tell that they are not its own.
  cpSync(join(source.DATA_DIR, 'signing.key'), join(restored.DATA_DIR, 'signing.key'));

  for (const { store, changes, yard } of followers) {
    server = await serve(store);
    const user = server.as(admin);
    expect(await changes(user)).toMatchObject({ reset: 'cursor' });
    expect(await yard(user)).toMatchObject({ truncated: false, vehicles: [{ plate: 'KEPT' }] });
    await add('NEW');
    expect(await changes(user)).toMatchObject({ reset: null, changed: true });
    expect(await yard(user)).toMatchObject({ removed_ids: [], vehicles: [{ plate: 'NEW' }] });
    await server.stop('SIGTERM');
  }
});
