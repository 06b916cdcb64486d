import { fold } from '@yardline/domain/search';
import type { Page } from '@yardline/domain/fields';
import { dayBounds, dayIn } from '@yardline/domain/time';
import { isOpen, type Transport } from '@yardline/domain/transport';
import type { BoardQuery, TransportQuery } from '@yardline/domain/transport-board';
import { sql, type RawBuilder } from 'kysely';
import { DateTime } from 'luxon';
import { isAnyOf, mentions } from '../../db/expressions';
import { ownRecords } from '../../db/own-records';
import type { JsonRecord } from '../../db/json-record';
import { paginate, type PageOrder } from '../../db/paging';
import { numberCondition, searchCondition } from '../../db/search';
import type { Tx } from '../../db/transaction';
import { awaitsConfirmation, hasAnyFlag } from './flags';
import { asAnswer, liveTransports, withFacts, type TransportSelection } from './read';

const EXACT_FILTERS = [
  'type',
  'from_location_id',
  'to_location_id',
  'carrier_org_id',
  'driver_user_id',
  'trip_id',
  'vehicle_id',
] as const;
/** A longer window sets the column `is_long`. */
const LONGEST_SHORT_WINDOW = { hours: 48 };
const IDS_IN_TRANSIT = sql`select id from transport where status = 'in_transit' and is_open and deleted_at is null`;
/** A shorter phrase is more likely the start of a plate than of a carrier's name. */
const SHORTEST_CARRIER_SEARCH = 3;
const [FIRST_DAY, LAST_DAY] = ['1970-01-01', '2199-12-31'];

export const IS_LATE_DELIVERY = sql<boolean>`transport.delivered_at > transport.window_end`;
const OUTCOMES = {
  on_time: sql<boolean>`not ${IS_LATE_DELIVERY}`,
  late: IS_LATE_DELIVERY,
  damaged: sql<boolean>`transport.id in (select transport_id from transport_damage where outcome = 'carrier')`,
};

export interface Owner {
  id: string;
  timezone: string;
}

/** A carrier may drive for several owners, each with a "today" of its own. */
export async function ownersOf({ actor, db }: Tx): Promise<Owner[]> {
  if (actor.role !== 'external') return [{ id: actor.org_id, timezone: actor.timezone }];
  return db.selectFrom('organisation').select(['id', 'timezone']).where('id', '<>', actor.org_id).execute();
}

function periodIn(zone: string, firstDay: string, lastDay: string): { start: string; end: string } {
  return { start: dayBounds(zone, firstDay).start, end: dayBounds(zone, lastDay).end };
}

/** The condition that a transport's moments meet a period, which each owner has in its own zone. */
function inPeriod(
  owners: Owner[],
  [firstDay = FIRST_DAY, lastDay = LAST_DAY]: (string | undefined)[],
  meets: (start: string, end: string) => RawBuilder<boolean>,
): RawBuilder<boolean> {
  const ofOwners = owners.map(({ id, timezone }) => {
    const { start, end } = periodIn(timezone, firstDay, lastDay);
    return sql`(transport.org_id = ${id} and ${meets(start, end)})`;
  });
  return sql`(${sql.join([...ofOwners, sql`false`], sql` or `)})`;
}

const overlaps = (start: string, end: string): RawBuilder<boolean> =>
  sql`transport.window_start < ${end} and transport.window_end > ${start}
    and (transport.window_start > ${DateTime.fromISO(start).minus(LONGEST_SHORT_WINDOW).toISO()} or transport.is_long)`;

const isDeliveredIn = (start: string, end: string): RawBuilder<boolean> =>
  sql`transport.delivered_at >= ${start} and transport.delivered_at < ${end}`;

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
type Scope = Pick<
  BoardQuery,
  'q' | 'number' | 'location_id' | 'without_carrier' | (typeof EXACT_FILTERS)[number]
>;
/** The filters that choose which part of the board is listed. */
export type BoardFilter = Omit<BoardQuery, keyof Scope>;

/** A carrier's name is not in a transport's search key, because the carrier can change it. */
async function matchesSearch(tx: Tx, q: string): Promise<RawBuilder<boolean>> {
  const holdsWords = await searchCondition(tx, 'transport', q);
  if (tx.actor.role === 'external' || fold(q).length < SHORTEST_CARRIER_SEARCH) return holdsWords;
  const named = tx.db
    .selectFrom('organisation')
    .select('id')
    .where('type', '<>', 'owner')
    .where(mentions(['name'], q));
  const carrierIds = (await named.execute()).map(({ id }) => id);
  return carrierIds.length > 0
    ? sql`(${holdsWords} or ${isAnyOf('transport.carrier_org_id', carrierIds)})`
    : holdsWords;
}

export async function inScope(tx: Tx, scope: Scope): Promise<TransportSelection> {
  let transports = liveTransports(tx).where(ownRecords(tx.actor, 'transport'));
  for (const column of EXACT_FILTERS) {
    const value = scope[column];
    if (value) transports = transports.where(column, '=', value);
  }
  const { number, location_id, without_carrier, q } = scope;
  if (without_carrier !== undefined)
    transports = transports.where('carrier_org_id', without_carrier ? 'is' : 'is not', null);
  if (number) transports = transports.where(await numberCondition(tx, 'transport', number));
  if (location_id) {
    transports = transports.where((eb) =>
      eb.or({ from_location_id: location_id, to_location_id: location_id }),
    );
  }
  return q ? transports.where(await matchesSearch(tx, q)) : transports;
}

export function applyBoardFilter(
  scoped: TransportSelection,
  owners: Owner[],
  filter: BoardFilter,
): TransportSelection {
  const { status, open, today, attention, to_confirm, flag, day } = filter;
  const { from, to, delivered_from, delivered_to, outcome } = filter;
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
  if (from || to) conditions.push(inPeriod(owners, [from, to], overlaps));
  if ((from || to) && !status) conditions.push(sql`transport.status <> 'cancelled'`);
  if (delivered_from || delivered_to)
    conditions.push(inPeriod(owners, [delivered_from, delivered_to], isDeliveredIn));
  if (outcome) conditions.push(OUTCOMES[outcome]);
  if (today !== undefined)
    filterBy(today, isAmong(sql`${idsOverlapping(owners)} union all ${IDS_IN_TRANSIT}`));
  return conditions.reduce((transports, condition) => transports.where(condition), scoped);
}

export function directionOf({
  sort,
  status,
  open,
  today,
  attention,
  to_confirm,
  flag,
  day,
  from,
}: BoardFilter): PageOrder['direction'] {
  if (sort) return sort === 'earliest' ? 'asc' : 'desc';
  return open || today || attention || to_confirm || flag || day || from || (status && isOpen(status))
    ? 'asc'
    : 'desc';
}

export const boardOrder = (query: BoardQuery): PageOrder => ({
  by: ['window_start', 'id'],
  direction: directionOf(query),
});

export async function filteredTransports(tx: Tx, query: BoardQuery): Promise<TransportSelection> {
  const { day, today, from, to, delivered_from, delivered_to } = query;
  const needsZones = [day, today, from, to, delivered_from, delivered_to].some(
    (filter) => filter !== undefined,
  );
  const owners = needsZones ? await ownersOf(tx) : [];
  return applyBoardFilter(await inScope(tx, query), owners, query);
}

export async function listTransports(tx: Tx, query: TransportQuery): Promise<Page<JsonRecord<Transport>>> {
  const page = await paginate(withFacts(await filteredTransports(tx, query)), boardOrder(query), query);
  return { ...page, items: page.items.map((row) => asAnswer(tx, row)) };
}
