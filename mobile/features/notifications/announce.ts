import type { Notification } from '@yardline/domain/notification';
import { systemNotices } from '@/platform/system-notices';
import { api, type Tag } from '@/store/api';
import { store } from '@/store/store';
import { toast } from '@/store/toast';
import { channel } from './channel';

const REFRESHED_BY_A_MESSAGE: Tag[] = [
  'Notification',
  'Vehicle',
  'Inspection',
  'Photo',
  'Transport',
  'Order',
  'Quote',
  'Invoice',
  'Activity',
];
/** Many notifications at once, as from booking fifty vehicles, show only this many system notices. */
const NOTICES_PER_BURST = 3;

const burst: Notification[] = [];

/** Shows a new notification as a system notice, or else as a toast, and refreshes what it may be about. */
export async function announce(message: Notification): Promise<void> {
  // The first message waits for the permission check, and then shows all that arrived with it.
  if (burst.push(message) > 1) return;
  const permitted = (await channel.permission().catch(() => 'denied')) === 'granted';
  const messages = burst.splice(0);
  store.dispatch(api.util.invalidateTags(REFRESHED_BY_A_MESSAGE));
  const showInApp = (): void =>
    toast.info(messages.length === 1 ? message.text : `${messages.length} new notifications`);
  if (permitted)
    await Promise.all(messages.slice(-NOTICES_PER_BURST).map(systemNotices.show)).catch(showInApp);
  else showInApp();
}
