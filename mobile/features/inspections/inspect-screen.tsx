import { skipToken } from '@reduxjs/toolkit/query';
import { INSPECTION_KINDS, type InspectionKind } from '@yardline/domain/handover';
import { yardVehicleSchema, type YardVehicle } from '@yardline/domain/yard';
import { vehicleAfter } from '@yardline/domain/yard-after-inspection';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Pending, readableData } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { EmptyState, Spinner } from '@/components/states';
import { useDrafts } from '@/features/outbox/hooks';
import { useVehicleQuery } from '@/features/vehicles/api';
import { useQueuedInspections, useYard } from '@/features/yard/use-yard';
import { itemsOf } from '@/store/api';
import { useAppSelector, useMay } from '@/store/hooks';
import { useInspectionsInfiniteQuery } from './api';
import { inspectionSlot, type Answers } from './form/answers';
import { InspectionForm } from './form/inspection-form';
import { YardSearchScreen } from './yard-search-screen';

interface VehicleFormProps {
  id: string;
  kind: InspectionKind | undefined;
  transportId: string | undefined;
}

/** The vehicle comes from the snapshot, else from the server, else from the draft that was begun on it. */
function VehicleForm({ id, kind, transportId }: VehicleFormProps): ReactNode {
  const { yard, ready } = useYard();
  const draftsRead = useAppSelector((state) => state.outbox.ready);
  const draftAnswers = useDrafts().find(({ slot }) => slot === inspectionSlot(id))?.form as
    Answers | null | undefined;
  const onDevice = yard?.vehicles.find((vehicle) => vehicle.id === id);
  const record = useVehicleQuery(onDevice ? skipToken : id);
  const history = useInspectionsInfiniteQuery(onDevice ? skipToken : { vehicle_id: id, limit: 1 });
  const queued = useQueuedInspections();

  function loaded(): YardVehicle | undefined {
    const [vehicle, inspections] = [readableData(record), readableData(history)];
    if (!vehicle || !inspections) return undefined;
    return queued.reduce(
      vehicleAfter,
      yardVehicleSchema.parse({ ...vehicle, last_inspection: itemsOf(inspections)[0] ?? null }),
    );
  }

  const vehicle = onDevice ?? loaded() ?? draftAnswers?.vehicle;
  if (vehicle && draftsRead)
    return (
      <InspectionForm
        vehicle={vehicle}
        urlKind={kind}
        draftKind={draftAnswers?.kind}
        transportId={transportId}
      />
    );
  return (
    <Screen title="Inspection">
      {ready && draftsRead ? <Pending query={readableData(record) ? history : record} /> : <Spinner />}
    </Screen>
  );
}

export function InspectScreen(): ReactNode {
  const params = useLocalSearchParams<{ vehicle?: string; kind?: string; transport?: string }>();
  const kind = INSPECTION_KINDS.find((known) => known === params.kind);
  if (!useMay('inspect')) {
    return (
      <Screen title="Inspection">
        <EmptyState icon="lock-closed-outline" title="Only employees and admins inspect vehicles" />
      </Screen>
    );
  }
  if (!params.vehicle) return <YardSearchScreen kind={kind} />;
  return <VehicleForm key={params.vehicle} id={params.vehicle} kind={kind} transportId={params.transport} />;
}
