import { plateOrVin } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { confirm } from '@/components/dialog';
import { Tag } from '@/components/tag';
import { Plate } from '@/components/vehicle-title';
import { layout, text, type Tone } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { useAction } from '@/hooks/use-action';
import type { Entry } from '@/outbox/entry';

export const nameOf = ({ title, vehicle }: Entry): string => `${title} ${plateOrVin(vehicle)}`;

export function EntryTitle({ entry, label, tone }: { entry: Entry; label: string; tone: Tone }): ReactNode {
  return (
    <View style={layout.wrap}>
      <Plate vehicle={entry.vehicle} />
      <Text style={[text.strong, styles.title]}>{entry.title}</Text>
      <Tag label={label} tone={tone} />
    </View>
  );
}

/** What only this device holds. */
interface Loss {
  record: boolean;
  photos: number;
}

export function askToDiscard(entry: Entry, { record, photos }: Loss): Promise<boolean> {
  const name = entry.transport_id === null ? 'The inspection' : 'The record';
  const lost = [record && name, photos > 0 && plural(photos, 'photo')].filter(Boolean).join(' and ');
  return confirm({
    title: `Discard ${nameOf(entry)}?`,
    message: `${lost} will be lost for good: only this device has a copy.`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    danger: true,
  });
}

interface DiscardButtonProps {
  entry: Entry;
  loses: Loss;
  onDiscard: () => Promise<void>;
}

export function DiscardButton({ entry, loses, onDiscard }: DiscardButtonProps): ReactNode {
  const [discard, busy] = useAction(async () => {
    if (await askToDiscard(entry, loses)) await onDiscard();
  });
  return (
    <Button
      danger
      variant="plain"
      label="Discard"
      accessibilityLabel={`Discard ${nameOf(entry)}`}
      disabled={busy}
      onPress={discard}
    />
  );
}

// A title that does not fit beside the tag sends the tag to the next line.
const styles = StyleSheet.create({ title: { flexGrow: 1, maxWidth: '100%' } });
