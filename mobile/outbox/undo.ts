import type { Draft, QueueItem } from './entry';
import { hasFailed } from './steps';

function isSigned({ record }: QueueItem): boolean {
  return (
    (record?.type === 'inspection' || record?.type === 'step') && record.body.signature?.outcome === 'signed'
  );
}

/** Its author can still change or discard it: nobody has signed it, and no part of it has left the phone. */
export function mayReopen(item: QueueItem): boolean {
  return item.draft !== null && !isSigned(item);
}

export function mayDiscard(item: QueueItem): boolean {
  return mayReopen(item) || hasFailed(item);
}

/** The draft that the item was, or null if it is too late for that. It keeps the time at which it happened. */
export function reopened(item: QueueItem, now: Date): Draft | null {
  if (!item.draft || !mayReopen(item)) return null;
  const { format, id, author, vehicle, title, transport_id, round } = item;
  return {
    ...{ format, id, author, vehicle, title, transport_id, round },
    ...item.draft,
    stage: 'draft',
    photos: item.photos.map(({ progress, ...photo }) => photo),
    changed_at: now.toISOString(),
    performed_at: item.record?.body.performed_at ?? null,
  };
}
