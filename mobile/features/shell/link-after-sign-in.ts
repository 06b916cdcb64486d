import { router, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useOpenedRoute } from '@/platform/opened-link';
import { useAppSelector } from '@/store/hooks';

/** Also keeps out "//host", which the router would open as another site. */
const SIGNED_IN_ROUTE = /^\/(?!sign-in|invite)[a-z]/;

/**
 * After a sign-in, opens the link that the user came with, or the screen on which their session expired. It is
 * a component, so that a change of address renders nothing else again.
 */
export function LinkAfterSignIn({ userId }: { userId: string | undefined }): null {
  const link = useOpenedRoute();
  const route = useUnstableGlobalHref().replace(/^\/app/, '');
  const hasExpired = useAppSelector((state) => state.auth.expired);
  const handledLink = useRef<string>(undefined);
  const lastSeen = useRef<{ route: string; userId: string }>(undefined);
  const waiting = useRef<{ route?: string; userId?: string }>(undefined);

  useEffect(() => {
    const isNewLink = link !== handledLink.current;
    handledLink.current = link;
    if (!userId) {
      if (isNewLink) waiting.current = { route: link };
      else if (hasExpired) waiting.current ??= lastSeen.current;
      return;
    }
    lastSeen.current = { route, userId };
    const { route: wanted = '', userId: wantedBy = userId } = waiting.current ?? {};
    waiting.current = undefined;
    if (wantedBy === userId && SIGNED_IN_ROUTE.test(wanted)) router.navigate(wanted);
  }, [link, route, userId, hasExpired]);
  return null;
}
