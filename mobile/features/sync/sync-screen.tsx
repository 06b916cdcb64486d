import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { EmptyState, Spinner } from '@/components/states';
import { text } from '@/constants/theme';
import { DraftCards } from '@/features/outbox/draft-cards';
import { outbox } from '@/features/outbox/outbox';
import { RemarkCard } from '@/features/outbox/remark-card';
import { useAppSelector } from '@/store/hooks';
import { ColleagueCard, QueueCard } from './queue-card';

export function SyncScreen(): ReactNode {
  const { ready, queue, drafts, leftByColleagues, remarks } = useAppSelector((state) => state.outbox);
  return (
    <Screen title="Waiting to sync" onRefresh={() => void outbox.wake()}>
      {!ready && <Spinner />}
      {ready && queue.length + drafts.length + leftByColleagues.length + remarks.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title="Everything is synced"
          message="Inspections, loadings, deliveries and photos wait here until the server has them."
        />
      )}
      {remarks.map((remark) => (
        <RemarkCard key={remark.id} remark={remark} />
      ))}
      {queue.map((item) => (
        <QueueCard key={item.id} item={item} />
      ))}
      {leftByColleagues.length > 0 && (
        <Section title="Left by colleagues">
          <Text style={text.muted}>Saved on this device and not sent yet. It stays in their name.</Text>
          {leftByColleagues.map((item) => (
            <ColleagueCard key={item.id} item={item} />
          ))}
        </Section>
      )}
      {drafts.length > 0 && (
        <Section title="Not finished">
          <DraftCards drafts={drafts} />
        </Section>
      )}
    </Screen>
  );
}
