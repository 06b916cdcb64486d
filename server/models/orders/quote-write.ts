import { SUPPLIER_TYPES, type Order } from '@yardline/domain/order';
import type { Quote, QuoteInput, QuotePatch } from '@yardline/domain/quote';
import { dayIn } from '@yardline/domain/time';
import { sql } from 'kysely';
import { createOnce, type Created } from '../../db/create-once';
import type { Tx } from '../../db/transaction';
import { invalid, ApiError } from '../../api-error';
import { demandPartner } from '../accounts/connection';
import type { Notice } from '../activity/notice';
import { involvePartner } from './order-partner';
import { recordAssignment } from './order-activity';
import { demandOrderAction, lockOrder, statusForbids } from './order-lock';
import { headingOf, pricedColumns } from './order-paper';
import { updateOrder } from './order-write';
import { demand } from '../accounts/permission';
import { readQuote } from './quote';
import { recordDecision, recordOnQuote, rejectQuotes } from './quote-activity';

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
  await involvePartner(tx, order, supplier_org_id);
  const notice = {
    text: `Quote requested from ${supplier_name} for ${order.number}: ${order.title}`,
    target: { type: 'quote', id },
  } as const;
  await recordOnQuote(tx, await readQuote(tx, id), {
    action: 'created',
    summary: 'Requested',
    notices: [
      {
        ...notice,
        text: `${order.org_name} asks for a quote on ${order.number}: ${order.title}`,
        topic: 'always',
        organisations: [supplier_org_id],
      },
      { ...notice, topic: 'orders', admins: true },
    ],
  });
}

/** An employee who is the assignee may not read quotes, so theirs opens the order. A rival assignee hears nothing. */
async function offerNotices(tx: Tx, quote: Quote, requester?: string | null): Promise<Notice[]> {
  const { order_id, order_number, order_title, supplier_org_id } = quote;
  const { assignee_user_id, assignee_org_id } = await tx.asEffects(quote.org_id, () =>
    tx.db
      .selectFrom('work_order')
      .select(['assignee_user_id', 'assignee_org_id'])
      .where('id', '=', order_id)
      .executeTakeFirstOrThrow(),
  );
  return [
    {
      text: `New quote ${quote.number} from ${quote.supplier_name} for ${order_number}: ${order_title}`,
      topic: 'always',
      target: { type: 'quote', id: quote.id },
      admins: true,
      users: [requester],
      organisations: assignee_org_id === supplier_org_id ? [supplier_org_id] : [],
    },
    {
      text: `New quote for ${order_number}: ${order_title}`,
      topic: 'always',
      target: { type: 'order', id: order_id },
      users: [assignee_user_id],
    },
  ];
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
  await recordOnQuote(tx, quote, {
    action: request ? 'status_changed' : 'created',
    summary: 'Submitted',
    notices: await offerNotices(tx, quote, request?.requested_by),
  });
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
async function lockQuote(tx: Tx, id: string, deed: string): Promise<{ quote: Quote; order: Order }> {
  const { order_id } = await readQuote(tx, id);
  demand(tx, 'administer', deed);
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
  await rejectQuotes(tx, order, { winner: quote });
  if (order.assignee_org_id === supplier_org_id) return;
  const assignment = {
    status: 'assigned',
    assignee_org_id: supplier_org_id,
    assignee_user_id: null,
  } as const;
  await recordAssignment(tx, order, await updateOrder(tx, order.id, assignment));
}

export async function decideQuote(tx: Tx, id: string, { status }: QuotePatch): Promise<Quote> {
  const { quote, order } = await lockQuote(tx, id, 'approve or reject quotes');
  if (quote.status === status) return quote;
  if (status === 'approved' ? quote.status !== 'submitted' : !quote.actions.includes('reject')) {
    const state = quote.status === 'requested' ? 'not submitted yet' : quote.status;
    throw new ApiError('conflict', `${quote.number} is ${state}, so it cannot be ${status}`);
  }
  if (status === 'approved') await approve(tx, quote, order);
  else await recordDecision(tx, quote, status);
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
  await recordOnQuote(tx, quote, { action: 'deleted', summary: 'Deleted' });
}
