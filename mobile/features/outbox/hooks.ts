import { shallowEqual } from 'react-redux';
import type { Draft, QueueItem } from '@/outbox/entry';
import { useAppSelector } from '@/store/hooks';

/** The signed-in user's unfinished work, latest first. */
export function useDrafts(): Draft[] {
  return useAppSelector((state) => state.outbox.drafts, shallowEqual);
}

/** What the signed-in user has saved and the server does not fully have, oldest first. */
export function useQueue(): QueueItem[] {
  return useAppSelector((state) => state.outbox.queue, shallowEqual);
}

export function useUnsentCount(): number {
  return useAppSelector((state) => state.outbox.queue.length);
}

export function useIsPhotoOnDevice(id: string): boolean {
  return useAppSelector(({ outbox }) =>
    [...outbox.drafts, ...outbox.queue].some(({ photos }) => photos.some((photo) => photo.id === id)),
  );
}
