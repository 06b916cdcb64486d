import { may } from '@yardline/domain/permissions';
import type { TransportDetail } from '@yardline/domain/transport';
import type { CommentInput, ResolutionInput } from '@yardline/domain/transport-input';
import { sql } from 'kysely';
import { ApiError } from '../../api-error';
import { createOnce, type Created } from '../../db/create-once';
import type { EffectsTx, Tx } from '../../db/transaction';
import { demandWithinHourlyLimit } from '../accounts/hourly-limit';
import { lockTransport } from './lock';
import { readTransport } from './read';

// What people write about a transport: comments, and the end of its problems.

export async function addComment(tx: Tx, id: string, input: CommentInput): Promise<Created<TransportDetail>> {
  const { row } = await lockTransport(tx, id);
  async function insert(): Promise<void> {
    await demandWithinHourlyLimit(tx, 'comments');
    tx.emit({ type: 'transport.commented', record: row, note: input.note });
  }
  return createOnce(tx, { kind: `note on ${id}`, input, insert, read: () => readTransport(tx, id) });
}

/** This makes no new version, because a problem is no reason to refuse a colleague's edit. */
export async function updateProblemFlag({ db }: EffectsTx, id: string): Promise<void> {
  const open = sql<boolean>`exists (select from transport_problem where transport_id = ${id} and resolved_at is null)`;
  await db.updateTable('transport').set({ has_problem: open }).where('id', '=', id).execute();
}

/** Ends the open problems that the caller can see. With none, nothing happens. */
export async function resolveProblems(
  tx: Tx,
  id: string,
  { note }: ResolutionInput,
): Promise<TransportDetail> {
  const { row } = await lockTransport(tx, id);
  if (row.problem && !row.has_reported_problem && !may(tx.actor.role, 'planTransports'))
    throw new ApiError('forbidden', 'Only an admin or a planner can resolve a handover that does not fit');
  const resolved = await tx.db
    .updateTable('transport_problem')
    .set({ resolved_at: sql`now()` })
    .where('transport_id', '=', id)
    .where('resolved_at', 'is', null)
    .returning(['carrier_org_id', 'kind'])
    .execute();
  if (resolved.length > 0) {
    // A former carrier's problem may still be open, which the present carrier cannot see.
    await updateProblemFlag(tx.asEffects(row.org_id), id);
    const isOfFormerCarrier = resolved.some(
      ({ carrier_org_id, kind }) =>
        (carrier_org_id || kind === 'handover') && carrier_org_id !== row.carrier_org_id,
    );
    tx.emit({ type: 'transport.problem_resolved', record: row, note, isOfFormerCarrier });
  }
  return readTransport(tx, id);
}
