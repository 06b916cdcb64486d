import { SUPPLIER_TYPES, type Order } from '@yardline/domain/order';
import type { Quote, QuoteInput, QuotePatch } from '@yardline/domain/quote';
import { dayIn } from '@yardline/domain/time';
import { sql } from 'kysely';
import { createOnce, type Created } from '../../db/create-once';
import type { Tx } from '../../db/transaction';
import { invalid, ApiError } from '../../api-error';
import { demandPartner } from '../accounts/connection';
import { announceNewAssignee, involvePartner } from './order-partner';
import { demandOrderAction, lockOrder, statusForbids } from './order-lock';
import { headingOf, pricedColumns } from './order-paper';
import { updateOrder } from './order-write';
import { demand } from '../accounts/permission';
import { readQuote } from './quote';
import { rejectQuotes } from './quote-rejection';

function openRequest(
  { db }: Tx,
  order_id: string,
  supplier_org_id: string,
): Promise<{ id: string; requested_by: string | null } | undefined> {
  return db
    .selectFrom('quote')
    .select(['id', 'requested_by'])
    .where((eb) => eb.and({ order_id, supplier_org_id, status: 'requested' }))
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
}

async function requestQuote(
  tx: Tx,
  id: string,
  { order_id, supplier_org_id, lines }: QuoteInput,
): Promise<void> {
  const seen = await lockOrder(tx, order_id);
  demandOrderAction(seen, 'request_quote', 'request a quote');
  if (lines) throw new ApiError('forbidden', 'Only a supplier may submit a quote');
  if (!supplier_org_id) throw invalid('supplier_org_id', 'Choose a supplier');
  const supplier_name = await demandPartner(tx, supplier_org_id, SUPPLIER_TYPES, 'supplier_org_id');
  if (await openRequest(tx, order_id, supplier_org_id)) {
    throw new ApiError('conflict', `${supplier_name} has been asked already`);
  }
  const { order } = seen;
  const parties = { org_id: order.org_id, supplier_org_id, supplier_name, requested_by: tx.actor.id };
  await tx.db
    .insertInto('quote')
    .values({ ...headingOf(order), ...parties, id, order_id, status: 'requested' })
    .execute();
  tx.emit({ type: 'quote.requested', record: await readQuote(tx, id) });
  await involvePartner(tx.asEffects(order.org_id), order, supplier_org_id);
}

async function submitQuote(tx: Tx, offer_id: string, input: QuoteInput): Promise<void> {
  const { db, actor } = tx;
  const { order_id, supplier_org_id = actor.org_id, lines, vat_pct, valid_until, notes = '' } = input;
  const seen = await lockOrder(tx, order_id);
  demandOrderAction(seen, 'submit_quote', 'submit a quote');
  if (supplier_org_id !== actor.org_id)
    throw new ApiError('forbidden', 'You can only quote in your own name');
  if (!lines) throw invalid('lines', 'Add at least one line');
  if (vat_pct === undefined) throw invalid('vat_pct', 'Enter the VAT rate');
  if (!valid_until || valid_until < dayIn(seen.order.timezone)) {
    throw invalid('valid_until', 'Choose today or a later day');
  }
  const offer = {
    ...pricedColumns(lines, vat_pct),
    offer_id,
    valid_until,
    notes,
    status: 'submitted',
  } as const;
  const request = await openRequest(tx, order_id, supplier_org_id);
  if (request) {
    await db
      .updateTable('quote')
      .set({ ...offer, updated_at: sql`now()` })
      .where('id', '=', request.id)
      .execute();
  } else {
    const parties = { org_id: seen.order.org_id, supplier_org_id, supplier_name: actor.org_name };
    await db
      .insertInto('quote')
      .values({ ...offer, ...headingOf(seen.order), ...parties, id: offer_id, order_id })
      .execute();
  }
  const quote = await readQuote(tx, offer_id, 'offer_id');
  // The assignee is told too, and a supplier may not read who that is.
  const order = await tx
    .asEffects(quote.org_id)
    .db.selectFrom('work_order')
    .select(['assignee_user_id', 'assignee_org_id'])
    .where('id', '=', order_id)
    .executeTakeFirstOrThrow();
  tx.emit({ type: 'quote.submitted', record: quote, request, order });
}

export function addQuote(tx: Tx, input: QuoteInput): Promise<Created<Quote>> {
  const isOffer = tx.actor.role === 'external';
  return createOnce(tx, {
    kind: 'quote',
    input,
    read: (id) => readQuote(tx, id, isOffer ? 'offer_id' : 'id'),
    insert: (id) => (isOffer ? submitQuote : requestQuote)(tx, id, input),
  });
}

/** For an admin's write. Everything that changes a quote holds its order's lock. */
async function lockQuote(tx: Tx, id: string, attempt: string): Promise<{ quote: Quote; order: Order }> {
  const { order_id } = await readQuote(tx, id);
  demand(tx, 'administer', attempt);
  const { order } = await lockOrder(tx, order_id);
  return { quote: await readQuote(tx, id), order };
}

async function approve(tx: Tx, quote: Quote, order: Order): Promise<void> {
  const { supplier_org_id } = quote;
  if (!quote.actions.includes('approve')) throw statusForbids(order, 'approve a quote for it');
  await demandPartner(tx, supplier_org_id, SUPPLIER_TYPES, 'status').catch((error: unknown) => {
    throw error instanceof ApiError
      ? new ApiError('conflict', `${quote.supplier_name} is no longer connected`)
      : error;
  });
  const assignment = {
    status: 'assigned',
    assignee_org_id: supplier_org_id,
    assignee_user_id: null,
  } as const;
  const after =
    order.assignee_org_id === supplier_org_id ? order : await updateOrder(tx, order.id, assignment);
  tx.emit({ type: 'quote.approved', record: quote });

  const effects = tx.asEffects(order.org_id);
  await rejectQuotes(effects, order, { winner: quote });
  await announceNewAssignee(effects, order, after);
}

export async function decideQuote(tx: Tx, id: string, { status }: QuotePatch): Promise<Quote> {
  const { quote, order } = await lockQuote(tx, id, 'approve or reject quotes');
  if (quote.status === status) return quote;
  if (status === 'approved' ? quote.status !== 'submitted' : !quote.actions.includes('reject')) {
    const state = quote.status === 'requested' ? 'not submitted yet' : quote.status;
    throw new ApiError('conflict', `${quote.number} is ${state}, so it cannot be ${status}`);
  }
  if (status === 'approved') await approve(tx, quote, order);
  else tx.emit({ type: 'quote.rejected', record: quote });
  await tx.db
    .updateTable('quote')
    .set({ status, updated_at: sql`now()` })
    .where('id', '=', id)
    .execute();
  return readQuote(tx, id);
}

export async function deleteQuote(tx: Tx, id: string): Promise<void> {
  const { quote } = await lockQuote(tx, id, 'delete quotes');
  await tx.db
    .updateTable('quote')
    .set({ deleted_at: sql`now()` })
    .where('id', '=', id)
    .execute();
  tx.emit({ type: 'quote.deleted', record: quote });
}
