import * as z from 'zod';
import { NOTHING_WRONG } from './condition';
import { idField, instantField } from './fields';
import { vehicleInput, type VehicleIdentity } from './vehicle';
import type { YardVehicle } from './yard';

/** `POST /vehicles/walk-in`: this car stands at the caller's yard. */
export const walkInInput = vehicleInput.pick({ vin: true, plate: true, location_id: true }).extend({
  performed_at: instantField.optional(),
  /** Who saw it. Only an admin may name someone else, to send that person's queue. */
  inspector_id: idField.optional(),
});
export type WalkInInput = z.output<typeof walkInInput>;

export const walkInSchema = z.object({
  id: z.string(),
  /** The car was deleted, and stays so. What is recorded of it waits for an admin. */
  deleted: z.boolean(),
});
export type WalkIn = z.infer<typeof walkInSchema>;

const STAND_IN_ID = 'walk-in-';

/** A device knows a walk-in by this id until the server has given the real one. It is never sent. */
export const walkInId = (vin: string): string => STAND_IN_ID + vin;

/** Null for a real id. */
export function walkInVin(id: string): string | null {
  return id.startsWith(STAND_IN_ID) ? id.slice(STAND_IN_ID.length) : null;
}

/** A car of which the device knows only what was read off it. */
export function walkInVehicle(
  { vin, plate }: Pick<VehicleIdentity, 'vin' | 'plate'>,
  location_id: string,
): YardVehicle {
  return {
    ...{ id: walkInId(vin), vin, plate, location_id, status: 'incoming', condition: NOTHING_WRONG },
    ...{ make: null, model: null, year: null, mileage_km: null, cover_photo_id: null, last_inspection: null },
  };
}
