import { HANDOVER_LABELS } from '@yardline/domain/handover';
import { plateOrVin } from '@yardline/domain/vehicle';
import type { Href } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { restButtons } from '@/components/double-tap';
import { goBack } from '@/components/header';
import { Screen } from '@/components/screen';
import { Spinner } from '@/components/states';
import { askToDiscard } from '@/features/outbox/entry-parts';
import type { DraftHandle } from '@/features/outbox/use-draft';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import type { Answers, Filled, Subject } from './answers';
import { ConditionStep } from './condition-step';
import { confirmReading } from './confirm-reading';
import { findingsOf, type Findings } from './findings';
import { pinnedNote } from './pinned-note';
import { ReadingsStep } from './readings-step';
import { ResumedNote } from './resumed-note';
import { ReviewStep } from './review-step';
import type { InRound } from './round/in-round';
import { needsNewSignature } from './signing';
import { CHANGED_AFTER_SIGNING, firstError } from './step-errors';

interface HandoverFormProps {
  draft: DraftHandle<Answers>;
  subject: Subject;
  /** Stands at the top of the first and the last step. */
  heading: ReactNode;
  /** The subject's terms, just above the signature. */
  terms: ReactNode;
  /** Stands below the signature. */
  children?: ReactNode;
  /** Stays over the buttons at every step, unless an error stands there. */
  warning?: string;
  saveLabel: string;
  /** Queues the handover. What it throws is shown, and the draft stays. */
  onSave: (findings: Findings) => Promise<void>;
  backTo?: Href;
  /** Ends the form without a signature and without `onSave`. */
  round?: InRound;
}

/** The one form for a receive, a return, a loading and a delivery. */
export function HandoverForm({ draft, subject, heading, terms, ...props }: HandoverFormProps): ReactNode {
  const { form, photos, change, stored, resumed } = draft;
  const { step, is_examined } = form;
  const filled: Filled = { form, photos, subject };
  const scroller = useRef<ScrollView>(null);
  const [resumedStep] = useState(step);
  const [showErrors, setShowErrors] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [isLeaving, setLeaving] = useState(false);

  function goTo(next: Answers['step'], more: Partial<Answers> = {}): void {
    Keyboard.dismiss();
    restButtons();
    change({ ...more, step: next });
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  function leave(): void {
    setLeaving(true);
    goBack(props.backTo);
  }

  async function leaveReadings(): Promise<void> {
    const reading = findingsOf(filled).odometer_km;
    const confirmed =
      reading === null ? null : form.confirmed_km === reading || (await confirmReading(reading, filled));
    if (confirmed !== false) goTo(3, { confirmed_km: confirmed ? reading : null });
  }

  const [proceed, busy] = useAction(
    async (more: Partial<Answers>) => {
      const error = firstError({ ...filled, form: { ...form, ...more } });
      setRefusal(null);
      setShowErrors(error !== undefined);
      if (error) return error.step === step ? undefined : goTo(error.step);
      if (step === 1) return goTo(2, more);
      if (step === 2) return leaveReadings();
      if (props.round) {
        // This also makes a draft that was begun elsewhere one of the round's.
        if (stored) change({});
        return props.round.onDone();
      }
      await props.onSave(findingsOf(filled));
      leave();
    },
    (error) => setRefusal(failureOf(error).message),
  );

  function rateRestOk(): Promise<void> {
    change({ is_rest_ok: true });
    return proceed({ is_rest_ok: true });
  }

  function back(): void {
    setShowErrors(false);
    setRefusal(null);
    goTo(step === 3 ? 2 : 1);
  }

  const [discard] = useAction(async (thenLeave: boolean) => {
    if (!stored || !(await askToDiscard(stored, { record: true, photos: photos.length }))) return;
    await draft.discard();
    setShowErrors(false);
    if (thenLeave) leave();
  });

  const name = `${HANDOVER_LABELS[subject.kind]} ${plateOrVin(subject.vehicle)}`;
  if (isLeaving) {
    return (
      <Screen title={name}>
        <Spinner />
      </Screen>
    );
  }

  const unmet = showErrors && step !== 2 ? firstError(filled)?.message : undefined;
  const outdated = step === 3 && needsNewSignature(filled) ? CHANGED_AFTER_SIGNING : undefined;
  const message = draft.error ?? refusal ?? unmet ?? outdated;
  const hasStepBefore = is_examined && step > 1;
  const stepProps = { draft, filled, showErrors };
  return (
    <Screen
      title={is_examined ? `${name} (${step}/3)` : name}
      backTo={props.backTo}
      onBack={hasStepBefore ? back : undefined}
      tools={
        stored && <IconButton icon="trash-outline" label="Discard draft" onPress={() => discard(true)} />
      }
      scrollRef={scroller}
      actionsNote={pinnedNote(message, props.warning)}
      actions={
        <>
          {step === 1 && <Button grow variant="outlined" label="Rest is OK" onPress={rateRestOk} />}
          {hasStepBefore && (
            <Button grow variant="outlined" label="Previous" disabled={busy} onPress={back} />
          )}
          <Button
            grow
            label={step === 3 ? (props.round?.doneLabel ?? props.saveLabel) : 'Next'}
            busy={busy && step === 3}
            onPress={() => proceed({})}
          />
        </>
      }
    >
      {resumed && !props.round && step === resumedStep && (
        <ResumedNote draft={resumed} onStartAgain={() => discard(false)} />
      )}
      {step !== 2 && heading}
      {step === 1 && <ConditionStep {...stepProps} />}
      {step === 2 && <ReadingsStep {...stepProps} />}
      {step === 3 && (
        <>
          <ReviewStep {...stepProps} isSignedLater={props.round !== undefined && !form.signature}>
            {terms}
          </ReviewStep>
          {!props.round && props.children}
        </>
      )}
    </Screen>
  );
}
