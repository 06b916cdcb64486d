import type { Invoice, InvoiceAction, InvoiceInput, InvoicePatch } from '@yardline/domain/invoice';
import type { Order } from '@yardline/domain/order';
import { sql } from 'kysely';
import { createOnce, type Created } from '../../db/create-once';
import type { Tx } from '../../db/transaction';
import { invalid, ApiError } from '../../api-error';
import { demandPartner } from '../accounts/connection';
import { readOrganisation } from '../accounts/organisation';
import { demandConfirmation } from '../accounts/permission';
import { listInvoices, readInvoice } from './invoice';
import { explainTakenNumber, takeInvoiceNumber } from './invoice-number';
import { demandOrderAction, lockOrder, lockOrderWithoutVehicle } from './order-lock';
import { headingOf, pricedColumns } from './order-paper';
import { listQuotes } from './quote';

type Recipient = Pick<Invoice, 'recipient_org_id' | 'recipient_name'>;

export async function customerOf({ db }: Tx, vehicleId: string | null): Promise<string | undefined> {
  const vehicle = db.selectFrom('vehicle').select('customer_org_id').where('id', '=', vehicleId);
  return (await vehicle.executeTakeFirst())?.customer_org_id ?? undefined;
}

/** A supplier invoices the owner, and the owner a customer. */
async function recipientOf(tx: Tx, subject: Order | Invoice, named: string | undefined): Promise<Recipient> {
  const { org_id, org_name, vehicle_id } = subject;
  if (tx.actor.role === 'external') {
    if (named && named !== org_id) throw invalid('recipient_org_id', `This order is invoiced to ${org_name}`);
    return { recipient_org_id: org_id, recipient_name: org_name };
  }
  const id = named ?? (await customerOf(tx, vehicle_id));
  if (!id) throw invalid('recipient_org_id', 'Choose the customer to invoice');
  return {
    recipient_org_id: id,
    recipient_name: await demandPartner(tx, id, ['customer'], 'recipient_org_id'),
  };
}

async function otherCustomerWarning(
  tx: Tx,
  subject: Order | Invoice,
  to: Recipient,
): Promise<string | undefined> {
  const customerId = tx.actor.role === 'external' ? undefined : await customerOf(tx, subject.vehicle_id);
  if (!customerId || customerId === to.recipient_org_id) return undefined;
  const { name } = await readOrganisation(tx, customerId);
  return `This vehicle’s customer is ${name}, not ${to.recipient_name}.`;
}

async function secondInvoiceWarning(tx: Tx, order: Order): Promise<string | undefined> {
  const [earlier] = (await listInvoices(tx, { order_id: order.id, issuer_org_id: tx.actor.org_id, limit: 1 }))
    .items;
  return (
    earlier && `${order.number} already has your invoice ${earlier.number} to ${earlier.recipient_name}.`
  );
}

export function addInvoice(tx: Tx, input: InvoiceInput): Promise<Created<Invoice>> {
  const { db, actor } = tx;
  const { order_id } = input;
  return createOnce(tx, {
    kind: 'invoice',
    input,
    read: (id) => readInvoice(tx, id),
    async insert(id) {
      const seen = await lockOrder(tx, order_id);
      demandOrderAction(seen, 'invoice', 'invoice this order');
      const { order } = seen;
      const [quote] = (await listQuotes(tx, { order_id, status: 'approved', limit: 1 })).items;
      const { lines = quote?.lines ?? [], vat_pct = quote?.vat_pct ?? 0 } = input;
      const recipient = await recipientOf(tx, order, input.recipient_org_id);
      if (input.confirm === false) {
        demandConfirmation([
          await otherCustomerWarning(tx, order, recipient),
          await secondInvoiceWarning(tx, order),
        ]);
      }
      await db
        .insertInto('invoice')
        .values({
          ...headingOf(order),
          ...pricedColumns(lines, vat_pct),
          ...recipient,
          ...(await takeInvoiceNumber(tx, input.number)),
          id,
          org_id: order.org_id,
          order_id,
          // The quote's amounts must not be read in a currency that the owner chose later.
          currency: quote?.currency,
          issuer_org_id: actor.org_id,
          issuer_name: actor.org_name,
          status: 'draft',
        })
        .execute()
        .catch(explainTakenNumber);
      tx.emit({ type: 'invoice.drafted', record: await readInvoice(tx, id) });
    },
  });
}

async function lockInvoice(tx: Tx, id: string): Promise<Invoice> {
  const { org_id, order_id } = await readInvoice(tx, id);
  await lockOrderWithoutVehicle(tx, org_id, order_id);
  return readInvoice(tx, id);
}

function isParty({ actor }: Tx, { issuer_org_id, recipient_org_id }: Invoice): boolean {
  return actor.role !== 'planner' && [issuer_org_id, recipient_org_id].includes(actor.org_id);
}

