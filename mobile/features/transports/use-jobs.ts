import type { Transport } from '@yardline/domain/transport';
import type { Jobs } from '@yardline/domain/transport-handovers';
import { useMemo, useSyncExternalStore } from 'react';
import { useUnsentItems } from '@/features/outbox/hooks';
import { jobConditionAfterItem, transportAfterItem } from '@/outbox/effects';
import { hasFailed } from '@/outbox/steps';
import { jobsSnapshot } from '@/store/jobs-snapshot';
import type { SnapshotState } from '@/store/snapshot';

/** The jobs on this device, with the damage that its queue has added. */
export function useJobs(): SnapshotState<Jobs> {
  const state = useSyncExternalStore(jobsSnapshot.subscribe, jobsSnapshot.state);
  const unsent = useUnsentItems();
  return useMemo(() => {
    const { data } = state;
    const items = data?.items.map((job) => unsent.reduce(jobConditionAfterItem, job)) ?? [];
    return { ...state, data: data && { ...data, items } };
  }, [state, unsent]);
}

/** Gives a transport as it will be once its queued steps are sent. A step that the server refused does not count. */
export function useAfterQueue(): <Shown extends Transport>(transport: Shown) => Shown {
  const waiting = useUnsentItems().filter((item) => !hasFailed(item));
  return (transport) => waiting.reduce(transportAfterItem, transport);
}
