import { useContext, type ReactNode, type Ref } from 'react';
import { RefreshControl, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, layout, space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { FieldScroll } from './form/field-errors';
import { Header, OfflineBanner, TabTools, type HeaderProps } from './header';
import { KeyboardSpace } from './keyboard-space';
import { UpdateBanner } from './update-banner';

export interface ScreenProps extends HeaderProps {
  /** Fixed under the header, on its colour: a search box, pills. */
  top?: ReactNode;
  /** Like `top`, but scrolls away with the content. */
  hero?: ReactNode;
  /** Buttons pinned at the bottom, side by side. */
  actions?: ReactNode;
  /** Stands over the pinned buttons. */
  actionsNote?: ReactNode;
  /** False for content that scrolls by itself, such as a `PagedList`; it then gets no padding either. */
  scroll?: boolean;
  /** Uses a desktop's width. Scrolling content is otherwise as wide as a form. */
  wide?: boolean;
  /** Holds a list to a form's width. */
  narrow?: boolean;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  top,
  hero,
  actions,
  actionsNote,
  scroll = true,
  wide,
  narrow,
  onRefresh,
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isTab = Boolean(useContext(TabTools));
  // A tab bar keeps clear of the home bar by itself.
  const bottom = isTab ? 0 : insets.bottom;
  const width = wide || (!scroll && !narrow) ? layout.pageWidth : layout.formWidth;
  const [refresh, refreshing] = useAction(async () => onRefresh?.());
  const band = (content: ReactNode): ReactNode =>
    content ? (
      <View style={styles.top}>
        <View style={[width, styles.topContent]}>{content}</View>
      </View>
    ) : null;

  return (
    <KeyboardSpace style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Header {...header} />
      <OfflineBanner />
      {/* Only on the tabs, which hold no form. */}
      {isTab && <UpdateBanner />}
      {band(top)}
      {scroll ? (
        <FieldScroll
          ref={scrollRef}
          tabIndex={0}
          refreshControl={
            onRefresh && (
              <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={color.accent} />
            )
          }
          contentContainerStyle={[styles.scrolled, !actions && { paddingBottom: bottom }]}
        >
          {band(hero)}
          <View style={[width, styles.content]}>{children}</View>
        </FieldScroll>
      ) : (
        <View style={[layout.fill, !wide && width, !actions && { paddingBottom: bottom }]}>{children}</View>
      )}
      {actions ? (
        <View style={[styles.actionBar, { paddingBottom: bottom }]}>
          <View style={[layout.formWidth, styles.actionContent]}>
            {actionsNote}
            <View style={styles.actions}>{actions}</View>
          </View>
        </View>
      ) : null}
    </KeyboardSpace>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.page },
  top: { borderBottomWidth: 1, borderColor: color.rule, backgroundColor: color.card },
  topContent: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.card,
  },
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.card, padding: space.gutter },
  actionBar: { borderTopWidth: 1, borderColor: color.rule, backgroundColor: color.card },
  actionContent: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
  actions: { flexDirection: 'row', gap: space.md },
});
