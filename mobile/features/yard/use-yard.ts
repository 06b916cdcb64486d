import type { InspectionInput } from '@yardline/domain/inspection';
import { yardAfter } from '@yardline/domain/yard-after-inspection';
import { useMemo, useSyncExternalStore } from 'react';
import { useQueue } from '@/features/outbox/hooks';
import { awaitsInspection } from '@/outbox/steps';
import { yardSnapshot, type YardState } from '@/store/yard-snapshot';

/** Saved on this device and not yet on the server, oldest first. */
export function useQueuedInspections(): InspectionInput[] {
  const queue = useQueue();
  return useMemo(() => queue.filter(awaitsInspection).flatMap(({ inspection }) => inspection ?? []), [queue]);
}

/** The snapshot, with what the queued inspections have changed. */
export function useYard(): YardState {
  const state = useSyncExternalStore(yardSnapshot.subscribe, yardSnapshot.state);
  const queued = useQueuedInspections();
  return useMemo(
    () => ({ ...state, yard: state.yard && queued.reduce(yardAfter, state.yard) }),
    [state, queued],
  );
}
