import * as z from 'zod';
import { instantSchema } from './fields';
import { damageSchema, itemSchema } from './findings';
import { STANDINGS, STEP_KINDS, type StepKind } from './handover';
import { signOffSchema } from './sign-off';
import { vehicleIdentitySchema } from './vehicle';

export const TRANSPORT_TYPES = ['pickup', 'delivery'] as const;
export type TransportType = (typeof TRANSPORT_TYPES)[number];
export const TRANSPORT_TYPE_LABELS: Record<TransportType, string> = {
  pickup: 'Pickup',
  delivery: 'Delivery',
};

export const OPEN_TRANSPORT_STATUSES = ['requested', 'scheduled', 'in_transit'] as const;
export const TRANSPORT_STATUSES = [...OPEN_TRANSPORT_STATUSES, 'delivered', 'cancelled'] as const;
export type TransportStatus = (typeof TRANSPORT_STATUSES)[number];
export const TRANSPORT_STATUS_LABELS: Record<TransportStatus, string> = {
  requested: 'Requested',
  scheduled: 'Scheduled',
  in_transit: 'In transit',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export function isOpen(status: TransportStatus): boolean {
  return (OPEN_TRANSPORT_STATUSES as readonly TransportStatus[]).includes(status);
}

/** Most urgent first, which is also their order in an answer. */
export const TRANSPORT_FLAGS = ['problem', 'damage', 'late', 'no_carrier', 'unconfirmed'] as const;
export type TransportFlag = (typeof TRANSPORT_FLAGS)[number];

export const TRANSPORT_ACTIONS = [
  'schedule',
  'confirm',
  'load',
  'deliver',
  'decline',
  'cancel',
  'edit',
  'set_driver',
  'add_proof',
  'comment',
  'report_problem',
  'resolve_problem',
  'delete',
  'undo',
  'settle',
] as const;
export type TransportAction = (typeof TRANSPORT_ACTIONS)[number];

export const REPORTED_PROBLEM_KINDS = ['not_ready', 'wont_start', 'nobody_there', 'other'] as const;
/** The server raises `handover` for a loading or delivery that took no step. Only a planner resolves that. */
const TRANSPORT_PROBLEM_KINDS = [...REPORTED_PROBLEM_KINDS, 'handover', 'left_behind'] as const;
export type TransportProblemKind = (typeof TRANSPORT_PROBLEM_KINDS)[number];
export const TRANSPORT_PROBLEM_LABELS: Record<TransportProblemKind, string> = {
  not_ready: 'Vehicle not ready',
  wont_start: "Won't start",
  nobody_there: 'Nobody there',
  other: 'Other problem',
  handover: 'Handover does not fit',
  left_behind: 'Left behind',
};

const offeredStepSchema = z.object({ kind: z.enum(STEP_KINDS), at: instantSchema });
export type OfferedStep = z.infer<typeof offeredStepSchema>;

export const transportProblemSchema = z.object({
  kind: z.enum(TRANSPORT_PROBLEM_KINDS),
  note: z.string().nullable(),
  reported_at: instantSchema,
  photo_ids: z.array(z.string()),
  /** The step that the handover could not take. A planner may take it once the cause is mended. */
  offered_step: offeredStepSchema.nullable(),
});

/** A loading or delivery that holds evidence. */
const proofSchema = z.object({
  id: z.string(),
  handover: z.enum(STEP_KINDS),
  vehicle_id: z.string(),
  standing: z.enum(STANDINGS),
  carrier_name: z.string().nullable(),
  performed_at: instantSchema,
  examined: z.boolean(),
  items: z.array(itemSchema),
  damages: z.array(damageSchema),
  signature: signOffSchema.nullable(),
  odometer_km: z.number().nullable(),
  note: z.string().nullable(),
  photo_ids: z.array(z.string()),
  /** Those of `photo_ids` that are still on a phone. */
  missing_photo_ids: z.array(z.string()),
  recorded_by_name: z.string(),
  created_at: instantSchema,
});
export type Proof = z.infer<typeof proofSchema>;

/** An item of `GET /transports`. */
export const transportSchema = z.object({
  id: z.string(),
  /** Such as `TR-10042`. */
  number: z.string(),
  org_id: z.string(),
  org_name: z.string(),
  /** The owner's zone, in which every time of this transport is shown. */
  timezone: z.string(),
  vehicle_id: z.string(),
  vehicle: vehicleIdentitySchema,
  /** What the driver needs to collect this car, such as a lot number or a release code. */
  reference: z.string().nullable(),
  does_not_run: z.boolean(),
  trip_id: z.string().nullable(),
  trip_number: z.string().nullable(),
  type: z.enum(TRANSPORT_TYPES),
  status: z.enum(TRANSPORT_STATUSES),
  from_address: z.string(),
  from_location_id: z.string().nullable(),
  from_location_name: z.string().nullable(),
  from_contact_name: z.string().nullable(),
  from_contact_phone: z.string().nullable(),
  to_address: z.string(),
  to_location_id: z.string().nullable(),
  to_location_name: z.string().nullable(),
  to_contact_name: z.string().nullable(),
  to_contact_phone: z.string().nullable(),
  window_start: instantSchema,
  window_end: instantSchema,
  notes: z.string().nullable(),
  /** Null on a scheduled transport means the owner's own driver. */
  carrier_org_id: z.string().nullable(),
  carrier_name: z.string().nullable(),
  confirmed_at: instantSchema.nullable(),
  /** Its carrier has yet to confirm, and still can. */
  awaits_confirmation: z.boolean(),
  /** Set from a carrier's refusal until someone else is given the job. */
  declined_at: instantSchema.nullable(),
  decline_reason: z.string().nullable(),
  /** A user of the carrier or the owner. A driver can also be just a name. */
  driver_user_id: z.string().nullable(),
  driver_name: z.string().nullable(),
  driver_phone: z.string().nullable(),
  truck: z.string().nullable(),
  /** When the truck is expected at the destination, and where the car is loaded. */
  eta: instantSchema.nullable(),
  loading_eta: instantSchema.nullable(),
  scheduled_at: instantSchema.nullable(),
  loaded_at: instantSchema.nullable(),
  /** Nobody recorded the loading. `loaded_at` is then the time of arrival, and screens do not show it. */
  loading_inferred: z.boolean(),
  delivered_at: instantSchema.nullable(),
  cancelled_at: instantSchema.nullable(),
  cancel_reason: z.string().nullable(),
  /** The latest problem that is not resolved. */
  problem: transportProblemSchema.nullable(),
  flags: z.array(z.enum(TRANSPORT_FLAGS)),
  /** What the caller may do next. */
  actions: z.array(z.enum(TRANSPORT_ACTIONS)),
  version: z.number(),
  created_at: instantSchema,
  updated_at: instantSchema,
});
export type Transport = z.infer<typeof transportSchema>;

/** `GET /transports/:id`, and the answer to every write on one transport. */
export const transportDetailSchema = transportSchema.extend({ proofs: z.array(proofSchema) });
export type TransportDetail = z.infer<typeof transportDetailSchema>;

export const TRANSPORT_ENDS = ['from', 'to'] as const;
export type TransportEnd = (typeof TRANSPORT_ENDS)[number];

export const END_OF_STEP = { loading: 'from', delivery: 'to' } as const satisfies Record<
  StepKind,
  TransportEnd
>;

/** What people call an end: the yard's name, else the address. */
export function placeName(
  transport: Pick<Transport, `${TransportEnd}_${'address' | 'location_name'}`>,
  end: TransportEnd,
): string {
  return transport[`${end}_location_name`] ?? transport[`${end}_address`];
}

type Move = { type: TransportType } & Partial<Pick<Transport, `${TransportEnd}_location_id`>>;

/** A move to one of the owner's yards is a pickup, and one from a yard to anywhere else a delivery. */
export function typeByRoute({ type, from_location_id, to_location_id }: Move): TransportType {
  if (to_location_id) return 'pickup';
  return from_location_id ? 'delivery' : type;
}

/** A move between two of the owner's locations is a pickup, whatever was asked for. */
export function typeOfMove(move: Move): TransportType {
  return move.from_location_id && move.to_location_id ? 'pickup' : move.type;
}
