import { createContext } from 'react';

/** The part of a screen's `navigation` that tells whether the screen is in view. */
export interface ScreenFocus {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

/** Null outside a screen, as in an overlay, which is always in view. */
export const ScreenFocusContext = createContext<ScreenFocus | null>(null);
