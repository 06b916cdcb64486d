import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addColleague, addPartner } from '../testing/company';
import { hoursFromNow, pathOf, SIGNED, transportsOf, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, southEmployee, carrier, rivalCarrier } = company;
const { book, timeline } = transportsOf(company);
const driver = {
  driver_name: 'Night driver',
  driver_phone: '0612345678',
  truck: 'Truck 12',
  eta: hoursFromNow(49),
};
const noDriver = { driver_name: null, driver_phone: null, truck: null, eta: null };
const toRival = { carrier_org_id: rivalCarrier.user.org_id };

describe('a carrier', () => {
  test('schedules a requested transport by confirming it, once', async () => {
    const transport = await book();
    expect((await employee.try('POST', pathOf(transport, 'confirm'))).status).toBe(403);
    const confirmed = await carrier.post(pathOf(transport, 'confirm'), driver);
    expect(confirmed).toMatchObject({ ...driver, status: 'scheduled', confirmed_at: expect.any(String) });
    expect(await carrier.post(pathOf(transport, 'confirm'))).toEqual(confirmed);
    expect((await timeline(transport, carrier)).map(({ action }) => action)).toEqual([
      'created',
      'assigned',
      'confirmed',
      'edited',
      'status_changed',
    ]);
  });

  test('loses its confirmation to a new window, and cannot confirm the window that it last saw', async () => {
    const transport = await book();
    const { version } = await carrier.post(pathOf(transport, 'confirm'), driver);
    expect(await planner.patch(pathOf(transport), windowAt(72))).toMatchObject({
      ...driver,
      eta: null,
      confirmed_at: null,
    });
    expect((await carrier.try('POST', pathOf(transport, 'confirm'), { version })).body.code).toBe(
      'stale_version',
    );
  });

  test('declines with a reason, which takes it off and keeps the status', async () => {
    const transport = await book({ status: 'scheduled' });
    await carrier.patch(pathOf(transport), driver);
    expect((await carrier.try('POST', pathOf(transport, 'decline'), { reason: '' })).status).toBe(422);
    await carrier.post(pathOf(transport, 'decline'), { reason: 'No truck free' });
    expect((await carrier.try('GET', pathOf(transport))).status).toBe(404);
    expect(await planner.get(pathOf(transport))).toMatchObject({
      ...noDriver,
      status: 'scheduled',
      carrier_org_id: null,
      decline_reason: 'No truck free',
      flags: ['no_carrier'],
    });
    expect(await planner.patch(pathOf(transport), { carrier_org_id: null })).toMatchObject({
      flags: [],
      decline_reason: null,
    });
    expect((await timeline(transport)).at(-1).summary).toBe('Given to an own driver');
  });

  test('cannot decline a vehicle that it has loaded', async () => {
    const transport = await book({ status: 'in_transit' });
    expect((await carrier.try('POST', pathOf(transport, 'decline'), { reason: 'Tired' })).status).toBe(409);
  });

  test('reads its own jobs and no vehicle, also in raw SQL', async () => {
    const [own, rivals] = [await book(), await book(toRival)];
    const seen = await server.sqlAs(carrier, 'select id, carrier_org_id from transport');
    expect(seen.map(({ id }) => id)).toContain(own.id);
    expect(seen.every(({ carrier_org_id }) => carrier_org_id === carrier.user.org_id)).toBe(true);
    expect(await carrier.list(`/transports?q=${rivals.number}`)).toEqual([]);
    expect(await planner.list(`/transports?q=${rivals.number}`)).toHaveLength(1);
    expect((await carrier.try('GET', `/vehicles/${own.vehicle_id}`)).status).toBe(404);
    await expect(server.sqlAs(carrier, "update transport set to_address = 'x'")).rejects.toThrow(
      /permission/,
    );
  });

  test('whose connection is revoked leaves its open transports without a carrier', async () => {
    const gone = await addPartner(admin, 'Gone Transport', 'supplier');
    const carrier_org_id = gone.user.org_id;
    const open = await book({ carrier_org_id, status: 'scheduled', ...windowAt(2) });
    const ended = await book({ carrier_org_id, status: 'delivered' });
    await admin.patch(`/connections/${gone.connectionId}`, { status: 'revoked' });
    expect(await gone.list('/transports')).toEqual([]);
    for (const user of [planner, employee]) {
      expect(await user.list(`/transports?attention=true&carrier_org_id=${carrier_org_id}`)).toMatchObject([
        { id: open.id, flags: ['no_carrier'], carrier_name: 'Gone Transport' },
      ]);
    }
    expect((await planner.get(pathOf(ended))).flags).toEqual([]);
  });
});

