import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { hoursFromNow, pathOf, transportsOf, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, southEmployee, carrier, rivalCarrier, customer, north, south, addVehicle } =
  company;
const { route, book, timeline } = transportsOf(company);
const stranger = await server.addOwner();
const foreignVehicle = await stranger.post('/vehicles', { vin: 'TMBJJ7NE8L0123456' });
const [foreignYard] = await stranger.list('/locations');
const ask = async (fields = {}, user = planner) =>
  user.try('POST', '/transports', route({ vehicle_id: (await addVehicle()).id, ...fields }));

describe('booking', () => {
  test('answers with a number, the location filled in and nothing of the vehicle but its identity', async () => {
    const { id, vin } = await addVehicle({ plate: 'KX482P', purchase_price: 9000 });
    const contact = { from_contact_name: 'Gate office', from_contact_phone: '+31 (0)30 123-4567' };
    const { status, body } = await ask({ vehicle_id: id, notes: '', ...contact });
    expect(status).toBe(201);
    expect(body.vehicle).toEqual({ plate: 'KX482P', vin, make: 'Kia', model: 'Niro' });
    expect(body).toMatchObject({
      ...contact,
      number: expect.stringMatching(/^TR-1\d{4}$/),
      status: 'requested',
      to_location_name: 'North Yard',
      to_address: 'Havenweg 1, Zwolle',
      carrier_name: 'Delta Haul',
      timezone: 'Europe/Amsterdam',
      notes: null,
    });
  });

  test('can schedule in the same save, and the timeline shows each step', async () => {
    const { body } = await ask({ status: 'scheduled' });
    expect(body).toMatchObject({ status: 'scheduled', scheduled_at: expect.any(String) });
    expect((await timeline(body)).map(({ summary }) => summary)).toEqual([
      'Requested',
      'Assigned to Delta Haul',
      'Scheduled',
    ]);
  });

  test('makes a move between two locations a pickup', async () => {
    expect((await ask({ type: 'delivery', from_location_id: south.id })).body.type).toBe('pickup');
  });

  test.each([
    ['window_end', { window_start: '2030-01-01T10:00:00+01:00', window_end: '2030-01-01T09:00:00Z' }],
    ['window_start', { window_start: '2030-02-30T10:00:00Z' }],
    ['from_address', { from_address: '  ' }],
    ['to_location_id', { from_location_id: north.id }],
    ['to_location_id', { to_location_id: foreignYard.id }],
    ['carrier_org_id', { carrier_org_id: customer.user.org_id }],
    ['carrier_org_id', { carrier_org_id: stranger.user.org_id }],
    ['to_contact_phone', { to_contact_phone: 'ask at the gate' }],
    ['status', { status: 'delivered' }],
  ])('refuses a bad %s', async (field, fields) => {
    expect(await ask(fields)).toMatchObject({
      status: 422,
      body: { fields: { [field]: expect.any(String) } },
    });
  });

  test('does not find a deleted vehicle, or one of another organisation', async () => {
    const deleted = await addVehicle();
    await admin.delete(`/vehicles/${deleted.id}`);
    for (const { id } of [deleted, foreignVehicle])
      expect((await ask({ vehicle_id: id }, admin)).status).toBe(404);
  });

  test('lets an employee only request, for their own yard', async () => {
    const unassigned = { carrier_org_id: null };
    expect((await ask(unassigned, employee)).status).toBe(201);
    expect((await ask({}, employee)).status).toBe(403);
    expect((await ask({ ...unassigned, status: 'scheduled' }, employee)).status).toBe(403);
    expect((await ask({ ...unassigned, to_location_id: south.id }, employee)).status).toBe(422);
    expect((await ask({ ...unassigned, to_location_id: south.id }, southEmployee)).status).toBe(404);
    expect((await ask(unassigned, carrier)).status).toBe(403);
  });

  test('has one effect however often it is sent', async () => {
    const body = route({ id: randomUUID(), vehicle_id: (await addVehicle()).id });
    const answers = await Promise.all([1, 2, 3].map(() => planner.try('POST', '/transports', body)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await timeline(body)).toHaveLength(2);
    expect((await planner.try('POST', '/transports', { ...body, notes: 'Other' })).status).toBe(409);
  });

  test('asks to confirm a window that overlaps an open transport of the vehicle', async () => {
    const first = await book();
    const { vehicle_id } = first;
    const warning = await ask({ vehicle_id, ...windowAt(49) });
    expect(warning).toMatchObject({ status: 409, body: { code: 'confirmation_required' } });
    expect(warning.body.message).toContain(first.number);

    const next = await ask({ vehicle_id, window_start: first.window_end, window_end: hoursFromNow(60) });
    expect(next.status).toBe(201);
    expect((await planner.try('PATCH', pathOf(next.body), windowAt(49))).body.code).toBe(
      'confirmation_required',
    );
    await planner.patch(pathOf(first), { status: 'cancelled' });
    await planner.patch(pathOf(next.body), windowAt(49));
    expect((await ask({ vehicle_id, ...windowAt(49), confirm: true })).status).toBe(201);
  });
});

describe('several vehicles on one route', () => {
  const fleet = (size) =>
    Promise.all(
      Array.from({ length: size }, async () => ({ id: randomUUID(), vehicle_id: (await addVehicle()).id })),
    );
  const send = (body) => planner.try('POST', '/transports/batch', body);

  test('get a transport each, once, and the carrier one notice', async () => {
    const body = route({
      vehicles: await fleet(50),
      carrier_org_id: rivalCarrier.user.org_id,
      status: 'scheduled',
    });
    const [first, again] = [await send(body), await send(body)];
    expect([first.status, again.status]).toEqual([201, 200]);
    expect(first.body.items).toMatchObject(body.vehicles);
    expect(await rivalCarrier.list('/transports?limit=200')).toHaveLength(50);
    expect(await rivalCarrier.list('/notifications')).toMatchObject([
      { text: expect.stringContaining('(one of 50)') },
    ]);
  }, 60_000);

  test('are booked all or not at all', async () => {
    const vehicles = await fleet(2);
    const taken = await planner.post('/transports', route({ ...(await fleet(1))[0], ...windowAt(100) }));
    const spoilers = [
      [{ vehicle_id: foreignVehicle.id }, 404],
      [{ vehicle_id: (await book()).vehicle_id }, 409],
      [{ id: taken.id, vehicle_id: taken.vehicle_id }, 409],
      [{ vehicle_id: vehicles[0].vehicle_id }, 422],
    ];
    for (const [spoiler, status] of spoilers) {
      expect((await send(route({ vehicles: [...vehicles, spoiler] }))).status).toBe(status);
      expect((await admin.try('GET', pathOf(vehicles[0]))).status).toBe(404);
    }
  });

  test('are at most fifty', async () => {
    const vehicles = Array.from({ length: 51 }, () => ({ vehicle_id: randomUUID() }));
    expect((await send(route({ vehicles }))).body.message).toBe('A booking holds at most 50 vehicles');
  });

  test('can be booked by two planners at once, in opposite orders', async () => {
    const vehicles = (await fleet(4)).map(({ vehicle_id }) => ({ vehicle_id }));
    const answers = await Promise.all(
      [vehicles, vehicles.toReversed()].map((order) => send(route({ vehicles: order }))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});

describe('editing', () => {
  test('records what changed, from what to what, in the owner’s zone', async () => {
    const transport = await book({
      window_start: '2030-01-07T08:00:00Z',
      window_end: '2030-01-07T11:00:00Z',
    });
    await planner.patch(pathOf(transport), { window_end: '2030-01-07T15:00:00Z', to_location_id: south.id });
    expect((await timeline(transport)).at(-1)).toMatchObject({
      summary: 'Rescheduled',
      actor_name: 'Planner',
      changes: [
        { field: 'to', from: 'North Yard, Havenweg 1, Zwolle', to: 'South Yard, Veldweg 12, Breda' },
        { field: 'window', from: 'Mon 7 Jan 09:00–12:00', to: 'Mon 7 Jan 09:00–16:00' },
      ],
    });
  });

  test('checks one end of the window against the stored other', async () => {
    const { body } = await planner.try('PATCH', pathOf(await book()), { window_end: hoursFromNow(1) });
    expect(body.fields).toEqual({ window_end: 'The window must end after it starts' });
  });

  test('takes an end away from its location when it gets a typed address', async () => {
    expect(await planner.patch(pathOf(await book()), { to_address: 'Markt 1, Gouda' })).toMatchObject({
      to_address: 'Markt 1, Gouda',
      to_location_id: null,
      to_location_name: null,
    });
  });

  test('changes nothing when given what is there', async () => {
    const fields = route();
    const transport = await book(fields);
    expect(await planner.patch(pathOf(transport), fields)).toEqual(transport);
  });

  test('swaps the vehicle until it is loaded', async () => {
    const { id: vehicle_id } = await addVehicle({ plate: 'SWAP1' });
    expect((await planner.patch(pathOf(await book()), { vehicle_id })).vehicle.plate).toBe('SWAP1');
    expect(
      (await planner.try('PATCH', pathOf(await book({ status: 'in_transit' })), { vehicle_id })).status,
    ).toBe(409);
  });

  test('is for planners, on open transports', async () => {
    const [open, ended] = [await book(), await book({ status: 'delivered' })];
    for (const user of [employee, carrier]) {
      for (const patch of [
        { notes: 'x' },
        windowAt(5),
        { carrier_org_id: null },
        { vehicle_id: ended.vehicle_id },
      ]) {
        expect((await user.try('PATCH', pathOf(open), patch)).status).toBe(403);
      }
    }
    expect((await planner.try('PATCH', pathOf(ended), { notes: 'x' })).status).toBe(409);
  });

  test('of the vehicle’s plate shows on its transports', async () => {
    const transport = await book();
    await admin.patch(`/vehicles/${transport.vehicle_id}`, { plate: 'NEW-1' });
    expect(await carrier.list('/transports?q=new1')).toMatchObject([
      { id: transport.id, vehicle: { plate: 'NEW-1' } },
    ]);
  });
});

test('a bulk step gives a result for each transport, and one failure stops no other', async () => {
  const ids = [(await book()).id, (await book({ status: 'delivered' })).id, randomUUID(), (await book()).id];
  const { results } = await planner.post('/transports/bulk', {
    transports: ids.map((id) => ({ id })),
    status: 'scheduled',
    carrier_org_id: null,
  });
  const done = { transport: { status: 'scheduled', carrier_org_id: null }, error: null };
  expect(results.map(({ id }) => id)).toEqual(ids);
  expect(results).toMatchObject([
    done,
    { error: { code: 'conflict' } },
    { error: { code: 'not_found' } },
    done,
  ]);
});

test('a bulk change leaves alone a transport that a colleague has changed, and says how it stands', async () => {
  const [untouched, edited] = [await book(), await book()];
  await admin.patch(`/transports/${edited.id}`, { notes: 'Needs the low loader' });
  const { results } = await planner.post('/transports/bulk', {
    transports: [untouched, edited].map(({ id, version }) => ({ id, version })),
    carrier_org_id: null,
  });
  const kept = { carrier_org_id: carrier.user.org_id, version: edited.version + 1 };
  expect(results).toMatchObject([
    { transport: { carrier_org_id: null }, error: null, latest: null },
    { transport: null, error: { code: 'stale_version' }, latest: { ...kept, notes: 'Needs the low loader' } },
  ]);
  expect(await planner.get(`/transports/${edited.id}`)).toMatchObject(kept);
});

test('recent places are the latest first, each once, with its last known contact', async () => {
  await book({ from_address: 'Dam 1', from_contact_name: 'Reception' });
  await book({ from_address: 'Kade 2' });
  await book({ from_address: 'DAM 1' });
  expect((await planner.list('/transports/places')).slice(0, 3)).toMatchObject([
    { address: 'Dam 1', contact_name: 'Reception', location_id: null },
    { location_id: north.id },
    { address: 'Kade 2' },
  ]);
  expect(await stranger.list('/transports/places')).toEqual([]);
});
