import type { Transport } from '@yardline/domain/transport';
import type { ReactNode } from 'react';
import { DraftCard } from '@/features/outbox/draft-card';
import { useDrafts, useQueue, useRemarks } from '@/features/outbox/hooks';
import { RemarkCard } from '@/features/outbox/remark-card';
import { QueueCard } from '@/features/sync/queue-card';
import type { Entry } from '@/outbox/entry';

/** What was begun or saved for a transport on this device, and is not on the server yet. */
export function OnThisDevice({ transport }: { transport: Transport }): ReactNode {
  const isOwn = ({ transport_id }: Entry): boolean => transport_id === transport.id;
  const [remarks, queue, drafts] = [useRemarks(), useQueue(), useDrafts()];
  return [
    ...remarks.filter(isOwn).map((remark) => <RemarkCard key={remark.id} remark={remark} />),
    ...queue.filter(isOwn).map((item) => <QueueCard key={item.id} item={item} />),
    ...drafts.filter(isOwn).map((draft) => <DraftCard key={draft.id} draft={draft} />),
  ];
}
