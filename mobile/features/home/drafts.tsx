import type { ReactNode } from 'react';
import { Section } from '@/components/section';
import { DraftCard } from '@/features/outbox/draft-card';
import { useDrafts } from '@/features/outbox/hooks';

export function Drafts(): ReactNode {
  const drafts = useDrafts();
  if (drafts.length === 0) return null;
  return (
    <Section title="Unfinished">
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Section>
  );
}
