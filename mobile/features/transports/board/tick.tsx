import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { color, size } from '@/constants/theme';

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
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={24}
        tint={checked ? color.accent : color.mutedBright}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
});
