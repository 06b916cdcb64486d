import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { layout, size, space, text } from '@/constants/theme';
import { Touchable } from './touchable';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => unknown };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={layout.row}>
        <Text role="heading" aria-level={2} style={[text.section, layout.fill]}>
          {title}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} aria-label={`${action.label}: ${title}`} style={styles.action}>
            <Text style={text.link}>{action.label}</Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.xs },
  action: {
    minHeight: size.target,
    minWidth: size.target,
    marginVertical: -space.sm,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
});
