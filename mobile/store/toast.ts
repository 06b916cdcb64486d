import Toast from 'react-native-toast-message';
import { failureOf } from './failure';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export const toast = {
  success(message: string): void {
    Toast.show({ type: 'success', text1: message, visibilityTime: 3000 });
  },
  info(message: string): void {
    Toast.show({ type: 'info', text1: message });
  },
  /** Takes a sentence, or whatever a call threw. */
  error(error: unknown): void {
    const message = typeof error === 'string' ? error : failureOf(error).message;
    Toast.show({ type: 'error', text1: message, visibilityTime: 7000 });
  },
  /** Stays until `hide`. */
  offer(message: string, action: ToastAction): void {
    Toast.show({ type: 'info', text1: message, autoHide: false, props: { action } });
  },
  hide(): void {
    Toast.hide();
  },
};
