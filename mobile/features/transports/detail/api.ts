import type { TransportDetail } from '@yardline/domain/transport';
import type { TransportHandovers } from '@yardline/domain/transport-handovers';
import type { SettlementInput, UndoInput } from '@yardline/domain/transport-input';
import { api, type Tag } from '@/store/api';

const AFFECTED: Tag[] = ['Transport', 'Activity', 'Vehicle', 'Inspection', 'Search', 'Yard'];

export const { useHandoversQuery, useUndoStepMutation, useSettleMutation, useWithdrawMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      handovers: build.query<TransportHandovers, string>({
        query: (id) => `/transports/${encodeURIComponent(id)}/handovers`,
        providesTags: ['Transport', 'Photo', 'Inspection'],
      }),
      undoStep: build.mutation<TransportDetail, { id: string; body: UndoInput }>({
        query: ({ id, body }) => ({ url: `/transports/${id}/undo`, method: 'POST', body }),
        invalidatesTags: AFFECTED,
      }),
      settle: build.mutation<TransportDetail, SettlementInput & { id: string }>({
        query: ({ id, ...body }) => ({ url: `/transports/${id}/settle`, method: 'POST', body }),
        invalidatesTags: AFFECTED,
      }),
      withdraw: build.mutation<TransportDetail, { id: string; reason: string }>({
        query: ({ id, ...body }) => ({ url: `/handovers/${id}/withdraw`, method: 'POST', body }),
        invalidatesTags: AFFECTED,
      }),
    }),
  });
