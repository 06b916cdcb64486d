import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { api } from '@/store/api';
import { useMay, useProfile } from '@/store/hooks';
import { yardSnapshot } from '@/store/yard-snapshot';

// This query has no data. It makes the snapshot refresh when the cache would: on foreground, on a reconnect,
// and when one of its tags is invalidated.
const { useYardRefreshQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    yardRefresh: build.query<null, string>({
      queryFn: () => {
        void yardSnapshot.refresh();
        return { data: null };
      },
      providesTags: ['Yard', 'Vehicle', 'Transport', 'Inspection', 'Location'],
    }),
  }),
});

/** Keeps the yard on the device, for users who may inspect. */
export function useYardRunner(): void {
  const { id } = useProfile();
  const mayInspect = useMay('inspect');
  useEffect(() => (mayInspect ? yardSnapshot.open(id) : undefined), [id, mayInspect]);
  useYardRefreshQuery(mayInspect ? id : skipToken, { selectFromResult: () => ({}) });
}
