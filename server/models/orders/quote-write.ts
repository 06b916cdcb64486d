import { SUPPLIER_TYPES } from '@yardline/domain/order';
import type { Quote, QuoteInput } from '@yardline/domain/quote';
import { dayIn } from '@yardline/domain/time';
import { sql } from 'kysely';
import { createOnce, type Created } from '../../db/create-once';
import type { Tx } from '../../db/transaction';
import { invalid, ApiError } from '../../api-error';
import { demandPartner } from '../accounts/connection';
import { involvePartner } from './order-partner';
import { demandOrderAction, lockOrder } from './order-lock';
import { headingOf, pricedColumns } from './order-paper';
import { readQuote } from './quote';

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
  if (input.order_version !== undefined && input.order_version !== seen.order.version) {
    throw new ApiError(
      'stale_version',
      `${seen.order.number} has just been changed. Check it, and submit again.`,
    );
  }
  if (!lines) throw invalid('lines', 'Add at least one line');
  if (vat_pct === undefined) throw invalid('vat_pct', 'Enter the VAT rate');
  if (!valid_until || valid_until < dayIn(seen.order.timezone)) {
    throw invalid('valid_until', 'Choose today or a later day');
  }
  const offer = {
    ...pricedColumns(lines, vat_pct),
    offer_id,
    supplier_name: actor.org_name,
    currency: seen.order.currency,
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
    const parties = { org_id: seen.order.org_id, supplier_org_id };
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
