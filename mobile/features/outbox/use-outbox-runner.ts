import { useEffect } from 'react';
import { AppState } from 'react-native';
import { selectProfile, store } from '@/store/store';
import { toast } from '@/store/toast';
import { outbox } from './outbox';

function run(work: Promise<void>): void {
  work.catch(() => toast.error('What is waiting to sync could not be read. Restart the app.'));
}

/** Listens to the store, not to React: one render later, a request could go out with the next user's token. */
function followStore(): () => void {
  let before = store.getState();
  return store.subscribe(() => {
    const [was, now] = [before, store.getState()];
    before = now;
    if (selectProfile(now) !== selectProfile(was)) run(outbox.setUser(selectProfile(now)));
    else if (now.serverLink.online && !was.serverLink.online) run(outbox.wake());
  });
}

/** Sends the signed-in user's queue: at once, on a reconnect, and when the app comes to the front. */
export function useOutboxRunner(): void {
  useEffect(() => {
    const stopFollowing = followStore();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') run(outbox.wake());
    });
    run(outbox.setUser(selectProfile(store.getState())));
    run(outbox.clearStrayFiles());
    return () => {
      stopFollowing();
      foreground.remove();
      run(outbox.setUser(null));
    };
  }, []);
}
