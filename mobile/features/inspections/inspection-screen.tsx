import { AREA_LABELS, describeDamage, type Findings } from '@yardline/domain/findings';
import { HANDOVER_DONE_LABELS } from '@yardline/domain/handover';
import { type Inspection } from '@yardline/domain/inspection';
import { plateOrVin } from '@yardline/domain/vehicle';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { DeleteButton } from '@/components/record-buttons';
import { DetailRow, Rows } from '@/components/rows';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { Changes, Checklist, Damages } from '@/features/condition/findings-view';
import { PhotoPair } from '@/features/condition/photo-pair';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { SignOffView } from '@/features/sign-off/sign-off-view';
import { formatKm, plural } from '@/format/numbers';
import { useAction } from '@/hooks/use-action';
import { useRefreshAll } from '@/hooks/use-refresh-all';
import { useTimeFormat } from '@/hooks/use-time-format';
import { downloadAndShare } from '@/store/download';
import { useMay } from '@/store/hooks';
import { useDeleteInspectionMutation, useInspectionQuery } from './api';

interface InspectionProps {
  inspection: Inspection;
}

/** A repair order's description: a line for each damage, and for each damaged area without a marked damage. */
function repairsOf({ items, damages }: Findings): string {
  const undescribed = items.filter(
    ({ area, rating }) => rating === 'damage' && !damages.some((damage) => damage.area === area),
  );
  return [
    ...damages.map((damage) => [describeDamage(damage), damage.note]),
    ...undescribed.map(({ area, note }) => [`${AREA_LABELS[area]}: damage`, note]),
  ]
    .map((parts) => parts.filter(Boolean).join('. '))
    .join('\n');
}

function Facts({ inspection }: InspectionProps): ReactNode {
  const { vehicle_id, transport_id, previous } = inspection;
  const format = useTimeFormat();
  return (
    <Rows>
      <DetailRow label="Done" value={format.dateTime(inspection.performed_at)} />
      <DetailRow label="Reached the server" value={format.dateTime(inspection.created_at)} />
      <DetailRow label="Inspector" value={inspection.inspector_name} />
      <DetailRow label="Location" value={inspection.location_name} />
      <DetailRow label="Odometer" value={formatKm(inspection.odometer_km)} />
      <DetailRow label="Fuel or charge" value={`${inspection.fuel_pct}%`} />
      <DetailRow
        label="VIN"
        value={inspection.vehicle.vin}
        onPress={() => router.push(hrefOf('vehicle', vehicle_id))}
      />
      {transport_id && inspection.transport_number && (
        <DetailRow
          label="Transport"
          value={inspection.transport_number}
          onPress={() => router.push(hrefOf('transport', transport_id))}
        />
      )}
      {previous && (
        <DetailRow
          label="Previous inspection"
          value={format.dateTime(previous.performed_at)}
          onPress={() => router.push(`/inspections/${previous.id}`)}
        />
      )}
    </Rows>
  );
}

function InspectionDetail({ inspection }: InspectionProps): ReactNode {
  const { id, vehicle, vehicle_id, kind, previous, signature, missing_photo_ids: missing } = inspection;
  const [deleteInspection] = useDeleteInspectionMutation();
  const photoIds = inspection.photos.map((photo) => photo.id);
  const description = repairsOf(inspection);
  const [share, sharing] = useAction(() =>
    downloadAndShare(`/inspections/${id}/report`, `${kind}-${vehicle.vin}.pdf`, 'application/pdf'),
  );
  const order = (): void =>
    router.push({
      pathname: '/work-orders/new',
      params: { vehicle: vehicle_id, title: 'Repair damage', description },
    });
  return (
    <Screen
      title={`${HANDOVER_DONE_LABELS[kind]} ${plateOrVin(vehicle)}`}
      backTo={hrefOf('vehicle', vehicle_id)}
      onRefresh={useRefreshAll()}
      actions={
        <>
          {description !== '' && (
            <Button needsConnection grow variant="outlined" label="New order" onPress={order} />
          )}
          <Button needsConnection grow label="Share report" busy={sharing} onPress={share} />
        </>
      }
    >
      <VehicleTitle large vehicle={vehicle} />
      <Changes findings={inspection} previous={previous} />
      {inspection.odometer_doubted && (
        <Notice message="This reading is lower than the one before and was not confirmed. It did not set the mileage." />
      )}
      {missing.length > 0 && (
        <Notice icon="cloud-upload-outline" message={`${plural(missing.length, 'photo')} still to come`} />
      )}
      <Damages findings={inspection} previous={previous} />
      <Checklist items={inspection.items} />
      {photoIds.length > 0 && (
        <Section title="Photos">
          {!!previous?.photo_ids.length && <PhotoPair earlier={previous.photo_ids} present={photoIds} />}
          <PhotoStrip ids={photoIds} />
        </Section>
      )}
      <Facts inspection={inspection} />
      {signature && (
        <Section title="Sign-off">
          <SignOffView signOff={signature} />
        </Section>
      )}
      {useMay('administer') && (
        <DeleteButton
          noun="inspection"
          consequence="It no longer counts for the vehicle’s status, mileage and location, and its photos are hidden."
          remove={() => deleteInspection(id).unwrap()}
          backTo={hrefOf('vehicle', vehicle_id)}
        />
      )}
    </Screen>
  );
}

export function InspectionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useInspectionQuery(id)} screen={{ title: 'Inspection', backTo: '/fleet' }}>
      {(inspection) => <InspectionDetail inspection={inspection} />}
    </Loaded>
  );
}
