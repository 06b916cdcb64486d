import { useEffect } from 'react';
import { systemNotices } from '@/platform/system-notices';
import { useProfile } from '@/store/hooks';
import { announce } from './announce';
import { channel } from './channel';
import { openAnnounced } from './open-notification';

async function askPermissionOnce(): Promise<void> {
  if (systemNotices.mayAskUnprompted && (await channel.permission()) === 'undetermined')
    await systemNotices.askPermission();
}

/** Receives the signed-in user's notifications. */
export function usePush(): void {
  const { id } = useProfile();
  useEffect(() => {
    void askPermissionOnce();
    const stops = [channel.onMessage(announce), channel.register(id), systemNotices.onOpen(openAnnounced)];
    return () => {
      stops.forEach((stop) => stop());
      void systemNotices.clear();
    };
  }, [id]);
}