describe('after a reassignment', () => {
  test('the new carrier sees nothing of the old one, and the old one nothing at all', async () => {
    const transport = await book({ status: 'scheduled' });
    await carrier.post(pathOf(transport, 'confirm'), driver);
    await carrier.patch(pathOf(transport), {
      status: 'in_transit',
      proof: { signature: SIGNED, note: 'Secret proof' },
    });
    await carrier.post(pathOf(transport, 'comments'), { note: 'Secret comment' });
    await planner.post(pathOf(transport, 'comments'), { note: 'Secret answer' });
    await carrier.post(pathOf(transport, 'problems'), { kind: 'other', note: 'Secret breakdown' });
    expect(await planner.patch(pathOf(transport), { ...toRival, ...driver })).toMatchObject({
      ...noDriver,
      confirmed_at: null,
      flags: ['problem'],
      proofs: [{ note: 'Secret proof' }],
    });
    expect(await rivalCarrier.post(pathOf(transport, 'resolve'))).toMatchObject({
      flags: [],
      problem: null,
      proofs: [],
    });
    expect((await planner.get(pathOf(transport))).flags).toEqual(['problem']);
    await planner.post(pathOf(transport, 'resolve'), { note: 'Secret tow' });

    const tables = ['transport', 'handover', 'transport_problem', 'activity', 'notification', 'organisation'];
    const dump = async (user) =>
      JSON.stringify(await Promise.all(tables.map((table) => server.sqlAs(user, `select * from ${table}`))));
    const traces = new RegExp(
      `Secret|Delta Haul|Night driver|Gate office|${carrier.user.org_id}|${carrier.user.id}`,
    );
    expect(await dump(admin)).toMatch(traces);
    expect(await dump(rivalCarrier)).not.toMatch(traces);
    expect(await dump(carrier)).not.toMatch(new RegExp(`Rival Freight|Secret|${transport.id}`));
    expect((await timeline(transport, rivalCarrier)).map(({ summary }) => summary)).toEqual([
      'Requested',
      'Assigned to Rival Freight',
    ]);
    expect((await timeline(transport)).find(({ action }) => action === 'withdrawn').changes).toContainEqual({
      field: 'carrier',
      from: 'Delta Haul',
      to: 'Rival Freight',
    });
  });

  test('the reason for a refusal stays with the owner', async () => {
    const transport = await book();
    await carrier.post(pathOf(transport, 'decline'), { reason: 'Rate too low' });
    await planner.patch(pathOf(transport), toRival);
    const seen = [await rivalCarrier.get(pathOf(transport)), await timeline(transport, rivalCarrier)];
    expect(JSON.stringify(seen)).not.toMatch(/Rate too low|Delta/);
  });
});

describe('problems and comments', () => {
  test('a problem flags the transport until it is resolved, and a repeat reports it once', async () => {
    const transport = await book({ status: 'scheduled' });
    const report = { id: randomUUID(), kind: 'wont_start', note: 'Flat battery' };
    const answers = [];
    for (let time = 0; time < 2; time++)
      answers.push(await carrier.try('POST', pathOf(transport, 'problems'), report));
    expect(answers).toMatchObject([
      { status: 201 },
      { status: 200, body: { flags: ['problem'], problem: { kind: 'wont_start' } } },
    ]);
    expect(await employee.post(pathOf(transport, 'resolve'), { note: 'Jump-started' })).toMatchObject({
      flags: [],
      problem: null,
    });
    expect((await timeline(transport, carrier)).slice(3)).toMatchObject([
      { summary: "Problem: Won't start", note: 'Flat battery', actor_name: 'Delta Haul office (Delta Haul)' },
      { summary: 'Problem resolved', note: 'Jump-started' },
    ]);
  });

  test('a problem from before any carrier is shown to the one that gets the job', async () => {
    const transport = await book({ carrier_org_id: null });
    await employee.post(pathOf(transport, 'problems'), { kind: 'wont_start' });
    await planner.patch(pathOf(transport), toRival);
    expect((await rivalCarrier.get(pathOf(transport))).problem.kind).toBe('wont_start');
  });

  test('neither makes a planner’s open form stale, and only readers may write them', async () => {
    const transport = await book();
    for (const [call, body] of [
      ['comments', { note: 'Gate code 1234' }],
      ['problems', { kind: 'not_ready' }],
    ]) {
      expect((await employee.post(pathOf(transport, call), body)).version).toBe(transport.version);
      for (const user of [southEmployee, rivalCarrier])
        expect((await user.try('POST', pathOf(transport, call), body)).status).toBe(404);
    }
  });
});

