import { newFindings } from '@yardline/domain/comparison';
import { GRACE_MS, type DamageGround } from '@yardline/domain/transport-handovers';
import type { Selectable } from 'kysely';
import type { DB } from '../../db/tables';
import { countsFindings, inspectionsOf, isBefore, type CarHistory, type PastHandover } from './car-history';

// The rules that say which inspection received a transport, and which findings raise its flag `damage`.

export type ReviewedJob = Pick<
  Selectable<DB['transport']>,
  | ('id' | 'type' | 'status' | 'carrier_org_id' | 'from_location_id' | 'to_location_id')
  | ('loaded_at' | 'delivered_at' | 'received_by' | 'arrival_photo_ids')
>;

interface Suspect {
  handover: PastHandover;
  ground: DamageGround;
  /** The carrier that had the car. */
  carrierId: string | null;
}

const LATE_REPORT_MS = 3_600_000;

function wasLoadedBetween(jobs: ReviewedJob[], after: string, until: string, exceptId: string): boolean {
  return jobs.some(
    ({ id, status, loaded_at }) =>
      id !== exceptId &&
      status !== 'cancelled' &&
      loaded_at !== null &&
      loaded_at > after &&
      loaded_at <= until,
  );
}

/** A phone without a signal may name a cancelled pickup, which did not bring the car. */
function linkOf({ transport_id, performed_at }: PastHandover, jobs: ReviewedJob[]): string | null {
  const named = jobs.find(({ id }) => id === transport_id);
  if (named?.status !== 'cancelled') return transport_id;
  return named.loaded_at && !wasLoadedBetween(jobs, named.loaded_at, performed_at, named.id)
    ? named.id
    : null;
}

/** The linked one, or else the first at the destination near the delivery and before the car's next loading. */
export function receivingInspection(
  job: ReviewedJob,
  jobs: ReviewedJob[],
  history: CarHistory,
): PastHandover | undefined {
  if (job.type !== 'pickup') return undefined;
  const { loaded_at, delivered_at } = job;
  const inspections = inspectionsOf(history);
  const linked = inspections.find((inspection) => linkOf(inspection, jobs) === job.id);
  if (linked || !loaded_at || !delivered_at) return linked;
  const unlinked = inspections.filter((inspection) => !linkOf(inspection, jobs));
  return unlinked.find(
    ({ location_id, performed_at }) =>
      location_id === job.to_location_id &&
      performed_at >= loaded_at &&
      Math.abs(Date.parse(performed_at) - Date.parse(delivered_at)) <= GRACE_MS &&
      !wasLoadedBetween(jobs, loaded_at, performed_at, job.id),
  );
}

/** The photos of new damage. Damage that has only a rating is shown by the photos that no other damage claims. */
export function arrivalPhotoIds(arrival: PastHandover, { condition }: CarHistory): string[] {
  const changes = condition.changes.get(arrival.id);
  const newNow = changes ? newFindings(changes).map(({ mark }) => mark) : [];
  const marks = [...arrival.damages.filter(({ known }) => !known), ...newNow];
  const isUnclaimed = (id: string): boolean =>
    !arrival.damages.some(({ photo_ids }) => photo_ids.includes(id));
  const hasRatingOnly = marks.some(({ size, photo_ids }) => !size && photo_ids.length === 0);
  return arrival.photo_ids.filter(
    (id) => marks.some(({ photo_ids }) => photo_ids.includes(id)) || (hasRatingOnly && isUnclaimed(id)),
  );
}

function leftAfterInspection(
  job: ReviewedJob,
  jobs: ReviewedJob[],
  finder: PastHandover,
  history: CarHistory,
): boolean {
  const left = job.loaded_at ?? finder.performed_at;
  const last = inspectionsOf(history).findLast(
    (inspection) => inspection !== finder && inspection.performed_at <= left,
  );
  if (!last || last.location_id !== job.from_location_id) return false;
  return !wasLoadedBetween(jobs, last.performed_at, left, job.id);
}

/** The handovers with new damage that raise the flag. */
export function suspectFindings(
  job: ReviewedJob,
  jobs: ReviewedJob[],
  arrival: PastHandover | undefined,
  history: CarHistory,
): Suspect[] {
  const steps = history.handovers.filter((step) => step.transport_id === job.id && countsFindings(step));
  const loadings = steps.filter(({ kind }) => kind === 'loading');

  function inTransport(handover: PastHandover, carrierId: string | null): Suspect[] {
    const isExamined = loadings.some(
      (loading) => loading.shown && loading !== handover && loading.performed_at <= handover.performed_at,
    );
    const grounds = [
      isExamined && 'loading_examined',
      leftAfterInspection(job, jobs, handover, history) && 'inspected_before',
      handover.happened_in_transport && 'ticked',
    ] as const;
    const ground = grounds.find((each) => each !== false);
    return ground ? [{ handover, ground, carrierId }] : [];
  }

  function atLoading(loading: PastHandover): Suspect[] {
    // A carrier that takes the car over finds what happened while the one before had it.
    const takenFrom = loadings.findLast(
      (other) =>
        other.standing === 'counts' &&
        other.carrier_org_id !== loading.carrier_org_id &&
        isBefore(other, loading),
    );
    const atTakeover = takenFrom ? inTransport(loading, takenFrom.carrier_org_id) : [];
    if (atTakeover.length > 0) return atTakeover;
    const isLate = Date.parse(loading.created_at) - Date.parse(loading.performed_at) > LATE_REPORT_MS;
    return isLate && !loading.is_signed
      ? [{ handover: loading, ground: 'reported_late', carrierId: loading.carrier_org_id }]
      : [];
  }

  const hasNewDamage = ({ handover }: Suspect): boolean => {
    const changes = history.condition.changes.get(handover.id);
    return changes !== undefined && newFindings(changes).length > 0;
  };
  return [
    ...loadings.flatMap(atLoading),
    ...steps
      .filter(({ kind }) => kind === 'delivery')
      .flatMap((step) => inTransport(step, step.carrier_org_id)),
    ...(arrival ? inTransport(arrival, job.carrier_org_id) : []),
  ].filter(hasNewDamage);
}
