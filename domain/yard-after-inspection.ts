import { conditionAfter, listedAsSent, type SentFindings } from './sent-findings';
import { STATUS_AFTER_INSPECTION, type InspectionInput } from './inspection';
import { vehicleState, type VehicleEvent } from './vehicle-state';
import type { Yard, YardVehicle } from './yard';

/** The vehicle with an inspection from this phone applied. If a later one is known, only its findings are. */
export function vehicleAfter(vehicle: YardVehicle, inspection: InspectionInput): YardVehicle {
  const { id, performed_at, odometer_km, items } = inspection;
  if (inspection.vehicle_id !== vehicle.id || !id || !performed_at) return vehicle;
  const last = vehicle.last_inspection;
  if (last?.id === id) return vehicle;
  const condition = conditionAfter(vehicle.condition, { ...inspection, id, performed_at });
  if (last && Date.parse(last.performed_at) >= Date.parse(performed_at)) {
    return { ...vehicle, condition: { ...vehicle.condition, damages: condition.damages } };
  }

  // A phone does not hold the vehicle's history, so the state that it knows is the first event.
  const known: VehicleEvent = {
    kind: 'creation',
    source_id: vehicle.id,
    at: performed_at,
    received_at: performed_at,
    status: vehicle.status,
    location_id: vehicle.location_id,
    mileage_km: vehicle.mileage_km,
    confirmed: true,
    transport_id: null,
  };
  const inspected: VehicleEvent = {
    kind: 'inspection',
    source_id: id,
    at: performed_at,
    received_at: performed_at,
    status: STATUS_AFTER_INSPECTION[inspection.kind],
    location_id: inspection.location_id ?? null,
    mileage_km: odometer_km,
    confirmed: inspection.confirm,
    transport_id: inspection.transport_id ?? null,
  };
  // A phone holds no orders either. "In work" comes back with the server's next answer.
  const { status, location_id, mileage_km } = vehicleState([known, inspected], false);
  return {
    ...vehicle,
    status,
    location_id: location_id ?? vehicle.location_id,
    mileage_km,
    last_inspection: { id, performed_at, odometer_km, items, damages: listedAsSent(id, inspection.damages) },
    condition,
  };
}

/** The yard with the vehicle updated, and without the pickup that the inspection completes. */
export function yardAfter(yard: Yard, inspection: InspectionInput): Yard {
  return {
    ...yard,
    vehicles: yard.vehicles.map((vehicle) => vehicleAfter(vehicle, inspection)),
    arrivals: yard.arrivals.filter(({ transport_id }) => transport_id !== inspection.transport_id),
    upcoming: yard.upcoming?.filter(({ transport_id }) => transport_id !== inspection.transport_id),
    to_inspect: yard.to_inspect.filter(({ vehicle_id }) => vehicle_id !== inspection.vehicle_id),
  };
}

/** The yard with a loading or delivery from this phone applied. A delivered pickup still has to be inspected. */
export function yardAfterStep(
  yard: Yard,
  step: SentFindings & { vehicle_id: string; transport_id: string },
): Yard {
  const vehicles = yard.vehicles.map((vehicle) =>
    vehicle.id === step.vehicle_id
      ? { ...vehicle, condition: conditionAfter(vehicle.condition, step) }
      : vehicle,
  );
  const own = yard.arrivals.find(
    ({ transport_id, vehicle_id }) => transport_id === step.transport_id && vehicle_id === step.vehicle_id,
  );
  if (!own) return { ...yard, vehicles };
  if (step.kind === 'loading') {
    const moving = { ...own, status: 'in_transit' } as const;
    return { ...yard, vehicles, arrivals: yard.arrivals.map((other) => (other === own ? moving : other)) };
  }
  return {
    ...yard,
    vehicles,
    arrivals: yard.arrivals.filter((other) => other !== own),
    to_inspect: [...yard.to_inspect, { ...own, status: 'delivered', delivered_at: step.performed_at }],
  };
}
