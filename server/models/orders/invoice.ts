import type { Page } from '@yardline/domain/fields';
import { invoiceActions, type Invoice, type InvoiceQuery } from '@yardline/domain/invoice';
import type { Owned } from '@yardline/domain/order';
import type { SelectQueryBuilder } from 'kysely';
import { NEWEST_FIRST, paginate } from '../../db/paging';
import { numberCondition, searchCondition } from '../../db/search';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found } from '../../api-error';
import { readOwners } from './order-owner';
import { ownerOfPaper, ownOrSharedRecords, QUOTE_AND_INVOICE_COLUMNS, vatRate } from './order-paper';

type Row = Omit<Invoice, Exclude<keyof Owned, 'org_id'> | 'actions'> & { currency: string | null };

function invoices({ db }: Tx): SelectQueryBuilder<DB, 'invoice', Row> {
  return db
    .selectFrom('invoice')
    .select([...QUOTE_AND_INVOICE_COLUMNS, vatRate, 'status', 'sent_at', 'paid_at'])
    .select(['issuer_org_id', 'issuer_name', 'recipient_org_id', 'recipient_name'])
    .where('deleted_at', 'is', null);
}

function toInvoice({ actor }: Tx, owners: Owned[], row: Row): Invoice {
  const actions = invoiceActions(row.status, {
    role: actor.role,
    isIssuer: row.issuer_org_id === actor.org_id,
    isRecipient: row.recipient_org_id === actor.org_id,
  });
  return { ...row, ...ownerOfPaper(owners, row), actions };
}

export async function readInvoice(tx: Tx, id: string): Promise<Invoice> {
  const row = await invoices(tx).where('id', '=', id).executeTakeFirst();
  const owners = await readOwners(tx);
  return toInvoice(tx, owners, found(row, 'Invoice'));
}

export async function listInvoices(tx: Tx, filters: InvoiceQuery): Promise<Page<Invoice>> {
  let query = invoices(tx).where(await ownOrSharedRecords(tx, 'invoice'));
  for (const field of ['status', 'order_id', 'vehicle_id', 'issuer_org_id', 'recipient_org_id'] as const) {
    const value = filters[field];
    if (value !== undefined) query = query.where(field, '=', value);
  }
  if (filters.number) query = query.where(await numberCondition(tx, 'invoice', filters.number));
  if (filters.q) query = query.where(await searchCondition(tx, 'invoice', filters.q));
  const page = await paginate(query, NEWEST_FIRST, filters);
  const owners = await readOwners(tx);
  return { ...page, items: page.items.map((row) => toInvoice(tx, owners, row)) };
}
