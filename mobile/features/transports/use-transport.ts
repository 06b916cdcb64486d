import type { TransportDetail } from '@yardline/domain/transport';
import { readableData, type QueryResult } from '@/components/loaded';
import { useTransportQuery } from './api';
import { useAfterQueue, useJobs } from './use-jobs';

/** A transport as this device knows it: the server's last answer or the stored job, with its queued steps. */
export function useTransport(id: string): QueryResult<TransportDetail> {
  const query = useTransportQuery(id);
  const job = useJobs().data?.items.find((stored) => stored.id === id);
  const afterQueue = useAfterQueue();
  const answered = readableData(query);
  const newest = job && (!answered || job.version > answered.version) ? job : answered;
  return { ...query, currentData: newest && afterQueue(newest) };
}
