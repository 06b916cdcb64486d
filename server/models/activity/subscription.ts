import type { Page } from '@yardline/domain/fields';
import type { Subscription, SubscriptionInput, subscriptionQuery } from '@yardline/domain/notification';
import { v7 as newId } from 'uuid';
import type * as z from 'zod';
import type { Created } from '../../db/create-once';
import { paginate } from '../../db/paging';
import type { Tx } from '../../db/transaction';
import { found } from '../../api-error';

const COLUMNS = ['id', 'user_id', 'target_type', 'target_id'] as const;
const TABLES = { vehicle: 'vehicle', order: 'work_order' } as const;

export function listSubscriptions(
  { db }: Tx,
  { target_type, target_id, ...page }: z.output<typeof subscriptionQuery>,
): Promise<Page<Subscription>> {
  let query = db.selectFrom('subscription').select(COLUMNS);
  if (target_type) query = query.where('target_type', '=', target_type);
  if (target_id) query = query.where('target_id', '=', target_id);
  return paginate(query, { by: ['id'], direction: 'desc' }, page);
}

export async function readSubscription({ db }: Tx, id: string): Promise<Subscription> {
  const row = await db.selectFrom('subscription').select(COLUMNS).where('id', '=', id).executeTakeFirst();
  return found(row, 'Subscription');
}

/** A user has one subscription to a record, so subscribing again answers with that one. */
export async function subscribe({ db, actor }: Tx, input: SubscriptionInput): Promise<Created<Subscription>> {
  const { id = newId(), target_type, target_id } = input;
  const target = await db
    .selectFrom(TABLES[target_type])
    .select('org_id')
    .where('id', '=', target_id)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
  const { org_id } = found(target, target_type === 'order' ? 'Order' : 'Vehicle');
  const inserted = await db
    .insertInto('subscription')
    .values({ id, org_id, user_id: actor.id, target_type, target_id })
    .onConflict((conflict) => conflict.columns(['target_id', 'user_id']).doNothing())
    .returning('id')
    .executeTakeFirst();
  const stored = db.selectFrom('subscription').select(COLUMNS).where('target_id', '=', target_id);
  return { isNew: Boolean(inserted), record: await stored.executeTakeFirstOrThrow() };
}

export async function unsubscribe(tx: Tx, id: string): Promise<void> {
  await readSubscription(tx, id);
  await tx.db.deleteFrom('subscription').where('id', '=', id).execute();
}
