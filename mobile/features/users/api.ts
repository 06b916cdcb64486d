import type { InviteInput, Link, OpenInvite, User, UserPatch } from '@yardline/domain/account';
import { api, pagedQuery, wholeList } from '@/store/api';

export const {
  useUsersInfiniteQuery,
  useOpenInvitesQuery,
  useRevokeInviteMutation,
  useInviteUserMutation,
  useEditUserMutation,
  useResetLinkMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    users: pagedQuery<User, { q: string }>(build, '/users', ['User']),
    inviteUser: build.mutation<Link, InviteInput>({
      query: (body) => ({ url: '/invites', method: 'POST', body }),
      invalidatesTags: ['User'],
    }),
    openInvites: wholeList<OpenInvite, { q: string }>(build, '/invites', 'User'),
    revokeInvite: build.mutation<unknown, string>({
      query: (id) => ({ url: `/invites/${id}`, method: 'DELETE' }),
      invalidatesTags: ['User'],
    }),
    editUser: build.mutation<User, UserPatch & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/users/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['User', 'Me'],
    }),
    resetLink: build.mutation<Link, string>({
      query: (id) => ({ url: `/users/${id}/reset-link`, method: 'POST' }),
    }),
  }),
});
