import * as z from 'zod';
import { idField, instantSchema, pageQuery } from './fields';
import { vehicleIdentitySchema } from './vehicle';

export const TARGET_TYPES = [
  'vehicle',
  'transport',
  'order',
  'quote',
  'invoice',
  'appointment',
  'trip',
] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

/** A change to one field. Places, people and organisations appear by the name that they had then. */
const changeSchema = z.object({
  field: z.string(),
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type Change = z.infer<typeof changeSchema>;

export const activitySchema = z.object({
  id: z.string(),
  target_type: z.enum(TARGET_TYPES),
  target_id: z.string(),
  actor_id: z.string().describe('All zeros when the server acted by itself, as when a quote expires'),
  actor_name: z.string(),
  /** A stable key for programs, such as `stage_changed`. */
  action: z.string(),
  /** The same in words, such as "Moved to Ready". */
  summary: z.string(),
  changes: z.array(changeSchema),
  note: z.string().nullable(),
  vehicle: vehicleIdentitySchema
    .optional()
    .describe('In the history of a trip, the car that the line is about'),
  /** When it happened, which is earlier than `created_at` for a late tap or an offline inspection. */
  occurred_at: instantSchema,
  created_at: instantSchema,
});
export type Activity = z.infer<typeof activitySchema>;

export const activityQuery = pageQuery.extend({
  target_type: z.enum(TARGET_TYPES).optional(),
  target_id: idField.optional(),
});

/** The fields whose values differ, as changes. */
export function changesBetween<Field extends string>(
  before: Record<Field, string | number | null>,
  after: Record<Field, string | number | null>,
): Change[] {
  const asText = (value: string | number | null): string | null =>
    value === null || value === '' ? null : String(value);
  return (Object.keys(after) as Field[])
    .map((field) => ({ field, from: asText(before[field]), to: asText(after[field]) }))
    .filter(({ from, to }) => from !== to);
}
