import { skipToken } from '@reduxjs/toolkit/query';
import { INSPECTION_KINDS, type InspectionKind } from '@yardline/domain/handover';
import { walkInVin } from '@yardline/domain/walk-in';
import { yardVehicleSchema, type YardVehicle } from '@yardline/domain/yard';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Pending, readableData, type QueryResult } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { EmptyState, Spinner } from '@/components/states';
import { useConditionQuery } from '@/features/condition/api';
import { useIsOutboxRead, usePendingItems, useStoredDraft } from '@/features/outbox/hooks';
import { useVehicleQuery } from '@/features/vehicles/api';
import { useYard } from '@/features/yard/use-yard';
import { yardAfterItem } from '@/outbox/effects';
import { itemsOf } from '@/store/api';
import { useMay, useProfile } from '@/store/hooks';
import { useInspectionsInfiniteQuery } from './api';
import { InspectionForm } from './form/inspection-form';
import { inspectionSlot } from './form/subject';
import { readInspectionDraft } from './form/upgrade';
import { WalkInForm } from './form/walk-in-form';
import { YardSearchScreen } from './yard-search-screen';

interface VehicleFormProps {
  id: string;
  kind: InspectionKind | undefined;
  transportId: string | undefined;
}

/** The vehicle comes from the snapshot, else from the server, else from the draft that was begun on it. */
function VehicleForm({ id, kind, transportId }: VehicleFormProps): ReactNode {
  const { yard, ready } = useYard();
  const draftsRead = useIsOutboxRead();
  const draftAnswers = readInspectionDraft(useStoredDraft(inspectionSlot(id)), useProfile());
  const onDevice = yard?.vehicles.find((vehicle) => vehicle.id === id);
  const toLoad = ready && !onDevice ? id : skipToken;
  const record = useVehicleQuery(toLoad);
  const history = useInspectionsInfiniteQuery(
    toLoad === skipToken ? skipToken : { vehicle_id: id, limit: 1 },
  );
  const condition = useConditionQuery(toLoad);
  const pending = usePendingItems();

  function loaded(): YardVehicle | undefined {
    const [vehicle, inspections, open] = [
      readableData(record),
      readableData(history),
      readableData(condition),
    ];
    if (!vehicle || !inspections || !open) return undefined;
    // An answer that release 0.1 cached has no ids for its damages, and is passed over.
    const { data } = yardVehicleSchema.safeParse({
      ...vehicle,
      last_inspection: itemsOf(inspections)[0] ?? null,
      condition: open,
    });
    const alone = data && { vehicles: [data], arrivals: [], to_inspect: [], truncated: false };
    return alone && pending.reduce(yardAfterItem, alone).vehicles[0];
  }

  const queries: QueryResult<unknown>[] = [record, history];
  const vehicle = onDevice ?? loaded() ?? draftAnswers.vehicle;
  if (vehicle && draftsRead)
    return (
      <InspectionForm
        vehicle={vehicle}
        urlKind={kind}
        draftKind={draftAnswers.kind}
        transportId={transportId}
      />
    );
  return (
    <Screen title="Inspection">
      {ready && draftsRead ? (
        <Pending query={queries.find((query) => !readableData(query)) ?? condition} />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}

export function InspectScreen(): ReactNode {
  const params = useLocalSearchParams<{
    vehicle?: string;
    kind?: string;
    transport?: string;
    plate?: string;
  }>();
  const kind = INSPECTION_KINDS.find((known) => known === params.kind);
  if (!useMay('inspect')) {
    return (
      <Screen title="Inspection">
        <EmptyState icon="lock-closed-outline" title="Only employees and admins inspect vehicles" />
      </Screen>
    );
  }
  if (!params.vehicle) return <YardSearchScreen kind={kind} />;
  const vin = walkInVin(params.vehicle);
  if (vin) return <WalkInForm key={vin} vin={vin} plate={params.plate} kind={kind} />;
  return <VehicleForm key={params.vehicle} id={params.vehicle} kind={kind} transportId={params.transport} />;
}
