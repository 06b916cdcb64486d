import type { HomeCounts } from '@yardline/domain/home';
import { api } from '@/store/api';

export const { useHomeCountsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    homeCounts: build.query<HomeCounts, void>({
      query: () => '/home',
      providesTags: ['Home', 'Order', 'Quote', 'Transport'],
    }),
  }),
});
