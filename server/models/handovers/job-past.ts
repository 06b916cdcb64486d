import { sql } from 'kysely';
import { ApiError, found, invalid } from '../../api-error';
import { isAnyOf } from '../../db/expressions';
import { lockSelected } from '../../db/locks';
import type { EffectsTx, Tx } from '../../db/transaction';
import { asLocked, type LockedTransport } from '../transports/lock';
import { asDetail, liveTransports, rowsOf, type TransportRow } from '../transports/read';
import type { EvidenceAnswer, JobReceipt } from '@yardline/domain/transport-handovers';
import { noLaterThanNow } from './custody';

// Evidence is taken from whoever has, or ever had, the job.

/** A time in which a transport had one carrier, driver, car and route. */
export interface Stint {
  carrier_org_id: string | null;
  driver_user_id: string | null;
  vehicle_id: string;
  was_loaded: boolean;
  /** Null for the present one. */
  ended_at: string | null;
}

/** The owner had the job itself then, and was not just waiting for a carrier. */
export const isOwnDrivers = ({ carrier_org_id, driver_user_id, was_loaded }: Stint): boolean =>
  !carrier_org_id && (driver_user_id !== null || was_loaded);

export interface LateJob {
  effects: EffectsTx;
  transport: LockedTransport;
  stints: Stint[];
}

/** Answers a function that gives each of these transports' stints, earliest first. */
export async function readStints({ db }: EffectsTx, ids: string[]): Promise<(row: TransportRow) => Stint[]> {
  const past = await db
    .selectFrom('transport_past')
    .select(['transport_id', 'carrier_org_id', 'driver_user_id', 'vehicle_id', 'was_loaded', 'ended_at'])
    .where(isAnyOf('transport_id', ids))
    .orderBy('ended_at')
    .execute();
  return ({ id, carrier_org_id, driver_user_id, vehicle_id, loaded_at }) => [
    ...past.filter(({ transport_id }) => transport_id === id),
    { carrier_org_id, driver_user_id, vehicle_id, was_loaded: loaded_at !== null, ended_at: null },
  ];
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

/** Locks the transports, deleted ones too, and every car that they have had. Answers in the order of `ids`. */
export async function lockLateJobs(tx: Tx, ids: string[]): Promise<LateJob[]> {
  const { rows: owners } = await sql<{ id: string | null }>`
    select distinct owner_of_job(job, null) as id from unnest(${ids}::uuid[]) as job order by 1 desc`.execute(
    tx.db,
  );
  const effects = tx.asEffects(found(owners[0]?.id, 'Transport'));
  if (owners.length > 1) throw invalid('handovers', 'Send the handovers of one owner at a time');
  const everyCar = sql`(
    select org_id, vehicle_id as id from transport where ${isAnyOf('id', ids)}
    union select org_id, vehicle_id from transport_past where ${isAnyOf('transport_id', ids)})`;
  const lockedIds = await lockSelected(effects, 'vehicle', everyCar);
  const rows = await rowsOf(effects.db.selectFrom('transport').where(isAnyOf('id', ids)));
  // A queue tries again after this answer, and does not count it as a refusal.
  if (rows.some(({ vehicle_id }) => !lockedIds.includes(vehicle_id)))
    throw new ApiError('unavailable', 'This transport has just been given another vehicle. Send it again.');
  const stintsOf = await readStints(effects, ids);
  return ids
    .map((id) =>
      found(
        rows.find((row) => row.id === id),
        'Transport',
      ),
    )
    .map((row) => ({ effects, transport: asLocked(row), stints: stintsOf(row) }));
}

export async function lockLateJob(tx: Tx, id: string): Promise<LateJob> {
  return found((await lockLateJobs(tx, [id]))[0], 'Transport');
}

/** With the transport, if the sender can still read it. */
export async function answerEvidence(tx: Tx, id: string, receipt: JobReceipt): Promise<EvidenceAnswer> {
  const [row] = await rowsOf(liveTransports(tx).where('id', '=', id));
  return { ...(row && asDetail(tx, row)), receipt };
}
