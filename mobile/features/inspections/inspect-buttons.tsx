import { HANDOVER_LABELS, INSPECTION_KINDS } from '@yardline/domain/handover';
import type { Vehicle } from '@yardline/domain/vehicle';
import { pickupsOf, suggestedKind } from '@yardline/domain/yard';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { useYard } from '@/features/yard/use-yard';

export function InspectButtons({
  vehicle: { id, status },
}: {
  vehicle: Pick<Vehicle, 'id' | 'status'>;
}): ReactNode {
  const { yard } = useYard();
  const [arrival] = yard ? pickupsOf(yard, id) : [];
  const likely = arrival?.suggested_kind ?? suggestedKind(status);
  return INSPECTION_KINDS.map((kind) => (
    <Button
      key={kind}
      grow
      label={HANDOVER_LABELS[kind]}
      variant={kind === likely ? 'filled' : 'outlined'}
      onPress={() => router.push(`/inspect?vehicle=${id}&kind=${kind}`)}
    />
  ));
}
