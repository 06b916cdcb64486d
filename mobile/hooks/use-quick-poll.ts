import { useContext, useEffect } from 'react';
import { ScreenFocusContext } from '@/store/in-view';
import { pollQuickly } from '@/store/poll';

/** While this screen is in view, a colleague's change shows within 10 seconds in place of 30. Call it once a screen. */
export function useQuickPoll(): void {
  const screen = useContext(ScreenFocusContext);
  useEffect(() => pollQuickly(() => screen?.isFocused() ?? true), [screen]);
}
