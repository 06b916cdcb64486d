import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { Outbox } from '@/outbox/outbox';
import type { Clock } from '@/outbox/ports';
import { newId } from '@/platform/new-id';
import { photoFiles } from '@/platform/photo-files';
import { api, type Tag } from '@/store/api';
import { outboxChanged } from '@/store/outbox';
import { http, selectProfile, serverNow, store } from '@/store/store';
import { toast } from '@/store/toast';
import { yardSnapshot } from '@/store/yard-snapshot';

const CHANGED_BY_SYNC: Tag[] = ['Activity', 'Home', 'Inspection', 'Photo', 'Search', 'Transport', 'Vehicle'];

const clock: Clock = {
  now: serverNow,
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

export const outbox = new Outbox(
  { storage: AsyncStorage, files: photoFiles, http, clock, newId },
  {
    onChange: (view) => store.dispatch(outboxChanged(view)),
    onStored: ({ inspection }) => {
      if (inspection) yardSnapshot.record(inspection);
      store.dispatch(api.util.invalidateTags(CHANGED_BY_SYNC));
    },
  },
);

function run(work: Promise<void>): void {
  work.catch(() => toast.error('What is waiting to sync could not be read. Restart the app.'));
}

/** Follows the store directly: a render later, a request could already have left with the next user's token. */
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
