import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { color, radius, size, space } from '@/constants/theme';
import { hasFailed } from '@/outbox/steps';
import { useQueue } from './hooks';

/** For a header. It shows while anything waits to sync, and leads there. */
export function QueuedBadge(): ReactNode {
  const queue = useQueue();
  if (queue.length === 0) return null;
  const failures = queue.filter(hasFailed).length;
  const words = failures > 0 ? `${failures} failed` : `${queue.length} queued`;
  return (
    <Touchable
      aria-label={`Waiting to sync: ${words}`}
      onPress={() => router.push('/sync')}
      style={styles.target}
    >
      <View style={[styles.badge, failures > 0 && styles.failed]}>
        <Icon name={failures > 0 ? 'alert-circle' : 'cloud-upload'} size={14} tint={color.onFill} />
        <Text style={styles.words} maxFontSizeMultiplier={1.2}>
          {words}
        </Text>
      </View>
    </Touchable>
  );
}

/** Shows that this device has changes to the vehicle that the server does not have yet. */
export function VehicleQueuedTag({ vehicleId }: { vehicleId: string }): ReactNode {
  const items = useQueue().filter(({ vehicle }) => vehicle.id === vehicleId);
  if (items.length === 0) return null;
  return items.some(hasFailed) ? (
    <Tag label="Sync failed" tone="danger" />
  ) : (
    <Tag label="Queued" tone="warning" />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.warning,
  },
  failed: { backgroundColor: color.danger },
  words: { color: color.onFill, fontSize: 12, fontWeight: '700' },
});
