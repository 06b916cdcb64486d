import { useEffect, type ReactNode } from 'react';
import { closeOverlays } from '@/components/overlays';
import { useProfileRefresh } from '@/features/account/api';
import { useArrivalPhotos } from '@/features/inspections/use-arrival-photos';
import { usePush } from '@/features/notifications/use-push';
import { useOutboxRunner } from '@/features/outbox/use-outbox-runner';
import { useJobsRunner } from '@/features/transports/use-jobs-runner';
import { useSnapshotRunner } from '@/hooks/use-snapshot-runner';
import { useMay, useProfile } from '@/store/hooks';
import { startPolling } from '@/store/poll';

/** What runs in the background while a user is signed in. It is mounted afresh for each user. */
export function BackgroundTasks(): ReactNode {
  useProfileRefresh();
  usePush();
  useEffect(() => closeOverlays, []);
  useOutboxRunner();
  useSnapshotRunner('yard', useMay('inspect'));
  useArrivalPhotos();
  useJobsRunner();
  const { id } = useProfile();
  useEffect(() => startPolling(id), [id]);
  return null;
}
