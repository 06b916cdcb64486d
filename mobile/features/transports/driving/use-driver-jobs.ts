import type { Transport } from '@yardline/domain/transport';
import { byTrip, tripOf } from '@yardline/domain/trip';
import { nextStop, type Stop } from '@yardline/domain/trip-stops';
import { useProfile } from '@/store/hooks';
import { carsOf, type Job } from '../job';
import { useAfterQueue, useJobs } from '../use-jobs';

interface DriverJobs {
  /** Where the user drives next. */
  next?: { job: Job; stop: Stop };
  others: Job[];
}

const isOnTheRoad = ({ status }: Transport): boolean => status === 'in_transit';

export function useIsCarrier(): boolean {
  const { type } = useProfile().organisation;
  return type === 'contractor' || type === 'supplier';
}

/** A carrier's open jobs, or those that one of the owner's people drives, with a trip as one job. */
export function useDriverJobs(): DriverJobs {
  const [{ id, name }, isCarrier, afterQueue] = [useProfile(), useIsCarrier(), useAfterQueue()];
  const cars = (useJobs().data?.items ?? [])
    .filter(({ driver_user_id }) => isCarrier || driver_user_id === id)
    // Sorted by the server's status, so that no card moves under the finger while its step is queued.
    .sort(
      (a, b) =>
        Number(isOnTheRoad(b)) - Number(isOnTheRoad(a)) || a.window_start.localeCompare(b.window_start),
    )
    .map(afterQueue);
  const jobs = byTrip(cars).map((group): Job => (group[0].trip_id ? tripOf(group) : group[0]));
  const ahead = jobs.flatMap((job) => {
    const stop = nextStop(carsOf(job));
    return stop && job.actions.some((action) => action === 'load' || action === 'deliver')
      ? [{ job, stop }]
      : [];
  });
  // A name that is only typed may be the user's own, or the first part of it.
  const isMine = ({ driver_user_id, driver_name }: Job): boolean =>
    driver_user_id
      ? driver_user_id === id
      : driver_name !== null && name.toLowerCase().startsWith(driver_name.toLowerCase());
  // A carrier that names nobody else drives whatever it has taken on.
  const worksAlone = jobs.every((job) => isMine(job) || !(job.driver_user_id ?? job.driver_name));
  const next =
    ahead.find(({ job }) => isMine(job)) ?? ahead.find(({ job }) => worksAlone && !job.awaits_confirmation);
  return { next, others: jobs.filter((job) => job !== next?.job) };
}
