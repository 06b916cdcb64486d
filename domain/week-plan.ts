import type { WeekJob } from './planning';
import type { TransportPatch } from './transport-input';

/** A row of the week: what nobody has yet, a carrier, or one of the owner's own drivers. */
export interface Lane {
  key: string;
  name: string;
  carrier_org_id: string | null;
  driver_user_id: string | null;
}

export const NOBODY: Lane = { key: 'nobody', name: 'Nobody yet', carrier_org_id: null, driver_user_id: null };
/** For own drivers who are not users, or not chosen yet. */
export const ANY_OWN_DRIVER: Lane = { ...NOBODY, key: 'own', name: 'Own driver' };

export const carrierLane = (id: string, name: string): Lane => ({
  ...NOBODY,
  key: id,
  name,
  carrier_org_id: id,
});
export const driverLane = (id: string, name: string): Lane => ({
  ...NOBODY,
  key: id,
  name,
  driver_user_id: id,
});

export function laneOf({ flags, carrier_org_id, carrier_name, driver_user_id, driver_name }: WeekJob): Lane {
  if (flags.includes('no_carrier')) return NOBODY;
  if (carrier_org_id) return carrierLane(carrier_org_id, carrier_name ?? 'Former carrier');
  return driver_user_id ? driverLane(driver_user_id, driver_name ?? ANY_OWN_DRIVER.name) : ANY_OWN_DRIVER;
}

/** Nobody first, then carriers and own drivers by name, so that a move does not reorder them. */
export function inLaneOrder(lanes: Lane[]): Lane[] {
  const rank = ({ key, carrier_org_id, driver_user_id }: Lane): number =>
    [key === NOBODY.key, carrier_org_id, driver_user_id, true].findIndex(Boolean);
  const distinct = [...new Map(lanes.map((lane) => [lane.key, lane])).values()];
  return distinct.sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name));
}

export interface WeekMove {
  job: WeekJob;
  day: string;
  lane: Lane;
}

const changesLane = ({ job, lane }: WeekMove): boolean => lane.key !== laneOf(job).key;

export const changesAnything = (move: WeekMove): boolean => move.day !== move.job.day || changesLane(move);

/** A scheduled job without a carrier is an own driver's, so only a request can go back to nobody. */
export function mayMoveTo(job: WeekJob, lane: Lane): boolean {
  return lane.key !== NOBODY.key || job.status === 'requested' || laneOf(job).key === NOBODY.key;
}

export function patchOf(move: WeekMove): TransportPatch {
  const { job, day, lane } = move;
  const { carrier_org_id, driver_user_id } = lane;
  const patch: TransportPatch = day === job.day ? {} : { move_to_day: day };
  if (!changesLane(move)) return patch;
  // Left a request, a job without a carrier would still be nobody's.
  const schedules =
    job.status === 'requested' &&
    lane.key !== NOBODY.key &&
    (!carrier_org_id || laneOf(job).key === NOBODY.key);
  return {
    ...patch,
    carrier_org_id,
    ...(!carrier_org_id && { driver_user_id }),
    ...(schedules && { status: 'scheduled' }),
  };
}

/** What a planner must know before the move. A slip of the mouse must not take a job from its carrier. */
export function consequencesOf(move: WeekMove, today: string): string[] {
  const { job, day } = move;
  const [from, isReassigned, isRescheduled] = [laneOf(job), changesLane(move), day !== job.day];
  const onTheRoad = job.loaded_count - job.delivered_count;
  const hasConfirmed = from.carrier_org_id && !job.awaits_confirmation && job.loaded_count < job.car_count;
  return [
    onTheRoad > 0 && `${onTheRoad === 1 ? 'A car is' : `${onTheRoad} cars are`} on the road.`,
    isReassigned &&
      (from.carrier_org_id ?? from.driver_user_id) &&
      `${from.name} is told that the job is withdrawn.`,
    !isReassigned && isRescheduled && hasConfirmed && `${from.name} has to confirm it again.`,
    isRescheduled && day < today && 'That day has passed, so it will show as late.',
  ].filter((sentence) => typeof sentence === 'string');
}
