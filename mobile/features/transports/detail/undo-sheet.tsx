import { TRANSPORT_STATUS_LABELS, type Transport } from '@yardline/domain/transport';
import { undoInput, type UndoInput } from '@yardline/domain/transport-input';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useSchemaForm } from '@/components/form/use-form';
import { text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { newId } from '@/platform/new-id';
import { toast } from '@/store/toast';
import { TransportSummary, type ActionSheetProps } from '../actions/transport-summary';
import { useSaveUnlessConflict } from '../save-unless-conflict';
import { useUndoStepMutation } from './api';
import { stepConflict } from './step-conflict';

function lastStep({
  status,
  cancelled_at,
  delivered_at,
  loaded_at,
}: Transport): [name: string, at: string | null] {
  if (status === 'cancelled') return ['cancellation', cancelled_at];
  return status === 'delivered' ? ['delivery', delivered_at] : ['loading', loaded_at];
}

export function UndoSheet({ onClose, ...props }: ActionSheetProps): ReactNode {
  // A refresh must not turn the step that this sheet names into the one before it.
  const [transport, setTransport] = useState(props.transport);
  const [[undoStep], saveUnlessConflict] = [useUndoStepMutation(), useSaveUnlessConflict()];
  const format = useTimeFormat(transport.timezone);
  const form = useSchemaForm(undoInput, { id: newId(), reason: '' });
  const [step, at] = lastStep(transport);
  const consequences = [
    `The ${step}${at ? ` (${format.dateTime(at)})` : ''} is taken back.`,
    step === 'delivery' && transport.loading_inferred && 'So is the loading, which nobody recorded.',
    step !== 'cancellation' && 'Photos, findings and signatures stay, and so does a damage flag.',
  ];

  async function undo(input: UndoInput): Promise<void> {
    const send = async (sent: Transport): Promise<void> => {
      const { id, version } = sent;
      // If the answer is lost, only the very same request counts as a repeat.
      setTransport(sent);
      const { number, status } = await undoStep({ id, body: { ...input, version } }).unwrap();
      toast.success(`Undone. ${number} is ${TRANSPORT_STATUS_LABELS[status].toLowerCase()}`);
    };
    await saveUnlessConflict(transport, send, stepConflict);
    onClose();
  }

  return (
    <FormSheet
      danger
      title={`Undo the ${step}?`}
      submitLabel={`Undo ${step}`}
      form={form}
      onSubmit={undo}
      onClose={onClose}
    >
      <TransportSummary transport={transport} />
      <Text style={text.body}>{consequences.filter(Boolean).join(' ')}</Text>
      <TextField
        multiline
        control={form.control}
        name="reason"
        label="Reason"
        hint={transport.carrier_name ? `${transport.carrier_name} can read this.` : undefined}
        maxLength={2000}
      />
    </FormSheet>
  );
}
