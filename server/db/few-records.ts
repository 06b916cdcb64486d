import { sql, type RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Actor } from './actor';
import type { Tx } from './transaction';

/** The columns that tie a record to a yard, a person or a carrier. Each has an index of its own. */
const TIES = {
  vehicle: { yard: ['location_id'] },
  transport: { yard: ['from_location_id', 'to_location_id'], carrier: ['carrier_org_id'] },
  work_order: { yard: ['location_id'], person: ['assignee_user_id'] },
  appointment: { yard: ['location_id'], person: ['user_id'] },
} satisfies Record<string, Ties>;

type TiedTable = keyof typeof TIES;
type Ties = Partial<Record<'yard' | 'person' | 'carrier', string[]>>;
/** The records in which any of these columns holds one of its values. */
type Reach = [column: string, values: string[]][];

const FEW_RECORDS = 1000;

/** Only ever a hint: a stale one makes a query slower, and never changes its answer. */
const holdsFew = new LRUCache<string, boolean>({ max: 10_000, ttl: 5 * 60_000 });

const tie = (columns: string[] = [], values: string[]): Reach => columns.map((column) => [column, values]);

/** All that the policies let this user read, where that is less than the whole organisation. */
function ownReach(actor: Actor, ties: Ties): Reach {
  if (actor.role === 'external') return tie(ties.carrier, [actor.org_id]);
  if (actor.role !== 'employee') return [];
  return [...tie(ties.yard, actor.location_ids), ...tie(ties.person, [actor.id])];
}

function idsWithin(table: TiedTable, reach: Reach): RawBuilder<unknown> {
  // Asked for one value, the planner expects a large share of the table and passes the index by. Not so for a range.
  const lookups = reach.map(
    ([column, values]) => sql`select id from unnest(${values}::uuid[]) as wanted, lateral (
      select id from ${sql.table(table)}
      where ${sql.ref(column)} between wanted and wanted and deleted_at is null offset 0) as tied`,
  );
  return sql.join(lookups, sql` union all `);
}

async function isFew({ db, actor }: Tx, table: TiedTable, reach: Reach, most: number): Promise<boolean> {
  if (reach.length === 0) return false;
  const key = [actor.id, table, reach, most].join();
  const hint = holdsFew.get(key);
  if (hint !== undefined) return hint;
  const { rows } = await sql`${idsWithin(table, reach)} offset ${sql.lit(most)} limit 1`.execute(db);
  holdsFew.set(key, rows.length === 0);
  return rows.length === 0;
}

/** A query for the ids of the live records that this user can read, unless there are more than `most`. */
export async function ownIdsIfFew(
  tx: Tx,
  table: TiedTable,
  most: number = FEW_RECORDS,
): Promise<RawBuilder<unknown> | undefined> {
  const reach = ownReach(tx.actor, TIES[table]);
  return (await isFew(tx, table, reach, most)) ? idsWithin(table, reach) : undefined;
}

/**
 * A list walks the organisation's records in its order until the page is full, and so walks them all for a user or a
 * yard that has only a few. This condition gathers those few first. It holds for every live record that the user can
 * read, at `yardId` if there is one.
 */
export async function gatheredIfFew(tx: Tx, table: TiedTable, yardId?: string): Promise<RawBuilder<boolean>> {
  const ties = TIES[table];
  for (const reach of [ownReach(tx.actor, ties), yardId ? tie(ties.yard, [yardId]) : []]) {
    if (await isFew(tx, table, reach, FEW_RECORDS)) {
      return sql`${sql.ref(`${table}.id`)} = any (array(${idsWithin(table, reach)}))`;
    }
  }
  return sql.lit(true);
}
