import * as z from 'zod';
import { dayField, idField, instantField, requiredText, textField, wholeNumber } from './fields';
import { damagesField, itemsField, photoIdsOf } from './findings';
import { STEP_KINDS } from './handover';
import { fuelField, shownField, signedForField } from './inspection';
import { LIMITS } from './limits';
import { MILES_DIFFER, milesMatchKm } from './odometer';
import { photoIdsField, TOO_MANY_PHOTOS } from './photo';
import { apiErrorSchema } from './api-error';
import { signOffSchema } from './sign-off';
import {
  REPORTED_PROBLEM_KINDS,
  TRANSPORT_ENDS,
  TRANSPORT_STATUSES,
  TRANSPORT_TYPES,
  transportSchema,
} from './transport';
import { SETTLEMENTS } from './transport-handovers';
import { mileageField } from './vehicle';
import { viewsField } from './views';

/** Text that may be left out. An emptied field is stored as null. */
function blankable(text: z.ZodString): z.ZodType<string | null, string | null> {
  return text.nullable().transform((value) => value || null);
}

const nameField = blankable(textField(120));
/** A phone's contacts add invisible marks and special hyphens. An extension follows as in `x204` or `ext. 204`. */
const phoneField = blankable(
  z
    .string('Enter text')
    .overwrite((number) =>
      number
        .replace(/\p{Cf}/gu, '')
        .replace(/\p{Pd}|\u2212/gu, '-')
        .trim(),
    )
    .max(40, 'Use at most 40 characters')
    .regex(/^(\+?[\d\s()./-]*\d[\s)]*(,?\s*(x|ext\.?|#|[,;])\s*\d+)?)?$/i, 'Enter a phone number'),
);
const noteField = blankable(textField(2000));
const versionField = wholeNumber(1, 2_000_000_000);
export const isDistinct = (ids: string[]): boolean => new Set(ids).size === ids.length;

/** What a planner decides. A location fills in its address. */
const planFields = z.object({
  type: z.enum(TRANSPORT_TYPES, 'Choose pickup or delivery'),
  from_location_id: idField.nullish(),
  from_address: textField(300).optional(),
  from_contact_name: nameField.optional(),
  from_contact_phone: phoneField.optional(),
  to_location_id: idField.nullish(),
  to_address: textField(300).optional(),
  to_contact_name: nameField.optional(),
  to_contact_phone: phoneField.optional(),
  window_start: instantField,
  window_end: instantField,
  carrier_org_id: idField.nullish(),
  notes: noteField.optional(),
});
export type TransportPlan = z.output<typeof planFields>;
export const PLAN_FIELDS = planFields.keyof().options;

/** What is wrong between a plan's fields, by field. The server also asks this of a patched plan. */
export function planErrors(plan: TransportPlan): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const end of TRANSPORT_ENDS) {
    if (plan[`${end}_location_id`] || plan[`${end}_address`]) continue;
    errors[`${end}_address`] = 'Choose a location or enter an address';
  }
  if (plan.to_location_id && plan.to_location_id === plan.from_location_id) {
    errors.to_location_id = 'Choose a different place from where it starts';
  }
  if (Date.parse(plan.window_end) <= Date.parse(plan.window_start)) {
    errors.window_end = 'The window must end after it starts';
  }
  return errors;
}

function checkPlan(plan: TransportPlan, context: z.RefinementCtx): void {
  for (const [field, message] of Object.entries(planErrors(plan))) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
}

const bookingFields = planFields.extend({
  status: z.enum(['requested', 'scheduled'], 'A new transport is requested or scheduled').optional(),
  /** Accepts a window that overlaps another of the same vehicle, or a type that does not follow the route. */
  confirm: z.boolean().optional(),
  /** An own driver. */
  driver_user_id: idField.nullish(),
});

/** What each car of a booking has of its own. */
const carFields = z.object({
  vehicle_id: idField,
  reference: blankable(textField(60)).optional(),
  does_not_run: z.boolean().optional(),
});
export const CAR_FIELDS = carFields.keyof().options;
const bookedVehicle = z.object({ id: idField.optional(), ...carFields.shape });

/** `POST /transports` → the transport. */
export const transportInput = bookingFields.extend(bookedVehicle.shape).superRefine(checkPlan);
export type TransportInput = z.output<typeof transportInput>;

/** `POST /transports/batch`: one route, a transport for each vehicle, all or nothing. */
export const bookingInput = bookingFields
  .extend({
    vehicles: z
      .array(bookedVehicle)
      .min(1, 'Choose a vehicle')
      .max(LIMITS.vehiclesPerBooking, `A booking holds at most ${LIMITS.vehiclesPerBooking} vehicles`)
      .refine((all) => isDistinct(all.map(({ vehicle_id }) => vehicle_id)), 'A vehicle is listed twice')
      .refine((all) => isDistinct(all.flatMap(({ id }) => id ?? [])), 'A transport id is used twice'),
    /** The cars form one trip, or a trip for each `cars_per_truck` of them, or join the trip `trip_id`. */
    trip: z.boolean().optional(),
    cars_per_truck: wholeNumber(1, LIMITS.vehiclesPerBooking).optional(),
    trip_id: idField.optional(),
  })
  .superRefine(checkPlan);
export type BookingInput = z.output<typeof bookingInput>;

export const bookingSchema = z.object({ items: z.array(transportSchema) });
export type Booking = z.infer<typeof bookingSchema>;

/** The photos follow through `POST /vehicles/:id/photos` with `transport_id`, before or after. */
const proofInput = z.object({
  signature: signOffSchema.nullish(),
  odometer_km: mileageField.nullish(),
  note: noteField.optional(),
  photo_ids: photoIdsField.optional(),
});

/** `POST /transports/:id/proofs`: a loading or delivery. It takes the step, if that is still to be taken. */
export const handoverInput = proofInput
  .extend({
    handover: z.enum(STEP_KINDS, 'Choose loading or delivery'),
    id: idField.optional(),
    /** The car, carrier and yard that the sender saw on the job, which may have changed since. Null is not a yard. */
    vehicle_id: idField.optional(),
    carrier_org_id: idField.nullish(),
    location_id: idField.nullish(),
    performed_at: instantField.optional(),
    /** With ratings or a damage, the car counts as examined. */
    items: itemsField.nullish(),
    damages: damagesField.optional(),
    fuel_pct: fuelField.nullish(),
    signed_for: signedForField.optional(),
    shown: shownField.pick({ newly_missing: true, without_history: true }).optional(),
    /** Who did it. Only an admin may name someone else, to send that person's queue. */
    recorded_by: idField.optional(),
    odometer_mi: mileageField.nullish(),
    views: viewsField.optional(),
  })
  .refine(milesMatchKm, { path: ['odometer_mi'], error: MILES_DIFFER })
  .refine((input) => photoIdsOf(input).length <= LIMITS.photosPerRecord, {
    path: ['photo_ids'],
    error: TOO_MANY_PHOTOS,
  });
export type HandoverBody = z.input<typeof handoverInput>;
export type HandoverInput = z.output<typeof handoverInput>;

const reasonField = requiredText(2000, 'Say why');

/** `POST /transports/:id/undo`. With an `id` a repeat undoes nothing more, and with `version` neither does a late tap. */
export const undoInput = z.object({
  id: idField.optional(),
  reason: reasonField,
  version: versionField.optional(),
});
export type UndoInput = z.output<typeof undoInput>;

/** `POST /handovers/:id/withdraw` → the transport. */
export const withdrawalInput = z.object({ reason: reasonField });

/** `POST /transports/:id/settle`. Changing an earlier outcome needs `confirm`. */
export const settlementInput = z.object({
  outcome: z.enum(SETTLEMENTS, 'Choose carrier, earlier, ours or no_claim'),
  note: noteField.optional(),
  confirm: z.boolean().optional(),
  /** The reports to settle. It is refused if a carrier of theirs has another open one, which the caller has not seen. */
  report_ids: z.array(idField).max(LIMITS.pageItems).optional(),
});
export type SettlementInput = z.output<typeof settlementInput>;

export const driverInput = z
  .object({
    /** Fills in the name, and the phone and truck that this user had last. */
    driver_user_id: idField.nullable(),
    driver_name: nameField,
    driver_phone: phoneField,
    truck: blankable(textField(60)),
    eta: instantField.nullable(),
    loading_eta: instantField.nullable(),
  })
  .partial();
export type DriverInput = z.output<typeof driverInput>;
export const DRIVER_FIELDS = driverInput.keyof().options;

/** `PATCH /transports/:id`: plan fields need `edit`, driver fields `set_driver`, a status its step. */
export const transportPatch = planFields
  .extend({
    ...driverInput.shape,
    ...carFields.shape,
    /** Moves the window by whole days, so that it starts on this day at the same time. */
    move_to_day: dayField,
    status: z.enum(TRANSPORT_STATUSES),
    /** When the vehicle was loaded or delivered, if not now. */
    occurred_at: instantField,
    /** Why it is cancelled. */
    reason: noteField,
    proof: proofInput,
    version: versionField,
    confirm: z.boolean(),
  })
  .partial();
export type TransportPatch = z.output<typeof transportPatch>;

/** `POST /transports/bulk`: one change to several transports, each of which succeeds or fails alone. */
export const bulkInput = transportPatch
  .pick({
    status: true,
    carrier_org_id: true,
    occurred_at: true,
    reason: true,
    move_to_day: true,
    window_start: true,
    window_end: true,
    confirm: true,
  })
  .extend({
    transports: z
      .array(z.object({ id: idField, version: versionField.optional() }))
      .min(1, 'Select a transport')
      .max(LIMITS.pageItems, `Select at most ${LIMITS.pageItems} transports`)
      .refine((all) => isDistinct(all.map(({ id }) => id)), 'A transport is listed twice'),
  })
  .refine(({ transports, occurred_at, reason, confirm, ...change }) => Object.keys(change).length > 0, {
    path: ['status'],
    error: 'Give a status, a carrier or a window',
  });
export type BulkInput = z.output<typeof bulkInput>;

/** In the order of `transports`. Each result has either a transport or an error. */
export const bulkOutcomeSchema = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      transport: transportSchema.nullable(),
      /** False when it was so already. */
      changed: z.boolean(),
      error: apiErrorSchema.nullable(),
      /** With a `stale_version` error: the transport as someone else has left it. */
      latest: transportSchema.nullable(),
    }),
  ),
});
export type BulkOutcome = z.infer<typeof bulkOutcomeSchema>;

