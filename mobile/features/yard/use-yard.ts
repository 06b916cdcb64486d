import { skipToken } from '@reduxjs/toolkit/query';
import type { InspectionInput } from '@yardline/domain/inspection';
import { yardAfter } from '@yardline/domain/yard-after-inspection';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useQueue } from '@/features/outbox/hooks';
import { awaitsInspection } from '@/outbox/steps';
import { api } from '@/store/api';
import { useMay, useProfile } from '@/store/hooks';
import { yardSnapshot, type YardState } from '@/store/yard-snapshot';

// It holds no data: it lends the snapshot the cache's reasons to refetch (foreground, reconnect, tags).
const { useYardRefreshQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    yardRefresh: build.query<null, string>({
      queryFn: () => {
        void yardSnapshot.refresh();
        return { data: null };
      },
      providesTags: ['Yard', 'Vehicle', 'Transport', 'Inspection', 'Location'],
    }),
  }),
});

/** Keeps the yard on the device of those who inspect. */
export function useYardRunner(): void {
  const { id } = useProfile();
  const mayInspect = useMay('inspect');
  useEffect(() => (mayInspect ? yardSnapshot.open(id) : undefined), [id, mayInspect]);
  useYardRefreshQuery(mayInspect ? id : skipToken, { selectFromResult: () => ({}) });
}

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
