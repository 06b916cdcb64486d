import type { ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout } from '@/constants/theme';
import { restButtons } from './double-tap';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
  /** Takes no taps for a moment, and looks as always. */
  resting?: boolean;
  /** It stays under the finger, as a shutter does, so a second tap cannot press anything else. */
  repeatable?: boolean;
};

/** A browser counts no clicks for a key. Its user would lose the focus to a resting button. */
function isByKeyboard(event: GestureResponderEvent | undefined): boolean {
  return (event?.nativeEvent as { detail?: number } | undefined)?.detail === 0;
}

/** A button that shows when it is pressed or disabled. */
export function Touchable({
  style,
  onPress,
  role = 'button',
  resting,
  repeatable,
  ...props
}: TouchableProps): ReactNode {
  function press(event?: GestureResponderEvent): void {
    if (role === 'button' && !repeatable && !isByKeyboard(event)) restButtons();
    void onPress?.();
  }
  return (
    <Pressable
      {...props}
      role={role}
      disabled={props.disabled || resting}
      onPress={press}
      style={({ pressed }) => [style, pressed && layout.pressed, props.disabled && layout.disabled]}
    />
  );
}
