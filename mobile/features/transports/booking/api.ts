import type { BookableQuery, Bookables, LookupInput } from '@yardline/domain/booking-choice';
import { api } from '@/store/api';

export const { useBookableQuery, useBookingCarsQuery, useLookUpCarsMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    bookable: build.query<Bookables, BookableQuery>({
      query: (params) => ({ url: '/vehicles/bookable', params }),
      providesTags: ['Vehicle'],
    }),
    /** The cars that a booking starts with. */
    bookingCars: build.query<Bookables, LookupInput>({
      query: (body) => ({ url: '/vehicles/lookup', method: 'POST', body }),
    }),
    /** The same call, for an answer that must not be an old one. */
    lookUpCars: build.mutation<Bookables, LookupInput>({
      query: (body) => ({ url: '/vehicles/lookup', method: 'POST', body }),
    }),
  }),
});
