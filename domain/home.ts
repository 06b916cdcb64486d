import * as z from 'zod';

/** `GET /home`. A count is null for a user who may not read that kind of record. */
export const homeCountsSchema = z.object({
  open_orders: z.number().nullable(),
  pending_quotes: z.number().nullable(),
  transports_today: z.number().nullable(),
});
export type HomeCounts = z.infer<typeof homeCountsSchema>;
