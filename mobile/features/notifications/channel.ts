import type { NotificationPage } from '@yardline/domain/notification';
import { systemNotices } from '@/platform/system-notices';
import { onPoll } from '@/store/poll';
import { store } from '@/store/store';
import { NOTIFICATION_LISTS, notificationsApi } from './api';
import { createLocalPushChannel } from './push-channel';

const unread = notificationsApi.endpoints.unreadNotifications;
const selectUnread = unread.select();

/** The feed passes through the cache, which also keeps the unread badge current. */
function watchFeed(_token: string, onPage: (page: NotificationPage) => void): () => void {
  // What an earlier run of the app left in the cache is no answer yet.
  let seen = selectUnread(store.getState()).fulfilledTimeStamp;
  let latest: NotificationPage | undefined;
  const stops = [
    store.subscribe(() => {
      const { data, fulfilledTimeStamp } = selectUnread(store.getState());
      if (!data || (fulfilledTimeStamp === seen && (!latest || data === latest))) return;
      [seen, latest] = [fulfilledTimeStamp, data];
      onPage(data);
    }),
    onPoll(({ notifications: value, reset }) => {
      if (!value) return;
      if (!reset) store.dispatch(notificationsApi.util.invalidateTags([NOTIFICATION_LISTS]));
      store.dispatch(
        notificationsApi.util.upsertQueryEntries([
          { endpointName: 'unreadNotifications', arg: undefined, value },
        ]),
      );
    }),
    store.dispatch(unread.initiate(undefined, { forceRefetch: true })).unsubscribe,
  ];
  return () => stops.forEach((stop) => stop());
}

/** The app's push channel. Its feed comes with the app's one poll: every 30 seconds, and on foreground. */
export const channel = createLocalPushChannel({ permission: systemNotices.permission, watchFeed });
