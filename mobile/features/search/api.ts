import type { SearchResults } from '@yardline/domain/search-results';
import { api } from '@/store/api';

export const { useSearchEverythingQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    searchEverything: build.query<SearchResults, string>({
      query: (q) => ({ url: '/search', params: { q } }),
      providesTags: ['Search'],
    }),
  }),
});
