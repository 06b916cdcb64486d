import * as z from 'zod';
import { textField } from './fields';
import { invoiceSchema } from './invoice';
import { orderSchema } from './order';
import { quoteSchema } from './quote';
import { transportSchema } from './transport';
import { tripSummarySchema } from './trip';
import { vehicleSchema } from './vehicle';

/** A search shows the newest of each type. Each type's own list has the rest. */
export const RESULTS_PER_TYPE = 10;

export const searchQuery = z.object({ q: textField(100).default('') });

export const searchResultsSchema = z.object({
  vehicles: z.array(vehicleSchema),
  orders: z.array(orderSchema),
  quotes: z.array(quoteSchema),
  invoices: z.array(invoiceSchema),
  transports: z.array(transportSchema),
  /** The trips that have a matching transport. */
  trips: z.array(tripSummarySchema),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;
