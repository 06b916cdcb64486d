import type { Profile } from '@yardline/domain/account';
import type { InspectionKind } from '@yardline/domain/handover';
import { walkInVin } from '@yardline/domain/walk-in';
import type { YardVehicle } from '@yardline/domain/yard';
import type { Answers, Pickup, Subject } from '@/features/handover/answers';

export const inspectionSlot = (vehicleId: string): string => `inspection:${vehicleId}`;

export type Inspector = Pick<Profile, 'role' | 'location_ids'>;

export function mayInspectAt({ role, location_ids }: Inspector, locationId: string): boolean {
  return role === 'admin' || location_ids.includes(locationId);
}

export interface Inspected {
  kind: InspectionKind;
  vehicle: YardVehicle;
  /** The pickup that it completes. */
  linked: Pickup | null;
  form: Answers;
  inspector: Inspector;
}

/** A pickup is completed only where it ends. */
export function locationOf({ vehicle, linked, form, inspector }: Inspected): string | undefined {
  return [linked?.to_location_id, form.location_id, vehicle.location_id, ...inspector.location_ids]
    .filter((id) => typeof id === 'string')
    .find((id) => id !== '' && mayInspectAt(inspector, id));
}

export function subjectOf(inspected: Inspected): Subject {
  const { kind, vehicle, linked, form } = inspected;
  return {
    kind,
    vehicle,
    condition: vehicle.condition,
    isWithoutHistory: walkInVin(vehicle.id) !== null && !vehicle.last_inspection,
    previous: vehicle.last_inspection,
    mileage_km: vehicle.mileage_km,
    terms: {
      location: locationOf(inspected) ?? null,
      pickup: linked?.transport_id ?? null,
      in_transport: linked !== null && form.happened_in_transport === true,
    },
  };
}
