import { NOTHING_WRONG, type Condition } from '@yardline/domain/condition';
import type { StepKind } from '@yardline/domain/handover';
import {
  answersOf,
  BLANK_ANSWERS,
  type Answers,
  type Filled,
  type SeenJob,
  type Subject,
} from '@/features/handover/answers';
import { findingsOf } from '@/features/handover/findings';
import { sentDamages } from '@/features/handover/sent-damages';
import { signedAsShown } from '@/features/handover/signing';
import type { Draft } from '@/outbox/entry';
import type { HandoverAnswers, StepAnswers } from '@/outbox/records';

export const UNEXAMINED: Answers = { ...BLANK_ANSWERS, is_examined: false, step: 3 };

export function stepSubject(
  kind: StepKind,
  { vehicle, place }: SeenJob,
  condition?: Condition | null,
): Subject {
  const terms = { location: place?.location_id ?? null, place: place?.name ?? null };
  const known = { condition: condition ?? NOTHING_WRONG, isWithoutHistory: !condition };
  return { kind, vehicle, ...known, previous: null, mileage_km: null, terms };
}

export type Evidence = Omit<StepAnswers, 'handover'>;

export function evidenceOf(filled: Filled): Evidence {
  const findings = findingsOf(filled);
  const { items, odometer_km, odometer_mi, fuel_pct, as_signed } = findings;
  const { signature, note } = filled.form;
  const examined = as_signed && { items, damages: sentDamages(findings).damages, shown: as_signed };
  return { ...examined, signature, odometer_km, odometer_mi, fuel_pct, note };
}

/** What the queue sends, for the place and carrier that the user saw on the job. */
export function stepAnswers(job: SeenJob, handover: StepKind, evidence?: Evidence): HandoverAnswers {
  const seen = { location_id: job.place?.location_id, carrier_org_id: job.carrier_org_id };
  return { type: 'step', number: job.number, body: { ...evidence, ...seen, handover } };
}

/** As much of the job as every entry has. Its title starts with the transport's number. */
export function jobOfEntry({ title, vehicle }: Draft): SeenJob {
  return { number: title.split(' ')[0] ?? '', vehicle: { ...vehicle, make: null, model: null }, place: null };
}

/** A proof's form as release 0.1 stored it. */
type FormOf01 = Partial<Pick<Answers, 'occurred_at' | 'signature' | 'note'>> & {
  odometer_km?: number | null;
};

/** The form of a loading's or delivery's draft, whichever release stored it. Undefined when it has none yet. */
export function readStepDraft(draft: Draft | undefined, handover: StepKind): Answers | undefined {
  if (!draft?.form || answersOf(draft)) return answersOf(draft);
  const { occurred_at, signature = null, note, odometer_km } = draft.form as FormOf01;
  const job = jobOfEntry(draft);
  const odometer = String(odometer_km ?? '');
  const form = {
    ...UNEXAMINED,
    job,
    signature,
    note,
    odometer,
    occurred_at: occurred_at ?? undefined,
    begun_at: draft.changed_at,
  };
  return signedAsShown({ form, photos: draft.photos, subject: stepSubject(handover, job) }, draft.changed_at);
}
