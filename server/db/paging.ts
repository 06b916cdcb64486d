import type { Page, PageQuery } from '@yardline/domain/fields';
import { sql, type SelectQueryBuilder } from 'kysely';
import { DateTime } from 'luxon';
import { NIL } from 'uuid';
import * as z from 'zod';
import { invalid, type ApiError } from '../api-error';
import { isDatabaseError } from './database-error';
import type { Tx } from './transaction';

/** Columns that the query selects under their own names, that are never null and that end in a unique one. */
export interface PageOrder {
  by: readonly string[];
  direction: 'asc' | 'desc';
}

const cursorValues = z.array(z.union([z.string(), z.number()]));
const badCursor = (): ApiError => invalid('cursor', 'This cursor did not come from this list');

function readCursor(cursor: string, length: number): (string | number)[] {
  try {
    return cursorValues.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badCursor();
  }
}

const writeCursor = (keys: unknown[]): string => Buffer.from(JSON.stringify(keys)).toString('base64url');

/** One page by keyset, so that the thousandth page is as quick as the first. */
export async function paginate<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { by, direction }: PageOrder,
  { limit, cursor }: Pick<PageQuery, 'limit' | 'cursor'>,
): Promise<Page<Row>> {
  const columns = by.map((column) => sql.ref(column));
  let ordered = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    const last = sql.join(readCursor(cursor, by.length));
    ordered = ordered.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${last})`);
  }
  const rows: Row[] = await ordered
    // As a literal, so that PostgreSQL can keep one plan that knows how few rows are wanted.
    .limit(sql.lit(limit + 1))
    .execute()
    .catch((error: unknown) => {
      throw cursor && isDatabaseError(error) && error.code.startsWith('22') ? badCursor() : error;
    });
  if (rows.length <= limit) return { items: rows, next_cursor: null };

  const lastRow = rows[limit - 1] as Record<string, unknown>;
  const keys = by.map((column) => lastRow[column.slice(column.indexOf('.') + 1)]);
  return { items: rows.slice(0, limit), next_cursor: writeCursor(keys) };
}

export const NEWEST_FIRST: PageOrder = { by: ['created_at', 'id'], direction: 'desc' };

/**
 * Newest first, where each row is costly to try and hardly any may match. A page looks back a week at most, so it can
 * be short, or empty, and still have a next one.
 */
export async function paginateByWeek<Schema, Table extends keyof Schema, Row>(
  { db }: Tx,
  query: SelectQueryBuilder<Schema, Table, Row>,
  position: Pick<PageQuery, 'limit' | 'cursor'>,
): Promise<Page<Row>> {
  const until = position.cursor ? new Date(readCursor(position.cursor, 2)[0] ?? NaN) : new Date();
  const since = DateTime.fromJSDate(until).toUTC().minus({ weeks: 1 }).toISO();
  if (!since) throw badCursor();
  const { founded } = await db
    .selectFrom('organisation')
    .select((eb) => eb.fn.min('created_at').as('founded'))
    .executeTakeFirstOrThrow();
  if (Date.parse(since) < Date.parse(founded)) return paginate(query, NEWEST_FIRST, position);
  const page = await paginate(query.where(sql<boolean>`created_at >= ${since}`), NEWEST_FIRST, position);
  return { ...page, next_cursor: page.next_cursor ?? writeCursor([since, NIL]) };
}
