import { mkdir, open, opendir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { demandFreeSpace } from '../disk-space';

/** Where photos live. A key is a relative path such as `3f/3f2a….jpg`. */
export interface MediaStore {
  /** Resolves once the bytes would survive a power cut. A reader never sees half a file. */
  write(key: string, bytes: Buffer): Promise<void>;
  read(key: string): Promise<Buffer | null>;
  /** Also removes what an interrupted write left behind. */
  remove(key: string): Promise<void>;
  list(): AsyncIterable<{ key: string }>;
}

const SAFE_KEY = /^(?:[\w-]+\/)?[\w-][\w.-]*$/;

const PARTIAL = '.part';

/** Photos stop short of filling the disk, so that a database on the same disk keeps working. */
const MEGABYTES_KEPT_FREE = 64;

function orNullIfAbsent(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot open a directory, and journals its entries by itself.
  if (process.platform === 'win32') return;
  const handle = await open(directory, 'r');
  await handle.sync().finally(() => handle.close());
}

export function diskMedia(directory: string): MediaStore {
  const pathOf = (key: string): string => {
    if (!SAFE_KEY.test(key)) throw new Error(`Not a media key: ${key}`);
    return path.join(directory, key);
  };

  async function* filesUnder(prefix: string): AsyncGenerator<{ key: string }> {
    for await (const entry of (await opendir(path.join(directory, prefix)).catch(orNullIfAbsent)) ?? []) {
      const key = prefix + entry.name;
      if (!SAFE_KEY.test(key)) continue;
      if (entry.isDirectory()) yield* filesUnder(`${key}/`);
      else if (!key.endsWith(PARTIAL)) yield { key };
    }
  }

  return {
    async write(key, bytes) {
      const target = pathOf(key);
      const folder = path.dirname(target);
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flushDirectory(path.dirname(folder));
      await demandFreeSpace(folder, MEGABYTES_KEPT_FREE);
      const partial = target + PARTIAL;
      try {
        const file = await open(partial, 'w', 0o600);
        await file
          .writeFile(bytes)
          .then(() => file.sync())
          .finally(() => file.close());
        await rename(partial, target);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await flushDirectory(folder);
    },
    read: async (key) => readFile(pathOf(key)).catch(orNullIfAbsent),
    async remove(key) {
      await rm(pathOf(key), { force: true });
      await rm(pathOf(key) + PARTIAL, { force: true });
    },
    list: () => filesUnder(''),
  };
}

/** The stand-in for tests and the demo. */
export function memoryMedia(): MediaStore {
  const files = new Map<string, Buffer>();
  return {
    write: async (key, bytes) => void files.set(key, bytes),
    read: async (key) => files.get(key) ?? null,
    remove: async (key) => void files.delete(key),
    async *list() {
      for (const key of [...files.keys()]) yield { key };
    },
  };
}
