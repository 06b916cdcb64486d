import type { Yard } from '@yardline/domain/yard';
import { useMemo, useSyncExternalStore } from 'react';
import { usePendingItems } from '@/features/outbox/hooks';
import { yardAfterItem } from '@/outbox/effects';
import type { SnapshotState } from '@/store/snapshot';
import { yardSnapshot } from '@/store/yard-snapshot';

/** The snapshot, with what the queued handovers have changed. */
export function useYard(): Omit<SnapshotState<Yard>, 'data'> & { yard: Yard | null } {
  const state = useSyncExternalStore(yardSnapshot.subscribe, yardSnapshot.state);
  const pending = usePendingItems();
  return useMemo(() => {
    const { data, ...rest } = state;
    return { ...rest, yard: data && pending.reduce(yardAfterItem, data) };
  }, [state, pending]);
}
