import type { Transport, TransportDetail } from '@yardline/domain/transport';
import type { BookingInput, TransportInput } from '@yardline/domain/transport-input';
import { v7 as newId } from 'uuid';
import { found, invalid } from '../../api-error';
import { findRepeats, type Created } from '../../db/create-once';
import { insertAll } from '../../db/insert-all';
import type { Tx } from '../../db/transaction';
import { demand } from '../accounts/permission';
import { lockVehicles } from '../vehicles/vehicle-lock';
import { NO_PLAN, resolvePlan, vehiclesToBook, warnOfOverlap, type Plan } from './plan';
import { asDetail, readRows, withoutProofs, type TransportRow } from './read';

interface Car {
  /** The transport's id. */
  id: string;
  vehicle_id: string;
}

async function checkRoute(tx: Tx, booking: BookingInput): Promise<Plan> {
  const { type, window_start, window_end } = booking;
  const { role, location_ids } = tx.actor;
  const plan = await resolvePlan(tx, { ...NO_PLAN, type, window_start, window_end }, booking);
  const ends = [plan.from_location_id, plan.to_location_id];
  if (role === 'employee' && !location_ids.some((id) => ends.includes(id))) {
    throw invalid(
      type === 'pickup' ? 'to_location_id' : 'from_location_id',
      'One end must be one of your locations',
    );
  }
  return plan;
}

async function insertTransports(tx: Tx, booking: BookingInput, cars: Car[]): Promise<void> {
  const { status = 'requested' } = booking;
  const vehicleIds = cars.map(({ vehicle_id }) => vehicle_id);
  const plan = await checkRoute(tx, booking);
  // Before the overlap warning, which would name a vehicle that the caller may not see.
  const vehicles = await vehiclesToBook(tx, vehicleIds);
  if (!booking.confirm) await warnOfOverlap(tx, plan, vehicleIds, []);
  const scheduled_at = status === 'scheduled' ? new Date().toISOString() : null;
  const common = { ...plan, status, scheduled_at, org_id: tx.actor.org_id, booked_by: tx.actor.id };
  await insertAll(
    tx,
    'transport',
    cars.map((car, index) => ({ ...common, ...car, vehicle: found(vehicles[index], 'Vehicle') })),
  );
}

/** One booking may request, assign and schedule. The timeline shows each, and people hear of it once. */
function emitBooking(tx: Tx, record: TransportRow, bookingSize: number): void {
  const before = { ...record, status: 'requested', carrier_org_id: null, carrier_name: null } as const;
  tx.emit({ type: 'transport.booked', record, bookingSize });
  if (record.carrier_org_id) tx.emit({ type: 'transport.reassigned', record, before });
  if (record.status === 'scheduled') tx.emit({ type: 'transport.scheduled', record, before });
}

async function book(tx: Tx, booking: BookingInput): Promise<Created<TransportDetail[]>> {
  const { vehicles, ...route } = booking;
  demand(tx, 'requestTransports', 'request transports');
  if (route.status === 'scheduled' || route.carrier_org_id)
    demand(tx, 'planTransports', 'schedule or assign transports');
  await lockVehicles(
    tx,
    tx.actor.org_id,
    vehicles.map(({ vehicle_id }) => vehicle_id),
  );

  const repeats = await findRepeats(
    tx,
    'transport',
    vehicles.map((car) => ({ ...route, ...car })),
  );
  const cars = vehicles.map(({ id = newId(), vehicle_id }) => ({ id, vehicle_id }));
  const newCars = cars.filter(({ id }) => !repeats.has(id));
  // Only new cars are checked, so that a repeat gets its answer whatever has changed since.
  if (newCars.length > 0) await insertTransports(tx, booking, newCars);
  const rows = await readRows(
    tx,
    cars.map(({ id }) => id),
  );
  for (const row of rows) if (!repeats.has(row.id)) emitBooking(tx, row, cars.length);
  return { isNew: newCars.length > 0, record: rows.map((row) => asDetail(tx, row)) };
}

export async function bookTransport(
  tx: Tx,
  { id, vehicle_id, ...route }: TransportInput,
): Promise<Created<TransportDetail>> {
  const { isNew, record } = await book(tx, { ...route, vehicles: [{ id, vehicle_id }] });
  return { isNew, record: found(record[0], 'Transport') };
}

export async function bookTransports(
  tx: Tx,
  booking: BookingInput,
): Promise<Created<{ items: Transport[] }>> {
  const { isNew, record } = await book(tx, booking);
  return { isNew, record: { items: record.map(withoutProofs) } };
}
