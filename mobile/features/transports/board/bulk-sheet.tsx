import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useAction } from '@/hooks/use-action';
import { useTimeFormat } from '@/hooks/use-time-format';
import { failureOf } from '@/store/failure';
import type { ListedJob } from '../job';
import type { BulkAction } from './bulk-actions';
import { useBulkFields } from './bulk-fields';
import { isDone, outcomeInWords } from './bulk-wording';
import { JobLine } from './job-line';
import { useBulkEdit, type BulkResult } from './use-bulk-edit';
import { jobsInWords } from './use-selection';

export interface JobsSheetProps {
  jobs: ListedJob[];
  /** Gets the jobs that were refused, or nothing if the change was never sent. */
  onClose: (refused?: ListedJob[]) => void;
}

const isWarned = ({ error }: BulkResult): boolean =>
  Boolean(error) && failureOf(error).code === 'confirmation_required';

function Outcome({ action, result }: { action: BulkAction; result: BulkResult }): ReactNode {
  const format = useTimeFormat(result.latest.timezone);
  if (result.error)
    return (
      <Notice tone={isWarned(result) ? 'warning' : 'danger'} message={failureOf(result.error).message} />
    );
  const message = outcomeInWords(action, result, format);
  return isDone(action, result) ? (
    <Notice tone="success" icon="checkmark-circle" message={message} />
  ) : (
    <Notice tone="neutral" icon="information-circle" message={message} />
  );
}

/** Asks for the details of a change to several jobs, then shows the result for each. */
export function BulkSheet({
  action,
  jobs: selected,
  onClose,
}: JobsSheetProps & { action: BulkAction }): ReactNode {
  // Keeps the versions that the user saw. The board behind the sheet goes on refreshing.
  const [jobs] = useState(selected);
  const editAll = useBulkEdit();
  const { fields, read } = useBulkFields(action, jobs);
  const [failure, setFailure] = useState<string>();
  const [results, setResults] = useState<BulkResult[]>([]);
  const isSent = results.length > 0;
  const warned = results.filter(isWarned).map(({ latest }) => latest);

  const [send, sending] = useAction(
    async () => {
      setFailure(undefined);
      const change = read();
      if (!change) return;
      const answers = await (isSent ? editAll(warned, { ...change, confirm: true }) : editAll(jobs, change));
      setResults([...results.filter((result) => !isWarned(result)), ...answers]);
    },
    (refusal) => setFailure(failureOf(refusal).message),
  );

  const refused = results.filter(({ error }) => error);
  const done = results.filter((result) => isDone(action, result));
  const others = results.filter((result) => !refused.includes(result) && !done.includes(result));
  const close = (): void => onClose(isSent ? refused.map(({ latest }) => latest) : undefined);
  const request = `${action.label} ${jobsInWords(isSent ? warned : jobs)}`;

  return (
    <Sheet
      title={isSent ? `${action.done} ${done.length} of ${jobs.length}` : request}
      onClose={close}
      footer={
        <>
          {failure && <Notice tone="danger" message={failure} />}
          {(!isSent || warned.length > 0) && (
            <Button
              needsConnection
              variant={isSent ? 'outlined' : 'filled'}
              danger={action.name === 'cancel'}
              label={isSent ? `${request} anyway` : request}
              busy={sending}
              onPress={send}
            />
          )}
          {isSent && <Button label="Done" onPress={close} />}
        </>
      }
    >
      {!isSent && fields}
      {!isSent && jobs.map((job) => <JobLine key={job.id} job={job} />)}
      {[...refused, ...others, ...done].map((result) => (
        <JobLine key={result.latest.id} job={result.latest}>
          <Outcome action={action} result={result} />
        </JobLine>
      ))}
    </Sheet>
  );
}
