import type { Page } from '@yardline/domain/fields';
import type { Transport, TransportDetail } from '@yardline/domain/transport';
import type { BoardCounts, BoardQuery, RecentPlaces, TransportQuery } from '@yardline/domain/transport-board';
import type {
  Booking,
  BookingInput,
  BulkInput,
  BulkOutcome,
  CommentInput,
  ConfirmInput,
  DeclineInput,
  ResolutionInput,
  TransportPatch,
} from '@yardline/domain/transport-input';
import { api, pagedQuery, type Tag } from '@/store/api';

/** The calls under `/transports/:id/`, each with its body. */
interface PostBodies {
  confirm: ConfirmInput;
  decline: DeclineInput;
  comments: CommentInput;
  resolve: ResolutionInput;
}
type TransportPost = {
  [Path in keyof PostBodies]: { id: string; path: Path; body: PostBodies[Path] };
}[keyof PostBodies];

/** A step also changes the vehicle's status and location. */
export const AFFECTED: Tag[] = ['Transport', 'Activity', 'Vehicle', 'Search'];

export const {
  useTransportsInfiniteQuery,
  useTransportQuery,
  useLazyTransportQuery,
  useTransportCountsQuery,
  useRecentPlacesQuery,
  useLazyLastInspectionTimeQuery,
  useBookTransportsMutation,
  useEditTransportMutation,
  useEditTransportsMutation,
  usePostToTransportMutation,
  useDeleteTransportMutation,
  util: transportCache,
} = api.injectEndpoints({
  endpoints: (build) => ({
    transports: pagedQuery<Transport, Partial<TransportQuery>>(build, '/transports', ['Transport']),
    transport: build.query<TransportDetail, string>({
      query: (id) => `/transports/${encodeURIComponent(id)}`,
      providesTags: ['Transport', 'Photo'],
    }),
    transportCounts: build.query<BoardCounts, BoardQuery>({
      query: (params) => ({ url: '/transports/counts', params, quiet: true }),
      providesTags: ['Transport'],
    }),
    recentPlaces: build.query<RecentPlaces, void>({
      query: () => ({ url: '/transports/places', quiet: true }),
    }),
    lastInspectionTime: build.query<string | null, string>({
      // A step must not wait long for this on a poor link.
      query: (vehicle_id) => ({ url: '/inspections', params: { vehicle_id, limit: 1 }, timeout: 5000 }),
      transformResponse: ({ items }: Page<{ performed_at: string }>) => items[0]?.performed_at ?? null,
    }),
    bookTransports: build.mutation<Booking, BookingInput>({
      query: (body) => ({ url: '/transports/batch', method: 'POST', body }),
      invalidatesTags: AFFECTED,
    }),
    editTransport: build.mutation<TransportDetail, TransportPatch & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/transports/${id}`, method: 'PATCH', body }),
      invalidatesTags: AFFECTED,
    }),
    editTransports: build.mutation<BulkOutcome, BulkInput>({
      query: (body) => ({ url: '/transports/bulk', method: 'POST', body }),
      invalidatesTags: AFFECTED,
    }),
    postToTransport: build.mutation<unknown, TransportPost>({
      query: ({ id, path, body }) => ({
        url: `/transports/${id}/${path}`,
        method: 'POST',
        body,
        removes: path === 'decline',
      }),
      invalidatesTags: AFFECTED,
    }),
    deleteTransport: build.mutation<unknown, string>({
      query: (id) => ({ url: `/transports/${id}`, method: 'DELETE' }),
      invalidatesTags: AFFECTED,
    }),
  }),
});
