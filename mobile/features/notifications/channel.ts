import { systemNotices } from '@/platform/system-notices';
import { store } from '@/store/store';
import { notificationsApi } from './api';
import { createLocalPushChannel } from './push-channel';

/** The app's push channel. It reads the feed through the cache, which also keeps the unread badge current. */
export const channel = createLocalPushChannel({
  permission: systemNotices.permission,
  readFeed: () =>
    store
      .dispatch(
        notificationsApi.endpoints.unreadNotifications.initiate(undefined, {
          subscribe: false,
          forceRefetch: true,
        }),
      )
      .unwrap(),
});
