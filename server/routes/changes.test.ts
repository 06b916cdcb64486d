import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { clearOldChanges } from '../models/activity/change-log';
import { byKind, castOf, INSIDERS, PARTNERS, type Kind } from '../testing/access/cast';
import { addRecords, appointmentOf } from '../testing/access/records';
import type { Client } from '../testing/client';
import { addColleague, addPartner, uniqueEmail } from '../testing/company';
import { follow } from '../testing/changes';
import { ordersOf } from '../testing/orders';
import { hoursFromNow, pathOf, transportsOf, tripPath } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { company, other } = await castOf(server);
const { admin, planner, employee, carrier, rivalCarrier, supplier, customer, north, south } = company;
const { book, bookTrip } = transportsOf(company);
const { addOrder, ask, quoteFrom, share } = ordersOf(company);
const USERS = [...INSIDERS, ...PARTNERS, 'otherOwner'] as const;

/** Each user's next poll after `act`. */
async function pollsAfter(act: () => Promise<unknown>) {
  const polls = await byKind((kind) => follow(company[kind]), USERS);
  await act();
  return byKind((kind) => polls[kind]!(), USERS);
}

async function whoSeesChange(act: () => Promise<unknown>) {
  const polls = await pollsAfter(act);
  return USERS.filter((kind) => polls[kind].changed);
}

describe('a change', () => {
  test('is told once, and only to those who may read the record', async () => {
    const job = await book();
    expect(await whoSeesChange(() => planner.patch(pathOf(job), { notes: 'Gate 2' }))).toEqual([
      ...['admin', 'planner', 'employee', 'carrier'],
    ]);
    expect(await whoSeesChange(() => company.addVehicle({ location_id: south.id }))).toEqual([
      ...['admin', 'planner', 'southEmployee'],
    ]);
    expect(await whoSeesChange(() => planner.post('/appointments', appointmentOf()))).toEqual([
      'admin',
      'planner',
    ]);
    expect(await whoSeesChange(() => other.addVehicle())).toEqual(['otherOwner']);
    const invite = { email: uniqueEmail('new'), role: 'planner' };
    expect(await whoSeesChange(() => admin.post('/invites', invite))).toEqual(['admin']);

    const poll = await follow(carrier);
    await planner.patch(pathOf(job), { notes: 'Gate 3' });
    expect([(await poll()).changed, (await poll()).changed]).toEqual([true, false]);
  });

  test('is not told of a write that was refused', async () => {
    const car = await company.addVehicle();
    const { vin } = await company.addVehicle({ location_id: south.id });
    const duplicate = async () =>
      expect((await employee.try('PATCH', `/vehicles/${car.id}`, { vin })).status).toBe(422);
    expect(await whoSeesChange(duplicate)).toEqual([]);
  });

  test('brings the unread notifications, and says when people or places have changed', async () => {
    await supplier.post('/notifications/read', {});
    const poll = await follow(supplier);
    const order = await addOrder({ assignee_org_id: supplier.user.org_id });
    expect(await poll()).toMatchObject({
      directory_changed: false,
      notifications: { items: [{ target_id: order.id }], unread_count: 1 },
    });
    await supplier.patch('/me', { name: 'Front desk' });
    expect(await poll()).toMatchObject({ directory_changed: true, notifications: null });
    await supplier.post('/notifications/read', {});
    expect((await poll()).notifications).toMatchObject({ items: [], unread_count: 0 });
  });

  test('is told when the clock makes a transport late', async () => {
    const window_end = new Date(Date.now() + 2000).toISOString();
    await book({ window_start: hoursFromNow(-1), window_end });
    const polls = [await follow(carrier), await follow(rivalCarrier)];
    await server.sql('select pg_sleep_until($1)', [window_end]);
    expect([(await polls[0]()).changed, (await polls[1]()).changed]).toEqual([true, false]);
  });

  test('is noted for every table that users read', async () => {
    const unwatched = await server.sql(`
      select relname from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'
        and exists (select from unnest('{yardline_staff,yardline_employee,yardline_external}'::text[]) as role
          where has_any_column_privilege(role, oid, 'select'))
        and not exists (select from pg_trigger where tgrelid = pg_class.oid and tgfoid::regproc::text like 'note_written%')
      order by 1`);
    // These are only written together with their order or vehicle.
    expect(unwatched.map(({ relname }) => relname)).toEqual(['order_partner', 'vehicle_price']);
  });
});

