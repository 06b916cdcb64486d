import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Draft, QueueItem, Remark } from '@/outbox/entry';
import { awaitsRecord, happenedAt, hasFailed } from '@/outbox/steps';
import { useAppSelector } from '@/store/hooks';

/** False until the drafts and the queue have been read from storage. */
export function useIsOutboxRead(): boolean {
  return useAppSelector((state) => state.outbox.ready);
}

/** The signed-in user's unfinished work, latest first. */
export function useDrafts(): Draft[] {
  return useAppSelector((state) => state.outbox.drafts, shallowEqual);
}

export function useStoredDraft(slot: string): Draft | undefined {
  return useAppSelector((state) => state.outbox.drafts.find((draft) => draft.slot === slot));
}

export function useRemarks(): Remark[] {
  return useAppSelector((state) => state.outbox.remarks, shallowEqual);
}

/** What the signed-in user has saved and the server does not fully have, oldest first. */
export function useQueue(): QueueItem[] {
  return useAppSelector((state) => state.outbox.queue, shallowEqual);
}

/** The items whose record the server does not have yet, in the order that they happened. */
export function useUnsentItems(): QueueItem[] {
  const unsent = useAppSelector((state) => state.outbox.queue.filter(awaitsRecord), shallowEqual);
  return useMemo(() => [...unsent].sort((a, b) => happenedAt(a).localeCompare(happenedAt(b))), [unsent]);
}

/** Those that the server is expected to store. What it has refused changes no car, condition or job. */
export function usePendingItems(): QueueItem[] {
  const unsent = useUnsentItems();
  return useMemo(() => unsent.filter((item) => !hasFailed(item)), [unsent]);
}

export function useUnsentCount(): number {
  return useAppSelector((state) => state.outbox.queue.length);
}

export function useIsPhotoOnDevice(id: string): boolean {
  return useAppSelector(({ outbox }) =>
    [...outbox.drafts, ...outbox.queue].some(({ photos }) => photos.some((photo) => photo.id === id)),
  );
}
