import type { ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FieldScroll } from '@/components/form/field-errors';
import { KeyboardSpace } from '@/components/keyboard-space';
import { color, layout, radius, space, text } from '@/constants/theme';

/** The frame of the screens that come before signing in. */
export function AuthFrame({
  title,
  lead,
  children,
}: {
  title: string;
  lead?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <SafeAreaView style={layout.fill}>
      <KeyboardSpace style={layout.fill}>
        <FieldScroll contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Image source={require('@/assets/splash.png')} aria-hidden style={styles.mark} />
            <Text role="heading" aria-level={1} style={[text.title, styles.centred]}>
              {title}
            </Text>
            {lead && <Text style={[text.body, styles.lead]}>{lead}</Text>}
          </View>
          <View style={styles.card}>{children}</View>
        </FieldScroll>
      </KeyboardSpace>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    gap: space.gutter,
    padding: space.gutter,
  },
  brand: { alignItems: 'center', gap: space.sm },
  mark: { width: 88, height: 88 },
  centred: { textAlign: 'center' },
  lead: { color: color.mutedBright, textAlign: 'center' },
  card: { gap: space.card, padding: space.gutter, borderRadius: radius.card, backgroundColor: color.card },
});
