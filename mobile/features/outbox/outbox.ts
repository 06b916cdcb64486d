import AsyncStorage from '@react-native-async-storage/async-storage';
import { Outbox } from '@/outbox/outbox';
import type { Clock } from '@/outbox/ports';
import { newId } from '@/platform/new-id';
import { photoFiles } from '@/platform/photo-files';
import { outboxChanged } from '@/store/outbox';
import { http, serverNow, store } from '@/store/store';
import { afterRecordsStored, refreshAfterSending } from './after-sending';

const clock: Clock = {
  now: serverNow,
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

export const outbox = new Outbox(
  {
    storage: AsyncStorage,
    files: photoFiles,
    http,
    clock,
    newId,
    isOnline: () => store.getState().serverLink.online,
  },
  {
    onChange: (view) => store.dispatch(outboxChanged(view)),
    onRecordsStored: afterRecordsStored,
    onAllStored: refreshAfterSending,
  },
);
