import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { space, toneColor, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './icon';

/** One sentence with an icon: a warning on a card, or the reason that a save failed. */
export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle',
}: {
  message: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={styles.notice}>
      <Icon name={icon} size={18} tint={toneColor[tone]} />
      <Text style={[styles.message, { color: toneColor[tone] }]}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.xs + 2 },
  message: { flex: 1, fontSize: 14, lineHeight: 19 },
});
