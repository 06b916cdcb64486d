import type { Punctuality, PunctualityQuery, Week } from '@yardline/domain/planning';
import { api } from '@/store/api';

export const { useWeekQuery, usePunctualityQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    week: build.query<Week, string>({
      query: (from) => ({ url: '/transports/week', params: { from } }),
      providesTags: ['Transport'],
    }),
    punctuality: build.query<Punctuality, PunctualityQuery>({
      query: (params) => ({ url: '/transports/punctuality', params }),
      providesTags: ['Transport'],
    }),
  }),
});
