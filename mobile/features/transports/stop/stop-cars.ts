import type { StepKind } from '@yardline/domain/handover';
import type { Transport } from '@yardline/domain/transport';
import { plateOrVin } from '@yardline/domain/vehicle';
import type { Answers, Filled, SeenJob } from '@/features/handover/answers';
import type { InRound } from '@/features/handover/round/in-round';
import type { DraftSubject } from '@/outbox/draft-editor';
import type { Draft } from '@/outbox/entry';
import { draftSubjectOf, proofSlot, seenJobOf } from '../handover/handover';
import { jobOfEntry, readStepDraft, stepSubject, UNEXAMINED } from '../handover/step-draft';

/** A stop's own draft. */
export interface StopAnswers extends Answers {
  /** The ticked cars, by transport. A car that joins later is not among them, so none is marked unseen. */
  cars: Record<string, SeenJob>;
}

export interface StopCar {
  /** The transport's. */
  id: string;
  job: SeenJob;
  /** Undefined once the car no longer waits here. What was recorded for it can still be sent. */
  transport: Transport | undefined;
  subject: DraftSubject;
  filled: Filled;
  isTicked: boolean;
}

export interface StopScope {
  kind: StepKind;
  round: InRound['draft'];
  /** The cars that wait here, as far as the device knows. */
  ready: Transport[];
  /** All of the user's. */
  drafts: Draft[];
}

/** The cars that wait here, and those for which something was recorded here. */
export function jobsAt({ kind, round, ready, drafts }: StopScope): StopAnswers['cars'] {
  const jobs = Object.fromEntries(ready.map((car) => [car.id, seenJobOf(car, kind)]));
  for (const draft of drafts) {
    const { transport_id: id, slot, href } = draft;
    if (!id || slot !== proofSlot({ id }, kind) || !(jobs[id] || href === round.href)) continue;
    const latest = jobs[id]?.vehicle.id === draft.vehicle.id ? jobs[id] : undefined;
    jobs[id] = readStepDraft(draft, kind)?.job ?? latest ?? jobOfEntry(draft);
  }
  return jobs;
}

/** A check that was only looked into is no check. */
function withoutBlankCheck(form: Answers): Answers {
  const isBlank =
    form.step === 1 && !form.is_rest_ok && Object.keys(form.ratings).length + form.found.length === 0;
  return isBlank ? { ...form, is_examined: false, step: 3 } : form;
}

export function stopCars(scope: StopScope, { cars: ticked, signed }: StopAnswers): StopCar[] {
  const { kind, round, ready, drafts } = scope;
  // A car that was signed for stays on the list, whatever has become of its job.
  const jobs = { ...(signed && ticked), ...jobsAt(scope) };
  return Object.entries(jobs)
    .map(([id, job]): StopCar => {
      const draft = drafts.find(({ slot }) => slot === proofSlot({ id }, kind));
      const blank = { ...UNEXAMINED, job };
      const form = withoutBlankCheck(readStepDraft(draft, kind) ?? blank);
      return {
        ...{ id, job },
        transport: ready.find((car) => car.id === id && car.vehicle_id === job.vehicle.id),
        subject: { ...draftSubjectOf(id, job, kind), ...round, blank },
        filled: { form, photos: draft?.photos ?? [], subject: stepSubject(kind, job, form.condition) },
        isTicked: ticked[id]?.vehicle.id === job.vehicle.id,
      };
    })
    .sort((a, b) => a.job.number.localeCompare(b.job.number, 'en', { numeric: true }));
}

/** The names of the ticked cars whose jobs have changed since, also of those that have dropped off the list. */
export function namesOfGone({ ready }: StopScope, { cars: ticked }: StopAnswers): string[] {
  return Object.entries(ticked)
    .filter(([id, { vehicle }]) => !ready.some((car) => car.id === id && car.vehicle_id === vehicle.id))
    .map(([, { vehicle }]) => plateOrVin(vehicle));
}
