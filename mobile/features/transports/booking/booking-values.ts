import type { Transport } from '@yardline/domain/transport';
import type { Vehicle, VehicleIdentity } from '@yardline/domain/vehicle';
import { newId } from '@/platform/new-id';
import { planOf, reversedRoute, type PlanValues } from '../plan/plan-form';

/** `id` is the transport's own, made here so that a save can be sent twice. */
export interface BookedVehicle {
  id: string;
  vehicle_id: string;
  vehicle: VehicleIdentity;
}
export type BookingValues = PlanValues & { vehicles: BookedVehicle[] };

const NO_WINDOW = { window_start: null, window_end: null };

export const BLANK_BOOKING: BookingValues = {
  vehicles: [],
  type: 'pickup',
  from_location_id: null,
  from_address: '',
  from_contact_name: null,
  from_contact_phone: null,
  to_location_id: null,
  to_address: '',
  to_contact_name: null,
  to_contact_phone: null,
  ...NO_WINDOW,
  carrier_org_id: null,
  notes: null,
};

export function bookedVehicle(vehicle_id: string, vehicle: VehicleIdentity): BookedVehicle {
  return { id: newId(), vehicle_id, vehicle };
}

/** Suggests a delivery from the yard for a vehicle that is there, and a pickup to the yard for any other. */
export function likelyRoute(
  { status, location_id }: Vehicle,
  type: PlanValues['type'] = ['incoming', 'delivered'].includes(status) ? 'pickup' : 'delivery',
): Partial<PlanValues> {
  return { type, [type === 'pickup' ? 'to_location_id' : 'from_location_id']: location_id };
}

export function bookingFor(vehicle: Vehicle): BookingValues {
  return { ...BLANK_BOOKING, ...likelyRoute(vehicle), vehicles: [bookedVehicle(vehicle.id, vehicle)] };
}

export function copyOf(transport: Transport, now: Date): BookingValues {
  return {
    ...planOf(transport),
    ...(new Date(transport.window_end) < now && NO_WINDOW),
    vehicles: [bookedVehicle(transport.vehicle_id, transport.vehicle)],
  };
}

export function returnOf(transport: Transport): BookingValues {
  const plan = planOf(transport);
  return {
    ...plan,
    ...reversedRoute(plan),
    ...NO_WINDOW,
    type: plan.type === 'pickup' ? 'delivery' : 'pickup',
    notes: null,
    vehicles: [bookedVehicle(transport.vehicle_id, transport.vehicle)],
  };
}
