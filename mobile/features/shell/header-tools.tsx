import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/button';
import { notificationsApi } from '@/features/notifications/api';
import { QueuedBadge } from '@/features/outbox/queued-badge';

/** The right of every tab's header. */
export function HeaderTools(): ReactNode {
  // The poll keeps it current.
  const { data } = notificationsApi.useUnreadNotificationsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const unread = data?.unread_count ?? 0;
  return (
    <>
      <QueuedBadge />
      <IconButton icon="search" label="Search" onPress={() => router.push('/search')} />
      <IconButton
        icon="notifications-outline"
        label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
        badge={unread}
        onPress={() => router.push('/notifications')}
      />
    </>
  );
}
