import type { TransportProblemKind } from '@yardline/domain/transport';
import type { EvidenceAnswer } from '@yardline/domain/transport-handovers';
import type { TransportProblemInput } from '@yardline/domain/transport-input';
import { v7 as newId } from 'uuid';
import { createOnce, type Created } from '../../db/create-once';
import { jsonb } from '../../db/expressions';
import type { EffectsTx, Tx } from '../../db/transaction';
import { demandWithinHourlyLimit } from '../accounts/hourly-limit';
import type { Events } from '../activity/events';
import { updateProblemFlag } from '../transports/notes';
import type { TransportRow } from '../transports/read';
import { findAuthor } from './author';
import { answerEvidence, lockLateJob, timeOnJob, type LateJob } from './job-past';
import { receiptFor } from './photo';
import type { Misfit, Step } from './step-store';

type Report = Omit<TransportProblemInput, 'kind'> & { kind: TransportProblemKind };

/** A report that needs no answer is resolved at its own time. */
export async function insertReport(
  job: LateJob,
  id: string,
  input: Report,
  isResolved = false,
): Promise<Events['transport.problem_reported']> {
  const { effects, stints } = job;
  const { row } = job.transport;
  const { db, actor } = effects;
  const { kind, note, photo_ids = [] } = input;
  await demandWithinHourlyLimit(effects, 'problems');
  const author = await findAuthor(effects, input.recorded_by, 'recorded_by');
  const at = timeOnJob(job, input.performed_at);
  const then = stints.find(({ ended_at }) => ended_at && ended_at > at);
  const carrierId = actor.role === 'external' ? actor.org_id : (then?.carrier_org_id ?? row.carrier_org_id);
  await db
    .insertInto('transport_problem')
    .values({
      id,
      org_id: row.org_id,
      transport_id: row.id,
      carrier_org_id: carrierId,
      kind,
      note,
      photo_ids,
      reported_at: at,
      resolved_at: isResolved ? at : null,
    })
    .execute();
  return { record: row, kind, note, at, author, carrierId };
}

export async function storeReport(job: LateJob, id: string, input: Report): Promise<void> {
  const report = await insertReport(job, id, input);
  await updateProblemFlag(job.effects, report.record.id);
  job.effects.emit({ type: 'transport.problem_reported', ...report });
}

/** A report may come from a phone's queue, so it is taken also when the job has ended or gone to another carrier. */
export async function reportProblem(
  tx: Tx,
  transportId: string,
  input: TransportProblemInput,
): Promise<Created<EvidenceAnswer>> {
  const job = await lockLateJob(tx, transportId);
  const { isNew, record } = await createOnce(tx, {
    kind: `note on ${transportId}`,
    input,
    insert: (id) => storeReport(job, id, input),
    read: (id) => receiptFor(job.effects, id, input.photo_ids ?? []),
  });
  return {
    isNew,
    record: await answerEvidence(tx, transportId, { ...record, standing: 'counts', reason: null }),
  };
}

/** Tells the planner of a handover that took no step. Of the carriers, only the one that made it sees this. */
export async function raiseMisfit(
  effects: EffectsTx,
  job: TransportRow,
  step: Pick<Step, 'kind' | 'at'>,
  { standing, text }: Misfit,
): Promise<void> {
  const carrierId = effects.actor.role === 'external' ? effects.actor.org_id : null;
  const offered_step = standing === 'unfit' ? jsonb({ kind: step.kind, at: step.at }) : null;
  const problem = { id: newId(), org_id: job.org_id, transport_id: job.id, carrier_org_id: carrierId };
  await effects.db
    .insertInto('transport_problem')
    .values({ ...problem, kind: 'handover', note: text, offered_step })
    .execute();
  await updateProblemFlag(effects, job.id);
  effects.emit({ type: 'transport.handover_misfit', record: job, text, carrierId });
}
