import type { EvidenceAnswer } from '@yardline/domain/transport-handovers';
import type { LeaveBehindInput } from '@yardline/domain/transport-input';
import { roleOnJob, stateAllows } from '@yardline/domain/transport-steps';
import { ApiError } from '../../api-error';
import { createOnce } from '../../db/create-once';
import type { Tx } from '../../db/transaction';
import { declineTransports, demandDeclinable } from '../transports/carrier';
import { lockTransport } from '../transports/lock';
import { demandRole } from '../transports/permission';
import { liveTransports } from '../transports/read';
import { answerEvidence, isOwnDrivers, lockLateJob, timeOnJob, type LateJob } from './job-past';
import { receiptFor } from './photo';
import { insertReport, storeReport } from './problem';

export async function declineTransport(tx: Tx, id: string, reason: string): Promise<void> {
  const transport = await lockTransport(tx, id);
  demandDeclinable(tx, transport.row);
  await declineTransports(tx.asEffects(transport.row.org_id), [transport], reason, 'one car');
}

/** Since that moment the job has had another car or carrier, so it is no longer the one that the driver left. */
function hasMovedOn({ transport: { row }, stints }: LateJob, at: string): boolean {
  return stints
    .filter(({ ended_at }) => ended_at && ended_at > at)
    .some(
      (stint) =>
        stint.vehicle_id !== row.vehicle_id ||
        (stint.carrier_org_id !== row.carrier_org_id &&
          (stint.carrier_org_id !== null || isOwnDrivers(stint))),
    );
}

/** If the job has moved on, the driver's word and photo become a problem for the planner. */
async function storeLeaving(tx: Tx, job: LateJob, id: string, input: LeaveBehindInput): Promise<void> {
  const { effects, transport, stints } = job;
  const { row } = transport;
  const isReadable = await liveTransports(tx).select('id').where('id', '=', row.id).executeTakeFirst();
  const drove = stints.some(({ driver_user_id }) => driver_user_id === tx.actor.id);
  if (!drove) demandRole(tx, row, 'decline');
  const isTheirs =
    isReadable &&
    roleOnJob(tx.actor, row) !== 'employee' &&
    !hasMovedOn(job, timeOnJob(job, input.performed_at));
  const report = { ...input, kind: 'left_behind', note: input.reason } as const;
  if (!isTheirs || !stateAllows(row, 'decline')) return storeReport(job, id, report);
  await insertReport(job, id, report, true);
  await declineTransports(effects, [transport], input.reason, 'left behind');
}

/** A decline from a phone's queue. The receipt is `unfit` when it came too late to take the car off the job. */
export async function leaveBehind(
  tx: Tx,
  transportId: string,
  input: LeaveBehindInput,
): Promise<EvidenceAnswer> {
  const job = await lockLateJob(tx, transportId);
  const { record } = await createOnce(tx, {
    kind: `note on ${transportId}`,
    input,
    insert: (id) => storeLeaving(tx, job, id, input),
    read: (id) => receiptFor(job.effects, id, input.photo_ids ?? []),
  });
  const problem = await job.effects.db
    .selectFrom('transport_problem')
    .select((eb) => eb('resolved_at', '=', eb.ref('reported_at')).as('was_taken'))
    .where('id', '=', record.id)
    .executeTakeFirst();
  if (!problem) throw new ApiError('conflict', 'This id belongs to another record');
  const tooLate = 'The job had changed, so the planner got this as a problem';
  const outcome = problem.was_taken
    ? ({ standing: 'counts', reason: null } as const)
    : ({ standing: 'unfit', reason: tooLate } as const);
  return answerEvidence(tx, transportId, { ...record, ...outcome });
}
