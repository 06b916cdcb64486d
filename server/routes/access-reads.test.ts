import { EXPORT_ENTITIES } from '@yardline/domain/export';
import { describe, expect, test } from 'vitest';
import {
  byKind,
  castOf,
  INSIDERS,
  SIGNED_IN,
  SIGNED_OUT,
  STAFF,
  type Kind,
  type Kinds,
} from '../testing/access/cast';
import { addRecords, secretsOf, type Known } from '../testing/access/records';
import { operationsOf } from '../testing/openapi';
import { hoursFromNow } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { company, other, as } = await castOf(server);
const known = await addRecords(company);
await addRecords(other);
const secrets = secretsOf(company);

const RESOURCES = {
  '/appointments': 'appointment',
  '/connections': 'connection',
  '/imports': 'import_job',
  '/inspections': 'inspection',
  '/invoices': 'invoice',
  '/locations': 'location',
  '/organisations': 'organisation',
  '/quotes': 'quote',
  '/shares': 'share',
  '/stages': 'stage',
  '/subscriptions': 'subscription',
  '/transports': 'transport',
  '/users': 'app_user',
  '/vehicles': 'vehicle',
  '/work-orders': 'work_order',
};
const SINGLES = [
  ...Object.entries(RESOURCES).map(([path, table]) => [`${path}/{id}`, table]),
  ['/inspections/{id}/report', 'inspection'],
  ['/transports/{id}/report', 'transport'],
  ['/transports/{id}/handovers', 'transport'],
  ['/trips/{id}', 'trip'],
  ['/trips/{id}/report', 'trip'],
  ['/photos/{id}', 'photo'],
  ['/photos/{id}/thumbnail', 'photo'],
];
const SEARCHED = ['vehicle', 'work_order', 'quote', 'invoice', 'transport'];

const covered = new Set<string>();
/** Declares a route's entry in the matrix. */
function entry(path: string, check: () => Promise<void>) {
  covered.add(`GET ${path}`);
  test(`GET ${path}`, check);
}

/** Of the handovers, the inspections have calls of their own. */
const typeOf = ({ table, record }: Known) =>
  table === 'handover' && record.inspector_id ? 'inspection' : table;
const inTables = (...tables: string[]) => known.filter((each) => tables.includes(typeOf(each)));
const namesOf = (records: Known[]) => records.map(({ table, name }) => `${table}: ${name}`);
const readBy = (kind: Kind, records: Known[]) => records.filter(({ readers }) => readers.includes(kind));
const among = (ids: string[], records: Known[]) => records.filter(({ record }) => ids.includes(record.id));
const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

/** Every answer is also searched for what its reader must never learn. */
async function read(kind: Kind, path: string) {
  const answer = await as(kind, (client) => client.try('GET', path));
  const text = Buffer.isBuffer(answer.body) ? answer.body.toString() : JSON.stringify(answer.body);
  const leaks = secrets.filter(([secret, knowers]) => !knowers.includes(kind) && text.includes(secret));
  expect(
    leaks.map(([secret]) => secret),
    `${path} as ${kind}`,
  ).toEqual([]);
  return answer;
}

/** Holds what each kind of user finds in an answer against what is due to them. A number is a refusal. */
async function expectMatrix(
  path: string,
  found: (body: any, kind: Kind) => unknown,
  due: (kind: Kind) => unknown,
) {
  const actual = await byKind(async (kind) => {
    const { status, body } = await read(kind, path);
    return status === 200 ? found(body, kind) : status;
  });
  const signedOut: Kinds = SIGNED_OUT;
  expect(actual, path).toEqual(await byKind((kind) => (signedOut.includes(kind) ? 401 : due(kind))));
}

const isInsider = (kind: Kind) => [...INSIDERS, 'otherOwner'].includes(kind);
const isAdmin = (kind: Kind) => kind === 'admin' || kind === 'otherOwner';

describe('a record', () => {
  for (const [path, table] of SINGLES) {
    entry(path, async () => {
      expect(inTables(table)).not.toEqual([]);
      for (const { name, record, readers } of inTables(table)) {
        await expectMatrix(
          path.replace('{id}', record.id),
          () => name,
          (kind) => (readers.includes(kind) ? name : 404),
        );
      }
    });
  }
});

