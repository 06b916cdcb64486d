import { skipToken } from '@reduxjs/toolkit/query';
import { conditionSchema, type Condition } from '@yardline/domain/condition';
import { readableData } from '@/components/loaded';
import { useConditionQuery } from '@/features/condition/api';
import { usePendingItems } from '@/features/outbox/hooks';
import { useYard } from '@/features/yard/use-yard';
import { conditionAfterItem } from '@/outbox/effects';
import { useProfile } from '@/store/hooks';
import { useJobs } from '../use-jobs';

/** What is wrong with a car: by the yard, else by its job, else by the server. Undefined when none can tell. */
export function useKnownCondition(vehicleId: string, isNeeded: boolean): Condition | undefined {
  const inYard = useYard().yard?.vehicles.find(({ id }) => id === vehicleId);
  const job = useJobs().data?.items.find(({ vehicle_id }) => vehicle_id === vehicleId);
  const onDevice = (inYard ?? job)?.condition;
  const mayAsk = useProfile().role !== 'external';
  const answered = readableData(useConditionQuery(isNeeded && mayAsk && !onDevice ? vehicleId : skipToken));
  const pending = usePendingItems();
  if (onDevice || !answered) return onDevice;
  return pending.reduce(
    (before, item) => conditionAfterItem(before, vehicleId, item),
    conditionSchema.parse(answered),
  );
}
