import type { Inspection } from '@yardline/domain/inspection';
import { api, pagedQuery } from '@/store/api';

export const { useInspectionsInfiniteQuery, useInspectionQuery, useDeleteInspectionMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      inspections: pagedQuery<Inspection, { vehicle_id: string; limit: number }>(build, '/inspections', [
        'Inspection',
      ]),
      inspection: build.query<Inspection, string>({
        query: (id) => `/inspections/${encodeURIComponent(id)}`,
        providesTags: ['Inspection'],
      }),
      deleteInspection: build.mutation<unknown, string>({
        query: (id) => ({ url: `/inspections/${id}`, method: 'DELETE' }),
        invalidatesTags: ['Inspection', 'Vehicle', 'Photo', 'Activity', 'Transport', 'Search'],
      }),
    }),
  });
