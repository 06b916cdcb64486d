import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { color, radius, space, toneColor, type Tone } from '@/constants/theme';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: toneColor[tone] }]}>
      <Text style={styles.label}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.small },
  label: { color: color.onFill, fontSize: 12, fontWeight: '700' },
});
