import { plateOrVin } from '@yardline/domain/vehicle';
import type { YardVehicle } from '@yardline/domain/yard';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { DetailRow, Rows } from '@/components/rows';
import { Screen } from '@/components/screen';
import { VehicleStatusTag, VehicleTitle } from '@/components/vehicle-title';
import { text } from '@/constants/theme';
import { useLocations } from '@/features/directory/api';
import { InspectButtons } from '@/features/inspections/inspect-buttons';
import { VehicleQueuedTag } from '@/features/outbox/queued-badge';
import { formatKm } from '@/format/numbers';
import { useTimeFormat } from '@/hooks/use-time-format';
import { ConditionSection } from './condition/condition-section';

/** What the snapshot knows of a vehicle whose own page was never loaded. */
export function OfflineVehicleScreen({ vehicle }: { vehicle: YardVehicle }): ReactNode {
  const { mileage_km, last_inspection } = vehicle;
  const location = useLocations().find(({ id }) => id === vehicle.location_id);
  const format = useTimeFormat();
  return (
    <Screen title={plateOrVin(vehicle)} backTo="/fleet" actions={<InspectButtons vehicle={vehicle} />}>
      <VehicleTitle large vehicle={vehicle}>
        <VehicleQueuedTag vehicleId={vehicle.id} />
        <VehicleStatusTag status={vehicle.status} />
      </VehicleTitle>
      <Rows>
        <DetailRow label="VIN" value={vehicle.vin} />
        <DetailRow label="Year" value={vehicle.year} />
        <DetailRow label="Mileage" value={mileage_km === null ? null : formatKm(mileage_km)} />
        <DetailRow label="Location" value={location?.name} />
        <DetailRow
          label="Last inspected"
          value={last_inspection && format.dateTime(last_inspection.performed_at)}
        />
      </Rows>
      <ConditionSection vehicleId={vehicle.id} />
      <Text style={text.muted}>Its photos and history load when the connection is back.</Text>
    </Screen>
  );
}
