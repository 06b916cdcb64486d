import AsyncStorage from '@react-native-async-storage/async-storage';
import { Outbox } from '@/outbox/outbox';
import type { Clock } from '@/outbox/ports';
import { newId } from '@/platform/new-id';
import { photoFiles } from '@/platform/photo-files';
import { api, type Tag } from '@/store/api';
import { outboxChanged } from '@/store/outbox';
import { http, serverNow, store } from '@/store/store';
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
      if (inspection) yardSnapshot.applyInspection(inspection);
      store.dispatch(api.util.invalidateTags(CHANGED_BY_SYNC));
    },
  },
);
