import { boardTripOf, type BoardRow } from '@yardline/domain/planning';
import type { Transport } from '@yardline/domain/transport';
import type { BoardQuery } from '@yardline/domain/transport-board';
import { byTrip } from '@yardline/domain/trip';
import { useMemo } from 'react';
import type { PagedResult } from '@/components/paged-list';
import { useDeviceList } from '@/features/yard/use-device-list';
import { useOnline } from '@/store/hooks';
import { useJobs } from '../use-jobs';
import { useBoardInfiniteQuery } from './api';

function rowsOf(jobs: Transport[]): BoardRow[] {
  return byTrip([...jobs].sort((a, b) => a.window_start.localeCompare(b.window_start))).map((cars) => {
    const [transport] = cars;
    return {
      id: transport.trip_id ?? transport.id,
      transport,
      trip: transport.trip_id ? boardTripOf(cars, () => true) : null,
    };
  });
}

/** The board's list. Offline, a list that was never loaded gives way to the jobs on the device. */
export function useBoardList(query: BoardQuery): { rows: PagedResult<BoardRow>; isFromDevice: boolean } {
  const answered = useBoardInfiniteQuery(query);
  const { data } = useJobs();
  const isFromDevice = !useOnline() && !answered.currentData && Boolean(data?.items.length);
  const onDevice = useDeviceList(
    useMemo(() => (isFromDevice ? rowsOf(data?.items ?? []) : []), [data, isFromDevice]),
  );
  return { rows: isFromDevice ? onDevice : answered, isFromDevice };
}
