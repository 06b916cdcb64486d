import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { rated } from '../testing/inspections';
import { pathOf, SIGNED, transportsOf, tripPath, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, carrier, north, south, addVehicle } = company;
const { book, bookTrip, route } = transportsOf(company);

/** What one request sends to the database, from `begin` to `commit`. */
async function costOf(request: () => Promise<unknown>) {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  await request();
  const sent = query.mock.calls.map(([statement, values]: any[]) => ({
    text: statement.text ?? statement,
    values,
  }));
  query.mockRestore();
  const texts = sent.map(({ text }) => text);
  const statements = sent.slice(
    texts.findIndex((text) => text.startsWith('begin')),
    texts.indexOf('commit') + 1,
  );
  return {
    // `begin` and the session check are two statements in one text.
    statements: statements.length + 1,
    effectsEntries: statements.filter(({ values }) => values?.[0] === 'yardline_effects').length,
  };
}

test.for([
  { from: 'requested', to: 'scheduled', by: planner },
  { from: 'scheduled', to: 'in_transit', by: carrier },
  { from: 'scheduled', to: 'in_transit', by: employee },
  { from: 'in_transit', to: 'delivered', by: carrier },
  { from: 'in_transit', to: 'cancelled', by: planner },
])('the step from $from to $to takes at most 12 statements', async ({ from, to, by }) => {
  // The costliest case: the car changes yard, and has an order, a subscriber and an earlier proof.
  const { id: vehicle_id } = await addVehicle({ location_id: south.id });
  await admin.post('/work-orders', { title: 'Polish', vehicle_id });
  await admin.post('/subscriptions', { target_type: 'vehicle', target_id: vehicle_id });
  const transport = await book({ vehicle_id, status: from, to_location_id: north.id });
  if (from === 'in_transit')
    await carrier.post(pathOf(transport, 'proofs'), { handover: 'loading', signature: SIGNED });

  const cost = await costOf(() => by.patch(pathOf(transport), { status: to }));
  expect(cost.statements).toBeLessThanOrEqual(12);
  expect(cost.effectsEntries).toBe(1);
});

test('booking 50 cars takes as many statements as booking one', async () => {
  async function costOfBooking(length: number) {
    const cars = await Promise.all(Array.from({ length }, () => addVehicle()));
    const vehicles = cars.map(({ id }) => ({ id: randomUUID(), vehicle_id: id }));
    return costOf(() => planner.post('/transports/batch', route({ vehicles, status: 'scheduled' })));
  }
  const fifty = await costOfBooking(50);
  expect(fifty).toEqual(await costOfBooking(1));
  expect(fifty.statements).toBeLessThanOrEqual(20);
  expect(fifty.effectsEntries).toBe(1);
});

const atStop = ({ transports }) => ({
  handovers: transports.map(({ id }) => ({
    id: randomUUID(),
    transport_id: id,
    handover: 'loading',
    signature: SIGNED,
    items: rated(),
  })),
});

const onArrival = ({ transports }) => ({
  inspections: transports.map(({ id, vehicle_id }) => ({
    ...{ id: randomUUID(), vehicle_id, transport_id: id, kind: 'receive' },
    ...{ items: rated(), odometer_km: 90_000, fuel_pct: 50 },
  })),
});

test.for(
  Object.entries({
    confirming: (trip) => carrier.post(tripPath(trip, 'confirm'), { driver_user_id: carrier.user.id }),
    rescheduling: (trip) => planner.patch(tripPath(trip), windowAt(96)),
    reassigning: (trip) => planner.patch(tripPath(trip), { carrier_org_id: null }),
    loading: (trip) => carrier.patch(tripPath(trip), { status: 'in_transit' }),
    'loading from a queue': (trip) => carrier.post('/transports/proofs', atStop(trip)),
    receiving: (trip) => employee.post('/inspections/batch', onArrival(trip)),
    cancelling: (trip) => planner.patch(tripPath(trip), { status: 'cancelled' }),
  }),
)('%s takes as many statements for a trip of 8 as for one car', async ([, change]) => {
  const [eight, one] = [await bookTrip(8), await bookTrip(1)];
  expect(await costOf(() => change(eight))).toEqual(await costOf(() => change(one)));
});

test('a truck’s inspections that list a car twice are refused, and none is stored', async () => {
  const trip = await bookTrip(2);
  const inspections = [...onArrival(trip).inspections, onArrival(trip).inspections[0]];
  const { body } = await employee.try('POST', '/inspections/batch', { inspections });
  expect(body.fields).toEqual({ inspections: 'A vehicle is listed twice' });
  expect(await admin.list(`/inspections?vehicle_id=${trip.transports[1].vehicle_id}`)).toEqual([]);
});

test('edits of different fields share their statements, so a connection keeps few plans', async () => {
  const transport = await book();
  const query = vi.spyOn(pg.Client.prototype, 'query');
  for (const patch of [
    { notes: 'Gate 2' },
    { to_contact_name: 'Office', truck: '12' },
    windowAt(72),
    { carrier_org_id: null },
  ]) {
    await planner.patch(pathOf(transport), patch);
  }
  const texts = query.mock.calls.map(([statement]: any[]) => statement.text ?? statement);
  query.mockRestore();
  expect(new Set(texts.filter((text) => text.includes('update "transport"'))).size).toBe(1);
});
