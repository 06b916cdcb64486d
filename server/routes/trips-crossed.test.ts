import { byTrip } from '@yardline/domain/trip';
import { expect, it } from 'vitest';
import { addColleague } from '../testing/company';
import { hoursFromNow, pathOf, transportsOf, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, carrier, rivalCarrier, south, addVehicle } = company;
const { bookTrip, route } = transportsOf(company);
const driver = await addColleague(carrier, 'Dana Driver', 'external');

// Set these for a longer run, or for other changes.
const ROUNDS = Number(process.env.CROSSED_ROUNDS ?? 40);
let seed = Number(process.env.CROSSED_SEED ?? 1);
const below = (limit: number) => (seed = (seed * 48271) % 2147483647) % limit;
const oneOf = (list) => list[below(list.length)];
const carrierId = () => oneOf([carrier.user.org_id, carrier.user.org_id, rivalCarrier.user.org_id, null]);

/** Each change is given a car, its trip's path, and some other cars. All were read before any change of the round. */
const CHANGES = {
  add: ({ user, trip, ids }) => user.try('PATCH', trip, { add_transport_ids: ids, confirm: true }),
  swap: ({ user, trip, ids, car }) =>
    user.try('PATCH', trip, { add_transport_ids: ids, remove_transport_ids: [car.id], confirm: true }),
  group: ({ user, ids }) =>
    user.try('POST', '/trips', { transport_ids: ids, carrier_org_id: carrierId(), confirm: true }),
  book: async ({ user, car }) => {
    const vehicles = [{ vehicle_id: (await addVehicle()).id }];
    const booking = route({ vehicles, trip_id: car.trip_id ?? undefined, carrier_org_id: null });
    return user.try('POST', '/transports/batch', booking);
  },
  reassign: ({ user, trip }) => user.try('PATCH', trip, { carrier_org_id: carrierId() }),
  reassignOne: ({ user, car }) => user.try('PATCH', pathOf(car), { carrier_org_id: carrierId() }),
  reschedule: ({ user, trip }) => user.try('PATCH', trip, { ...windowAt(below(90)), confirm: true }),
  rerouteOne: ({ user, car }) => user.try('PATCH', pathOf(car), { to_location_id: south.id, confirm: true }),
  ownDriver: ({ user, trip }) =>
    user.try('PATCH', trip, { carrier_org_id: null, driver_user_id: employee.user.id }),
  driverOfOne: ({ user, car }) => user.try('PATCH', pathOf(car), { driver_name: `Sam ${below(9)}` }),
  eta: ({ user, car }) => user.try('PATCH', pathOf(car), { eta: hoursFromNow(below(90)) }),
  load: ({ user, trip }) => user.try('PATCH', trip, { status: 'in_transit' }),
  stepOfOne: ({ user, car }) =>
    user.try('PATCH', pathOf(car), { status: oneOf(['in_transit', 'delivered', 'cancelled', 'cancelled']) }),
  undo: ({ user, ended }) => user.try('POST', pathOf(ended, 'undo'), { reason: 'A mistake' }),
  confirm: ({ trip }) => carrier.try('POST', `${trip}/confirm`, { driver_user_id: driver.user.id }),
  decline: ({ trip }) => carrier.try('POST', `${trip}/decline`, { reason: 'No truck' }),
  declineOne: ({ car }) => carrier.try('POST', pathOf(car, 'decline'), { reason: 'No room' }),
};

it('crossed changes to overlapping trips never fail, and leave each trip one carrier and one driver', async () => {
  for (let count = 0; count < 3; count++) await bookTrip(5);
  const latest = () => planner.list('/transports?limit=200');
  let all = await latest();
  const isOpen = ({ status }) => !['delivered', 'cancelled'].includes(status);
  let made = 0;
  for (let round = 0; round < ROUNDS; round++) {
    if (all.filter(isOpen).length < 8) all.push(...(await bookTrip(5)).transports);
    const [open, closed] = [all.filter(isOpen), all.filter((car) => !isOpen(car))];
    const names = Array.from({ length: 4 }, () => oneOf(Object.keys(CHANGES)));
    const answers = await Promise.all(
      names.map((name, index) => {
        const car = oneOf(open);
        const ids = [...new Set([1, 2, 3].map(() => oneOf(open).id))];
        const trip = car.trip_id ? `/trips/${car.trip_id}` : pathOf(car);
        return CHANGES[name]({
          user: index % 2 ? admin : planner,
          car,
          trip,
          ids,
          ended: oneOf(closed) ?? car,
        });
      }),
    );
    for (const { status, body } of answers) expect(status, `${names}: ${body?.message}`).toBeLessThan(500);
    made += answers.filter(({ status }) => status < 300).length;
    all = await latest();
    for (const cars of byTrip(all.filter(isOpen))) {
      const trucks = cars.map((car) =>
        [car.carrier_name, car.driver_user_id, car.driver_name, car.truck].join(),
      );
      expect([...new Set(trucks)], `${names}`).toHaveLength(1);
    }
  }
  expect(made).toBeGreaterThan(ROUNDS);
});
