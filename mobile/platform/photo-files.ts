import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { failAsUnreadable } from '@/outbox/errors';
import type { PhotoFiles } from '@/outbox/ports';
import { fittedSize, JPEG_QUALITY } from './photo-fit';

const EXTENSION = '.jpg';

// iOS moves the app's folder at each update, so a path is worked out afresh and never stored.
const folder = (): Directory => new Directory(Paths.document, 'outbox-photos');
const fileOf = (id: string): File => new File(folder(), id + EXTENSION);

/** Resizes the picture, and returns the uri of a JPEG in the cache. */
async function fit(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Bitmaps are released by hand: thirty of 12 megapixels would fill the memory before garbage collection.
  const held: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync().catch(failAsUnreadable);
    held.push(original);
    const fitted = await context.resize(fittedSize(original)).renderAsync();
    held.push(fitted);
    return (await fitted.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    held.forEach((native) => native.release());
  }
}

function dropOriginal(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The photo is safe by now, and the system clears its cache by itself.
  }
}

export const photoFiles: PhotoFiles = {
  async keep(id, sourceUri) {
    const fitted = new File(await fit(sourceUri));
    folder().create({ idempotent: true });
    // The system may purge the cache at any time, but not the documents.
    fitted.move(fileOf(id));
    if (sourceUri.startsWith(Paths.cache.uri)) dropOriginal(sourceUri);
  },

  async uploadPart(id) {
    const file = fileOf(id);
    return file.exists ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : null;
  },

  async remove(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },

  async idsOlderThan(ageMs) {
    if (!folder().exists) return [];
    return folder()
      .list()
      .filter((file) => file instanceof File && (file.modificationTime ?? Infinity) < Date.now() - ageMs)
      .map(({ name }) => name.replace(EXTENSION, ''));
  },
};

/** Where an image view finds a kept photo; null once it has left the phone. */
export async function localPhotoUri(id: string): Promise<string | null> {
  const file = fileOf(id);
  return file.exists ? file.uri : null;
}
