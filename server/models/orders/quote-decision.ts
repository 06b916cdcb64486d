import { SUPPLIER_TYPES, type Order } from '@yardline/domain/order';
import type { Quote, QuotePatch } from '@yardline/domain/quote';
import { plateOrVin } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { ApiError } from '../../api-error';
import type { Tx } from '../../db/transaction';
import { demandPartner } from '../accounts/connection';
import { demand, demandConfirmation } from '../accounts/permission';
import { lockOrder, statusForbids } from './order-lock';
import { announceNewAssignee } from './order-partner';
import { updateOrder } from './order-write';
import { readQuote } from './quote';
import { readApprovedQuote, rejectPendingQuotes, rejectQuote, withdrawRequest } from './quote-rejection';

interface LockedQuote {
  quote: Quote;
  order: Order;
}

/** Everything that changes a quote holds its order's lock. */
async function lockQuote(tx: Tx, { id, order_id }: Quote): Promise<LockedQuote> {
  const { order } = await lockOrder(tx, order_id);
  return { quote: await readQuote(tx, id), order };
}

function stateForbids({ number, status, withdrawn_at }: Quote, wanted: QuotePatch['status']): ApiError {
  const state = withdrawn_at ? 'withdrawn' : status === 'requested' ? 'not submitted yet' : status;
  return new ApiError('conflict', `${number} is ${state}, so it cannot be ${wanted}`);
}

function changedOrderWarning({ quote, order }: LockedQuote): string | undefined {
  if (quote.order_title === order.title && quote.vehicle_id === order.vehicle_id) return undefined;
  const car = order.vehicle ? ` on ${plateOrVin(order.vehicle)}` : '';
  return `${order.number} was changed after this quote was made. It is now “${order.title}”${car}.`;
}

async function approve(
  tx: Tx,
  { quote, order }: LockedQuote,
  { replaces, confirm }: QuotePatch,
): Promise<void> {
  const { id, supplier_org_id } = quote;
  if (quote.status === 'approved') return;
  if (quote.status !== 'submitted') throw stateForbids(quote, 'approved');
  if (!quote.actions.includes('approve')) throw statusForbids(order, 'approve a quote for it');
  await demandPartner(tx, supplier_org_id, SUPPLIER_TYPES, 'status').catch((error: unknown) => {
    throw error instanceof ApiError
      ? new ApiError('conflict', `${quote.supplier_name} is no longer connected`)
      : error;
  });
  const effects = tx.asEffects(order.org_id);
  const replaced = await readApprovedQuote(effects, order);
  if (confirm === false) {
    demandConfirmation([
      replaced &&
        replaced.number !== replaces &&
        `This replaces the approved ${replaced.number} from ${replaced.supplier_name}, who is told.`,
      changedOrderWarning({ quote, order }),
    ]);
  }

  const isAssignee = order.assignee_org_id === supplier_org_id;
  const formerAssigneeId = isAssignee ? null : order.assignee_org_id;
  tx.emit({ type: 'quote.approved', record: quote, replaced });
  if (replaced)
    await rejectQuote(effects, order, replaced.id, { reason: 'another quote replaces it', formerAssigneeId });
  await effects.db
    .updateTable('quote')
    .set({ status: 'approved', updated_at: sql`now()` })
    .where('id', '=', id)
    .execute();
  await rejectPendingQuotes(effects, order, { reason: 'another quote was approved', formerAssigneeId });
  if (isAssignee) return;
  const assignment = {
    status: 'assigned',
    assignee_org_id: supplier_org_id,
    assignee_user_id: null,
  } as const;
  await announceNewAssignee(effects, order, await updateOrder(tx, order.id, assignment));
}

/** An admin's no. "Withdrawn" is only for a request, so that it cannot hit a quote that has just come in. */
async function turnDown(
  tx: Tx,
  { quote, order }: LockedQuote,
  wanted: 'rejected' | 'withdrawn',
): Promise<void> {
  const effects = tx.asEffects(order.org_id);
  if (quote.status === 'requested') return withdrawRequest(effects, order, quote);
  if (wanted === 'withdrawn' && quote.valid_until) {
    throw new ApiError(
      'conflict',
      `${quote.supplier_name} has answered this request, so it cannot be withdrawn`,
    );
  }
  if (quote.status === 'rejected') return;
  if (quote.status !== 'submitted') throw stateForbids(quote, wanted);
  await rejectQuote(effects, order, quote.id);
}

async function withdrawOwnQuote(tx: Tx, { quote }: LockedQuote): Promise<void> {
  if (quote.withdrawn_at) return;
  if (!quote.actions.includes('withdraw')) throw stateForbids(quote, 'withdrawn');
  const { requested_by } = await tx
    .asEffects(quote.org_id)
    .db.updateTable('quote')
    .set({ status: 'rejected', withdrawn_at: sql`now()`, updated_at: sql`now()` })
    .where('id', '=', quote.id)
    .returning('requested_by')
    .executeTakeFirstOrThrow();
  tx.emit({ type: 'quote.withdrawn', record: quote, requesterId: requested_by });
}

export async function decideQuote(tx: Tx, id: string, patch: QuotePatch): Promise<Quote> {
  const { status } = patch;
  const seen = await readQuote(tx, id);
  if (status === 'withdrawn' && seen.supplier_org_id === tx.actor.org_id) {
    await withdrawOwnQuote(tx, await lockQuote(tx, seen));
  } else {
    demand(tx, 'administer', 'approve or reject quotes');
    const locked = await lockQuote(tx, seen);
    await (status === 'approved' ? approve(tx, locked, patch) : turnDown(tx, locked, status));
  }
  return readQuote(tx, id);
}

export async function deleteQuote(tx: Tx, id: string): Promise<void> {
  const seen = await readQuote(tx, id);
  demand(tx, 'administer', 'delete quotes');
  const { quote } = await lockQuote(tx, seen);
  await tx.db
    .updateTable('quote')
    .set({ deleted_at: sql`now()` })
    .where('id', '=', id)
    .execute();
  tx.emit({ type: 'quote.deleted', record: quote });
}
