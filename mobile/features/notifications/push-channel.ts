import type { Page } from '@yardline/domain/fields';
import type { Notification } from '@yardline/domain/notification';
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
  /** Gives the recipient's newest unread notifications, newest first, whenever they are read anew. */
  watchFeed: (token: string, onPage: (page: Page<Notification>) => void) => () => void;
  permission: PushChannel['permission'];
}

/**
 * Takes messages from the server's feed. New ones are recognised by id. Asking only for newer ones would miss a
 * row that is committed after a later one.
 */
export function createLocalPushChannel({ watchFeed, permission }: LocalChannelOptions): PushChannel {
  const handlers = new Set<(message: Notification) => void>();

  function register(token: string): () => void {
    const seen = new Set<string>();
    /** Set by the first answer, whose messages are not announced. Nor are older ones that were not on its page. */
    let oldestKnownAt: string | undefined;
    return watchFeed(token, (page) => {
      const cutoff = oldestKnownAt;
      const fresh = page.items.filter(
        ({ id, created_at }) => cutoff !== undefined && !seen.has(id) && created_at > cutoff,
      );
      oldestKnownAt ??= (page.next_cursor && page.items.at(-1)?.created_at) ?? '';
      page.items.forEach(({ id }) => seen.add(id));
      fresh.reverse().forEach((message) => handlers.forEach((handler) => handler(message)));
    });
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
