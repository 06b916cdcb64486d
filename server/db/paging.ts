import type { Page, PageQuery } from '@yardline/domain/fields';
import { sql, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { invalid, type ApiError } from '../api-error';
import { isDatabaseError } from './database-error';

export interface PageOrder {
  /** The query must select these under their own names, or in its `json`. None may be null, and the last is unique. */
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

/** One page. Its cursor holds the last row's sort values, so the thousandth page is as quick as the first. */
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
    // A literal, so that the plan of a prepared statement knows how few rows are wanted.
    .limit(sql.lit(limit + 1))
    .execute()
    .catch((error: unknown) => {
      throw cursor && isDatabaseError(error) && error.code.startsWith('22') ? badCursor() : error;
    });
  if (rows.length <= limit) return { items: rows, next_cursor: null };

  const last = rows[limit - 1] as { json?: string };
  const lastRow = (last.json ? JSON.parse(last.json) : last) as Record<string, unknown>;
  const keys = by.map((column) => lastRow[column.slice(column.indexOf('.') + 1)]);
  return { items: rows.slice(0, limit), next_cursor: writeCursor(keys) };
}

export const NEWEST_FIRST: PageOrder = { by: ['created_at', 'id'], direction: 'desc' };
