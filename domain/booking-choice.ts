import * as z from 'zod';
import { idField, textField } from './fields';
import { LIMITS } from './limits';
import { fold } from './search';
import { transportSchema } from './transport';
import { vehicleSchema } from './vehicle';

// Choosing the cars for a booking.

const bookableSchema = vehicleSchema
  .pick({ id: true, plate: true, vin: true, make: true, model: true, status: true, location_id: true })
  .extend({
    /** The open transports of it that the caller can read, earliest first. */
    open_transports: z.array(
      transportSchema.pick({
        id: true,
        number: true,
        type: true,
        to_location_id: true,
        window_start: true,
        window_end: true,
      }),
    ),
  });
export type Bookable = z.infer<typeof bookableSchema>;

/** `GET /vehicles/bookable`: the newest cars that match, free ones first. */
export const bookableQuery = z.object({ q: textField(100).optional(), location_id: idField.optional() });
export type BookableQuery = z.output<typeof bookableQuery>;

const MOST_NAMES = 4 * LIMITS.vehiclesPerBooking;

/** `POST /vehicles/lookup`: cars by id, by the import that added them, or by a pasted list of VINs and plates. */
export const lookupInput = z.object({
  vehicle_ids: z.array(idField).max(MOST_NAMES).optional(),
  import_id: idField.optional(),
  text: textField(MOST_NAMES * 40).optional(),
});
export type LookupInput = z.output<typeof lookupInput>;

export const bookablesSchema = z.object({
  items: z.array(bookableSchema),
  /** Pasted names that match no car, and plates that several cars have. */
  not_found: z.array(z.string()),
  ambiguous: z.array(z.string()),
  /** More cars matched than `items` holds. */
  truncated: z.boolean(),
});
export type Bookables = z.infer<typeof bookablesSchema>;

/** The entries of a pasted list. An entry with spaces may be one plate, or several names. */
export function pastedEntries(text: string): string[] {
  const entries = text.split(/[\n\r\t,;|]+/).map((entry) => entry.replace(/^[\s"'•*]+|[\s"']+$/g, ''));
  return [...new Set(entries.filter((entry) => fold(entry) !== ''))];
}

/** A booking's cars, in full trucks in their own order. Without a usable number they share one truck. */
export function inTrucks<Car>(cars: readonly Car[], perTruck?: number): Car[][] {
  const size = perTruck !== undefined && perTruck >= 1 ? perTruck : cars.length;
  return Array.from({ length: Math.ceil(cars.length / size) }, (_, truck) =>
    cars.slice(truck * size, (truck + 1) * size),
  );
}