/** `POST /transports/:id/confirm`. With `version`, a window that has moved meanwhile is not confirmed. */
export const confirmInput = driverInput.extend({ version: versionField.optional() });
export type ConfirmInput = z.output<typeof confirmInput>;

/** `POST /transports/:id/decline` → 204, since a carrier can no longer read what it has declined. */
export const declineInput = z.object({ reason: reasonField });
/** The same call from a phone's queue, to leave a car behind. With any of these fields, it is answered with a receipt. */
export const leaveBehindInput = declineInput.extend({
  id: idField.optional(),
  photo_ids: photoIdsField.optional(),
  performed_at: instantField.optional(),
  recorded_by: idField.optional(),
});
export type LeaveBehindInput = z.output<typeof leaveBehindInput>;
export type DeclineInput = z.output<typeof declineInput>;

/** `POST /transports/:id/comments`. It appears in `GET /activity` as `commented`, with a `note`. */
export const commentInput = z.object({ id: idField.optional(), note: requiredText(2000, 'Write a comment') });
export type CommentInput = z.output<typeof commentInput>;

/** `POST /transports/:id/problems`. */
export const transportProblemInput = z
  .object({
    id: idField.optional(),
    kind: z.enum(REPORTED_PROBLEM_KINDS, 'Choose what is wrong'),
    note: noteField.optional(),
    photo_ids: photoIdsField.optional(),
    performed_at: instantField.optional(),
    recorded_by: idField.optional(),
  })
  .refine(({ kind, note }) => kind !== 'other' || note, { path: ['note'], error: 'Say what is wrong' });
export type TransportProblemInput = z.output<typeof transportProblemInput>;

/** `POST /transports/:id/resolve`: ends its open problems. */
export const resolutionInput = z.object({ note: noteField.optional() });
export type ResolutionInput = z.output<typeof resolutionInput>;
