import type { Order } from '@yardline/domain/order';
import { QUOTE_STATUS_LABELS, type Quote } from '@yardline/domain/quote';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';
import { applyConsequences, type Happening } from '../activity/consequences';
import { hasLapsed } from './quote';

type Named = Pick<Quote, 'id' | 'org_id' | 'number' | 'order_title' | 'supplier_org_id'>;

/** Of the partners, only its supplier reads what happened to a quote. */
export function recordOnQuote(
  tx: Tx,
  quote: Named,
  happening: Omit<Happening, 'ownerId' | 'target' | 'partner'>,
): Promise<void> {
  const { role, org_id } = tx.actor;
  const isByRival = role === 'external' && org_id !== quote.supplier_org_id;
  return applyConsequences(tx, {
    ownerId: quote.org_id,
    target: { type: 'quote', id: quote.id },
    partner: isByRival ? null : quote.supplier_org_id,
    ...happening,
  });
}

export function recordDecision(
  tx: Tx,
  quote: Named,
  status: 'approved' | 'rejected',
  note?: string,
): Promise<void> {
  return recordOnQuote(tx, quote, {
    action: 'status_changed',
    summary: QUOTE_STATUS_LABELS[status],
    note,
    notices: [
      {
        text: `${quote.number} was ${status}: ${quote.order_title}`,
        topic: 'orders',
        target: { type: 'quote', id: quote.id },
        organisations: [quote.supplier_org_id],
      },
    ],
  });
}

/** Rejects an order's quotes that can no longer be approved, and with a `winner` any earlier approved one too. */
export function rejectQuotes(
  tx: Tx,
  order: Order,
  { winner, note }: { winner?: Quote; note?: string },
): Promise<void> {
  return tx.asEffects(order.org_id, async () => {
    const isBeaten = winner
      ? sql`id <> ${winner.id} and (is_undecided or status = 'approved')`
      : sql`is_undecided`;
    const rejected = await tx.db
      .updateTable('quote')
      .set({ status: 'rejected', updated_at: sql`now()` })
      .where('order_id', '=', order.id)
      .where('deleted_at', 'is', null)
      .where(sql<boolean>`${isBeaten} and not ${hasLapsed([order])}`)
      .returning(['id', 'org_id', 'number', 'order_title', 'supplier_org_id'])
      .execute();
    if (winner) await recordDecision(tx, winner, 'approved');
    for (const quote of rejected) await recordDecision(tx, quote, 'rejected', note);
  });
}