const RECORD_TABLES = 'vehicle transport handover photo work_order quote invoice share appointment'.split(
  ' ',
);

/** The rows that the policies give a user, each with the ids that it names. */
async function readableRows(user: Client): Promise<Map<string, string[]>> {
  const parents = { handover: 'vehicle_id, transport_id', photo: 'vehicle_id, transport_id, inspection_id' };
  const tables = RECORD_TABLES.map(
    (table) =>
      `select id, array[id, ${parents[table] ?? (table === 'share' ? 'target_id' : 'id')}] as names from ${table}`,
  );
  const rows = await server.sqlAs(user, tables.join(' union all '));
  return new Map(rows.map(({ id, names }) => [id, names]));
}

describe('a loss', async () => {
  const known = await addRecords(company);
  const record = (table: string, name: string) =>
    known.find((each) => each.table === table && each.name === name)!.record;
  const path = (collection: string, table: string, name: string) =>
    `/${collection}/${record(table, name).id}`;
  const driver = company.idleDriver;
  const job = await book({ status: 'scheduled' });
  await carrier.post(pathOf(job, 'confirm'), { driver_user_id: driver.user.id });
  const assigned = await addOrder({ assignee_org_id: supplier.user.org_id });
  const request = await ask(await addOrder(), supplier);
  const doomed = await addOrder();
  await quoteFrom(doomed, supplier);
  await share('order', doomed, customer);
  const [idle, strayed] = [await company.addVehicle(), await company.addVehicle()];

  const LOSSES: [what: string, losers: Kind[], act: () => Promise<unknown>][] = [
    ['another driver', ['idleDriver'], () => carrier.patch(pathOf(job), { driver_user_id: carrier.user.id })],
    [
      'another carrier',
      ['carrier'],
      () => planner.patch(pathOf(job), { carrier_org_id: rivalCarrier.user.org_id }),
    ],
    ['another destination', ['employee'], () => planner.patch(pathOf(job), { to_location_id: south.id })],
    [
      'a cancelled pickup',
      ['employee'],
      () => planner.patch(path('transports', 'transport', 'south to north'), { status: 'cancelled' }),
    ],
    [
      'another assignee',
      ['supplier'],
      () => admin.patch(`/work-orders/${assigned.id}`, { assignee_org_id: null }),
    ],
    ['a deleted request for a quote', ['planner', 'supplier'], () => admin.delete(`/quotes/${request.id}`)],
    [
      'a deleted order',
      ['planner', 'employee', 'supplier', 'customer'],
      async () => {
        await admin.patch(`/work-orders/${doomed.id}`, { status: 'cancelled' });
        await admin.delete(`/work-orders/${doomed.id}`);
      },
    ],
    ['a deleted draft', ['supplier'], () => supplier.delete(path('invoices', 'invoice', 'supplier’s draft'))],
    [
      'a withdrawn share',
      ['admin', 'planner', 'customer'],
      () => admin.delete(path('shares', 'share', 'of the quote')),
    ],
    [
      'another customer',
      ['customer'],
      () => admin.patch(path('vehicles', 'vehicle', 'north'), { customer_org_id: null }),
    ],
    [
      'a deleted inspection',
      ['admin', 'planner', 'southEmployee'],
      () => admin.delete(path('inspections', 'handover', 'south')),
    ],
    [
      'another yard',
      ['employee'],
      () => admin.patch(path('vehicles', 'vehicle', 'north'), { location_id: south.id }),
    ],
    [
      'a walk-in at another yard',
      ['employee'],
      () => company.southEmployee.post('/vehicles/walk-in', { vin: strayed.vin }),
    ],
    ['a deleted vehicle', ['planner', 'employee'], () => admin.delete(`/vehicles/${idle.id}`)],
    [
      'a moved appointment',
      ['employee'],
      () => planner.patch(path('appointments', 'appointment', 'north'), { location_id: south.id }),
    ],
  ];

  test.for(LOSSES)('by %s is told to those whom the policies now refuse', async ([, losers, act]) => {
    const before = await byKind((kind) => readableRows(company[kind]), USERS);
    const polls = await pollsAfter(act);
    expect(USERS.filter((kind) => polls[kind].lost_ids.length > 0)).toEqual(losers);
    for (const kind of USERS) {
      const [had, has, { lost_ids }] = [before[kind]!, await readableRows(company[kind]), polls[kind]];
      const knownIds = [...had.values()].flat();
      const untold = [...had].filter(
        ([id, names]) => !has.has(id) && !names.some((name) => lost_ids.includes(name)),
      );
      const wrong = lost_ids.filter((id) => has.has(id) || !knownIds.includes(id));
      expect({ untold, wrong }, kind).toEqual({ untold: [], wrong: [] });
    }
  });

  test('of a trip’s last car names the trip, which its notifications are about', async () => {
    const trip = await bookTrip(2);
    await carrier.post(tripPath(trip, 'confirm'), { driver_user_id: driver.user.id });
    const polls = await pollsAfter(() => carrier.patch(tripPath(trip), { driver_user_id: carrier.user.id }));
    expect(USERS.filter((kind) => polls[kind].lost_ids.length > 0)).toEqual(['idleDriver']);
    expect(polls.idleDriver.lost_ids.sort()).toEqual([trip, ...trip.transports].map(({ id }) => id).sort());
  });

  test('of a job empties the browser’s cache of photos, and that of an appointment does not', async () => {
    const [{ id }, visit] = [
      await book(),
      await planner.post('/appointments', appointmentOf({ location_id: north.id })),
    ];
    const cursors = await Promise.all([carrier, employee].map((user) => user.get('/changes')));
    await planner.patch(pathOf({ id }), { carrier_org_id: null });
    await planner.patch(`/appointments/${visit.id}`, { location_id: south.id });
    const answers = await Promise.all(
      [carrier, employee].map((user, index) => user.try('GET', `/changes?since=${cursors[index].cursor}`)),
    );
    expect(
      answers.map(({ body, headers }) => [body.lost_ids, body.lost_photos, headers.get('clear-site-data')]),
    ).toEqual([
      [[id], true, '"cache"'],
      [[visit.id], false, null],
    ]);
  });
});

