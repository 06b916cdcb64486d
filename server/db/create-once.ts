import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { ApiError } from '../api-error';
import type { Tx } from './transaction';

export interface Created<Item> {
  isNew: boolean;
  record: Item;
}

interface Creation<Item> {
  kind: string;
  input: { id?: string };
  insert: (id: string) => Promise<void>;
  read: (id: string) => Promise<Item>;
}

/**
 * Remembers the ids that a client chose, each with a digest of its parsed request, and answers those that were sent
 * before. A phone may repeat a request after an upgrade, so the digest of a given request must never change.
 */
export async function findRepeats(tx: Tx, kind: string, inputs: { id?: string }[]): Promise<Set<string>> {
  const named = inputs.filter(({ id }) => id);
  if (named.length === 0) return new Set();
  // `confirm` is left out, because a request is the same with or without it.
  const contents = named.map((input) =>
    JSON.stringify([kind, tx.actor.org_id, { ...input, confirm: undefined }]),
  );
  const digests = contents.map((content) => createHash('sha256').update(content).digest());
  const { rows } = await sql<{ id: string; outcome: 'new' | 'repeat' | 'taken' }>`
    select id, claim_id(id, digest) as outcome
    from unnest(${named.map(({ id }) => id)}::uuid[], ${digests}::bytea[]) as claim (id, digest)`.execute(
    tx.db,
  );
  if (rows.some(({ outcome }) => outcome === 'taken')) {
    throw new ApiError('conflict', 'This id is in use for other content');
  }
  return new Set(rows.filter(({ outcome }) => outcome === 'repeat').map(({ id }) => id));
}

/** Makes a create safe to send twice: the same id and content answer with the record and change nothing. */
export async function createOnce<Item>(
  tx: Tx,
  { kind, input, insert, read }: Creation<Item>,
): Promise<Created<Item>> {
  const id = input.id ?? newId();
  const isNew = !(await findRepeats(tx, kind, [input])).has(id);
  if (isNew) await insert(id);
  return { isNew, record: await read(id) };
}
