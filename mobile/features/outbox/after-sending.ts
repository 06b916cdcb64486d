import { HANDOVER_DONE_LABELS } from '@yardline/domain/handover';
import type { TransportDetail } from '@yardline/domain/transport';
import { jobConditionAfterItem, yardAfterItem } from '@/outbox/effects';
import type { QueueItem } from '@/outbox/entry';
import { api, type Tag } from '@/store/api';
import { jobsSnapshot } from '@/store/jobs-snapshot';
import { store } from '@/store/store';
import { toast } from '@/store/toast';
import { yardSnapshot } from '@/store/yard-snapshot';

const CHANGED_BY_SYNC: Tag[] = ['Activity', 'Home', 'Inspection', 'Photo', 'Search', 'Transport', 'Vehicle'];

type TransportListener = (id: string, answered: TransportDetail | undefined) => void;
const transportListeners = new Set<TransportListener>();

/** Tells of each transport that a record has just changed, until the result is called. */
export function onTransportAnswered(listener: TransportListener): () => void {
  transportListeners.add(listener);
  return () => transportListeners.delete(listener);
}

export function refreshAfterSending(): void {
  store.dispatch(api.util.invalidateTags(CHANGED_BY_SYNC));
}

/** A step is announced only here, since only the server knows whether it was taken. */
function announce({ record, remark }: QueueItem): void {
  if (!record || record.type === 'inspection') return;
  if (remark) toast.error(`${record.number}: ${remark}`);
  else if (record.type === 'problem') toast.success('Problem reported');
  else toast.success(`${record.number} ${HANDOVER_DONE_LABELS[record.body.handover].toLowerCase()}`);
}

/** The record has left the queue, so what it changed goes into the device's own copies. */
export function afterRecordStored(item: QueueItem, answered: TransportDetail | undefined): void {
  const { transport_id, remark } = item;
  if (!remark) {
    yardSnapshot.apply((yard) => yardAfterItem(yard, item));
    jobsSnapshot.apply((jobs) => ({
      ...jobs,
      items: jobs.items.map((job) => jobConditionAfterItem(job, item)),
    }));
  }
  if (transport_id) transportListeners.forEach((listener) => listener(transport_id, answered));
  announce(item);
  refreshAfterSending();
}
