import { TRANSPORT_STATUSES } from '@yardline/domain/transport';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hoursFromNow, pathOf, transportsOf } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, carrier, rivalCarrier, north, south, addVehicle } = company;
const { book, timeline, vehicleOf } = transportsOf(company);
const stranger = await server.addOwner();
const move = (user, transport, status, more = {}) =>
  user.try('PATCH', pathOf(transport), { status, ...more });
const stepsOf = async (transport) =>
  (await timeline(transport)).filter(({ action }) => action === 'status_changed');

describe('every pair of statuses', () => {
  const MOVES = [
    'requested>scheduled',
    'scheduled>in_transit',
    'in_transit>delivered',
    'requested>cancelled',
    'scheduled>cancelled',
    'in_transit>cancelled',
  ];
  const ACTION_TO = { scheduled: 'schedule', in_transit: 'load', delivered: 'deliver', cancelled: 'cancel' };
  const readers = { admin, planner, employee, carrier };
  const outsiders = [company.southEmployee, rivalCarrier, company.supplier, company.customer, stranger];

  function expected(role, from, to) {
    if (from === to) return 200;
    if (['scheduled', 'cancelled'].includes(to) && !['admin', 'planner'].includes(role)) return 403;
    return MOVES.includes(`${from}>${to}`) ? 200 : 409;
  }

  test.each(Object.keys(readers).flatMap((role) => TRANSPORT_STATUSES.map((from) => [role, from])))(
    'as %s, from %s',
    async (role, from) => {
      let transport = await book({ status: from });
      for (const to of TRANSPORT_STATUSES) {
        const before = await readers[role].get(pathOf(transport));
        const stepsBefore = (await stepsOf(transport)).length;
        const code = expected(role, from, to);
        const moves = code === 200 && from !== to;

        expect((await move(readers[role], transport, to)).status, `to ${to}`).toBe(code);
        expect(before.actions.includes(ACTION_TO[to]), `offers ${to}`).toBe(moves);
        expect(await admin.get(pathOf(transport))).toMatchObject({
          status: moves ? to : from,
          version: before.version + Number(moves),
        });
        expect(await stepsOf(transport)).toHaveLength(stepsBefore + Number(moves));
        if (moves) transport = await book({ status: from });
      }
    },
  );

  test.each(TRANSPORT_STATUSES)('is a 404 from %s for anyone who may not see it', async (from) => {
    const transport = await book({ status: from });
    for (const user of outsiders) {
      for (const to of TRANSPORT_STATUSES) expect((await move(user, transport, to)).status).toBe(404);
    }
    expect((await admin.get(pathOf(transport))).status).toBe(from);
  });
});

describe('the vehicle', () => {
  const delivery = {
    type: 'delivery',
    from_location_id: north.id,
    to_location_id: null,
    to_address: 'Markt 1, Gouda',
  };

  test('is delivered by a delivery, and keeps its last location', async () => {
    const transport = await book({ ...delivery, status: 'scheduled' });
    await move(carrier, transport, 'in_transit');
    expect((await vehicleOf(transport)).status).toBe('in_transport');
    await move(carrier, transport, 'delivered');
    expect(await vehicleOf(transport)).toMatchObject({ status: 'delivered', location_id: north.id });
  });

  test('is in stock at the destination of a pickup', async () => {
    const transport = await book({ to_location_id: south.id, status: 'delivered' });
    expect(await vehicleOf(transport)).toMatchObject({ status: 'in_stock', location_id: south.id });
  });

  test('is as it was when a loaded transport is cancelled', async () => {
    const { vehicle_id } = await book({ ...delivery, status: 'delivered' });
    const back = await book({ vehicle_id, status: 'in_transit' });
    const { body } = await move(planner, back, 'cancelled', { reason: 'Wrong car' });
    expect(body).toMatchObject({ status: 'cancelled', cancel_reason: 'Wrong car' });
    expect((await vehicleOf(back)).status).toBe('delivered');
    expect((await stepsOf(back)).at(-1)).toMatchObject({ summary: 'Cancelled', note: 'Wrong car' });
  });

  test('keeps what an ended transport did to it when an admin deletes that transport', async () => {
    const [open, ended] = [await book(), await book({ ...delivery, status: 'delivered' })];
    expect((await admin.try('DELETE', pathOf(open))).status).toBe(409);
    expect((await planner.try('DELETE', pathOf(ended))).status).toBe(403);
    await admin.delete(pathOf(ended));
    for (const user of [admin, carrier]) expect((await user.try('GET', pathOf(ended))).status).toBe(404);
    expect(await admin.list(`/transports?vehicle_id=${ended.vehicle_id}`)).toEqual([]);
    expect((await vehicleOf(ended)).status).toBe('delivered');
  });
});

