import { countNewDamage } from '@yardline/domain/comparison';
import {
  INSPECTION_DONE_LABELS,
  INSPECTION_KIND_LABELS,
  INSPECTION_KINDS,
  type Inspection,
} from '@yardline/domain/inspection';
import type { Vehicle } from '@yardline/domain/vehicle';
import { suggestedKind } from '@yardline/domain/yard';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { ListSection } from '@/components/list-section';
import { ListRow } from '@/components/rows';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import { DraftCard } from '@/features/sync/draft-card';
import { useDrafts } from '@/features/sync/hooks';
import { useYard } from '@/features/yard/use-yard';
import { formatKm } from '@/format/numbers';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useInspectionsInfiniteQuery } from './api';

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

export function InspectButtons({
  vehicle: { id, status },
}: {
  vehicle: Pick<Vehicle, 'id' | 'status'>;
}): ReactNode {
  const arrival = useYard().yard?.arrivals.find(({ vehicle_id }) => vehicle_id === id);
  const likely = arrival?.suggested_kind ?? suggestedKind(status);
  return INSPECTION_KINDS.map((kind) => (
    <Button
      key={kind}
      grow
      label={INSPECTION_KIND_LABELS[kind]}
      variant={kind === likely ? 'filled' : 'outlined'}
      onPress={() => router.push(`/inspect?vehicle=${id}&kind=${kind}`)}
    />
  ));
}

function InspectionRow({ inspection }: { inspection: Inspection }): ReactNode {
  const { id, kind, performed_at, inspector_name, odometer_km, previous } = inspection;
  return (
    <ListRow
      title={`${INSPECTION_DONE_LABELS[kind]} · ${useTimeFormat().dateTime(performed_at)}`}
      subtitle={`${formatKm(odometer_km)} · ${inspector_name}`}
      onPress={() => router.push(`/inspections/${id}`)}
    >
      {countNewDamage(inspection, previous) > 0 && (
        <Tag label={previous ? 'New damage' : 'Damage'} tone="warning" />
      )}
    </ListRow>
  );
}

export function VehicleInspections({ vehicleId }: { vehicleId: string }): ReactNode {
  const inspections = useInspectionsInfiniteQuery({ vehicle_id: vehicleId, limit: 5 });
  return (
    <ListSection title="Inspections" query={inspections} empty="No inspections yet.">
      {(inspection) => <InspectionRow inspection={inspection} />}
    </ListSection>
  );
}
