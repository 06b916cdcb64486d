import { describe, expect, it } from 'vitest';
import { inspectionOf, pickupOf, rated } from '../testing/inspections';
import { hoursFromNow } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { admin, planner, employee, southEmployee, carrier, north, south, addVehicle } =
  await server.addCompany();
const entryOf = async (user, car) => (await user.get('/yard')).vehicles.find(({ id }) => id === car.id);

describe('the yard snapshot', () => {
  it("holds the user's vehicles with their last findings", async () => {
    const car = await addVehicle({ purchase_price: 9000 });
    const damages = [{ panel: 'left_rear_wheel', kind: 'scratch', size: 'small' }];
    const last = await employee.post(
      '/inspections',
      inspectionOf(car.id, { items: rated({ keys: 'missing' }), damages }),
    );
    const earlier = await employee.post(
      '/inspections',
      inspectionOf(car.id, { performed_at: hoursFromNow(-4) }),
    );

    expect((await entryOf(employee, car)).last_inspection).toMatchObject({
      id: last.id,
      items: [{ area: 'keys' }],
      damages: [{ area: 'tyres' }],
    });
    expect(await entryOf(southEmployee, car)).toBeUndefined();
    await admin.delete(`/inspections/${last.id}`);
    expect((await entryOf(admin, car)).last_inspection.id).toBe(earlier.id);
    for (const user of [planner, carrier]) expect((await user.try('GET', '/yard')).status).toBe(403);
  });

  it('answers 304 until something in it changes', async () => {
    const car = await addVehicle({ mileage_km: 1000 });
    await employee.post('/inspections', inspectionOf(car.id));
    const etag = (await employee.try('GET', '/yard')).headers.get('etag');
    const refetch = async () =>
      (await employee.try('GET', '/yard', undefined, { 'if-none-match': etag })).status;
    await addVehicle({ location_id: south.id });
    expect(await refetch()).toBe(304);
    await employee.post('/inspections', inspectionOf(car.id, { items: rated({ keys: 'missing' }) }));
    expect(await refetch()).toBe(200);
  });

  it("lists today's arrivals with their vehicles, and suggests Return for a car that was with a customer", async () => {
    const [leased, bought, later] = await Promise.all(
      [1, 2, 3].map(() => addVehicle({ location_id: south.id })),
    );
    await southEmployee.post('/inspections', inspectionOf(leased.id));
    await admin.patch(`/vehicles/${leased.id}`, { status: 'delivered' });
    const book = (car, fields) => planner.post('/transports', pickupOf(car.id, north.id, fields));
    const moving = await book(leased, {
      carrier_org_id: carrier.user.org_id,
      window_start: hoursFromNow(-70),
      window_end: hoursFromNow(-60),
    });
    await carrier.patch(`/transports/${moving.id}`, { status: 'in_transit' });
    await book(bought, {});
    await book(later, { window_start: hoursFromNow(48), window_end: hoursFromNow(50) });

    expect((await employee.get('/yard')).arrivals).toMatchObject([
      { vehicle_id: leased.id, number: moving.number, carrier_name: 'Delta Haul', suggested_kind: 'return' },
      { vehicle_id: bought.id, suggested_kind: 'receive' },
    ]);
    expect(await entryOf(employee, leased)).toMatchObject({
      mileage_km: 1000,
      last_inspection: { odometer_km: 1000 },
    });
    expect((await employee.get('/yard')).upcoming).toMatchObject([{ vehicle_id: later.id }]);
    expect(await entryOf(employee, later)).toMatchObject({ vin: later.vin });
    expect((await southEmployee.get('/yard')).arrivals).toEqual([]);
  });

  it('stops at 5,000 vehicles, leaving out delivered ones first', async () => {
    const owner = await server.addOwner();
    const first = await owner.post('/vehicles', { vin: 'WVWZZZ1K000000000' });
    await server.sql(
      `insert into vehicle (id, org_id, vin, stage_id, first_status, status, first_location_id, location_id)
       select gen_random_uuid(), org_id, 'ZZ' || lpad(n::text, 15, '0'), stage_id, 'delivered', 'delivered', location_id, location_id
       from vehicle, generate_series(1, 5000) n where id = $1`,
      [first.id],
    );
    const yard = await owner.get('/yard');
    expect([yard.vehicles.length, yard.truncated, yard.vehicles[0].id]).toEqual([5000, true, first.id]);
    await owner.delete(`/vehicles/${first.id}`);
    expect((await owner.get('/yard')).truncated).toBe(false);
  });
});
