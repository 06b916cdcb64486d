import { HANDOVER_LABELS } from '@yardline/domain/handover';
import type { ReactNode } from 'react';
import { Notice } from '@/components/notice';
import { useUnsentItems } from '@/features/outbox/hooks';
import { useTimeFormat } from '@/hooks/use-time-format';
import type { QueueItem } from '@/outbox/entry';
import { happenedAt, hasFailed } from '@/outbox/steps';
import { carsOf, type Job } from '../job';

function nameOf({ record }: QueueItem): string {
  if (record?.type === 'step') return HANDOVER_LABELS[record.body.handover];
  return record?.type === 'left_behind' ? 'Leaving behind' : 'Problem report';
}

/** For a card: says which part of the state that it shows has not reached the server. A trip says each thing once. */
export function QueuedNotices({ transport: job }: { transport: Job }): ReactNode {
  const format = useTimeFormat(job.timezone);
  const items = useUnsentItems().filter(({ transport_id }) =>
    carsOf(job).some(({ id }) => id === transport_id),
  );
  const failed = items.filter(hasFailed).map((item) => `${nameOf(item)} not sent. See Waiting to sync.`);
  const queued = items
    .filter((item) => !hasFailed(item))
    .map((item) => `${nameOf(item)} queued · ${format.dateTime(happenedAt(item))}`);
  return [
    ...[...new Set(failed)].map((message) => <Notice key={message} tone="danger" message={message} />),
    ...[...new Set(queued)].map((message) => <Notice key={message} icon="cloud-upload" message={message} />),
  ];
}
