import type {
  AcceptInviteInput,
  LoginInput,
  PasswordChange,
  Profile,
  ProfilePatch,
  SignIn,
} from '@yardline/domain/account';
import type { Organisation, OrganisationChoices, OrganisationPatch } from '@yardline/domain/organisation';
import { useEffect } from 'react';
import { api } from '@/store/api';
import { profileLoaded } from '@/store/auth';
import { useAppDispatch } from '@/store/hooks';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    login: build.mutation<SignIn, LoginInput>({
      query: (body) => ({ url: '/auth/login', method: 'POST', body }),
    }),
    acceptInvite: build.mutation<SignIn, AcceptInviteInput>({
      query: (body) => ({ url: '/auth/accept-invite', method: 'POST', body }),
    }),
    acceptConnection: build.mutation<unknown, string>({
      query: (token) => ({ url: '/connections/accept', method: 'POST', body: { token } }),
      invalidatesTags: ['Connection', 'Organisation'],
    }),
    me: build.query<Profile, void>({
      query: () => ({ url: '/me', quiet: true }),
      providesTags: ['Me'],
      extraOptions: { followsChanges: false },
    }),
    editProfile: build.mutation<Profile, ProfilePatch>({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      invalidatesTags: ['Me', 'User'],
    }),
    changePassword: build.mutation<unknown, PasswordChange>({
      query: (body) => ({ url: '/me/password', method: 'POST', body }),
    }),
    organisationChoices: build.query<OrganisationChoices, void>({ query: () => '/organisations/choices' }),
    editOrganisation: build.mutation<Organisation, OrganisationPatch & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/organisations/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Me', 'Organisation', 'Home', 'Transport', 'Order', 'Quote', 'Invoice'],
    }),
  }),
});

/** Keeps the stored profile in step with a change of role, locations or zone. */
export function useProfileRefresh(): void {
  const dispatch = useAppDispatch();
  const { data } = accountApi.useMeQuery();
  useEffect(() => {
    if (data) dispatch(profileLoaded(data));
  }, [data, dispatch]);
}
