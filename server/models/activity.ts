import type { Activity, activityQuery } from '@yardline/domain/activity';
import type { Page } from '@yardline/domain/fields';
import { may } from '@yardline/domain/permissions';
import { sql } from 'kysely';
import type * as z from 'zod';
import { mentions } from '../db/expressions';
import { paginate } from '../db/paging';
import type { Tx } from '../db/transaction';

const RECENTLY = sql<string>`now() - interval '7 days'`;

export function listActivity(
  { db, actor }: Tx,
  { target_type, target_id, q, ...page }: z.output<typeof activityQuery>,
): Promise<Page<Activity>> {
  let query = db
    .selectFrom('activity')
    .select(['id', 'target_type', 'target_id', 'actor_id', 'actor_name', 'action', 'summary', 'changes'])
    .select(['note', 'occurred_at', 'created_at']);
  if (target_type) query = query.where('target_type', '=', target_type);
  if (target_id) query = query.where('target_id', '=', target_id);
  // The policy asks each row's record, which is too slow for a walk through years of rows that do not match.
  if (!target_id && (q || !may(actor.role, 'administer'))) query = query.where('created_at', '>', RECENTLY);
  if (q) query = query.where(mentions('summary', q));
  return paginate(query, { by: ['created_at', 'id'], direction: 'desc' }, page);
}
