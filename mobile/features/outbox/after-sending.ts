import { HANDOVER_DONE_LABELS } from '@yardline/domain/handover';
import type { TransportDetail } from '@yardline/domain/transport';
import { jobConditionAfterItem, yardAfterItem } from '@/outbox/effects';
import type { QueueItem } from '@/outbox/entry';
import type { StoredRecord } from '@/outbox/sender';
import { api, type Tag } from '@/store/api';
import { jobsSnapshot } from '@/store/jobs-snapshot';
import { store } from '@/store/store';
import { toast } from '@/store/toast';
import { yardSnapshot } from '@/store/yard-snapshot';

const CHANGED_BY_SYNC: Tag[] = ['Activity', 'Home', 'Inspection', 'Photo', 'Search', 'Transport', 'Vehicle'];

/** By id. Undefined for a transport that the user can no longer read. */
export type AnsweredTransports = Map<string, TransportDetail | undefined>;

type TransportListener = (answered: AnsweredTransports) => void;
const transportListeners = new Set<TransportListener>();

/** Tells of the transports that a request has just changed, until the result is called. */
export function onTransportsAnswered(listener: TransportListener): () => void {
  transportListeners.add(listener);
  return () => transportListeners.delete(listener);
}

export function refreshAfterSending(): void {
  store.dispatch(api.util.invalidateTags(CHANGED_BY_SYNC));
}

/** A step is announced only here, since only the server knows whether it was taken. */
function announce(items: QueueItem[]): void {
  const uncounted = items.filter(({ remark }) => remark);
  const { record, remark } = uncounted[0] ?? items[0] ?? {};
  if (!record || record.type === 'inspection') return;
  const isOne = items.length === 1;
  if (remark && isOne) toast.error(`${record.number}: ${remark}`);
  else if (remark) toast.error(`${uncounted.length} of ${items.length} cars not counted. Home says why.`);
  else if (record.type === 'problem') toast.success('Problem reported');
  else if (record.type === 'left_behind') toast.success(`${record.number} left behind`);
  else {
    const done = HANDOVER_DONE_LABELS[record.body.handover].toLowerCase();
    toast.success(`${isOne ? record.number : `${items.length} cars`} ${done}`);
  }
}

/** The records have left the queue, so what they changed goes into the device's own copies. */
export function afterRecordsStored(records: StoredRecord[]): void {
  const items = records.map(({ item }) => item);
  const counted = items.filter(({ remark }) => !remark);
  if (counted.length > 0) {
    yardSnapshot.apply((yard) => counted.reduce(yardAfterItem, yard));
    jobsSnapshot.apply((jobs) => ({
      ...jobs,
      items: jobs.items.map((job) => counted.reduce(jobConditionAfterItem, job)),
    }));
  }
  const answered: AnsweredTransports = new Map(
    records.flatMap(({ item, transport }) => (item.transport_id ? [[item.transport_id, transport]] : [])),
  );
  if (answered.size > 0) transportListeners.forEach((listener) => listener(answered));
  announce(items);
  refreshAfterSending();
}
