import type {
  Location,
  LocationDependents,
  LocationInput,
  LocationPatch,
} from '@yardline/domain/organisation';
import { api, pagedQuery } from '@/store/api';

export const {
  useLocationsInfiniteQuery,
  useLazyLocationDependentsQuery,
  useAddLocationMutation,
  useEditLocationMutation,
  useDeleteLocationMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    locations: pagedQuery<Location, { q: string }>(build, '/locations', ['Location']),
    locationDependents: build.query<LocationDependents, string>({
      query: (id) => `/locations/${id}/dependents`,
    }),
    addLocation: build.mutation<Location, LocationInput>({
      query: (body) => ({ url: '/locations', method: 'POST', body }),
      invalidatesTags: ['Location'],
    }),
    editLocation: build.mutation<Location, LocationPatch & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/locations/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Location', 'Transport'],
    }),
    deleteLocation: build.mutation<unknown, string>({
      query: (id) => ({ url: `/locations/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Location', 'User', 'Me'],
    }),
  }),
});
