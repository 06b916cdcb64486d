import type { Notification } from '@yardline/domain/notification';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Touchable } from '@/components/touchable';
import { color, radius, space, text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { openNotification } from './open-notification';

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const when = useTimeFormat().ago(notification.created_at);
  const unread = notification.read_at === null;
  return (
    <Touchable
      aria-label={`${unread ? 'Unread: ' : ''}${notification.text}, ${when}`}
      onPress={() => openNotification(notification)}
      style={[styles.row, unread && styles.unread]}
    >
      <Text style={text.body}>{notification.text}</Text>
      <Text style={styles.when}>{when}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 2,
    padding: space.card,
    borderRadius: radius.card,
    borderLeftWidth: 3,
    borderColor: color.card,
    backgroundColor: color.card,
  },
  unread: { borderColor: color.accent, backgroundColor: color.raised },
  when: { color: color.mutedBright, fontSize: 14 },
});
