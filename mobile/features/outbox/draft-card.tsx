import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { layout, text } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { useTimeFormat } from '@/hooks/use-time-format';
import type { Draft } from '@/outbox/entry';
import { DiscardButton, EntryTitle, nameOf } from './entry-parts';
import { outbox } from './outbox';

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const changed = useTimeFormat().ago(draft.changed_at);
  const photos = draft.photos.length;
  return (
    <Card>
      <EntryTitle entry={draft} label="Draft" tone="neutral" />
      <Text style={text.muted}>{`${changed} · ${plural(photos, 'photo')}`}</Text>
      <View style={[layout.wrap, styles.buttons]}>
        <DiscardButton
          entry={draft}
          loses={{ record: true, photos }}
          onDiscard={() => outbox.draft(draft).discard()}
        />
        <Button
          label="Resume"
          accessibilityLabel={`Resume ${nameOf(draft)}`}
          onPress={() => router.push(draft.href as Href)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-end' } });
