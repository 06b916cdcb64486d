import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { failureOf } from '@/store/failure';
import { toast } from '@/store/toast';
import { problemHref } from '../handover/handover';
import { HandoverSheet } from '../handover/handover-sheet';
import { isTrip, leadCarOf, type Job, type ListedJob } from '../job';
import { stopHref } from '../stop/stop-link';
import { useJobCalls } from '../use-job-calls';
import { ConfirmSheet, DriverSheet, ReassignSheet, RescheduleSheet, ScheduleSheet } from './edit-sheets';
import { CancelSheet, CommentSheet, DeclineSheet, ResolveSheet } from './note-sheets';
import type { JobSheetProps } from './transport-summary';

const stepSheet = (handover: 'loading' | 'delivery') =>
  function StepSheet({ job, onClose }: JobSheetProps): ReactNode {
    return <HandoverSheet transport={leadCarOf(job)} handover={handover} onClose={onClose} />;
  };

const SHEETS = {
  schedule: ScheduleSheet,
  confirm: ConfirmSheet,
  reassign: ReassignSheet,
  reschedule: RescheduleSheet,
  set_driver: DriverSheet,
  load: stepSheet('loading'),
  deliver: stepSheet('delivery'),
  decline: DeclineSheet,
  cancel: CancelSheet,
  // These two, and reporting a problem, are for one transport.
  comment: CommentSheet,
  resolve_problem: ResolveSheet,
};
type SheetName = keyof typeof SHEETS;

export type ActionName = SheetName | 'report_problem';

export interface TransportActions {
  /** For a transport or a trip. A trip that comes without its cars is read first. */
  start: (action: ActionName, job: ListedJob | Job) => Promise<void>;
  /** The jobs with a call under way. */
  busyIds: string[];
  /** Render this once, outside any list: a recycled row would hand an open sheet to another job. */
  sheet: ReactNode;
}

export function useTransportActions(onDeclined?: () => void): TransportActions {
  const [open, setOpen] = useState<{ name: SheetName; job: Job }>();
  const [busyIds, setBusyIds] = useState<string[]>([]);
  const { read, edit, confirm } = useJobCalls();

  async function whileBusy({ id, number }: ListedJob, work: Promise<unknown>): Promise<void> {
    setBusyIds((ids) => [...ids, id]);
    try {
      await work;
    } catch (error) {
      const isStale = failureOf(error).code === 'stale_version';
      toast.error(isStale ? `${number} has just been changed. Check it, then try again.` : error);
    } finally {
      setBusyIds((ids) => ids.filter((other) => other !== id));
    }
  }

  async function start(action: ActionName, job: ListedJob | Job): Promise<void> {
    const inOneTap = (done: string, call: Promise<unknown>): Promise<void> =>
      whileBusy(
        job,
        call.then(() => toast.success(`${job.number} ${done}`)),
      );
    if (action === 'report_problem') return isTrip(job) ? undefined : router.push(problemHref(job));
    if (isTrip(job) && (action === 'load' || action === 'deliver'))
      return router.push(stopHref(job.id, action === 'load' ? 'loading' : 'delivery'));
    if (action === 'confirm' && !isTrip(job)) return inOneTap('confirmed', confirm(job, {}));
    if (action === 'schedule' && !job.flags.includes('no_carrier'))
      return inOneTap('scheduled', edit(job, { status: 'scheduled' }));
    if (!isTrip(job) || 'transports' in job) return setOpen({ name: action, job });
    return whileBusy(
      job,
      read(job).then((trip) => setOpen({ name: action, job: trip })),
    );
  }

  const OpenSheet = open && SHEETS[open.name];
  const sheet = OpenSheet && (
    <OpenSheet job={open.job} onClose={() => setOpen(undefined)} onDeclined={onDeclined} />
  );
  return { start, busyIds, sheet };
}
