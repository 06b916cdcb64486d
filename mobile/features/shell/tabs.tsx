import type { Profile } from '@yardline/domain/account';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabTools } from '@/components/header';
import { Icon, type IconName } from '@/components/icon';
import { color, size } from '@/constants/theme';
import { useProfile } from '@/store/hooks';
import { HeaderTools } from './header-tools';
import { screenLayout } from './screen-layout';

interface Tab {
  /** Its file in `app/(tabs)`. */
  name: string;
  title: string;
  icon: IconName;
  shownTo?: (profile: Profile) => boolean;
}

const isPartner = ({ role }: Profile): boolean => role === 'external';
const isStaff = (profile: Profile): boolean => !isPartner(profile);
const hasTransports = ({ organisation }: Profile): boolean => organisation.type !== 'customer';

const TABS: Tab[] = [
  // Staff reach Home from the header, which leaves the bar to their five tabs.
  { name: 'index', title: 'Home', icon: 'home', shownTo: isPartner },
  { name: 'fleet', title: 'Fleet', icon: 'car-sport', shownTo: isStaff },
  { name: 'pipeline', title: 'Pipeline', icon: 'albums', shownTo: isStaff },
  { name: 'orders', title: 'Orders', icon: 'construct' },
  { name: 'planning', title: 'Planning', icon: 'calendar', shownTo: hasTransports },
  { name: 'more', title: 'More', icon: 'ellipsis-horizontal' },
];

export function AppTabs(): ReactNode {
  const profile = useProfile();
  const { bottom } = useSafeAreaInsets();
  return (
    <TabTools value={<HeaderTools />}>
      <Tabs
        backBehavior="history"
        screenLayout={screenLayout}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: color.accent,
          tabBarInactiveTintColor: color.mutedBright,
          tabBarHideOnKeyboard: true,
          tabBarStyle: [styles.bar, { height: size.ring + 4 + bottom }],
          tabBarLabelStyle: styles.label,
        }}
      >
        {TABS.map(({ name, title, icon, shownTo }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({ color: tint }) => <Icon name={icon} size={24} tint={tint} />,
              ...(shownTo?.(profile) === false && { href: null }),
            }}
          />
        ))}
      </Tabs>
    </TabTools>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopColor: color.rule, backgroundColor: color.card },
  label: { fontFamily: 'System', fontSize: 12, lineHeight: 16 },
});
