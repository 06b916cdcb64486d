import { expect, test } from 'vitest';
import {
  AT_NORTH,
  byKind,
  castOf,
  INSIDERS,
  SIGNED_IN,
  STAFF,
  type Kind,
  type Kinds,
} from '../testing/access/cast';
import { addRecords, secretsOf } from '../testing/access/records';
import { useServer } from '../testing/use-server';
import { DATABASE_ROLES } from './roles';

const server = await useServer();
const { company, other, as } = await castOf(server);
const known = await addRecords(company);
await addRecords(other);
await company.admin.patch(`/vehicles/${known[0].record.id}`, { mileage_km: 5000 });

const tables: string[] = (
  await server.sql("select tablename from pg_tables where schemaname = 'public'")
).map(({ tablename }) => tablename);

const noRowsIfDenied = (error: { code?: string }) => {
  if (error.code === '42501') return [];
  throw error;
};

/** A query that forgot its `where`, and takes every column that its role is granted. */
const everyRow = (kind: Kind, table: string): Promise<any[]> =>
  as(kind, async (client) => {
    const [{ columns }] = await server.sqlAs(
      client,
      `select string_agg(quote_ident(attname), ', ') as columns from pg_attribute
       where attrelid = '${table}'::regclass and attnum > 0 and has_column_privilege(attrelid, attnum, 'select')`,
    );
    return server.sqlAs(client, `select ${columns ?? '*'} from ${table}`).catch(noRowsIfDenied);
  });

/** Who may read any of the company's rows in the tables that hold no record of their own. */
const SIDE_TABLES: Record<string, Kinds> = {
  vehicle_price: STAFF,
  transport_damage: [...AT_NORTH, 'carrier'],
  repair: AT_NORTH,
  transport_problem: AT_NORTH,
  order_partner: ['supplier', 'rivalSupplier', 'customer'],
};
/** Each row is as visible as the record that it is about. */
const ABOUT_RECORDS = ['activity', 'notification'];
const SERVER_ONLY = [
  'change_log',
  'claimed_id',
  'credential',
  'invite',
  'migration',
  'photo_upload',
  'session',
  'sign_in_attempt',
  'transport_past',
  'usage_count',
  'vehicle_edit',
];
/** A trip is its transports, and has no table. */
const RECORD_TABLES = [...new Set(known.map(({ table }) => table))].filter((table) => table !== 'trip');

test('every table has row security and an entry here', async () => {
  expect(
    await server.sql("select tablename from pg_tables where schemaname = 'public' and not rowsecurity"),
  ).toEqual([]);
  expect([...RECORD_TABLES, ...Object.keys(SIDE_TABLES), ...ABOUT_RECORDS, ...SERVER_ONLY].sort()).toEqual(
    tables.sort(),
  );
});

test('nothing offers a way round it: no view, no owning or exempt role, no privileged function for everyone', async () => {
  const ways = await server.sql(
    `select relname::text as name from pg_class
       where relnamespace = 'public'::regnamespace and (relkind in ('v', 'm') or relowner::regrole::text = any($1))
     union all select rolname from pg_roles where rolname = any($1) and (rolsuper or rolbypassrls)
     union all select proname from pg_proc
       where pronamespace = 'public'::regnamespace and prosecdef
         and (has_function_privilege('public', oid, 'execute') or proconfig is null)`,
    [DATABASE_ROLES],
  );
  expect(ways).toEqual([]);
});

test.each(RECORD_TABLES)('%s holds for each user the records that they may read', async (table) => {
  const records = known.filter((record) => record.table === table);
  const seen = await byKind(async (kind) => {
    const rows = await everyRow(kind, table);
    return records.filter(({ record }) => rows.some(({ id }) => id === record.id)).map(({ name }) => name);
  }, SIGNED_IN);
  const due = (kind: Kind) => records.filter(({ readers }) => readers.includes(kind)).map(({ name }) => name);
  expect(seen).toEqual(await byKind(due, SIGNED_IN));
});

