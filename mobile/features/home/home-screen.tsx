import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { Figures } from '@/components/figures';
import { Icon } from '@/components/icon';
import { Screen } from '@/components/screen';
import { searchFrame } from '@/components/search-box';
import { Touchable } from '@/components/touchable';
import { color, layout, space, text } from '@/constants/theme';
import { RecentNotifications } from '@/features/notifications/recent-notifications';
import { boardHref } from '@/features/transports/board/board-view';
import { useDriverJobs } from '@/features/transports/driving/use-driver-jobs';
import { useRefreshAll } from '@/hooks/use-refresh-all';
import { useWide } from '@/hooks/use-wide';
import { useMay, useProfile } from '@/store/hooks';
import { useHomeCountsQuery } from './api';
import { HomeSections } from './sections';

const COUNTS = [
  { key: 'open_orders', label: 'Open orders', href: '/orders?segment=orders&filter=open' },
  { key: 'pending_quotes', label: 'Pending quotes', href: '/orders?segment=quotes&filter=pending' },
  { key: 'transports_today', label: 'Transports today', href: boardHref('today') },
] as const;

function Hero({ wide, hasJobs }: { wide: boolean; hasJobs: boolean }): ReactNode {
  const counts = useHomeCountsQuery();
  const drives = useProfile().drives_only || hasJobs;
  // Whoever has a job to drive is not led by counts of nothing.
  const isShown = ({ key }: (typeof COUNTS)[number]): boolean =>
    drives ? Boolean(counts.data?.[key]) : counts.data?.[key] !== null;
  const figures = COUNTS.filter(isShown).map(({ key, label, href }) => ({
    label,
    count: counts.data?.[key] ?? undefined,
    onPress: () => router.navigate(href),
  }));
  return (
    <View style={[styles.hero, wide && styles.wideHero]}>
      <View style={wide && layout.fill}>{figures.length > 0 && <Figures figures={figures} />}</View>
      <Touchable onPress={() => router.push('/search')} style={[searchFrame, wide && layout.fill]}>
        <Icon name="search" size={20} />
        <Text style={[text.body, styles.prompt]}>Plate, VIN or number</Text>
      </Touchable>
      {useMay('inspect') && (
        <View style={[styles.buttons, wide && layout.fill]}>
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
  const { next, others } = useDriverJobs();
  const hasJobs = next !== undefined || others.length > 0;
  // The others may have nothing to put beside the notifications.
  const [isPlanner, isWide] = [useMay('planTransports'), useWide()];
  const wide = (isPlanner || hasJobs) && isWide;
  const Frame = wide ? Columns : Fragment;
  return (
    <Screen
      title="Yardline"
      wide={wide}
      hero={<Hero wide={wide} hasJobs={hasJobs} />}
      onRefresh={useRefreshAll()}
    >
      <Frame>
        <HomeSections />
        <RecentNotifications />
      </Frame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.card, paddingBottom: space.xs },
  wideHero: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  prompt: { color: color.mutedBright },
  buttons: { flexDirection: 'row', gap: space.card },
});
