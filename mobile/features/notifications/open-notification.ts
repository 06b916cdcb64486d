import type { Notification } from '@yardline/domain/notification';
import { router } from 'expo-router';
import { hrefOf } from '@/constants/links';
import { store } from '@/store/store';
import { notificationsApi } from './api';

export function openNotification({ id, read_at, target_type, target_id }: Notification): void {
  if (!read_at) void store.dispatch(notificationsApi.endpoints.markRead.initiate({ ids: [id] }));
  if (target_type && target_id) router.push(hrefOf(target_type, target_id));
}
