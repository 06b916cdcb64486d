import type { Notification } from '@yardline/domain/notification';
import { router } from 'expo-router';
import { systemNotices } from '@/platform/system-notices';
import { toast } from '@/store/toast';
import { channel } from './channel';
import { openAnnounced } from './open-notification';

/** Many notifications at once, as from booking fifty vehicles, show only this many system notices. */
const NOTICES_PER_BURST = 3;

const burst: Notification[] = [];

/** Shows a new notification as a system notice, or else as a toast. */
export async function announce(message: Notification): Promise<void> {
  // The first message waits for the permission check, and then shows all that arrived with it.
  if (burst.push(message) > 1) return;
  const permitted = (await channel.permission().catch(() => 'denied')) === 'granted';
  const messages = burst.splice(0);
  const showInApp = (): void =>
    messages.length === 1
      ? toast.news(message.text, () => openAnnounced(message))
      : toast.news(`${messages.length} new notifications`, () => router.push('/notifications'));
  if (permitted)
    await Promise.all(messages.slice(-NOTICES_PER_BURST).map(systemNotices.show)).catch(showInApp);
  else showInApp();
}
