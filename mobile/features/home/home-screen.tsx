import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Figures } from '@/components/figures';
import { Icon } from '@/components/icon';
import { Screen } from '@/components/screen';
import { searchFrame } from '@/components/search-box';
import { Touchable } from '@/components/touchable';
import { color, space, text } from '@/constants/theme';
import { RecentNotifications } from '@/features/notifications/recent-notifications';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useRefreshAll } from '@/hooks/use-refresh-all';
import { useMay } from '@/store/hooks';
import { useHomeCountsQuery } from './api';
import { HomeSections } from './sections';

const COUNTS = [
  { key: 'open_orders', label: 'Open orders', href: '/orders?segment=orders&filter=open' },
  { key: 'pending_quotes', label: 'Pending quotes', href: '/orders?segment=quotes&filter=pending' },
  { key: 'transports_today', label: 'Transports today', href: '/planning?segment=transports&filter=today' },
] as const;

function Hero(): ReactNode {
  const counts = useHomeCountsQuery();
  useKeptFresh(counts);
  const figures = COUNTS.filter(({ key }) => counts.data?.[key] !== null).map(({ key, label, href }) => ({
    label,
    count: counts.data?.[key] ?? undefined,
    onPress: () => router.navigate(href),
  }));
  return (
    <View style={styles.hero}>
      <Figures figures={figures} />
      <Touchable onPress={() => router.push('/search')} style={searchFrame}>
        <Icon name="search" size={20} />
        <Text style={[text.body, styles.prompt]}>Plate, VIN or number</Text>
      </Touchable>
      {useMay('inspect') && (
        <View style={styles.buttons}>
          <Button grow size="large" label="Receive" onPress={() => router.push('/inspect?kind=receive')} />
          <Button
            grow
            size="large"
            variant="outlined"
            label="Return"
            onPress={() => router.push('/inspect?kind=return')}
          />
        </View>
      )}
    </View>
  );
}

export function HomeScreen(): ReactNode {
  return (
    <Screen title="Yardline" hero={<Hero />} onRefresh={useRefreshAll()}>
      <HomeSections />
      <RecentNotifications />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.card, paddingBottom: space.xs },
  prompt: { color: color.mutedBright },
  buttons: { flexDirection: 'row', gap: space.card },
});
