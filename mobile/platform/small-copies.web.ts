import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { SmallCopyFiles } from './small-copies';

const store = createStore('yardline-small-copies', 'photos');
const objectUrls = new Map<string, string>();

function release(id: string): void {
  URL.revokeObjectURL(objectUrls.get(id) ?? '');
  objectUrls.delete(id);
}

export const smallCopyFiles: SmallCopyFiles = {
  ids: () => keys<string>(store),
  write: (id, jpeg) => set(id, jpeg, store),
  async uri(id) {
    const jpeg = objectUrls.has(id) ? undefined : await get<ArrayBuffer>(id, store);
    if (jpeg && !objectUrls.has(id))
      objectUrls.set(id, URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' })));
    return objectUrls.get(id) ?? null;
  },
  remove(id) {
    release(id);
    return del(id, store);
  },
  removeAll() {
    [...objectUrls.keys()].forEach(release);
    return clear(store);
  },
};
