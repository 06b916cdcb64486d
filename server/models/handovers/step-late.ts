import { HANDOVER_DONE_LABELS } from '@yardline/domain/handover';
import { END_OF_STEP } from '@yardline/domain/transport';
import type { EvidenceAnswer, JobReceipt } from '@yardline/domain/transport-handovers';
import type { HandoverInput } from '@yardline/domain/transport-input';
import { v7 as newId } from 'uuid';
import { found, invalid } from '../../api-error';
import { createOnce } from '../../db/create-once';
import type { EffectsTx, Tx } from '../../db/transaction';
import type { Named } from '../activity/events';
import type { LockedTransport } from '../transports/lock';
import { carrierOf } from '../transports/read';
import { markDelivered, markLoaded, retimeStep } from '../transports/steps';
import { readIdentity } from '../vehicles/vehicle-identity';
import { settleVehicleAfter } from '../vehicles/vehicle-state';
import { findAuthor } from './author';
import { announceFindings } from './findings';
import { answerEvidence, lockLateJob, readStints, timeOnJob, type LateJob } from './job-past';
import { receiptFor } from './photo';
import { raiseMisfit } from './problem';
import { misfitOf } from './step-fit';
import { findSameStep } from './step-repeat';
import { storeStep, type Step } from './step-store';
import { reviewTransports } from './transport-review';

// A loading or delivery from a phone's queue. It is never refused because the plan has moved on.

/** A carrier's record is its own. One of our people's is for the carrier that they saw on the job. */
async function carrierFor(
  { effects, transport, stints }: LateJob,
  input: HandoverInput,
): Promise<Named | null> {
  const { db, actor } = effects;
  const isCarrier = actor.role === 'external';
  const id = input.carrier_org_id;
  const hadJob = isCarrier ? id === actor.org_id : stints.some(({ carrier_org_id }) => carrier_org_id === id);
  if (id && !hadJob) throw invalid('carrier_org_id', 'Name the carrier that this handover was made for');
  if (isCarrier) return { id: actor.org_id, name: actor.org_name };
  if (!id || id === transport.row.carrier_org_id) return carrierOf(transport.row);
  return db.selectFrom('organisation').select(['id', 'name']).where('id', '=', id).executeTakeFirstOrThrow();
}

function vehicleFor({ effects: { actor }, stints }: LateJob, named: string | undefined): string {
  const own = stints.filter(
    ({ carrier_org_id }) => actor.role !== 'external' || carrier_org_id === actor.org_id,
  );
  const stint = own.findLast(({ vehicle_id }) => !named || vehicle_id === named);
  if (!stint) throw invalid('vehicle_id', 'This vehicle was never on this job');
  return stint.vehicle_id;
}

/** The yard that the sender saw at that end of the job, if the job now has another. */
async function formerPlace(
  { effects, transport }: LateJob,
  input: HandoverInput,
): Promise<string | undefined> {
  const id = input.location_id;
  if (id === undefined || id === transport.row[`${END_OF_STEP[input.handover]}_location_id`])
    return undefined;
  if (id === null) return 'An address that is no longer on the job';
  const yard = await effects.db.selectFrom('location').select('name').where('id', '=', id).executeTakeFirst();
  if (!yard) throw invalid('location_id', 'Name the yard at that end of the job');
  return yard.name;
}

async function stepOf(job: LateJob, id: string, input: HandoverInput): Promise<Step> {
  const { handover: kind, ...evidence } = input;
  const { row } = job.transport;
  const vehicleId = vehicleFor(job, input.vehicle_id);
  const carrier = await carrierFor(job, input);
  // A proof without a time is of the step that was taken, if that was its own car's and carrier's.
  const isOwnJob = vehicleId === row.vehicle_id && (carrier?.id ?? null) === row.carrier_org_id;
  const taken = isOwnJob ? (kind === 'loading' ? row.loaded_at : row.delivered_at) : null;
  return {
    ...{ id, kind, evidence, vehicleId, carrier },
    at: timeOnJob(job, input.performed_at ?? taken ?? undefined),
    place: await formerPlace(job, input),
    author: await findAuthor(job.effects, input.recorded_by, 'recorded_by'),
    vehicle: vehicleId === row.vehicle_id ? row.vehicle : await readIdentity(job.effects, vehicleId),
  };
}

