import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useOpenedRoute } from '@/platform/opened-link';

/** Also keeps out "//host", which the router would open as another site. */
const BEHIND_SIGN_IN = /^\/(?!sign-in|invite)[a-z]/;

/** Follows a link that was opened while nobody was signed in, once somebody is. */
export function useLinkAfterSignIn(isSignedIn: boolean): void {
  const route = useOpenedRoute();
  const dealtWith = useRef<string>(undefined);
  const waiting = useRef<string>(undefined);
  useEffect(() => {
    if (route !== dealtWith.current && !isSignedIn) waiting.current = route;
    dealtWith.current = route;
    if (!isSignedIn) return;
    if (waiting.current && BEHIND_SIGN_IN.test(waiting.current)) router.navigate(waiting.current);
    waiting.current = undefined;
  }, [route, isSignedIn]);
}
