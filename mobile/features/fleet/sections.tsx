import type { Vehicle } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { ActivityList } from '@/features/activity/activity-list';
import { VehicleTransports } from '@/features/transports/vehicle-transports';

/** What follows a vehicle's own details, top to bottom. */
export function VehicleSections({ vehicle }: { vehicle: Vehicle }): ReactNode {
  return (
    <>
      {/* inspections */}

      <VehicleTransports vehicleId={vehicle.id} />

      {/* orders */}

      <ActivityList type="vehicle" id={vehicle.id} />
    </>
  );
}
