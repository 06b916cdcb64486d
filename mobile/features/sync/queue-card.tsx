import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { layout, text, type Tone } from '@/constants/theme';
import { DiscardButton, EntryTitle, nameOf } from '@/features/outbox/entry-parts';
import { outbox } from '@/features/outbox/outbox';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { plural } from '@/format/numbers';
import { useAction } from '@/hooks/use-action';
import { useTimeFormat } from '@/hooks/use-time-format';
import type { QueueItem } from '@/outbox/entry';
import { awaitsRecord, happenedAt, hasFailed, holdUpReason, storedPhotoCount } from '@/outbox/steps';
import { mayReopen } from '@/outbox/undo';
import { useAppSelector, useOnline } from '@/store/hooks';

const STATES = {
  queued: { label: 'Queued', tone: 'warning' },
  sending: { label: 'Sending', tone: 'moving' },
  failed: { label: 'Failed', tone: 'danger' },
} satisfies Record<string, { label: string; tone: Tone }>;

const SAVED = {
  inspection: 'Inspection saved',
  step: 'Record saved',
  problem: 'Problem reported',
  left_behind: 'Reason sent',
};

function progressOf(item: QueueItem, doneAt: string): { words: string; fraction: number } {
  const stored = storedPhotoCount(item);
  const isSaved = item.record_progress.stored;
  const fraction = (stored + Number(isSaved)) / (item.photos.length + Number(item.record !== null));
  const photos = plural(item.photos.length, 'photo');
  const record = isSaved && item.record ? SAVED[item.record.type] : doneAt;
  return { words: `${record} · ${fraction > 0 ? `${stored} of ${photos}` : photos}`, fraction };
}

function RetryButton({ item, label }: { item: QueueItem; label: string }): ReactNode {
  const [retry, busy] = useAction(() => outbox.retry(item.id));
  return (
    <Button label={label} accessibilityLabel={`${label}: ${nameOf(item)}`} busy={busy} onPress={retry} />
  );
}

/** For a mistake that has not left the device. */
function UndoButtons({ item }: { item: QueueItem }): ReactNode {
  const [reopen, busy] = useAction(async () => router.push((await outbox.reopen(item.id)).href as Href));
  return (
    <View style={[layout.row, styles.buttons]}>
      <DiscardButton
        entry={item}
        loses={{ record: true, photos: item.photos.length }}
        onDiscard={() => outbox.discard(item.id)}
      />
      <Button
        variant="outlined"
        label="Reopen"
        accessibilityLabel={`Reopen ${nameOf(item)}`}
        busy={busy}
        onPress={reopen}
      />
    </View>
  );
}

export function QueueCard({ item }: { item: QueueItem }): ReactNode {
  const online = useOnline();
  const isSending = useAppSelector((state) => state.outbox.sendingId === item.id) && online;
  const failed = hasFailed(item);
  const reason = holdUpReason(item);
  const { words, fraction } = progressOf(item, useTimeFormat().dateTime(happenedAt(item)));
  const unsentIds = item.photos.filter(({ progress }) => !progress.stored).map(({ id }) => id);
  return (
    <Card>
      <EntryTitle entry={item} {...STATES[failed ? 'failed' : isSending ? 'sending' : 'queued']} />
      <Text style={text.muted}>{words}</Text>
      {!failed && (isSending || fraction > 0) && <ProgressBar fraction={fraction} label={nameOf(item)} />}
      {item.remark && <Notice message={item.remark} />}
      {mayReopen(item) && <UndoButtons item={item} />}
      {failed && (
        <>
          {reason && <Notice tone="danger" message={reason} />}
          <PhotoStrip ids={unsentIds} />
          <View style={layout.row}>
            <Text style={[text.muted, layout.fill]}>Kept on this device</Text>
            <DiscardButton
              entry={item}
              loses={{ record: awaitsRecord(item), photos: unsentIds.length }}
              onDiscard={() => outbox.discard(item.id)}
            />
            <RetryButton item={item} label="Retry" />
          </View>
        </>
      )}
      {!failed && reason && online && !isSending && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <Notice message={reason} />
          </View>
          <RetryButton item={item} label="Retry now" />
        </View>
      )}
    </Card>
  );
}

export function ColleagueCard({ item }: { item: QueueItem }): ReactNode {
  const { words } = progressOf(item, useTimeFormat().dateTime(happenedAt(item)));
  return (
    <Card>
      <EntryTitle entry={item} {...STATES[hasFailed(item) ? 'failed' : 'queued']} />
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text style={text.body}>{item.author.name}</Text>
          <Text style={text.muted}>{words}</Text>
        </View>
        <RetryButton item={item} label="Send" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-end' } });
