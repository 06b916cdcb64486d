import type { NoticePermission, SystemNotices } from './system-notices';

const PERMISSIONS: Record<NotificationPermission, NoticePermission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'undetermined',
};

const supported = 'Notification' in window;
const shown = new Set<Notification>();
const openHandlers = new Set<Parameters<SystemNotices['onOpen']>[0]>();

export const systemNotices: SystemNotices = {
  mayAskUnprompted: false,
  permission: async () => (supported ? PERMISSIONS[Notification.permission] : 'denied'),
  askPermission: async () => (supported ? PERMISSIONS[await Notification.requestPermission()] : 'denied'),
  async show(notification) {
    // The tag keeps two tabs from showing one notice twice.
    const notice = new Notification('Yardline', { body: notification.text, tag: notification.id });
    shown.add(notice);
    notice.onclose = () => shown.delete(notice);
    notice.onclick = () => {
      window.focus();
      openHandlers.forEach((handler) => handler(notification));
    };
  },
  onOpen(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },
  clear: async () => shown.forEach((notice) => notice.close()),
};