function demandAction(tx: Tx, invoice: Invoice, action: InvoiceAction, attempt: string): void {
  const { number, status, issuer_org_id, actions } = invoice;
  if (actions.includes(action)) return;
  const mayChangeInvoice =
    isParty(tx, invoice) && (action === 'mark_paid' || issuer_org_id === tx.actor.org_id);
  if (!mayChangeInvoice || action === 'delete') throw new ApiError('forbidden', `You may not ${attempt}`);
  throw new ApiError(
    'conflict',
    `${number} is ${status === 'draft' ? 'a draft' : status}, so you cannot ${attempt}`,
  );
}

export async function sendInvoice(tx: Tx, invoice: Invoice): Promise<void> {
  const { id, recipient_org_id, currency } = invoice;
  demandAction(tx, invoice, 'send', 'send this invoice');
  if (!invoice.lines.length) throw invalid('lines', 'Add at least one line before you send this invoice');
  // Either side may have a new name since the draft was made.
  const parties = { ...(await recipientOf(tx, invoice, recipient_org_id)), issuer_name: tx.actor.org_name };
  await tx.db
    .updateTable('invoice')
    .set({ ...parties, currency, status: 'sent', sent_at: new Date().toISOString(), updated_at: sql`now()` })
    .where('id', '=', id)
    .execute();
  tx.emit({ type: 'invoice.sent', record: { ...invoice, ...parties } });
}

async function markPaid(tx: Tx, invoice: Invoice): Promise<void> {
  demandAction(tx, invoice, 'mark_paid', 'mark this invoice paid');
  await tx
    .asEffects(invoice.org_id)
    .db.updateTable('invoice')
    .set({ status: 'paid', paid_at: new Date().toISOString(), updated_at: sql`now()` })
    .where('id', '=', invoice.id)
    .execute();
  tx.emit({ type: 'invoice.paid', record: invoice });
}

async function markUnpaid(tx: Tx, invoice: Invoice, confirm: InvoicePatch['confirm']): Promise<void> {
  demandAction(tx, invoice, 'mark_unpaid', 'mark this invoice unpaid');
  if (!confirm) demandConfirmation([`${invoice.number} is marked paid. This takes that back.`]);
  await tx
    .asEffects(invoice.org_id)
    .db.updateTable('invoice')
    .set({ status: 'sent', paid_at: null, updated_at: sql`now()` })
    .where('id', '=', invoice.id)
    .execute();
  tx.emit({ type: 'invoice.payment_undone', record: invoice });
}

async function editDraft(
  tx: Tx,
  invoice: Invoice,
  fields: Omit<InvoicePatch, 'status' | 'confirm'>,
  confirm: InvoicePatch['confirm'],
): Promise<Invoice> {
  demandAction(tx, invoice, 'edit', 'edit this invoice');
  const { id, number, lines, vat_pct, recipient_org_id } = { ...invoice, ...fields };
  const recipient = await recipientOf(tx, invoice, recipient_org_id);
  if (confirm === false && recipient_org_id !== invoice.recipient_org_id)
    demandConfirmation([await otherCustomerWarning(tx, invoice, recipient)]);
  const numbered = number !== invoice.number && (await takeInvoiceNumber(tx, number));
  await tx.db
    .updateTable('invoice')
    .set({ ...pricedColumns(lines, vat_pct), ...recipient, ...numbered, updated_at: sql`now()` })
    .where('id', '=', id)
    .execute()
    .catch(explainTakenNumber);
  return readInvoice(tx, id);
}

export async function editInvoice(
  tx: Tx,
  id: string,
  { status, confirm, ...fields }: InvoicePatch,
): Promise<Invoice> {
  let invoice = await lockInvoice(tx, id);
  if (!isParty(tx, invoice)) throw new ApiError('forbidden', 'You may read this invoice, but not change it');
  if (Object.keys(fields).length) invoice = await editDraft(tx, invoice, fields, confirm);
  if (!status || status === invoice.status) return invoice;
  if (status === 'draft') throw new ApiError('conflict', `${invoice.number} was sent, and stays locked`);
  if (status === 'paid') await markPaid(tx, invoice);
  else if (invoice.status === 'paid') await markUnpaid(tx, invoice, confirm);
  else await sendInvoice(tx, invoice);
  return readInvoice(tx, id);
}

export async function deleteInvoice(tx: Tx, id: string): Promise<void> {
  const invoice = await lockInvoice(tx, id);
  demandAction(tx, invoice, 'delete', 'delete this invoice');
  await tx
    .asEffects(invoice.org_id)
    .db.updateTable('invoice')
    .set({ deleted_at: sql`now()` })
    .where('id', '=', id)
    .execute();
  tx.emit({ type: 'invoice.deleted', record: invoice });
}
