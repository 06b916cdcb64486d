import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { space, toneColor, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './icon';

/** One sentence with an icon: a warning on a card, or the reason that a save failed. */
export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle',
  quiet,
}: {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Not announced by a screen reader when it appears, as on a list's rows. */
  quiet?: boolean;
}): ReactNode {
  return (
    <View role={tone === 'danger' && !quiet ? 'alert' : undefined} style={styles.notice}>
      <Icon name={icon} size={18} tint={toneColor[tone]} />
      <Text style={[styles.message, { color: toneColor[tone] }]}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.xs + 2 },
  message: { flex: 1, fontSize: 14, lineHeight: 19 },
});
