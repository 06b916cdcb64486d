import {
  commentInput,
  declineInput,
  resolutionInput,
  transportPatch,
  type CommentInput,
} from '@yardline/domain/transport-input';
import { useState, type ReactNode } from 'react';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { confirmOrStop } from '@/components/dialog';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useCreateFinal } from '@/components/form/use-create';
import { useSchemaForm } from '@/components/form/use-form';
import { Notice } from '@/components/notice';
import { plural } from '@/format/numbers';
import { toast } from '@/store/toast';
import { usePostToTransportMutation } from '../api';
import { carsOnTheRoad, isTrip, nounOf, openCarsOf, type Job } from '../job';
import { useSaveUnlessConflict } from '../save-unless-conflict';
import { useJobCalls } from '../use-job-calls';
import { JobSummary, onTheRoad, type JobSheetProps } from './transport-summary';

interface NoteSheetProps<Values extends FieldValues, Output> extends JobSheetProps {
  title: string;
  submitLabel: string;
  danger?: boolean;
  schema: z.ZodType<Output, Values>;
  initial: NoInfer<DefaultValues<Values>>;
  /** The sheet's text box. */
  field: { name: NoInfer<FieldPath<Values>>; label: string; hint?: string };
  send: (values: Output) => Promise<unknown>;
  done: string;
  children?: ReactNode;
}

function NoteSheet<Values extends FieldValues, Output extends FieldValues>({
  job,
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
      <JobSummary job={job} />
      {children}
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

export function CommentSheet(props: JobSheetProps): ReactNode {
  const [post] = usePostToTransportMutation();
  const { id, carrier_name, org_name } = props.job;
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

export function ResolveSheet(props: JobSheetProps): ReactNode {
  const [post] = usePostToTransportMutation();
  return (
    <NoteSheet
      {...props}
      title="Resolve the problem"
      submitLabel="Mark resolved"
      schema={resolutionInput}
      initial={{ note: '' }}
      field={{ name: 'note', label: 'What was done (optional)' }}
      send={(body) => post({ id: props.job.id, path: 'resolve', body }).unwrap()}
      done="Problem resolved"
    />
  );
}

export function DeclineSheet({
  onDeclined,
  ...props
}: JobSheetProps & { onDeclined?: () => void }): ReactNode {
  const { decline } = useJobCalls();
  const { number, org_name } = props.job;
  const noun = isTrip(props.job) ? 'trip' : 'job';
  return (
    <NoteSheet
      {...props}
      danger
      title={`Decline this ${noun}`}
      submitLabel={`Decline ${noun}`}
      schema={declineInput}
      initial={{ reason: '' }}
      field={{ name: 'reason', label: 'Reason', hint: readerHint(org_name) }}
      send={(body) => decline(props.job, body).then(onDeclined)}
      done={`${number} declined`}
    />
  );
}

/** Why a planner must look again before cancelling. Other changes make no difference to that decision. */
function newsForCancelling(seen: Job, latest: Job): string | undefined {
  const hasNew = (cars: (job: Job) => { id: string }[]): boolean =>
    cars(latest).some(({ id }) => !cars(seen).some((car) => car.id === id));
  if (latest.status === 'cancelled') return undefined;
  if (latest.status === 'delivered') return `${latest.number} has been delivered meanwhile.`;
  if (hasNew(carsOnTheRoad))
    return `${latest.number} has been loaded meanwhile. Cancel again if you still want to.`;
  return hasNew(openCarsOf)
    ? `A car has been added to ${latest.number}. Cancel again to include it.`
    : undefined;
}

export function CancelSheet({ onClose, ...props }: JobSheetProps): ReactNode {
  const [job, setJob] = useState(props.job);
  const [{ edit }, saveUnlessConflict] = [useJobCalls(), useSaveUnlessConflict()];
  const warning = onTheRoad(job);
  const consequences = [
    isTrip(job) && `This cancels ${plural(openCarsOf(job).length, 'transport')}.`,
    job.carrier_name && `${job.carrier_name} is told.`,
  ];

  function findConflict(seen: Job, latest: Job): Error | null {
    setJob(latest);
    const news = newsForCancelling(seen, latest);
    return news ? new Error(`Not cancelled: ${news}`) : null;
  }

  return (
    <NoteSheet
      danger
      job={job}
      onClose={onClose}
      title={`Cancel this ${nounOf(job)}?`}
      submitLabel={`Cancel ${job.number}`}
      schema={transportPatch}
      initial={{ status: 'cancelled', reason: '' }}
      field={{ name: 'reason', label: 'Reason (optional)', hint: consequences.filter(Boolean).join(' ') }}
      send={(patch) => saveUnlessConflict(job, (sent) => edit(sent, patch), findConflict)}
      done={`${job.number} cancelled`}
    >
      {warning && <Notice message={`${warning}, and will show as never loaded.`} />}
    </NoteSheet>
  );
}