describe('a list', () => {
  for (const [path, table] of Object.entries(RESOURCES)) {
    entry(path, () =>
      expectMatrix(
        `${path}?limit=200`,
        ({ items }) => namesOf(among(idsOf(items), inTables(table))),
        (kind) => (table === 'import_job' && !isAdmin(kind) ? 403 : namesOf(readBy(kind, inTables(table)))),
      ),
    );
  }

  entry('/vehicles/{id}/photos', async () => {
    for (const { name, record } of inTables('vehicle')) {
      const photos = inTables('photo').filter(
        (photo) => photo.name === name || (name === 'north' && photo.name.endsWith('proof')),
      );
      await expectMatrix(
        `/vehicles/${record.id}/photos`,
        ({ items }) => namesOf(among(idsOf(items), inTables('photo'))),
        (kind) => (photos[0].readers.includes(kind) ? namesOf(photos) : 404),
      );
    }
  });

  entry('/vehicles/{id}/condition', async () => {
    for (const { record, readers } of inTables('inspection')) {
      await expectMatrix(
        `/vehicles/${record.vehicle_id}/condition`,
        ({ handovers }) => idsOf(handovers).includes(record.id),
        (kind) => readers.includes(kind) || 404,
      );
    }
  });

  entry('/board', () =>
    expectMatrix(
      '/board',
      ({ items }) => namesOf(among(idsOf(items.map(({ transport }) => transport)), inTables('transport'))),
      (kind) => namesOf(readBy(kind, inTables('transport'))),
    ),
  );

  entry('/board/attention', async () => {
    const flagged = idsOf(await company.admin.list('/transports?attention=true'));
    await expectMatrix(
      '/board/attention',
      ({ items }) => namesOf(among(idsOf(items.map(({ transport }) => transport)), inTables('transport'))),
      (kind) => namesOf(among(flagged, readBy(kind, inTables('transport')))),
    );
  });

  entry('/transports/week', () =>
    expectMatrix(
      `/transports/week?from=${hoursFromNow(-48).slice(0, 10)}`,
      ({ jobs }) => among(idsOf(jobs), inTables('transport', 'trip')).map(({ name }) => name),
      (kind) => (isInsider(kind) ? readBy(kind, inTables('transport')).map(({ name }) => name) : 403),
    ),
  );

  entry('/transports/punctuality', () =>
    expectMatrix(
      `/transports/punctuality?from=${hoursFromNow(-48).slice(0, 10)}&to=${hoursFromNow(48).slice(0, 10)}`,
      ({ items }) => items.some(({ carrier_org_id }) => carrier_org_id === company.carrier.user.org_id),
      (kind) => inTables('transport')[0].readers.includes(kind),
    ),
  );

  entry('/vehicles/bookable', () =>
    expectMatrix(
      '/vehicles/bookable',
      ({ items }) => namesOf(among(idsOf(items), inTables('vehicle'))),
      (kind) => (isInsider(kind) ? namesOf(readBy(kind, inTables('vehicle'))) : 403),
    ),
  );

  entry('/drivers', () =>
    expectMatrix(
      '/drivers',
      ({ items }) => namesOf(among(idsOf(items), inTables('app_user'))),
      (kind) => namesOf(readBy(kind, inTables('app_user'))),
    ),
  );

  entry('/jobs', () =>
    expectMatrix(
      '/jobs',
      ({ items }) => namesOf(among(idsOf(items), inTables('transport'))),
      (kind) => namesOf(readBy(kind, inTables('transport')).filter(({ name }) => name !== 'taken over')),
    ),
  );

  test('a transport lists the handovers that its reader may see', () => {
    const [{ record, readers }] = inTables('transport');
    return expectMatrix(
      `/transports/${record.id}/handovers`,
      ({ handovers }) => namesOf(among(idsOf(handovers), inTables('handover'))),
      (kind) => (readers.includes(kind) ? namesOf(readBy(kind, inTables('handover'))) : 404),
    );
  });

  entry('/search', async () => {
    const records = inTables(...SEARCHED);
    // Every VIN starts with this, so it misses only the order without a vehicle.
    const findable = records.filter(({ table, record }) => table === 'vehicle' || record.vehicle_id);
    await expectMatrix(
      '/search?q=WVWZZZ',
      (groups) => namesOf(among(idsOf(Object.values<any>(groups).flat()), records)),
      (kind) => namesOf(readBy(kind, findable)),
    );
  });

  entry('/activity', async () => {
    for (const { name, record, readers } of inTables(...SEARCHED)) {
      await byKind(async (kind) => {
        const { items } = (await read(kind, `/activity?target_id=${record.id}`)).body;
        // A customer reads a shared record, but not all that happened to it.
        if (kind === 'customer' && readers.includes(kind)) return;
        expect(items.length > 0, `${name} as ${kind}`).toBe(readers.includes(kind));
      }, SIGNED_IN);
    }
    await expectNoHiddenTargets('/activity?limit=200');
  });

  entry('/changes', () =>
    expectMatrix(
      '/changes',
      ({ notifications }, kind) =>
        notifications.items.every(({ target_id }) =>
          among([target_id], known).every(({ readers }) => readers.includes(kind)),
        ),
      () => true,
    ),
  );

  entry('/notifications', async () => {
    expect(await company.carrier.list('/notifications')).not.toEqual([]);
    await expectNoHiddenTargets('/notifications?limit=200');
  });

  const expectNoHiddenTargets = (path: string) =>
    expectMatrix(
      path,
      ({ items }, kind) => {
        const targets = among(
          items.map(({ target_id }) => target_id),
          known,
        );
        return namesOf(targets.filter(({ readers }) => !readers.includes(kind)));
      },
      () => [],
    );

  entry('/export/{entity}', async () => {
    for (const entity of EXPORT_ENTITIES) {
      const records = inTables(RESOURCES[`/${entity}`] ?? 'work_order');
      await expectMatrix(
        `/export/${entity}`,
        (csv) => namesOf(records.filter(({ record }) => csv.includes(record.id))),
        (kind) => (isAdmin(kind) ? namesOf(readBy(kind, records)) : 403),
      );
    }
  });

  entry('/invites', async () => {
    const email = 'open.invite@example.com';
    await company.admin.post('/invites', { email, role: 'planner' });
    await expectMatrix(
      '/invites',
      ({ items }) => items.filter((invite) => invite.email === email).length,
      (kind) => as(kind, async ({ user }) => (user.manages_users ? Number(kind === 'admin') : 403)),
    );
  });

  entry('/locations/{id}/dependents', () => {
    const insiders: Kinds = INSIDERS;
    return expectMatrix(
      `/locations/${company.north.id}/dependents`,
      () => 200,
      (kind) => (kind === 'admin' ? 200 : insiders.includes(kind) ? 403 : 404),
    );
  });

  entry('/organisations/choices', () =>
    expectMatrix(
      '/organisations/choices',
      () => 200,
      () => 200,
    ),
  );

  entry('/yard', () =>
    expectMatrix(
      '/yard',
      ({ vehicles }) => among(idsOf(vehicles), inTables('vehicle')).map(({ name }) => name),
      (kind) => {
        const inspects = isAdmin(kind) || /employee$/i.test(kind);
        return inspects ? readBy(kind, inTables('inspection')).map(({ name }) => name) : 403;
      },
    ),
  );
});

