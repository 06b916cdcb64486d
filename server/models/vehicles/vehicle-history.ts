import { STATUS_AFTER_INSPECTION } from '@yardline/domain/inspection';
import type { VehicleEvent } from '@yardline/domain/vehicle-state';
import { sql } from 'kysely';
import { isAnyOf, isoMoment, jsonb } from '../../db/expressions';
import type { EffectsTx } from '../../db/transaction';

/** For a query on `vehicle`: everything that counts towards its state. Only the effects role sees all of it. */
export const VEHICLE_HISTORY = sql<VehicleEvent[]>`(
  select json_agg(json_build_object(
    'kind', kind, 'source_id', source_id, 'at', ${isoMoment('at')}, 'received_at', ${isoMoment('received_at')},
    'status', status, 'location_id', location_id,
    'mileage_km', mileage_km, 'confirmed', confirmed, 'transport_id', transport_id))
  from (
    select 'creation' as kind, vehicle.id as source_id, vehicle.created_at as at, vehicle.created_at as received_at,
      first_status::text as status,
      first_location_id as location_id, first_mileage_km as mileage_km, true as confirmed, null::uuid as transport_id
    union all
    select 'edit', id, edited_at, edited_at, status, location_id, mileage_km, true, null
    from vehicle_edit where vehicle_id = vehicle.id
    union all
    select 'inspection', id, performed_at, created_at, ${jsonb(STATUS_AFTER_INSPECTION)} ->> kind,
      location_id, odometer_km, odometer_confirmed,
      coalesce((select id from transport where vehicle_id = vehicle.id and received_by = handover.id limit 1), transport_id)
    from handover where vehicle_id = vehicle.id and is_inspection and deleted_at is null
    union all
    select 'loading', id, loaded_at, updated_at, 'in_transport', null, null, true, null
    from transport where vehicle_id = vehicle.id and status in ('in_transit', 'delivered')
    union all
    select 'delivery', id, delivered_at, updated_at, case type when 'pickup' then 'in_stock' else 'delivered' end,
      case type when 'pickup' then to_location_id end, null, true, null
    from transport where vehicle_id = vehicle.id and status = 'delivered'
    union all
    select 'order_done', id, updated_at, updated_at, null, null, null, true, null
    from work_order where vehicle_id = vehicle.id and status = 'done'
  ) as event)`;

/** By vehicle id. Another owner's vehicle has none. */
export async function readHistories({ db }: EffectsTx, ids: string[]): Promise<Map<string, VehicleEvent[]>> {
  const query = db.selectFrom('vehicle').select(['id', VEHICLE_HISTORY.as('history')]);
  const rows = await query.where(isAnyOf('id', ids)).execute();
  return new Map(rows.map(({ id, history }) => [id, history]));
}
