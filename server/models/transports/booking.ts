import type { Transport, TransportDetail } from '@yardline/domain/transport';
import type { BookingInput, TransportInput } from '@yardline/domain/transport-input';
import { v7 as newId } from 'uuid';
import { found, invalid } from '../../api-error';
import { findRepeats, type Created } from '../../db/create-once';
import { insertAll } from '../../db/insert-all';
import type { Tx } from '../../db/transaction';
import { demand } from '../accounts/permission';
import { lockVehicles } from '../vehicles/vehicle-lock';
import { resolveDriver } from './driver';
import { rowsIn } from './lock';
import { NO_PLAN, resolvePlans, vehiclesToBook, warnOfOverlap, warnOfWrongType, type Plan } from './plan';
import { asDetail, readRows, withoutProofs, type TransportRow } from './read';
import { NO_TRIP, type TransportValues } from './save';
import { nameTrips } from './trip';
import { demandRoomOnTrip, lockTrip, seatAmong } from './trip-members';

type Car = BookingInput['vehicles'][number] & {
  /** The transport's id. */
  id: string;
};

async function checkRoute(tx: Tx, booking: BookingInput): Promise<Plan> {
  const { type, window_start, window_end } = booking;
  const { role, location_ids } = tx.actor;
  const plan = found(
    (await resolvePlans(tx, [{ ...NO_PLAN, type, window_start, window_end }], booking))[0],
    'Plan',
  );
  const ends = [plan.from_location_id, plan.to_location_id];
  if (role === 'employee' && !location_ids.some((id) => ends.includes(id))) {
    throw invalid(
      type === 'pickup' ? 'to_location_id' : 'from_location_id',
      'One end must be one of your locations',
    );
  }
  return plan;
}

/** Each car's trip. A booking is split into full trucks in its own order, and a truck of one car is no trip. */
async function tripsFor(tx: Tx, booking: BookingInput, carCount: number): Promise<TransportValues[]> {
  const { trip, cars_per_truck: size = carCount } = booking;
  const lastIsAlone = carCount > size && carCount % size === 1;
  const makesTrips = (trip || booking.cars_per_truck) && (size > 1 || carCount === 1);
  const count = makesTrips ? Math.ceil(carCount / size) - Number(lastIsAlone) : 0;
  const names = await nameTrips(tx, Array.from({ length: count }));
  return Array.from({ length: carCount }, (_car, index) => names[Math.floor(index / size)] ?? NO_TRIP);
}

async function insertTransports(
  tx: Tx,
  booking: BookingInput,
  cars: Car[],
  onTrip?: TransportRow[],
): Promise<void> {
  const { status = 'requested', driver_user_id } = booking;
  const vehicleIds = cars.map(({ vehicle_id }) => vehicle_id);
  const plan = await checkRoute(tx, booking);
  // Before the overlap warning, which would name a vehicle that the caller may not see.
  const vehicles = await vehiclesToBook(tx, vehicleIds);
  const driver = driver_user_id && (await resolveDriver(tx, driver_user_id, [plan.carrier_org_id]));
  const rows = cars.map(({ id, vehicle_id, reference = null, does_not_run = false }, index) => ({
    ...{ id, vehicle_id, reference, does_not_run, status },
    vehicle: found(vehicles[index], 'Vehicle'),
  }));
  const truck = onTrip && seatAmong(onTrip)({ ...plan, id: '', status, eta: null, loading_eta: null });
  if (truck && plan.carrier_org_id && plan.carrier_org_id !== truck.carrier_org_id)
    throw invalid('carrier_org_id', 'This trip has another carrier');
  if (onTrip) demandRoomOnTrip([...onTrip, ...rows], 'vehicles');
  if (!booking.confirm) {
    warnOfWrongType([plan]);
    await warnOfOverlap(tx, plan, vehicleIds, []);
  }
  const trips = truck ? [] : await tripsFor(tx, booking, cars.length);
  const scheduled_at = status === 'scheduled' ? new Date().toISOString() : null;
  const common = { ...plan, ...driver, scheduled_at, org_id: tx.actor.org_id, booked_by: tx.actor.id };
  await insertAll(
    tx,
    'transport',
    rows.map((row, index) => ({ ...common, ...(truck ?? trips[index]), ...row })),
  );
}

/** One booking may request, assign and schedule. The timeline shows each, and people hear of it once. */
function emitBooking(tx: Tx, record: TransportRow, booking: TransportRow[]): void {
  const nobody = { carrier_org_id: null, carrier_name: null, driver_user_id: null, driver_name: null };
  const before = { ...record, status: 'requested', ...nobody } as const;
  const truckCount = new Set(booking.map(({ id, trip_id }) => trip_id ?? id)).size;
  tx.emit({ type: 'transport.booked', record, bookingSize: booking.length, truckCount });
  if (record.carrier_org_id || record.driver_user_id)
    tx.emit({ type: 'transport.reassigned', record, before });
  if (record.status === 'scheduled') tx.emit({ type: 'transport.scheduled', record, before });
}

/** With `trip_id`, answers the cars that are on that trip already. */
async function lockCars(tx: Tx, { vehicles, trip_id }: BookingInput): Promise<TransportRow[] | undefined> {
  const vehicleIds = vehicles.map(({ vehicle_id }) => vehicle_id);
  if (trip_id) return rowsIn((await lockTrip(tx, trip_id, { vehicleIds })).cars);
  await lockVehicles(tx, tx.actor.org_id, vehicleIds);
  return undefined;
}

async function book(tx: Tx, booking: BookingInput): Promise<Created<TransportDetail[]>> {
  const { vehicles, ...route } = booking;
  demand(tx, 'requestTransports', 'request transports');
  if (route.status === 'scheduled' || route.carrier_org_id || route.driver_user_id || route.trip_id)
    demand(tx, 'planTransports', 'schedule or assign transports');
  const onTrip = await lockCars(tx, booking);

  const repeats = await findRepeats(
    tx,
    'transport',
    vehicles.map((car) => ({ ...route, ...car })),
  );
  const cars = vehicles.map(({ id = newId(), ...car }) => ({ id, ...car }));
  const newCars = cars.filter(({ id }) => !repeats.has(id));
  // Only new cars are checked, so that a repeat gets its answer whatever has changed since.
  if (newCars.length > 0) {
    // Cars that are added to a booking which was sent before go on its truck.
    const isOneTrip = repeats.size > 0 && route.trip && !route.cars_per_truck;
    const earlier = isOneTrip ? (await readRows(tx, [...repeats])).filter(({ trip_id }) => trip_id) : [];
    await insertTransports(tx, booking, newCars, onTrip ?? (earlier.length > 0 ? earlier : undefined));
  }
  const rows = await readRows(
    tx,
    cars.map(({ id }) => id),
  );
  for (const row of rows) if (!repeats.has(row.id)) emitBooking(tx, row, rows);
  return { isNew: newCars.length > 0, record: rows.map((row) => asDetail(tx, row)) };
}

export async function bookTransport(tx: Tx, input: TransportInput): Promise<Created<TransportDetail>> {
  const { id, vehicle_id, reference, does_not_run, ...route } = input;
  const { isNew, record } = await book(tx, {
    ...route,
    vehicles: [{ id, vehicle_id, reference, does_not_run }],
  });
  return { isNew, record: found(record[0], 'Transport') };
}

export async function bookTransports(
  tx: Tx,
  booking: BookingInput,
): Promise<Created<{ items: Transport[] }>> {
  const { isNew, record } = await book(tx, booking);
  return { isNew, record: { items: record.map(withoutProofs) } };
}
