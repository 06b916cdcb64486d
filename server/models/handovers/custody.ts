import { vehicleState } from '@yardline/domain/vehicle-state';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';
import { found } from '../../api-error';
import { vehicleEvents } from '../vehicles/vehicle-state';

/** Whether the caller may read this vehicle's inspections and photos now. */
export async function isInCare({ db }: Tx, vehicleId: string): Promise<boolean> {
  const { rows } = await sql`
    select from (select id from vehicle union all select vehicles_due_at_my_yards()) as in_care
    where id = ${vehicleId} limit 1`.execute(db);
  return rows.length > 0;
}

/** Null for a vehicle of another organisation. Needs the effects role. */
export async function locationAt(tx: Tx, vehicleId: string, moment: string): Promise<string | null> {
  const events = await vehicleEvents(tx, vehicleId);
  const byThen = events.filter(({ kind, at }) => kind === 'creation' || at <= moment);
  return vehicleState(byThen, false).location_id;
}

async function wasDueHere({ db, actor }: Tx, vehicleId: string, moment: string): Promise<boolean> {
  const { rows } = await sql`
    select from transport
    where vehicle_id = ${vehicleId} and type = 'pickup'
      and (earlier_destination_ids || to_location_id) && ${actor.location_ids}
      and (is_open or coalesce(cancelled_at, delivered_at) >= ${moment})
      and (to_location_id = any(${actor.location_ids}) or updated_at >= ${moment})
    limit 1`.execute(db);
  return rows.length > 0;
}

/**
 * Work done at a vehicle is taken however late it arrives, if the vehicle was at or due at one of the employee's
 * locations at that moment. Anything else is a 404.
 */
export async function demandCustody(tx: Tx, vehicleId: string, moment: string): Promise<void> {
  const { role, org_id, location_ids } = tx.actor;
  const wasInCare = async (): Promise<boolean> =>
    location_ids.includes((await locationAt(tx, vehicleId, moment)) ?? '') ||
    wasDueHere(tx, vehicleId, moment);
  const hasCustody =
    (await isInCare(tx, vehicleId)) || (role === 'employee' && (await tx.asEffects(org_id, wasInCare)));
  found(hasCustody || null, 'Vehicle');
}

/** A phone's clock can be wrong, but nothing has happened in the future. */
export function noLaterThanNow(moment: string | undefined): string {
  const now = new Date().toISOString();
  return moment && moment < now ? moment : now;
}
