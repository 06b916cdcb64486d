import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

interface DialogLayerProps {
  label: string;
  /** Android's Back, or Escape in a browser. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Lifts a dialog above the screen or sheet that holds it. */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps): ReactNode {
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  // An answer often closes the sheet below too. If both were modals, iOS could leave that one blocking the app.
  return Platform.OS === 'ios' ? (
    <View aria-modal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  ) : (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
