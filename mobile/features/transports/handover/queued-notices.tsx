import { HANDOVER_LABELS } from '@yardline/domain/handover';
import type { Transport } from '@yardline/domain/transport';
import type { ReactNode } from 'react';
import { Notice } from '@/components/notice';
import { useUnsentItems } from '@/features/outbox/hooks';
import { useTimeFormat } from '@/hooks/use-time-format';
import { happenedAt, hasFailed } from '@/outbox/steps';

/** For a card: says which part of the state that it shows has not reached the server. */
export function QueuedNotices({ transport }: { transport: Transport }): ReactNode {
  const format = useTimeFormat(transport.timezone);
  const items = useUnsentItems().filter(({ transport_id }) => transport_id === transport.id);
  return items.map((item) => {
    const name = item.record?.type === 'step' ? HANDOVER_LABELS[item.record.body.handover] : 'Problem report';
    return hasFailed(item) ? (
      <Notice key={item.id} tone="danger" message={`${name} not sent. See Waiting to sync.`} />
    ) : (
      <Notice
        key={item.id}
        icon="cloud-upload"
        message={`${name} queued · ${format.dateTime(happenedAt(item))}`}
      />
    );
  });
}
