import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from './expressions';
import type { Tx } from './transaction';

type SearchedTable = 'vehicle' | 'transport' | 'work_order' | 'quote' | 'invoice';

/**
 * The condition that a table's `search_key` holds a phrase. A rare phrase is looked up in an index
 * first; a common one fills a page soon enough in the list's own order.
 */
export async function searchCondition(
  tx: Tx,
  table: SearchedTable,
  phrase: string,
): Promise<RawBuilder<boolean>> {
  const { rows } = await sql<{
    ids: string[] | null;
  }>`select search_candidates(${table}, ${phrase}) as ids`.execute(tx.db);
  const ids = rows[0]?.ids;
  return ids
    ? isAnyOf(`${table}.id`, ids)
    : sql`strpos(${sql.ref(`${table}.search_key`)}, (select nullif(fold(${phrase}), ''))) > 0`;
}

/** The condition that a record has this number, which only the search index can find quickly. */
export async function numberCondition(
  tx: Tx,
  table: Exclude<SearchedTable, 'vehicle'>,
  number: string,
): Promise<RawBuilder<boolean>> {
  return sql`(${sql.ref(`${table}.number`)} = ${number} and ${await searchCondition(tx, table, number)})`;
}
