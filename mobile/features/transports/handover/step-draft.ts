import { NOTHING_WRONG, type Condition } from '@yardline/domain/condition';
import type { StepKind } from '@yardline/domain/handover';
import {
  answersOf,
  BLANK_ANSWERS,
  type Answers,
  type SeenJob,
  type Subject,
} from '@/features/handover/answers';
import { signedAsShown } from '@/features/handover/signing';
import type { Draft } from '@/outbox/entry';

export const UNEXAMINED: Answers = { ...BLANK_ANSWERS, is_examined: false, step: 3 };

export function stepSubject(
  kind: StepKind,
  { vehicle, place }: SeenJob,
  condition?: Condition | null,
): Subject {
  const terms = { location: place?.location_id ?? null, place: place?.name ?? null };
  return { kind, vehicle, condition: condition ?? NOTHING_WRONG, previous: null, mileage_km: null, terms };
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
