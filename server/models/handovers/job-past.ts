import { sql } from 'kysely';
import { ApiError, found } from '../../api-error';
import type { EffectsTx, Tx } from '../../db/transaction';
import type { LockedTransport } from '../transports/lock';
import { asDetail, liveTransports, rowsOf, type TransportRow } from '../transports/read';
import type { EvidenceAnswer, JobReceipt } from '@yardline/domain/transport-handovers';
import { lockVehicles } from '../vehicles/vehicle-lock';
import { noLaterThanNow } from './custody';

// Evidence is taken from whoever has, or ever had, the job.

/** A time in which a transport had one carrier, car and route. */
export interface Stint {
  carrier_org_id: string | null;
  vehicle_id: string;
  was_loaded: boolean;
  /** Null for the present one. */
  ended_at: string | null;
}

export interface LateJob {
  effects: EffectsTx;
  transport: LockedTransport;
  stints: Stint[];
}

/** Earliest first. */
export async function readStints({ db }: EffectsTx, row: TransportRow): Promise<Stint[]> {
  const past = await db
    .selectFrom('transport_past')
    .select(['carrier_org_id', 'vehicle_id', 'was_loaded', 'ended_at'])
    .where('transport_id', '=', row.id)
    .orderBy('ended_at')
    .execute();
  const { carrier_org_id, vehicle_id, loaded_at } = row;
  return [...past, { carrier_org_id, vehicle_id, was_loaded: loaded_at !== null, ended_at: null }];
}

/** When this carrier next got the job after `at`, if another carrier or an own driver had it until then. */
export function takeoverAfter(stints: Stint[], carrierId: string, at: string): string | null {
  const since = stints.filter(({ ended_at }) => !ended_at || ended_at > at);
  const next = since.findIndex(({ carrier_org_id }) => carrier_org_id === carrierId);
  if (next < 1) return null;
  const before = stints.slice(0, stints.length - since.length + next);
  const lastOwn = before.findLastIndex(({ carrier_org_id }) => carrier_org_id === carrierId);
  const wasAnothers = before
    .slice(lastOwn + 1)
    .some(({ carrier_org_id, was_loaded }) => carrier_org_id || was_loaded);
  return (wasAnothers && before.at(-1)?.ended_at) || null;
}

/** A record's time: not in the future, and for a carrier not before it took the job over. */
export function timeOnJob({ effects: { actor }, stints }: LateJob, named: string | undefined): string {
  const at = noLaterThanNow(named);
  return (actor.role === 'external' && takeoverAfter(stints, actor.org_id, at)) || at;
}

/** The transport's owner, if the caller ever had this job, and with this car if one is named. */
async function ownerOfJob({ db }: Tx, id: string, vehicleId: string | null = null): Promise<string | null> {
  const owner = sql<string | null>`owner_of_job(${id}, ${vehicleId})`.as('org_id');
  return (await db.selectNoFrom(owner).executeTakeFirstOrThrow()).org_id;
}

/** Locks the transport, a deleted one too, and every car that it has had. */
export async function lockLateJob(tx: Tx, id: string): Promise<LateJob> {
  const effects = tx.asEffects(found(await ownerOfJob(tx, id), 'Transport'));
  const read = async (): Promise<{ row: TransportRow; stints: Stint[] }> => {
    const row = found(
      (await rowsOf(effects.db.selectFrom('transport').where('id', '=', id)))[0],
      'Transport',
    );
    return { row, stints: await readStints(effects, row) };
  };
  const vehicleIds = (await read()).stints.map(({ vehicle_id }) => vehicle_id);
  await lockVehicles(effects, effects.ownerId, vehicleIds);
  const { row, stints } = await read();
  // A queue tries again after this answer, and does not count it as a refusal.
  if (!vehicleIds.includes(row.vehicle_id))
    throw new ApiError('unavailable', 'This transport has just been given another vehicle. Send it again.');
  return { effects, transport: { row, nextVersion: row.version + 1 }, stints };
}

/** With the transport, if the sender can still read it. */
export async function answerEvidence(tx: Tx, id: string, receipt: JobReceipt): Promise<EvidenceAnswer> {
  const [row] = await rowsOf(liveTransports(tx).where('id', '=', id));
  return { ...(row && asDetail(tx, row)), receipt };
}
