import type { Order } from '@yardline/domain/order';
import type { Quote } from '@yardline/domain/quote';
import { sql } from 'kysely';
import type { EffectsTx } from '../../db/transaction';
import { hasLapsed } from './quote';

/** Rejects an order's quotes that can no longer be approved, and with a `winner` any earlier approved one too. */
export async function rejectQuotes(
  effects: EffectsTx,
  order: Order,
  { winner, note }: { winner?: Quote; note?: string },
): Promise<void> {
  const isBeaten = winner
    ? sql`id <> ${winner.id} and (is_undecided or status = 'approved')`
    : sql`is_undecided`;
  const rejected = await effects.db
    .updateTable('quote')
    .set({ status: 'rejected', updated_at: sql`now()` })
    .where('order_id', '=', order.id)
    .where('deleted_at', 'is', null)
    .where(sql<boolean>`${isBeaten} and not ${hasLapsed([order])}`)
    .returning(['id', 'org_id', 'number', 'order_title', 'supplier_org_id'])
    .execute();
  for (const record of rejected) effects.emit({ type: 'quote.rejected', record, note });
}
