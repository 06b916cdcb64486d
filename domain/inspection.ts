import * as z from 'zod';
import { comparisonSchema } from './comparison';
import { idField, instantField, instantSchema, pageQuery, wholeNumber } from './fields';
import { damageField, findingsSchema, itemsField } from './findings';
import type { Rating } from './findings';
import { LIMITS } from './limits';
import { photoIdsField, photoSchema, TOO_MANY_PHOTOS } from './photo';
import { signOffSchema } from './sign-off';
import { mileageField, vehicleIdentitySchema } from './vehicle';
import type { VehicleStatus } from './vehicle';

export const INSPECTION_KINDS = ['receive', 'return'] as const;
export type InspectionKind = (typeof INSPECTION_KINDS)[number];
export const INSPECTION_KIND_LABELS: Record<InspectionKind, string> = {
  receive: 'Receive',
  return: 'Return',
};
export const INSPECTION_DONE_LABELS: Record<InspectionKind, string> = {
  receive: 'Received',
  return: 'Returned',
};

export const STATUS_AFTER_INSPECTION = {
  receive: 'in_stock',
  return: 'returned',
} as const satisfies Record<InspectionKind, VehicleStatus>;

const MAX_DAMAGES = 100;
export const DAMAGE_NEEDS_PHOTO = 'Add at least one photo of the damage';

export function needsPhoto(items: readonly { rating: Rating | null | undefined }[]): boolean {
  return items.some(({ rating }) => rating === 'damage');
}

const fuelField = wholeNumber(0, 100);

export const inspectionInput = z
  .object({
    id: idField.optional(),
    vehicle_id: idField,
    kind: z.enum(INSPECTION_KINDS, 'Choose receive or return'),
    items: itemsField,
    odometer_km: mileageField,
    fuel_pct: fuelField,
    /** Every photo taken, sent yet or not. Those that the damages name are added to it. */
    photo_ids: photoIdsField.default([]),
    /** All damage on the vehicle, including what earlier inspections found. */
    damages: z.array(damageField).max(MAX_DAMAGES, `List at most ${MAX_DAMAGES} damages`).default([]),
    signature: signOffSchema.nullish(),
    /** The pickup that this inspection completes. */
    transport_id: idField.nullish(),
    location_id: idField.nullish(),
    performed_at: instantField.optional(),
    /** The inspector confirms an odometer reading that is lower than the last. */
    confirm: z.boolean().default(false),
    /** Who did it. Only an admin may name someone else, to send that person's queue. */
    inspector_id: idField.optional(),
  })
  .transform((input) => ({
    ...input,
    photo_ids: [...new Set([...input.photo_ids, ...input.damages.flatMap(({ photo_ids }) => photo_ids)])],
  }))
  .refine(({ photo_ids }) => photo_ids.length <= LIMITS.photosPerRecord, {
    path: ['photo_ids'],
    error: TOO_MANY_PHOTOS,
  })
  .refine(({ items, photo_ids }) => !needsPhoto(items) || photo_ids.length > 0, {
    path: ['photo_ids'],
    error: DAMAGE_NEEDS_PHOTO,
  });
export type InspectionBody = z.input<typeof inspectionInput>;
export type InspectionInput = z.output<typeof inspectionInput>;

/** The answer for a sender who may no longer read the vehicle. */
export const inspectionReceiptSchema = z.object({ id: z.string(), missing_photo_ids: z.array(z.string()) });
export type InspectionReceipt = z.infer<typeof inspectionReceiptSchema>;

export const previousInspectionSchema = findingsSchema.extend({
  id: z.string(),
  kind: z.enum(INSPECTION_KINDS),
  performed_at: instantSchema,
  photo_ids: z.array(z.string()),
});
export type PreviousInspection = z.infer<typeof previousInspectionSchema>;

export const inspectionSchema = previousInspectionSchema.extend({
  vehicle_id: z.string(),
  vehicle: vehicleIdentitySchema,
  fuel_pct: z.number(),
  /** An unconfirmed reading lower than the one before it. It did not set the vehicle's mileage. */
  odometer_doubted: z.boolean(),
  signature: signOffSchema.nullable(),
  inspector_id: z.string(),
  inspector_name: z.string(),
  location_id: z.string(),
  location_name: z.string(),
  transport_id: z.string().nullable(),
  transport_number: z.string().nullable(),
  /** The stored photos. Those still on the phone are in `missing_photo_ids`. */
  photos: z.array(photoSchema),
  missing_photo_ids: z.array(z.string()),
  /** Both are null for a vehicle's first inspection. */
  previous: previousInspectionSchema.nullable(),
  comparison: comparisonSchema.nullable(),
  /** When the server received it. */
  created_at: instantSchema,
});
export type Inspection = z.infer<typeof inspectionSchema>;

export const inspectionQuery = pageQuery.extend({
  vehicle_id: idField.optional(),
  transport_id: idField.optional(),
  inspector_id: idField.optional(),
  location_id: idField.optional(),
  kind: z.enum(INSPECTION_KINDS).optional(),
});
export type InspectionQuery = z.output<typeof inspectionQuery>;
