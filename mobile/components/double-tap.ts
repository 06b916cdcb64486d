import { useSyncExternalStore } from 'react';
import { observable } from './observable';

const DOUBLE_TAP_MS = 400;

const resting = observable(false);
let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * Makes every `Button` ignore taps for a moment. A tap often puts another button under the finger, such as Save in
 * the place of Next, and the second half of a double tap must not press that one.
 */
export function restButtons(): void {
  clearTimeout(timer);
  timer = setTimeout(() => resting.set(false), DOUBLE_TAP_MS);
  resting.set(true);
}

export function useAreButtonsResting(): boolean {
  return useSyncExternalStore(resting.subscribe, resting.get);
}
