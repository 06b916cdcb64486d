import type {
  Connection,
  ConnectionInput,
  InvitedConnection,
  PartnerType,
} from '@yardline/domain/organisation';
import { api, pagedQuery } from '@/store/api';

export const { useConnectionsInfiniteQuery, useInvitePartnerMutation, useRevokeConnectionMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      connections: pagedQuery<Connection, { q: string; type?: PartnerType; current: true }>(
        build,
        '/connections',
        ['Connection'],
      ),
      invitePartner: build.mutation<InvitedConnection, ConnectionInput>({
        query: (body) => ({ url: '/connections', method: 'POST', body }),
        invalidatesTags: ['Connection'],
      }),
      revokeConnection: build.mutation<Connection, string>({
        query: (id) => ({ url: `/connections/${id}`, method: 'PATCH', body: { status: 'revoked' } }),
        invalidatesTags: ['Connection', 'Organisation', 'Transport', 'Order'],
      }),
    }),
  });
