import * as z from 'zod';
import { dayField, instantSchema, pageOf } from './fields';
import { isOpen, transportSchema, type Transport } from './transport';
import { flagCountsSchema } from './transport-board';
import { minutesLate } from './transport-window';
import { summariseTrip, tripSummarySchema } from './trip';
import { vehicleIdentitySchema } from './vehicle';

// What a planner looks at, with a trip as one row.

const boardTripSchema = tripSummarySchema.extend({
  /** Its cars that match the filters. */
  matching_ids: z.array(z.string()),
  /** The first car with its most urgent flag, and the number of cars that have that flag. */
  flagged: transportSchema.nullable(),
  flagged_count: z.number(),
  /** The cars that were delivered after their window, and the longest delay among them. */
  late_count: z.number(),
  late_minutes: z.number(),
  /** The next arrival that a driver has announced at a destination. */
  eta: instantSchema.nullable(),
});
export type BoardTrip = z.infer<typeof boardTripSchema>;

const boardRowSchema = z.object({
  /** The trip's, or else the transport's. */
  id: z.string(),
  /** Of a trip, its first car that matches the filters. */
  transport: transportSchema,
  trip: boardTripSchema.nullable(),
});
export type BoardRow = z.infer<typeof boardRowSchema>;

export function boardTripOf(
  cars: [Transport, ...Transport[]],
  matches: (car: Transport) => boolean,
): BoardTrip {
  const summary = summariseTrip(cars);
  const [worst] = summary.flags;
  const flagged = cars.filter(({ flags }) => worst && flags.includes(worst));
  const delays = cars.map(minutesLate).filter((minutes) => minutes > 0);
  const etas = cars.flatMap(({ status, eta }) => (eta && isOpen(status) ? eta : []));
  return {
    ...summary,
    matching_ids: cars.filter(matches).map(({ id }) => id),
    flagged: flagged[0] ?? null,
    flagged_count: flagged.length,
    late_count: delays.length,
    late_minutes: Math.max(0, ...delays),
    eta: etas.sort()[0] ?? null,
  };
}

/** `GET /board` takes the filters of `GET /transports`. A trip is listed once, if any of its cars matches. */
export const boardPageSchema = pageOf(boardRowSchema);

/** `GET /board/attention`: the few rows with the most urgent flags, worst first and then earliest first. */
export const attentionSchema = z.object({ items: z.array(boardRowSchema), flags: flagCountsSchema });
export type Attention = z.infer<typeof attentionSchema>;

/** `GET /transports/week`: the seven days from `from`. */
export const weekQuery = z.object({ from: dayField });

const weekJobSchema = tripSummarySchema
  .omit({ org_id: true, org_name: true, timezone: true, driver_phone: true })
  .extend({
    /** The day that it starts, or the week's first day for one that started earlier. */
    day: z.string(),
    /** The cars that were delivered after their window. */
    late_count: z.number(),
    /** Set for a transport without a trip. `id`, `number` and `version` are then its own. */
    vehicle: vehicleIdentitySchema.nullable(),
  });
export type WeekJob = z.infer<typeof weekJobSchema>;

export const weekSchema = z.object({
  days: z.array(z.string()),
  /** Without cancelled ones, earliest first. */
  jobs: z.array(weekJobSchema),
  truncated: z.boolean(),
});
export type Week = z.infer<typeof weekSchema>;

const LONGEST_PERIOD_DAYS = 366;

/** `GET /transports/punctuality`: by day of delivery, with both days included. */
export const punctualityQuery = z
  .object({ from: dayField, to: dayField })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The period must end after it starts' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) <= LONGEST_PERIOD_DAYS * 86_400_000, {
    path: ['to'],
    error: 'Choose a period of at most a year',
  });
export type PunctualityQuery = z.output<typeof punctualityQuery>;

export const punctualitySchema = z.object({
  /** Most deliveries first. Own drivers have no carrier. */
  items: z.array(
    z.object({
      carrier_org_id: z.string().nullable(),
      carrier_name: z.string().nullable(),
      delivered: z.number(),
      /** Early counts as on time. */
      on_time: z.number(),
      late: z.number(),
      /** Settled as the carrier's damage. */
      damaged: z.number(),
    }),
  ),
});
export type Punctuality = z.infer<typeof punctualitySchema>;
