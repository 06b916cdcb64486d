import {
  buildCreateApi,
  coreModule,
  reactHooksModule,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import type { Page } from '@yardline/domain/fields';
import { LIMITS } from '@yardline/domain/limits';
import { baseQuery } from './base-query';
import { inViewModule } from './in-view';

export const TAGS = [
  'Activity',
  'Appointment',
  'Connection',
  'Home',
  'Import',
  'Inspection',
  'Invoice',
  'Location',
  'Me',
  'Notification',
  'Order',
  'Organisation',
  'Photo',
  'Quote',
  'Search',
  'Share',
  'Stage',
  'Subscription',
  'Transport',
  'User',
  'Vehicle',
  'Yard',
] as const;
export type Tag = (typeof TAGS)[number];

const createApi = buildCreateApi(coreModule(), reactHooksModule(), inViewModule);

/** Each feature adds its calls with `api.injectEndpoints`. Tags follow the user's own writes, and the poll all others. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

type Cursor = string | null;

/** An endpoint for a list that answers `{items, next_cursor}`. Empty filters are left out of the call. */
export function pagedQuery<Item, Filters extends object, Answer extends Page<Item> = Page<Item>>(
  build: EndpointBuilder<typeof baseQuery, Tag, 'api'>,
  address: string | ((filters: Filters) => { url: string }),
  tags: Tag[],
): InfiniteQueryDefinition<Filters, Cursor, typeof baseQuery, Tag, Answer, 'api', unknown> {
  return build.infiniteQuery<Answer, Filters, Cursor>({
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next_cursor },
    query: ({ queryArg, pageParam }) => {
      if (typeof address !== 'string') return { ...address(queryArg), params: { cursor: pageParam } };
      const filters = Object.entries(queryArg).filter(([, value]) => value !== '');
      return { url: address, params: { ...Object.fromEntries(filters), cursor: pageParam } };
    },
    providesTags: tags,
  });
}

/** Every page of a short list, such as the choices of a picker. */
export function wholeList<Item, Filters extends object | void = void>(
  build: EndpointBuilder<typeof baseQuery, Tag, 'api'>,
  url: string,
  tag: Tag,
): QueryDefinition<Filters, typeof baseQuery, Tag, Item[], 'api', unknown> {
  return build.query<Item[], Filters>({
    queryFn: async (filters, _api, _options, call) => {
      const items: Item[] = [];
      let cursor: string | null = null;
      do {
        const { data, error } = await call({ url, params: { ...filters, limit: LIMITS.pageItems, cursor } });
        if (error) return { error };
        const page = data as Page<Item>;
        items.push(...page.items);
        cursor = page.next_cursor;
      } while (cursor);
      return { data: items };
    },
    providesTags: [tag],
  });
}

export function itemsOf<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
