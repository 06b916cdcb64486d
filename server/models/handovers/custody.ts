import { GRACE_MS } from '@yardline/domain/transport-handovers';
import { vehicleState } from '@yardline/domain/vehicle-state';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { EffectsTx, Tx } from '../../db/transaction';
import { ApiError, found } from '../../api-error';
import { readHistories } from '../vehicles/vehicle-history';

/** Those of these vehicles that the caller can read, or awaits at one of their yards. They may read their evidence. */
export async function whichInCare({ db }: Tx, vehicleIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from (select id from vehicle union all select vehicles_due_at_my_yards()) as in_care
    where ${isAnyOf('id', vehicleIds)}`.execute(db);
  return rows.map(({ id }) => id);
}

export async function isInCare(tx: Tx, vehicleId: string): Promise<boolean> {
  return (await whichInCare(tx, [vehicleId])).length > 0;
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

/** A pickup to one of the caller's yards that was open at `since`, or lost this car or that destination after it. */
async function wasDueHere(
  { db, actor }: EffectsTx,
  vehicleId: string,
  moment: string,
  since: string,
): Promise<boolean> {
  const here = sql`vehicle_id = ${vehicleId} and to_location_id = any(${actor.location_ids})`;
  const { rows } = await sql`
    select from transport
    where ${here} and type = 'pickup' and (is_open or delivered_at >= ${moment} or cancelled_at >= ${since})
    union all
    select from transport_past as past
    where ${here} and ended_at >= ${since} and not exists (select from transport where id = past.transport_id and ${here})
    limit 1`.execute(db);
  return rows.length > 0;
}

/** A walk-in is dated when its inspection was saved, and its photos were taken before that. */
async function walkedInHere({ db, actor }: EffectsTx, vehicleId: string, moment: string): Promise<boolean> {
  const latest = new Date(Date.parse(moment) + GRACE_MS).toISOString();
  const { rows } = await sql`
    select from vehicle_edit
    where vehicle_id = ${vehicleId} and is_walk_in and location_id = any(${actor.location_ids})
      and edited_at between ${moment} and ${latest}
    limit 1`.execute(db);
  return rows.length > 0;
}

/**
 * For a vehicle that is no longer in the caller's care. Work on it is still taken, however late it arrives, if it
 * was at or due at one of the employee's locations at that moment. Anything else is a 404. For an arrival, a change
 * to the pickup in the days before does not count, since a phone without a signal never heard of it.
 */
export async function demandEarlierCare(
  effects: EffectsTx,
  vehicleId: string,
  moment: string,
  mayBeArrival: boolean,
): Promise<void> {
  const { db, actor } = effects;
  const since = mayBeArrival ? new Date(Date.parse(moment) - GRACE_MS).toISOString() : moment;
  const wasInCare =
    actor.role === 'employee' &&
    (actor.location_ids.includes((await locationAt(effects, vehicleId, moment)) ?? '') ||
      (await wasDueHere(effects, vehicleId, moment, since)) ||
      (await walkedInHere(effects, vehicleId, moment)));
  found(wasInCare || null, 'Vehicle');
  const added = await db
    .selectFrom('vehicle')
    .select('created_at')
    .where('id', '=', vehicleId)
    .executeTakeFirstOrThrow();
  if (Date.parse(moment) < Date.parse(added.created_at) - GRACE_MS)
    throw new ApiError('not_found', 'This vehicle was not in the fleet at that time');
}

/** A phone's clock can be wrong, but nothing has happened in the future. */
export function noLaterThanNow(moment: string | undefined): string {
  const now = new Date().toISOString();
  return moment && moment < now ? moment : now;
}
