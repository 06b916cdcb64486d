import { LIMITS } from '@yardline/domain/limits';
import { isOpen } from '@yardline/domain/transport';
import { CREW_FIELDS, type Trip } from '@yardline/domain/trip';
import { TOO_MANY_CARS, type TripInput } from '@yardline/domain/trip-input';
import { etasOfCar, stopsOf, type StopCar } from '@yardline/domain/trip-stops';
import { plateOrVin } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { ApiError, found, invalid } from '../../api-error';
import { createOnce, type Created } from '../../db/create-once';
import { isAnyOf } from '../../db/expressions';
import type { EffectsTx, Tx } from '../../db/transaction';
import { demandPartner } from '../accounts/connection';
import { demand, demandConfirmation } from '../accounts/permission';

import { isOnTripOrAmong, lockTransports, rowsIn, type LockedTransport } from './lock';
import { demandAction } from './permission';
import { liveTransports, rowsOf, type TransportRow } from './read';
import { reassignTransports } from './replan';
import { NO_TRIP, NOT_DECLINED, presentValues, saveTransports, type TransportValues } from './save';
import { nameTrips, readTrip } from './trip';

// Which cars are on a trip.

const TRUCK_COLUMNS = [
  'trip_id',
  'trip_number',
  'carrier_org_id',
  'declined_at',
  'decline_reason',
  ...CREW_FIELDS,
] as const;

/** The values that a car gets by joining a trip. */
type Seat = (car: StopCar) => TransportValues;

/** A trip's cars, and apart from them the transports and vehicles that may join it. */
export async function lockTrip(
  tx: Tx,
  id: string,
  joining: { transportIds?: string[]; vehicleIds?: string[] } = {},
): Promise<{ cars: LockedTransport[]; others: LockedTransport[] }> {
  const { transportIds = [], vehicleIds } = joining;
  const wanted = isOnTripOrAmong(sql.val(id), transportIds);
  const all = await lockTransports(tx, liveTransports(tx).where(wanted), vehicleIds);
  const cars = all.filter(({ row }) => row.trip_id === id);
  found(cars[0], 'Trip');
  return { cars, others: all.filter(({ row }) => row.trip_id !== id) };
}

/** A car that joins gets the carrier and driver of those that are still to be driven, and the ETAs of its stops. */
export function seatAmong(cars: TransportRow[]): Seat {
  const open = cars.find(({ status }) => isOpen(status));
  if (!open) throw new ApiError('conflict', `${cars[0]?.trip_number} has ended`);
  if (open.carrier_org_id && open.flags.includes('no_carrier'))
    throw new ApiError(
      'conflict',
      `${open.carrier_name} is no longer connected. Reassign ${open.trip_number} first.`,
    );
  const etas = stopsOf(cars).map(({ key, eta }) => ({ stop: key, eta }));
  return (car) => ({
    ...presentValues(open, TRUCK_COLUMNS),
    eta: null,
    loading_eta: null,
    ...etasOfCar(car, etas),
  });
}

/** A car that is open again follows its trip's present driver, or leaves a trip that has gone on without it. */
export async function seatWhenReopened(effects: EffectsTx, row: TransportRow): Promise<TransportValues> {
  if (!row.trip_id || isOpen(row.status)) return {};
  const open = await rowsOf(
    liveTransports(effects).where('trip_id', '=', row.trip_id).where('is_open', '=', true),
  );
  if (!open[0]) return {};
  const hasRoom =
    open.length < LIMITS.vehiclesPerBooking && open.every(({ vehicle_id }) => vehicle_id !== row.vehicle_id);
  return hasRoom && open[0].carrier_org_id === row.carrier_org_id
    ? presentValues(open[0], CREW_FIELDS)
    : NO_TRIP;
}

export function demandRoomOnTrip(
  cars: Pick<TransportRow, 'vehicle_id' | 'vehicle' | 'status'>[],
  field: string,
): void {
  const open = cars.filter(({ status }) => isOpen(status));
  if (open.length > LIMITS.vehiclesPerBooking) throw invalid(field, TOO_MANY_CARS);
  const twice = open.find(
    (car, index) => open.findIndex(({ vehicle_id }) => vehicle_id === car.vehicle_id) < index,
  );
  if (twice) throw invalid(field, `${plateOrVin(twice.vehicle)} would be on this trip twice`);
}

