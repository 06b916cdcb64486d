import type { BookableQuery, Bookables, LookupInput } from '@yardline/domain/booking-choice';
import { api } from '@/store/api';

export const { useBookableQuery, useBookingCarsQuery, useLookUpCarsMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    bookable: build.query<Bookables, BookableQuery>({
      query: (params) => ({ url: '/vehicles/bookable', params }),
      providesTags: ['Vehicle'],
    }),
    /** The cars that a booking starts with. `openedAt` keeps it from an older answer, in which a booked car is free. */
    bookingCars: build.query<Bookables, LookupInput & { openedAt: number }>({
      query: ({ openedAt, ...body }) => ({ url: '/vehicles/lookup', method: 'POST', body }),
    }),
    /** The same call, for a pasted list and for the check before a save. */
    lookUpCars: build.mutation<Bookables, LookupInput>({
      query: (body) => ({ url: '/vehicles/lookup', method: 'POST', body }),
    }),
  }),
});
