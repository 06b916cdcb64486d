import * as z from 'zod';
import { conditionSchema } from './condition';
import { instantSchema } from './fields';
import { damageSchema } from './findings';
import { handoverSchema, receiptSchema, STANDINGS } from './handover';
import { transportDetailSchema, transportProblemSchema, type Transport } from './transport';

const DAY_MS = 86_400_000;

/** How far a record may be dated before its plan, and how long a delivered car waits for its inspection. */
export const GRACE_DAYS = 7;
export const GRACE_MS = GRACE_DAYS * DAY_MS;

export const TOO_EARLY = `This is more than ${GRACE_DAYS} days before both the booking and the window`;

export function isTooEarly(at: string, job: Pick<Transport, 'created_at' | 'window_start'>): boolean {
  return Date.parse(at) < Math.min(Date.parse(job.created_at), Date.parse(job.window_start)) - GRACE_MS;
}

export const SETTLEMENTS = ['carrier', 'earlier', 'ours', 'no_claim'] as const;
export type Settlement = (typeof SETTLEMENTS)[number];
export const SETTLEMENT_LABELS: Record<Settlement, string> = {
  carrier: 'The carrier’s damage',
  earlier: 'It was there before',
  ours: 'Our own damage',
  no_claim: 'No claim',
};

/** Why a finding raised the flag. */
export const DAMAGE_GROUNDS = ['loading_examined', 'inspected_before', 'ticked', 'reported_late'] as const;
export type DamageGround = (typeof DAMAGE_GROUNDS)[number];
export const DAMAGE_GROUND_LABELS: Record<DamageGround, string> = {
  loading_examined: 'The car was examined at loading, without this damage',
  inspected_before: 'The car was inspected before it left the yard, without this damage',
  ticked: 'The inspector says that it happened in transport',
  reported_late: 'The loading reported it unsigned, and reached the server more than an hour later',
};

/** A finding that raised the flag `damage`, as it read then. */
const damageReportSchema = z.object({
  id: z.string(),
  handover_id: z.string(),
  damages: z.array(damageSchema),
  ground: z.enum(DAMAGE_GROUNDS),
  /** Who had the car when it appeared. Null for an own driver. */
  carrier_name: z.string().nullable(),
  raised_at: instantSchema,
  /** These are null until it is settled. */
  outcome: z.enum(SETTLEMENTS).nullable(),
  note: z.string().nullable(),
  settled_at: instantSchema.nullable(),
  settled_by_name: z.string().nullable(),
});
export type DamageReport = z.infer<typeof damageReportSchema>;

/** `GET /transports/:id/handovers`: who had the car, and in what condition. */
export const transportHandoversSchema = z.object({
  /** Every loading and delivery that the reader may see, bare steps too, earliest first. */
  handovers: z.array(handoverSchema),
  /** The inspection that received it. */
  arrival: handoverSchema.nullable(),
  damage_reports: z.array(damageReportSchema),
  /** Open and resolved, earliest first. */
  problems: z.array(transportProblemSchema.extend({ id: z.string(), resolved_at: instantSchema.nullable() })),
  /** Its photos that no handover or problem lists. */
  added_photo_ids: z.array(z.string()),
});
export type TransportHandovers = z.infer<typeof transportHandoversSchema>;

/** For a handover that took no step, `reason` says why. */
export const jobReceiptSchema = receiptSchema.extend({
  standing: z.enum(STANDINGS),
  reason: z.string().nullable(),
});
export type JobReceipt = z.infer<typeof jobReceiptSchema>;

/** A sender that may no longer read the transport gets only this. */
export const receiptOnlySchema = z.object({ receipt: jobReceiptSchema });

/** The answer to a proof or a problem. */
export const evidenceAnswerSchema = z.union([
  transportDetailSchema.extend(receiptOnlySchema.shape),
  receiptOnlySchema,
]);
export type EvidenceAnswer = z.infer<typeof evidenceAnswerSchema>;

/** An open transport, with all that its driver needs without a signal. Its `condition` has no notes or photos. */
const jobSchema = transportDetailSchema.extend({ condition: conditionSchema });
export type Job = z.infer<typeof jobSchema>;

/** `GET /jobs`: a carrier's open transports, or for staff those in transit or due by tomorrow. */
export const jobsSchema = z.object({ items: z.array(jobSchema), truncated: z.boolean() });
export type Jobs = z.infer<typeof jobsSchema>;
