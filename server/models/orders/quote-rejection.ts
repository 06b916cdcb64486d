import type { Order } from '@yardline/domain/order';
import type { Quote } from '@yardline/domain/quote';
import { sql, type RawBuilder } from 'kysely';
import type { EffectsTx } from '../../db/transaction';
import type { QuoteFacts } from '../activity/events';
import { isPending } from './quote';

const FACTS = ['id', 'org_id', 'number', 'order_number', 'order_title', 'supplier_org_id'] as const;

export function readApprovedQuote(
  { db }: EffectsTx,
  order: Order,
): Promise<(QuoteFacts & Pick<Quote, 'supplier_name'>) | undefined> {
  return db
    .selectFrom('quote')
    .select([...FACTS, 'supplier_name'])
    .where((eb) => eb.and({ order_id: order.id, status: 'approved' }))
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
}

interface Rejection {
  /** Follows the word "because". */
  reason?: string;
  /** The supplier that loses the order with this. */
  formerAssigneeId?: string | null;
}

/** Rejects the order's quotes that meet a condition. A request that was never answered counts as withdrawn. */
async function reject(
  effects: EffectsTx,
  order: Order,
  condition: RawBuilder<boolean>,
  { reason, formerAssigneeId }: Rejection,
): Promise<void> {
  const rejected = await effects.db
    .updateTable('quote')
    .set({
      status: 'rejected',
      withdrawn_at: sql`case status when 'requested' then now() end`,
      updated_at: sql`now()`,
    })
    .where('order_id', '=', order.id)
    .where('deleted_at', 'is', null)
    .where(condition)
    .returning([...FACTS, 'withdrawn_at'])
    .execute();
  for (const record of rejected) {
    const type = record.withdrawn_at ? 'quote.request_withdrawn' : 'quote.rejected';
    effects.emit({ type, record, reason, losesOrder: record.supplier_org_id === formerAssigneeId });
  }
}

export function rejectQuote(
  effects: EffectsTx,
  order: Order,
  id: string,
  why: Rejection = {},
): Promise<void> {
  return reject(effects, order, sql`id = ${id}`, why);
}

export function rejectPendingQuotes(effects: EffectsTx, order: Order, why: Rejection): Promise<void> {
  return reject(effects, order, isPending([order]), why);
}

/** The supplier loses the order, unless it is the assignee, has a share, or has a quote that still stands. */
export async function withdrawRequest(effects: EffectsTx, order: Order, request: Quote): Promise<void> {
  await rejectQuote(effects, order, request.id);
  await effects.db
    .updateTable('quote')
    .set({ opens_order: false })
    .where((eb) => eb.and({ order_id: order.id, supplier_org_id: request.supplier_org_id }))
    .where(sql<boolean>`status <> 'approved' and not ${isPending([order])}`)
    .execute();
}