export function demandAllFound(transports: LockedTransport[], ids: string[], field: string): void {
  if (ids.some((id) => !transports.some(({ row }) => row.id === id)))
    throw invalid(field, 'One of these transports was not found');
}

/** `seat` gives the trip's name and carrier, and may give its driver. */
export async function joinTrip(
  tx: Tx,
  transports: LockedTransport[],
  seat: Seat,
  isConfirmed = false,
): Promise<void> {
  const rows = rowsIn(transports);
  for (const row of rows) demandAction(tx, row, 'edit');
  const losesCarrier = (row: TransportRow): boolean => row.carrier_org_id !== seat(row).carrier_org_id;
  if (!isConfirmed) {
    demandConfirmation(
      rows.flatMap((row) => [
        row.loaded_at && (row.trip_id || losesCarrier(row)) && `${plateOrVin(row.vehicle)} is on the road.`,
        row.trip_id && `${row.number} will leave ${row.trip_number}.`,
        losesCarrier(row) && row.carrier_name && `${row.number} will be withdrawn from ${row.carrier_name}.`,
      ]),
    );
  }
  const reassigned = transports.filter(({ row }) => losesCarrier(row));
  const staying = transports.filter(({ row }) => !losesCarrier(row));
  const replans = reassigned.map((transport) => ({
    transport,
    changes: { ...NOT_DECLINED, ...seat(transport.row) },
  }));
  await reassignTransports(tx, replans, true, true);
  const saved = await saveTransports(tx, staying, (row) => ({
    ...presentValues(row, TRUCK_COLUMNS),
    ...seat(row),
  }));
  for (const each of saved) tx.emit({ type: 'transport.regrouped', ...each });
}

/** The car keeps its carrier and its plan. The truck's driver is no longer its driver. */
export async function leaveTrip(tx: Tx, transports: LockedTransport[]): Promise<void> {
  for (const row of rowsIn(transports)) demandAction(tx, row, 'edit');
  const noTruck = {
    driver_user_id: null,
    driver_name: null,
    driver_phone: null,
    truck: null,
    eta: null,
    loading_eta: null,
  };
  const saved = await saveTransports(tx, transports, ({ loaded_at }) => ({
    ...NO_TRIP,
    ...(!loaded_at && noTruck),
  }));
  for (const each of saved) tx.emit({ type: 'transport.regrouped', ...each });
}

async function groupTransports(tx: Tx, id: string, input: TripInput): Promise<void> {
  const transports = await lockTransports(tx, liveTransports(tx).where(isAnyOf('id', input.transport_ids)));
  demandAllFound(transports, input.transport_ids, 'transport_ids');
  const rows = rowsIn(transports);
  demandRoomOnTrip(rows, 'transport_ids');
  const carrierIds = [...new Set(rows.map((row) => row.carrier_org_id))];
  const { carrier_org_id = carrierIds[0] ?? null } = input;
  if (input.carrier_org_id === undefined && carrierIds.length > 1)
    throw invalid(
      'carrier_org_id',
      'These transports do not have the same carrier. Choose the one for the trip.',
    );
  if (input.carrier_org_id)
    await demandPartner(tx, input.carrier_org_id, ['supplier', 'contractor'], 'carrier_org_id');
  const [name] = await nameTrips(tx, [id]);
  const driven = rows.find((row) => row.carrier_org_id === carrier_org_id && row.driver_name);
  const truck = { ...(driven && presentValues(driven, TRUCK_COLUMNS)), ...name, carrier_org_id };
  await joinTrip(tx, transports, () => truck, input.confirm);
}

export function addTrip(tx: Tx, input: TripInput): Promise<Created<Trip>> {
  demand(tx, 'planTransports', 'group transports');
  return createOnce(tx, {
    kind: 'trip',
    input,
    insert: (id) => groupTransports(tx, id, input),
    read: (id) => readTrip(tx, id),
  });
}
