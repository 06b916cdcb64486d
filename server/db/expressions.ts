import { LIMITS } from '@yardline/domain/limits';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

/** The driver would send an array as a PostgreSQL array, not as JSON. */
export function jsonb<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** A timestamp as the API writes it, for JSON that PostgreSQL builds. Every session's zone is UTC. */
export function isoMoment(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Like `in`, but the SQL is the same for any number of values, including none. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** Whether a text holds a phrase, ignoring case, accents, spaces and hyphens. It uses no index. */
export function mentions(column: string, phrase: string): RawBuilder<boolean> {
  return foldedTextHolds(sql`fold(${sql.ref(column)})`, phrase);
}

/** The same, for a text that is folded already. */
export function foldedTextHolds(text: RawBuilder<unknown>, phrase: string): RawBuilder<boolean> {
  return sql`strpos(${text}, (select nullif(fold(${phrase}), ''))) > 0`;
}

/** Counts a query's rows up to one past the limit, so that a large fleet costs no more than a small one. */
export function cappedCount<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  most: number = LIMITS.count,
): RawBuilder<number> {
  return sql`(select count(*) from ${query.clearSelect().limit(sql.lit(most + 1))} as counted)`;
}
