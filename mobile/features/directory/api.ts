import type { User } from '@yardline/domain/account';
import type { Page } from '@yardline/domain/fields';
import { LIMITS } from '@yardline/domain/limits';
import type { Location, Organisation } from '@yardline/domain/organisation';
import type { EndpointBuilder, QueryDefinition } from '@reduxjs/toolkit/query';
import { api, type Tag } from '@/store/api';
import type { baseQuery } from '@/store/base-query';
import { useProfile } from '@/store/hooks';

/** Every page of a short list, for the choices of a picker. */
function wholeList<Item>(
  build: EndpointBuilder<typeof baseQuery, Tag, 'api'>,
  url: string,
  tag: Tag,
): QueryDefinition<void, typeof baseQuery, Tag, Item[], 'api', unknown> {
  return build.query<Item[], void>({
    queryFn: async (_arg, _api, _options, call) => {
      const items: Item[] = [];
      let cursor: string | null = null;
      do {
        const { data, error } = await call({ url, params: { limit: LIMITS.pageItems, cursor } });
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

const directoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    allLocations: wholeList<Location>(build, '/locations', 'Location'),
    allOrganisations: wholeList<Organisation>(build, '/organisations', 'Organisation'),
    allUsers: wholeList<User>(build, '/users', 'User'),
  }),
});

/** The organisation's locations. Partners have none. */
export function useLocations(): Location[] {
  const skip = useProfile().role === 'external';
  return directoryApi.useAllLocationsQuery(undefined, { skip }).data ?? [];
}

/** The other organisations that the user's own has an active connection with. */
export function usePartners(): Organisation[] {
  const { org_id } = useProfile();
  return directoryApi.useAllOrganisationsQuery().data?.filter(({ id }) => id !== org_id) ?? [];
}

/** The active users of the user's own organisation. */
export function useColleagues(): User[] {
  return directoryApi.useAllUsersQuery().data?.filter(({ active }) => active) ?? [];
}
