import { sql, type Expression } from 'kysely';
import type { AnyTx } from './transaction';

/**
 * Locks the records that a query names by `org_id` and `id`, until the transaction ends, and answers their ids.
 * These are advisory locks, which need no right to the record: a carrier can lock a vehicle that it cannot read.
 * They are taken in the order of their ids, so that two transactions cannot wait for each other.
 */
export async function lockSelected({ db }: AnyTx, records: Expression<unknown>): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id, pg_advisory_xact_lock(hashtextextended(org_id::text || id::text, 0))
    from ${records} as wanted order by id`.execute(db);
  return rows.map(({ id }) => id);
}

export async function lockRecords(tx: AnyTx, ownerId: string, ids: readonly string[]): Promise<void> {
  await lockSelected(tx, sql`(select ${ownerId}::uuid as org_id, unnest(${ids}::uuid[]) as id)`);
}