describe('a reset', () => {
  test('follows a new role, a lost yard and a revoked connection, and a milder one a new yard', async () => {
    const [user, partner] = [
      await addColleague(admin, 'Mover', 'employee', [north.id]),
      await addPartner(admin, 'Short Haul', 'contractor'),
    ];
    const poll = await follow(user);
    const resetBy = async (patch: object) => {
      await admin.patch(`/users/${user.user.id}`, patch);
      return (await poll()).reset;
    };
    expect(await resetBy({ location_ids: [north.id, south.id] })).toBe('cursor');
    expect(await resetBy({ location_ids: [south.id] })).toBe('rights');
    expect(await resetBy({ role: 'planner' })).toBe('rights');
    expect((await poll()).reset).toBeNull();

    const partnerPoll = await follow(partner);
    await admin.delete(`/connections/${partner.connectionId}`);
    expect(await partnerPoll()).toMatchObject({ reset: 'rights', lost_photos: true });
    await company.addVehicle();
    expect((await partnerPoll()).changed).toBe(false);
  });

  test('follows a cursor that is missing, damaged, too old or someone else’s', async () => {
    const { cursor } = await planner.get('/changes');
    const { cursors } = server.services;
    const old = cursors.seal('changes', {
      ...cursors.open<object>('changes', cursor),
      at: Date.now() - 5 * 86_400_000,
    });
    for (const since of ['', 'x', randomUUID(), cursor.slice(0, -4), old])
      expect(await planner.get(`/changes?since=${since}`)).toMatchObject({ reset: 'cursor', changed: true });
    expect((await admin.get(`/changes?since=${cursor}`)).reset).toBe('rights');
  });
});

test('housekeeping deletes the changes that no cursor can still ask for', async () => {
  await server.sql("update change_log set created_at = now() - interval '121 hours'");
  const poll = await follow(admin);
  await company.addVehicle();
  await clearOldChanges(server.database);
  expect(await server.sql('select distinct source from change_log order by 1')).toEqual([
    { source: 'activity' },
    { source: 'vehicle' },
  ]);
  expect((await poll()).changed).toBe(true);
});
