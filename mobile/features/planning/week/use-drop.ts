import { changesAnything, consequencesOf, mayMoveTo, type WeekMove } from '@yardline/domain/week-plan';
import { useState } from 'react';
import { CancelledByUser, confirmOrStop } from '@/components/dialog';
import { useTimeFormat } from '@/hooks/use-time-format';
import { toast } from '@/store/toast';
import { targetInWords, useMoveJob } from './use-move-job';
import { nameOf } from './week-jobs';

interface Drops {
  drop: (move: WeekMove) => Promise<void>;
  /** The moves that were not refused. Each holds until the week has a newer version of its job. */
  pending: WeekMove[];
}

/** Saves a job's drag to another cell, after a question if somebody loses by it. */
export function useDrop(today: string): Drops {
  const [pending, setPending] = useState<WeekMove[]>([]);
  const moveJob = useMoveJob();
  const format = useTimeFormat();

  async function drop(move: WeekMove): Promise<void> {
    const { job, lane } = move;
    if (
      !changesAnything(move) ||
      pending.some((other) => other.job.id === job.id && other.job.version === job.version)
    )
      return;
    if (!mayMoveTo(job, lane))
      return toast.info(`${nameOf(job)} is scheduled, so it needs a carrier or an own driver.`);
    setPending((before) => [...before.filter((other) => other.job.id !== job.id), move]);
    try {
      const message = consequencesOf(move, today).join(' ');
      if (message)
        await confirmOrStop({
          title: `Move ${nameOf(job)} to ${targetInWords(move, format)}?`,
          message,
          confirmLabel: 'Move',
        });
      await moveJob(move);
    } catch (error) {
      setPending((before) => before.filter((other) => other !== move));
      if (!(error instanceof CancelledByUser)) toast.error(error);
    }
  }

  return { drop, pending };
}
