import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

const DISMISSAL_MS = 300;

let lastClosedAt = -Infinity;

/**
 * True once a modal that has just been mounted may show. iOS silently refuses one while another is still
 * closing, as when one sheet takes the place of the last.
 */
export function useModalTurn(): boolean {
  const [hasTurn, setHasTurn] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    // A keyboard that is already open would cover the modal.
    Keyboard.dismiss();
    const timer = setTimeout(
      () => setHasTurn(true),
      Math.max(0, lastClosedAt + DISMISSAL_MS - performance.now()),
    );
    return () => {
      clearTimeout(timer);
      lastClosedAt = performance.now();
    };
  }, []);
  return hasTurn;
}
