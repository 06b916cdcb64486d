import * as z from 'zod';
import { dayField, flagParam, idField, numberParam, pageQuery } from './fields';
import { TRANSPORT_FLAGS, TRANSPORT_STATUSES, TRANSPORT_TYPES } from './transport';

/** `GET /transports`. Filters combine; `q` finds a number, a car, a place, a carrier, a driver or a truck. */
export const transportQuery = pageQuery.extend({
  number: numberParam,
  status: z.enum(TRANSPORT_STATUSES).optional(),
  /** True for requested, scheduled and in transit; false for the ended ones. */
  open: flagParam.optional(),
  /** The window overlaps today in the owner's zone, or it is in transit. */
  today: flagParam.optional(),
  /** It has any flag. */
  attention: flagParam.optional(),
  /** Its carrier has yet to confirm it, however far off its window is. */
  to_confirm: flagParam.optional(),
  flag: z.enum(TRANSPORT_FLAGS).optional(),
  /** The window overlaps this day in the owner's zone. */
  day: dayField.optional(),
  /** The same for a range of days, with both included. Either end may be left open. */
  from: dayField.optional(),
  to: dayField.optional(),
  /** Delivered on these days. */
  delivered_from: dayField.optional(),
  delivered_to: dayField.optional(),
  /** Delivered by the end of its window, after it, or with damage that was settled as the carrier's. */
  outcome: z.enum(['on_time', 'late', 'damaged']).optional(),
  type: z.enum(TRANSPORT_TYPES).optional(),
  /** Either end. */
  location_id: idField.optional(),
  from_location_id: idField.optional(),
  to_location_id: idField.optional(),
  carrier_org_id: idField.optional(),
  /** True for those without a carrier. */
  without_carrier: flagParam.optional(),
  driver_user_id: idField.optional(),
  trip_id: idField.optional(),
  vehicle_id: idField.optional(),
  /** By the window's start. Work to do lists the earliest first, and history the latest. */
  sort: z.enum(['earliest', 'latest']).optional(),
});
export type TransportQuery = z.output<typeof transportQuery>;

/** `GET /transports/counts` takes the list's filters. */
export const boardQuery = transportQuery.omit({ limit: true, cursor: true });
export type BoardQuery = z.output<typeof boardQuery>;

/** The number of cars that have each flag. */
export const flagCountsSchema = z.record(z.enum(TRANSPORT_FLAGS), z.number());
export type FlagCounts = z.infer<typeof flagCountsSchema>;

/** Every count stops one past `LIMITS.count`. */
export const boardCountsSchema = z.object({
  /** The count on each filter pill. Only search, type, location, carrier and vehicle narrow these. */
  pills: z.object({
    attention: z.number(),
    today: z.number(),
    open: z.number(),
    requested: z.number(),
    scheduled: z.number(),
    in_transit: z.number(),
  }),
  /** Given with `attention=true`, and narrowed like the pills. */
  flags: flagCountsSchema.optional(),
  /** The filtered cars by the day that they, or their trip, start. Days past its first thousand rows are left out. */
  days: z.array(z.object({ day: z.string(), count: z.number() })),
});
export type BoardCounts = z.infer<typeof boardCountsSchema>;

const recentPlaceSchema = z.object({
  address: z.string(),
  /** Set when the place is one of the organisation's own. */
  location_id: z.string().nullable(),
  contact_name: z.string().nullable(),
  contact_phone: z.string().nullable(),
});
export type RecentPlace = z.infer<typeof recentPlaceSchema>;

/** `GET /transports/places`: the ends of recent bookings, latest first, each with its last contact. */
export const recentPlacesSchema = z.object({
  items: z.array(recentPlaceSchema),
  /** The carriers of those bookings, latest first. */
  carrier_org_ids: z.array(z.string()),
});
export type RecentPlaces = z.infer<typeof recentPlacesSchema>;
