import { HANDOVER_LABELS, type StepKind } from '@yardline/domain/handover';
import { plateOrVin } from '@yardline/domain/vehicle';
import { CancelledByUser, confirm } from '@/components/dialog';
import { actualTimeField, type ActualTime } from '@/features/handover/actual-time';
import type { SeenJob } from '@/features/handover/answers';
import { useYard } from '@/features/yard/use-yard';
import { useTimeFormat } from '@/hooks/use-time-format';
import type { RecordAnswers } from '@/outbox/records';
import { useOnline, useProfile } from '@/store/hooks';
import { serverNow } from '@/store/store';
import { toast } from '@/store/toast';
import { useLazyLastInspectionTimeQuery } from '../api';
import { stepAnswers, type Evidence } from './step-draft';

type Queue = (answers: RecordAnswers) => Promise<unknown>;
type QueueStep = (queue: Queue, job: SeenJob, time: ActualTime, evidence?: Evidence) => Promise<void>;

/** The chosen time, or undefined for now. It first asks about one that a later inspection would overrule. */
export function useStepTime(): (jobs: SeenJob[], time: ActualTime) => Promise<string | undefined> {
  const [{ role }, online, format, { yard }] = [useProfile(), useOnline(), useTimeFormat(), useYard()];
  const [readLastInspectionTime] = useLazyLastInspectionTimeQuery();

  async function lastInspected(vehicleId: string): Promise<string | null | undefined> {
    const onDevice = yard?.vehicles.find(({ id }) => id === vehicleId);
    if (onDevice) return onDevice.last_inspection?.performed_at;
    return online ? (await readLastInspectionTime(vehicleId)).data : undefined;
  }

  async function askIfOverruled({ vehicle }: SeenJob, at: string): Promise<void> {
    const inspected = await lastInspected(vehicle.id);
    if (!inspected || inspected <= at) return;
    const isRight = await confirm({
      title: `Is ${format.dateTime(at)} right?`,
      message: `${plateOrVin(vehicle)} was inspected after that (${format.dateTime(inspected)}), so it keeps the status and place that the inspection gave it.`,
      confirmLabel: 'It is right',
      cancelLabel: 'Correct it',
    });
    if (!isRight) throw new CancelledByUser();
  }

  return async (jobs, time) => {
    const at = actualTimeField.parse(time);
    if (!at || at >= serverNow().toISOString()) return undefined;
    if (role !== 'external') for (const job of jobs) await askIfOverruled(job, at);
    return at;
  };
}

/** Queues a loading or delivery. The message that it was taken comes later, with the server's answer. */
export function useQueueStep(handover: StepKind): QueueStep {
  const [online, stepTime] = [useOnline(), useStepTime()];
  return async (queue, job, time, evidence) => {
    await queue(stepAnswers(job, handover, { ...evidence, performed_at: await stepTime([job], time) }));
    if (!online)
      toast.info(
        `${HANDOVER_LABELS[handover]} of ${job.number} queued. It is sent when you are back online.`,
      );
  };
}
