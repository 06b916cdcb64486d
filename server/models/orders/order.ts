import type { Page } from '@yardline/domain/fields';
import {
  isOpenOrder,
  orderActions,
  type Order,
  type OrderQuery,
  type OrderStanding,
  type Owned,
} from '@yardline/domain/order';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { cappedCount } from '../../db/expressions';
import { ownRecords } from '../../db/own-records';
import { paginate } from '../../db/paging';
import { numberCondition, searchCondition } from '../../db/search';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found } from '../../api-error';
import { ownerOf, readOwners } from './order-owner';
import { endedUndecided, isPending } from './quote';

type Row = Omit<Order, Exclude<keyof Owned, 'org_id'> | 'actions'> & {
  location_id: string | null;
  is_asked_to_quote: boolean;
};
type Rows = SelectQueryBuilder<DB, 'work_order', Row>;

export interface SeenOrder {
  order: Order;
  standing: OrderStanding;
}

const IS_ASSIGNED_TO_ME = sql<boolean>`is_assigned_to_me(work_order.id)`;

function orders({ db, actor }: Tx, owners: Owned[]): Rows {
  const query = db
    .selectFrom('work_order')
    .select(['work_order.id', 'work_order.org_id', 'number', 'vehicle_id', 'vehicle', 'title', 'description'])
    .select(['damages', 'due_date', 'status', 'version', 'work_order.created_at', 'updated_at'])
    .where('deleted_at', 'is', null);
  if (actor.role !== 'external') {
    return query.select([
      'location_id',
      'assignee_user_id',
      'assignee_org_id',
      sql<string | null>`coalesce(
        (select name from app_user where id = assignee_user_id),
        (select name from organisation where id = assignee_org_id))`.as('assignee_name'),
      sql.lit(false).as('is_asked_to_quote'),
    ]);
  }
  return query.select([
    sql<null>`null`.as('location_id'),
    sql<null>`null`.as('assignee_user_id'),
    sql<string | null>`case when ${IS_ASSIGNED_TO_ME} then (select my_org()) end`.as('assignee_org_id'),
    sql<null>`null`.as('assignee_name'),
    // A supplier whose quote was rejected may quote again until the order is assigned.
    // A supplier whose quote expired, or that withdrew it, may quote again until another quote is approved.
    sql<boolean>`exists (
      select from quote where order_id = work_order.id and supplier_org_id = (select my_org()) and opens_order
        and (${isPending(owners)} or work_order.status = 'open'
          or (${endedUndecided(owners)} and not is_awarded(order_id))))`.as('is_asked_to_quote'),
  ]);
}

function toSeenOrder(
  { actor }: Tx,
  owners: Owned[],
  { location_id, is_asked_to_quote, ...row }: Row,
): SeenOrder {
  const standing: OrderStanding = {
    role: actor.role,
    isAssignee: row.assignee_user_id === actor.id || row.assignee_org_id === actor.org_id,
    isAtOwnYard: actor.location_ids.some((id) => id === location_id),
    isAskedToQuote: is_asked_to_quote,
  };
  const assignee_name = row.assignee_org_id === actor.org_id ? actor.org_name : row.assignee_name;
  return {
    order: { ...row, assignee_name, ...ownerOf(owners, row), actions: orderActions(row.status, standing) },
    standing,
  };
}

export async function seeOrder(tx: Tx, id: string): Promise<SeenOrder> {
  const owners = await readOwners(tx);
  const row = await orders(tx, owners).where('id', '=', id).executeTakeFirst();
  return toSeenOrder(tx, owners, found(row, 'Order'));
}

export async function readOrder(tx: Tx, id: string): Promise<Order> {
  return (await seeOrder(tx, id)).order;
}

/** A partner's list starts from `order_partner`, so that the policy is not tried on all of the owner's orders. */
function listableOrders(tx: Tx, owners: Owned[]): Rows {
  if (tx.actor.role !== 'external') return orders(tx, owners);
  return orders(tx, owners).innerJoin('order_partner', 'order_partner.id', 'work_order.id') as Rows;
}

/** A supplier can still read an order that it has lost, but that order is no longer open for it. */
function isOpenFor({ actor }: Tx, owners: Owned[]): RawBuilder<boolean> {
  const isOpen = sql<boolean>`is_open = true`;
  if (actor.role !== 'external' || actor.org_type === 'customer') return isOpen;
  return sql`(${isOpen} and (${IS_ASSIGNED_TO_ME}
    or (work_order.status <> 'in_progress' and exists (
      select from quote where order_id = work_order.id and supplier_org_id = (select my_org()) and ${isPending(owners)}))
    or exists (select from share where target_id = work_order.id and share.org_id = (select my_org()) offset 0)))`;
}

export async function listOrders(tx: Tx, filters: OrderQuery): Promise<Page<Order>> {
  const { role, org_id } = tx.actor;
  const { open, assignee_user_id, assignee_org_id = org_id, q } = filters;
  // A partner may not see who else has an order, so it must not find out by filtering either.
  if (role === 'external' && (assignee_user_id || assignee_org_id !== org_id)) {
    return { items: [], next_cursor: null };
  }
  const owners = await readOwners(tx);
  const table = role === 'external' ? 'order_partner' : 'work_order';
  let query = listableOrders(tx, owners).where(ownRecords(tx.actor, table));
  for (const field of ['status', 'vehicle_id', 'assignee_user_id', 'due_date'] as const) {
    const value = filters[field];
    if (value !== undefined) query = query.where(field, '=', value);
  }
  if (filters.assignee_org_id) {
    query =
      role === 'external'
        ? query.where(IS_ASSIGNED_TO_ME)
        : query.where('assignee_org_id', '=', assignee_org_id);
  }
  // Redundant, but lets PostgreSQL use the small index of open orders.
  if (filters.status && isOpenOrder(filters.status)) query = query.where('is_open', '=', true);
  if (open !== undefined)
    query = query.where((eb) => (open ? isOpenFor(tx, owners) : eb.not(isOpenFor(tx, owners))));
  if (filters.number) query = query.where(await numberCondition(tx, 'work_order', filters.number));
  if (q) query = query.where(await searchCondition(tx, 'work_order', q));
  const page = await paginate(
    query,
    { by: [`${table}.created_at`, `${table}.id`], direction: 'desc' },
    filters,
  );
  return { ...page, items: page.items.map((row) => toSeenOrder(tx, owners, row).order) };
}

export async function countOpenOrders(tx: Tx): Promise<number> {
  // A count selects no columns, so only a partner's condition needs the owners.
  const owners = tx.actor.role === 'external' ? await readOwners(tx) : [];
  const count = cappedCount(listableOrders(tx, owners).where(isOpenFor(tx, owners)));
  return (await tx.db.selectNoFrom(count.as('count')).executeTakeFirstOrThrow()).count;
}
