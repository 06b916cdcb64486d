import type { Vehicle } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { ActivityList } from '@/features/activity/activity-list';
import { VehicleOrders } from '@/features/orders/sections';
import { VehicleTransports } from '@/features/transports/vehicle-transports';

/** What follows a vehicle's details and condition, top to bottom. */
export function VehicleSections({ vehicle }: { vehicle: Vehicle }): ReactNode {
  return (
    <>
      <VehicleTransports vehicleId={vehicle.id} />
      <VehicleOrders vehicleId={vehicle.id} />
      <ActivityList type="vehicle" id={vehicle.id} />
    </>
  );
}
