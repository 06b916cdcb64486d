import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { api } from '@/store/api';
import { useMay, useProfile } from '@/store/hooks';
import { yardSnapshot } from '@/store/yard-snapshot';

// It holds no data: it lends the snapshot the cache's reasons to refetch (foreground, reconnect, tags).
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

/** Keeps the yard on the device of those who inspect. */
export function useYardRunner(): void {
  const { id } = useProfile();
  const mayInspect = useMay('inspect');
  useEffect(() => (mayInspect ? yardSnapshot.open(id) : undefined), [id, mayInspect]);
  useYardRefreshQuery(mayInspect ? id : skipToken, { selectFromResult: () => ({}) });
}
