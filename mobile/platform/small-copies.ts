import { Directory, File, Paths } from 'expo-file-system';

/** Thumbnails of the server's photos, by id, for use without a signal. */
export interface SmallCopyFiles {
  ids(): Promise<string[]>;
  write(id: string, jpeg: ArrayBuffer): Promise<void>;
  /** Where an image view finds it. Null when it is gone. */
  uri(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
}

const EXTENSION = '.jpg';

// Not in the image cache, which the system may empty while the phone has no signal.
const folder = (): Directory => new Directory(Paths.document, 'small-copies');
const fileOf = (id: string): File => new File(folder(), id + EXTENSION);

export const smallCopyFiles: SmallCopyFiles = {
  async ids() {
    return folder().exists
      ? folder()
          .list()
          .map(({ name }) => name.replace(EXTENSION, ''))
      : [];
  },
  async write(id, jpeg) {
    folder().create({ idempotent: true });
    // Written aside first, so that a full disk leaves no half picture under the photo's id.
    const next = fileOf('next');
    next.write(new Uint8Array(jpeg));
    next.move(fileOf(id));
  },
  async uri(id) {
    return fileOf(id).exists ? fileOf(id).uri : null;
  },
  async remove(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
  async removeAll() {
    if (folder().exists) folder().delete();
  },
};