async function takeStep(
  { effects, transport }: LateJob,
  { kind, at, author, evidence }: Step,
): Promise<void> {
  const { loaded_at, delivered_at } = transport.row;
  if (kind === 'loading' && !loaded_at) return markLoaded(effects, transport, at, author);
  if (kind === 'delivery' && !delivered_at) return markDelivered(effects, transport, at, author);
  if (!evidence.performed_at) return;
  const isEarliest = await retimeStep(effects, transport, kind, at);
  effects.emit({ type: 'transport.step_repeated', record: transport.row, kind, at, author, isEarliest });
}

async function receiveStep(job: LateJob, step: Step): Promise<void> {
  const { effects, transport } = job;
  const { actor } = effects;
  const { number, loaded_at, booked_by } = transport.row;
  const misfit = misfitOf(transport.row, step, actor.role === 'external' ? actor.org_name : step.author.name);
  if (!misfit) await takeStep(job, step);
  await storeStep(effects, transport.row, step, misfit);
  if (misfit) await raiseMisfit(effects, transport.row, step, misfit);
  if (misfit?.standing === 'void') return;

  const since = loaded_at && loaded_at < step.at ? loaded_at : step.at;
  const { condition } = await reviewTransports(effects, step.vehicleId, since);
  const vehicle = { id: step.vehicleId, ...step.vehicle };
  const finding = {
    vehicle,
    where: `at the ${step.kind} of ${number}`,
    locationId: null,
    bookerId: booked_by,
  };
  announceFindings(effects, condition.changes.get(step.id), finding);
  const cause = `${number} ${HANDOVER_DONE_LABELS[step.kind].toLowerCase()}`;
  await settleVehicleAfter(effects, step.vehicleId, cause, step.at);
}

async function readReceipt(effects: EffectsTx, id: string): Promise<JobReceipt> {
  const query = effects.db.selectFrom('handover').select(['photo_ids', 'standing', 'remarks', 'deleted_at']);
  const { photo_ids, standing, remarks, deleted_at } = found(
    await query.where('id', '=', id).executeTakeFirst(),
    'Handover',
  );
  const receipt = await receiptFor(effects, id, photo_ids);
  return { ...receipt, standing: deleted_at ? 'withdrawn' : standing, reason: remarks.at(-1)?.text ?? null };
}

/** Without an id, the content tells a repeat from another record. */
async function receiveUnlessSame(job: LateJob, input: HandoverInput): Promise<string> {
  const step = await stepOf(job, newId(), input);
  const sameId = await findSameStep(job.effects, job.transport.row, step);
  if (!sameId) await receiveStep(job, step);
  return sameId ?? step.id;
}

/** A sender may repeat a record under the id that the server gave it. */
async function receiveUnderId(job: LateJob, id: string, input: HandoverInput): Promise<void> {
  const step = await stepOf(job, id, input);
  if ((await findSameStep(job.effects, job.transport.row, step)) !== id) await receiveStep(job, step);
}

/** For a caller that holds the lock of the present car. To lock the job's earlier cars after it could deadlock. */
export async function addProof(tx: Tx, transport: LockedTransport, input: HandoverInput): Promise<void> {
  const effects = tx.asEffects(transport.row.org_id);
  await receiveUnlessSame({ effects, transport, stints: await readStints(effects, transport.row) }, input);
}

export async function addHandover(
  tx: Tx,
  transportId: string,
  input: HandoverInput,
): Promise<EvidenceAnswer> {
  const job = await lockLateJob(tx, transportId);
  if (!input.id)
    return answerEvidence(
      tx,
      transportId,
      await readReceipt(job.effects, await receiveUnlessSame(job, input)),
    );
  const { record } = await createOnce(tx, {
    kind: `handover on ${transportId}`,
    input,
    insert: (id) => receiveUnderId(job, id, input),
    read: (id) => readReceipt(job.effects, id),
  });
  return answerEvidence(tx, transportId, record);
}
