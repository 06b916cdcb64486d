import { searchReadings } from '@yardline/domain/search';
import { sql, type RawBuilder } from 'kysely';
import { foldedTextHolds, isAnyOf } from './expressions';
import type { Tx } from './transaction';

type SearchedTable = 'vehicle' | 'transport' | 'work_order' | 'quote' | 'invoice' | 'notification';

function modelOf(table: SearchedTable | 'activity'): RawBuilder<unknown> | undefined {
  if (table === 'notification' || table === 'activity') return undefined;
  return table === 'vehicle' ? sql.ref('vehicle.model') : sql`(${sql.ref(`${table}.vehicle`)} ->> 'model')`;
}

/** Tests each row's `search_key` for the words of a phrase, without an index. */
export function holdsPhrase(table: SearchedTable | 'activity', phrase: string): RawBuilder<boolean> {
  return foldedTextHolds(sql.ref(`${table}.search_key`), phrase, modelOf(table));
}

/**
 * The condition that a table's `search_key` holds each word of a phrase. A rare phrase is looked up in the search
 * index first. For a common phrase the list tests its rows in order, which soon fills a page.
 */
export async function searchCondition(
  tx: Tx,
  table: SearchedTable,
  phrase: string,
): Promise<RawBuilder<boolean>> {
  const readings = searchReadings(phrase);
  const lookups = readings.map(
    ({ words }) => sql`select search_candidates(${table}, ${words}::text[]) as ids`,
  );
  const { rows } = await sql<{ ids: string[] | null }>`${sql.join(lookups, sql` union all `)}`.execute(tx.db);
  if (rows.some(({ ids }) => !ids)) return holdsPhrase(table, phrase);
  const isCandidate = isAnyOf(
    `${table}.id`,
    rows.flatMap(({ ids }) => ids ?? []),
  );
  const hasLone = readings.some(({ lone }) => lone.length > 0);
  return hasLone ? sql`(${isCandidate} and ${holdsPhrase(table, phrase)})` : isCandidate;
}

/** The condition that a record has this number, which only the search index can find quickly. */
export async function numberCondition(
  tx: Tx,
  table: Exclude<SearchedTable, 'vehicle' | 'notification'>,
  number: string,
): Promise<RawBuilder<boolean>> {
  return sql`(${sql.ref(`${table}.number`)} = ${number} and ${await searchCondition(tx, table, number)})`;
}
