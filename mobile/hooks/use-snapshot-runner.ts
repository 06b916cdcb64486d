import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { api } from '@/store/api';
import { useProfile } from '@/store/hooks';
import { jobsSnapshot } from '@/store/jobs-snapshot';
import { onPoll } from '@/store/poll';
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

/** Keeps a snapshot on the device if the signed-in user has use for it, and removes it if not. */
export function useSnapshotRunner(name: Name, isWanted: boolean): void {
  const { id: userId, role } = useProfile();
  const snapshot = SNAPSHOTS[name];
  useEffect(() => (isWanted ? snapshot.open(userId) : void snapshot.remove()), [snapshot, userId, isWanted]);
  // A partner's screens show the jobs themselves. For the others, a snapshot is only there for the signal to fail.
  const isOnScreen = role === 'external';
  useEffect(
    () => onPoll((poll) => snapshot.follow(poll, isOnScreen || !poll.isQuick)),
    [snapshot, isOnScreen],
  );
  useSnapshotRefreshQuery(isWanted ? { name, userId } : skipToken, { selectFromResult: () => ({}) });
}