test.each(Object.entries(SIDE_TABLES))('%s opens only to its readers', async (table, readers) => {
  const seesAny = async (kind: Kind) =>
    (await everyRow(kind, table)).some(({ org_id }) => org_id === company.orgId);
  expect(await byKind(seesAny, SIGNED_IN)).toEqual(await byKind((kind) => readers.includes(kind), SIGNED_IN));
});

test.each(ABOUT_RECORDS)('%s tells nobody of a record that they cannot read', async (table) => {
  expect(await everyRow('carrier', table)).not.toEqual([]);
  const hiddenTargets = async (kind: Kind) => {
    const rows = await everyRow(kind, table);
    return known.filter(
      ({ record, readers }) => !readers.includes(kind) && rows.some((row) => row.target_id === record.id),
    );
  };
  expect(await byKind(hiddenTargets, SIGNED_IN)).toEqual(await byKind(() => [], SIGNED_IN));
});

test.each(SERVER_ONLY)('%s is closed to every user', async (table) => {
  expect(await byKind((kind) => everyRow(kind, table), SIGNED_IN)).toEqual(await byKind(() => [], SIGNED_IN));
});

test('no table shows a price or a rival, or anything of another owner', async () => {
  const secrets = secretsOf(company);
  const foreign: [string, Kinds] = [other.orgId, ['otherOwner']];
  const leaks = await byKind(async (kind) => {
    const rows = [];
    for (const table of tables) rows.push(await everyRow(kind, table));
    const text = JSON.stringify(rows);
    return [...secrets, foreign].filter(
      ([secret, knowers]) => !knowers.includes(kind) && text.includes(secret),
    );
  }, SIGNED_IN);
  expect(leaks).toEqual(await byKind(() => [], SIGNED_IN));
});

test.each(['assignee_org_id', 'assignee_user_id', 'location_id'])(
  'a supplier that lost an order reads it, but cannot even filter on its %s',
  async (column) => {
    const { record } = known.find(({ table, name }) => table === 'work_order' && name === 'awarded')!;
    const read = (condition: string) =>
      server.sqlAs(
        company.rivalSupplier,
        `select is_assigned_to_me(id) from work_order where id = '${record.id}' and ${condition}`,
      );
    expect(await read('true')).toEqual([{ is_assigned_to_me: false }]);
    await expect(read(`${column} is not null`)).rejects.toMatchObject({ code: '42501' });
  },
);

test.each(['yardline_rest', 'yardline_staff', 'yardline_employee', 'yardline_external', 'yardline_effects'])(
  '%s reads nothing while no user is named',
  async (role) => {
    for (const table of tables) {
      const rows = await server.database.asDatabaseAdmin(async (client) => {
        await client.query(`set role ${role}`);
        return client.query(`select from ${table}`).then(({ rows }) => rows, noRowsIfDenied);
      });
      expect(rows, table).toEqual([]);
    }
  },
);

test('the effects role stays inside the one owner that it is given', async () => {
  for (const table of ['vehicle', 'transport', 'handover', 'photo', 'work_order', 'quote', 'invoice']) {
    const owners = await server.database.asDatabaseAdmin(async (client) => {
      await client.query(
        `begin; set local role yardline_effects; set local yardline.effects_org = '${other.orgId}'`,
      );
      return (await client.query(`select distinct org_id from ${table}`)).rows;
    });
    expect(owners, table).toEqual([{ org_id: other.orgId }]);
  }
});

test('only an admin can raise a role or change a price by raw SQL', async () => {
  const changesAny = async (kind: Kind, update: string) =>
    (await as(kind, (client) => server.sqlAs(client, `${update} returning 1`).catch(noRowsIfDenied))).length >
    0;
  const kinds = [...INSIDERS.filter((kind) => kind !== 'admin'), 'supplier', 'customer'] as const;
  for (const update of ["update app_user set role = 'admin'", 'update vehicle_price set sale_price = 1']) {
    expect(await byKind((kind) => changesAny(kind, update), kinds)).toEqual(await byKind(() => false, kinds));
  }
  expect(await changesAny('admin', 'update vehicle_price set sale_price = 1')).toBe(true);
});
