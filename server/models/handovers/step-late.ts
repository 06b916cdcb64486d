import { END_OF_STEP, type TransportDetail } from '@yardline/domain/transport';
import type { EvidenceAnswer, JobReceipt } from '@yardline/domain/transport-handovers';
import { isDistinct, type HandoverInput } from '@yardline/domain/transport-input';
import type { HandoverBatchInput } from '@yardline/domain/trip-input';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { found, invalid } from '../../api-error';
import { findRepeats } from '../../db/create-once';
import { isAnyOf } from '../../db/expressions';
import type { EffectsTx, Tx } from '../../db/transaction';
import type { Named } from '../activity/events';
import type { LockedTransport } from '../transports/lock';
import { asDetail, carrierOf, liveTransports, rowsOf } from '../transports/read';
import { readIdentity } from '../vehicles/vehicle-identity';
import { findAuthor } from './author';
import {
  answerEvidence,
  isOwnDrivers,
  lockLateJob,
  lockLateJobs,
  readStints,
  timeOnJob,
  type LateJob,
} from './job-past';
import { applySteps } from './step-effects';
import { misfitOf, readLastJourneys } from './step-fit';
import { findSameStep } from './step-repeat';
import { storeSteps, type Step } from './step-store';

// A loading or delivery from a phone's queue. It is never refused because the plan has moved on.

/** A carrier's record is its own. One of our people's is for the carrier, or own driver, that they saw on the job. */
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
  if (id === null && stints.some(isOwnDrivers)) return null;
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
    ...{ id, kind, evidence, vehicleId, carrier, transport: job.transport },
    at: timeOnJob(job, input.performed_at ?? taken ?? undefined),
    place: await formerPlace(job, input),
    author: await findAuthor(job.effects, input.recorded_by, 'recorded_by'),
    vehicle: vehicleId === row.vehicle_id ? row.vehicle : await readIdentity(job.effects, vehicleId),
  };
}

async function receiveSteps(effects: EffectsTx, arrived: Step[]): Promise<void> {
  const { actor } = effects;
  const lastJourneys = await readLastJourneys(effects, arrived);
  const steps = arrived.map((step) => ({
    ...step,
    misfit: misfitOf(step, actor.role === 'external' ? actor.org_name : step.author.name, lastJourneys),
  }));
  await applySteps(effects, steps, storeSteps);
}

/** In the order of `ids`. */
async function readReceipts({ db }: EffectsTx, ids: string[]): Promise<JobReceipt[]> {
  const stored = await db
    .selectFrom('handover')
    .select(['id', 'standing', 'remarks', 'deleted_at'])
    .select(
      sql<
        string[]
      >`array(select unnest(photo_ids) except select id from photo where id = any (photo_ids))`.as(
        'missing_photo_ids',
      ),
    )
    .where(isAnyOf('id', ids))
    .execute();
  return ids.map((id) => {
    const { standing, remarks, deleted_at, missing_photo_ids } = found(
      stored.find((each) => each.id === id),
      'Handover',
    );
    return {
      id,
      missing_photo_ids,
      standing: deleted_at ? 'withdrawn' : standing,
      reason: remarks.at(-1)?.text ?? null,
    };
  });
}

/** Without an id, the content tells a repeat from another record. */
async function receiveUnlessSame(job: LateJob, input: HandoverInput): Promise<string> {
  const step = await stepOf(job, newId(), input);
  const sameId = await findSameStep(job.effects, job.transport.row, step);
  if (!sameId) await receiveSteps(job.effects, [step]);
  return sameId ?? step.id;
}

/** For a caller that holds the lock of the present car. To lock the job's earlier cars after it could deadlock. */
export async function addProof(tx: Tx, transport: LockedTransport, input: HandoverInput): Promise<void> {
  const { row } = transport;
  const effects = tx.asEffects(row.org_id);
  await receiveUnlessSame({ effects, transport, stints: (await readStints(effects, [row.id]))(row) }, input);
}

/** The handovers of one stop, which take as many statements for eight cars as for one. */
async function addHandovers(tx: Tx, { handovers }: HandoverBatchInput): Promise<JobReceipt[]> {
  const ids = handovers.map(({ id }) => id);
  const jobs = await lockLateJobs(
    tx,
    handovers.map(({ transport_id }) => transport_id),
  );
  const repeats = await findRepeats(tx, 'handover', handovers);
  const { effects } = found(jobs[0], 'Transport');
  const stored = await effects.db.selectFrom('handover').select('id').where(isAnyOf('id', ids)).execute();
  const steps: Step[] = [];
  for (const [index, { transport_id, ...input }] of handovers.entries()) {
    const job = found(jobs[index], 'Transport');
    if (repeats.has(input.id)) continue;
    const step = await stepOf(job, input.id, input);
    // A sender may repeat a record under the id that the server gave it.
    const isStored =
      stored.some(({ id }) => id === step.id) &&
      (await findSameStep(effects, job.transport.row, step)) === step.id;
    if (!isStored) steps.push(step);
  }
  if (!isDistinct(steps.map(({ vehicleId }) => vehicleId)))
    throw invalid('handovers', 'A vehicle is listed twice');
  await receiveSteps(effects, steps);
  return readReceipts(effects, ids);
}

export async function addStop(
  tx: Tx,
  input: HandoverBatchInput,
): Promise<{ receipts: JobReceipt[]; transports: TransportDetail[] }> {
  const receipts = await addHandovers(tx, input);
  const ids = input.handovers.map(({ transport_id }) => transport_id);
  const rows = await rowsOf(liveTransports(tx).where(isAnyOf('id', ids)));
  return { receipts, transports: rows.map((row) => asDetail(tx, row)) };
}

async function addWithoutId(tx: Tx, transportId: string, input: HandoverInput): Promise<JobReceipt[]> {
  const job = await lockLateJob(tx, transportId);
  return readReceipts(job.effects, [await receiveUnlessSame(job, input)]);
}

export async function addHandover(
  tx: Tx,
  transport_id: string,
  input: HandoverInput,
): Promise<EvidenceAnswer> {
  const { id } = input;
  const [receipt] = await (id
    ? addHandovers(tx, { handovers: [{ ...input, id, transport_id }] })
    : addWithoutId(tx, transport_id, input));
  return answerEvidence(tx, transport_id, found(receipt, 'Handover'));
}
