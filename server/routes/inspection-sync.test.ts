import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addPhoto, inspectionOf, pickupOf, rated, tryPhoto } from '../testing/inspections';
import { hoursFromNow } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { admin, planner, employee, southEmployee, carrier, north, south, addVehicle } =
  await server.addCompany();

const inspect = (car, fields?, user = employee) => user.post('/inspections', inspectionOf(car.id, fields));
const stateOf = (car) => admin.get(`/vehicles/${car.id}?deleted=true`);
const book = (car, fields?) => planner.post('/transports', pickupOf(car.id, north.id, fields));

describe('an inspection that arrives late', () => {
  it.each([
    ['moved', (car) => admin.patch(`/vehicles/${car.id}`, { location_id: south.id })],
    ['been deleted', (car) => admin.delete(`/vehicles/${car.id}`)],
  ])(
    'is stored with its photos after the vehicle has %s, and answered with a receipt',
    async (_name, change) => {
      const car = await addVehicle();
      const [id, first, second, at] = [randomUUID(), randomUUID(), randomUUID(), hoursFromNow(-1)];
      await change(car);
      const before = await stateOf(car);

      await addPhoto(employee, car.id, { id: first, inspection_id: id, taken_at: at });
      const queued = { id, performed_at: at, items: rated({ tyres: 'damage' }), photo_ids: [first, second] };
      expect(await inspect(car, queued)).toEqual({ id, missing_photo_ids: [second] });
      await addPhoto(employee, car.id, { id: second, inspection_id: id });

      expect(await admin.get(`/inspections/${id}`)).toMatchObject({
        location_id: north.id,
        missing_photo_ids: [],
      });
      expect(await stateOf(car)).toMatchObject({
        status: 'in_stock',
        location_id: before.location_id,
        deleted_at: before.deleted_at,
      });
      expect((await employee.try('GET', `/photos/${first}`)).status).toBe(404);
    },
  );

  it('is refused when the vehicle was elsewhere at the time', async () => {
    const car = await addVehicle();
    await inspect(car, { performed_at: hoursFromNow(-3), location_id: south.id }, admin);
    const performed_at = hoursFromNow(-2);
    expect((await employee.try('POST', '/inspections', inspectionOf(car.id, { performed_at }))).status).toBe(
      404,
    );
    expect((await tryPhoto(employee, car.id, { taken_at: performed_at })).status).toBe(404);
  });

  it('from a clock that runs ahead does not outrank what happens next', async () => {
    const car = await addVehicle();
    const ahead = await inspect(car, { performed_at: hoursFromNow(2) });
    expect(Date.parse(ahead.performed_at)).toBeLessThanOrEqual(Date.now());
    await inspect(car, { kind: 'return' });
    expect((await stateOf(car)).status).toBe('returned');
  });

  it('leaves the same vehicle whatever the order of arrival', async () => {
    const event = fc.record({
      kind: fc.constantFrom('receive', 'return'),
      location_id: fc.constantFrom(north.id, south.id),
      odometer_km: fc.integer({ min: 0, max: 2000 }),
      confirm: fc.boolean(),
    });
    const histories = fc
      .array(event, { minLength: 2, maxLength: 5 })
      .map((events) => events.map((fields, index) => ({ ...fields, performed_at: hoursFromNow(index - 24) })))
      .chain((events) =>
        fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
      );
    async function outcome(events) {
      const car = await addVehicle({ mileage_km: 500 });
      for (const fields of events) await inspect(car, fields, admin);
      const { status, location_id, mileage_km } = await stateOf(car);
      const stored = await admin.list(`/inspections?vehicle_id=${car.id}`);
      const readings = stored.map((one) => [one.odometer_doubted, one.comparison?.distance_km]);
      return { status, location_id, mileage_km, readings };
    }
    await fc.assert(
      fc.asyncProperty(histories, async ([inOrder, shuffled]) => {
        const expected = await outcome(inOrder);
        expect(expected.location_id).toBe(inOrder.at(-1).location_id);
        expect(await outcome(shuffled)).toEqual(expected);
      }),
      { seed: 4, numRuns: 15 },
    );
  });
});

describe('an inspection linked to a pickup', () => {
  it('completes it, recording the skipped steps, and tells its booker of new damage once', async () => {
    const car = await addVehicle({ location_id: south.id });
    await inspect(car, { performed_at: hoursFromNow(-90) }, southEmployee);
    const pickup = await book(car, { carrier_org_id: carrier.user.org_id });
    const saved = await inspect(car, {
      kind: 'return',
      transport_id: pickup.id,
      damages: [{ panel: 'boot', kind: 'chip', size: 'small' }],
    });

    expect(saved).toMatchObject({ transport_number: pickup.number, location_id: north.id });
    expect(await stateOf(car)).toMatchObject({ status: 'returned', location_id: north.id });
    expect(await carrier.get(`/transports/${pickup.id}`)).toMatchObject({
      status: 'delivered',
      delivered_at: saved.performed_at,
    });
    const timeline = await planner.list(`/activity?target_id=${pickup.id}`);
    expect(timeline.slice(0, 2).map(({ action }) => action)).toEqual(['status_changed', 'status_changed']);
    const notices = (await planner.list('/notifications')).filter(({ target_id }) =>
      [car.id, pickup.id].includes(target_id),
    );
    expect(notices).toMatchObject([{ text: expect.stringContaining('New damage') }]);
  });

  it('outranks a driver who tapped Deliver later', async () => {
    const car = await addVehicle({ location_id: south.id });
    const pickup = await book(car);
    for (const status of ['in_transit', 'delivered'])
      await planner.patch(`/transports/${pickup.id}`, { status });
    await inspect(car, { kind: 'return', transport_id: pickup.id, performed_at: hoursFromNow(-0.5) });
    expect((await stateOf(car)).status).toBe('returned');
  });

  it.each([
    ['cancelled', { status: 'cancelled' }, 'cancelled'],
    ['rerouted', { to_location_id: south.id }, 'scheduled'],
  ])('is stored after the pickup was %s, which it leaves alone', async (_name, patch, status) => {
    const car = await addVehicle({ location_id: south.id });
    const pickup = await book(car);
    await planner.patch(`/transports/${pickup.id}`, patch);
    await inspect(car, { transport_id: pickup.id, location_id: north.id, performed_at: hoursFromNow(-0.5) });
    expect(await stateOf(car)).toMatchObject({ status: 'in_stock', location_id: north.id });
    expect((await planner.get(`/transports/${pickup.id}`)).status).toBe(status);
  });

  it("cannot complete another vehicle's pickup, or one to another yard", async () => {
    const [car, other] = [await addVehicle(), await addVehicle()];
    for (const pickup of [await book(other), await book(car, { to_location_id: south.id })]) {
      const answer = await employee.try(
        'POST',
        '/inspections',
        inspectionOf(car.id, { transport_id: pickup.id }),
      );
      expect(answer.body.fields).toHaveProperty('transport_id');
    }
  });
});
