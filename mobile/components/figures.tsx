import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { color, size, space } from '@/constants/theme';
import { formatCount } from '@/format/numbers';
import { Touchable } from './touchable';

export interface Figure {
  label: string;
  /** Undefined while it loads. */
  count: number | undefined;
  onPress?: () => unknown;
}

export function Figures({ figures }: { figures: readonly Figure[] }): ReactNode {
  return (
    <View style={styles.row}>
      {figures.map(({ label, count, onPress }) => {
        const Frame = onPress ? Touchable : View;
        return (
          <Frame key={label} onPress={onPress} style={styles.figure}>
            <Text style={styles.count}>{count === undefined ? '–' : formatCount(count)}</Text>
            <Text style={styles.label}>{label}</Text>
          </Frame>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  figure: { flex: 1, minHeight: size.glove, alignItems: 'center' },
  count: { color: color.accent, fontSize: 26, fontWeight: '700' },
  label: { color: color.mutedBright, fontSize: 13, textAlign: 'center' },
});
