import type { ReactNode } from 'react';
import { Section } from '@/components/section';
import { DraftCards } from '@/features/outbox/draft-cards';
import { useDrafts } from '@/features/outbox/hooks';

export function Drafts(): ReactNode {
  const drafts = useDrafts();
  if (drafts.length === 0) return null;
  return (
    <Section title="Unfinished">
      <DraftCards drafts={drafts} />
    </Section>
  );
}
