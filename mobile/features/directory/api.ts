import type { User } from '@yardline/domain/account';
import type { Location, Organisation } from '@yardline/domain/organisation';
import { api, wholeList } from '@/store/api';
import { useProfile } from '@/store/hooks';

/** The poll says when people and places have changed, which is seldom. */
const extraOptions = { followsChanges: false } as const;

const directoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    allLocations: { ...wholeList<Location>(build, '/locations', 'Location'), extraOptions },
    allOrganisations: { ...wholeList<Organisation>(build, '/organisations', 'Organisation'), extraOptions },
    allUsers: { ...wholeList<User>(build, '/users', 'User'), extraOptions },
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
