import type { Transport } from '@yardline/domain/transport';
import type { TransportQuery } from '@yardline/domain/transport-board';
import { useMemo } from 'react';
import type { PagedResult } from '@/components/paged-list';
import { useDeviceList } from '@/features/yard/use-device-list';
import { useOnline } from '@/store/hooks';
import { useTransportsInfiniteQuery } from '../api';
import { useJobs } from '../use-jobs';

/** The board's list. Offline, a list that was never loaded gives way to the jobs on the device. */
export function useBoardList(query: Partial<TransportQuery>): {
  transports: PagedResult<Transport>;
  isFromDevice: boolean;
} {
  const answered = useTransportsInfiniteQuery(query);
  const { data } = useJobs();
  const onDevice = useDeviceList(
    useMemo(
      () => [...(data?.items ?? [])].sort((a, b) => a.window_start.localeCompare(b.window_start)),
      [data],
    ),
  );
  const isFromDevice = !useOnline() && !answered.currentData && Boolean(data?.items.length);
  return { transports: isFromDevice ? onDevice : answered, isFromDevice };
}
