import { describe, expect, test } from 'vitest';
import { send, type Call, type Write } from '../testing/access/calls';
import { byKind, castOf, KINDS, SIGNED_OUT, type Kind, type Kinds } from '../testing/access/cast';
import { addRecords, secretsOf } from '../testing/access/records';
import { writesOf } from '../testing/access/writes';
import { PASSWORD, tokenOf } from '../testing/client';
import { nextVin } from '../testing/company';
import { bodySchemaOf, operationsOf, placesIn, withValue } from '../testing/openapi';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { company, other, as } = await castOf(server);
const foreign = await addRecords(other);
const operations = await operationsOf(server.anonymous);
const writes = writesOf(company);
const secrets = secretsOf(company);
const titleOf = ({ route, what }: Write) => `${route} ${what}`.trim();
const signedOut: Kinds = SIGNED_OUT;

// The change log only mirrors the other tables, and it also notes each connection that these tests revoke for a call.
const tables = await server.sql(
  "select tablename from pg_tables where schemaname = 'public' and tablename <> 'change_log'",
);
/** A digest of each table, to show that a refused call changed nothing. */
async function contents() {
  const digests = tables.map(
    ({ tablename }) => `(select sum(hashtextextended(t::text, 0))::text from ${tablename} t) as ${tablename}`,
  );
  return server.sql(`select ${digests.join()}`);
}

/** The status of a write. A bulk call answers 200, and each of its transports has an outcome of its own. */
async function attempt(kind: Kind, route: string, call: Call) {
  const { status, body } = await as(kind, (client) => send(client, route, call));
  const text = JSON.stringify(body);
  const leaks = secrets.filter(([secret, knowers]) => !knowers.includes(kind) && text.includes(secret));
  expect(
    leaks.map(([secret]) => secret),
    kind,
  ).toEqual([]);
  const failure = body.results?.[0].error?.code;
  return failure ? ({ forbidden: 403, not_found: 404, invalid: 422 }[failure] ?? failure) : status;
}

/** An id in a body that names nothing the caller may use can be a 404 or an error on its field. */
const REFUSED = expect.toBeOneOf([403, 404, 422]);

describe('only those whom the table names may', () => {
  for (const write of writes) {
    test(titleOf(write), async () => {
      const { route, may, sees } = write;
      const others = KINDS.filter((kind) => !may.includes(kind));
      const refusalOf = (kind: Kind) => {
        if (signedOut.includes(kind)) return 401;
        return sees ? (sees.includes(kind) ? 403 : 404) : REFUSED;
      };
      const call = await write.prepare();
      const before = await contents();
      expect(await byKind((kind) => attempt(kind, route, call), others)).toEqual(
        await byKind(refusalOf, others),
      );
      expect(await contents()).toEqual(before);

      const statuses = await byKind(
        async (kind) => attempt(kind, route, kind === may[0] ? call : await write.prepare()),
        may,
      );
      expect(statuses).toEqual(await byKind(() => expect.toBeOneOf([200, 201, 204]), may));
    });
  }
});

describe('an id of another organisation is refused in', async () => {
  const idIn = (table: string, name?: string) =>
    foreign.find((known) => known.table === table && (!name || known.name === name))!.record.id;
  /** By the end of a field's name. */
  const FOREIGN_IDS: [RegExp, string][] = [
    [/vehicle_id$/, idIn('vehicle')],
    [/location_ids?$/, idIn('location')],
    [/^damage_ids$/, (await other.admin.get(`/vehicles/${idIn('vehicle')}/condition`)).damages[0].id],
    [/^trip_id$/, idIn('trip')],
    [/^import_id$/, idIn('import_job')],
    [/stage_id$/, idIn('stage')],
    [/(user|inspector)_id$|^recorded_by$/, idIn('app_user')],
    [/(customer|recipient)_org_id$/, idIn('organisation', 'customer')],
    [/org_id$/, idIn('organisation', 'supplier')],
    [/pickup|transport_ids?$|^ids$/, idIn('transport', 'south to north')],
    [/(order|target)_id$/, idIn('work_order')],
  ];
  /** A client makes these up ahead of their records, so nothing can be refused. The test below covers them. */
  const CLIENT_MADE = /^(id|inspection_id|(earlier_)?photo_ids|repaired_damage_ids|report_ids|signed_for)$/;

  /** One of these that names nothing is passed over: a lookup finds no car, and a trip has none to take off. */
  const PASSED_OVER = /^(vehicle_ids|remove_transport_ids)$/;

  const firstEntries = writes.filter((write) => write === writes.find(({ route }) => route === write.route));
  for (const write of firstEntries.filter(({ route }) => route !== 'POST /notifications/read')) {
    const places = placesIn(bodySchemaOf(operations.get(write.route)))
      .filter(({ schema }) => schema.format === 'uuid')
      .map(({ path }) => ({ path, field: path.findLast((key) => typeof key === 'string') as string }))
      .filter(({ field }) => !CLIENT_MADE.test(field) && !PASSED_OVER.test(field));
    if (!places.length) continue;

    test(`${write.route}: ${places.map(({ field }) => field).join(', ')}`, async () => {
      const call = await write.prepare();
      const before = await contents();
      for (const { path, field } of places) {
        const id = FOREIGN_IDS.find(([pattern]) => pattern.test(field))?.[1];
        expect(id, `a foreign ${field}`).toBeDefined();
        const body = withValue(call.body, path, id);
        for (const kind of write.may.filter((each) => each !== 'otherOwner'))
          expect(await attempt(kind, write.route, { ...call, body }), field).toEqual(REFUSED);
      }
      expect(await contents()).toEqual(before);
    });
  }

  test('a new record’s own id, and a foreign photo stays where it is', async () => {
    const { admin } = company;
    const photos = () => server.sql('select * from photo where org_id = $1 order by id', [other.orgId]);
    const before = await photos();
    const entry = (route: string) => writes.find((write) => write.route === route)!.prepare();
    for (const [route, table] of [
      ['POST /vehicles', 'vehicle'],
      ['POST /vehicles/{id}/photos', 'photo'],
      ['POST /inspections', 'handover'],
      ['POST /transports', 'transport'],
      ['POST /work-orders', 'work_order'],
      ['POST /appointments', 'appointment'],
    ]) {
      const call = await entry(route);
      const body = withValue(call.body, ['id'], idIn(table));
      expect((await send(admin, route, { ...call, body })).status, route).toBe(409);
    }
    const photo_ids = [idIn('photo')];
    const inspection = await admin.post('/inspections', {
      ...(await entry('POST /inspections')).body,
      photo_ids,
    });
    expect(inspection).toMatchObject({ photos: [], missing_photo_ids: photo_ids });
    expect(await photos()).toEqual(before);
  });
});

