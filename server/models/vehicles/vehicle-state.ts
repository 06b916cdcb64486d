import { changesBetween, type Change } from '@yardline/domain/activity';
import type { Vehicle } from '@yardline/domain/vehicle';
import { vehicleState, type VehicleEvent } from '@yardline/domain/vehicle-state';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { EffectsTx } from '../../db/transaction';
import { VEHICLE_HISTORY } from './vehicle-history';
import { IDENTITY_COLUMNS } from './vehicle-identity';

type State = Pick<Vehicle, 'status' | 'location_id' | 'mileage_km'>;

interface Settled {
  /** Empty if the state was right already. */
  changes: Change[];
  history: VehicleEvent[];
  saved?: State & Pick<Vehicle, 'version' | 'updated_at'>;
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
function saveState({ db }: EffectsTx, id: string, state: State): Promise<Settled['saved']> {
  const { location_id } = state;
  return db
    .with('moved_orders', () =>
      db
        .updateTable('work_order')
        .set({ location_id })
        .where('vehicle_id', '=', id)
        .where('location_id', 'is distinct from', location_id),
    )
    .updateTable('vehicle')
    .set({ ...state, version: sql`version + 1`, updated_at: sql`now()` })
    .where('id', '=', id)
    .returning(['status', 'location_id', 'mileage_km', 'version', 'updated_at'])
    .executeTakeFirstOrThrow();
}

/** Works out a locked vehicle's status, location and mileage from its history, and stores them. */
export async function settleVehicle(effects: EffectsTx, id: string): Promise<Settled> {
  const vehicle = await effects.db
    .selectFrom('vehicle')
    .select(['id', 'org_id', ...IDENTITY_COLUMNS, 'status', 'location_id', 'mileage_km'])
    .select([
      VEHICLE_HISTORY.as('history'),
      HAS_ORDER_IN_PROGRESS.as('in_work'),
      DOUBTED_IDS.as('doubted_ids'),
    ])
    .select([LOCATION_NAME.as('location'), LIVE_LOCATION_NAMES.as('location_names')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const {
    status,
    mileage_km,
    location_id: wanted,
    doubted_ids,
  } = vehicleState(vehicle.history, vehicle.in_work);
  // An old event must not send a vehicle back to a deleted location, where nobody would look for it.
  const location_id = wanted && wanted in vehicle.location_names ? wanted : vehicle.location_id;
  const changes = changesBetween(
    { status: vehicle.status, location: vehicle.location, mileage_km: vehicle.mileage_km },
    { status, location: vehicle.location_names[location_id] ?? vehicle.location, mileage_km },
  );

  await markDoubted(effects, id, vehicle.doubted_ids, doubted_ids);
  if (changes.length === 0 && location_id === vehicle.location_id)
    return { changes, history: vehicle.history };
  const saved = await saveState(effects, id, { status, location_id, mileage_km });
  if (status !== vehicle.status) effects.emit({ type: 'vehicle.status_changed', record: vehicle, status });
  return { changes, history: vehicle.history, saved };
}

/** Settles a vehicle after a step of its transport or order. `cause` reads like "TR-10042 loaded". */
export async function settleVehicleAfter(
  effects: EffectsTx,
  id: string,
  cause: string,
  at?: string,
): Promise<Settled> {
  const settled = await settleVehicle(effects, id);
  const { changes } = settled;
  const record = { id, org_id: effects.ownerId };
  if (changes.length > 0) effects.emit({ type: 'vehicle.affected', record, cause, at, changes });
  return settled;
}
