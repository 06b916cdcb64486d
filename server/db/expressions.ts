import { LIMITS } from '@yardline/domain/limits';
import { searchReadings, type SearchTerms } from '@yardline/domain/search';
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

/** Whether these columns between them hold each word of a phrase, ignoring case and accents. It uses no index. */
export function mentions(columns: string | string[], phrase: string): RawBuilder<boolean> {
  const folded = [columns].flat().map((column) => sql`fold(${sql.ref(column)})`);
  return foldedTextHolds(sql`concat_ws(' ', ${sql.join(folded)})`, phrase);
}

/** The same, for a text that is folded already. `model` is that of the record's vehicle, if it has one. */
export function foldedTextHolds(
  text: RawBuilder<unknown>,
  phrase: string,
  model?: RawBuilder<unknown>,
): RawBuilder<boolean> {
  const tests = searchReadings(phrase).map((terms) => holdsTerms(text, terms, model));
  return sql`(${sql.join(tests, sql` or `)})`;
}

function holdsTerms(
  text: RawBuilder<unknown>,
  { words, lone }: SearchTerms,
  model?: RawBuilder<unknown>,
): RawBuilder<boolean> {
  const holds = (word: string): RawBuilder<boolean> =>
    sql`strpos(${text}, (select nullif(fold(${word}), ''))) > 0`;
  const isWordOfModel = (character: string): RawBuilder<boolean> =>
    model
      ? sql`(select fold(${character})) = any(string_to_array(translate(lower(${model}), '.-', '  '), ' '))`
      : sql.lit(false);
  const tests = [
    ...words.map(holds),
    ...lone.map(
      ({ character, pairs }) =>
        sql`(${sql.join([...pairs.map(holds), isWordOfModel(character)], sql` or `)})`,
    ),
  ];
  return tests.length > 0 ? sql`(${sql.join(tests, sql` and `)})` : sql.lit(false);
}

/** Counts a query's rows up to one past the limit, so that a large fleet costs no more than a small one. */
export function cappedCount<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  most: number = LIMITS.count,
): RawBuilder<number> {
  return sql`(select count(*) from ${query.clearSelect().limit(sql.lit(most + 1))} as counted)`;
}
