import { LIMITS } from '@yardline/domain/limits';
import { isOpen } from '@yardline/domain/transport';
import type { Trip } from '@yardline/domain/trip';
import { TOO_MANY_CARS, type TripInput } from '@yardline/domain/trip-input';
import { plateOrVin } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { ApiError, found, invalid } from '../../api-error';
import { createOnce, type Created } from '../../db/create-once';
import { isAnyOf } from '../../db/expressions';
import type { Tx } from '../../db/transaction';
import { demandPartner } from '../accounts/connection';
import { demand, demandConfirmation } from '../accounts/permission';
import { differing, hasChanges } from './changes';
import { lockTransports, rowsIn, type LockedTransport } from './lock';
import { demandAction } from './permission';
import { liveTransports, type TransportRow } from './read';
import { reassignTransports } from './replan';
import { NO_TRIP, NOT_DECLINED, presentValues, saveTransports, type TransportValues } from './save';
import { nameTrips, readTrip } from './trip';

// Which cars are on a trip.

export const TRUCK_COLUMNS = ['trip_id', 'trip_number', 'carrier_org_id', 'driver_user_id', 'driver_name', 'driver_phone', 'truck'] as const;

/** A trip's cars, and apart from them the transports and vehicles that may join it. */
export async function lockTrip(
  tx: Tx,
  id: string,
  joining: { transportIds?: string[]; vehicleIds?: string[] } = {},
): Promise<{ cars: LockedTransport[]; others: LockedTransport[] }> {
  const { transportIds = [], vehicleIds } = joining;
  const wanted = sql<boolean>`transport.id = any (${transportIds}::uuid[] || array(select id from transport where trip_id = ${id}))`;
  const all = await lockTransports(tx, liveTransports(tx).where(wanted), vehicleIds);
  const cars = all.filter(({ row }) => row.trip_id === id);
  found(cars[0], 'Trip');
  return { cars, others: all.filter(({ row }) => row.trip_id !== id) };
}

/** What a car that joins takes over from those that are still to be driven. */
export function truckOf(cars: TransportRow[]): TransportValues {
  const open = cars.find(({ status }) => isOpen(status));
  if (!open) throw new ApiError('conflict', `${cars[0]?.trip_number} has ended`);
  return presentValues(open, TRUCK_COLUMNS);
}

export function demandRoomOnTrip(cars: Pick<TransportRow, 'vehicle_id' | 'vehicle' | 'status'>[], field: string): void {
  const open = cars.filter(({ status }) => isOpen(status));
  if (open.length > LIMITS.vehiclesPerBooking) throw invalid(field, TOO_MANY_CARS);
  const twice = open.find((car, index) => open.findIndex(({ vehicle_id }) => vehicle_id === car.vehicle_id) < index);
  if (twice) throw invalid(field, `${plateOrVin(twice.vehicle)} would be on this trip twice`);
}

export function demandAllFound(transports: LockedTransport[], ids: string[], field: string): void {
  if (ids.some((id) => !transports.some(({ row }) => row.id === id))) throw invalid(field, 'One of these transports was not found');
}

/** `truck` has the trip's name and carrier, and may have its driver. */
export async function joinTrip(tx: Tx, transports: LockedTransport[], truck: TransportValues, isConfirmed = false): Promise<void> {
  const rows = rowsIn(transports);
  for (const row of rows) demandAction(tx, row, 'edit');
  const losesCarrier = (row: TransportRow): boolean => row.carrier_org_id !== truck.carrier_org_id;
  if (!isConfirmed) {
    demandConfirmation(
      rows.flatMap((row) => [
        row.trip_id && `${row.number} will leave ${row.trip_number}.`,
        losesCarrier(row) && row.carrier_name && `${row.number} will be withdrawn from ${row.carrier_name}.`,
      ]),
    );
  }
  const reassigned = transports.filter(({ row }) => losesCarrier(row));
  const staying = transports.filter(({ row }) => !losesCarrier(row) && hasChanges(differing(row, truck)));
  const replans = reassigned.map((transport) => ({ transport, changes: { ...truck, ...NOT_DECLINED } }));
  await reassignTransports(tx, replans, true, true);
  const saved = await saveTransports(tx, staying, (row) => ({ ...presentValues(row, TRUCK_COLUMNS), ...truck }));
  for (const each of saved) tx.emit({ type: 'transport.regrouped', ...each });
}

/** The car keeps its carrier and its plan. The truck's driver is no longer its driver. */
export async function leaveTrip(tx: Tx, transports: LockedTransport[]): Promise<void> {
  for (const row of rowsIn(transports)) demandAction(tx, row, 'edit');
  const noTruck = { driver_user_id: null, driver_name: null, driver_phone: null, truck: null, eta: null, loading_eta: null };
  const saved = await saveTransports(tx, transports, ({ loaded_at }) => ({ ...NO_TRIP, ...(!loaded_at && noTruck) }));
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
    throw invalid('carrier_org_id', 'These transports do not have the same carrier. Choose the one for the trip.');
  if (input.carrier_org_id) await demandPartner(tx, input.carrier_org_id, ['supplier', 'contractor'], 'carrier_org_id');
  const [name] = await nameTrips(tx, [id]);
  const driven = rows.find((row) => row.carrier_org_id === carrier_org_id && row.driver_name);
  await joinTrip(tx, transports, { ...(driven && presentValues(driven, TRUCK_COLUMNS)), ...name, carrier_org_id }, input.confirm);
}

export function addTrip(tx: Tx, input: TripInput): Promise<Created<Trip>> {
  demand(tx, 'planTransports', 'group transports');
  return createOnce(tx, { kind: 'trip', input, insert: (id) => groupTransports(tx, id, input), read: (id) => readTrip(tx, id) });
}