describe('a summary', () => {
  /** The other owner has the same records over again, and must count only its own. */
  const seenBy = (kind: Kind, table: string) =>
    readBy(kind === 'otherOwner' ? 'admin' : kind, inTables(table)).map(({ record }) => record);
  const openJobs = (kind: Kind) =>
    seenBy(kind, 'transport').filter(({ status }) => status === 'requested').length;

  entry('/home', () =>
    expectMatrix(
      '/home',
      ({ open_orders, transports_today }) => [open_orders, transports_today ?? 0],
      // The rival still reads the order that it lost.
      (kind) => [kind === 'rivalSupplier' ? 0 : seenBy(kind, 'work_order').length, openJobs(kind)],
    ),
  );

  entry('/transports/counts', () =>
    expectMatrix(
      '/transports/counts',
      ({ pills }) => [pills.open],
      (kind) => [openJobs(kind)],
    ),
  );

  entry('/transports/places', () =>
    expectMatrix(
      '/transports/places',
      ({ items }) => new Set(items.map(({ address }) => address)),
      (kind) => new Set(seenBy(kind, 'transport').flatMap((job) => [job.from_address, job.to_address])),
    ),
  );

  entry('/vehicles/makes', () =>
    expectMatrix(
      '/vehicles/makes',
      ({ makes }) => new Set(makes),
      (kind) => new Set(seenBy(kind, 'vehicle').map(({ make }) => make)),
    ),
  );

  entry('/me', () =>
    expectMatrix(
      '/me',
      ({ id }) => id,
      (kind) => as(kind, async ({ user }) => user.id),
    ),
  );

  entry('/health', async () => {
    expect(await byKind(async (kind) => (await read(kind, '/health')).status)).toEqual(
      await byKind(() => 200),
    );
  });

  test('a stage counts only the vehicles that its reader sees', () =>
    expectMatrix(
      '/stages',
      ({ items }) => [items[0]?.vehicle_count ?? 0],
      (kind) => [seenBy(kind, 'vehicle').length],
    ));
});

test('only admins and planners are told of prices at all', async () => {
  const staff: Kinds = STAFF;
  const mentionsPrices = async (kind: Kind) =>
    JSON.stringify((await read(kind, '/vehicles')).body).includes('price');
  expect(await byKind(mentionsPrices, INSIDERS)).toEqual(
    await byKind((kind) => staff.includes(kind), INSIDERS),
  );
});

test('every GET in the OpenAPI document has an entry here', async () => {
  const routes = [...(await operationsOf(server.anonymous)).keys()].filter((route) =>
    route.startsWith('GET'),
  );
  expect([...covered].sort()).toEqual(routes.sort());
});
