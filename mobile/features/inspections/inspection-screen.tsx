import { ratingMarks } from '@yardline/domain/condition';
import type { Damage } from '@yardline/domain/findings';
import { HANDOVER_DONE_LABELS } from '@yardline/domain/handover';
import type { Inspection } from '@yardline/domain/inspection';
import { plateOrVin } from '@yardline/domain/vehicle';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { DetailRow, Rows } from '@/components/rows';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { hrefOf } from '@/constants/links';
import { PhotoPair } from '@/features/condition/photo-pair';
import { startRepairOrder } from '@/features/condition/repair-order';
import { AddedLater, SignedRecordView } from '@/features/condition/signed-record';
import { useAction } from '@/hooks/use-action';
import { useRefreshAll } from '@/hooks/use-refresh-all';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useWide } from '@/hooks/use-wide';
import { downloadAndShare } from '@/store/download';
import { useMay } from '@/store/hooks';
import { useInspectionQuery } from './api';
import { DeleteSheet, MoveSheet } from './mistake-sheets';

interface InspectionProps {
  inspection: Inspection;
}

/** Its marks, and the areas whose damage has only a rating. */
function damagesOf(inspection: Inspection): Damage[] {
  const { damages, as_signed } = inspection;
  const isUnmarked = ({ area }: Damage): boolean =>
    as_signed.newly_damaged.includes(area) || !damages.some((damage) => damage.area === area);
  return [...damages, ...ratingMarks(inspection).filter(isUnmarked)];
}

function Facts({ inspection }: InspectionProps): ReactNode {
  const { vehicle_id, transport_id, previous, moved_to } = inspection;
  const format = useTimeFormat();
  const openVehicle = (): void => router.push(hrefOf('vehicle', vehicle_id));
  return (
    <Rows>
      <DetailRow label="Done" value={format.dateTime(inspection.performed_at)} />
      <DetailRow label="Reached the server" value={format.dateTime(inspection.created_at)} />
      <DetailRow label="Inspector" value={inspection.inspector_name} />
      <DetailRow label="Location" value={inspection.location_name} />
      <DetailRow label="VIN" value={inspection.vehicle.vin} onPress={moved_to ? undefined : openVehicle} />
      {moved_to && <DetailRow label="Moved to" value={plateOrVin(moved_to)} onPress={openVehicle} />}
      {transport_id && inspection.transport_number && (
        <DetailRow
          label="Transport"
          value={inspection.transport_number}
          onPress={() => router.push(hrefOf('transport', transport_id))}
        />
      )}
      {inspection.happened_in_transport && <DetailRow label="Inspector says" value="Happened in transport" />}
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

function Mistakes({ inspection }: InspectionProps): ReactNode {
  const [open, setOpen] = useState<'move' | 'delete'>();
  const close = (): void => setOpen(undefined);
  return (
    <>
      <Button
        needsConnection
        variant="outlined"
        icon="swap-horizontal"
        label="Move to another car"
        onPress={() => setOpen('move')}
      />
      <Button
        needsConnection
        danger
        variant="plain"
        icon="trash-outline"
        label="Delete inspection"
        onPress={() => setOpen('delete')}
      />
      {open === 'move' && <MoveSheet id={inspection.id} inspection={inspection} onClose={close} />}
      {open === 'delete' && <DeleteSheet inspection={inspection} onClose={close} />}
    </>
  );
}

function InspectionDetail({ inspection }: InspectionProps): ReactNode {
  const {
    id,
    vehicle,
    vehicle_id,
    kind,
    previous,
    photo_ids,
    as_signed,
    moved_to,
    earlier_views: views,
  } = inspection;
  const storedIds = inspection.photos.map((photo) => photo.id);
  const signedIds = photo_ids.filter((photoId) => storedIds.includes(photoId));
  const damages = damagesOf(inspection);
  // `previous` follows today's history, and a record that the signer never saw must not show above the signature.
  const isAsSeen = (previous?.performed_at ?? null) === as_signed.since && !as_signed.without_history;
  const hasEarlier = previous !== null || Object.keys(views).length > 0;
  const earlier = isAsSeen && hasEarlier ? { damages: previous?.damages ?? [], views } : undefined;
  const [share, sharing] = useAction(() =>
    downloadAndShare(`/inspections/${id}/report`, `${kind}-${vehicle.vin}.pdf`, 'application/pdf'),
  );
  return (
    <Screen
      title={`${HANDOVER_DONE_LABELS[kind]} ${plateOrVin(moved_to ?? vehicle)}`}
      backTo={hrefOf('vehicle', vehicle_id)}
      wide={useWide()}
      onRefresh={useRefreshAll()}
      actions={
        <>
          {damages.length > 0 && (
            <Button
              needsConnection
              grow
              variant="outlined"
              label="New order"
              onPress={() => startRepairOrder(vehicle_id, damages)}
            />
          )}
          <Button needsConnection grow label="Share report" busy={sharing} onPress={share} />
        </>
      }
    >
      {moved_to && (
        <Notice
          tone="moving"
          icon="swap-horizontal"
          message={`Recorded for ${plateOrVin(vehicle)}, and moved to ${plateOrVin(moved_to)}`}
        />
      )}
      <Columns>
        <SignedRecordView record={inspection} earlier={earlier} />
        <>
          {inspection.odometer_doubted && (
            <Notice message="The odometer reading does not fit the readings around it. It did not set the mileage." />
          )}
          <AddedLater ids={storedIds.filter((photoId) => !photo_ids.includes(photoId))} />
          <Facts inspection={inspection} />
          {previous && previous.photo_ids.length > 0 && signedIds.length > 0 && (
            <Section title="Beside the previous inspection">
              <PhotoPair earlier={previous.photo_ids} present={signedIds} />
            </Section>
          )}
          {useMay('administer') && <Mistakes inspection={inspection} />}
        </>
      </Columns>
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
