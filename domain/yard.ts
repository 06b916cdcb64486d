import * as z from 'zod';
import { conditionSchema, type Condition } from './condition';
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
  trip_id: z.string().nullable(),
  trip_number: z.string().nullable(),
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
  /** The open pickups that are due after today, since a car may come early. Absent when there are none. */
  upcoming: z.array(arrivalSchema).optional(),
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
}

type Pickup = Pick<Arrival, 'status' | 'window_start' | 'from_location_id'>;

/** Whether such a pickup is among today's arrivals. */
export function isDue({ status, window_start }: Pickup, { zone, now }: { zone: string; now: Date }): boolean {
  return status === 'in_transit' || status === 'delivered' || dayIn(zone, window_start) <= dayIn(zone, now);
}

/** The pickup that an inspection offers to link: to the inspector's location, and on its way, there, or else the next. */
export function pickupToLink(
  arrivals: readonly Arrival[],
  { vehicleId, locationIds }: Inspecting,
): Arrival | null {
  const candidates = arrivals
    .filter((arrival) => arrival.vehicle_id === vehicleId && locationIds.includes(arrival.to_location_id))
    .sort((a, b) => Date.parse(a.window_start) - Date.parse(b.window_start));
  const having = (wanted: Arrival['status']): Arrival | undefined =>
    candidates.findLast(({ status }) => status === wanted);
  return having('in_transit') ?? having('delivered') ?? candidates[0] ?? null;
}

const allPickups = ({ arrivals, to_inspect, upcoming = [] }: Yard): Arrival[] => [
  ...arrivals,
  ...to_inspect,
  ...upcoming,
];

/** Today's first. */
export function pickupsOf(yard: Yard, vehicleId: string): Arrival[] {
  return allPickups(yard).filter(({ vehicle_id }) => vehicle_id === vehicleId);
}

/** By the books. An incoming car has its location before it gets there. */
export function standsAt({ status, location_id }: YardVehicle, locationId: string): boolean {
  return (
    location_id === locationId && (status === 'in_stock' || status === 'returned' || status === 'in_work')
  );
}

/** At most this many thumbnails are kept on a device. */
const MOST_SMALL_COPIES = 400;

/** The photos that a gate needs without a signal: the expected cars' open damage, and today's cars' views. */
export function arrivalPhotoIds(yard: Yard): string[] {
  const conditions = new Map(yard.vehicles.map(({ id, condition }) => [id, condition]));
  const of = (pickups: Arrival[]): Condition[] =>
    pickups.flatMap(({ vehicle_id }) => conditions.get(vehicle_id) ?? []);
  const damagePhotos = ({ damages }: Condition): string[] => damages.flatMap(({ photo_ids }) => photo_ids);
  const today = of([...yard.arrivals, ...yard.to_inspect]);
  const ids = [
    ...today.flatMap(damagePhotos),
    ...today.flatMap(({ views = {} }) => Object.values(views)),
    ...of(yard.upcoming ?? []).flatMap(damagePhotos),
  ];
  return [...new Set(ids)].slice(0, MOST_SMALL_COPIES);
}

/** A move between two yards that has not been loaded. A car that is inspected then is most likely at its start. */
export function isYetToLeave({ status, from_location_id }: Pickup): boolean {
  return from_location_id !== null && status !== 'in_transit' && status !== 'delivered';
}

export function pickupRoute(
  pickup: Pick<Arrival, 'from_location_name' | 'from_address' | 'to_location_name'>,
): string {
  return [pickup.from_location_name ?? pickup.from_address, pickup.to_location_name]
    .filter(Boolean)
    .join(' → ');
}
