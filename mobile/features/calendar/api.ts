import type { Appointment, AppointmentInput, AppointmentPatch } from '@yardline/domain/appointment';
import { api, wholeList } from '@/store/api';

export const {
  useAppointmentsQuery,
  useLazyAppointmentQuery,
  useAddAppointmentMutation,
  useEditAppointmentMutation,
  useDeleteAppointmentMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    appointments: wholeList<Appointment, { from: string; to: string }>(build, '/appointments', 'Appointment'),
    appointment: build.query<Appointment, string>({
      query: (id) => `/appointments/${encodeURIComponent(id)}`,
    }),
    addAppointment: build.mutation<Appointment, AppointmentInput>({
      query: (body) => ({ url: '/appointments', method: 'POST', body }),
      invalidatesTags: ['Appointment'],
    }),
    editAppointment: build.mutation<Appointment, AppointmentPatch & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/appointments/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Appointment'],
    }),
    deleteAppointment: build.mutation<unknown, string>({
      query: (id) => ({ url: `/appointments/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Appointment'],
    }),
  }),
});
