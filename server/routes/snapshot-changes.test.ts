import { jobsAfterChanges, yardAfterChanges } from '@yardline/domain/snapshot-changes';
import { expect, test } from 'vitest';
import { follow } from '../testing/changes';
import type { Client } from '../testing/client';
import { addColleague } from '../testing/company';
import { dent } from '../testing/handovers';
import { inspectionOf } from '../testing/inspections';
import { pathOf, transportsOf, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, southEmployee, carrier, rivalCarrier, north, south, addVehicle } = company;
const { book, bookTrip } = transportsOf(company);

const comparable = ({ cursor, vehicles, ...rest }: any) => ({
  ...rest,
  vehicles: vehicles?.toSorted((a, b) => a.id.localeCompare(b.id)),
});

/** A phone that fetches once, and from then on only changes. The result checks it against a whole answer. */
async function phoneOf(user: Client, path: '/yard' | '/jobs') {
  const next = await follow(user, path);
  let held = await user.get(path);
  return async (step: string) => {
    const changes = await next();
    const name = `${path} of ${user.user.name} after ${step}`;
    expect(changes, name).toHaveProperty(path === '/yard' ? 'removed_ids' : 'parts');
    const heldIds = held.vehicles?.map(({ id }) => id);
    expect(heldIds ?? [], name).toEqual(expect.arrayContaining(changes.removed_ids ?? []));
    held = path === '/yard' ? yardAfterChanges(held, changes) : jobsAfterChanges(held, changes);
    expect(comparable(held), name).toEqual(comparable(await user.get(path)));
  };
}

test('a yard and the jobs that follow their changes stay the same as whole ones', async () => {
  const phones = await Promise.all([
    ...[admin, employee, southEmployee].map((user) => phoneOf(user, '/yard')),
    ...[planner, employee, carrier, rivalCarrier].map((user) => phoneOf(user, '/jobs')),
  ]);
  async function after(step: string, done: Promise<any>) {
    const result = await done;
    for (const check of phones) await check(step);
    return result;
  }
  const edit = (car, patch: object) => admin.patch(`/vehicles/${car.id}`, patch);
  const car = await after('adding', addVehicle({ location_id: south.id }));
  const spare = await after('adding another', addVehicle({ location_id: south.id }));
  const inspect = (user: Client, fields: object) => user.post('/inspections', inspectionOf(car.id, fields));
  const first = await after('an inspection', inspect(southEmployee, { damages: [dent()] }));
  const move = { vehicle_id: car.id, from_location_id: south.id, status: 'scheduled' };
  const job = await after('booking', book(move));
  await after('editing an expected car', edit(car, { plate: 'KX482P' }));
  await after('deleting its inspection', admin.delete(`/inspections/${first.id}`));
  await after('rescheduling', planner.patch(pathOf(job), windowAt(-1)));
  await after('another car', planner.patch(pathOf(job), { vehicle_id: spare.id }));
  await after('the first car', planner.patch(pathOf(job), { vehicle_id: car.id }));
  await after('reassigning', planner.patch(pathOf(job), { carrier_org_id: rivalCarrier.user.org_id }));
  await after('a trip', bookTrip(8, windowAt(2)));
  await after('loading', rivalCarrier.patch(pathOf(job), { status: 'in_transit' }));
  await after('delivering', rivalCarrier.patch(pathOf(job), { status: 'delivered' }));
  await after('receiving', inspect(employee, { damages: [dent({ panel: 'roof' })] }));
  const [damage] = (await admin.get(`/vehicles/${car.id}/condition`)).damages;
  await after('a repair', admin.post(`/vehicles/${car.id}/repairs`, { damage_ids: [damage.id] }));
  const second = await after('booking again', book({ vehicle_id: spare.id }));
  await after('cancelling', planner.patch(pathOf(second), { status: 'cancelled' }));
  await after('moving', edit(car, { location_id: south.id }));
  await after('deleting', admin.delete(`/vehicles/${spare.id}`));
  await after('restoring', admin.post(`/vehicles/${spare.id}/restore`, {}));
});

test('one changed car is all that is sent, and nothing of another yard', async () => {
  const [car, other] = [await addVehicle(), await addVehicle({ location_id: south.id })];
  const next = await follow(employee, '/yard');
  await admin.patch(`/vehicles/${car.id}`, { plate: 'R771TD' });
  await admin.delete(`/vehicles/${other.id}`);
  const nothing = { removed_ids: [], pickups: { parts: [], arrivals: [], to_inspect: [], upcoming: [] } };
  expect(await next()).toMatchObject({ ...nothing, vehicles: [{ id: car.id, plate: 'R771TD' }] });
  expect(await next()).toMatchObject({ ...nothing, vehicles: [] });
});

test('the whole yard comes after a new yard, a cursor that is not its own, and a flood of changes', async () => {
  const user = await addColleague(admin, 'Mover', 'employee', [north.id]);
  const next = await follow(user, '/yard');
  await admin.patch(`/users/${user.user.id}`, { location_ids: [north.id, south.id] });
  expect(comparable(await next())).toEqual(comparable(await user.get('/yard')));
  for (const since of ['junk', (await user.get('/changes')).cursor])
    expect(await user.get(`/yard?since=${since}`)).toHaveProperty('truncated', false);

  await server.sql(
    `insert into vehicle (id, org_id, vin, stage_id, first_status, status, first_location_id, location_id)
     select gen_random_uuid(), org_id, 'ZZ' || lpad(n::text, 15, '0'), stage_id, status, status, location_id, location_id
     from vehicle, generate_series(1, 2001) n where id = $1`,
    [(await addVehicle()).id],
  );
  expect(await next()).toHaveProperty('truncated', false);
  expect(await next()).toHaveProperty('vehicles', []);
});
