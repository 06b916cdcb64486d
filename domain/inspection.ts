import * as z from 'zod';
import { comparisonSchema, signedComparisonSchema } from './comparison';
import { flagParam, idField, instantField, instantSchema, pageQuery, wholeNumber } from './fields';
import { areasField, damageIdsField, damagesField, findingsSchema, itemsField, photoIdsOf } from './findings';
import type { Rating } from './findings';
import { INSPECTION_KINDS, signedRecordSchema, type InspectionKind } from './handover';
import { LIMITS } from './limits';
import { MILES_DIFFER, milesMatchKm } from './odometer';
import { photoIdsField, photoSchema, TOO_MANY_PHOTOS } from './photo';
import { signOffSchema } from './sign-off';
import { mileageField, vehicleIdentitySchema } from './vehicle';
import type { VehicleStatus } from './vehicle';
import { viewsField, viewsSchema } from './views';

export const STATUS_AFTER_INSPECTION = {
  receive: 'in_stock',
  return: 'returned',
} as const satisfies Record<InspectionKind, VehicleStatus>;

export const DAMAGE_NEEDS_PHOTO = 'Add at least one photo of the damage';

export function needsPhoto(items: readonly { rating: Rating | null | undefined }[]): boolean {
  return items.some(({ rating }) => rating === 'damage');
}

export const fuelField = wholeNumber(0, 100);

/** What the form showed above the signature. A phone without a signal may know less than the server. */
export const shownField = z.object({
  since: instantField.nullable(),
  distance_km: z.number().int().nullable(),
  newly_missing: areasField,
  /** The device had no record of the car. The signer was told so, and was shown nothing as new. */
  without_history: z.boolean().optional(),
});

/** The ids of all the handovers that one signature was given for, this one too. */
export const signedForField = z.array(idField).max(LIMITS.vehiclesPerBooking);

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
    damages: damagesField.default([]),
    signature: signOffSchema.nullish(),
    /** The pickup that this inspection completes. */
    transport_id: idField.nullish(),
    location_id: idField.nullish(),
    performed_at: instantField.optional(),
    /** The inspector confirms an odometer reading that is lower than the last. */
    confirm: z.boolean().default(false),
    /** Who did it. Only an admin may name someone else, to send that person's queue. */
    inspector_id: idField.optional(),
    /** Without this and without damage ids, `damages` is a complete list, which repairs what it leaves out. */
    repaired_damage_ids: damageIdsField.optional(),
    /** The inspector says that the new damage happened on the pickup that brought the car. */
    happened_in_transport: z.boolean().optional(),
    shown: shownField.optional(),
    signed_for: signedForField.optional(),
    odometer_mi: mileageField.nullish(),
    views: viewsField.optional(),
  })
  .transform((input) => ({ ...input, photo_ids: photoIdsOf(input) }))
  .refine(milesMatchKm, { path: ['odometer_mi'], error: MILES_DIFFER })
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

export const previousInspectionSchema = findingsSchema.extend({
  id: z.string(),
  kind: z.enum(INSPECTION_KINDS),
  performed_at: instantSchema,
  photo_ids: z.array(z.string()),
});
export type PreviousInspection = z.infer<typeof previousInspectionSchema>;

export const inspectionSchema = signedRecordSchema.extend({
  ...previousInspectionSchema.shape,
  vehicle_id: z.string(),
  as_signed: signedComparisonSchema,
  fuel_pct: z.number(),
  /** The reading did not set the vehicle's mileage, because it does not fit the readings around it. */
  odometer_doubted: z.boolean(),
  inspector_id: z.string(),
  inspector_name: z.string(),
  location_id: z.string(),
  location_name: z.string(),
  transport_id: z.string().nullable(),
  transport_number: z.string().nullable(),
  /** Its pickup is delivered on this inspection's word alone. */
  completed_pickup: z.boolean(),
  happened_in_transport: z.boolean(),
  /** The car that an admin moved it to. `vehicle` stays the car that it was signed for. */
  moved_to: vehicleIdentitySchema.nullable(),
  /** The stored photos. Any that `photo_ids` does not list were added later. */
  photos: z.array(photoSchema),
  /** Both are as the history reads now, and null when there is nothing earlier. */
  previous: previousInspectionSchema.nullable(),
  comparison: comparisonSchema.nullable(),
  /** The latest photo of each view from before it, to show beside its new damage. */
  earlier_views: viewsSchema,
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

/** `DELETE /inspections/:id`. */
export const inspectionRemovalQuery = z.object({ undo_pickup: flagParam.optional() });

/** `POST /inspections/:id/move` → the inspection. It also brings a deleted one back. */
export const moveInput = z.object({
  vehicle_id: idField,
  undo_pickup: z.boolean().optional(),
  /** A pickup of the right car to the inspection's yard, which has then been delivered at the inspection's time. */
  complete_pickup_id: idField.optional(),
});
export type MoveInput = z.output<typeof moveInput>;
