import type { TransportDetail } from '@yardline/domain/transport';
import type { CommentInput, ResolutionInput, TransportProblemInput } from '@yardline/domain/transport-input';
import { sql } from 'kysely';
import { createOnce, type Created } from '../../db/create-once';
import type { AnyTx, Tx } from '../../db/transaction';
import { lockTransport } from './lock';
import { demandAction } from './permission';
import { readTransport, type TransportRow } from './read';

// What people write about a transport: comments and problems.

/** A repeat under the same id writes nothing. */
async function writeOnce(
  tx: Tx,
  id: string,
  input: CommentInput | TransportProblemInput,
  write: (row: TransportRow, noteId: string) => Promise<void>,
): Promise<Created<TransportDetail>> {
  const { row } = await lockTransport(tx, id);
  const insert = (noteId: string): Promise<void> => write(row, noteId);
  return createOnce(tx, { kind: `note on ${id}`, input, insert, read: () => readTransport(tx, id) });
}

export function addComment(tx: Tx, id: string, input: CommentInput): Promise<Created<TransportDetail>> {
  return writeOnce(tx, id, input, async (record) =>
    tx.emit({ type: 'transport.commented', record, note: input.note }),
  );
}

/** This makes no new version, because a problem is no reason to refuse a colleague's edit. */
async function updateProblemFlag({ db }: AnyTx, id: string): Promise<void> {
  const open = sql<boolean>`exists (select from transport_problem where transport_id = ${id} and resolved_at is null)`;
  await db.updateTable('transport').set({ has_problem: open }).where('id', '=', id).execute();
}

export function reportProblem(
  tx: Tx,
  id: string,
  input: TransportProblemInput,
): Promise<Created<TransportDetail>> {
  const { kind, note } = input;
  return writeOnce(tx, id, input, async (row, problemId) => {
    const { org_id, carrier_org_id } = row;
    demandAction(tx, row, 'report_problem');
    await tx.db
      .insertInto('transport_problem')
      .values({ id: problemId, org_id, transport_id: id, carrier_org_id, kind, note })
      .execute();
    await updateProblemFlag(tx, id);
    tx.emit({ type: 'transport.problem_reported', record: row, kind, note });
  });
}

/** Ends the open problems that the caller can see. With none, nothing happens. */
export async function resolveProblems(
  tx: Tx,
  id: string,
  { note }: ResolutionInput,
): Promise<TransportDetail> {
  const { row } = await lockTransport(tx, id);
  const resolved = await tx.db
    .updateTable('transport_problem')
    .set({ resolved_at: sql`now()` })
    .where('transport_id', '=', id)
    .where('resolved_at', 'is', null)
    .returning('carrier_org_id')
    .execute();
  if (resolved.length > 0) {
    // A former carrier's problem may still be open, which the present carrier cannot see.
    await updateProblemFlag(tx.asEffects(row.org_id), id);
    const isOfFormerCarrier = resolved.some(
      ({ carrier_org_id }) => carrier_org_id && carrier_org_id !== row.carrier_org_id,
    );
    tx.emit({ type: 'transport.problem_resolved', record: row, note, isOfFormerCarrier });
  }
  return readTransport(tx, id);
}
