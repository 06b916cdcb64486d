import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, TickBox } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { color, size } from '@/constants/theme';

export interface TickProps {
  label: string;
  checked: boolean;
  /** Some of what it stands for is selected. */
  mixed?: boolean;
  onPress: () => void;
}

/** A checkbox that stands beside what it selects. */
export function Tick({ label, checked, mixed, onPress }: TickProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={mixed ? 'mixed' : checked}
      aria-label={label}
      onPress={onPress}
      style={styles.tick}
    >
      {mixed ? <Icon name="remove-circle" size={24} tint={color.accent} /> : <TickBox checked={checked} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
});
