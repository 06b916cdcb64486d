import type { Page } from '@yardline/domain/fields';
import type { OrderStatus, Owned } from '@yardline/domain/order';
import { quoteActions, type Quote, type QuoteQuery, type QuoteStatus } from '@yardline/domain/quote';
import { dayIn } from '@yardline/domain/time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { cappedCount, jsonb } from '../../db/expressions';
import { NEWEST_FIRST, paginate } from '../../db/paging';
import { numberCondition, searchCondition } from '../../db/search';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found } from '../../api-error';
import { readOwners } from './order-owner';
import { ownerOfPaper, ownOrSharedRecords, QUOTE_AND_INVOICE_COLUMNS, vatRate } from './order-paper';

type Row = Omit<Quote, Exclude<keyof Owned, 'org_id'> | 'actions'> & {
  currency: string | null;
  order_status: OrderStatus | null;
  is_renewable: boolean;
};
type Rows = SelectQueryBuilder<DB, 'quote', Row>;

/** Its last valid day has ended in its owner's time zone, but it is still stored as submitted. */
function hasLapsed(owners: readonly Pick<Owned, 'org_id' | 'timezone'>[]): RawBuilder<boolean> {
  const todays = Object.fromEntries(owners.map(({ org_id, timezone }) => [org_id, dayIn(timezone)]));
  return sql`(status = 'submitted' and valid_until < (${jsonb(todays)} ->> org_id::text)::date)`;
}

/** The list of statuses is redundant, but lets PostgreSQL use the partial index on them. */
const isExpired = (owners: Owned[]): RawBuilder<boolean> =>
  sql`(status in ('submitted', 'expired') and (status = 'expired' or ${hasLapsed(owners)}))`;

export const isPending = (owners: Owned[]): RawBuilder<boolean> =>
  sql`(is_undecided and not ${hasLapsed(owners)})`;

/** Once work has started, a supplier has nothing to answer or wait for. The owner can still reject such a quote. */
function isLiveFor({ actor }: Tx): RawBuilder<boolean> {
  if (actor.role !== 'external' || actor.org_type === 'customer') return sql.lit(true);
  return sql`(select status from work_order where id = order_id) is distinct from 'in_progress'`;
}

const isPendingFor = (tx: Tx, owners: Owned[]): RawBuilder<boolean> =>
  sql`(${isPending(owners)} and ${isLiveFor(tx)})`;

/** It ended without the owner's no: it expired, or its supplier withdrew it. */
export const endedUndecided = (owners: Owned[]): RawBuilder<boolean> =>
  sql`(${isExpired(owners)} or (withdrawn_at is not null and valid_until is not null))`;

const isRenewable = (owners: Owned[]): RawBuilder<boolean> =>
  sql`(${endedUndecided(owners)} and opens_order and (is_assigned_to_me(order_id) or not is_awarded(order_id))
    and not exists (
      select from quote later
      where later.order_id = quote.order_id and later.supplier_org_id = quote.supplier_org_id and later.serial > quote.serial))`;

function quotes({ db, actor }: Tx, owners: Owned[]): Rows {
  return db
    .selectFrom('quote')
    .select([
      ...QUOTE_AND_INVOICE_COLUMNS,
      vatRate,
      'supplier_org_id',
      'supplier_name',
      'valid_until',
      'notes',
      'withdrawn_at',
    ])
    .select([
      sql<QuoteStatus>`case when ${hasLapsed(owners)} then 'expired' else status end`.as('status'),
      sql<OrderStatus | null>`(select status from work_order where id = order_id)`.as('order_status'),
      (actor.role === 'external' ? isRenewable(owners) : sql.lit(false)).as('is_renewable'),
    ])
    .where('deleted_at', 'is', null);
}

function toQuote({ actor }: Tx, owners: Owned[], { order_status, is_renewable, ...row }: Row): Quote {
  const isSupplier = row.supplier_org_id === actor.org_id;
  const actions = quoteActions(row.status, {
    role: actor.role,
    isSupplier,
    orderStatus: order_status,
    isRenewable: is_renewable,
  });
  return { ...row, ...ownerOfPaper(owners, row), actions };
}

export async function readQuote(tx: Tx, id: string, column: 'id' | 'offer_id' = 'id'): Promise<Quote> {
  const owners = await readOwners(tx);
  const row = await quotes(tx, owners).where(column, '=', id).executeTakeFirst();
  return toQuote(tx, owners, found(row, 'Quote'));
}

export async function listQuotes(tx: Tx, filters: QuoteQuery): Promise<Page<Quote>> {
  const { status, pending, order_id, supplier_org_id, q } = filters;
  const owners = await readOwners(tx);
  let query = quotes(tx, owners).where(await ownOrSharedRecords(tx, 'quote'));
  if (status === 'expired') query = query.where(isExpired(owners));
  else if (status) query = query.where('status', '=', status).where((eb) => eb.not(hasLapsed(owners)));
  if (status === 'requested') query = query.where(isLiveFor(tx));
  if (pending !== undefined)
    query = query.where((eb) => (pending ? isPendingFor(tx, owners) : eb.not(isPendingFor(tx, owners))));
  if (filters.vehicle_id) query = query.where('vehicle_id', '=', filters.vehicle_id);
  if (order_id) query = query.where('order_id', '=', order_id);
  if (supplier_org_id) query = query.where('supplier_org_id', '=', supplier_org_id);
  if (filters.number) query = query.where(await numberCondition(tx, 'quote', filters.number));
  if (q) query = query.where(await searchCondition(tx, 'quote', q));
  const page = await paginate(query, NEWEST_FIRST, filters);
  return { ...page, items: page.items.map((row) => toQuote(tx, owners, row)) };
}

export async function countPendingQuotes(tx: Tx): Promise<number> {
  const owners = await readOwners(tx);
  const count = cappedCount(
    quotes(tx, owners)
      .where(await ownOrSharedRecords(tx, 'quote'))
      .where(isPendingFor(tx, owners)),
  );
  return (await tx.db.selectNoFrom(count.as('count')).executeTakeFirstOrThrow()).count;
}