describe('actual times', () => {
  test('may be earlier than the tap, but not in the future or out of order', async () => {
    const transport = await book({ status: 'scheduled' });
    const [loaded_at, delivered_at] = [hoursFromNow(-3), hoursFromNow(-1)];
    const refusal = { status: 422, body: { fields: { occurred_at: expect.any(String) } } };
    expect(await move(carrier, transport, 'in_transit', { occurred_at: hoursFromNow(1) })).toMatchObject(
      refusal,
    );
    await move(carrier, transport, 'in_transit', { occurred_at: loaded_at });
    expect(await move(carrier, transport, 'delivered', { occurred_at: hoursFromNow(-4) })).toMatchObject(
      refusal,
    );
    const { body } = await move(carrier, transport, 'delivered', { occurred_at: delivered_at });
    expect(body).toMatchObject({ loaded_at, delivered_at });
    expect((await stepsOf(transport)).slice(1)).toMatchObject([
      {
        occurred_at: loaded_at,
        actor_id: carrier.user.id,
        changes: [{ from: 'Scheduled', to: 'In transit' }],
      },
      { occurred_at: delivered_at },
    ]);
  });

  test('from a phone a few seconds ahead count as now', async () => {
    const { body } = await move(carrier, await book({ status: 'scheduled' }), 'in_transit', {
      occurred_at: hoursFromNow(0.01),
    });
    expect(body.loaded_at <= hoursFromNow(0)).toBe(true);
  });
});

describe('at the same moment', () => {
  test('two people delivering and cancelling leave one winner and a vehicle to match', async () => {
    for (let round = 0; round < 6; round++) {
      const transport = await book({ status: 'in_transit' });
      const rivals = [
        () => move(carrier, transport, 'delivered'),
        () => move(planner, transport, 'cancelled'),
      ];
      const answers = await Promise.all((round % 2 ? rivals : rivals.reverse()).map((send) => send()));
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
      const { status } = answers.find((answer) => answer.status === 200).body;
      expect((await vehicleOf(transport)).status).toBe(status === 'delivered' ? 'in_stock' : 'incoming');
      expect(await stepsOf(transport)).toHaveLength(3);
    }
  });

  test('four people loading one transport record it once', async () => {
    const transport = await book({ status: 'scheduled' });
    const answers = await Promise.all(
      [admin, planner, employee, carrier].map((user) => move(user, transport, 'in_transit')),
    );
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(await stepsOf(transport)).toHaveLength(2);
  });

  test('two carriers loading one vehicle leave one in transit, and the loser learns no number', async () => {
    for (let round = 0; round < 6; round++) {
      const one = await book({ status: 'scheduled' });
      const other = await book({
        vehicle_id: one.vehicle_id,
        carrier_org_id: rivalCarrier.user.org_id,
        status: 'scheduled',
        confirm: true,
      });
      const answers = await Promise.all([
        move(carrier, one, 'in_transit'),
        move(rivalCarrier, other, 'in_transit'),
      ]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
      expect(answers.find(({ status }) => status === 409).body.message).toMatch(
        /in transit on another transport$/,
      );
      expect((await vehicleOf(one)).status).toBe('in_transport');
    }
  });

  test('two edits of one version leave one winner', async () => {
    const transport = await book();
    const edits = [admin, planner].map((user) =>
      user.try('PATCH', pathOf(transport), { notes: user.user.name, version: transport.version }),
    );
    const [winner, loser] = (await Promise.all(edits)).sort((a, b) => a.status - b.status);
    expect(loser).toMatchObject({ status: 409, body: { code: 'stale_version' } });
    expect((await admin.get(pathOf(transport))).notes).toBe(winner.body.notes);
  });
});

test('over random steps a vehicle is never in transit twice, and each status change has one Activity row', async () => {
  const step = fc.record({
    user: fc.constantFrom('planner', 'planner', 'employee', 'carrier'),
    job: fc.nat(2),
    status: fc.constantFrom(...TRANSPORT_STATUSES, 'scheduled', 'in_transit', 'in_transit', 'delivered'),
  });
  const burst = fc.array(step, { minLength: 1, maxLength: 4 });
  const reached = new Set();

  await fc.assert(
    fc.asyncProperty(fc.array(burst, { minLength: 6, maxLength: 12 }), async (bursts) => {
      const vehicle_id = (await addVehicle()).id;
      const jobs = [];
      for (const status of ['requested', 'scheduled', 'scheduled'])
        jobs.push(await book({ vehicle_id, status, confirm: true }));

      for (const steps of bursts) {
        const answers = await Promise.all(
          steps.map(({ user, job, status }) => move(company[user], jobs[job], status)),
        );
        for (const { status } of answers) expect([200, 403, 409]).toContain(status);
        const statuses = (await admin.list(`/transports?vehicle_id=${vehicle_id}`)).map(
          ({ status }) => status,
        );
        const moving = statuses.filter((status) => status === 'in_transit').length;
        const parked = statuses.includes('delivered') ? 'in_stock' : 'incoming';
        expect(moving).toBeLessThanOrEqual(1);
        expect((await vehicleOf({ vehicle_id })).status).toBe(moving ? 'in_transport' : parked);
      }
      for (const job of jobs) {
        const { status, version } = await admin.get(pathOf(job));
        const changes = (await stepsOf(job)).map((row) => row.changes[0]);
        const chain = ['Requested', ...changes.map(({ to }) => to)];
        expect(changes).toHaveLength(version - 1);
        expect(changes.map(({ from }) => from)).toEqual(chain.slice(0, -1));
        expect(chain.at(-1).toLowerCase().replace(' ', '_')).toBe(status);
        reached.add(status);
      }
    }),
    { seed: 10042, numRuns: 20 },
  );
  expect([...reached].sort()).toEqual([...TRANSPORT_STATUSES].sort());
}, 120_000);