describe('notifications', async () => {
  const colleague = await addColleague(carrier, 'Second dispatcher', 'external');
  const people = { admin, planner, employee, southEmployee, carrier, colleague, rivalCarrier };

  /** The notices that an action gave each person who got any. */
  async function noticesOf(action) {
    for (const user of Object.values(people)) await user.post('/notifications/read', {});
    await action();
    const all = await Promise.all(
      Object.entries(people).map(async ([name, user]) => [
        name,
        await user.list('/notifications?unread=true'),
      ]),
    );
    for (const [, notices] of all) expect(notices.length).toBeLessThanOrEqual(1);
    return Object.fromEntries(all.flatMap(([name, [notice]]) => (notice ? [[name, notice]] : [])));
  }
  const told = async (action) => Object.keys(await noticesOf(action));

  test('go to the carrier and the booker, to the destination once loaded, and never to the actor', async () => {
    let transport;
    expect(await told(async () => (transport = await book()))).toEqual(['carrier', 'colleague']);
    expect(await told(() => carrier.post(pathOf(transport, 'confirm'), driver))).toEqual([
      'planner',
      'colleague',
    ]);
    expect(await told(() => admin.patch(pathOf(transport), windowAt(70)))).toEqual([
      'planner',
      'carrier',
      'colleague',
    ]);
    const loaded = await noticesOf(() => carrier.patch(pathOf(transport), { status: 'in_transit' }));
    expect(Object.keys(loaded)).toEqual(['planner', 'employee', 'colleague']);
    expect(loaded.employee).toMatchObject({
      target_id: transport.id,
      text: expect.stringMatching(/loaded: .* is on its way to North Yard$/),
    });
    expect(await told(() => planner.patch(pathOf(transport), { status: 'cancelled' }))).toEqual([
      'employee',
      'carrier',
      'colleague',
    ]);
  });

  test('tell a removed carrier only the number', async () => {
    const transport = await book();
    const notices = await noticesOf(() => planner.patch(pathOf(transport), toRival));
    expect(notices.carrier).toMatchObject({ text: `${transport.number} was withdrawn`, target_id: null });
    expect(notices.rivalCarrier).toMatchObject({ target_id: transport.id });
  });

  test('give the booker the reason for a refusal', async () => {
    const transport = await book();
    const notices = await noticesOf(() => carrier.post(pathOf(transport, 'decline'), { reason: 'Full' }));
    expect(notices.planner.text).toBe(`${transport.number} declined by Delta Haul: Full`);
  });

  test('reach the vehicle’s subscribers once, by way of the vehicle if they cannot read the transport', async () => {
    const transport = await book({ to_location_id: company.south.id, status: 'scheduled' });
    for (const user of [admin, employee])
      await user.post('/subscriptions', { target_type: 'vehicle', target_id: transport.vehicle_id });
    const notices = await noticesOf(() => carrier.patch(pathOf(transport), { status: 'in_transit' }));
    expect([notices.admin.target_type, notices.employee.target_type]).toEqual(['transport', 'vehicle']);
  });

  test('heed preferences', async () => {
    await colleague.patch('/me', { muted_topics: ['transports'] });
    expect(await told(() => book())).toEqual(['carrier']);
  });
});

test('a carrier that writes while it is being given the job is never told of a conflict', async () => {
  const statuses = new Set();
  for (let round = 0; round < 20; round++) {
    const transport = await book({ carrier_org_id: null });
    const [, ...comments] = await Promise.all([
      planner.patch(pathOf(transport), { carrier_org_id: carrier.user.org_id }),
      ...[1, 2, 3, 4].map(() => carrier.try('POST', pathOf(transport, 'comments'), { note: 'On my way' })),
    ]);
    for (const { status } of comments) statuses.add(status);
  }
  expect([201, 404]).toEqual(expect.arrayContaining([...statuses]));
});
