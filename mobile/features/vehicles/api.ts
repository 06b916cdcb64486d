import type { Photo } from '@yardline/domain/photo';
import type { Vehicle, VehicleInput, VehiclePatch, VehicleQuery } from '@yardline/domain/vehicle';
import { api, pagedQuery, type Tag } from '@/store/api';

export type VehicleFilters = Partial<VehicleQuery>;

/** Transports, orders and search results all show a vehicle's name. */
const SHOWING_VEHICLES: Tag[] = ['Vehicle', 'Activity', 'Stage', 'Transport', 'Order', 'Search'];

export const {
  useVehiclesInfiniteQuery,
  useVehicleQuery,
  useVehiclePhotosInfiniteQuery,
  useVehicleMakesQuery,
  useAddVehicleMutation,
  useEditVehicleMutation,
  useDeleteVehicleMutation,
  useRestoreVehicleMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    vehicles: pagedQuery<Vehicle, VehicleFilters>(build, '/vehicles', ['Vehicle']),
    vehicle: build.query<Vehicle, string>({
      query: (id) => ({ url: `/vehicles/${encodeURIComponent(id)}`, params: { deleted: true } }),
      providesTags: ['Vehicle'],
    }),
    vehiclePhotos: pagedQuery<Photo, { vehicleId: string }>(
      build,
      ({ vehicleId }) => ({ url: `/vehicles/${vehicleId}/photos` }),
      ['Photo', 'Inspection'],
    ),
    vehicleMakes: build.query<{ makes: string[] }, void>({
      query: () => '/vehicles/makes',
      providesTags: ['Vehicle'],
    }),
    addVehicle: build.mutation<Vehicle, VehicleInput>({
      query: (body) => ({ url: '/vehicles', method: 'POST', body }),
      invalidatesTags: SHOWING_VEHICLES,
    }),
    editVehicle: build.mutation<Vehicle, VehiclePatch & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/vehicles/${id}`, method: 'PATCH', body }),
      invalidatesTags: SHOWING_VEHICLES,
    }),
    deleteVehicle: build.mutation<unknown, string>({
      query: (id) => ({ url: `/vehicles/${id}`, method: 'DELETE' }),
      invalidatesTags: SHOWING_VEHICLES,
    }),
    restoreVehicle: build.mutation<Vehicle, string>({
      query: (id) => ({ url: `/vehicles/${id}/restore`, method: 'POST' }),
      invalidatesTags: SHOWING_VEHICLES,
    }),
  }),
});
