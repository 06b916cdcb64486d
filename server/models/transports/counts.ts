import { LIMITS } from '@yardline/domain/limits';
import { OPEN_TRANSPORT_STATUSES, TRANSPORT_FLAGS } from '@yardline/domain/transport';
import type { BoardCounts, BoardQuery, FlagCounts } from '@yardline/domain/transport-board';
import { sql, type RawBuilder } from 'kysely';
import { cappedCount } from '../../db/expressions';
import type { Tx } from '../../db/transaction';
import { applyBoardFilter, directionOf, inScope, ownersOf, type BoardFilter, type Owner } from './board';
import { hasAnyFlag } from './flags';
import { liveTransports, type TransportSelection } from './read';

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
    .select(['org_id', 'window_start', 'trip_id'])
    .orderBy('window_start', direction)
    .limit(sql.lit(LIMITS.count + 1));
  // The board lists a trip where its first car stands, so all its cars count for that day.
  const startOfRow = sql`case when trip_id is null then window_start
    else ${sql.raw(direction === 'asc' ? 'min' : 'max')}(window_start) over (partition by trip_id) end`;
  const listed = tx.db
    .selectFrom(firstRows.as('first_rows'))
    .select(['org_id', startOfRow.as('window_start')]);
  const rows = await tx.db
    .selectFrom(listed.as('listed'))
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

export function countFlags({ db }: Tx, transports: TransportSelection): Promise<FlagCounts> {
  const counts = TRANSPORT_FLAGS.map((flag) => cappedCount(transports.where(hasAnyFlag([flag]))).as(flag));
  return db.selectNoFrom(counts).executeTakeFirstOrThrow();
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
  const flags = query.attention ? await countFlags(tx, scoped) : undefined;
  return { pills, flags, days: await countByDay(tx, scoped, owners, query) };
}
