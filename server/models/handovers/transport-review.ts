import { isDeepStrictEqual } from 'node:util';
import { asReadNow, newFindings } from '@yardline/domain/comparison';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { isAnyOf, jsonb } from '../../db/expressions';
import type { EffectsTx } from '../../db/transaction';
import { readRow } from '../transports/read';
import { readCarHistories, type CarHistory, type PastHandover } from './car-history';
import {
  arrivalPhotoIds,
  receivingInspection,
  suspectFindings,
  type ReviewedJob,
} from './damage-in-transport';

async function flagDamage(
  effects: EffectsTx,
  job: ReviewedJob,
  suspects: ReturnType<typeof suspectFindings>,
  history: CarHistory,
): Promise<void> {
  const { db, ownerId } = effects;
  const reports = await db
    .selectFrom('transport_damage')
    .select('damages')
    .where('transport_id', '=', job.id)
    .execute();
  const reportedIds = reports.flatMap(({ damages }) => damages.map(({ id }) => id));
  for (const { handover, ground, carrierId } of suspects) {
    const changes = history.condition.changes.get(handover.id);
    // One damage raises the flag once, whichever record turns out to have found it first.
    const damages = (changes ? newFindings(changes) : [])
      .filter(({ damage }) => !damage?.ids.some((id) => reportedIds.includes(id)))
      // The carrier reads this report, and may not see earlier photos.
      .map((finding) => ({ ...asReadNow(finding), earlier_photo_ids: [] }));
    if (damages.length === 0) continue;
    reportedIds.push(...damages.map(({ id }) => id));
    const report = { id: newId(), org_id: ownerId, transport_id: job.id, handover_id: handover.id, ground };
    await db
      .insertInto('transport_damage')
      .values({ ...report, carrier_org_id: carrierId, damages: jsonb(damages) })
      .execute();
    await db.updateTable('transport').set({ has_damage: true }).where('id', '=', job.id).execute();
    const record = await readRow(effects, job.id);
    effects.emit({ type: 'transport.damage_flagged', record, damages, ground, carrierId });
  }
}

type Arrival = Pick<ReviewedJob, 'id' | 'received_by' | 'arrival_photo_ids'>;

/** Nothing if the transport names this inspection and its photos already. */
function changedArrival(job: ReviewedJob, arrival: PastHandover | undefined, history: CarHistory): Arrival[] {
  const received_by = arrival?.id ?? null;
  const arrival_photo_ids = arrival ? arrivalPhotoIds(arrival, history) : [];
  const isSame =
    received_by === job.received_by && isDeepStrictEqual(arrival_photo_ids, job.arrival_photo_ids);
  return isSame ? [] : [{ id: job.id, received_by, arrival_photo_ids }];
}

async function saveArrivals({ db }: EffectsTx, arrivals: Arrival[]): Promise<void> {
  if (arrivals.length === 0) return;
  const ids = arrivals.map(({ id }) => id);
  await sql`
    update transport set received_by = given.received_by, arrival_photo_ids = given.arrival_photo_ids
    from json_populate_recordset(null::transport, ${JSON.stringify(arrivals)}) as given
    where transport.id = given.id and ${isAnyOf('transport.id', ids)}`.execute(db);
}

/**
 * After locked cars' histories have changed, each at its moment `since`: works out which inspection received each of
 * their transports, and flags damage in transport. What was found before that moment is left as it was judged.
 */
export async function reviewCars(
  effects: EffectsTx,
  changed: { vehicleId: string; since: string }[],
): Promise<(vehicleId: string) => CarHistory> {
  const ids = changed.map(({ vehicleId }) => vehicleId);
  const historyOf = await readCarHistories(effects, ids);
  const allJobs = await effects.db
    .selectFrom('transport')
    .select(['id', 'vehicle_id', 'type', 'status', 'carrier_org_id', 'from_location_id', 'to_location_id'])
    .select(['loaded_at', 'delivered_at', 'deleted_at', 'received_by', 'arrival_photo_ids'])
    .where(isAnyOf('vehicle_id', ids))
    .execute();
  const arrivals: Arrival[] = [];
  for (const { vehicleId, since } of changed) {
    const history = historyOf(vehicleId);
    const jobs = allJobs.filter(({ vehicle_id }) => vehicle_id === vehicleId);
    for (const job of jobs.filter(({ deleted_at }) => !deleted_at)) {
      const arrival = receivingInspection(job, jobs, history);
      if (arrival?.id !== job.received_by || arrival.performed_at >= since)
        arrivals.push(...changedArrival(job, arrival, history));
      const suspects = suspectFindings(job, jobs, arrival, history).filter(
        ({ handover }) => handover.performed_at >= since,
      );
      if (suspects.length > 0) await flagDamage(effects, job, suspects, history);
    }
  }
  await saveArrivals(effects, arrivals);
  return historyOf;
}

export async function reviewTransports(
  effects: EffectsTx,
  vehicleId: string,
  since: string,
): Promise<CarHistory> {
  return (await reviewCars(effects, [{ vehicleId, since }]))(vehicleId);
}
