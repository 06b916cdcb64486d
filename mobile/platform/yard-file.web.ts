import { createStore, del, get, set } from 'idb-keyval';
import type { SnapshotFile } from './yard-file';

const store = createStore('yardline-yard', 'snapshots');

const snapshotFile = (key: string): SnapshotFile => ({
  read: () => get(key, store),
  write: (snapshot) => set(key, snapshot, store),
  remove: () => del(key, store),
});

export const yardFile = snapshotFile('yard');
export const jobsFile = snapshotFile('jobs');
