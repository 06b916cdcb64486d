import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useAction } from '@/hooks/use-action';
import { notificationsApi } from './api';
import { NotificationRow } from './notification-row';

export function NotificationsScreen(): ReactNode {
  const notifications = notificationsApi.useNotificationsInfiniteQuery({});
  const unread = notificationsApi.useUnreadNotificationsQuery().data?.unread_count ?? 0;
  const [markRead] = notificationsApi.useMarkReadMutation();
  const [markAll, busy] = useAction(() => markRead({}).unwrap());
  return (
    <Screen
      title="Notifications"
      scroll={false}
      narrow
      tools={
        unread > 0 && (
          <Button
            needsConnection
            variant="plain"
            size="small"
            label="Mark all read"
            busy={busy}
            onPress={markAll}
          />
        )
      }
    >
      <PagedList
        query={notifications}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            message="You are told here when your work, or something that you subscribe to, changes."
          />
        }
      />
    </Screen>
  );
}
