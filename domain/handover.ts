import * as z from 'zod';
import { signedComparisonSchema } from './comparison';
import { instantSchema } from './fields';
import { AREAS, damageSchema, itemSchema } from './findings';
import { signOffSchema } from './sign-off';
import { vehicleIdentitySchema } from './vehicle';
import { viewsSchema } from './views';

export const INSPECTION_KINDS = ['receive', 'return'] as const;
export type InspectionKind = (typeof INSPECTION_KINDS)[number];

/** The handovers that are a transport's steps. */
export const STEP_KINDS = ['loading', 'delivery'] as const;
export type StepKind = (typeof STEP_KINDS)[number];

export const HANDOVER_KINDS = [...INSPECTION_KINDS, ...STEP_KINDS] as const;
export type HandoverKind = (typeof HANDOVER_KINDS)[number];

export const HANDOVER_LABELS: Record<HandoverKind, string> = {
  receive: 'Receive',
  return: 'Return',
  loading: 'Loading',
  delivery: 'Delivery',
};
export const HANDOVER_DONE_LABELS: Record<HandoverKind, string> = {
  receive: 'Received',
  return: 'Returned',
  loading: 'Loaded',
  delivery: 'Delivered',
};

export function isInspectionKind(kind: HandoverKind): kind is InspectionKind {
  return kind === 'receive' || kind === 'return';
}

/**
 * What a handover counts for.
 * - `undone`: its step was undone. `unfit`: it could not take its step. The findings of both count.
 * - `void`: its job had been cancelled, or given to another carrier or car.
 * - `withdrawn`: an admin has withdrawn this proof, or deleted this inspection.
 */
export const STANDINGS = ['counts', 'undone', 'unfit', 'void', 'withdrawn'] as const;
export type HandoverStanding = (typeof STANDINGS)[number];

export const STANDING_LABELS: Record<HandoverStanding, string | null> = {
  counts: null,
  undone: 'Step undone',
  unfit: 'Step not taken',
  void: 'Does not count',
  withdrawn: 'Withdrawn',
};

/** A dated sentence below the signature, where today's history reads differently from what was signed. */
export const remarkSchema = z.object({ at: instantSchema, text: z.string() });
export type Remark = z.infer<typeof remarkSchema>;

/** Enough of a handover to name it in a sentence and to open it. */
export const handoverRefSchema = z.object({
  id: z.string(),
  kind: z.enum(HANDOVER_KINDS),
  performed_at: instantSchema,
  /** When the server received it. */
  created_at: instantSchema,
  recorded_by_name: z.string(),
  /** The carrier that had the job. */
  carrier_name: z.string().nullable(),
  place_name: z.string(),
  transport_id: z.string().nullable(),
  transport_number: z.string().nullable(),
});
export type HandoverRef = z.infer<typeof handoverRefSchema>;

/** A line of a car's history. Its lists are as that history reads now. */
export const handoverSummarySchema = handoverRefSchema.extend({
  standing: z.enum(STANDINGS),
  /** False when nobody looked at the car's condition. Such a handover is never shown as clean. */
  examined: z.boolean(),
  photo_ids: z.array(z.string()),
  new_damages: z.array(damageSchema),
  repaired_damages: z.array(damageSchema),
  newly_missing: z.array(z.enum(AREAS)),
});
export type HandoverSummary = z.infer<typeof handoverSummarySchema>;

export const findingsCount = ({ standing }: HandoverSummary): boolean =>
  standing !== 'void' && standing !== 'withdrawn';

/** What stands above and below a signature. Inspections, loadings and deliveries are all shown from this. */
export const signedRecordSchema = z.object({
  vehicle: vehicleIdentitySchema,
  /** Empty when the areas were not rated. */
  items: z.array(itemSchema),
  damages: z.array(damageSchema),
  /** Null when it was not examined. */
  as_signed: signedComparisonSchema.nullable(),
  odometer_km: z.number().nullable(),
  /** The reading as it was read, on an odometer that shows miles. */
  odometer_mi: z.number().nullable(),
  fuel_pct: z.number().nullable(),
  photo_ids: z.array(z.string()),
  /** Which of those are the walk-round's. */
  views: viewsSchema,
  /** Those of `photo_ids` that are still on a phone. */
  missing_photo_ids: z.array(z.string()),
  signature: signOffSchema.nullable(),
  /** When the signature covers several cars: those of them that the reader may see. */
  signed_for: z.array(vehicleIdentitySchema),
  remarks: z.array(remarkSchema),
});
export type SignedRecord = z.infer<typeof signedRecordSchema>;

export const handoverSchema = handoverSummarySchema.extend({
  ...signedRecordSchema.shape,
  vehicle_id: z.string(),
  note: z.string().nullable(),
  /** False for a bare step. */
  has_evidence: z.boolean(),
  /** The reader gets only the new damage, its photos and the sign-off, and cannot open the inspection. */
  is_excerpt: z.boolean(),
});
export type Handover = z.infer<typeof handoverSchema>;

/** What the server answers to a phone's queue, also when the sender may no longer read the record. */
export const receiptSchema = z.object({ id: z.string(), missing_photo_ids: z.array(z.string()) });
export type Receipt = z.infer<typeof receiptSchema>;
