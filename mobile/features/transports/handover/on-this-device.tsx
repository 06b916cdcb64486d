import type { Transport } from '@yardline/domain/transport';
import type { ReactNode } from 'react';
import { DraftCard } from '@/features/outbox/draft-card';
import { useDrafts } from '@/features/outbox/hooks';

/** What was begun or saved for a transport on this device, and is not on the server yet. */
export function OnThisDevice({ transport }: { transport: Transport }): ReactNode {
  const drafts = useDrafts().filter(({ transport_id }) => transport_id === transport.id);
  return drafts.map((draft) => <DraftCard key={draft.id} draft={draft} />);
}
