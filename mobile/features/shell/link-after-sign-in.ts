import { router, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useOpenedRoute } from '@/platform/opened-link';
import { useAppSelector } from '@/store/hooks';

/** Also keeps out "//host", which the router would open as another site. */
const BEHIND_SIGN_IN = /^\/(?!sign-in|invite)[a-z]/;

/**
 * After a sign-in, follows the link that was opened before it. A user whose session ran out goes back to where
 * they were, which may be a link too. It is a component so that following the address redraws nothing else.
 */
export function LinkAfterSignIn({ userId }: { userId: string | undefined }): null {
  const link = useOpenedRoute();
  const route = useUnstableGlobalHref().replace(/^\/app/, '');
  const hasExpired = useAppSelector((state) => state.auth.expired);
  const dealtWith = useRef<string>(undefined);
  const lastSeen = useRef<{ route: string; userId: string }>(undefined);
  const waiting = useRef<{ route?: string; userId?: string }>(undefined);

  useEffect(() => {
    const isNewLink = link !== dealtWith.current;
    dealtWith.current = link;
    if (!userId) {
      if (isNewLink) waiting.current = { route: link };
      else if (hasExpired) waiting.current ??= lastSeen.current;
      return;
    }
    lastSeen.current = { route, userId };
    const { route: wanted = '', userId: whose = userId } = waiting.current ?? {};
    waiting.current = undefined;
    if (whose === userId && BEHIND_SIGN_IN.test(wanted)) router.navigate(wanted);
  }, [link, route, userId, hasExpired]);
  return null;
}
