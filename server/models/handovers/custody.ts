import { vehicleState } from '@yardline/domain/vehicle-state';
import { sql } from 'kysely';
import type { EffectsTx, Tx } from '../../db/transaction';
import { found } from '../../api-error';
import { readHistories } from '../vehicles/vehicle-history';

/** Whether the caller can read this vehicle, or awaits it at one of their yards. Then they may read its evidence. */
export async function isInCare({ db }: Tx, vehicleId: string): Promise<boolean> {
  const { rows } = await sql`
    select from (select id from vehicle union all select vehicles_due_at_my_yards()) as in_care
    where id = ${vehicleId} limit 1`.execute(db);
  return rows.length > 0;
}

/** Null for a vehicle of another organisation. */
export async function locationAt(
  effects: EffectsTx,
  vehicleId: string,
  moment: string,
): Promise<string | null> {
  const events = (await readHistories(effects, [vehicleId])).get(vehicleId) ?? [];
  const byThen = events.filter(({ kind, at }) => kind === 'creation' || at <= moment);
  return vehicleState(byThen, false).location_id;
}

async function wasDueHere({ db, actor }: EffectsTx, vehicleId: string, moment: string): Promise<boolean> {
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
 * For a vehicle that is no longer in the caller's care. Work on it is still taken, however late it arrives, if it
 * was at or due at one of the employee's locations at that moment. Anything else is a 404.
 */
export async function demandEarlierCare(
  effects: EffectsTx,
  vehicleId: string,
  moment: string,
): Promise<void> {
  const { role, location_ids } = effects.actor;
  const wasInCare =
    role === 'employee' &&
    (location_ids.includes((await locationAt(effects, vehicleId, moment)) ?? '') ||
      (await wasDueHere(effects, vehicleId, moment)));
  found(wasInCare || null, 'Vehicle');
}

/** A phone's clock can be wrong, but nothing has happened in the future. */
export function noLaterThanNow(moment: string | undefined): string {
  const now = new Date().toISOString();
  return moment && moment < now ? moment : now;
}
