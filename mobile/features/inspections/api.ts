import type { Inspection, MoveInput } from '@yardline/domain/inspection';
import { api, pagedQuery, type Tag } from '@/store/api';

const AFFECTED: Tag[] = ['Inspection', 'Vehicle', 'Photo', 'Activity', 'Transport', 'Search', 'Yard'];

export const {
  useInspectionsInfiniteQuery,
  useInspectionQuery,
  useLazyInspectionQuery,
  useMoveInspectionMutation,
  useDeleteInspectionMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    inspections: pagedQuery<Inspection, { vehicle_id: string; limit: number }>(build, '/inspections', [
      'Inspection',
    ]),
    inspection: build.query<Inspection, string>({
      query: (id) => `/inspections/${encodeURIComponent(id)}`,
      providesTags: ['Inspection', 'Photo'],
    }),
    moveInspection: build.mutation<Inspection, MoveInput & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/inspections/${id}/move`, method: 'POST', body }),
      invalidatesTags: AFFECTED,
    }),
    deleteInspection: build.mutation<unknown, { id: string; undo_pickup?: boolean }>({
      query: ({ id, ...params }) => ({ url: `/inspections/${id}`, method: 'DELETE', params }),
      invalidatesTags: AFFECTED,
    }),
  }),
});
