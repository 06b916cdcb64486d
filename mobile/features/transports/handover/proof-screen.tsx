import { HANDOVER_LABELS, STEP_KINDS, type StepKind } from '@yardline/domain/handover';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Pending, readableData } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { Spinner } from '@/components/states';
import { actualTimeField } from '@/features/handover/actual-time';
import { BLANK_ANSWERS, type Answers, type SeenJob } from '@/features/handover/answers';
import type { InRound } from '@/features/handover/round/in-round';
import { useIsOutboxRead, useStoredDraft } from '@/features/outbox/hooks';
import { failureOf } from '@/store/failure';
import { useTransport } from '../use-transport';
import { proofSlot, seenJobOf } from './handover';
import { jobOfEntry, readStepDraft, UNEXAMINED } from './step-draft';
import { StepForm } from './step-form';

interface ProofProps {
  id: string;
  handover: StepKind;
  blank: Answers;
  round?: InRound;
}

export function Proof({ id, handover, blank, round }: ProofProps): ReactNode {
  const query = useTransport(id);
  const transport = readableData(query);
  const isTakenAway = query.error !== undefined && failureOf(query.error).code === 'not_found';
  const draftsRead = useIsOutboxRead();
  const draft = useStoredDraft(proofSlot({ id }, handover));

  function jobAtOpening(): SeenJob | undefined {
    const latest = transport && seenJobOf(transport, handover);
    if (!draft) return latest;
    return (
      readStepDraft(draft, handover)?.job ??
      (latest?.vehicle.id === draft.vehicle.id ? latest : jobOfEntry(draft))
    );
  }
  // Held from here on: a poll may change the job while the camera covers the screen, and saving ends the draft.
  const [begunFor, setBegunFor] = useState<SeenJob>();
  const opening = begunFor ?? (draftsRead ? jobAtOpening() : undefined);
  if (opening !== begunFor) setBegunFor(opening);

  if (opening)
    return <StepForm {...{ id, handover, transport, isTakenAway, blank, round }} begunFor={opening} />;
  return (
    <Screen title={HANDOVER_LABELS[handover]}>{draftsRead ? <Pending query={query} /> : <Spinner />}</Screen>
  );
}

/** With `check`, a new draft starts at the car's condition. `at` is the time that was chosen in the sheet. */
export function ProofScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; handover?: string; check?: string; at?: string }>();
  const handover = STEP_KINDS.find((name) => name === params.handover) ?? 'loading';
  const occurred_at = actualTimeField.safeParse(params.at).data;
  const blank = { ...(params.check ? BLANK_ANSWERS : UNEXAMINED), occurred_at };
  return <Proof key={`${params.id} ${handover}`} id={params.id} handover={handover} blank={blank} />;
}
