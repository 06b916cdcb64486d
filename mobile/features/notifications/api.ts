import type { Page } from '@yardline/domain/fields';
import type {
  Notification,
  NotificationPage,
  Subscription,
  SubscriptionInput,
} from '@yardline/domain/notification';
import { api, pagedQuery } from '@/store/api';

/** The poll says when these have changed. */
export const NOTIFICATION_LISTS = { type: 'Notification', id: 'lists' } as const;

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: {
      ...pagedQuery<Notification, { limit?: number }>(build, '/notifications', []),
      providesTags: [NOTIFICATION_LISTS],
      extraOptions: { followsChanges: false },
    },
    unreadNotifications: build.query<NotificationPage, void>({
      query: () => ({ url: '/notifications', params: { unread: true }, quiet: true }),
      providesTags: ['Notification'],
      extraOptions: { followsChanges: false },
    }),
    markRead: build.mutation<unknown, { ids?: string[] }>({
      query: (body) => ({ url: '/notifications/read', method: 'POST', body }),
      invalidatesTags: ['Notification'],
    }),
    subscriptions: build.query<Page<Subscription>, SubscriptionInput>({
      query: (params) => ({ url: '/subscriptions', params }),
      providesTags: ['Subscription'],
    }),
    subscribe: build.mutation<Subscription, SubscriptionInput>({
      query: (body) => ({ url: '/subscriptions', method: 'POST', body }),
    }),
    unsubscribe: build.mutation<unknown, string>({
      query: (id) => ({ url: `/subscriptions/${id}`, method: 'DELETE' }),
    }),
  }),
});
