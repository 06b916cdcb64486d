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

interface DiscardButtonProps {
  entry: Entry;
  /** What only this device holds. */
  loses: { inspection: boolean; photos: number };
  onDiscard: () => Promise<void>;
}

export function DiscardButton({ entry, loses, onDiscard }: DiscardButtonProps): ReactNode {
  const lost = [loses.inspection && 'The inspection', loses.photos > 0 && plural(loses.photos, 'photo')];
  const [discard, busy] = useAction(async () => {
    const confirmed = await confirm({
      title: `Discard ${nameOf(entry)}?`,
      message: `${lost.filter(Boolean).join(' and ') || 'What you entered'} will be lost for good: only this device has a copy.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      danger: true,
    });
    if (confirmed) await onDiscard();
  });
  return (
    <Button
      danger
      size="small"
      variant="plain"
      label="Discard"
      accessibilityLabel={`Discard ${nameOf(entry)}`}
      disabled={busy}
      onPress={discard}
    />
  );
}
