import type { TransportDetail } from '@yardline/domain/transport';
import type { QueryResult } from '@/components/loaded';
import { useTransportQuery } from './api';

/** A transport as this device knows it. */
export function useTransport(id: string): QueryResult<TransportDetail> {
  return useTransportQuery(id);
}
