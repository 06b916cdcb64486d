import { LIMITS } from '@yardline/domain/limits';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

/** The driver would send an array as a PostgreSQL array, not as JSON. */
export function jsonb<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** A moment as the API writes it, for JSON that PostgreSQL builds. Every session's zone is UTC. */
export function isoMoment(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Like `in`, but one statement however many values there are, none included. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** Whether a text holds a phrase, ignoring case, accents, spaces and hyphens. For small tables. */
export function mentions(column: string, phrase: string): RawBuilder<boolean> {
  return sql`strpos(fold(${sql.ref(column)}), (select nullif(fold(${phrase}), ''))) > 0`;
}

/** Hides a condition from the planner, which would guess that few rows meet it, and gather and sort them all. */
export function oftenTrue(condition: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`coalesce(${condition}, false)`;
}

/** For a list that a role's policies leave empty: PostgreSQL 15 would try every row to find that out. */
export function onlyIf(isAllowed: boolean): RawBuilder<boolean> {
  return sql.lit(isAllowed);
}

/** Counts a query's rows up to one past the limit, so that a large fleet costs no more than a small one. */
export function cappedCount<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  most: number = LIMITS.count,
): RawBuilder<number> {
  return sql`(select count(*) from ${query.clearSelect().limit(sql.lit(most + 1))} as counted)`;
}
