import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { api } from '@/store/api';
import { useProfile } from '@/store/hooks';
import { jobsSnapshot } from '@/store/jobs-snapshot';
import { yardSnapshot } from '@/store/yard-snapshot';

const SNAPSHOTS = { yard: yardSnapshot, jobs: jobsSnapshot };
type Name = keyof typeof SNAPSHOTS;

// This query has no data. It makes a snapshot refresh when the cache would: on foreground, on a reconnect,
// and when one of its tags is invalidated.
const { useSnapshotRefreshQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    snapshotRefresh: build.query<null, { name: Name; userId: string }>({
      queryFn: ({ name }) => {
        void SNAPSHOTS[name].refresh();
        return { data: null };
      },
      providesTags: ['Yard', 'Vehicle', 'Transport', 'Inspection', 'Location'],
    }),
  }),
});

/** Keeps a snapshot on the device, if the signed-in user has use for it. */
export function useSnapshotRunner(name: Name, isWanted: boolean): void {
  const userId = useProfile().id;
  useEffect(() => (isWanted ? SNAPSHOTS[name].open(userId) : undefined), [name, userId, isWanted]);
  useSnapshotRefreshQuery(isWanted ? { name, userId } : skipToken, { selectFromResult: () => ({}) });
}
