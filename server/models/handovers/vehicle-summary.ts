import { sql } from 'kysely';
import type { EffectsTx } from '../../db/transaction';
import { latestViews } from './views';

/**
 * Points a vehicle at its latest inspection and at its cover: the first photo of the latest set, a close-up of
 * damage only when there is nothing else. It notes the latest views and the odometer's unit, and tells phones that
 * the condition may have changed. Lock the vehicle first.
 */
export async function refreshVehicleSummary({ db }: EffectsTx, ...ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql`
    update vehicle set
      condition_version = condition_version + 1,
      last_inspection_id = (
        select id from handover where vehicle_id = vehicle.id and is_inspection and deleted_at is null
        order by performed_at desc, id desc limit 1
      ),
      views = ${latestViews(sql`taken.vehicle_id = vehicle.id`)},
      reads_miles = coalesce((
        select odometer_mi is not null from handover
        where vehicle_id = vehicle.id and odometer_km is not null and deleted_at is null and standing <> 'void'
        order by performed_at desc, id desc limit 1
      ), false),
      cover_photo_id = (
        select photo.id from photo left join handover on handover.id = photo.inspection_id
        where photo.vehicle_id = vehicle.id and photo.transport_id is null and photo.deleted_at is null
        order by
          coalesce(damages @> jsonb_build_array(jsonb_build_object('photo_ids', array[photo.id])), false),
          coalesce(performed_at, taken_at) desc, taken_at, photo.id
        limit 1
      )
    where id = any (${ids})`.execute(db);
}
