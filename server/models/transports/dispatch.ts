import { TRANSPORT_PROBLEM_LABELS, type TransportDetail } from '@yardline/domain/transport';
import { transportChanges } from '@yardline/domain/transport-changes';
import type {
  CommentInput,
  ConfirmInput,
  DeclineInput,
  ResolutionInput,
  TransportProblemInput,
} from '@yardline/domain/transport-input';
import { callSign } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { createOnce, type Created } from '../../db/create-once';
import type { Tx } from '../../db/transaction';
import { ApiError } from '../../api-error';
import { demandVersion } from '../accounts/permission';
import { driverValues, NO_CARRIER_DETAILS } from './edit';
import { demandAction, demandRole, lockTransport, saveTransport } from './lock';
import { noticeOf, record, recordChanges, withdrawalNotice } from './news';
import { getTransport, readRow, type TransportRow } from './read';

const QUOTED_LENGTH = 140;

/** A notice shows the start of what someone wrote. The timeline has all of it. */
function quoting(news: string, note: string | null | undefined): string {
  if (!note) return news;
  const characters = [...note];
  return `${news}: ${characters.slice(0, QUOTED_LENGTH).join('')}${characters.length > QUOTED_LENGTH ? '…' : ''}`;
}

function demandCarrier({ number, carrier_org_id }: TransportRow): void {
  if (!carrier_org_id) throw new ApiError('conflict', `${number} has no carrier`);
}

export async function confirmTransport(tx: Tx, id: string, input: ConfirmInput): Promise<TransportDetail> {
  const before = await lockTransport(tx, id);
  demandRole(tx, 'confirm');
  demandVersion(before.version, input.version, 'transport');
  demandCarrier(before);
  const values = driverValues(tx, before, input);
  if (!before.confirmed_at) {
    if (before.flags.includes('no_carrier'))
      throw new ApiError('conflict', `${before.carrier_name} is no longer connected`);
    demandAction(tx, before, 'confirm');
    values.confirmed_at = new Date().toISOString();
    if (before.status === 'requested')
      Object.assign(values, { status: 'scheduled', scheduled_at: values.confirmed_at });
  }
  if (Object.keys(values).length === 0) return getTransport(tx, id);

  await saveTransport(tx, id, values);
  const after = await readRow(tx, id);
  if (values.confirmed_at) {
    const notices = [noticeOf(after, `confirmed by ${after.carrier_name}: ${callSign(after.vehicle)}`)];
    await record(tx, after, { action: 'confirmed', summary: `Confirmed by ${after.carrier_name}`, notices });
  }
  await recordChanges(tx, before, after);
  return getTransport(tx, id);
}

export async function declineTransport(tx: Tx, id: string, { reason }: DeclineInput): Promise<void> {
  const before = await lockTransport(tx, id);
  demandRole(tx, 'decline');
  demandCarrier(before);
  demandAction(tx, before, 'decline');
  // The change hides the row from the carrier that makes it, which its own policy would refuse.
  await tx.asEffects(before.org_id, async () => {
    const declined = { carrier_org_id: null, declined_at: new Date().toISOString(), decline_reason: reason };
    await saveTransport(tx, id, { ...NO_CARRIER_DETAILS, ...declined });
    const after = await readRow(tx, id);
    await record(tx, before, {
      action: 'declined',
      summary: `Declined by ${before.carrier_name}`,
      changes: transportChanges(before, after),
      note: reason,
      notices: [
        noticeOf(after, quoting(`declined by ${before.carrier_name}`, reason)),
        withdrawalNotice(before),
      ],
    });
  });
}

/** Something written about a transport, which a repeat under the same id does not write twice. */
async function writeOnce(
  tx: Tx,
  id: string,
  input: CommentInput | TransportProblemInput,
  write: (transport: TransportRow, newId: string) => Promise<void>,
): Promise<Created<TransportDetail>> {
  const transport = await lockTransport(tx, id);
  return createOnce(tx, {
    kind: `note on ${id}`,
    input,
    insert: (newId) => write(transport, newId),
    read: () => getTransport(tx, id),
  });
}

export function addComment(tx: Tx, id: string, input: CommentInput): Promise<Created<TransportDetail>> {
  const { note } = input;
  return writeOnce(tx, id, input, (transport) => {
    const notices = [noticeOf(transport, quoting(`comment from ${tx.actor.name}`, note))];
    return record(tx, transport, { action: 'commented', summary: 'Comment', note, notices });
  });
}

/** Not a new version: a problem gives nobody's edit a reason to be refused. */
async function markProblem({ db }: Tx, id: string): Promise<void> {
  const open = sql<boolean>`exists (select from transport_problem where transport_id = ${id} and resolved_at is null)`;
  await db.updateTable('transport').set({ has_problem: open }).where('id', '=', id).execute();
}

export function reportProblem(
  tx: Tx,
  id: string,
  input: TransportProblemInput,
): Promise<Created<TransportDetail>> {
  const { kind, note } = input;
  return writeOnce(tx, id, input, async (transport, problemId) => {
    const { org_id, carrier_org_id } = transport;
    demandAction(tx, transport, 'report_problem');
    await tx.db
      .insertInto('transport_problem')
      .values({ id: problemId, org_id, transport_id: id, carrier_org_id, kind, note })
      .execute();
    await markProblem(tx, id);
    await record(tx, transport, {
      action: 'problem_reported',
      summary: `Problem: ${TRANSPORT_PROBLEM_LABELS[kind]}`,
      note,
      partner: carrier_org_id ?? 'all',
      notices: [noticeOf(transport, quoting(`has a problem. ${TRANSPORT_PROBLEM_LABELS[kind]}`, note))],
    });
  });
}

/** Ends the open problems that the caller can see. With none, nothing happens. */
export async function resolveProblems(
  tx: Tx,
  id: string,
  { note }: ResolutionInput,
): Promise<TransportDetail> {
  const transport = await lockTransport(tx, id);
  const resolved = await tx.db
    .updateTable('transport_problem')
    .set({ resolved_at: sql`now()` })
    .where('transport_id', '=', id)
    .where('resolved_at', 'is', null)
    .returning('carrier_org_id')
    .execute();
  if (resolved.length > 0) {
    // A former carrier's problem may still be open, out of the present one's sight.
    await tx.asEffects(transport.org_id, () => markProblem(tx, id));
    const wasRivals = resolved.some(
      ({ carrier_org_id }) => carrier_org_id && carrier_org_id !== transport.carrier_org_id,
    );
    const told = wasRivals ? { ...transport, carrier_org_id: null } : transport;
    const notices = [noticeOf(told, quoting('problem resolved', note))];
    await record(tx, told, { action: 'problem_resolved', summary: 'Problem resolved', note, notices });
  }
  return getTransport(tx, id);
}

export async function deleteTransport(tx: Tx, id: string): Promise<void> {
  const transport = await lockTransport(tx, id);
  demandAction(tx, transport, 'delete');
  await saveTransport(tx, id, { deleted_at: new Date().toISOString() });
  await record(tx, transport, { action: 'deleted', summary: 'Deleted', partner: null });
}
