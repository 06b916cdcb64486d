import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TickBox } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { size } from '@/constants/theme';

export interface TickProps {
  label: string;
  checked: boolean;
  onPress: () => void;
}

/** A checkbox that stands beside what it selects. */
export function Tick({ label, checked, onPress }: TickProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      style={styles.tick}
    >
      <TickBox checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
});