test('fields that only the server sets are ignored', async () => {
  const { employee, supplier, south } = company;
  const forged = {
    org_id: other.orgId,
    created_at: '2001-01-01T00:00:00Z',
    deleted_at: '2001-01-01T00:00:00Z',
  };
  const promotion = {
    ...forged,
    role: 'admin',
    location_ids: [south.id],
    manages_users: true,
    email: 'a@example.com',
  };
  for (const client of [employee, supplier]) {
    const before = await client.get('/me');
    expect(await client.patch('/me', promotion)).toEqual(before);
  }
  const vehicle = await employee.post('/vehicles', { ...forged, vin: nextVin(), status: 'delivered' });
  expect(vehicle).toMatchObject({ org_id: company.orgId, status: 'incoming', deleted_at: null });
  expect(await employee.patch(`/vehicles/${vehicle.id}`, forged)).toEqual(vehicle);

  const { body } = await writes.find(({ what }) => what === 'submit')!.prepare();
  const quote = await supplier.post('/quotes', { ...body, ...forged, status: 'approved', total: '1.00' });
  expect(quote).toMatchObject({ org_id: company.orgId, status: 'submitted', total: '302.50' });
});

/** These take a secret of their own instead of a bearer token, so a token must make no difference. */
const BY_SECRET = {
  'POST /auth/login': [{ email: company.admin.user.email, password: 'wrong' }, 401],
  'POST /auth/refresh': [{ refresh_token: 'made-up' }, 401],
  'POST /auth/logout': [{ refresh_token: 'made-up' }, 204],
  'POST /auth/inspect-invite': [{ token: 'made-up' }, 422],
  'POST /auth/accept-invite': [{ token: 'made-up', name: 'Name', password: PASSWORD }, 422],
} as const;

test.each(Object.entries(BY_SECRET))('%s gives nothing without its secret', async (route, [body, status]) => {
  const kinds = ['admin', 'supplier', 'otherOwner', ...SIGNED_OUT] as const;
  expect(await byKind((kind) => attempt(kind, route, { body }), kinds)).toEqual(
    await byKind(() => status, kinds),
  );
});

const OWN_SECRET = {
  'POST /me/password': async () => ({ current_password: 'not mine', password: PASSWORD }),
  'POST /connections/accept': async () => {
    const invite = { email: 'someone.else@example.com', name: 'Else', type: 'supplier' };
    return { token: tokenOf((await other.admin.post('/connections', invite)).url) };
  },
};

test.each(Object.entries(OWN_SECRET))(
  '%s needs a session and that user’s own secret',
  async (route, bodyOf) => {
    const body = await bodyOf();
    expect(await byKind((kind) => attempt(kind, route, { body }))).toEqual(
      await byKind((kind) => (signedOut.includes(kind) ? 401 : 422)),
    );
  },
);

test('every write in the OpenAPI document has an entry here', () => {
  const covered = [...writes.map(({ route }) => route), ...Object.keys({ ...BY_SECRET, ...OWN_SECRET })];
  const routes = [...operations.keys()].filter((route) => !route.startsWith('GET'));
  expect([...new Set(covered)].sort()).toEqual(routes.sort());
});
