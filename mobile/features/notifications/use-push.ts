import type { Notification } from '@yardline/domain/notification';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { systemNotices } from '@/platform/system-notices';
import { api, type Tag } from '@/store/api';
import { useProfile } from '@/store/hooks';
import { poll } from '@/store/poll';
import { store } from '@/store/store';
import { toast } from '@/store/toast';
import { notificationsApi } from './api';
import { openNotification } from './open-notification';
import { createLocalPushChannel, POLL_MS } from './push-channel';

const REFRESHED_BY_A_MESSAGE: Tag[] = [
  'Notification',
  'Vehicle',
  'Inspection',
  'Photo',
  'Transport',
  'Order',
  'Quote',
  'Invoice',
  'Activity',
];
/** A burst, as from a booking of fifty vehicles, gets a few notices; the list has them all. */
const NOTICES_PER_BURST = 3;

const channel = createLocalPushChannel({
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

const burst: Notification[] = [];

async function announce(message: Notification): Promise<void> {
  if (burst.push(message) > 1) return;
  const permitted = (await channel.permission().catch(() => 'denied')) === 'granted';
  const messages = burst.splice(0);
  store.dispatch(api.util.invalidateTags(REFRESHED_BY_A_MESSAGE));
  const showInApp = (): void =>
    toast.info(messages.length === 1 ? message.text : `${messages.length} new notifications`);
  if (permitted)
    await Promise.all(messages.slice(-NOTICES_PER_BURST).map(systemNotices.show)).catch(showInApp);
  else showInApp();
}

function refreshVisible(): void {
  if (AppState.currentState !== 'background' && store.getState().serverLink.online) poll();
}

async function askOnce(): Promise<void> {
  if (systemNotices.mayAskUnprompted && (await channel.permission()) === 'undetermined')
    await systemNotices.askPermission();
}

/** Receives the signed-in user's notifications, and keeps what is on screen current. */
export function usePush(): void {
  const { id } = useProfile();
  useEffect(() => {
    void askOnce();
    const stops = [channel.onMessage(announce), channel.register(id), systemNotices.onOpen(openNotification)];
    const timer = setInterval(refreshVisible, POLL_MS);
    return () => {
      stops.forEach((stop) => stop());
      clearInterval(timer);
      void systemNotices.clear();
    };
  }, [id]);
}
