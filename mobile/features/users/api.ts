import type { InviteInput, Link, User, UserPatch } from '@yardline/domain/account';
import { api, pagedQuery } from '@/store/api';

export const { useUsersInfiniteQuery, useInviteUserMutation, useEditUserMutation, useResetLinkMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      users: pagedQuery<User, { q: string }>(build, '/users', ['User']),
      inviteUser: build.mutation<Link, InviteInput>({
        query: (body) => ({ url: '/invites', method: 'POST', body }),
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
