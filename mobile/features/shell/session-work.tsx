import type { ReactNode } from 'react';
import { useProfileRefresh } from '@/features/account/api';
import { usePush } from '@/features/notifications/use-push';
import { useOutboxRunner } from '@/features/sync/outbox';

/** What runs in the background while a user is signed in. It is mounted afresh for each user. */
export function SessionWork(): ReactNode {
  useProfileRefresh();
  usePush();
  useOutboxRunner();
  return null;
}
