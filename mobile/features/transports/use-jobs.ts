import type { Transport } from '@yardline/domain/transport';
import type { Jobs } from '@yardline/domain/transport-handovers';
import { useMemo, useSyncExternalStore } from 'react';
import { usePendingItems } from '@/features/outbox/hooks';
import { jobConditionAfterItem, transportAfterItem } from '@/outbox/effects';
import { jobsSnapshot } from '@/store/jobs-snapshot';
import type { SnapshotState } from '@/store/snapshot';

/** The jobs on this device, with the damage that its queue has added. */
export function useJobs(): SnapshotState<Jobs> {
  const state = useSyncExternalStore(jobsSnapshot.subscribe, jobsSnapshot.state);
  const pending = usePendingItems();
  return useMemo(() => {
    const { data } = state;
    const items = data?.items.map((job) => pending.reduce(jobConditionAfterItem, job)) ?? [];
    return { ...state, data: data && { ...data, items } };
  }, [state, pending]);
}

/** Gives a transport as it will be once its queued steps are sent. */
export function useAfterQueue(): <Shown extends Transport>(transport: Shown) => Shown {
  const pending = usePendingItems();
  return (transport) => pending.reduce(transportAfterItem, transport);
}
