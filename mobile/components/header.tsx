import { router, useFocusEffect, type Href } from 'expo-router';
import { createContext, useCallback, useContext, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, layout, size, space, text } from '@/constants/theme';
import { useOnline } from '@/store/hooks';
import { IconButton } from './button';
import { Icon } from './icon';

/** What the app puts at the right of every tab's header. Screens outside the tabs have none. */
export const TabTools = createContext<ReactNode>(null);

/** Back, or to `fallback` when there is nothing to go back to, as after a reload. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export interface HeaderProps {
  title: string;
  /** Where Back leads after a reload. */
  backTo?: Href;
  /** Replaces Back, as for the steps of one form. */
  onBack?: () => void;
  /** Icon buttons at the right. */
  tools?: ReactNode;
}

/** Android's own Back does what the header's does. */
function HardwareBack({ onBack }: { onBack: () => void }): ReactNode {
  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [onBack]),
  );
  return null;
}

export function Header({ title, backTo, onBack, tools }: HeaderProps): ReactNode {
  const tabTools = useContext(TabTools);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {onBack && Platform.OS === 'android' && <HardwareBack onBack={onBack} />}
      <View style={[layout.pageWidth, styles.bar]}>
        {tabTools ? (
          <IconButton
            icon="home-outline"
            label="Home"
            tint={color.text}
            onPress={() => router.navigate('/')}
          />
        ) : (
          <IconButton
            icon="chevron-back"
            label="Back"
            tint={color.text}
            onPress={onBack ?? (() => goBack(backTo))}
          />
        )}
        <Text role="heading" aria-level={1} numberOfLines={1} style={[text.section, styles.title]}>
          {title}
        </Text>
        {tools}
        {tabTools}
      </View>
    </View>
  );
}

export function OfflineBanner(): ReactNode {
  if (useOnline()) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="cloud-offline" size={16} tint={color.onFill} />
      <Text style={styles.bannerText}>Offline — changes will sync</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: color.card },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: size.ring, paddingHorizontal: space.sm },
  title: { flex: 1, marginHorizontal: space.xs, fontWeight: '700' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
    backgroundColor: color.warning,
  },
  bannerText: { color: color.onFill, fontSize: 14, fontWeight: '700' },
});
