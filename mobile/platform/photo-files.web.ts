import { createStore, del, get, keys, set } from 'idb-keyval';
import { failAsUnreadable } from '@/outbox/errors';
import type { PhotoFiles } from '@/outbox/ports';
import { fittedSize, JPEG_QUALITY } from './photo-fit';

/** Bytes, because Safari stores no file in a private window. Release 0.1 stored files. */
type StoredPhoto = { bytes: ArrayBuffer; lastModified: number } | File;

const store = createStore('yardline-outbox', 'photos');
const objectUrls = new Map<string, string>();

// The browser's own canvas scales in hardware; expo-image-manipulator's web build does it pixel by pixel.
async function fit(sourceUri: string): Promise<Blob> {
  const original = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const { width, height } = fittedSize(original);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no canvas to draw on');
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  original.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Always a copy: from Safari 26.5, a file straight from IndexedDB uploads as empty (WebKit bug 319985). */
async function read(id: string): Promise<File | null> {
  const stored = await get<StoredPhoto>(id, store);
  if (!stored) return null;
  const bytes = stored instanceof Blob ? await stored.arrayBuffer() : stored.bytes;
  return new File([bytes], `${id}.jpg`, { type: 'image/jpeg' });
}

export const photoFiles: PhotoFiles = {
  async keep(id, sourceUri) {
    // Asks the browser not to evict the photos when space runs low. Plain HTTP has no such call.
    void navigator.storage?.persist();
    const jpeg = await fit(sourceUri).catch(failAsUnreadable);
    const photo: StoredPhoto = { bytes: await jpeg.arrayBuffer(), lastModified: Date.now() };
    await set(id, photo, store);
  },

  uploadPart: read,

  async remove(id) {
    await del(id, store);
    URL.revokeObjectURL(objectUrls.get(id) ?? '');
    objectUrls.delete(id);
  },

  async idsOlderThan(ageMs) {
    const old: string[] = [];
    // One at a time, since each brings its bytes into memory.
    for (const id of await keys<string>(store)) {
      const stored = await get<StoredPhoto>(id, store);
      if (stored && stored.lastModified < Date.now() - ageMs) old.push(id);
    }
    return old;
  },
};

export async function localPhotoUri(id: string): Promise<string | null> {
  const file = objectUrls.has(id) ? null : await read(id);
  if (file && !objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(file));
  return objectUrls.get(id) ?? null;
}
