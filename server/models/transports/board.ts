import type { Page } from '@yardline/domain/fields';
import { LIMITS } from '@yardline/domain/limits';
import { dayBounds, dayIn } from '@yardline/domain/time';
import { isOpen, OPEN_TRANSPORT_STATUSES, TRANSPORT_ENDS, type Transport } from '@yardline/domain/transport';
import type { BoardCounts, BoardQuery, RecentPlace, TransportQuery } from '@yardline/domain/transport-board';
import { sql, type RawBuilder } from 'kysely';
import { DateTime } from 'luxon';
import { cappedCount } from '../../db/expressions';
import { ownRecords } from '../../db/own-records';
import type { JsonRecord } from '../../db/json-record';
import { paginate, type PageOrder } from '../../db/paging';
import { numberCondition, searchCondition } from '../../db/search';
import type { Tx } from '../../db/transaction';
import { awaitsConfirmation, hasAnyFlag } from './flags';
import { asAnswer, liveTransports, withFacts, type TransportSelection } from './read';

const EXACT_FILTERS = ['type', 'from_location_id', 'to_location_id', 'carrier_org_id', 'vehicle_id'] as const;
const PLACE_PARTS = ['address', 'location_id', 'contact_name', 'contact_phone'] as const;
/** A longer window sets the column `is_long`. */
const LONGEST_SHORT_WINDOW = { hours: 48 };
const IDS_IN_TRANSIT = sql`select id from transport where status = 'in_transit' and is_open and deleted_at is null`;
const RECENT_BOOKINGS = 200;
const MOST_RECENT_PLACES = 30;

interface Owner {
  id: string;
  timezone: string;
}

/** A carrier may drive for several owners, each with a "today" of its own. */
async function ownersOf({ actor, db }: Tx): Promise<Owner[]> {
  if (actor.role !== 'external') return [{ id: actor.org_id, timezone: actor.timezone }];
  return db.selectFrom('organisation').select(['id', 'timezone']).where('id', '<>', actor.org_id).execute();
}

/** The ids of the transports whose window overlaps a day, by default today. */
function idsOverlapping(owners: Owner[], day?: string): RawBuilder<unknown> {
  const bounds = owners.map(({ timezone }) => dayBounds(timezone, day ?? dayIn(timezone)));
  const since = bounds.map(({ start }) => start);
  const earliest = since.map((start) => DateTime.fromISO(start).minus(LONGEST_SHORT_WINDOW).toISO());
  const overlapping = sql`select id from transport where org_id = span.org and deleted_at is null
    and window_start < span.until and window_end > span.since`;
  return sql`select job.id
    from unnest(${owners.map(({ id }) => id)}::uuid[], ${earliest}::timestamptz[], ${since}::timestamptz[],
      ${bounds.map(({ end }) => end)}::timestamptz[]) as span (org, earliest, since, until),
    lateral (${overlapping} and window_start > span.earliest union all ${overlapping} and is_long) as job`;
}

/** The filters that apply to every count on the board. */
type Scope = Pick<BoardQuery, 'q' | 'number' | 'location_id' | (typeof EXACT_FILTERS)[number]>;
/** The filters that choose which part of the board is listed. */
type BoardFilter = Omit<BoardQuery, keyof Scope>;

async function inScope(tx: Tx, scope: Scope): Promise<TransportSelection> {
  let transports = liveTransports(tx).where(ownRecords(tx.actor, 'transport'));
  for (const column of EXACT_FILTERS) {
    const value = scope[column];
    if (value) transports = transports.where(column, '=', value);
  }
  const { number, location_id, q } = scope;
  if (number) transports = transports.where(await numberCondition(tx, 'transport', number));
  if (location_id) {
    transports = transports.where((eb) =>
      eb.or({ from_location_id: location_id, to_location_id: location_id }),
    );
  }
  return q ? transports.where(await searchCondition(tx, 'transport', q)) : transports;
}

function applyBoardFilter(
  scoped: TransportSelection,
  owners: Owner[],
  filter: BoardFilter,
): TransportSelection {
  const { status, open, today, attention, to_confirm, flag, day } = filter;
  const conditions: RawBuilder<boolean>[] = [];
  const filterBy = (wanted: boolean | undefined, condition: RawBuilder<boolean>): void => {
    if (wanted !== undefined) conditions.push(wanted ? condition : sql`not ${condition}`);
  };
  // Finding a day's ids first stops PostgreSQL from reading all history in the list's order.
  const isAmong = (ids: RawBuilder<unknown>): RawBuilder<boolean> =>
    sql`(transport.id = any (array(${ids})) ${status ? sql`` : sql`and transport.status <> 'cancelled'`})`;

  if (status) conditions.push(sql`transport.status = ${status}`);
  // Redundant, but lets PostgreSQL use the small indexes of open transports.
  if (status && isOpen(status)) conditions.push(sql`transport.is_open`);
  filterBy(open, sql`transport.is_open`);
  if (attention !== undefined) filterBy(attention, hasAnyFlag());
  // A job without a carrier would otherwise be neither true nor false.
  filterBy(to_confirm, sql`(transport.carrier_org_id is not null and ${awaitsConfirmation})`);
  if (flag) conditions.push(hasAnyFlag([flag]));
  if (day) conditions.push(isAmong(idsOverlapping(owners, day)));
  if (today !== undefined)
    filterBy(today, isAmong(sql`${idsOverlapping(owners)} union all ${IDS_IN_TRANSIT}`));
  return conditions.reduce((transports, condition) => transports.where(condition), scoped);
}

