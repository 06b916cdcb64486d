import { instantField } from '@yardline/domain/fields';
import type { StepKind } from '@yardline/domain/handover';
import { isOpen, type Transport } from '@yardline/domain/transport';
import type { TransportHandovers } from '@yardline/domain/transport-handovers';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import * as z from 'zod';
import { Button } from '@/components/button';
import { DateField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useSchemaForm } from '@/components/form/use-form';
import { text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useMay } from '@/store/hooks';
import { toast } from '@/store/toast';
import { TransportSummary, type ActionSheetProps } from '../actions/transport-summary';
import { useEditTransportMutation } from '../api';
import { HANDOVER_STEPS } from '../handover/handover';
import { useSaveUnlessConflict } from '../save-unless-conflict';
import { stepConflict } from './step-conflict';

interface Offer {
  kind: StepKind;
  at: string;
  cause: string | null;
}

const timeFields = z.object({ occurred_at: z.string('Enter the time').pipe(instantField) });

function OfferedStepSheet({ transport, offer, onClose }: ActionSheetProps & { offer: Offer }): ReactNode {
  const { status, done, at } = HANDOVER_STEPS[offer.kind];
  const [[edit], saveUnlessConflict] = [useEditTransportMutation(), useSaveUnlessConflict()];
  const format = useTimeFormat(transport.timezone);
  const form = useSchemaForm(timeFields, { occurred_at: offer.at });

  async function take({ occurred_at }: z.output<typeof timeFields>): Promise<void> {
    const send = async ({ id, version }: Transport): Promise<void> => {
      const saved = await edit({ id, version, status, occurred_at }).unwrap();
      toast.success(`${saved.number} ${done}: ${format.dateTime(saved[at] ?? occurred_at)}`);
    };
    await saveUnlessConflict(transport, send, stepConflict);
    onClose();
  }

  return (
    <FormSheet
      title={`Take the ${offer.kind}`}
      submitLabel="Take this step"
      form={form}
      onSubmit={take}
      onClose={onClose}
    >
      <TransportSummary transport={transport} />
      {offer.cause ? <Text style={text.body}>{offer.cause}</Text> : null}
      <DateField
        control={form.control}
        name="occurred_at"
        mode="datetime"
        zone={transport.timezone}
        label="Actual time"
        hint="This is the time on the record. Change it if that is what was wrong."
      />
    </FormSheet>
  );
}

/** Offers a planner each step that a handover could not take by itself, and that is still to be taken. */
export function OfferedSteps({
  transport,
  problems,
}: { transport: Transport } & Pick<TransportHandovers, 'problems'>): ReactNode {
  const [taking, setTaking] = useState<{ transport: Transport; offer: Offer }>();
  const format = useTimeFormat(transport.timezone);
  if (!useMay('planTransports')) return null;
  const offers = problems.flatMap(({ id, offered_step, resolved_at, note }) =>
    offered_step &&
    !resolved_at &&
    isOpen(transport.status) &&
    !transport[HANDOVER_STEPS[offered_step.kind].at]
      ? [{ id, ...offered_step, cause: note }]
      : [],
  );
  return (
    <>
      {offers.map((offer) => (
        <Button
          key={offer.id}
          needsConnection
          size="small"
          label={`Take the ${offer.kind} (${format.dateTime(offer.at)})`}
          onPress={() => setTaking({ transport, offer })}
        />
      ))}
      {taking && <OfferedStepSheet {...taking} onClose={() => setTaking(undefined)} />}
    </>
  );
}
