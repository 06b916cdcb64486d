import type { DeclineInput } from '@yardline/domain/transport-input';
import type { Trip } from '@yardline/domain/trip';
import type { Drivers, TripConfirmInput, TripInput, TripPatch } from '@yardline/domain/trip-input';
import { api } from '@/store/api';
import { AFFECTED } from '../api';

export const {
  useTripQuery,
  useLazyTripQuery,
  useDriversQuery,
  useAddTripMutation,
  useEditTripMutation,
  useConfirmTripMutation,
  useDeclineTripMutation,
  util: tripCache,
} = api.injectEndpoints({
  endpoints: (build) => ({
    trip: build.query<Trip, string>({
      query: (id) => `/trips/${encodeURIComponent(id)}`,
      providesTags: ['Transport'],
    }),
    drivers: build.query<Drivers['items'], void>({
      query: () => ({ url: '/drivers', quiet: true }),
      transformResponse: ({ items }: Drivers) => items,
      providesTags: ['User'],
    }),
    addTrip: build.mutation<Trip, TripInput>({
      query: (body) => ({ url: '/trips', method: 'POST', body }),
      invalidatesTags: AFFECTED,
    }),
    editTrip: build.mutation<Trip, TripPatch & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/trips/${id}`, method: 'PATCH', body }),
      invalidatesTags: AFFECTED,
    }),
    confirmTrip: build.mutation<Trip, TripConfirmInput & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/trips/${id}/confirm`, method: 'POST', body }),
      invalidatesTags: AFFECTED,
    }),
    declineTrip: build.mutation<unknown, DeclineInput & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/trips/${id}/decline`, method: 'POST', body, removes: true }),
      invalidatesTags: AFFECTED,
    }),
  }),
});
