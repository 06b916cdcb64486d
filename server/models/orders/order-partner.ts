import type { Order } from '@yardline/domain/order';
import { sql } from 'kysely';
import type { EffectsTx } from '../../db/transaction';
import type { OrderPeople } from '../activity/events';
import { isPending } from './quote';

export function readOrderPeople({ db }: EffectsTx, order: Order): Promise<OrderPeople> {
  const supplierIds = sql<string[]>`array(
    select distinct supplier_org_id from quote
    where order_id = work_order.id and deleted_at is null and (status = 'approved' or ${isPending([order])}))`;
  return db
    .selectFrom('work_order')
    .select(['created_by as creatorId', supplierIds.as('supplierIds')])
    .where('id', '=', order.id)
    .executeTakeFirstOrThrow();
}

/** Puts an order on a partner's list, where it shows for as long as the policies let the partner read it. */
export async function involvePartner({ db }: EffectsTx, order: Order, partner_org_id: string): Promise<void> {
  const { id, org_id, created_at } = order;
  await db
    .insertInto('order_partner')
    .values({ id, org_id, created_at, partner_org_id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** If a saved order has another assignee than before, lists it for them and says so. */
export async function announceNewAssignee(effects: EffectsTx, before: Order, order: Order): Promise<void> {
  const { assignee_user_id, assignee_org_id } = order;
  if (before.assignee_user_id === assignee_user_id && before.assignee_org_id === assignee_org_id) return;
  if (assignee_org_id) await involvePartner(effects, order, assignee_org_id);
  effects.emit({ type: 'order.assigned', record: order, before });
}
