import { randomUUID } from 'node:crypto';
import type { ReadPicture } from '../reports/photo-grid';
import { shrinkPhoto, type PreparedPhoto } from './images';
import type { MediaStore } from './store';

/** Every attempt at an upload gets a key of its own, so that none can overwrite or clear another's file. */
export function newStorageKey(): string {
  const name = randomUUID();
  return `${name.slice(0, 2)}/${name}.jpg`;
}

export function thumbnailKey(key: string): string {
  return key.replace(/\.jpg$/, '.thumb.jpg');
}

export async function writePhotoFiles(media: MediaStore, key: string, photo: PreparedPhoto): Promise<void> {
  await media.write(key, photo.bytes);
  await media.write(thumbnailKey(key), photo.thumbnail);
}

export async function removePhotoFiles(media: MediaStore, key: string): Promise<void> {
  await Promise.all([media.remove(key), media.remove(thumbnailKey(key))]);
}

export function picturesFrom(media: MediaStore): ReadPicture {
  return async (key, edge, mostBytes) => {
    const stored = await media.read(key);
    return stored && shrinkPhoto(stored, edge, mostBytes);
  };
}
