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

interface Claim {
  id: string;
  outcome: 'new' | 'repeat' | 'taken';
}

/**
 * Remembers the ids that a client chose, each with a digest of its parsed request. A phone may repeat a request after
 * an upgrade, so the digest of a given request must never change.
 */
async function claimIds(tx: Tx, kind: string, inputs: { id?: string }[]): Promise<Claim[]> {
  const named = inputs.filter(({ id }) => id);
  if (named.length === 0) return [];
  // `confirm` is left out, because a request is the same with or without it.
  const contents = named.map((input) =>
    JSON.stringify([kind, tx.actor.org_id, { ...input, confirm: undefined }]),
  );
  const digests = contents.map((content) => createHash('sha256').update(content).digest());
  const { rows } = await sql<Claim>`
    select id, claim_id(id, digest) as outcome
    from unnest(${named.map(({ id }) => id)}::uuid[], ${digests}::bytea[]) as claim (id, digest)`.execute(
    tx.db,
  );
  return rows;
}

/** A kind starts with the record's name, as in "note on <id>". */
function alreadySaved(kind: string, id: string): ApiError {
  const message = `This ${kind.split(' ')[0]} was already saved, with other details. Open it to change them.`;
  return new ApiError('conflict', message, { existing: { id, deleted: false } });
}

/** For a request that creates several records: the ids that were sent before. */
export async function findRepeats(tx: Tx, kind: string, inputs: { id?: string }[]): Promise<Set<string>> {
  const claims = await claimIds(tx, kind, inputs);
  const taken = claims.find(({ outcome }) => outcome === 'taken');
  if (taken) throw alreadySaved(kind, taken.id);
  return new Set(claims.filter(({ outcome }) => outcome === 'repeat').map(({ id }) => id));
}

function explainHiddenRecord(error: unknown): never {
  if (!(error instanceof ApiError) || error.body.code !== 'not_found') throw error;
  throw new ApiError(
    'conflict',
    'This id belongs to a record that was deleted, or that you cannot open. Start again.',
  );
}

/** Makes a create safe to send twice: the same id and content answer with the record and change nothing. */
export async function createOnce<Item extends { id: string }>(
  tx: Tx,
  { kind, input, insert, read }: Creation<Item>,
): Promise<Created<Item>> {
  const id = input.id ?? newId();
  const [claim] = await claimIds(tx, kind, [input]);
  if (claim?.outcome === 'taken') throw alreadySaved(kind, (await read(id).catch(explainHiddenRecord)).id);
  const isNew = claim?.outcome !== 'repeat';
  if (isNew) await insert(id);
  return { isNew, record: await read(id) };
}
