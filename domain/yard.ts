import * as z from 'zod';
import { conditionSchema } from './condition';
import { instantSchema } from './fields';
import { findingsSchema } from './findings';
import { INSPECTION_KINDS, type InspectionKind } from './handover';
import { dayIn } from './time';
import { vehicleSchema } from './vehicle';
import type { VehicleStatus } from './vehicle';

export const yardVehicleSchema = vehicleSchema
  .pick({
    id: true,
    plate: true,
    vin: true,
    make: true,
    model: true,
    year: true,
    status: true,
    location_id: true,
    mileage_km: true,
    cover_photo_id: true,
  })
  .extend({
    /** Its `items` are only those that were not OK. */
    last_inspection: findingsSchema.extend({ id: z.string(), performed_at: instantSchema }).nullable(),
    condition: conditionSchema,
  });
export type YardVehicle = z.infer<typeof yardVehicleSchema>;

/** A pickup to one of the user's locations. Its vehicle is among the snapshot's. */
export const arrivalSchema = z.object({
  transport_id: z.string(),
  number: z.string(),
  vehicle_id: z.string(),
  status: z.enum(['requested', 'scheduled', 'in_transit', 'delivered']),
  from_address: z.string(),
  from_location_id: z.string().nullable(),
  from_location_name: z.string().nullable(),
  to_location_id: z.string(),
  to_location_name: z.string(),
  window_start: instantSchema,
  window_end: instantSchema,
  eta: instantSchema.nullable(),
  carrier_name: z.string().nullable(),
  scheduled_at: instantSchema.nullable(),
  declined_at: instantSchema.nullable(),
  delivered_at: instantSchema.nullable(),
  suggested_kind: z.enum(INSPECTION_KINDS),
});
export type Arrival = z.infer<typeof arrivalSchema>;

/** `GET /yard`: all that a phone needs to inspect any vehicle of its yards with no signal. */
export const yardSchema = z.object({
  vehicles: z.array(yardVehicleSchema),
  /** There are more vehicles than a snapshot holds. Delivered ones are the first to be left out. */
  truncated: z.boolean(),
  /** Those in transit or due by today, earliest window first. */
  arrivals: z.array(arrivalSchema),
  /** Pickups that were delivered in the last seven days, and whose car nobody has inspected since. */
  to_inspect: z.array(arrivalSchema),
});
export type Yard = z.infer<typeof yardSchema>;

/** A car that was with a customer comes back as a Return. Pass its status from before it was loaded. */
export function suggestedKind(status: VehicleStatus): InspectionKind {
  return status === 'delivered' ? 'return' : 'receive';
}

interface Inspecting {
  vehicleId: string;
  /** The inspector's locations; for an admin, all of them. */
  locationIds: readonly string[];
  zone: string;
  now: Date;
}

/** The pickup that an inspection links by itself: to the inspector's location, and in transit or due by today. */
export function pickupToLink(
  arrivals: readonly Arrival[],
  { vehicleId, locationIds, zone, now }: Inspecting,
): Arrival | null {
  const candidates = arrivals
    .filter((arrival) => arrival.vehicle_id === vehicleId && locationIds.includes(arrival.to_location_id))
    .sort((a, b) => Date.parse(a.window_start) - Date.parse(b.window_start));
  return (
    candidates.find(({ status }) => status === 'in_transit') ??
    candidates.find(({ window_start }) => dayIn(zone, window_start) <= dayIn(zone, now)) ??
    null
  );
}
