import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/constants/theme';
import { useWide } from '@/hooks/use-wide';

/** Each child is a column: side by side at a desk, and one under another on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const wide = useWide();
  return (
    <View style={wide ? styles.sideBySide : styles.stacked}>
      {Children.map(children, (column) => (
        <View style={[styles.stacked, wide && layout.fill]}>{column}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.card },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
});
