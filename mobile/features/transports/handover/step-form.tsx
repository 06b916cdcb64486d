import type { StepKind } from '@yardline/domain/handover';
import type { Transport } from '@yardline/domain/transport';
import { isTooEarly } from '@yardline/domain/transport-handovers';
import { TRANSPORT_ACTION_LABELS } from '@yardline/domain/transport-steps';
import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { TextBox } from '@/components/form/text-box';
import { Notice } from '@/components/notice';
import { DetailRow, Rows } from '@/components/rows';
import { VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { text } from '@/constants/theme';
import { ActualTimeField, type ActualTime } from '@/features/handover/actual-time';
import type { Answers, SeenJob } from '@/features/handover/answers';
import type { Findings } from '@/features/handover/findings';
import { HandoverForm } from '@/features/handover/handover-form';
import type { InRound } from '@/features/handover/round/in-round';
import { signedAt } from '@/features/handover/signing';
import { useKeepInDraft } from '@/features/handover/use-keep-in-draft';
import { useDraft } from '@/features/outbox/use-draft';
import { serverNow } from '@/store/store';
import { draftSubjectOf, HANDOVER_STEPS, seenJobOf } from './handover';
import { JobChanged } from './job-changed';
import { evidenceOf, readStepDraft, stepSubject } from './step-draft';
import { timeError } from './step-time';
import { useKnownCondition } from './use-known-condition';
import { useQueueStep } from './use-queue-step';

interface StepFormProps {
  id: string;
  handover: StepKind;
  /** Undefined when the user can no longer read it. A draft is then still saved and sent. */
  transport: Transport | undefined;
  /** The server says that the user can no longer read it. */
  isTakenAway: boolean;
  /** The job as the draft, or else the screen, first saw it. */
  begunFor: SeenJob;
  /** The form of a new draft. */
  blank: Answers;
  round?: InRound;
}

const NOTHING_TO_ADD = 'Add a signature, a photo, a reading or a note first.';
const CANCELLED = 'This job has been cancelled. You can still send this record, but it will not count.';
const TAKEN_AWAY = 'This job is no longer yours. You can still send this record to the office.';

export function StepForm({
  id,
  handover,
  transport,
  isTakenAway,
  begunFor,
  blank,
  round,
}: StepFormProps): ReactNode {
  const [job, setJob] = useState(begunFor);
  const [openedAt] = useState(() => serverNow().toISOString());
  const draft = useDraft(
    { ...draftSubjectOf(id, job, handover), ...round?.draft },
    (stored) => readStepDraft(stored, handover) ?? blank,
  );
  const { form, photos, change, stored, resumed } = draft;
  const condition = useKnownCondition(job.vehicle.id, form.is_examined) ?? form.condition;
  useKeepInDraft(draft, { job, condition, begun_at: form.begun_at ?? openedAt });
  const subject = stepSubject(handover, job, condition);
  const queueStep = useQueueStep(handover);
  const { step, at } = HANDOVER_STEPS[handover];
  const hasHappened = Boolean(transport?.[at]);

  /** A draft that has waited is dated when it was made, unless the user chooses otherwise. */
  function suggestedTime(): ActualTime {
    const signed = resumed && signedAt({ form, photos, subject });
    const isOvertaken = (resumed && hasHappened) || (handover === 'loading' && transport?.delivered_at);
    const made = stored?.performed_at ?? signed ?? (isOvertaken ? form.begun_at : undefined);
    return made && !(transport && isTooEarly(made, transport)) ? made : null;
  }
  const time = form.occurred_at === undefined ? suggestedTime() : form.occurred_at;
  const invalidTime = timeError(time, handover, transport);

  async function save(findings: Findings): Promise<void> {
    const { odometer_km, as_signed } = findings;
    const { signature, note } = form;
    const hasEvidence = as_signed || signature || note?.trim() || odometer_km !== null || photos.length > 0;
    if (hasHappened && !hasEvidence) throw new Error(NOTHING_TO_ADD);
    if (invalidTime) throw new Error(invalidTime);
    await queueStep(draft.queue, job, time, evidenceOf({ form, photos, subject }));
  }

  function follow(latest: SeenJob): void {
    setJob(latest);
    change({ job: latest, condition: null });
  }

  const latest = transport && seenJobOf(transport, handover);
  return (
    <HandoverForm
      draft={draft}
      subject={subject}
      round={round}
      backTo={round ? (round.draft.href as Href) : transport && hrefOf('transport', id)}
      warning={transport?.status === 'cancelled' ? CANCELLED : isTakenAway ? TAKEN_AWAY : undefined}
      saveLabel={hasHappened ? 'Save proof' : TRANSPORT_ACTION_LABELS[step]}
      onSave={save}
      heading={
        <>
          {latest && <JobChanged seen={job} latest={latest} onFollow={() => follow(latest)} />}
          <VehicleTitle vehicle={job.vehicle}>
            <Text style={text.muted}>{job.number}</Text>
          </VehicleTitle>
          {form.is_examined && !condition && (
            <Notice message="This device does not have the damage that is already known. Mark all that you see." />
          )}
          {!form.is_examined && (
            <Button
              variant="outlined"
              icon="clipboard-outline"
              label="Check condition"
              onPress={() => change({ is_examined: true, step: 1 })}
            />
          )}
          {form.step === 1 && form.found.length === 0 && (
            <Button
              variant="plain"
              label="Skip the check"
              onPress={() => change({ is_examined: false, step: 3 })}
            />
          )}
        </>
      }
      terms={
        <>
          {job.place && (
            <Rows>
              <DetailRow label="Place" value={job.place.name} />
            </Rows>
          )}
          <TextBox
            multiline
            label="Note (optional)"
            maxLength={2000}
            value={form.note ?? ''}
            onChange={(note) => change({ note })}
          />
        </>
      }
    >
      <ActualTimeField
        value={time}
        onChange={(occurred_at) => change({ occurred_at })}
        zone={transport?.timezone}
        error={time === '' ? undefined : invalidTime}
      />
    </HandoverForm>
  );
}
