import { isOpen, type TransportDetail } from '@yardline/domain/transport';
import { useEffect } from 'react';
import { onTransportAnswered } from '@/features/outbox/after-sending';
import { useSnapshotRunner } from '@/hooks/use-snapshot-runner';
import { useProfile } from '@/store/hooks';
import { jobsSnapshot } from '@/store/jobs-snapshot';
import { store } from '@/store/store';
import { transportCache } from './api';

function keepInJobs(id: string, answered: TransportDetail | undefined): void {
  jobsSnapshot.apply((jobs) => ({
    ...jobs,
    items: jobs.items.flatMap((job) => {
      if (job.id !== id) return [job];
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

/** Without this, a step that has left the queue would show as not taken until the next fetch, which may fail. */
function keepAnswer(id: string, answered: TransportDetail | undefined): void {
  keepInJobs(id, answered);
  if (answered) keepInCache(answered);
}

/** Keeps the jobs on the device, for everyone who may drive one. */
export function useJobsRunner(): void {
  useSnapshotRunner('jobs', useProfile().organisation.type !== 'customer');
  useEffect(() => onTransportAnswered(keepAnswer), []);
}
