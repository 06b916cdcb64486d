import type { TargetType } from '@yardline/domain/activity';
import type { Notification } from '@yardline/domain/notification';
import { router } from 'expo-router';
import { hrefOf } from '@/constants/links';
import { store } from '@/store/store';
import { notificationsApi } from './api';

/** An appointment is shown in a tab, which must not be stacked a second time. */
function openRecord(type: TargetType, id: string): void {
  if (type === 'appointment' && router.canDismiss()) router.dismissAll();
  router[type === 'appointment' ? 'navigate' : 'push'](hrefOf(type, id));
}

export function openNotification({ id, read_at, target_type, target_id }: Notification): void {
  if (!read_at) void store.dispatch(notificationsApi.endpoints.markRead.initiate({ ids: [id] }));
  if (target_type && target_id) openRecord(target_type, target_id);
}

/** From a toast or a system notice. One that has no record leads to the list, where it can be read in full. */
export function openAnnounced(notification: Notification): void {
  if (notification.target_id) openNotification(notification);
  else router.push('/notifications');
}
