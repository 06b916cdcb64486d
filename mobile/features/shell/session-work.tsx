import type { ReactNode } from 'react';
import { useProfileRefresh } from '@/features/account/api';
import { usePush } from '@/features/notifications/use-push';
import { useOutboxRunner } from '@/features/outbox/outbox';
import { useYardRunner } from '@/features/yard/use-yard';

/** What runs in the background while a user is signed in. It is mounted afresh for each user. */
export function SessionWork(): ReactNode {
  useProfileRefresh();
  usePush();
  useOutboxRunner();
  useYardRunner();
  return null;
}