function directionOf({
  sort,
  status,
  open,
  today,
  attention,
  to_confirm,
  flag,
  day,
}: BoardFilter): PageOrder['direction'] {
  if (sort) return sort === 'earliest' ? 'asc' : 'desc';
  return open || today || attention || to_confirm || flag || day || (status && isOpen(status))
    ? 'asc'
    : 'desc';
}

export async function listTransports(tx: Tx, query: TransportQuery): Promise<Page<JsonRecord<Transport>>> {
  const owners = query.day || query.today !== undefined ? await ownersOf(tx) : [];
  const transports = applyBoardFilter(await inScope(tx, query), owners, query);
  const order = { by: ['window_start', 'id'], direction: directionOf(query) };
  const page = await paginate(withFacts(transports), order, query);
  return { ...page, items: page.items.map((row) => asAnswer(tx, row)) };
}

/** Null for a customer, who is never given a transport. */
export async function countTransportsToday(tx: Tx): Promise<number | null> {
  if (tx.actor.org_type === 'customer') return null;
  const today = cappedCount(applyBoardFilter(liveTransports(tx), await ownersOf(tx), { today: true }));
  return (await tx.db.selectNoFrom(today.as('count')).executeTakeFirstOrThrow()).count;
}

async function countByDay(
  tx: Tx,
  scoped: TransportSelection,
  owners: Owner[],
  filter: BoardFilter,
): Promise<BoardCounts['days']> {
  const direction = directionOf(filter);
  const firstRows = applyBoardFilter(scoped, owners, filter)
    .select(['org_id', 'window_start'])
    .orderBy('window_start', direction)
    .limit(sql.lit(LIMITS.count + 1));
  const rows = await tx.db
    .selectFrom(firstRows.as('first_rows'))
    .select(['org_id', sql<number[]>`array_agg(date_part('epoch', window_start) * 1000)`.as('starts')])
    .groupBy('org_id')
    .execute();

  // Days are worked out here, because PostgreSQL lacks some time zone names and reads others differently.
  const counts = new Map<string, number>();
  for (const { org_id, starts } of rows) {
    const timeZone = owners.find(({ id }) => id === org_id)?.timezone;
    // Swedish dates are ISO dates, and this is many times quicker than luxon.
    const { format } = new Intl.DateTimeFormat('sv', { timeZone });
    for (const day of starts.map(format)) counts.set(day, (counts.get(day) ?? 0) + 1);
  }
  const days = [...counts].map(([day, count]) => ({ day, count })).sort((a, b) => a.day.localeCompare(b.day));
  if (direction === 'desc') days.reverse();
  const isCutShort = days.reduce((sum, { count }) => sum + count, 0) > LIMITS.count;
  return isCutShort && days.length > 1 ? days.slice(0, -1) : days;
}

export async function countBoard(tx: Tx, query: BoardQuery): Promise<BoardCounts> {
  const owners = await ownersOf(tx);
  const scoped = await inScope(tx, query);
  const count = (filter: BoardFilter): RawBuilder<number> =>
    cappedCount(applyBoardFilter(scoped, owners, filter));
  const pills = await tx.db
    .selectNoFrom([
      count({ attention: true }).as('attention'),
      count({ today: true }).as('today'),
      count({ open: true }).as('open'),
      ...OPEN_TRANSPORT_STATUSES.map((status) => count({ status }).as(status)),
    ])
    .executeTakeFirstOrThrow();
  return { pills, days: await countByDay(tx, scoped, owners, query) };
}

export async function recentPlaces(tx: Tx): Promise<RecentPlace[]> {
  const bookings = await (
    await inScope(tx, {})
  )
    .select(TRANSPORT_ENDS.flatMap((end) => PLACE_PARTS.map((part) => `${end}_${part}` as const)))
    .orderBy('serial', 'desc')
    .limit(sql.lit(RECENT_BOOKINGS))
    .execute();
  const places = new Map<string, RecentPlace>();
  for (const booking of bookings) {
    for (const end of TRANSPORT_ENDS) {
      const place = {
        address: booking[`${end}_address`],
        location_id: booking[`${end}_location_id`],
        contact_name: booking[`${end}_contact_name`],
        contact_phone: booking[`${end}_contact_phone`],
      };
      const key = place.location_id ?? place.address.toLowerCase();
      const later = places.get(key);
      if (!later?.contact_name && !later?.contact_phone) places.set(key, place);
    }
  }
  return [...places.values()].slice(0, MOST_RECENT_PLACES);
}
