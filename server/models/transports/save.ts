import { sql, type Updateable } from 'kysely';
import { found } from '../../api-error';
import type { DB } from '../../db/tables';
import type { AnyTx } from '../../db/transaction';
import type { LockedTransport } from './lock';
import { rowsOf, type TransportRow, type TransportSelection } from './read';

export type TransportValues = Updateable<DB['transport']>;

/** What was agreed with one carrier does not pass to the next. */
export const NO_CARRIER_DETAILS = {
  confirmed_at: null,
  driver_name: null,
  driver_phone: null,
  truck: null,
  eta: null,
} satisfies TransportValues;

export const NOT_DECLINED = { declined_at: null, decline_reason: null } satisfies TransportValues;

export function presentValues(
  row: TransportRow,
  columns: readonly (keyof TransportValues & keyof TransportRow)[],
): TransportValues {
  return Object.fromEntries(columns.map((column) => [column, row[column]]));
}

/**
 * Writes the values as a new version, and answers the transport as it was and as it is now. A connection keeps a large
 * plan for each set of columns, so a command should always give the same set: `presentValues` fills in the rest.
 */
export async function saveTransport(
  { db }: AnyTx,
  transport: LockedTransport,
  values: TransportValues,
): Promise<{ before: TransportRow; record: TransportRow }> {
  const before = transport.row;
  const update = db
    .updateTable('transport')
    .set({ ...values, version: transport.nextVersion, updated_at: sql`now()` })
    .where('id', '=', before.id)
    .returningAll();
  const [saved] = await rowsOf(
    db.with('transport', () => update).selectFrom('transport') as TransportSelection,
  );
  transport.row = found(saved, 'Transport');
  return { before, record: transport.row };
}
