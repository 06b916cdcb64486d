import type { Attention, BoardRow } from '@yardline/domain/planning';
import type { BoardQuery } from '@yardline/domain/transport-board';
import { api, pagedQuery } from '@/store/api';

export const { useBoardInfiniteQuery, useAttentionQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    board: pagedQuery<BoardRow, BoardQuery>(build, '/board', ['Transport']),
    attention: build.query<Attention, void>({ query: () => '/board/attention', providesTags: ['Transport'] }),
  }),
});
