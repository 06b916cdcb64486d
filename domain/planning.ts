import * as z from 'zod';
import { dayField, pageOf } from './fields';
import { transportSchema } from './transport';
import { tripSummarySchema } from './trip';
import { vehicleIdentitySchema } from './vehicle';

// What a planner looks at, with a trip as one row.

const boardRowSchema = z.object({
  /** The trip's, or else the transport's. */
  id: z.string(),
  /** Of a trip, its first car that matches the filters. */
  transport: transportSchema,
  trip: tripSummarySchema.nullable(),
});
export type BoardRow = z.infer<typeof boardRowSchema>;

/** `GET /board` takes the filters of `GET /transports`. A trip is listed once, if any of its cars matches. */
export const boardPageSchema = pageOf(boardRowSchema);

/** `GET /transports/week`: the seven days from `from`. */
export const weekQuery = z.object({ from: dayField });

const weekJobSchema = tripSummarySchema.omit({ org_id: true, org_name: true, timezone: true, driver_phone: true }).extend({
  /** The day that it starts, or the week's first day for one that started earlier. */
  day: z.string(),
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
