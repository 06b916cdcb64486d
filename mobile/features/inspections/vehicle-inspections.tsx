import { countNewDamage } from '@yardline/domain/comparison';
import { HANDOVER_DONE_LABELS } from '@yardline/domain/handover';
import { type Inspection } from '@yardline/domain/inspection';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListSection } from '@/components/list-section';
import { ListRow } from '@/components/rows';
import { Tag } from '@/components/tag';
import { formatKm } from '@/format/numbers';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useInspectionsInfiniteQuery } from './api';

function InspectionRow({ inspection }: { inspection: Inspection }): ReactNode {
  const { id, kind, performed_at, inspector_name, odometer_km, previous } = inspection;
  return (
    <ListRow
      title={`${HANDOVER_DONE_LABELS[kind]} · ${useTimeFormat().dateTime(performed_at)}`}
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
