import { sql, type Updateable } from 'kysely';
import { found } from '../../api-error';
import { isAnyOf } from '../../db/expressions';
import type { DB } from '../../db/tables';
import type { AnyTx } from '../../db/transaction';
import type { LockedTransport } from './lock';
import { rowsOf, type TransportRow, type TransportSelection } from './read';

type Column = keyof DB['transport'] & keyof TransportRow;
export type TransportValues = Pick<Updateable<DB['transport']>, Column>;

export interface Saved {
  before: TransportRow;
  record: TransportRow;
}

/** What a carrier agreed to no longer holds once the window or the route is another. */
export const NOT_AGREED = { confirmed_at: null, eta: null, loading_eta: null } satisfies TransportValues;

/** What was agreed with one carrier does not pass to the next. */
export const NO_CARRIER_DETAILS = {
  ...NOT_AGREED,
  driver_user_id: null,
  driver_name: null,
  driver_phone: null,
  truck: null,
} satisfies TransportValues;

export const NOT_DECLINED = { declined_at: null, decline_reason: null } satisfies TransportValues;

export const NO_TRIP = { trip_id: null, trip_number: null } satisfies TransportValues;

export function presentValues(row: TransportRow, columns: readonly Column[]): TransportValues {
  return Object.fromEntries(columns.map((column) => [column, row[column]]));
}

/**
 * Writes each transport's values as a new version, in one statement, and answers each as it was and as it is now. A
 * connection keeps a large plan for each set of columns, so a command should always give the same set:
 * `presentValues` fills in the rest.
 */
export async function saveTransports(
  { db }: AnyTx,
  transports: readonly LockedTransport[],
  valuesOf: (row: TransportRow, index: number) => TransportValues,
): Promise<Saved[]> {
  if (transports.length === 0) return [];
  const values = transports.map(({ row }, index) => valuesOf(row, index));
  const columns = [...new Set(values.flatMap((each) => Object.keys(each) as Column[]))].sort();
  const given = transports.map(({ row, nextVersion }, index) => ({
    ...presentValues(row, columns),
    ...values[index],
    id: row.id,
    version: nextVersion,
  }));
  const update = db
    .updateTable('transport')
    .from(sql`json_populate_recordset(null::transport, ${JSON.stringify(given)})`.as('given'))
    .set(Object.fromEntries([...columns, 'version'].map((column) => [column, sql.ref(`given.${column}`)])))
    .set({ updated_at: sql`now()` })
    .where(sql<boolean>`transport.id = given.id`)
    .where(
      isAnyOf(
        'transport.id',
        given.map(({ id }) => id),
      ),
    )
    .returningAll('transport');
  const saved = await rowsOf(
    db.with('transport', () => update).selectFrom('transport') as TransportSelection,
  );
  return transports.map((transport) => {
    const before = transport.row;
    transport.row = found(
      saved.find(({ id }) => id === before.id),
      'Transport',
    );
    return { before, record: transport.row };
  });
}

export async function saveTransport(
  tx: AnyTx,
  transport: LockedTransport,
  values: TransportValues,
): Promise<Saved> {
  return found((await saveTransports(tx, [transport], () => values))[0], 'Transport');
}
