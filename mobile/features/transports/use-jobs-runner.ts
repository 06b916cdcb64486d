import { isOpen, type TransportDetail } from '@yardline/domain/transport';
import { useEffect } from 'react';
import { onTransportsAnswered, type AnsweredTransports } from '@/features/outbox/after-sending';
import { useSnapshotRunner } from '@/hooks/use-snapshot-runner';
import { useProfile } from '@/store/hooks';
import { jobsSnapshot } from '@/store/jobs-snapshot';
import type { Poll } from '@/store/poll';
import { selectProfile, store } from '@/store/store';
import { transportCache } from './api';
import { tripCache } from './trip/api';

function keepInJobs(all: AnsweredTransports): void {
  jobsSnapshot.apply((jobs) => ({
    ...jobs,
    items: jobs.items.flatMap((job) => {
      if (!all.has(job.id)) return [job];
      const answered = all.get(job.id);
      const isSameJob = answered && isOpen(answered.status) && answered.vehicle_id === job.vehicle_id;
      return isSameJob ? [{ ...job, ...answered }] : [];
    }),
  }));
}

function keepInCache(answered: TransportDetail): void {
  const { proofs, ...listed } = answered;
  store.dispatch(transportCache.updateQueryData('transport', answered.id, () => answered));
  for (const filters of transportCache.selectCachedArgsForQuery(store.getState(), 'transports')) {
    store.dispatch(
      transportCache.updateQueryData('transports', filters, ({ pages }) => {
        for (const item of pages.flatMap(({ items }) => items))
          if (item.id === listed.id) Object.assign(item, listed);
      }),
    );
  }
}

/** Only the cars are kept up, since `useTrip` derives the rest from them. */
function keepInTrips(all: AnsweredTransports): void {
  for (const id of tripCache.selectCachedArgsForQuery(store.getState(), 'trip')) {
    store.dispatch(
      tripCache.updateQueryData('trip', id, (trip) => {
        trip.transports = trip.transports.flatMap((car) => (all.has(car.id) ? (all.get(car.id) ?? []) : car));
      }),
    );
  }
}

/** Without this, a step that has left the queue would show as not taken until the next fetch, which may fail. */
function keepAnswers(all: AnsweredTransports): void {
  keepInJobs(all);
  keepInTrips(all);
  for (const answered of all.values()) if (answered) keepInCache(answered);
}

/** Every two minutes, and every half minute at the quick pace. */
const POLLS_BETWEEN_SPARE_JOBS = 4;

/**
 * Partners and drivers see the stored jobs on their screens, and a new driver is told by a notification. The others
 * keep them for when the signal fails, and most of their traffic would be jobs that they never look at.
 */
function areJobsDue({ count, isQuick, notifications }: Poll): boolean {
  const user = selectProfile(store.getState());
  if (user?.role === 'external' || notifications) return true;
  const drives = jobsSnapshot.state().data?.items.some(({ driver_user_id }) => driver_user_id === user?.id);
  return drives ? !isQuick : count % POLLS_BETWEEN_SPARE_JOBS === 0;
}

/** Keeps the jobs on the device, for everyone who may drive one. */
export function useJobsRunner(): void {
  useSnapshotRunner('jobs', useProfile().organisation.type !== 'customer', areJobsDue);
  useEffect(() => onTransportsAnswered(keepAnswers), []);
}
