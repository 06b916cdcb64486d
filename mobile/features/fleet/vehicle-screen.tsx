import { plateOrVin, type Vehicle } from '@yardline/domain/vehicle';
import { walkInVin } from '@yardline/domain/walk-in';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { Loaded } from '@/components/loaded';
import { DeleteButton, EditButton } from '@/components/record-buttons';
import { DetailRow, Rows } from '@/components/rows';
import { Screen } from '@/components/screen';
import { Spinner } from '@/components/states';
import { Tag } from '@/components/tag';
import { VehicleStatusTag, VehicleTitle } from '@/components/vehicle-title';
import { layout } from '@/constants/theme';
import { useLocations, usePartners } from '@/features/directory/api';
import { InspectButtons } from '@/features/inspections/inspect-buttons';
import { SubscribeToggle } from '@/features/notifications/subscribe-toggle';
import { VehicleQueuedTag } from '@/features/outbox/queued-badge';
import { useStagesQuery } from '@/features/pipeline/api';
import { useDeleteVehicleMutation, useVehicleQuery } from '@/features/vehicles/api';
import { RestoreButton } from '@/features/vehicles/restore-button';
import { useIsOutboxRead } from '@/features/outbox/hooks';
import { useYard } from '@/features/yard/use-yard';
import { formatKm, formatMoney } from '@/format/numbers';
import { useRefreshAll } from '@/hooks/use-refresh-all';
import { useWide } from '@/hooks/use-wide';
import { useMay, useOnline, useProfile } from '@/store/hooks';
import { ConditionSection } from './condition/condition-section';
import { OfflineVehicleScreen } from './offline-vehicle-screen';
import { VehicleSections } from './sections';
import { VehicleGallery } from './vehicle-gallery';

function VehicleFacts({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { currency } = useProfile().organisation;
  const showPrices = useMay('readPrices');
  const location = useLocations().find(({ id }) => id === vehicle.location_id);
  const customer = usePartners().find(({ id }) => id === vehicle.customer_org_id);
  const stage = useStagesQuery().data?.find(({ id }) => id === vehicle.stage_id);
  const price = (amount?: string | null): string | null => (amount ? formatMoney(amount, currency) : null);
  const hasLeft = vehicle.status === 'delivered' || vehicle.status === 'in_transport';
  return (
    <Rows>
      <DetailRow label="VIN" value={vehicle.vin} />
      <DetailRow label="Year" value={vehicle.year} />
      <DetailRow label="Mileage" value={vehicle.mileage_km === null ? null : formatKm(vehicle.mileage_km)} />
      <DetailRow label={hasLeft ? 'Last location' : 'Location'} value={location?.name} />
      <DetailRow label="Stage" value={stage?.name} />
      {customer && <DetailRow label="Customer" value={customer.name} />}
      {showPrices && <DetailRow label="Purchase price" value={price(vehicle.purchase_price)} />}
      {showPrices && <DetailRow label="Sale price" value={price(vehicle.sale_price)} />}
    </Rows>
  );
}

function VehicleDetail({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { id } = vehicle;
  const isAdmin = useMay('administer');
  const [deleteVehicle] = useDeleteVehicleMutation();
  const mayInspect = useMay('inspect');
  const [refreshAll, wide] = [useRefreshAll(), useWide()];
  const frame = { title: plateOrVin(vehicle), backTo: '/fleet' } as const;

  if (vehicle.deleted_at) {
    return (
      <Screen {...frame} actions={isAdmin && <RestoreButton grow id={id} />}>
        <VehicleTitle large vehicle={vehicle}>
          <Tag label="Deleted" tone="danger" />
        </VehicleTitle>
        <VehicleFacts vehicle={vehicle} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      wide={wide}
      onRefresh={refreshAll}
      tools={<EditButton href={`/vehicles/${id}/edit`} />}
      actions={mayInspect && <InspectButtons vehicle={vehicle} />}
    >
      <Columns>
        <>
          <VehicleGallery vehicle={vehicle} />
          <VehicleTitle large vehicle={vehicle}>
            <VehicleQueuedTag vehicleId={id} />
            <VehicleStatusTag status={vehicle.status} />
          </VehicleTitle>
          <VehicleFacts vehicle={vehicle} />
          <View style={layout.row}>
            <Button
              needsConnection
              grow
              size="small"
              variant="outlined"
              label="Arrange transport"
              onPress={() => router.push(`/transports/new?vehicle=${id}`)}
            />
            <Button
              needsConnection
              grow
              size="small"
              variant="outlined"
              label="New order"
              onPress={() => router.push(`/work-orders/new?vehicle=${id}`)}
            />
          </View>
          <SubscribeToggle type="vehicle" id={id} />
          {wide && <VehicleSections vehicle={vehicle} />}
        </>
        <>
          <ConditionSection vehicleId={id} />
          {!wide && <VehicleSections vehicle={vehicle} />}
        </>
      </Columns>
      {isAdmin && (
        <DeleteButton
          noun="vehicle"
          name={plateOrVin(vehicle)}
          consequence="It leaves the fleet, and keeps its history. An admin can restore it from the fleet’s filter."
          remove={() => deleteVehicle(id).unwrap()}
          backTo="/fleet"
        />
      )}
    </Screen>
  );
}

/** A walk-in has no page on the server until its inspection has been sent. */
function WalkInScreen({ vin }: { vin: string }): ReactNode {
  const { yard, ready } = useYard();
  const isRead = useIsOutboxRead() && ready;
  const listed = yard?.vehicles.find((each) => each.vin === vin);
  // Held, since the car is on no list between the server's first answer and the yard's next.
  const [first, setFirst] = useState(listed);
  if (listed && !first) setFirst(listed);
  const vehicle = listed ?? first;
  if (vehicle && walkInVin(vehicle.id)) return <OfflineVehicleScreen vehicle={vehicle} />;
  if (!isRead) return <Spinner />;
  return <Redirect href={vehicle ? `/vehicles/${vehicle.id}` : '/fleet'} />;
}

export function VehicleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const vin = walkInVin(id);
  return vin ? <WalkInScreen vin={vin} /> : <StoredVehicleScreen id={id} />;
}

function StoredVehicleScreen({ id }: { id: string }): ReactNode {
  const query = useVehicleQuery(id);
  const online = useOnline();
  const { yard } = useYard();
  const onDevice = !online && !query.currentData && yard?.vehicles.find((vehicle) => vehicle.id === id);
  if (onDevice) return <OfflineVehicleScreen vehicle={onDevice} />;
  return (
    <Loaded query={query} screen={{ title: 'Vehicle', backTo: '/fleet' }}>
      {(vehicle) => <VehicleDetail vehicle={vehicle} />}
    </Loaded>
  );
}
