import { plateOrVin } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { confirm } from '@/components/dialog';
import { Tag } from '@/components/tag';
import { VehicleTitle } from '@/components/vehicle-title';
import type { Tone } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { useAction } from '@/hooks/use-action';
import type { Entry } from '@/outbox/entry';

export const nameOf = ({ title, vehicle }: Entry): string => `${title} ${plateOrVin(vehicle)}`;

export function EntryTitle({ entry, label, tone }: { entry: Entry; label: string; tone: Tone }): ReactNode {
  return (
    <VehicleTitle vehicle={{ ...entry.vehicle, make: null, model: null }} title={entry.title}>
      <Tag label={label} tone={tone} />
    </VehicleTitle>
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
