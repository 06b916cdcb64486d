import type { Page } from '@yardline/domain/fields';
import type { Notification } from '@yardline/domain/notification';
import { AppState } from 'react-native';
import type { NoticePermission } from '@/platform/system-notices';

/** How notifications reach the app. */
export interface PushChannel {
  /** Starts delivery to the recipient that `token` names, until the result is called. */
  register: (token: string) => () => void;
  onMessage: (handler: (message: Notification) => void) => () => void;
  /** Whether messages may be shown as system notices. They are delivered regardless. */
  permission: () => Promise<NoticePermission>;
}

interface LocalChannelOptions {
  /** The recipient's newest unread notifications, newest first. */
  readFeed: (token: string) => Promise<Page<Notification>>;
  permission: PushChannel['permission'];
}

export const POLL_MS = 30_000;

/**
 * Reads the server's feed on a timer and on foreground. New messages are recognised by id. Asking only for
 * newer ones would miss a row that is committed after a later one.
 */
export function createLocalPushChannel({ readFeed, permission }: LocalChannelOptions): PushChannel {
  const handlers = new Set<(message: Notification) => void>();

  function register(token: string): () => void {
    const seen = new Set<string>();
    /** Set by the first answer, whose messages are not announced. Nor are older ones that were not on its page. */
    let oldestKnownAt: string | undefined;
    let registered = true;

    async function poll(): Promise<void> {
      // A failed poll is ignored: the next one finds the same messages.
      const page = await readFeed(token).catch(() => undefined);
      if (!page || !registered) return;
      const cutoff = oldestKnownAt;
      const fresh = page.items.filter(
        ({ id, created_at }) => cutoff !== undefined && !seen.has(id) && created_at > cutoff,
      );
      oldestKnownAt ??= (page.next_cursor && page.items.at(-1)?.created_at) ?? '';
      page.items.forEach(({ id }) => seen.add(id));
      fresh.reverse().forEach((message) => handlers.forEach((handler) => handler(message)));
    }

    void poll();
    const timer = setInterval(poll, POLL_MS);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && void poll());
    return () => {
      registered = false;
      clearInterval(timer);
      foreground.remove();
    };
  }

  return {
    register,
    permission,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
