import { tripOf, type Trip } from '@yardline/domain/trip';
import { readableData, type QueryResult } from '@/components/loaded';
import { useAfterQueue, useJobs } from '../use-jobs';
import { useTripQuery } from './api';

/** A trip as this device knows it: the server's last answer or the stored jobs, with its queued steps. */
export function useTrip(id: string): QueryResult<Trip> {
  const query = useTripQuery(id);
  const stored = useJobs().data?.items ?? [];
  const afterQueue = useAfterQueue();
  const answered = readableData(query)?.transports ?? [];
  const joined = stored.filter((job) => job.trip_id === id && !answered.some((car) => car.id === job.id));
  const [first, ...others] = [...answered, ...(answered.length === 0 || query.error ? joined : [])]
    .map((car) => stored.find((job) => job.id === car.id && job.version > car.version) ?? car)
    .map(afterQueue)
    .filter(({ trip_id }) => trip_id === id);
  return { ...query, currentData: first && tripOf([first, ...others]) };
}
