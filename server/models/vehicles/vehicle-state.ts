import { changesBetween, type Change } from '@yardline/domain/activity';
import type { Vehicle } from '@yardline/domain/vehicle';
import { vehicleState, type VehicleEvent } from '@yardline/domain/vehicle-state';
import { sql } from 'kysely';
import { found } from '../../api-error';
import { isAnyOf } from '../../db/expressions';
import type { EffectsTx } from '../../db/transaction';
import { VEHICLE_HISTORY } from './vehicle-history';
import { IDENTITY_COLUMNS } from './vehicle-identity';

type State = Pick<Vehicle, 'status' | 'location_id' | 'mileage_km'>;

type Saved = State & Pick<Vehicle, 'version' | 'updated_at'>;

interface Settled {
  /** Empty if the state was right already. */
  changes: Change[];
  history: VehicleEvent[];
  saved?: Saved;
}

const HAS_ORDER_IN_PROGRESS = sql<boolean>`exists (
  select from work_order where vehicle_id = vehicle.id and status = 'in_progress' and deleted_at is null)`;
const DOUBTED_IDS = sql<string[]>`array(
  select id from handover where vehicle_id = vehicle.id and odometer_doubted and deleted_at is null)`;
const LOCATION_NAME = sql<string>`(select name from location where id = vehicle.location_id)`;
const LIVE_LOCATION_NAMES = sql<Record<string, string>>`(
  select json_object_agg(id, name) from location where deleted_at is null)`;

async function markDoubted(
  { db }: EffectsTx,
  vehicleId: string,
  before: string[],
  after: string[],
): Promise<void> {
  if (before.length === after.length && before.every((id) => after.includes(id))) return;
  await db
    .updateTable('handover')
    .set({ odometer_doubted: isAnyOf('id', after) })
    .where('vehicle_id', '=', vehicleId)
    .where('deleted_at', 'is', null)
    .execute();
}

/** A vehicle's orders keep a copy of its location, which decides the employees who see them. */
async function saveStates(
  { db }: EffectsTx,
  states: (State & { id: string })[],
): Promise<(Saved & { id: string })[]> {
  if (states.length === 0) return [];
  const ids = states.map(({ id }) => id);
  const { rows } = await sql<Saved & { id: string }>`
    with given as (select * from json_populate_recordset(null::vehicle, ${JSON.stringify(states)})),
    moved_orders as (
      update work_order set location_id = given.location_id from given
      where vehicle_id = given.id and ${isAnyOf('vehicle_id', ids)} and work_order.location_id is distinct from given.location_id)
    update vehicle set status = given.status, location_id = given.location_id, mileage_km = given.mileage_km,
      version = vehicle.version + 1, updated_at = now()
    from given where vehicle.id = given.id and ${isAnyOf('vehicle.id', ids)}
    returning vehicle.id, vehicle.status, vehicle.location_id, vehicle.mileage_km, vehicle.version, vehicle.updated_at`.execute(
    db,
  );
  return rows;
}

/** Works out locked vehicles' status, location and mileage from their history, and stores them. Answers by id. */
export async function settleVehicles(effects: EffectsTx, ids: string[]): Promise<Map<string, Settled>> {
  const vehicles = await effects.db
    .selectFrom('vehicle')
    .select(['id', 'org_id', ...IDENTITY_COLUMNS, 'status', 'location_id', 'mileage_km'])
    .select([
      VEHICLE_HISTORY.as('history'),
      HAS_ORDER_IN_PROGRESS.as('in_work'),
      DOUBTED_IDS.as('doubted_ids'),
    ])
    .select([LOCATION_NAME.as('location'), LIVE_LOCATION_NAMES.as('location_names')])
    .where(isAnyOf('id', ids))
    .execute();
  const settled = new Map<string, Settled>();
  const states: (State & { id: string })[] = [];
  for (const vehicle of vehicles) {
    const { id, history, location_names } = vehicle;
    const { status, mileage_km, location_id: wanted, doubted_ids } = vehicleState(history, vehicle.in_work);
    // An old event must not send a vehicle back to a deleted location, where nobody would look for it.
    const location_id = wanted && wanted in location_names ? wanted : vehicle.location_id;
    const changes = changesBetween(
      { status: vehicle.status, location: vehicle.location, mileage_km: vehicle.mileage_km },
      { status, location: location_names[location_id] ?? vehicle.location, mileage_km },
    );
    await markDoubted(effects, id, vehicle.doubted_ids, doubted_ids);
    settled.set(id, { changes, history });
    if (changes.length > 0 || location_id !== vehicle.location_id)
      states.push({ id, status, location_id, mileage_km });
    if (status !== vehicle.status) effects.emit({ type: 'vehicle.status_changed', record: vehicle, status });
  }
  for (const { id, ...saved } of await saveStates(effects, states))
    Object.assign(settled.get(id) ?? {}, { saved });
  return settled;
}

export async function settleVehicle(effects: EffectsTx, id: string): Promise<Settled> {
  return found((await settleVehicles(effects, [id])).get(id), 'Vehicle');
}

interface Cause {
  vehicleId: string;
  /** Reads like "TR-10042 loaded". */
  cause: string;
  at?: string;
}

/** Settles vehicles after a step of their transports or orders. */
export async function settleVehiclesAfter(
  effects: EffectsTx,
  causes: Cause[],
): Promise<Map<string, Settled>> {
  if (causes.length === 0) return new Map();
  const settled = await settleVehicles(
    effects,
    causes.map(({ vehicleId }) => vehicleId),
  );
  for (const [id, { changes }] of settled) {
    const { cause, at } = found(
      causes.findLast(({ vehicleId }) => vehicleId === id),
      'Vehicle',
    );
    if (changes.length > 0)
      effects.emit({ type: 'vehicle.affected', record: { id, org_id: effects.ownerId }, cause, at, changes });
  }
  return settled;
}

export async function settleVehicleAfter(
  effects: EffectsTx,
  vehicleId: string,
  cause: string,
): Promise<void> {
  await settleVehiclesAfter(effects, [{ vehicleId, cause }]);
}
