import { changesAnything, laneOf, patchOf, type WeekMove } from '@yardline/domain/week-plan';
import { withConfirmation } from '@/components/dialog';
import { useEditTransportMutation } from '@/features/transports/api';
import { useEditTripMutation } from '@/features/transports/trip/api';
import type { TimeFormat } from '@/format/time';
import { useTimeFormat } from '@/hooks/use-time-format';
import { failureOf } from '@/store/failure';
import { toast } from '@/store/toast';
import { nameOf } from './week-jobs';

/** What the move changes, as in "Fri 15 Jan, Delta Haul". */
export function targetInWords({ job, day, lane }: WeekMove, format: TimeFormat): string {
  return [day !== job.day && format.day(day), lane.key !== laneOf(job).key && lane.name]
    .filter(Boolean)
    .join(', ');
}

/** Rejects unless the job was moved. One that has changed since it was shown is left alone. */
export function useMoveJob(): (move: WeekMove) => Promise<void> {
  const [editTransport] = useEditTransportMutation();
  const [editTrip] = useEditTripMutation();
  const format = useTimeFormat();

  return async (move) => {
    const { job } = move;
    if (!changesAnything(move)) throw new Error('Choose another day or carrier.');
    const send = (confirm?: true): Promise<{ version: number }> =>
      (job.vehicle ? editTransport : editTrip)({
        ...patchOf(move),
        id: job.id,
        version: job.version,
        confirm,
      }).unwrap();
    const saved = await withConfirmation(send, 'Move anyway').catch((error: unknown) => {
      const isStale = failureOf(error).code === 'stale_version';
      throw isStale ? new Error(`${nameOf(job)} has just been changed. Check it, then try again.`) : error;
    });
    // A trip shows on the day of its first car, and only those that are still open can move.
    if (saved.version === job.version)
      throw new Error(`The open cars of ${nameOf(job)} start on that day already.`);
    toast.success(`${nameOf(job)} moved to ${targetInWords(move, format)}`);
  };
}
