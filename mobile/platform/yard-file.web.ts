import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('yardline-yard', 'snapshots');
const KEY = 'yard';

export const yardFile = {
  read: (): Promise<unknown> => get(KEY, store),
  write: (snapshot: object): Promise<void> => set(KEY, snapshot, store),
  remove: (): Promise<void> => del(KEY, store),
};
