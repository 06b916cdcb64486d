import { STATUS_AFTER_INSPECTION, type InspectionInput } from './inspection';
import type { Yard, YardVehicle } from './yard';

/** The vehicle as this phone's own inspection left it, unless a later one is known. */
export function vehicleAfter(vehicle: YardVehicle, inspection: InspectionInput): YardVehicle {
  const { id, performed_at, odometer_km, items, damages } = inspection;
  if (inspection.vehicle_id !== vehicle.id || !id || !performed_at) return vehicle;
  const last = vehicle.last_inspection;
  if (last && Date.parse(last.performed_at) >= Date.parse(performed_at)) return vehicle;
  return {
    ...vehicle,
    status: STATUS_AFTER_INSPECTION[inspection.kind],
    mileage_km: odometer_km,
    location_id: inspection.location_id ?? vehicle.location_id,
    last_inspection: { id, performed_at, odometer_km, items, damages },
  };
}

export function yardAfter(yard: Yard, inspection: InspectionInput): Yard {
  return {
    ...yard,
    vehicles: yard.vehicles.map((vehicle) => vehicleAfter(vehicle, inspection)),
    arrivals: yard.arrivals.filter(({ transport_id }) => transport_id !== inspection.transport_id),
  };
}
