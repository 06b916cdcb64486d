import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { withDatabaseAsItIs } from '../../server/db/database';
import { applyMigrations, migrationNames } from '../../server/db/migrate';
import { ensureRoles } from '../../server/db/roles';
import { nextVin } from '../../server/testing/company';
import type { Settings } from '../processes/program';
import { embeddedStore, placeOfStore, scratchFolder, serve, sqlOn, yardline } from '../processes/yardline';
import { startCluster } from './cluster';

// Each test runs the commands that the refusal prints.

async function refusalOf(store: Settings, cause: string) {
  const { code, output } = await yardline(store, 'serve');
  expect({ code, output }).toEqual({ code: 1, output: expect.stringContaining(cause) });
  return output.match(/(?<=^ {2}).+/gm)!;
}

async function expectWorking(store: Settings) {
  const server = await serve(store);
  const admin = await server.firstAdmin();
  const car = await admin.post('/vehicles', { vin: nextVin(), make: 'ЛАДА', model: 'ΩΜΕΓΑ' });
  for (const word of ['лада', 'ωμεγα'])
    expect(await admin.list(`/vehicles?q=${word}`)).toMatchObject([{ id: car.id }]);
  await server.stop();
  return admin;
}

test('a user who may not create the roles, or join those of another, is told what gives them', async () => {
  const { store, addStore, asSuperuser } = await startCluster();
  const first = addStore('first', { rights: '' });
  (await refusalOf(first, "may not create Yardline's roles")).forEach(asSuperuser);
  await expectWorking(first);

  // Until PostgreSQL 16, whoever may create roles may also join any.
  const mayJoinAny = Number(asSuperuser('show server_version_num')) < 160000;
  const second = mayJoinAny ? addStore('second', { rights: '' }) : store;
  (await refusalOf(second, "may not join Yardline's roles")).forEach(asSuperuser);
  await expectWorking(second);
});

test('a dump that was restored into a new cluster is refused until it has its policies', async () => {
  const [old, next] = [await startCluster(), await startCluster()];
  const admin = await expectWorking(old.store);
  old.run('pg_dump', '--format=custom', '--file=DUMP', old.store.DATABASE_URL!);
  copyFileSync(join(old.folder, 'DUMP'), join(next.folder, 'DUMP'));
  const moved = { ...old.store, DATABASE_URL: next.store.DATABASE_URL! };
  expect(() => next.run('pg_restore', '--dbname', moved.DATABASE_URL, 'DUMP')).toThrow('does not exist');

  const [command] = await refusalOf(moved, 'lacks its row policies or grants');
  const [program, ...args] = command!.replace('"$DATABASE_URL"', moved.DATABASE_URL).split(' ');
  next.run(program!, ...args);
  const rules = `select tablename, policyname, roles, qual, with_check, relacl
    from pg_policies join pg_class on relname = tablename order by 1, 2`;
  expect(await sqlOn(moved, rules)).toEqual(await sqlOn(old.store, rules));
  expect(await (await serve(moved)).as(admin).list('/vehicles?q=лада')).toHaveLength(1);
});

test('a database that cannot fold Cyrillic or Greek is refused, and its data moves to one that can', async () => {
  const { addStore, asSuperuser } = await startCluster();
  const latin = addStore('latin', { database: "encoding 'LATIN1' locale 'C' template template0" });
  await refusalOf(latin, 'has the encoding LATIN1');

  // As a release that did not check would have left it.
  const plain = addStore('plain', { database: "locale 'C' template template0" });
  await withDatabaseAsItIs(placeOfStore(plain).database, async (client) => {
    await ensureRoles(client);
    await client.query('create table migration (name text primary key)');
    await applyMigrations(client, (await migrationNames()).slice(0, 10));
    await client.query(`
      with owner as (
        insert into organisation (id, name, type, timezone, currency)
        values (gen_random_uuid(), 'Yard Co', 'owner', 'UTC', 'EUR') returning id)
      insert into location (id, org_id, name) select gen_random_uuid(), id, 'СКЛАД' from owner`);
  });
  const found = "select name from location where fold(name) = fold('склад')";
  expect(await sqlOn(plain, found)).toEqual([]);

  const [create, ...move] = await refusalOf(plain, 'has the locale "C"');
  asSuperuser(create!);
  expect(move).toEqual([
    expect.stringContaining('yardline backup'),
    expect.stringContaining('yardline restore'),
  ]);
  const file = join(scratchFolder(), 'moved.tar');
  const mended = { ...embeddedStore(), DATABASE_URL: plain.DATABASE_URL!.replace(/plain$/, 'yardline_utf8') };
  expect([
    (await yardline(plain, 'backup', file)).code,
    (await yardline(mended, 'restore', file)).code,
  ]).toEqual([0, 0]);
  expect(await sqlOn(mended, found)).toEqual([{ name: 'СКЛАД' }]);
  await serve(mended);
});
