import { STATUS_AFTER_INSPECTION } from '@yardline/domain/inspection';
import type { VehicleIdentity, VehicleStatus } from '@yardline/domain/vehicle';
import { vehicleState, type VehicleEvent } from '@yardline/domain/vehicle-state';
import { sql } from 'kysely';
import { isAnyOf, jsonb } from '../../db/expressions';
import type { Tx } from '../../db/transaction';
import { found } from '../../api-error';

export interface LockedVehicle extends VehicleIdentity {
  id: string;
  status: VehicleStatus;
  location_id: string;
  mileage_km: number | null;
  deleted_at: string | null;
}

/**
 * Makes everyone else who would change this vehicle, or its transports, orders or inspections, wait. Take it
 * before any other lock, and read those records again afterwards. It grants the caller no right to the vehicle.
 */
export function lockVehicle(tx: Tx, ownerId: string, id: string): Promise<LockedVehicle> {
  return tx.asEffects(ownerId, async () => {
    const vehicle = await tx.db
      .selectFrom('vehicle')
      .select(['id', 'plate', 'vin', 'make', 'model', 'status', 'location_id', 'mileage_km', 'deleted_at'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    return found(vehicle, 'Vehicle');
  });
}

export function identityOf({ plate, vin, make, model }: VehicleIdentity): VehicleIdentity {
  return { plate, vin, make, model };
}

/** Everything that counts towards a vehicle's state. Needs the effects role. */
export async function vehicleEvents({ db }: Tx, id: string): Promise<VehicleEvent[]> {
  const { rows } = await sql<VehicleEvent>`
    select 'creation' as kind, id as source_id, created_at as at, first_status::text as status,
      first_location_id as location_id, first_mileage_km as mileage_km, true as confirmed,
      null::uuid as transport_id
    from vehicle where id = ${id}
    union all
    select 'edit', id, edited_at, status, location_id, mileage_km, true, null
    from vehicle_edit where vehicle_id = ${id}
    union all
    select 'inspection', id, performed_at, ${jsonb(STATUS_AFTER_INSPECTION)} ->> kind,
      location_id, odometer_km, odometer_confirmed, transport_id
    from inspection where vehicle_id = ${id} and deleted_at is null
    union all
    select 'loading', id, loaded_at, 'in_transport', null, null, true, null
    from transport where vehicle_id = ${id} and status in ('in_transit', 'delivered')
    union all
    select 'delivery', id, delivered_at, case type when 'pickup' then 'in_stock' else 'delivered' end,
      case type when 'pickup' then to_location_id end, null, true, null
    from transport where vehicle_id = ${id} and status = 'delivered'`.execute(db);
  return rows;
}

/** An old event must not send a vehicle back to a deleted location, where nobody would look for it. */
async function standingPlace({ db }: Tx, present: string, wanted: string | null): Promise<string> {
  if (wanted === present) return present;
  const place = db
    .selectFrom('location')
    .select('id')
    .where('id', '=', wanted)
    .where('deleted_at', 'is', null);
  return (await place.executeTakeFirst())?.id ?? present;
}

/** Works a vehicle's state out anew and stores it. Needs the effects role. */
export async function settleVehicle(
  tx: Tx,
  ownerId: string,
  id: string,
): Promise<{ before: LockedVehicle; after: LockedVehicle }> {
  const { db } = tx;
  const before = await lockVehicle(tx, ownerId, id);
  const [events, orderInProgress] = await Promise.all([
    vehicleEvents(tx, id),
    db
      .selectFrom('work_order')
      .select('id')
      .where((eb) => eb.and({ vehicle_id: id, status: 'in_progress' }))
      .where('deleted_at', 'is', null)
      .limit(1)
      .executeTakeFirst(),
  ]);
  const { doubted_ids, ...settled } = vehicleState(events, Boolean(orderInProgress));
  const state = { ...settled, location_id: await standingPlace(tx, before.location_id, settled.location_id) };

  const isDoubted = isAnyOf('id', doubted_ids);
  await db
    .updateTable('inspection')
    .set({ odometer_doubted: isDoubted })
    .where('vehicle_id', '=', id)
    .where('deleted_at', 'is', null)
    .where(sql<boolean>`odometer_doubted <> (${isDoubted})`)
    .execute();
  if ((['status', 'location_id', 'mileage_km'] as const).some((field) => state[field] !== before[field])) {
    await db
      .updateTable('vehicle')
      .set({ ...state, version: sql`version + 1`, updated_at: sql`now()` })
      .where('id', '=', id)
      .execute();
  }
  if (state.location_id !== before.location_id) {
    await db
      .updateTable('work_order')
      .set({ location_id: state.location_id })
      .where('vehicle_id', '=', id)
      .execute();
  }
  return { before, after: { ...before, ...state } };
}
