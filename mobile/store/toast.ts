import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { failureOf } from './failure';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

let latest: (ToastShowParams & { until: number }) | undefined;

function show(params: ToastShowParams, lastingMs: number): void {
  latest = { ...params, until: Date.now() + lastingMs };
  const timing = Number.isFinite(lastingMs) ? { visibilityTime: lastingMs } : { autoHide: false };
  Toast.show({ ...params, ...timing, onHide: () => (latest = undefined) });
}

export const toast = {
  success(message: string): void {
    show({ type: 'success', text1: message }, 3000);
  },
  info(message: string): void {
    show({ type: 'info', text1: message }, 4000);
  },
  /** A tap on it calls `open`. */
  news(message: string, open: () => void): void {
    show({ type: 'info', text1: message, props: { open } }, 5000);
  },
  /** Takes a sentence, or whatever a call threw. */
  error(error: unknown): void {
    const message = typeof error === 'string' ? error : failureOf(error).message;
    show({ type: 'error', text1: message }, 7000);
  },
  /** Stays until `hide`. */
  offer(message: string, action: ToastAction): void {
    show({ type: 'info', text1: message, props: { action } }, Infinity);
  },
  hide(): void {
    latest = undefined;
    Toast.hide();
  },
  /** Shows the current toast again in a new host, as when the sheet that showed it closes. */
  resume(): void {
    if (latest && latest.until > Date.now()) show(latest, latest.until - Date.now());
  },
};
