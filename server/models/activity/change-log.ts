import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';

const DAY_MS = 86_400_000;
const POSITION_LASTS_DAYS = 4;
/** A day longer, because a change is dated by the start of its transaction. */
const KEPT_DAYS = POSITION_LASTS_DAYS + 1;

/** How far one user has followed the table `change_log`. */
export interface Position {
  /** PostgreSQL's list of the transactions that had committed. */
  snapshot: string;
  /** A digest of the database, and the run of it, that the snapshot belongs to. */
  history: string;
  /** A digest of who the user was to the row policies. */
  rights: string;
  /** The ends of the ids of the user's yards and owners. They are apart, because gaining one takes nothing away. */
  reach: string[];
  at: number;
}

const digest = (text: RawBuilder<unknown>): RawBuilder<string> =>
  sql`left(encode(sha256(convert_to(${text}, 'UTF8')), 'base64'), 8)`;

function selectPosition({ db }: Tx): SelectQueryBuilder<DB, never, Position> {
  const rights = sql`concat_ws(' ', my_id(), my_role(), i_only_drive(), i_manage_users())`;
  const reach = sql<
    string[]
  >`array(select right(id::text, 8) from unnest(my_owners() || my_locations()) as id)`;
  return db.selectNoFrom([
    sql<string>`pg_current_snapshot()::text`.as('snapshot'),
    digest(sql`change_history()`).as('history'),
    digest(rights).as('rights'),
    reach.as('reach'),
    sql<number>`(extract(epoch from now()) * 1000)::bigint`.as('at'),
  ]);
}

/** Read it before the records. A write in between is then reported twice, and never missed. */
export function readPosition(tx: Tx): Promise<Position> {
  return selectPosition(tx).executeTakeFirstOrThrow();
}

/** The tables for which `writtenSince` and `maybeLostSince` have any id. */
export interface ChangedTables {
  written: string[];
  maybeLost: string[];
}

/** Both in one statement, which is all that a poll takes when nothing has changed. */
export async function readPositionAndTables(
  tx: Tx,
  since: Position | undefined,
): Promise<{ now: Position; tables: ChangedTables }> {
  const { tables, ...now } = await selectPosition(tx)
    .select(sql<ChangedTables>`tables_changed_since(${since?.snapshot ?? null})`.as('tables'))
    .executeTakeFirstOrThrow();
  return { now, tables };
}

/** Why the changes between two positions do not tell the whole story, or null if they do. */
export function gapBetween(earlier: Position | undefined, now: Position): 'rights' | 'cursor' | null {
  if (!earlier) return 'cursor';
  if (earlier.rights !== now.rights || earlier.reach.some((id) => !now.reach.includes(id))) return 'rights';
  const isTooOld = now.at - earlier.at > POSITION_LASTS_DAYS * DAY_MS;
  return isTooOld || earlier.history !== now.history || now.reach.length > earlier.reach.length
    ? 'cursor'
    : null;
}

/** A query for the ids of a table's rows that were written since a position, whoever may read them. */
export function writtenSince({ snapshot }: Position, table: string): RawBuilder<{ id: string }> {
  return sql`select id from written_since(${snapshot}, ${sql.lit(table)})`;
}

/** The same for those that may have been taken from the caller. */
export function maybeLostSince({ snapshot }: Position, table: string): RawBuilder<{ id: string }> {
  return sql`select id from maybe_lost_since(${snapshot}, ${sql.lit(table)})`;
}

export async function clearOldChanges(database: Database): Promise<void> {
  await database.asDatabaseAdmin((client) =>
    client.query(
      `delete from change_log where ctid = any (array(
         select ctid from change_log where created_at < now() - make_interval(days => $1)
         limit 200000 for update skip locked))`,
      [KEPT_DAYS],
    ),
  );
}
