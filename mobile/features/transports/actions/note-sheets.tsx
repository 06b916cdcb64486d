import {
  commentInput,
  declineInput,
  resolutionInput,
  transportPatch,
  type CommentInput,
} from '@yardline/domain/transport-input';
import type { ReactNode } from 'react';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { confirmOrStop } from '@/components/dialog';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useCreateFinal } from '@/components/form/use-create';
import { useSchemaForm, type Form } from '@/components/form/use-form';
import { toast } from '@/store/toast';
import { useEditTransportMutation, usePostToTransportMutation } from '../api';
import { TransportSummary, type ActionSheetProps } from './transport-summary';

interface NoteSheetProps<Values extends FieldValues, Output> extends ActionSheetProps {
  title: string;
  submitLabel: string;
  danger?: boolean;
  schema: z.ZodType<Output, Values>;
  initial: NoInfer<DefaultValues<Values>>;
  /** The sheet's text box. */
  field: { name: NoInfer<FieldPath<Values>>; label: string; hint?: string };
  send: (values: Output) => Promise<unknown>;
  done: string;
  children?: (form: Form<Values, Output>) => ReactNode;
}

function NoteSheet<Values extends FieldValues, Output extends FieldValues>({
  transport,
  schema,
  initial,
  field,
  send,
  done,
  children,
  ...sheet
}: NoteSheetProps<Values, Output>): ReactNode {
  const form = useSchemaForm(schema, initial);
  return (
    <FormSheet
      {...sheet}
      form={form}
      onSubmit={async (values) => {
        await send(values);
        toast.success(done);
        sheet.onClose();
      }}
    >
      <TransportSummary transport={transport} />
      {children?.(form)}
      <TextField multiline control={form.control} maxLength={2000} {...field} />
    </FormSheet>
  );
}

const readerHint = (name: string | null): string | undefined => (name ? `${name} can read this.` : undefined);

const askToSendAgain = (noun: string) => () =>
  confirmOrStop({
    title: `Your ${noun} was already sent`,
    message: 'It arrived without your last change. Send the changed one as well?',
    confirmLabel: 'Send it too',
  });

export function CommentSheet(props: ActionSheetProps): ReactNode {
  const [post] = usePostToTransportMutation();
  const { id, carrier_name, org_name } = props.transport;
  const send = useCreateFinal(
    (body: CommentInput) => post({ id, path: 'comments', body }).unwrap(),
    askToSendAgain('comment'),
  );
  return (
    <NoteSheet
      {...props}
      title="Comment"
      submitLabel="Send"
      schema={commentInput}
      initial={{ note: '' }}
      field={{
        name: 'note',
        label: 'Your comment',
        hint: readerHint(carrier_name && `${org_name} and ${carrier_name}`),
      }}
      send={send}
      done="Comment added"
    />
  );
}

export function ResolveSheet(props: ActionSheetProps): ReactNode {
  const [post] = usePostToTransportMutation();
  return (
    <NoteSheet
      {...props}
      title="Resolve the problem"
      submitLabel="Mark resolved"
      schema={resolutionInput}
      initial={{ note: '' }}
      field={{ name: 'note', label: 'What was done (optional)' }}
      send={(body) => post({ id: props.transport.id, path: 'resolve', body }).unwrap()}
      done="Problem resolved"
    />
  );
}

export function DeclineSheet({
  onDeclined,
  ...props
}: ActionSheetProps & { onDeclined?: () => void }): ReactNode {
  const [post] = usePostToTransportMutation();
  const { id, number, org_name } = props.transport;
  return (
    <NoteSheet
      {...props}
      danger
      title="Decline this job"
      submitLabel="Decline job"
      schema={declineInput}
      initial={{ reason: '' }}
      field={{ name: 'reason', label: 'Reason', hint: readerHint(org_name) }}
      send={(body) => post({ id, path: 'decline', body }).unwrap().then(onDeclined)}
      done={`${number} declined`}
    />
  );
}

export function CancelSheet(props: ActionSheetProps): ReactNode {
  const [edit] = useEditTransportMutation();
  const { id, number, status, carrier_name } = props.transport;
  const consequences = [
    status === 'in_transit' && 'The vehicle is on the road, and will show as if it had never been loaded.',
    'This cannot be undone.',
    carrier_name && `${carrier_name} is told.`,
  ];
  return (
    <NoteSheet
      {...props}
      danger
      title="Cancel this transport?"
      submitLabel={`Cancel ${number}`}
      schema={transportPatch}
      initial={{ status: 'cancelled', reason: '' }}
      field={{
        name: 'reason',
        label: 'Reason (optional)',
        hint: consequences.filter(Boolean).join(' '),
      }}
      send={(patch) => edit({ ...patch, id }).unwrap()}
      done={`${number} cancelled`}
    />
  );
}
