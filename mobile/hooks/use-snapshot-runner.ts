import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { api } from '@/store/api';
import { useProfile } from '@/store/hooks';
import { jobsSnapshot } from '@/store/jobs-snapshot';
import { onPoll, type Poll } from '@/store/poll';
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
      extraOptions: { followsChanges: false },
    }),
  }),
});

const isRegular = ({ isQuick }: Poll): boolean => !isQuick;

/**
 * Keeps a snapshot on the device if the signed-in user has use for it, and removes it if not. A change is fetched at
 * the next poll that `isDue`, and a loss at once.
 */
export function useSnapshotRunner(name: Name, isWanted: boolean, isDue = isRegular): void {
  const { id: userId } = useProfile();
  const snapshot = SNAPSHOTS[name];
  useEffect(() => (isWanted ? snapshot.open(userId) : void snapshot.remove()), [snapshot, userId, isWanted]);
  useEffect(() => onPoll((poll) => snapshot.follow(poll, isDue(poll))), [snapshot, isDue]);
  useSnapshotRefreshQuery(isWanted ? { name, userId } : skipToken, { selectFromResult: () => ({}) });
}
