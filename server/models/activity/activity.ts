import type { Activity, activityQuery } from '@yardline/domain/activity';
import type { Page } from '@yardline/domain/fields';
import { may } from '@yardline/domain/permissions';
import type * as z from 'zod';
import { mentions } from '../../db/expressions';
import { NEWEST_FIRST, paginate, paginateByWeek } from '../../db/paging';
import type { Tx } from '../../db/transaction';

export function listActivity(
  tx: Tx,
  { target_type, target_id, q, ...page }: z.output<typeof activityQuery>,
): Promise<Page<Activity>> {
  let query = tx.db
    .selectFrom('activity')
    .select(['id', 'target_type', 'target_id', 'actor_id', 'actor_name', 'action', 'summary', 'changes'])
    .select(['note', 'occurred_at', 'created_at']);
  if (target_type) query = query.where('target_type', '=', target_type);
  if (target_id) query = query.where('target_id', '=', target_id);
  if (q) query = query.where(mentions('summary', q));
  // The policy asks each row's record, which is too slow for a walk through years of rows that do not match.
  const mayBeSparse = !target_id && (q || target_type || !may(tx.actor.role, 'administer'));
  return mayBeSparse ? paginateByWeek(tx, query, page) : paginate(query, NEWEST_FIRST, page);
}
