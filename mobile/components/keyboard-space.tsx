import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

/** Keeps its content above the keyboard. */
export function KeyboardSpace(props: ViewProps): ReactNode {
  // Android reports a closed keyboard as standing at the window's height less its bars. Edge to edge, that
  // would leave a blank band as high as those bars.
  const [isEnabled, setEnabled] = useState(() => Platform.OS !== 'android' || Keyboard.isVisible());
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setEnabled(true)),
      Keyboard.addListener('keyboardDidHide', () => setEnabled(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...props} />;
}
