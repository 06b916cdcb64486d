import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '@/constants/theme';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
};

/** A button that shows when it is pressed or disabled. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [style, pressed && layout.pressed, props.disabled && layout.disabled]}
    />
  );
}
