import type { Vehicle } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { ActivityList } from '@/features/activity/activity-list';
import { VehicleInspections } from '@/features/inspections/vehicle-inspections';
import { VehicleOrders } from '@/features/orders/sections';
import { VehicleTransports } from '@/features/transports/vehicle-transports';

/** What follows a vehicle's own details, top to bottom. */
export function VehicleSections({ vehicle }: { vehicle: Vehicle }): ReactNode {
  return (
    <>
      <VehicleInspections vehicleId={vehicle.id} />
      <VehicleTransports vehicleId={vehicle.id} />
      <VehicleOrders vehicleId={vehicle.id} />
      <ActivityList type="vehicle" id={vehicle.id} />
    </>
  );
}
