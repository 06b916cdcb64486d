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
  /** The parsed request. Its `confirm` is no part of its content. */
  input: { id?: string };
  insert: (id: string) => Promise<void>;
  read: (id: string) => Promise<Item>;
}

async function claim(tx: Tx, id: string, content: unknown): Promise<boolean> {
  const digest = createHash('sha256').update(JSON.stringify(content)).digest();
  const { rows } = await sql<{ outcome: string }>`select claim_id(${id}, ${digest}) as outcome`.execute(
    tx.db,
  );
  if (rows[0]?.outcome === 'taken') throw new ApiError('conflict', 'This id is in use for other content');
  return rows[0]?.outcome === 'new';
}

/** Makes a create safe to send twice: the same id and content answer with the record and change nothing. */
export async function createOnce<Item>(
  tx: Tx,
  { kind, input, insert, read }: Creation<Item>,
): Promise<Created<Item>> {
  const id = input.id ?? newId();
  const isNew = !input.id || (await claim(tx, id, [kind, tx.actor.org_id, { ...input, confirm: undefined }]));
  if (isNew) await insert(id);
  return { isNew, record: await read(id) };
}
