import type { ReactElement } from 'react';
import { ScreenFocusContext, type ScreenFocus } from '@/store/in-view';

/** Lets the queries of a navigator's screens know whether their screen is in view. */
export function screenLayout(screen: { navigation: ScreenFocus; children: ReactElement }): ReactElement {
  return <ScreenFocusContext value={screen.navigation}>{screen.children}</ScreenFocusContext>;
}
