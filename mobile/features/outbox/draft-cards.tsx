import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { confirm } from '@/components/dialog';
import { Tag } from '@/components/tag';
import { layout, text } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { useAction } from '@/hooks/use-action';
import { useTimeFormat } from '@/hooks/use-time-format';
import type { Draft } from '@/outbox/entry';
import { DraftCard } from './draft-card';
import { outbox } from './outbox';

const photosIn = (drafts: Draft[]): string => plural(drafts.flatMap(({ photos }) => photos).length, 'photo');

/** Asks, then deletes a round's drafts. False if the user keeps them. */
export async function discardRound(drafts: Draft[]): Promise<boolean> {
  const isMeant = await confirm({
    title: `Discard ${drafts[0]?.round}?`,
    message: `What you recorded for its cars, with ${photosIn(drafts)}, will be lost for good: only this device has a copy.`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    danger: true,
  });
  if (isMeant) for (const draft of drafts) await outbox.draft(draft).discard();
  return isMeant;
}

function RoundCard({ latest, drafts }: { latest: Draft; drafts: Draft[] }): ReactNode {
  const changed = useTimeFormat().ago(latest.changed_at);
  const [discard, busy] = useAction(() => discardRound(drafts));
  return (
    <Card>
      <View style={layout.row}>
        <Text style={[text.strong, layout.fill]}>{latest.round}</Text>
        <Tag label="Draft" />
      </View>
      <Text style={text.muted}>{joined(changed, photosIn(drafts))}</Text>
      <View style={[layout.wrap, styles.buttons]}>
        <Button
          danger
          variant="plain"
          label="Discard"
          accessibilityLabel={`Discard ${latest.round}`}
          disabled={busy}
          onPress={discard}
        />
        <Button
          label="Resume"
          accessibilityLabel={`Resume ${latest.round}`}
          onPress={() => router.push(latest.href as Href)}
        />
      </View>
    </Card>
  );
}

/** A card for each draft, and one for all the drafts of a round. */
export function DraftCards({ drafts }: { drafts: Draft[] }): ReactNode {
  return drafts.map((draft) => {
    if (!draft.round) return <DraftCard key={draft.id} draft={draft} />;
    const together = drafts.filter(({ href }) => href === draft.href);
    return together[0] === draft && <RoundCard key={draft.href} latest={draft} drafts={together} />;
  });
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-end' } });
