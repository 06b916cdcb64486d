import type { StepKind } from '@yardline/domain/handover';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { layout, text } from '@/constants/theme';
import { ActualTimeField, type ActualTime } from '@/features/handover/actual-time';
import { DiscardButton } from '@/features/outbox/entry-parts';
import { useStoredDraft } from '@/features/outbox/hooks';
import { outbox } from '@/features/outbox/outbox';
import { plural } from '@/format/numbers';
import { useAction } from '@/hooks/use-action';
import { useTimeFormat } from '@/hooks/use-time-format';
import { failureOf } from '@/store/failure';
import { TransportSummary, type ActionSheetProps } from '../actions/transport-summary';
import { draftSubjectOf, HANDOVER_STEPS, proofHref, proofSlot, seenJobOf } from './handover';
import { timeError } from './step-time';
import { useQueueStep } from './use-queue-step';

/** Takes a bare step, or leads to the form. A draft of this step is offered first, so that it is not left behind. */
export function HandoverSheet({
  transport,
  handover,
  onClose,
}: ActionSheetProps & { handover: StepKind }): ReactNode {
  const { done } = HANDOVER_STEPS[handover];
  const draft = useStoredDraft(proofSlot(transport, handover));
  const format = useTimeFormat();
  const queueStep = useQueueStep(handover);
  const [time, setTime] = useState<ActualTime>(null);
  const [error, setError] = useState<string>();
  const [failure, setFailure] = useState<string>();

  const [takeStep, busy] = useAction(
    async () => {
      const invalid = timeError(time, handover, transport);
      setError(invalid);
      setFailure(undefined);
      if (invalid) return;
      const job = seenJobOf(transport, handover);
      await queueStep(
        (answers) => outbox.draft(draftSubjectOf(transport.id, job, handover)).queue(answers),
        job,
        time,
      );
      onClose();
    },
    (refusal) => setFailure(failureOf(refusal).message),
  );

  function openForm(more = ''): void {
    onClose();
    router.push(
      `${proofHref(transport, handover)}${more}${time ? `&at=${encodeURIComponent(time)}` : ''}` as Href,
    );
  }

  function chooseTime(chosen: ActualTime): void {
    setTime(chosen);
    setError(undefined);
  }

  if (draft) {
    const photos = draft.photos.length;
    const buttons = (
      <View style={layout.row}>
        <DiscardButton
          entry={draft}
          loses={{ record: true, photos }}
          onDiscard={() => outbox.draft(draft).discard()}
        />
        <Button grow size="large" label="Resume the draft" onPress={openForm} />
      </View>
    );
    return (
      <Sheet title={`Mark as ${done}`} onClose={onClose} footer={buttons}>
        <TransportSummary transport={transport} />
        <Text
          style={text.body}
        >{`You have a draft of this ${handover}. Finish it, or discard it first.`}</Text>
        <Text style={text.muted}>{`${format.ago(draft.changed_at)} · ${plural(photos, 'photo')}`}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`Mark as ${done}`}
      onClose={onClose}
      footer={
        <>
          {failure && <Notice tone="danger" message={failure} />}
          <Button size="large" label={`Yes, ${done}`} busy={busy} onPress={takeStep} />
        </>
      }
    >
      <TransportSummary transport={transport} />
      <ActualTimeField value={time} onChange={chooseTime} zone={transport.timezone} error={error} />
      <Button
        variant="outlined"
        icon="clipboard-outline"
        label="Check condition"
        onPress={() => openForm('&check=1')}
      />
      <Button variant="outlined" icon="camera-outline" label="Add signature or photos" onPress={openForm} />
    </Sheet>
  );
}
