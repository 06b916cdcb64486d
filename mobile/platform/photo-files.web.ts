import { createStore, del, entries, get, set } from 'idb-keyval';
import { failAsUnreadable } from '@/outbox/errors';
import type { PhotoFiles } from '@/outbox/ports';
import { fittedSize, JPEG_QUALITY } from './photo-fit';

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

export const photoFiles: PhotoFiles = {
  async keep(id, sourceUri) {
    // Asks the browser not to evict the photos when space runs low. Plain HTTP has no such call.
    void navigator.storage?.persist();
    const jpeg = await fit(sourceUri).catch(failAsUnreadable);
    await set(id, new File([jpeg], `${id}.jpg`, { type: jpeg.type }), store);
  },

  async uploadPart(id) {
    return (await get<File>(id, store)) ?? null;
  },

  async remove(id) {
    await del(id, store);
    URL.revokeObjectURL(objectUrls.get(id) ?? '');
    objectUrls.delete(id);
  },

  async idsOlderThan(ageMs) {
    const files = await entries<string, File>(store);
    return files.filter(([, file]) => file.lastModified < Date.now() - ageMs).map(([id]) => id);
  },
};

export async function localPhotoUri(id: string): Promise<string | null> {
  const file = await get<File>(id, store);
  if (file && !objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(file));
  return objectUrls.get(id) ?? null;
}
