import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Loaded } from '@/components/loaded';
import { Section } from '@/components/section';
import { text } from '@/constants/theme';
import { itemsOf } from '@/store/api';
import { notificationsApi } from './api';
import { NotificationRow } from './notification-row';

export function RecentNotifications(): ReactNode {
  const recent = notificationsApi.useNotificationsInfiniteQuery({ limit: 5 });
  const items = itemsOf(recent.data);
  return (
    <Section
      title="Notifications"
      action={
        recent.hasNextPage ? { label: 'See all', onPress: () => router.push('/notifications') } : undefined
      }
    >
      <Loaded query={recent}>
        {() =>
          items.length > 0 ? (
            items.map((item) => <NotificationRow key={item.id} notification={item} />)
          ) : (
            <Text style={text.muted}>Nothing yet. News about your work appears here.</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
