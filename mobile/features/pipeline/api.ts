import type { Page } from '@yardline/domain/fields';
import type { Stage, StageInput, StagePatch } from '@yardline/domain/stage';
import type { Vehicle, VehicleQuery } from '@yardline/domain/vehicle';
import { api, pagedQuery } from '@/store/api';

const COLUMN_PAGE = 20;

export const columnOf = (stage_id: string): Pick<VehicleQuery, 'stage_id' | 'sort' | 'limit'> => ({
  stage_id,
  sort: 'stage_changed_at',
  limit: COLUMN_PAGE,
});

const pipelineApi = api.injectEndpoints({
  endpoints: (build) => ({
    stages: build.query<Stage[], void>({
      query: () => '/stages',
      transformResponse: (page: Page<Stage>) => page.items,
      providesTags: ['Stage'],
    }),
    stageVehicles: pagedQuery<Vehicle, ReturnType<typeof columnOf>>(build, '/vehicles', ['Vehicle']),
    moveVehicle: build.mutation<Vehicle, { vehicle: Vehicle; stageId: string }>({
      query: ({ vehicle, stageId }) => ({
        url: `/vehicles/${vehicle.id}`,
        method: 'PATCH',
        body: { stage_id: stageId, from_stage_id: vehicle.stage_id },
      }),
      invalidatesTags: ['Vehicle', 'Stage', 'Activity'],
      // The card lands at once, and snaps back if the server refuses.
      async onQueryStarted({ vehicle, stageId }, { dispatch, queryFulfilled }): Promise<void> {
        const { updateQueryData } = pipelineApi.util;
        const moves = [
          dispatch(
            updateQueryData('stageVehicles', columnOf(vehicle.stage_id), ({ pages }) => {
              for (const page of pages) page.items = page.items.filter(({ id }) => id !== vehicle.id);
            }),
          ),
          dispatch(
            updateQueryData('stageVehicles', columnOf(stageId), ({ pages }) => {
              pages[0]?.items.unshift({ ...vehicle, stage_id: stageId });
            }),
          ),
        ];
        await queryFulfilled.catch(() => moves.forEach((move) => move.undo()));
      },
    }),
    addStage: build.mutation<Stage, StageInput>({
      query: (body) => ({ url: '/stages', method: 'POST', body }),
      invalidatesTags: ['Stage'],
    }),
    editStage: build.mutation<Stage, StagePatch & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/stages/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Stage'],
    }),
    deleteStage: build.mutation<unknown, string>({
      query: (id) => ({ url: `/stages/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Stage'],
    }),
  }),
});

export const {
  useStagesQuery,
  useStageVehiclesInfiniteQuery,
  useMoveVehicleMutation,
  useAddStageMutation,
  useEditStageMutation,
  useDeleteStageMutation,
} = pipelineApi;
