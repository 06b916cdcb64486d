import type { Notification } from '@yardline/domain/notification';
import type { NotificationResponse } from 'expo-notifications';
import * as Notifications from './local-notifications';

export type NoticePermission = 'granted' | 'denied' | 'undetermined';

/** Notices that the app shows through the operating system. They are local: no push token is ever asked for. */
export interface SystemNotices {
  permission: () => Promise<NoticePermission>;
  askPermission: () => Promise<NoticePermission>;
  /** A browser wants the question to follow a tap; a phone may be asked at sign-in. */
  mayAskUnprompted: boolean;
  show: (notification: Notification) => Promise<void>;
  onOpen: (handler: (notification: Notification) => void) => () => void;
  clear: () => Promise<void>;
}

const CHANNEL = 'updates';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission, and shows notices, only once a channel exists. */
const ensureChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Updates',
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Android 13 and later say "denied" before they have ever asked. */
function permissionOf({
  status,
  canAskAgain,
}: {
  status: NoticePermission;
  canAskAgain: boolean;
}): NoticePermission {
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

export const systemNotices: SystemNotices = {
  mayAskUnprompted: true,
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async askPermission() {
    await ensureChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async show(notification) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: { title: 'Yardline', body: notification.text, data: notification },
      trigger: { channelId: CHANNEL },
    });
  },
  onOpen(handler) {
    function open({ notification }: NotificationResponse): void {
      // Otherwise the next sign-in would open it again.
      Notifications.clearLastNotificationResponse();
      handler(notification.request.content.data as Notification);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    // The tap that started the app came before anything could listen.
    const startedBy = Notifications.getLastNotificationResponse();
    if (startedBy) open(startedBy);
    return () => subscription.remove();
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
};
