import type { RepairInput, VehicleCondition } from '@yardline/domain/vehicle-condition';
import { api, type Tag } from '@/store/api';

/** A repair changes how later handovers read, and what the next form lists as known. */
const AFFECTED: Tag[] = ['Inspection', 'Activity', 'Transport', 'Yard'];

export const { useConditionQuery, useMarkRepairedMutation, useTakeBackRepairMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    condition: build.query<VehicleCondition, string>({
      query: (vehicleId) => `/vehicles/${vehicleId}/condition`,
      providesTags: ['Inspection', 'Transport', 'Photo'],
    }),
    markRepaired: build.mutation<VehicleCondition, RepairInput & { vehicleId: string }>({
      query: ({ vehicleId, ...body }) => ({ url: `/vehicles/${vehicleId}/repairs`, method: 'POST', body }),
      invalidatesTags: AFFECTED,
    }),
    takeBackRepair: build.mutation<unknown, string>({
      query: (id) => ({ url: `/repairs/${id}`, method: 'DELETE' }),
      invalidatesTags: AFFECTED,
    }),
  }),
});
