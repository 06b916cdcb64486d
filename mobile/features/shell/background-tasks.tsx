import { useEffect, type ReactNode } from 'react';
import { closeOverlays } from '@/components/overlays';
import { useProfileRefresh } from '@/features/account/api';
import { usePush } from '@/features/notifications/use-push';
import { useOutboxRunner } from '@/features/outbox/use-outbox-runner';
import { useYardRunner } from '@/features/yard/use-yard-runner';
import { startPolling } from '@/store/poll';

/** What runs in the background while a user is signed in. It is mounted afresh for each user. */
export function BackgroundTasks(): ReactNode {
  useProfileRefresh();
  usePush();
  useEffect(startPolling, []);
  useEffect(() => closeOverlays, []);
  useOutboxRunner();
  useYardRunner();
  return null;
}
