import type { Filters } from '@yardline/domain/fields';
import type { Invoice, InvoiceInput, InvoicePatch, invoiceQuery } from '@yardline/domain/invoice';
import type { Order, OrderInput, OrderPatch, orderQuery } from '@yardline/domain/order';
import type { Quote, QuoteInput, QuotePatch, quoteQuery } from '@yardline/domain/quote';
import type { Share, ShareableType, ShareInput, shareQuery } from '@yardline/domain/share';
import { api, itemsOf, pagedQuery, type Tag } from '@/store/api';

type WithId<Patch> = Patch & { id: string };

const PATHS = { order: '/work-orders', quote: '/quotes', invoice: '/invoices', share: '/shares' } as const;
const pathOf = (type: keyof typeof PATHS, id: string): string => `${PATHS[type]}/${encodeURIComponent(id)}`;

/** A write to one of these records can change any of the others, and the vehicle's status. */
const invalidatesTags: Tag[] = [
  'Order',
  'Quote',
  'Invoice',
  'Share',
  'Activity',
  'Vehicle',
  'Notification',
  'Home',
  'Search',
];

export const {
  useOrdersInfiniteQuery,
  useOrderQuery,
  useAddOrderMutation,
  useEditOrderMutation,
  useQuotesInfiniteQuery,
  useQuoteQuery,
  useAddQuoteMutation,
  useDecideQuoteMutation,
  useInvoicesInfiniteQuery,
  useInvoiceQuery,
  useAddInvoiceMutation,
  useEditInvoiceMutation,
  useSharesInfiniteQuery,
  useAddShareMutation,
  useDeleteOrderRecordMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    orders: pagedQuery<Order, Filters<typeof orderQuery>>(build, PATHS.order, ['Order']),
    order: build.query<Order, string>({ query: (id) => pathOf('order', id), providesTags: ['Order'] }),
    addOrder: build.mutation<Order, OrderInput>({
      query: (body) => ({ url: PATHS.order, method: 'POST', body }),
      invalidatesTags,
    }),
    editOrder: build.mutation<Order, WithId<OrderPatch>>({
      query: ({ id, ...body }) => ({ url: pathOf('order', id), method: 'PATCH', body }),
      invalidatesTags,
    }),

    quotes: pagedQuery<Quote, Filters<typeof quoteQuery>>(build, PATHS.quote, ['Quote']),
    quote: build.query<Quote, string>({ query: (id) => pathOf('quote', id), providesTags: ['Quote'] }),
    addQuote: build.mutation<Quote, QuoteInput>({
      query: (body) => ({ url: PATHS.quote, method: 'POST', body }),
      invalidatesTags,
    }),
    decideQuote: build.mutation<Quote, WithId<QuotePatch>>({
      query: ({ id, ...body }) => ({ url: pathOf('quote', id), method: 'PATCH', body }),
      invalidatesTags,
    }),

    invoices: pagedQuery<Invoice, Filters<typeof invoiceQuery>>(build, PATHS.invoice, ['Invoice']),
    invoice: build.query<Invoice, string>({
      query: (id) => pathOf('invoice', id),
      providesTags: ['Invoice'],
    }),
    addInvoice: build.mutation<Invoice, InvoiceInput>({
      query: (body) => ({ url: PATHS.invoice, method: 'POST', body }),
      invalidatesTags,
    }),
    editInvoice: build.mutation<Invoice, WithId<InvoicePatch>>({
      query: ({ id, ...body }) => ({ url: pathOf('invoice', id), method: 'PATCH', body }),
      invalidatesTags,
    }),

    shares: pagedQuery<Share, Filters<typeof shareQuery>>(build, PATHS.share, ['Share']),
    addShare: build.mutation<Share, ShareInput>({
      query: (body) => ({ url: PATHS.share, method: 'POST', body }),
      invalidatesTags,
    }),

    deleteOrderRecord: build.mutation<unknown, { type: ShareableType | 'share'; id: string }>({
      query: ({ type, id }) => ({ url: pathOf(type, id), method: 'DELETE' }),
      invalidatesTags,
    }),
  }),
});

/** The order's approved quote, if it has one that the user may read. */
export function useApprovedQuote(order_id: string): Quote | undefined {
  return itemsOf(useQuotesInfiniteQuery({ order_id, status: 'approved' }).currentData)[0];
}
