import type { Activity, activityQuery } from '@yardline/domain/activity';
import type { Page } from '@yardline/domain/fields';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import type * as z from 'zod';
import { PLAN_FOR_VALUES } from '../../db/connection';
import { NEWEST_FIRST, paginate } from '../../db/paging';
import { holdsPhrase } from '../../db/search';
import type { Tx } from '../../db/transaction';

const IS_RECENT = sql<boolean>`${sql.raw(PLAN_FOR_VALUES)} created_at > now() - interval '3 days'`;

export async function listActivity(
  tx: Tx,
  { target_type, target_id, q, ...page }: z.output<typeof activityQuery>,
): Promise<Page<Activity>> {
  let query = tx.db
    .selectFrom('activity')
    .select(['id', 'target_type', 'target_id', 'actor_id', 'actor_name', 'action', 'summary', 'changes'])
    .select(['note', 'occurred_at', 'created_at']);
  if (target_type === 'trip' && target_id) {
    // A trip's history is that of its cars while they were on it, so a reader gets only the cars that they may see.
    const vehicle = sql<VehicleIdentity>`(select vehicle from transport where id = target_id)`.as('vehicle');
    query = query.select(vehicle).where((eb) => eb.or({ trip_id: target_id, left_trip_id: target_id }));
  } else {
    if (target_type) query = query.where('target_type', '=', target_type);
    if (target_id) query = query.where('target_id', '=', target_id);
  }
  if (q) query = query.where(holdsPhrase('activity', q));
  // To list all history, the policy first gathers every readable record. A few days usually fill the page without that.
  const recent = target_id ? undefined : await paginate(query.where(IS_RECENT), NEWEST_FIRST, page);
  return recent?.next_cursor ? recent : paginate(query, NEWEST_FIRST, page);
}
