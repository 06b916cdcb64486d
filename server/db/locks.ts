import { sql, type Expression } from 'kysely';
import type { AnyTx } from './transaction';

/** A transaction that needs both kinds takes all its vehicles first, in one call. */
type LockKind = 'vehicle' | 'order';

/**
 * Locks the records that a query names by `org_id` and `id`, until the transaction ends, and answers their ids.
 * These are advisory locks, which need no right to the record: a carrier can lock a vehicle that it cannot read.
 * They are taken in the order of their ids, so that two such calls cannot wait for each other.
 */
export async function lockSelected(
  { db }: AnyTx,
  kind: LockKind,
  records: Expression<unknown>,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id, pg_advisory_xact_lock(hashtextextended(${kind} || org_id::text || id::text, 0))
    from ${records} as wanted order by id`.execute(db);
  return rows.map(({ id }) => id);
}

export async function lockRecords(
  tx: AnyTx,
  kind: LockKind,
  ownerId: string,
  ids: readonly string[],
): Promise<void> {
  await lockSelected(tx, kind, sql`(select ${ownerId}::uuid as org_id, unnest(${ids}::uuid[]) as id)`);
}
