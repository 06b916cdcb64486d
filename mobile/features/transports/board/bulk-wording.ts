import { TRANSPORT_STATUS_LABELS } from '@yardline/domain/transport';
import { tripProgress } from '@yardline/domain/trip';
import type { TimeFormat } from '@/format/time';
import { joined } from '@/format/words';
import { isTrip, type ListedJob } from '../job';
import { whoDrives } from '../wording';
import type { BulkAction } from './bulk-actions';
import type { BulkResult } from './use-bulk-edit';

/** How a job stands before the change. */
export function stateInWords(job: ListedJob, format: TimeFormat): string {
  return joined(
    TRANSPORT_STATUS_LABELS[job.status],
    whoDrives(job),
    format.window(job.window_start, job.window_end),
  );
}

/** Whether the action did what its name says. Scheduling a scheduled job can only give it another carrier. */
export function isDone({ name }: BulkAction, { seen, changed }: BulkResult): boolean {
  return changed && (name !== 'schedule' || seen.status === 'requested');
}

function stepInWords(
  { name, done }: BulkAction,
  { latest, changed }: BulkResult,
  format: TimeFormat,
): string {
  const already = `Already ${done.toLowerCase()}`;
  if (isTrip(latest)) return joined(changed ? done : already, tripProgress(latest));
  const at = name === 'load' ? latest.loaded_at : latest.delivered_at;
  const when = at && format.dateTime(at);
  return changed ? joined(done, when) : `${joined(already, when)}. That time stays.`;
}

/** What happened to a job that was not refused. */
export function outcomeInWords(action: BulkAction, result: BulkResult, format: TimeFormat): string {
  const { latest, changed } = result;
  const driver = whoDrives(latest);
  const window = format.window(latest.window_start, latest.window_end);
  const hasNoCarrier = latest.flags.includes('no_carrier');
  switch (action.name) {
    case 'schedule':
      if (isDone(action, result))
        return joined(action.done, hasNoCarrier ? 'It still needs a carrier' : driver);
      if (changed) return joined('Was scheduled already, and is now reassigned', driver);
      return hasNoCarrier
        ? 'Not changed: it still needs a carrier. Use Reassign.'
        : joined('Already scheduled', driver);
    case 'reassign':
      if (!driver)
        return `${changed ? 'Taken from its carrier' : 'Not changed'}. Schedule it to use an own driver.`;
      return joined(changed ? action.done : 'Already assigned', driver);
    case 'reschedule':
      return joined(changed ? action.done : 'Already planned', window);
    case 'cancel':
      return changed ? action.done : 'Already cancelled';
    default:
      return stepInWords(action, result, format);
  }
}
